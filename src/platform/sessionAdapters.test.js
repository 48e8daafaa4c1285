import notifee, { EventType } from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import BackgroundFetch from 'react-native-background-fetch';
import * as keychain from 'react-native-keychain';

import { addCleanup } from '../../test/jest/cleanup';
import { backgroundFetch, registerHeadlessTask } from './backgroundFetch';
import { keyValueStorage } from './keyValueStorage';
import { network } from './network';
import { notifications, registerNotificationHandlers } from './notifications';
import { secureStorage } from './secureStorage';
import { sso } from './sso';

jest.mock('@notifee/react-native', () => ({
  EventType: { DISMISSED: 0, PRESS: 1 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(async () => 2),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(async () => ({ password: 'tokens' })),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({ service: 'session' })),
}));
// Under Jest, MMKV uses its own in-memory store and needs no Nitro module.
jest.mock('react-native-nitro-modules', () => ({}));

const [[netInfoConfiguration]] = NetInfo.configure.mock.calls;

beforeEach(() => jest.clearAllMocks());

describe('storage', () => {
  test('reads a secret that this installation stored', async () => {
    await secureStorage.setItem('stored', 'tokens');
    expect(await secureStorage.getItem('stored')).toBe('tokens');
  });

  test('discards a secret of a previous installation', async () => {
    expect(await secureStorage.getItem('stale')).toBeNull();
    expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
      service: 'stale',
    });
  });

  test('reads null when the keychain has lost a secret', async () => {
    await secureStorage.setItem('lost', 'tokens');
    keychain.getGenericPassword.mockResolvedValueOnce(false);
    expect(await secureStorage.getItem('lost')).toBeNull();
  });

  test('reads null after a removal', async () => {
    await secureStorage.setItem('removed', 'tokens');
    await secureStorage.removeItem('removed');
    expect(await secureStorage.getItem('removed')).toBeNull();
  });

  test('rejects when the keychain refuses a write', async () => {
    keychain.setGenericPassword.mockResolvedValueOnce(false);
    await expect(secureStorage.setItem('a', 'b')).rejects.toThrow('keychain');
  });

  test('reads a stored string', () => {
    keyValueStorage.setString('cursor', '12');
    expect(keyValueStorage.getString('cursor')).toBe('12');
  });

  test('omits a removed key from the list', () => {
    keyValueStorage.setString('queue', '[]');
    keyValueStorage.remove('queue');
    expect(keyValueStorage.getAllKeys()).not.toContain('queue');
  });
});

describe('network', () => {
  test('disables the reachability probe', () => {
    expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: null }, true],
    [{ isConnected: false }, false],
  ])('maps %j to %s', (state, expectedIsConnected) => {
    const listener = jest.fn();
    network.subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0](state);
    expect(listener).toHaveBeenCalledWith(expectedIsConnected);
  });
});

describe('single sign-on', () => {
  const endpoints = {
    authorizationUrl: 'https://photos.test/authorize',
    tokenUrl: 'https://photos.test/token',
  };

  test('returns the code and its verifier', async () => {
    authorize.mockResolvedValueOnce({
      authorizationCode: 'code',
      codeVerifier: 'verifier',
    });
    expect(await sso.authorize(endpoints)).toEqual({
      code: 'code',
      codeVerifier: 'verifier',
    });
  });

  test.each([
    'User cancelled flow',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    'Не удалось завершить операцию. (org.openid.appauth.general, ошибка -3)',
  ])('returns null for the cancellation "%s"', async message => {
    authorize.mockRejectedValueOnce(new Error(message));
    expect(await sso.authorize(endpoints)).toBeNull();
  });

  test.each([
    ['access_denied', 'Not a member'],
    ['authentication_failed', '(org.openid.appauth.general error -5.)'],
  ])('rejects with the code %s', async (code, message) => {
    authorize.mockRejectedValueOnce({ code, message });
    await expect(sso.authorize(endpoints)).rejects.toMatchObject({ code });
  });
});

describe('notifications', () => {
  const notification = { data: { albumId: 'coast' } };

  function emitEvent(handlerName, type) {
    registerNotificationHandlers();
    const [handleEvent] = notifee[handlerName].mock.lastCall;
    return handleEvent({ type, detail: { notification } });
  }

  // Consumes a press that a test has left unhandled.
  afterEach(() => notifications.getInitialAlbumId());

  function showNotification(text) {
    return notifications.show({ albumId: 'coast', title: text, body: text });
  }

  test.each([
    ['android', 'Tom &amp; Léa &lt;b>'],
    ['ios', 'Tom & Léa <b>'],
  ])("keeps the user's text literal on %s", async (os, expectedText) => {
    addCleanup(jest.replaceProperty(Platform, 'OS', os).restore);
    await showNotification('Tom & Léa <b>');
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: expectedText,
      body: expectedText,
    });
  });

  test('shows a notification that opens its album', async () => {
    await showNotification('Coast');
    const [channel] = notifee.createChannel.mock.lastCall;
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ...notification,
      android: { channelId: channel.id, pressAction: { id: 'default' } },
    });
  });

  test.each([
    ['onForegroundEvent', 'PRESS', [['coast']]],
    ['onBackgroundEvent', 'PRESS', [['coast']]],
    ['onForegroundEvent', 'DISMISSED', []],
  ])('%s with %s reports %j', async (handlerName, typeName, expectedCalls) => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToPress(listener);
    await emitEvent(handlerName, EventType[typeName]);
    unsubscribe();
    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('reports no press after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToPress(listener);
    unsubscribe();
    await emitEvent('onForegroundEvent', EventType.PRESS);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a press that precedes every listener as the launch, once', async () => {
    await emitEvent('onForegroundEvent', EventType.PRESS);
    expect(await notifications.getInitialAlbumId()).toBe('coast');
    expect(await notifications.getInitialAlbumId()).toBeNull();
  });

  test.each([
    [{ notification }, 'coast'],
    [null, null],
  ])('maps the launch by %j to %s', async (initialPress, expectedAlbumId) => {
    notifee.getInitialNotification.mockResolvedValueOnce(initialPress);
    expect(await notifications.getInitialAlbumId()).toBe(expectedAlbumId);
  });
});

describe('background fetch', () => {
  async function startFetch(task) {
    await backgroundFetch.start(task);
    const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
    return { onEvent, onTimeout };
  }

  test('is scheduled every 30 minutes', async () => {
    await backgroundFetch.start(jest.fn());
    const [options] = BackgroundFetch.configure.mock.lastCall;
    expect(options.minimumFetchInterval).toBe(30);
  });

  test('finishes only after the task completes', async () => {
    const task = async () =>
      expect(BackgroundFetch.finish).not.toHaveBeenCalled();
    const { onEvent } = await startFetch(task);
    await onEvent('task-1');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  test('finishes a task that fails', async () => {
    const { onEvent } = await startFetch(() => Promise.reject(new Error('no')));
    await expect(onEvent('task-1')).rejects.toThrow('no');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  test('finishes on a timeout', async () => {
    const { onTimeout } = await startFetch(jest.fn());
    onTimeout('task-1');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  test('schedules nothing when background refresh is off', async () => {
    BackgroundFetch.status.mockResolvedValueOnce(1);
    await backgroundFetch.start(jest.fn());
    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'a headless event with timeout %s polls %i times',
    async (timeout, expectedCount) => {
      const task = jest.fn();
      registerHeadlessTask(task);
      const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
      await handleEvent({ taskId: 'task-1', timeout });
      expect(task).toHaveBeenCalledTimes(expectedCount);
      expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
    },
  );
});
