import { findCheapestPath, forEachNeighbor } from './gridPath.js';
import { buildWaterGrid } from './waterGrid.js';

// Land is expensive, not forbidden: a town's centre is on land.
const OPEN_WATER_COST = 1;
const COASTAL_WATER_COST = 3;
const LAND_COST = 40;

// Beyond this, the boat is on a river or a canal that the data lacks.
const MAX_LAND_FRACTION = 0.35;

const SMOOTHING_PASS_COUNT = 3;

function buildBoatCosts({ isWater }) {
  return isWater.map((isWaterCell, cell) => {
    if (!isWaterCell) {
      return LAND_COST;
    }
    let cost = OPEN_WATER_COST;
    forEachNeighbor(cell, neighbor => {
      cost = isWater[neighbor] ? cost : COASTAL_WATER_COST;
    });
    return cost;
  });
}

function getMeanCost(grid, costs, [fromX, fromY], [toX, toY]) {
  const sampleCount = Math.ceil(
    (2 * Math.hypot(toX - fromX, toY - fromY)) / grid.cellSide,
  );
  let sum = 0;
  for (let sample = 0.5; sample < sampleCount; sample++) {
    const fraction = sample / sampleCount;
    sum +=
      costs[
        grid.getCell([
          fromX + (toX - fromX) * fraction,
          fromY + (toY - fromY) * fraction,
        ])
      ];
  }
  return sum / sampleCount;
}

// Replaces the grid's staircase by the longest straight segments that cost no
// more than the steps that they skip.
function straightenPath(grid, costs, cells) {
  const points = cells.map(grid.getPoint);
  const getCost = (from, to) =>
    getMeanCost(grid, costs, from, to) *
    Math.hypot(to[0] - from[0], to[1] - from[1]);
  const cumulativeCosts = [0];
  for (let index = 1; index < points.length; index++) {
    cumulativeCosts.push(
      cumulativeCosts[index - 1] + getCost(points[index - 1], points[index]),
    );
  }

  const corners = [points[0]];
  for (let from = 0; from < points.length - 1;) {
    let to = points.length - 1;
    while (
      to > from + 1 &&
      getCost(points[from], points[to]) >
        cumulativeCosts[to] - cumulativeCosts[from]
    ) {
      to -= 1;
    }
    corners.push(points[to]);
    from = to;
  }
  return corners;
}

// Chaikin's corner cutting, limited to `maxCut` so that it stays off the shore.
function cutCorners(points, maxCut) {
  const cutPoints = points.slice(1, -1).flatMap(([x, y], index) =>
    [points[index], points[index + 2]].map(([neighborX, neighborY]) => {
      const distance = Math.hypot(neighborX - x, neighborY - y);
      const fraction = Math.min(0.25, maxCut / distance);
      return [x + (neighborX - x) * fraction, y + (neighborY - y) * fraction];
    }),
  );
  return [points[0], ...cutPoints, points.at(-1)];
}

/**
 * Returns a line over water between two Web Mercator points, or null when no
 * sea or lake connects them. It is plausible, not a real shipping lane.
 */
export async function findWaterRoute(start, end) {
  const grid = await buildWaterGrid(start, end, ['seas', 'lakes']);
  const costs = buildBoatCosts(grid);
  const cells = findCheapestPath(costs, grid.getCell(start), grid.getCell(end));
  const landCellCount = cells.filter(cell => !grid.isWater[cell]).length;
  if (landCellCount > cells.length * MAX_LAND_FRACTION) {
    return null;
  }
  let points = [start, ...straightenPath(grid, costs, cells).slice(1, -1), end];
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    points = cutCorners(points, 5 * grid.cellSide);
  }
  return points;
}
