import { GRID_SIZE } from './waterGrid.js';

// 7 / 5 approximates √2, and integer costs allow a bucket queue.
const STRAIGHT_STEP_LENGTH = 5;
const DIAGONAL_STEP_LENGTH = 7;

const STEPS = [-1, 0, 1]
  .flatMap(rowStep => [-1, 0, 1].map(columnStep => [rowStep, columnStep]))
  .filter(([rowStep, columnStep]) => rowStep !== 0 || columnStep !== 0)
  .map(([rowStep, columnStep]) => ({
    rowStep,
    columnStep,
    length: rowStep && columnStep ? DIAGONAL_STEP_LENGTH : STRAIGHT_STEP_LENGTH,
  }));

/** Calls `visit(neighbor, stepLength)` for each cell that touches `cell`. */
export function forEachNeighbor(cell, visit) {
  for (const { rowStep, columnStep, length } of STEPS) {
    const row = Math.floor(cell / GRID_SIZE) + rowStep;
    const column = (cell % GRID_SIZE) + columnStep;
    if (Math.min(row, column) >= 0 && Math.max(row, column) < GRID_SIZE) {
      visit(row * GRID_SIZE + column, length);
    }
  }
}

/**
 * Returns the cells of the cheapest path, by Dijkstra's algorithm. `costs`
 * holds a positive integer for each cell, so a path always exists.
 */
export function findCheapestPath(costs, startCell, endCell) {
  const totalCosts = new Float64Array(costs.length).fill(Infinity);
  const previousCells = new Int32Array(costs.length);
  const cellsByTotalCost = new Map([[0, [startCell]]]);
  totalCosts[startCell] = 0;

  for (let totalCost = 0; totalCost < totalCosts[endCell]; totalCost++) {
    for (const cell of cellsByTotalCost.get(totalCost) ?? []) {
      forEachNeighbor(cell, (neighbor, stepLength) => {
        const neighborCost = totalCost + stepLength * costs[neighbor];
        if (neighborCost < totalCosts[neighbor]) {
          totalCosts[neighbor] = neighborCost;
          previousCells[neighbor] = cell;
          const bucket = cellsByTotalCost.get(neighborCost) ?? [];
          bucket.push(neighbor);
          cellsByTotalCost.set(neighborCost, bucket);
        }
      });
    }
  }

  const path = [endCell];
  while (path.at(-1) !== startCell) {
    path.push(previousCells[path.at(-1)]);
  }
  return path.reverse();
}
