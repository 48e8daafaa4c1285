import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';
import { GEODATA_FILES } from '../geodataFiles.js';
import { getIndexEntryOffset, INDEX_ENTRY_BYTES } from './packFormat.js';

const decompress = promisify(brotliDecompress);

async function readBytes(file, position, length) {
  const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer;
}

/** Reads the record at `{ z, x, y }` without loading the rest of the pack. */
export async function readRecord(coordinates) {
  const file = await open(GEODATA_FILES.basemap);
  try {
    const entry = await readBytes(
      file,
      getIndexEntryOffset(coordinates),
      INDEX_ENTRY_BYTES,
    );
    const compressed = await readBytes(
      file,
      entry.readUInt32LE(0),
      entry.readUInt32LE(4),
    );
    return JSON.parse(await decompress(compressed));
  } finally {
    await file.close();
  }
}
