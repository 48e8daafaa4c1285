import { stubApi } from '../../test/jest/apiStub';
import { createTestContext } from '../../test/jest/context';
import { runBackgroundPoll } from './appContext';

const COAST = { albumId: 'coast', albumTitle: 'Coast 2023' };
const ALPS = { albumId: 'alps', albumTitle: 'Alps' };

let additions;
let context;
let platform;
let server;

/** The server's feed; the cursor is an index into `additions`. */
function readFeed({ query }) {
  const unread = additions.slice(Number(query.cursor ?? additions.length));
  const events = [...new Set(unread)].map(album => ({
    ...album,
    photoCount: unread.filter(addition => addition === album).length,
  }));
  return { events, cursor: String(additions.length) };
}

function addPhotos(album, photoCount) {
  additions.push(...Array(photoCount).fill(album));
}

function getNotifications() {
  return platform.notifications.show.mock.calls.map(([shown]) => shown);
}

function getNotificationTexts() {
  return getNotifications().map(notification => notification.body);
}

beforeEach(async () => {
  additions = [COAST];
  context = await createTestContext();
  platform = context.platform;
  server = stubApi({ 'GET /events': readFeed });
  await context.pollEvents();
});

test('the first poll announces nothing from before sign-in', () => {
  expect(getNotificationTexts()).toEqual([]);
});

test('interleaved additions give one notification an album with the exact count', async () => {
  addPhotos(COAST, 60);
  addPhotos(ALPS, 1);
  addPhotos(COAST, 40);

  await context.pollEvents();

  expect(getNotifications()).toMatchObject([
    { albumId: 'coast', body: '100 new photos in Coast 2023' },
    { albumId: 'alps', body: '1 new photo in Alps' },
  ]);
});

test('overlapping foreground and background polls count each photo once', async () => {
  addPhotos(COAST, 3);

  await Promise.all([context.pollEvents(), runBackgroundPoll(platform)]);

  expect(getNotificationTexts()).toEqual(['3 new photos in Coast 2023']);
});

test('a later notification does not replace an unread one', async () => {
  addPhotos(COAST, 3);
  await context.pollEvents();
  addPhotos(COAST, 2);
  await context.pollEvents();

  const [first, second] = getNotifications();
  expect(second.id).not.toBe(first.id);
});

test('the headless task continues from the saved cursor', async () => {
  addPhotos(COAST, 2);

  await runBackgroundPoll({ ...platform });

  expect(getNotificationTexts()).toEqual(['2 new photos in Coast 2023']);
});

test('the headless task sends nothing when signed out', async () => {
  await context.stores.session.removeTokens();
  const requestCount = server.getRequests().length;

  await runBackgroundPoll({ ...platform });

  expect(server.getRequests()).toHaveLength(requestCount);
});

test('new-photo counts add up across polls and restarts', async () => {
  addPhotos(COAST, 3);
  await context.pollEvents();
  addPhotos(COAST, 2);
  await runBackgroundPoll({ ...platform });

  const restarted = await createTestContext({ platform: { ...platform } });

  expect(restarted.stores.newPhotos.getCount('coast')).toBe(5);
});

test('a failed poll loses no event', async () => {
  addPhotos(COAST, 2);
  server.setReachable(false);
  await context.pollEvents();
  server.setReachable(true);

  await context.pollEvents();

  expect(getNotificationTexts()).toEqual(['2 new photos in Coast 2023']);
});

test('with notifications off, photos are counted but not announced', async () => {
  await context.stores.notificationSettings.setEnabled(false);
  addPhotos(COAST, 2);

  await context.pollEvents();

  expect(context.stores.newPhotos.getCount('coast')).toBe(2);
  expect(getNotificationTexts()).toEqual([]);
});

describe('notification settings', () => {
  test('report a refused permission', async () => {
    const { notificationSettings } = context.stores;
    platform.permissions.setStatus('notifications', 'blocked');

    await notificationSettings.setEnabled(true);

    expect(notificationSettings.isEnabled).toBe(false);
    expect(notificationSettings.isBlockedBySystem).toBe(true);
  });

  test('follow a permission granted later in system settings', async () => {
    platform.permissions.setStatus('notifications', 'blocked');
    await context.stores.notificationSettings.setEnabled(true);
    platform.permissions.setStatus('notifications', 'granted');

    await context.pollEvents();

    expect(context.stores.notificationSettings.isEnabled).toBe(true);
  });

  test('show the system prompt on the first start only', async () => {
    await context.stores.notificationSettings.initializePermission();
    const restarted = await createTestContext({ platform: { ...platform } });

    await restarted.stores.notificationSettings.initializePermission();

    expect(platform.permissions.request).toHaveBeenCalledTimes(1);
  });
});
