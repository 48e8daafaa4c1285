import { createHash } from 'node:crypto';
import { ApiError } from '../../http/ApiError.js';
import { detectImageType } from './imageType.js';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_TILE_BYTES = 2_000_000;
const TIMEOUT_MS = 10_000;

async function downloadImage(url) {
  const response = await fetch(url, {
    headers: { 'user-agent': 'Homeroll tile cache' },
    // A redirect could lead to a host that the administrator did not choose.
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.status !== 200) {
    await response.body?.cancel();
    throw new Error(`status is ${response.status}, expected 200`);
  }
  const chunks = [];
  let sizeBytes = 0;
  for await (const chunk of response.body) {
    chunks.push(chunk);
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_TILE_BYTES) {
      throw new Error(`body exceeds MAX_TILE_BYTES ${MAX_TILE_BYTES}`);
    }
  }
  const content = Buffer.concat(chunks);
  if (!detectImageType(content)) {
    throw new Error('body is not a PNG, JPEG or WebP image');
  }
  return content;
}

/**
 * Returns the tile source for `urlTemplate`. It sees only tile coordinates, so
 * nothing else about the client can reach the upstream server.
 */
export function createUpstreamSource(urlTemplate) {
  const getUrl = tile =>
    urlTemplate.replace(/\{([zxy])\}/g, (_, name) => tile[name]);
  return {
    maxAgeMs: MAX_AGE_MS,

    getCacheKey: tile =>
      createHash('sha256').update(getUrl(tile)).digest('hex'),

    loadTile: tile =>
      downloadImage(getUrl(tile)).catch(cause => {
        throw new ApiError(
          'TILE_UPSTREAM_FAILED',
          'TILE_UPSTREAM_URL did not return a tile; see the server log',
          { cause },
        );
      }),
  };
}
