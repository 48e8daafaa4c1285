import GeoJSONVT from 'geojson-vt';
import {
  MAX_RECORD_ZOOM,
  RECORD_EXTENT,
} from '../../server/src/geo/basemap/packFormat.js';
import { getRingArea } from './geometry.js';

// In square record units, of which 64 are one square point. Smaller rings
// would be barely visible; the deepest records are magnified, so they keep more.
const MIN_RING_AREAS = { seas: 180, lakes: 1100 };
const MIN_DEEPEST_RING_AREAS = { seas: 60, lakes: 200 };

// In record units: half a point.
const SIMPLIFICATION_TOLERANCE = 4;

function groupPathsByLayer(features, zoom) {
  const minRingAreas =
    zoom === MAX_RECORD_ZOOM ? MIN_DEEPEST_RING_AREAS : MIN_RING_AREAS;
  const layers = {
    seas: [],
    lakes: [],
    rivers: [],
    countryBorders: [],
    stateBorders: [],
  };
  for (const { geometry, tags } of features) {
    const { layer, minZoom = 0, maxZoom = MAX_RECORD_ZOOM } = tags;
    if (zoom >= minZoom && zoom <= maxZoom) {
      const minArea = minRingAreas[layer] ?? 0;
      layers[layer].push(
        ...geometry.filter(points => getRingArea(points) >= minArea),
      );
    }
  }
  return layers;
}

/**
 * Returns a function from a record's `{ z, x, y }` to its clipped, simplified
 * layers, each a list of `[x, y][]` paths.
 */
export function createLayerLookup(featureCollection) {
  const tileIndex = new GeoJSONVT(featureCollection, {
    maxZoom: MAX_RECORD_ZOOM,
    extent: RECORD_EXTENT,
    tolerance: SIMPLIFICATION_TOLERANCE,
  });
  return ({ z, x, y }) =>
    groupPathsByLayer(tileIndex.getTile(z, x, y)?.features ?? [], z);
}
