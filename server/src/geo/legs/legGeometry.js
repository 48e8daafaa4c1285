import {
  projectToWorld,
  unprojectFromWorld,
} from '@homeroll/common/journey/mercator';
import { getLegEndpoints } from './legEndpoints.js';
import { findWaterRoute } from './waterRoute.js';

const CURVE_SEGMENT_COUNT = 24;

// Sideways offset of a curve's midpoint, as a fraction of the leg's length.
const BEND_BY_MODE = { car: 0.06, train: 0.035, walk: 0.06, boat: 0.1 };

// The bend is always to the right of travel, which keeps the two legs of a
// round trip apart.
function buildCurve([fromX, fromY], [toX, toY], bend) {
  const deltaX = toX - fromX;
  const deltaY = toY - fromY;
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / CURVE_SEGMENT_COUNT;
    const offset = 4 * bend * fraction * (1 - fraction);
    return [
      fromX + deltaX * fraction - deltaY * offset,
      fromY + deltaY * fraction + deltaX * offset,
    ];
  });
}

function roundCoordinates(coordinates) {
  return coordinates.map(degrees => Number(degrees.toFixed(5)));
}

/**
 * Returns a leg's `[lon, lat]` line, or null for a plane. Longitudes continue
 * past ±180 when the short way crosses the antimeridian.
 */
export async function buildLegGeometry(from, to, mode) {
  if (mode === 'plane') {
    return null;
  }
  const [start, end] = getLegEndpoints(from, to);
  const worldEndpoints = [start, end].map(projectToWorld);
  const waterRoute =
    mode === 'boat' ? await findWaterRoute(...worldEndpoints) : null;
  const points =
    waterRoute ?? buildCurve(...worldEndpoints, BEND_BY_MODE[mode]);
  const waypoints = points.slice(1, -1).map(unprojectFromWorld);
  return [start, ...waypoints.map(roundCoordinates), end];
}
