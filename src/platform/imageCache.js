import FastImage from '@d11/react-native-fast-image';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { MAP_TILE_DIRECTORY } from './directories';
import { getDirectorySizeBytes } from './files';
import { clearMapTileCache } from './mapTileCache';

// FastImage reports no size, so the default directories of Glide and SDWebImage
// are measured. MapLibre's tile database, at most 50 MB, is not counted.
const MEASURED_DIRECTORIES = Platform.select({
  android: [`${CachesDirectoryPath}/image_manager_disk_cache`],
  ios: [
    `${CachesDirectoryPath}/com.hackemist.SDImageCache`,
    MAP_TILE_DIRECTORY,
  ],
});

export const imageCache = {
  preload: async sources => FastImage.preload(sources),

  async getSizeBytes() {
    const sizes = await Promise.all(
      MEASURED_DIRECTORIES.map(getDirectorySizeBytes),
    );
    return sizes.reduce((total, sizeBytes) => total + sizeBytes, 0);
  },

  async clear() {
    await Promise.all([
      FastImage.clearMemoryCache(),
      FastImage.clearDiskCache(),
      clearMapTileCache(),
    ]);
  },
};
