import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_PASSWORD } from '../../dev/demo/members.js';
import {
  createJpeg,
  createVideo,
} from '../../server/test/support/mediaFixtures.js';
import { SHARE_PASSWORD } from '../../server/test/support/shareLinks.js';
import { startHarness } from '../support/harness.js';
import {
  getDatabaseDestination,
  recordConnections,
} from '../support/recordConnections.js';
import { waitUntil } from '../support/waitUntil.js';

const ALBUM_TITLE = 'Coast 2023';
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

function tapButton(page, name) {
  return page.getByRole('button', { name }).first().tap();
}

function listHosts(urls) {
  return new Set(urls.map(url => new URL(url).host));
}

/** Opens Albums as mum, with one album that dad can add to. */
async function openSharedAlbumList(t, photoCount) {
  const { server, openApp } = await startHarness(t);
  const album = await server.callApi('mum', 'POST', '/albums', {
    title: ALBUM_TITLE,
    audience: 'everyone',
  });
  const addPhotos = count =>
    Promise.all(
      Array.from({ length: count }, async () =>
        server.addFile({
          username: 'dad',
          albumId: album.id,
          content: await createJpeg(),
        }),
      ),
    );
  await addPhotos(photoCount);
  const app = await openApp({ username: 'mum' });
  await app.waitUntilIdle();
  return { app, addPhotos };
}

async function signIn({ page }, address) {
  await page.getByRole('textbox', { name: 'Server address' }).fill(address);
  await tapButton(page, 'Connect');
  await page.getByLabel('Username').fill('mum');
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await tapButton(page, 'Sign in');
}

async function createAlbumWithStop({ page }) {
  await tapButton(page, 'New album');
  await page.getByRole('textbox', { name: 'Name' }).fill(ALBUM_TITLE);
  await tapButton(page, 'Add stop');
  await page.getByRole('textbox', { name: 'Search places' }).fill('Lisbon');
  await tapButton(page, /^Lisbon \S+, Portugal/);
  await tapButton(page, 'Save');
}

async function uploadPhotoAndVideo({ page, pickFiles }) {
  const photo = await createJpeg({ takenAt: '2023:08:08 20:41:00', ...LISBON });
  await pickFiles(page.getByRole('button', { name: 'Add photos' }), [
    { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo },
    { name: 'video.mp4', mimeType: 'video/mp4', buffer: await createVideo() },
  ]);
  await tapButton(page, 'Done');
}

async function viewAndSaveMedia({ page, getDeviceState }) {
  // The list recycles cells, so their DOM order follows the upload order.
  await tapButton(page, /^Photo, /);
  await tapButton(page, 'Save original');
  await waitUntil(async () => (await getDeviceState()).savedFiles.length > 0);
  await tapButton(page, 'Close');

  await page.getByRole('slider').waitFor({ state: 'detached' });
  await tapButton(page, /^Video, /);
  const video = page.locator('video');
  await waitUntil(() => video.evaluate(element => element.currentTime > 0));
  await tapButton(page, 'Close');
}

async function createShareLink({ page }) {
  await tapButton(page, 'Share album');
  await page.getByLabel('Password', { exact: true }).fill(SHARE_PASSWORD);
  await tapButton(page, 'Create link');
  await tapButton(page, 'Close');
}

async function searchAndSignOut({ page, openTab, restart }) {
  await restart();
  await openTab('Search');
  await tapButton(page, /^Lisbon, /);
  await page.getByTestId('photo-cell').waitFor();
  await openTab('Settings');
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('alertdialog'), 'Sign out');
  await page.getByLabel('Username').waitFor();
}

test('check 6: 100 photos from another member make exactly one notification', async t => {
  const { app, addPhotos } = await openSharedAlbumList(t, 0);
  await addPhotos(100);

  await app.runBackgroundFetch();
  await app.runBackgroundFetch();

  const { notifications } = await app.getDeviceState();
  assert.deepEqual(
    notifications.map(({ body }) => body),
    [`100 new photos in ${ALBUM_TITLE}`],
  );
});

test('check 10: a start in airplane mode shows the cached albums, the banner and a disabled upload button', async t => {
  const { app } = await openSharedAlbumList(t, 1);
  const { page } = app;
  const banner = page.getByRole('status').filter({ hasText: 'Offline' }).last();
  const uploadButton = page.getByRole('button', { name: 'Add photos' });
  await app.openAlbum(ALBUM_TITLE);
  await page.getByTestId('photo-cell').waitFor();
  // Writes of the cache are throttled.
  await page.waitForFunction(() =>
    localStorage.getItem('keyValue:queryCache')?.includes('originalUrl'),
  );

  await app.setAirplaneMode(true);
  await app.restart();
  await banner.waitFor();
  await app.openAlbum(ALBUM_TITLE);

  const thumbnail = page.getByTestId('photo-cell').locator('[data-uri] img');
  await waitUntil(() => thumbnail.evaluate(image => image.naturalWidth > 0));
  assert.ok(await uploadButton.isDisabled());

  await app.setAirplaneMode(false);
  await banner.waitFor({ state: 'detached' });
  assert.ok(await uploadButton.isEnabled());
});

test('check 12: network traffic', async t => {
  const listDestinations = recordConnections(t);
  const { server, openApp } = await startHarness(t, { hasSso: true });
  const serverHost = new URL(server.baseUrl).host;
  const providerHost = new URL(server.provider.issuerUrl).host;
  const database = await getDatabaseDestination(server.context.db);
  const app = await openApp();

  await signIn(app, server.baseUrl);
  await createAlbumWithStop(app);
  await uploadPhotoAndVideo(app);
  await viewAndSaveMedia(app);
  await createShareLink(app);
  await searchAndSignOut(app);

  await t.test('the run covers each kind of request', () => {
    const paths = app.requestedUrls.map(url => new URL(url).pathname);
    const unmatchedPatterns = EXPECTED_PATH_PATTERNS.filter(
      pattern => !paths.some(path => pattern.test(path)),
    );
    assert.deepEqual(unmatchedPatterns, []);
  });

  await t.test('the app contacts only the server', () => {
    assert.deepEqual(listHosts(app.requestedUrls), new Set([serverHost]));
  });

  await t.test('the server contacts only its database', () => {
    assert.deepEqual(listDestinations(), new Set([database]));
  });

  await t.test('single sign-on adds only the identity provider', async () => {
    const [popup] = await Promise.all([
      app.page.waitForEvent('popup'),
      tapButton(app.page, 'SSO'),
    ]);
    await popup.getByRole('button', { name: 'Continue as Dad' }).click();
    await app.page.getByRole('tab', { name: 'Albums' }).waitFor();

    assert.deepEqual(
      listHosts(app.requestedUrls),
      new Set([serverHost, providerHost]),
    );
    assert.deepEqual(listDestinations(), new Set([database, providerHost]));
  });
});
