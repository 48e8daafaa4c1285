import { TILE_SIZE } from '../../common/src/journey/mercator.js';
import {
  getRecordZoom,
  RECORD_EXTENT,
} from '../../server/src/geo/basemap/packFormat.js';

const CELL_SIZE = 4;

function listCoastCells(rings, unitsPerCell) {
  const cells = new Set();
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [x0, y0] = ring[index - 1].map(units => units / unitsPerCell);
      const [x1, y1] = ring[index].map(units => units / unitsPerCell);
      // Axis-aligned segments are the edges at which the sea was clipped.
      const stepCount =
        x0 === x1 || y0 === y1 ? 0 : Math.hypot(x1 - x0, y1 - y0);
      for (let step = 0; step < stepCount; step++) {
        const x = Math.floor(x0 + ((x1 - x0) * step) / stepCount);
        const y = Math.floor(y0 + ((y1 - y0) * step) / stepCount);
        cells.add(`${x}/${y}`);
      }
    }
  }
  return cells;
}

/**
 * Returns a function that measures how much coastline runs through a box, in
 * points at tile `zoom`. Labels prefer the side of their dot with the least.
 */
export function createCoastCounter(getLayers, zoom) {
  const z = getRecordZoom(zoom);
  const cellsPerRecord = (TILE_SIZE * 2 ** (zoom - z)) / CELL_SIZE;
  const cellsByRecord = new Map();

  const hasCoast = (column, row) => {
    const x = Math.floor(column / cellsPerRecord);
    const y = Math.floor(row / cellsPerRecord);
    const recordKey = y * 2 ** z + x;
    if (!cellsByRecord.has(recordKey)) {
      const { seas } = getLayers({ z, x, y });
      cellsByRecord.set(
        recordKey,
        listCoastCells(seas, RECORD_EXTENT / cellsPerRecord),
      );
    }
    const cells = cellsByRecord.get(recordKey);
    return (
      cells.size > 0 &&
      cells.has(`${column % cellsPerRecord}/${row % cellsPerRecord}`)
    );
  };

  return ({ minX, minY, maxX, maxY }) => {
    let cellCount = 0;
    for (
      let row = Math.floor(minY / CELL_SIZE);
      row * CELL_SIZE < maxY;
      row++
    ) {
      for (
        let column = Math.floor(minX / CELL_SIZE);
        column * CELL_SIZE < maxX;
        column++
      ) {
        cellCount += hasCoast(column, row) ? 1 : 0;
      }
    }
    return cellCount;
  };
}
