import { OfflineManager } from '@maplibre/maplibre-react-native';

export function clearMapTileCache() {
  return OfflineManager.clearAmbientCache();
}
