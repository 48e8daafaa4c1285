import { MAP_TILE_DIRECTORY } from './directories';
import { deletePath, getDirectorySizeBytes } from './files';

// Equals MapLibre's limit on Android.
export const MAX_TILE_CACHE_BYTES = 50_000_000;

export function clearMapTileCache() {
  return deletePath(MAP_TILE_DIRECTORY);
}

/** UrlTile never deletes a tile, so an oversized cache starts again empty. */
export async function limitMapTileCache() {
  if (
    (await getDirectorySizeBytes(MAP_TILE_DIRECTORY)) > MAX_TILE_CACHE_BYTES
  ) {
    await clearMapTileCache();
  }
}
