import { CachedImage } from '../components/CachedImage/CachedImage';
import { DatePicker } from '../components/DatePicker/DatePicker';
import { MapCanvas } from '../components/MapCanvas/MapCanvas';
import { VideoFrame } from '../components/VideoFrame/VideoFrame';
import { VideoPlayer } from '../components/VideoPlayer/VideoPlayer';
import { deviceState } from '../deviceState';
import { backButton } from './backButton';
import { backgroundFetch } from './backgroundFetch';
import { fileSystem } from './fileSystem';
import { imageCache } from './imageCache';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { picker } from './picker';
import { sso } from './sso';
import { keyValueStorage, secureStorage } from './storage';

async function recordSharedItem(item) {
  deviceState.sharedItems.push(item);
}

/** Browser stand-ins for every adapter in src/platform. */
export const platform = {
  backButton,
  backgroundFetch,
  clipboard: {
    async setString(text) {
      deviceState.clipboardText = text;
      await navigator.clipboard.writeText(text);
    },
  },
  fileSystem,
  imageCache,
  keepAwake: {
    activate() {
      deviceState.isKeptAwake = true;
    },
    deactivate() {
      deviceState.isKeptAwake = false;
    },
  },
  keyValueStorage,
  localization: { getLanguageTags: () => [...navigator.languages] },
  network,
  notifications,
  permissions,
  photoLibrary,
  picker,
  secureStorage,
  shareSheet: { shareFile: recordSharedItem, shareLink: recordSharedItem },
  splashScreen: {
    async hide() {
      document.getElementById('splash-screen').hidden = true;
    },
  },
  sso,
  CachedImage,
  LocalImage: CachedImage,
  DatePicker,
  MapCanvas,
  VideoFrame,
  VideoPlayer,
};
