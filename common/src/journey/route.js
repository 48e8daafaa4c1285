import { getDistanceKm, unwrapLongitude } from './distance.js';
import { projectToWorld } from './mercator.js';
import { buildParabola } from './parabola.js';

const ARC_SEGMENT_COUNT = 48;

// Sideways offset of an arc's midpoint, as a fraction of the leg's length. The
// two values keep an outbound flight and its return apart.
const ARC_BEND = 0.25;
const WESTBOUND_ARC_BEND = 0.14;

/** Returns a signed bend: positive is to the right of travel. */
function getArcBend([fromX, fromY], [toX, toY]) {
  if (Math.abs(toX - fromX) <= Math.abs(toY - fromY)) {
    return ARC_BEND;
  }
  // An east-west flight bends toward the nearer pole, as a great circle does.
  const hemisphereSign = (fromY + toY) / 2 <= 0.5 ? 1 : -1;
  return hemisphereSign * (toX > fromX ? -ARC_BEND : WESTBOUND_ARC_BEND);
}

// A parabola, because a short great circle looks straight.
function buildArc(from, to) {
  const shape = { bend: getArcBend(from, to), segmentCount: ARC_SEGMENT_COUNT };
  return buildParabola(from, to, shape).map(([x, y]) => [
    x,
    Math.max(0, Math.min(1, y)),
  ]);
}

/** Projects `locations`, each within half a turn of the one before it. */
function projectContinuously(locations) {
  let previousLon = locations[0]?.[0];
  return locations.map(([lon, lat]) => {
    previousLon = unwrapLongitude(lon, previousLon);
    return projectToWorld([previousLon, lat]);
  });
}

function buildLegPoints({ geometry }, from, to) {
  if (!geometry) {
    return buildArc(from, to);
  }
  const points = projectContinuously(geometry);
  const turnCount = Math.round(from[0] - points[0][0]);
  return points.map(([x, y]) => [x + turnCount, y]);
}

function projectStops(stops) {
  return projectContinuously(stops.map(({ lon, lat }) => [lon, lat]));
}

/**
 * Projects a journey to world coordinates (see mercator.js). `x` is continuous
 * across the antimeridian. `legs[index]` leaves from `stops[index]`.
 */
export function buildRoute({ stops, legs }) {
  const points = projectStops(stops);
  const isRoundTrip =
    stops.length > 2 && getDistanceKm(stops[0], stops.at(-1)) === 0;

  return {
    stops: stops.map(({ name }, index) => ({
      name,
      number: index + 1,
      point: points[index],
      isReturn: isRoundTrip && index === stops.length - 1,
    })),
    legs: legs.map((leg, index) => ({
      mode: leg.mode,
      points: buildLegPoints(leg, points[index], points[index + 1]),
    })),
  };
}

/** Returns the route of an unsaved journey, whose surface legs are straight. */
export function buildDraftRoute({ stops, legModes }) {
  const legs = legModes.map((mode, index) => ({
    mode,
    geometry:
      mode === 'plane'
        ? null
        : stops.slice(index, index + 2).map(({ lon, lat }) => [lon, lat]),
  }));
  return buildRoute({ stops, legs });
}

/** Returns a route of unnumbered, unconnected `{ name?, lat, lon }` places. */
export function buildPlacesRoute(places) {
  const points = projectStops(places);
  return {
    stops: places.map(({ name }, index) => ({ name, point: points[index] })),
    legs: [],
  };
}

/** Sums the great-circle distances between consecutive stops. */
export function getJourneyDistanceKm({ stops }) {
  return stops
    .slice(1)
    .reduce((sum, stop, index) => sum + getDistanceKm(stops[index], stop), 0);
}
