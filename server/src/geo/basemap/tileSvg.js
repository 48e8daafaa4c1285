import { TILE_SIZE } from '@homeroll/common/journey/mercator';
import {
  decodePath,
  getRecordZoom,
  MAX_RECORD_ZOOM,
  RECORD_EXTENT,
} from './packFormat.js';
import { PALETTES } from './palettes.js';
import { readRecord } from './readRecord.js';
import { drawLabels } from './svgLabels.js';
import { formatLines, formatRings } from './svgPaths.js';

const PIXEL_RATIO = 3;

// In record units; smaller than a record's buffer, whose corners stay hidden.
const CORNER_RADIUS = 14;

function getCoastWidth(zoom) {
  return Math.min(0.5 + zoom * 0.09, 1.2);
}

// Water polygons are split along grid lines. Stroking at double width under
// the fill leaves the outer half of the shore and hides those inner edges.
function drawWater(pathData, { fill, stroke, strokeWidth }) {
  return `<path d="${pathData}" fill="${fill}" stroke="${stroke}"
    stroke-width="${2 * strokeWidth}" paint-order="stroke"/>`;
}

function drawLines(pathData, { stroke, strokeWidth, dashes = 'none' }) {
  return `<path d="${pathData}" fill="none" stroke="${stroke}"
    stroke-width="${strokeWidth}" stroke-dasharray="${dashes}"/>`;
}

function drawLayers(record, transform, palette, zoom) {
  const decodeLayer = paths => paths.map(path => decodePath(path, transform));
  const cornerRadius =
    zoom > MAX_RECORD_ZOOM ? CORNER_RADIUS * transform.scale : 0;
  return [
    drawLines(formatLines(decodeLayer(record.rivers)), {
      stroke: palette.river,
      strokeWidth: 0.7,
    }),
    drawWater(formatRings(decodeLayer(record.lakes), cornerRadius), {
      fill: palette.water,
      stroke: palette.shore,
      strokeWidth: 0.5,
    }),
    drawLines(formatLines(decodeLayer(record.stateBorders)), {
      stroke: palette.stateBorder,
      strokeWidth: 0.8,
      dashes: '1.6 2.4',
    }),
    drawLines(formatLines(decodeLayer(record.countryBorders)), {
      stroke: palette.countryBorder,
      strokeWidth: zoom < 4 ? 0.6 : 1,
      dashes: zoom < 4 ? '2.5 1.5' : '4.5 2.8',
    }),
    drawWater(formatRings(decodeLayer(record.seas), cornerRadius), {
      fill: palette.water,
      stroke: palette.coast,
      strokeWidth: getCoastWidth(zoom),
    }),
  ].join('');
}

function listLabels(record, transform, zoom) {
  return record.labels
    .filter(label => zoom in label.sideByZoom)
    .map(({ text, kind, x, y, sideByZoom }) => ({
      text,
      kind,
      side: sideByZoom[zoom],
      point: decodePath([x, y], transform)[0],
    }));
}

/** Returns the SVG document of one basemap tile. */
export async function buildTileSvg(fonts, { scheme, z, x, y }) {
  const recordZoom = getRecordZoom(z);
  const tilesPerRecord = 2 ** (z - recordZoom);
  const record = await readRecord({
    z: recordZoom,
    x: Math.floor(x / tilesPerRecord),
    y: Math.floor(y / tilesPerRecord),
  });
  const transform = {
    scale: (tilesPerRecord * TILE_SIZE) / RECORD_EXTENT,
    offsetX: -(x % tilesPerRecord) * TILE_SIZE,
    offsetY: -(y % tilesPerRecord) * TILE_SIZE,
  };
  const palette = PALETTES[scheme];
  const pixelSize = TILE_SIZE * PIXEL_RATIO;
  return `<svg xmlns="http://www.w3.org/2000/svg"
    width="${pixelSize}" height="${pixelSize}"
    viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${palette.land}"/>
    ${drawLayers(record, transform, palette, z)}
    ${drawLabels(fonts, palette, listLabels(record, transform, z))}
  </svg>`;
}
