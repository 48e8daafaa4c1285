import {
  encodePath,
  getIndexEntryOffset,
  MAX_RECORD_ZOOM,
} from '../../server/src/geo/basemap/packFormat.js';
import { compressText } from './compress.js';

function* listRecordCoordinates() {
  for (let z = 0; z <= MAX_RECORD_ZOOM; z++) {
    for (let y = 0; y < 2 ** z; y++) {
      for (let x = 0; x < 2 ** z; x++) {
        yield { z, x, y };
      }
    }
  }
}

function serializeRecord(layers, labels) {
  const encodedLayers = Object.entries(layers).map(([name, paths]) => [
    name,
    paths.map(encodePath),
  ]);
  return JSON.stringify({ ...Object.fromEntries(encodedLayers), labels });
}

/** Returns the bytes of basemap.pack, as packFormat.js describes them. */
export async function buildPack(getLayers, getLabels) {
  const index = Buffer.alloc(
    getIndexEntryOffset({ z: MAX_RECORD_ZOOM + 1, x: 0, y: 0 }),
  );
  const chunks = [index];
  // Open sea and empty land repeat, so equal records share their bytes.
  const entriesByJson = new Map();
  let packLength = index.length;

  for (const coordinates of listRecordCoordinates()) {
    const json = serializeRecord(
      getLayers(coordinates),
      getLabels(coordinates),
    );
    if (!entriesByJson.has(json)) {
      const chunk = await compressText(json);
      entriesByJson.set(json, { offset: packLength, length: chunk.length });
      chunks.push(chunk);
      packLength += chunk.length;
    }
    const { offset, length } = entriesByJson.get(json);
    index.writeUInt32LE(offset, getIndexEntryOffset(coordinates));
    index.writeUInt32LE(length, getIndexEntryOffset(coordinates) + 4);
  }
  return Buffer.concat(chunks);
}
