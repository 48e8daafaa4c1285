import { getDistanceKm } from '@homeroll/common/journey/distance';
import { projectToWorld } from '@homeroll/common/journey/mercator';
import { findCheapestPath } from '../legs/gridPath.js';
import { getLegEndpoints } from '../legs/legEndpoints.js';
import { buildWaterGrid } from '../legs/waterGrid.js';

// Speeds are in a straight line, from the last photo at one stop to the first
// at the next, so they include any wait and are lower than the vehicle's.
const ALWAYS_PLANE_KM = 1200;
const MIN_PLANE_KM = 200;
const MIN_PLANE_KMH = 200;
const MAX_BOAT_KM = 400;
const MIN_TRAIN_KM = 80;
const MIN_TRAIN_KMH = 100;
const MAX_WALK_KM = 12;
const MAX_WALK_KMH = 6;

const SEA_COST = 40;

// A narrower strait may have a bridge, or be an error of the coastline.
const MIN_SEA_CROSSING_KM = 3;
const MIN_SEA_CROSSING_CELLS = 3;

async function isSeparatedBySea(from, to, distanceKm) {
  const [start, end] = getLegEndpoints(from, to).map(projectToWorld);
  const grid = await buildWaterGrid(start, end, ['seas']);
  const costs = grid.isWater.map(isWater => (isWater ? SEA_COST : 1));
  const seaCellCount = findCheapestPath(
    costs,
    grid.getCell(start),
    grid.getCell(end),
  ).filter(cell => grid.isWater[cell]).length;
  const cellKm =
    (distanceKm * grid.cellSide) /
    Math.hypot(end[0] - start[0], end[1] - start[1]);
  return (
    seaCellCount >= MIN_SEA_CROSSING_CELLS &&
    seaCellCount * cellKm >= MIN_SEA_CROSSING_KM
  );
}

/** Guesses how one travelled between two towns in at most `hours`. */
export async function guessLegMode(from, to, hours) {
  const distanceKm = getDistanceKm(from, to);
  const speedKmh = distanceKm / hours;
  if (
    distanceKm >= ALWAYS_PLANE_KM ||
    (distanceKm >= MIN_PLANE_KM && speedKmh >= MIN_PLANE_KMH)
  ) {
    return 'plane';
  }
  if (await isSeparatedBySea(from, to, distanceKm)) {
    return distanceKm <= MAX_BOAT_KM ? 'boat' : 'plane';
  }
  if (distanceKm >= MIN_TRAIN_KM && speedKmh >= MIN_TRAIN_KMH) {
    return 'train';
  }
  return distanceKm <= MAX_WALK_KM && speedKmh <= MAX_WALK_KMH ? 'walk' : 'car';
}
