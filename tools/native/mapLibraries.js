const MAPLIBRE = {
  packageName: '@maplibre/maplibre-react-native',
  classPrefix: 'MLRN',
};

const REACT_NATIVE_MAPS = {
  packageName: 'react-native-maps',
  classPrefix: 'RNMaps',
};

// Each library contacts an outside host on the platform that excludes it.
export const MAP_LIBRARIES_BY_PLATFORM = {
  android: { linked: MAPLIBRE, excluded: REACT_NATIVE_MAPS },
  ios: { linked: REACT_NATIVE_MAPS, excluded: MAPLIBRE },
};
