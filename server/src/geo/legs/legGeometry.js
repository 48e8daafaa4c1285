import {
  projectToWorld,
  unprojectFromWorld,
} from '@homeroll/common/journey/mercator';
import { buildParabola } from '@homeroll/common/journey/parabola';
import { getLegEndpoints } from './legEndpoints.js';
import { findWaterRoute } from './waterRoute.js';

const CURVE_SEGMENT_COUNT = 24;

// Sideways offset of a curve's midpoint, as a fraction of the leg's length. It is
// always to the right of travel, which keeps the two legs of a round trip apart.
const BEND_BY_MODE = { car: 0.06, train: 0.035, walk: 0.06, boat: 0.1 };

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
    waterRoute ??
    buildParabola(...worldEndpoints, {
      bend: BEND_BY_MODE[mode],
      segmentCount: CURVE_SEGMENT_COUNT,
    });
  const waypoints = points.slice(1, -1).map(unprojectFromWorld);
  return [start, ...waypoints.map(roundCoordinates), end];
}
