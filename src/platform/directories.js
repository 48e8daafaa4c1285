import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';

// The system never purges this directory, so queued uploads survive a restart.
export const PICKED_MEDIA_DIRECTORY = `${DocumentDirectoryPath}/picked-media`;

// react-native-share's Android file provider exposes only the cache directory.
export const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

export const MAP_TILE_DIRECTORY = `${CachesDirectoryPath}/map-tiles`;
