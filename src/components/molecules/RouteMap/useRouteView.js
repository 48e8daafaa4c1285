import { fitRoute, SINGLE_PLACE_ZOOM } from '@homeroll/common/journey/fitRoute';
import { layoutMarkers } from '@homeroll/common/journey/markers';
import { toCoordinates } from '@homeroll/common/journey/worldPoints';
import { useMemo, useState } from 'react';

// The native maps report a zoom that differs slightly from the requested one.
const ZOOM_TOLERANCE = 0.1;

function getCamera(route, fittedCamera, focus) {
  const stop = route.stops[focus?.stopIndex];
  if (!stop) {
    return { ...fittedCamera };
  }
  return {
    center: toCoordinates(stop.point),
    zoom: Math.max(fittedCamera.zoom + 1, SINGLE_PLACE_ZOOM),
  };
}

/** Returns the camera for `focus`, and the markers for the zoom on screen. */
export function useRouteView(route, { size, getObstacles, focus }) {
  const [currentZoom, setCurrentZoom] = useState(null);

  const fittedView = useMemo(
    () => fitRoute(route, { ...size, obstacles: getObstacles?.(size) }),
    [route, size, getObstacles],
  );
  const camera = useMemo(
    () => getCamera(route, fittedView.camera, focus),
    [route, fittedView, focus],
  );
  const markers = useMemo(() => {
    const zoom = currentZoom ?? fittedView.camera.zoom;
    return Math.abs(zoom - fittedView.camera.zoom) < ZOOM_TOLERANCE
      ? fittedView.markers
      : layoutMarkers(route, { zoom });
  }, [route, fittedView, currentZoom]);

  return { camera, markers, setCurrentZoom };
}
