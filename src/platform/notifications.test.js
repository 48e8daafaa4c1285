import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { addCleanup } from '../../test/jest/cleanup';
import { notifications, registerNotificationHandlers } from './notifications';

jest.mock('@notifee/react-native', () => ({
  EventType: { DISMISSED: 0, PRESS: 1 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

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
