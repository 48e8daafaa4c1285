import { View } from 'react-native';

/** A platform object in memory. Every function is a Jest mock. */
export function createFakePlatform() {
  return {
    secureStorage: createSecureStorage(),
    keyValueStorage: createKeyValueStorage(),
    network: createNetwork(),
    backButton: createBackButton(),
    permissions: createPermissions(),
    notifications: createNotifications(),
    localization: { getLanguageTags: jest.fn(() => ['en-GB']) },
    picker: {
      hasLibraryGrid: false,
      pickMedia: mockAsync({ files: [], isLocationWithheld: false }),
    },
    photoLibrary: {
      listAssets: mockAsync({ assets: [], nextCursor: null }),
      saveFile: mockAsync(),
    },
    fileSystem: {
      readChunk: jest.fn(async (uri, offset, length) => new Uint8Array(length)),
      statFile: mockAsync({ sizeBytes: 1000, modifiedAtMs: 1 }),
      deleteFile: mockAsync(),
      deleteCopiesExcept: mockAsync(),
      downloadFile: jest.fn(async ({ fileName }) => `/downloads/${fileName}`),
      deleteDownload: mockAsync(),
      clearTemporaryFiles: mockAsync(),
    },
    backgroundFetch: { start: mockAsync(), stop: mockAsync() },
    sso: { authorize: mockAsync(null) },
    shareSheet: { shareLink: mockAsync(), shareFile: mockAsync() },
    clipboard: { setString: mockAsync() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    splashScreen: { hide: mockAsync() },
    imageCache: {
      preload: mockAsync(),
      getSizeBytes: mockAsync(0),
      clear: mockAsync(),
    },
    CachedImage: createComponent('cached-image'),
    LocalImage: createComponent('local-image'),
    VideoFrame: createComponent('video-frame'),
    VideoPlayer: createComponent('video-player'),
    MapCanvas: createComponent('map-canvas'),
    DatePicker: Object.assign(createComponent('date-picker'), {
      isInline: true,
    }),
  };
}

function mockAsync(value) {
  return jest.fn(async () => value);
}

function createComponent(testID) {
  return function FakeComponent(props) {
    return <View testID={testID} {...props} />;
  };
}

function createSecureStorage() {
  const values = new Map();
  return {
    getItem: jest.fn(async key => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => values.set(key, value)),
    removeItem: jest.fn(async key => values.delete(key)),
  };
}

function createKeyValueStorage() {
  const values = new Map();
  return {
    getString: jest.fn(key => values.get(key)),
    setString: jest.fn((key, value) => values.set(key, value)),
    remove: jest.fn(key => values.delete(key)),
    getAllKeys: jest.fn(() => [...values.keys()]),
  };
}

function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createBackButton() {
  const listeners = new Set();
  return {
    subscribe: jest.fn(listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }),
    /** Returns whether a listener handled the press. */
    press: () => [...listeners].reverse().some(listener => listener()),
  };
}

function createNetwork() {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    // NetInfo reports the current state to each new listener.
    subscribe: jest.fn(listener => {
      listener(isConnected);
      return emitter.subscribe(listener);
    }),
    setConnected: value => {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

function createPermissions() {
  const statuses = {};
  const getStatus = async name => statuses[name] ?? 'granted';
  return {
    check: jest.fn(getStatus),
    request: jest.fn(getStatus),
    openSettings: mockAsync(),
    setStatus: (name, status) => {
      statuses[name] = status;
    },
  };
}

function createNotifications() {
  const emitter = createEmitter();
  return {
    show: mockAsync(),
    clearAll: mockAsync(),
    getInitialAlbumId: mockAsync(null),
    subscribeToPress: jest.fn(emitter.subscribe),
    press: emitter.emit,
  };
}
