import FastImage from '@d11/react-native-fast-image';
import { Image, Platform } from 'react-native';

import { backButton } from './backButton';
import { backgroundFetch } from './backgroundFetch';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { fileSystem } from './fileSystem';
import { imageCache } from './imageCache';
import { keepAwake } from './keepAwake';
import { keyValueStorage } from './keyValueStorage';
import { localization } from './localization';
import { MapCanvas } from './MapCanvas';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { picker } from './picker';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { sso } from './sso';
import { VideoFrame } from './VideoFrame';
import { VideoPlayer } from './VideoPlayer';

export const platform = {
  backButton,
  backgroundFetch,
  clipboard,
  fileSystem,
  imageCache,
  keepAwake,
  keyValueStorage,
  localization,
  network,
  notifications,
  permissions,
  photoLibrary,
  picker,
  secureStorage,
  shareSheet,
  splashScreen,
  sso,
  CachedImage: FastImage,
  DatePicker,
  // On iOS, only Image decodes a file at the size of its view: a full 12 MP
  // bitmap takes 48 MB.
  LocalImage: Platform.select({ android: FastImage, ios: Image }),
  MapCanvas,
  VideoFrame,
  VideoPlayer,
};
