import { colorsByScheme } from '@homeroll/common/designTokens';
import { TILE_OPACITY } from '@homeroll/common/journey/mapStyle';
import { useEffect, useRef } from 'react';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';

import { MAP_TILE_DIRECTORY } from './directories';
import {
  createSolidTileUrl,
  getRegionZoom,
  toLatLng,
  toRegion,
} from './mapKitValues';
import { limitMapTileCache } from './mapTileCache.ios';

const CAMERA_DURATION_MS = 400;

// UrlTile also caches the body of an HTTP error, so entries must expire soon.
// An expired tile is still shown while it reloads, and offline.
const TILE_CACHE_MAX_AGE_SEC = 3600;

// maxZoomLevel counts tiles of 512 points, which is one level. The other level
// is a margin: MapKit draws no tile beyond maximumZ.
const MAX_ZOOM_OFFSET = 2;

// Measuring walks the whole cache, so only the first map of a launch does it.
let tileCacheCheck;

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
  const mapRef = useRef(null);
  const shownCamera = useRef(camera);

  useEffect(() => {
    tileCacheCheck ??= Promise.allSettled([limitMapTileCache()]);
  }, []);

  useEffect(() => {
    if (camera !== shownCamera.current) {
      shownCamera.current = camera;
      mapRef.current.animateToRegion(
        toRegion(camera, size),
        isInteractive ? CAMERA_DURATION_MS : 0,
      );
    }
  }, [camera, size, isInteractive]);

  return (
    <MapView
      // MapKit stacks overlays in the order of their last change, so a changed
      // tile layer would cover the lines.
      key={`${scheme} ${tiles?.urlTemplate}`}
      ref={mapRef}
      style={size}
      initialRegion={toRegion(camera, size)}
      maxZoomLevel={tiles && tiles.maxZoom - MAX_ZOOM_OFFSET}
      userInterfaceStyle={scheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={region =>
        onZoomChange?.(getRegionZoom(region, size))
      }
    >
      <UrlTile
        urlTemplate={createSolidTileUrl(colorsByScheme[scheme].mapWater)}
        shouldReplaceMapContent
      />
      {tiles && (
        <UrlTile
          urlTemplate={tiles.urlTemplate}
          maximumZ={tiles.maxZoom}
          opacity={TILE_OPACITY}
          tileCachePath={`${MAP_TILE_DIRECTORY}/${scheme}`}
          tileCacheMaxAge={TILE_CACHE_MAX_AGE_SEC}
          shouldReplaceMapContent
        />
      )}
      {lines.flatMap(line =>
        line.segments.map((segment, index) => (
          <Polyline
            key={`${line.id}-${index}`}
            coordinates={segment.map(toLatLng)}
            strokeColor={line.color}
            strokeWidth={line.width}
            lineDashPattern={line.dashPattern}
            lineCap={line.cap}
          />
        )),
      )}
      {markers.map(marker => (
        <Marker
          // A native marker only grows with its child, so a new size remounts it.
          key={`${marker.id}-${marker.width}`}
          coordinate={toLatLng(marker.coordinates)}
          centerOffset={{ x: marker.offset[0], y: marker.offset[1] }}
        >
          {renderMarker(marker)}
        </Marker>
      ))}
    </MapView>
  );
}
