import { areOverlapping, getBoundingBox } from './boxes.js';
import { layoutMarkers } from './markers.js';
import { TILE_SIZE } from './mercator.js';
import { getWorldSize, toCoordinates } from './worldPoints.js';

// The built-in basemap is schematic above this zoom.
const MAX_FITTED_ZOOM = 10;

// Shows enough coast and towns around a lone place to recognise the region.
export const SINGLE_PLACE_ZOOM = 8;

// The candidates trade zoom for room for labels and controls. The earlier one
// wins a tie, and labels prefer the right side.
const PADDINGS = [
  { left: 40, right: 40, top: 30, bottom: 40 },
  { left: 40, right: 108, top: 30, bottom: 72 },
  { left: 40, right: 40, top: 30, bottom: 72 },
  { left: 68, right: 68, top: 44, bottom: 72 },
  { left: 100, right: 108, top: 68, bottom: 72 },
];

// What one level of zoom is worth, in labels of the best quality.
const ZOOM_WEIGHT = 0.9;

// A large map gets wider margins: this fraction of its size beyond a phone's.
const PADDING_GROWTH = 0.14;
const PHONE_MAP_SIZE = 390;

// A map scales the tiles of the nearest whole zoom, so between these fractions
// of a level their names and coastlines are enlarged by up to 41%.
const MAX_ENLARGED_FRACTION = 0.15;
const MIN_REDUCED_FRACTION = 0.52;
// From this fraction, the padding has room for MIN_REDUCED_FRACTION.
const ZOOM_IN_FRACTION = 0.4;

const EDGE_MARGIN = 4;
const POINT_CLEARANCE = 14;

function avoidEnlargedTiles(zoom) {
  const level = Math.floor(zoom);
  return zoom - level < ZOOM_IN_FRACTION
    ? Math.min(zoom, level + MAX_ENLARGED_FRACTION)
    : Math.max(zoom, level + MIN_REDUCED_FRACTION);
}

function getFittedZoom(bounds, width, height) {
  if (bounds.width === 0 && bounds.height === 0) {
    return SINGLE_PLACE_ZOOM;
  }
  const worldSize = Math.min(width / bounds.width, height / bounds.height);
  const zoom = avoidEnlargedTiles(Math.log2(worldSize / TILE_SIZE));
  return Math.min(zoom, MAX_FITTED_ZOOM);
}

function getInnerSize(size, padding) {
  const growth = 2 * PADDING_GROWTH * Math.max(size - PHONE_MAP_SIZE, 0);
  return Math.max(size - padding - growth, size / 4);
}

/** Returns the zoom, and the viewport's centre in points at that zoom. */
function fitBounds(bounds, { width, height }, { left, right, top, bottom }) {
  // The map libraries keep the world at least as tall as the view.
  const minZoom = Math.max(Math.log2(height / TILE_SIZE), 0);
  const fittedZoom = getFittedZoom(
    bounds,
    getInnerSize(width, left + right),
    getInnerSize(height, top + bottom),
  );
  const zoom = Math.max(fittedZoom, minZoom);
  const worldSize = getWorldSize(zoom);
  const y = bounds.y * worldSize + (bottom - top) / 2;
  return {
    zoom,
    x: bounds.x * worldSize + (right - left) / 2,
    y: Math.max(height / 2, Math.min(worldSize - height / 2, y)),
  };
}

function isAnyPointHidden(points, worldSize, obstacles) {
  return points.some(([x, y]) => {
    const box = { x: x * worldSize, y: y * worldSize, width: 0, height: 0 };
    return obstacles.some(other => areOverlapping(box, other, POINT_CLEARANCE));
  });
}

function sumQuality(markers) {
  return markers.reduce((sum, marker) => sum + (marker.quality ?? 0), 0);
}

/** A journey around the world has no middle, so it is centred on its start. */
function getRouteBounds(points) {
  const bounds = getBoundingBox(points);
  return bounds.width < 1 ? bounds : { ...bounds, x: points[0][0] };
}

/**
 * Returns the closest `camera` that shows all of `route` with its labels, and
 * the `markers` for it. `obstacles` are the boxes of the controls that cover
 * the map, in points from its top left corner.
 */
export function fitRoute(route, { width, height, obstacles = [] }) {
  const points = [
    ...route.stops.map(stop => stop.point),
    ...route.legs.flatMap(leg => leg.points),
  ];
  const bounds = getRouteBounds(points);
  let best;

  for (const padding of PADDINGS) {
    const { zoom, x, y } = fitBounds(bounds, { width, height }, padding);
    const worldSize = getWorldSize(zoom);
    const worldObstacles = obstacles.map(box => ({
      ...box,
      x: box.x + x - width / 2,
      y: box.y + y - height / 2,
    }));
    const markers = layoutMarkers(route, {
      zoom,
      viewport: {
        x,
        y,
        width: width - 2 * EDGE_MARGIN,
        height: height - 2 * EDGE_MARGIN,
      },
      obstacles: worldObstacles,
    });
    // A control over the route costs more than any number of missing labels.
    const score =
      sumQuality(markers) +
      ZOOM_WEIGHT * zoom -
      (isAnyPointHidden(points, worldSize, worldObstacles) ? points.length : 0);

    if (!best || score > best.score) {
      const center = toCoordinates([x / worldSize, y / worldSize]);
      best = { score, camera: { center, zoom }, markers };
    }
  }
  return { camera: best.camera, markers: best.markers };
}
