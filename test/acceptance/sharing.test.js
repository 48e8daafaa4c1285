import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJpeg } from '../../server/test/support/mediaFixtures.js';
import {
  getTimeAhead,
  SHARE_PASSWORD,
} from '../../server/test/support/shareLinks.js';
import { submitGuestPassword } from '../support/guestPage.js';
import { startHarness } from '../support/harness.js';

const ALBUM_TITLE = 'Coast 2023';

async function createAlbum(server) {
  const album = await server.callApi('mum', 'POST', '/albums', {
    title: ALBUM_TITLE,
  });
  await server.addFile({
    username: 'mum',
    albumId: album.id,
    content: await createJpeg(),
  });
  return album;
}

async function openShareAlbum(openApp) {
  const app = await openApp({ username: 'mum' });
  await app.openAlbum(ALBUM_TITLE);
  await app.page.getByRole('button', { name: 'Share album' }).tap();
  return app;
}

for (const [suffix, hasPathPrefix] of [
  ['', false],
  [', behind a path prefix', true],
]) {
  test(`check 7: a share link shows the album only with its password${suffix}`, async t => {
    const { server, openApp, openPage } = await startHarness(t, {
      hasPathPrefix,
    });
    await createAlbum(server);
    const { page, getDeviceState } = await openShareAlbum(openApp);

    await page.getByLabel('Password', { exact: true }).fill(SHARE_PASSWORD);
    await page.getByRole('button', { name: '1 day' }).tap();
    await page.getByRole('button', { name: 'Create link' }).tap();
    await page.getByRole('button', { name: 'Copy link' }).tap();
    await page.getByText('Link copied').first().waitFor();
    const guestPage = await openPage((await getDeviceState()).clipboardText);

    assert.equal(await submitGuestPassword(guestPage, 'anchovies'), 401);
    assert.doesNotMatch(await guestPage.content(), RegExp(ALBUM_TITLE));

    await submitGuestPassword(guestPage, SHARE_PASSWORD);
    const thumbnail = guestPage.getByRole('img', { name: /^Photo/ });
    await thumbnail.evaluate(image => image.decode());
    assert.ok(guestPage.url().startsWith(`${server.baseUrl}/s/`));
    assert.ok(
      await guestPage.getByRole('heading', { name: ALBUM_TITLE }).isVisible(),
    );
  });

  test(`check 8: a revoked link returns 410${suffix}`, async t => {
    const { server, openApp, openPage } = await startHarness(t, {
      hasPathPrefix,
    });
    const album = await createAlbum(server);
    const { url } = await server.callApi(
      'mum',
      'POST',
      `/albums/${album.id}/share-links`,
      { password: SHARE_PASSWORD, expiresAt: getTimeAhead(24) },
    );
    const guestPage = await openPage(url);
    await submitGuestPassword(guestPage, SHARE_PASSWORD);
    const { page } = await openShareAlbum(openApp);

    const revokeButton = page.getByRole('button', { name: 'Revoke' });
    await revokeButton.tap();
    await page.getByRole('alertdialog').locator(revokeButton).tap();
    await page.getByText('No links yet').waitFor();

    assert.equal((await guestPage.reload()).status(), 410);
    assert.ok(await guestPage.getByText('This link has ended').isVisible());
  });
}
