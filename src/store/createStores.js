import { ConnectivityStore } from './ConnectivityStore';
import { NewPhotosStore } from './NewPhotosStore';
import { NotificationSettingsStore } from './NotificationSettingsStore';
import { SessionStore } from './SessionStore';
import { UploadQueueStore } from './UploadQueueStore';

export function createStores(platform) {
  return {
    connectivity: new ConnectivityStore(),
    newPhotos: new NewPhotosStore(platform),
    notificationSettings: new NotificationSettingsStore(platform),
    session: new SessionStore(platform),
    uploadQueue: new UploadQueueStore(platform),
  };
}
