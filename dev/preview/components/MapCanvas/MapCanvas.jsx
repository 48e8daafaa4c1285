import {
  buildMapStyle,
  fromMapLibreZoom,
  toMapLibreZoom,
} from '@homeroll/common/journey/mapStyle';
import { addProtocol, Map, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { loadImageBlob } from '../../platform/imageCache';
import { MapCanvasMarker } from './MapCanvasMarker';

const CACHE_PREFIX = 'cached://';

setWorkerUrl(workerUrl);

// Tiles stay available offline, as they do on the phone.
addProtocol('cached', async ({ url }) => {
  const blob = await loadImageBlob({ uri: url.slice(CACHE_PREFIX.length) });
  return { data: await blob.arrayBuffer() };
});

function createMap(container, isInteractive) {
  const map = new Map({
    container,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    transformRequest: url => ({ url: CACHE_PREFIX + url }),
  });
  map.touchZoomRotate.disableRotation();
  // Without a listener MapLibre logs each failed tile, which is a normal state.
  map.on('error', event => {
    if (!event.tile) {
      console.error(event.error);
    }
  });
  return map;
}

function listDrawnLines(map) {
  const layerIds = map.queryRenderedFeatures().map(({ layer }) => layer.id);
  return [...new Set(layerIds)].sort();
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
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  // The ids of the lines on screen, for tests; null while the map loads.
  const [drawnLines, setDrawnLines] = useState(null);

  useEffect(() => {
    const newMap = createMap(containerRef.current, isInteractive);
    newMap.on('dataloading', () => setDrawnLines(null));
    newMap.on('idle', () => setDrawnLines(listDrawnLines(newMap)));
    // A failed tile schedules no frame, and 'idle' only follows a frame.
    newMap.on('error', () => newMap.triggerRepaint());
    setMap(newMap);
    return () => newMap.remove();
  }, [isInteractive]);

  useEffect(() => {
    const subscription = map?.on('moveend', () =>
      onZoomChange?.(fromMapLibreZoom(map.getZoom())),
    );
    return () => subscription?.unsubscribe();
  }, [map, onZoomChange]);

  useEffect(() => {
    map?.resize();
    map?.jumpTo({ center: camera.center, zoom: toMapLibreZoom(camera.zoom) });
  }, [map, camera]);

  useEffect(() => {
    map?.setMaxZoom(tiles && toMapLibreZoom(tiles.maxZoom));
    map?.setStyle(buildMapStyle({ tiles, lines, scheme }), { diff: false });
  }, [map, tiles, lines, scheme]);

  return (
    <View
      testID="map-canvas"
      dataSet={
        drawnLines ? { drawnLines: drawnLines.join(' ') } : { loading: true }
      }
    >
      <div ref={containerRef} style={size} />
      {map &&
        markers.map(marker => (
          <MapCanvasMarker key={marker.id} map={map} marker={marker}>
            {renderMarker(marker)}
          </MapCanvasMarker>
        ))}
    </View>
  );
}
