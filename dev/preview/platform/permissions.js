import { getSettings, updateSettings } from '../deviceSettings';
import { deviceState } from '../deviceState';

// As in react-native-permissions, 'denied' means that a prompt is possible.
function getPermissionState(name) {
  return getSettings().permissions[name] ?? 'denied';
}

export const permissions = {
  check: async name => getPermissionState(name),

  async request(name) {
    if (getPermissionState(name) === 'denied') {
      updateSettings({
        permissions: { ...getSettings().permissions, [name]: 'granted' },
      });
    }
    return getPermissionState(name);
  },

  async openSettings() {
    deviceState.openSettingsCount += 1;
  },
};
