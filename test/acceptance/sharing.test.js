import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJpeg } from '../../server/test/support/mediaFixtures.js';
import { getTimeAhead } from '../../server/test/support/shareLinks.js';
import { addFiles, ALBUM_TITLE, createAlbum } from '../support/albums.js';
import {
  closeSheet,
  closeViewer,
  confirmDialog,
  getButton,
  getCell,
  openViewer,
  tapButton,
} from '../support/appActions.js';
import { submitGuestPassword } from '../support/guestPage.js';
import { startHarness } from '../support/harness.js';

const EIGHT_CHARACTER_PASSWORD = 'sardines';

async function createAlbumWithPhoto(server) {
  const album = await createAlbum(server);
  await addFiles(server, album, [createJpeg()]);
  return album;
}

async function openShareAlbum(openApp) {
  const app = await openApp({ username: 'mum' });
  await app.openAlbum(ALBUM_TITLE);
  await tapButton(app.page, 'Share album');
  return app;
}

/** Creates a link that ends tomorrow, and returns the address that it copies. */
async function createShareLink({ page, getDeviceState }) {
  await page
    .getByLabel('Password', { exact: true })
    .fill(EIGHT_CHARACTER_PASSWORD);
  await tapButton(page, '1 day');
  await tapButton(page, 'Create link');
  await tapButton(page, 'Copy link');
  await page.getByText('Link copied').first().waitFor();
  await closeSheet(page);
  await page.getByText('Ends tomorrow').waitFor();
  return (await getDeviceState()).clipboardText;
}

async function assertShowsAlbum(guestPage) {
  const thumbnail = guestPage.getByRole('img', { name: /^Photo/ });
  await thumbnail.evaluate(image => image.decode());
  const heading = guestPage.getByRole('heading', { name: ALBUM_TITLE });
  assert.ok(await heading.isVisible());
}

test('check 7: a share link rejects a wrong password, and shows the album for the right one', async t => {
  const { server, openApp, openPage } = await startHarness(t);
  await createAlbumWithPhoto(server);
  const linkUrl = await createShareLink(await openShareAlbum(openApp));
  const guestPage = await openPage(linkUrl);

  assert.equal(await submitGuestPassword(guestPage, 'anchovies'), 401);
  assert.doesNotMatch(await guestPage.content(), RegExp(ALBUM_TITLE));

  await submitGuestPassword(guestPage, EIGHT_CHARACTER_PASSWORD);
  await assertShowsAlbum(guestPage);
});

test('check 8: a revoked link returns 410', async t => {
  const { server, openApp, openPage } = await startHarness(t);
  const album = await createAlbumWithPhoto(server);
  const { url } = await server.callApi(
    'mum',
    'POST',
    `/albums/${album.id}/share-links`,
    { password: EIGHT_CHARACTER_PASSWORD, expiresAt: getTimeAhead(72) },
  );
  const guestPage = await openPage(url);
  await submitGuestPassword(guestPage, EIGHT_CHARACTER_PASSWORD);
  await assertShowsAlbum(guestPage);
  const { page } = await openShareAlbum(openApp);

  await tapButton(page, 'Revoke');
  await confirmDialog(page, 'Revoke');
  await page.getByText(/^No links yet/).waitFor();

  assert.equal((await guestPage.reload()).status(), 410);
  assert.ok(await guestPage.getByText('This link has ended').isVisible());
});

test('check 9: a non-owner sees no Edit or Delete, except Delete on their own photo', async t => {
  const { server, openApp } = await startHarness(t);
  const album = await createAlbum(server);
  const createPhoto = time => createJpeg({ takenAt: `2023:08:08 ${time}:00` });
  await addFiles(server, album, [createPhoto('10:00')], 'mum');
  await addFiles(server, album, [createPhoto('11:00')], 'dad');
  const app = await openApp({ username: 'dad' });
  const { page, gestures } = app;
  const editOrDelete = getButton(page, /Edit|Delete/);
  const [ownersPhotoName, ownPhotoName] = [/, 10:00$/, /, 11:00$/];

  await app.openAlbum(ALBUM_TITLE);
  await getCell(page, ownPhotoName).waitFor();
  assert.equal(await editOrDelete.count(), 0);

  await gestures.longPress(getCell(page, ownersPhotoName));
  await page.getByText('1 / 2 selected').waitFor();
  assert.equal(await editOrDelete.count(), 0);

  await getCell(page, ownPhotoName).tap();
  await getCell(page, ownersPhotoName).tap();
  await editOrDelete.waitFor();
  assert.deepEqual(await editOrDelete.allTextContents(), ['Delete']);

  await tapButton(page, 'Cancel selection');
  await openViewer(app, ownersPhotoName);
  await getButton(page, 'Save original').waitFor();
  assert.equal(await editOrDelete.count(), 0);

  await closeViewer(page);
  await openViewer(app, ownPhotoName);
  await getButton(page, 'Delete').waitFor();
});

test('a share link keeps the path prefix of the server', async t => {
  const { server, openApp, openPage } = await startHarness(t, {
    hasPathPrefix: true,
  });
  await createAlbumWithPhoto(server);
  const linkUrl = await createShareLink(await openShareAlbum(openApp));
  const guestPage = await openPage(linkUrl);

  await submitGuestPassword(guestPage, EIGHT_CHARACTER_PASSWORD);

  await assertShowsAlbum(guestPage);
  assert.ok(guestPage.url().startsWith(`${server.baseUrl}/s/`));
});
