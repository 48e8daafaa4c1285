import { z } from 'zod';
import { createSingleFlight } from '../../createSingleFlight.js';
import { ApiError } from '../../http/ApiError.js';
import { createBasemapSource } from './basemapSource.js';
import { detectImageType } from './imageType.js';
import { readCachedTile, writeCachedTile } from './tileCache.js';
import { getTileSettings } from './tileSettings.js';
import { createUpstreamSource } from './upstreamSource.js';

const CLIENT_MAX_AGE_SEC = 7 * 24 * 60 * 60;

/** The end of a tile route's path, which matches `buildTileUrlTemplates`. */
export const TILE_ROUTE_SUFFIX = '/:scheme/:z/:x/:y.png';

const gridIndexSchema = z.coerce.number().int().min(0);

export const tileParamsSchema = z.object({
  scheme: z.enum(['light', 'dark']),
  z: gridIndexSchema,
  x: gridIndexSchema,
  y: gridIndexSchema,
});

// Concurrent requests for one tile share a load.
const shareLoad = createSingleFlight();

function assertTileExists(config, tile) {
  const { tileMaxZoom } = getTileSettings(config);
  if (tile.z > tileMaxZoom || Math.max(tile.x, tile.y) >= 2 ** tile.z) {
    throw new ApiError(
      'NOT_FOUND',
      `No tile ${tile.z}/${tile.x}/${tile.y}: z must be at most ${tileMaxZoom}, and x and y below 2^z`,
    );
  }
}

async function loadThroughCache({ config, logger }, source, key, tile) {
  const cached = await readCachedTile(config, key);
  if (cached && cached.ageMs < source.maxAgeMs) {
    return cached.content;
  }
  let content;
  try {
    content = await source.loadTile(tile);
  } catch (error) {
    if (!cached) {
      throw error;
    }
    logger.warn({ err: error }, 'Sent an expired tile');
    return cached.content;
  }
  // A full disk makes maps slower, not blank.
  await writeCachedTile(config, key, content).catch(error =>
    logger.warn({ err: error }, 'Failed to cache a tile'),
  );
  return content;
}

/** Sends the tile `{ scheme, z, x, y }`. The caller authorizes the request. */
export async function sendTile(context, reply, tile) {
  const { config, logger } = context;
  assertTileExists(config, tile);
  const source = config.tileUpstreamUrl
    ? createUpstreamSource(config.tileUpstreamUrl)
    : createBasemapSource(logger);
  const key = await source.getCacheKey(tile);
  const content = await shareLoad(key, () =>
    loadThroughCache(context, source, key, tile),
  );
  return reply
    .type(detectImageType(content))
    .header('cache-control', `private, max-age=${CLIENT_MAX_AGE_SEC}`)
    .send(content);
}
