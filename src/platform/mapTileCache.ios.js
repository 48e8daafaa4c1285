import { MAP_TILE_DIRECTORY } from './directories';
import { deletePath } from './files';

export function clearMapTileCache() {
  return deletePath(MAP_TILE_DIRECTORY);
}
