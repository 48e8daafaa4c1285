import {
  decodePath,
  MAX_RECORD_ZOOM,
  RECORD_EXTENT,
} from '../basemap/packFormat.js';
import { readRecord } from '../basemap/readRecord.js';

export const GRID_SIZE = 160;

// The grid's side as a multiple of the leg's length: room to round a headland.
const GRID_SIDE_FACTOR = 2.4;

// About 4 km at the equator; the coastline has no finer detail.
const MIN_GRID_SIDE = 0.0001;

// Returns, for each grid row, where the rings cross its centre line.
function listCrossingsByRow(rings) {
  const rows = Array.from({ length: GRID_SIZE }, () => []);
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [x0, y0] = ring[index - 1];
      const [x1, y1] = ring[index];
      const firstRow = Math.max(Math.ceil(Math.min(y0, y1)), 0);
      const rowLimit = Math.min(Math.max(y0, y1), GRID_SIZE);
      for (let row = firstRow; row < rowLimit; row++) {
        const x = x0 + ((row - y0) * (x1 - x0)) / (y1 - y0);
        rows[row].push({ x, direction: Math.sign(y1 - y0) });
      }
    }
  }
  return rows;
}

// Scanline fill with the non-zero winding rule, as the tiles use.
function fillRings(isWater, rings) {
  for (const [row, crossings] of listCrossingsByRow(rings).entries()) {
    crossings.sort((a, b) => a.x - b.x);
    const getCell = x =>
      row * GRID_SIZE + Math.max(0, Math.min(Math.ceil(x), GRID_SIZE));
    let winding = 0;
    for (let index = 1; index < crossings.length; index++) {
      winding += crossings[index - 1].direction;
      if (winding !== 0) {
        isWater.fill(
          1,
          getCell(crossings[index - 1].x),
          getCell(crossings[index].x),
        );
      }
    }
  }
}

async function rasterizeLayers({ left, top, side }, layerNames) {
  const z = Math.max(
    0,
    Math.min(Math.floor(-Math.log2(side)), MAX_RECORD_ZOOM),
  );
  const recordsPerSide = 2 ** z;
  const cellsPerRecord = GRID_SIZE / (side * recordsPerSide);
  const isWater = new Uint8Array(GRID_SIZE ** 2);

  const firstY = Math.max(Math.floor(top * recordsPerSide), 0);
  const yLimit = Math.min(top + side, 1) * recordsPerSide;
  const firstX = Math.floor(left * recordsPerSide);
  for (let y = firstY; y < yLimit; y++) {
    for (let x = firstX; x < (left + side) * recordsPerSide; x++) {
      // The mask wraps `x`, negative or not, around the antimeridian.
      const record = await readRecord({ z, x: x & (recordsPerSide - 1), y });
      const transform = {
        scale: cellsPerRecord / RECORD_EXTENT,
        offsetX: (x - left * recordsPerSide) * cellsPerRecord,
        offsetY: (y - top * recordsPerSide) * cellsPerRecord,
      };
      for (const layerName of layerNames) {
        fillRings(
          isWater,
          record[layerName].map(path => decodePath(path, transform)),
        );
      }
    }
  }
  return isWater;
}

/**
 * Rasterizes the pack's `layerNames` around two Web Mercator points. A cell is
 * the index `row * GRID_SIZE + column`.
 */
export async function buildWaterGrid(start, end, layerNames) {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const side = Math.max(length * GRID_SIDE_FACTOR, MIN_GRID_SIDE);
  const left = (start[0] + end[0] - side) / 2;
  const top = (start[1] + end[1] - side) / 2;
  const cellSide = side / GRID_SIZE;
  return {
    isWater: await rasterizeLayers({ left, top, side }, layerNames),
    cellSide,
    getCell: ([x, y]) =>
      Math.round((y - top) / cellSide) * GRID_SIZE +
      Math.round((x - left) / cellSide),
    getPoint: cell => [
      left + (cell % GRID_SIZE) * cellSide,
      top + Math.floor(cell / GRID_SIZE) * cellSide,
    ],
  };
}
