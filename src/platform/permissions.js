import {
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { photoPermissions } from './photoPermissions';

async function getPhotoStatus(name, getStatuses) {
  const { systemPermissions, combineStatuses } = photoPermissions[name];
  return combineStatuses(await getStatuses(systemPermissions));
}

export const permissions = {
  async check(name) {
    return name === 'notifications'
      ? (await checkNotifications()).status
      : getPhotoStatus(name, checkMultiple);
  },

  async request(name) {
    return name === 'notifications'
      ? (await requestNotifications(['alert', 'sound'])).status
      : getPhotoStatus(name, requestMultiple);
  },

  openSettings: () => openSettings('application'),
};
