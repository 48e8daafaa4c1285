function createStorage(keyPrefix) {
  return {
    getString: key => localStorage.getItem(keyPrefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(keyPrefix + key, value),
    remove: key => localStorage.removeItem(keyPrefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
  };
}

export const keyValueStorage = createStorage('keyValue:');

const keychain = createStorage('secure:');

export const secureStorage = {
  getItem: async key => keychain.getString(key) ?? null,
  setItem: async (key, value) => keychain.setString(key, value),
  removeItem: async key => keychain.remove(key),
};
