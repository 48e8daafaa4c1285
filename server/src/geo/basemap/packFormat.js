// basemap.pack is an index followed by records. A record is the JSON,
// compressed with Brotli, of one square of the XYZ grid:
//
//   { seas, lakes, rivers, countryBorders, stateBorders, labels }
//
// Each layer is a list of paths, and each path is [x, y, dx, dy, ...] in
// RECORD_EXTENT units. A record at zoom z holds the detail for tiles at zoom
// z + 1, and the deepest records serve all deeper tiles too.

export const MAX_RECORD_ZOOM = 8;
export const RECORD_EXTENT = 4096;

/** An index entry is a record's offset and length, as little-endian uint32. */
export const INDEX_ENTRY_BYTES = 8;

/** Returns the byte offset of a record's index entry. */
export function getIndexEntryOffset({ z, x, y }) {
  const shallowerRecordCount = (4 ** z - 1) / 3;
  return (shallowerRecordCount + y * 2 ** z + x) * INDEX_ENTRY_BYTES;
}

/** Returns the zoom of the records that tiles at `tileZoom` are drawn from. */
export function getRecordZoom(tileZoom) {
  return Math.max(0, Math.min(tileZoom - 1, MAX_RECORD_ZOOM));
}

/** Converts `[x, y]` points to a delta-encoded path. */
export function encodePath(points) {
  return points.flatMap(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0];
    return [x - previousX, y - previousY];
  });
}

/** Decodes a path to `[x, y]` points, multiplied by `scale` and then offset. */
export function decodePath(path, { scale, offsetX, offsetY }) {
  const points = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < path.length; index += 2) {
    x += path[index];
    y += path[index + 1];
    points.push([x * scale + offsetX, y * scale + offsetY]);
  }
  return points;
}
