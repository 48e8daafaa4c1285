const STORAGE_KEY = 'device:settings';

const DEFAULT_SETTINGS = {
  fontScale: 1,
  hasLibraryGrid: false,
  isAirplaneMode: false,
  isLocationWithheld: false,
  // Current state by permission name. A missing name has not been requested.
  permissions: {},
  // The file name extensions that the device's photo library refuses.
  unsupportedExtensions: [],
};

export function getSettings() {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  };
}

export function updateSettings(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getSettings(), ...changes }),
  );
}
