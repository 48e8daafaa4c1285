import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';

// iOS keeps Keychain items after an uninstall but deletes MMKV's files, so an
// item without a marker belongs to a previous installation.
const markers = createMMKV({ id: 'keychain-markers' });

export const secureStorage = {
  async getItem(key) {
    if (!markers.contains(key)) {
      await resetGenericPassword({ service: key });
      return null;
    }
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    markers.set(key, true);
    const result = await setGenericPassword(key, value, {
      service: key,
      // The background poll reads the tokens while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}"`);
    }
  },

  async removeItem(key) {
    markers.remove(key);
    await resetGenericPassword({ service: key });
  },
};
