import { createMMKV } from 'react-native-mmkv';

const storage = createMMKV({ id: 'app' });

export const keyValueStorage = {
  getString: key => storage.getString(key),
  setString: (key, value) => storage.set(key, value),
  remove: key => storage.remove(key),
  getAllKeys: () => storage.getAllKeys(),
};
