import {
  buildMapStyle,
  fromMapLibreZoom,
  toMapLibreZoom,
} from '@homeroll/common/journey/mapStyle';
import { Camera, Map, Marker } from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';

const CAMERA_DURATION_MS = 400;

function toViewState({ center, zoom }) {
  return { center, zoom: toMapLibreZoom(zoom) };
}

export function MapCanvas({
  size,
  scheme,
  tiles,
  camera,
  lines,
  markers,
  renderMarker,
  isInteractive,
  onZoomChange,
}) {
  const cameraRef = useRef(null);
  const [initialCamera] = useState(camera);
  const [isLoaded, setIsLoaded] = useState(false);
  const mapStyle = useMemo(
    () => buildMapStyle({ tiles, lines, scheme }),
    [tiles, lines, scheme],
  );

  // Camera methods throw until the native map exists.
  useEffect(() => {
    if (isLoaded && camera !== initialCamera) {
      cameraRef.current.easeTo({
        ...toViewState(camera),
        duration: isInteractive ? CAMERA_DURATION_MS : 0,
      });
    }
  }, [camera, initialCamera, isLoaded, isInteractive]);

  return (
    <Map
      style={size}
      mapStyle={mapStyle}
      // A SurfaceView is not clipped or faded with the screen that holds it.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onRegionDidChange={({ nativeEvent }) =>
        onZoomChange?.(fromMapLibreZoom(nativeEvent.zoom))
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={toViewState(initialCamera)}
        maxZoom={tiles && toMapLibreZoom(tiles.maxZoom)}
      />
      {markers.map(marker => (
        <Marker
          key={marker.id}
          lngLat={marker.coordinates}
          offset={marker.offset}
        >
          {renderMarker(marker)}
        </Marker>
      ))}
    </Map>
  );
}
