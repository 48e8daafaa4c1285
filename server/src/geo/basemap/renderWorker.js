import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { GEODATA_FILES } from '../geodataFiles.js';
import { buildTileSvg } from './tileSvg.js';

// No input repeats, and the pool provides the parallelism.
sharp.cache(false);
sharp.concurrency(1);

const fonts = JSON.parse(readFileSync(GEODATA_FILES.fonts, 'utf8'));

/** Renders the basemap tile `{ scheme, z, x, y }` as a PNG. */
export default async function renderPng(tile) {
  const svg = await buildTileSvg(fonts, tile);
  return sharp(Buffer.from(svg))
    .removeAlpha()
    .png({ compressionLevel: 3 })
    .toBuffer();
}
