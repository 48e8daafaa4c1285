import { colorsByScheme } from '../designTokens.js';
import { TILE_SIZE } from './mercator.js';

// Fades the basemap into the water colour, so that the route stands out.
export const TILE_OPACITY = 0.9;

// MapLibre counts zoom in tiles of 512 points, twice TILE_SIZE.
export const toMapLibreZoom = zoom => zoom - 1;
export const fromMapLibreZoom = mapLibreZoom => mapLibreZoom + 1;

function buildLineSource({ segments }) {
  return {
    type: 'geojson',
    data: {
      type: 'Feature',
      properties: {},
      geometry: { type: 'MultiLineString', coordinates: segments },
    },
  };
}

function buildLineLayer({ id, color, width, dashPattern, cap }) {
  return {
    id,
    type: 'line',
    source: id,
    layout: { 'line-cap': cap, 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': width,
      // MapLibre measures dashes in line widths.
      ...(dashPattern && {
        'line-dasharray': dashPattern.map(length => length / width),
      }),
    },
  };
}

/**
 * Returns a MapLibre style whose only URL is `tiles.urlTemplate`. The background
 * shows wherever a tile fails, and everywhere without `tiles`.
 */
export function buildMapStyle({ tiles, lines, scheme }) {
  const sources = {};
  const layers = [
    {
      id: 'background',
      type: 'background',
      paint: { 'background-color': colorsByScheme[scheme].mapWater },
    },
  ];

  if (tiles) {
    sources.tiles = {
      type: 'raster',
      tiles: [tiles.urlTemplate],
      tileSize: TILE_SIZE,
      maxzoom: tiles.maxZoom,
    };
    layers.push({
      id: 'tiles',
      type: 'raster',
      source: 'tiles',
      paint: { 'raster-opacity': TILE_OPACITY },
    });
  }
  for (const line of lines) {
    sources[line.id] = buildLineSource(line);
    layers.push(buildLineLayer(line));
  }
  return { version: 8, sources, layers };
}
