import { getSettings, updateSettings } from './deviceSettings';
import { deviceState } from './deviceState';
import { pressBackButton } from './platform/backButton';
import { runBackgroundFetch } from './platform/backgroundFetch';
import { setAirplaneMode } from './platform/network';
import { pressNotification } from './platform/notifications';
import { addLibraryAssets } from './platform/photoLibrary';

/** Moves the app to 'background' or back to 'active'. */
function setAppState(appState) {
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    value: appState === 'active' ? 'visible' : 'hidden',
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** The user's and the operating system's side of the stand-ins. */
export const device = {
  addLibraryAssets,
  getSettings,
  getState: () => deviceState,
  pressBackButton,
  pressNotification,
  runBackgroundFetch,
  setAirplaneMode,
  setAppState,
  updateSettings,
};
