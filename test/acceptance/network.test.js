import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_PASSWORD } from '../../dev/demo/members.js';
import {
  createJpeg,
  createVideo,
} from '../../server/test/support/mediaFixtures.js';
import { SHARE_PASSWORD } from '../../server/test/support/shareLinks.js';
import { addFiles, ALBUM_TITLE, createAlbum } from '../support/albums.js';
import {
  addStop,
  closeSheet,
  closeViewer,
  connectToServer,
  getButton,
  getCell,
  openViewer,
  saveOriginal,
  signOut,
  tapButton,
} from '../support/appActions.js';
import { startHarness } from '../support/harness.js';
import {
  waitUntilImageLoads,
  waitUntilVideoPlays,
} from '../support/mediaElements.js';
import {
  getDatabaseDestination,
  recordConnections,
} from '../support/recordConnections.js';
import { openSsoBrowser } from '../support/ssoBrowser.js';

const LISBON = { lat: 38.72, lon: -9.14 };

// A run that skips one of these would prove nothing about it.
const EXPECTED_PATH_PATTERNS = [
  /\/auth\/login$/,
  /\/places$/,
  /\/tiles\//,
  /\/uploads\/.+\/complete$/,
  /\/thumbnail$/,
  /\/display$/,
  /\/original$/,
  /\/share-links$/,
  /\/search$/,
  /\/events$/,
  /\/auth\/logout$/,
];

function listHosts(urls) {
  return new Set(urls.map(url => new URL(url).host));
}

function listUnrequestedPatterns(urls) {
  const paths = urls.map(url => new URL(url).pathname);
  return EXPECTED_PATH_PATTERNS.filter(
    pattern => !paths.some(path => pattern.test(path)),
  );
}

function waitUntilStored(page, key, text) {
  return page.waitForFunction(
    ([storageKey, expectedText]) =>
      localStorage.getItem(storageKey)?.includes(expectedText),
    [`keyValue:${key}`, text],
  );
}

async function signIn({ page }, address) {
  await connectToServer(page, address);
  await page.getByRole('textbox', { name: 'Username' }).fill('mum');
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await tapButton(page, 'Sign in');
  await page.getByText('No albums yet').waitFor();
}

async function createAlbumWithStop({ page }) {
  await getButton(page, 'New album').first().tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(ALBUM_TITLE);
  await addStop(page, 'Lisbon');
  await tapButton(page, 'Save');
}

async function uploadPhotoAndVideo({ page, pickFiles }) {
  const photo = await createJpeg({ takenAt: '2023:08:08 20:41:00', ...LISBON });
  await pickFiles(getButton(page, 'Add photos'), [
    { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo },
    { name: 'video.mp4', mimeType: 'video/mp4', buffer: await createVideo() },
  ]);
  await page.getByText('Added', { exact: true }).nth(1).waitFor();
  await tapButton(page, 'Done');
}

async function viewAndSaveMedia(app) {
  await openViewer(app, /^Photo, /);
  await saveOriginal(app.page);
  await closeViewer(app.page);

  await openViewer(app, /^Video, /);
  await waitUntilVideoPlays(app.page);
  await closeViewer(app.page);
}

async function createShareLink({ page }) {
  await tapButton(page, 'Share album');
  await page.getByLabel('Password', { exact: true }).fill(SHARE_PASSWORD);
  await tapButton(page, 'Create link');
  await closeSheet(page);
}

async function searchByPlace({ page, openTab }) {
  await openTab('Search');
  await tapButton(page, /^Lisbon, /);
  await getCell(page, /^Photo, /).waitFor();
}

test('check 6: 100 photos from another member make exactly one notification', async t => {
  const { server, openApp } = await startHarness(t);
  const album = await createAlbum(server);
  const app = await openApp({ username: 'mum' });
  // The first poll only reads the server's cursor.
  await waitUntilStored(app.page, 'newPhotos', 'cursor');
  const contents = Array.from({ length: 100 }, () => createJpeg());
  await addFiles(server, album, contents, 'dad');

  await app.runBackgroundFetch();
  await app.runBackgroundFetch();

  const { notifications } = await app.getDeviceState();
  assert.deepEqual(
    notifications.map(({ body }) => body),
    [`100 new photos in ${ALBUM_TITLE}`],
  );
});

test('check 10: airplane mode shows the cached albums, the Offline banner and a disabled upload button', async t => {
  const { server, openApp } = await startHarness(t);
  await addFiles(server, await createAlbum(server), [createJpeg()]);
  const app = await openApp({ username: 'mum' });
  const { page } = app;
  const banner = page.getByRole('status').filter({ hasText: 'Offline' });
  const uploadButton = getButton(page, 'Add photos');
  const cell = getCell(page, /^Photo, /);
  await app.openAlbum(ALBUM_TITLE);
  await waitUntilImageLoads(cell, '/thumbnail');
  // Writes of the cache are throttled.
  await waitUntilStored(page, 'queryCache', 'originalUrl');

  await app.setAirplaneMode(true);
  await app.restart();

  await banner.waitFor();
  await getButton(page, /^#1 Coast 2023/).waitFor();
  await app.openAlbum(ALBUM_TITLE);
  await waitUntilImageLoads(cell, '/thumbnail');
  assert.ok(await banner.isVisible());
  assert.ok(await uploadButton.isDisabled());

  await app.setAirplaneMode(false);
  await banner.waitFor({ state: 'detached' });
  assert.ok(await uploadButton.isEnabled());
});

test('check 12: in normal use the app contacts only the server, and the server only its database', async t => {
  const listDestinations = recordConnections(t);
  const { server, openApp } = await startHarness(t, { hasSso: true });
  const database = await getDatabaseDestination(server.context.db);
  const app = await openApp();

  await signIn(app, server.baseUrl);
  await createAlbumWithStop(app);
  await uploadPhotoAndVideo(app);
  await viewAndSaveMedia(app);
  await createShareLink(app);
  await app.restart();
  await searchByPlace(app);
  await signOut(app);

  assert.deepEqual(listUnrequestedPatterns(app.requestedUrls), []);
  assert.deepEqual(listHosts(app.requestedUrls), listHosts([server.baseUrl]));
  assert.deepEqual(listDestinations(), new Set([database]));
});

test('single sign-on adds only the identity provider to the contacted hosts', async t => {
  const listDestinations = recordConnections(t);
  const { server, openApp } = await startHarness(t, { hasSso: true });
  const { issuerUrl } = server.provider;
  const database = await getDatabaseDestination(server.context.db);
  const { page, requestedUrls } = await openApp();
  await connectToServer(page, server.baseUrl);

  const popup = await openSsoBrowser(page);
  await getButton(popup, 'Continue as Dad').click();
  await page.getByRole('tab', { name: 'Albums' }).waitFor();

  assert.deepEqual(
    listHosts(requestedUrls),
    listHosts([server.baseUrl, issuerUrl]),
  );
  assert.deepEqual(
    listDestinations(),
    new Set([database, new URL(issuerUrl).host]),
  );
});
