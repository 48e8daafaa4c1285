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

// From this zoom, an estuary is wide enough to read as part of the coast.
const MIN_BOLD_SHORE_ZOOM = 10;

function getCoastWidth(zoom) {
  return Math.min(0.5 + zoom * 0.09, 1.2);
}

function drawLines(pathData, { stroke, strokeWidth, dashes = 'none' }) {
  return `<path d="${pathData}" fill="none" stroke="${stroke}"
    stroke-width="${strokeWidth}" stroke-dasharray="${dashes}"/>`;
}

function drawLand(layers, palette, zoom) {
  const isWorldView = zoom < 4;
  return [
    drawLines(formatLines(layers.rivers), {
      stroke: palette.river,
      strokeWidth: 0.7,
    }),
    drawLines(formatLines(layers.stateBorders), {
      stroke: palette.stateBorder,
      strokeWidth: 0.8,
      dashes: '1.6 2.4',
    }),
    drawLines(formatLines(layers.countryBorders), {
      stroke: palette.countryBorder,
      strokeWidth: isWorldView ? 0.6 : 1,
      dashes: isWorldView ? '2.5 1.5' : '4.5 2.8',
    }),
  ].join('');
}

// Shores are stroked at double width and then covered by the fills. That leaves
// their outer half, and hides the edges where two water polygons meet.
function drawWater(layers, palette, { zoom, scale }) {
  const isMagnified = zoom > MAX_RECORD_ZOOM;
  const cornerRadius = isMagnified ? CORNER_RADIUS * scale : 0;
  const lakes = formatRings(layers.lakes, cornerRadius);
  const seas = formatRings(layers.seas, cornerRadius);
  const coastStyle = {
    stroke: palette.coast,
    strokeWidth: 2 * getCoastWidth(zoom),
  };
  const shoreStyle = { stroke: palette.shore, strokeWidth: 1 };
  return [
    drawLines(lakes, zoom >= MIN_BOLD_SHORE_ZOOM ? coastStyle : shoreStyle),
    drawLines(seas, coastStyle),
    `<g fill="${palette.water}"><path d="${lakes}"/><path d="${seas}"/></g>`,
  ].join('');
}

function decodeLayers({ labels, ...layers }, transform) {
  return Object.fromEntries(
    Object.entries(layers).map(([name, paths]) => [
      name,
      paths.map(path => decodePath(path, transform)),
    ]),
  );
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
  const layers = decodeLayers(record, transform);
  const palette = PALETTES[scheme];
  const pixelSize = TILE_SIZE * PIXEL_RATIO;
  return `<svg xmlns="http://www.w3.org/2000/svg"
    width="${pixelSize}" height="${pixelSize}"
    viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${palette.land}"/>
    ${drawLand(layers, palette, z)}
    ${drawWater(layers, palette, { zoom: z, scale: transform.scale })}
    ${drawLabels(fonts, palette, listLabels(record, transform, z))}
  </svg>`;
}
