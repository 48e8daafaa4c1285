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

/** Returns a link, with 3 days left, to a new album of one photo. */
async function createSharedAlbum(server) {
  const album = await server.callApi('mum', 'POST', '/albums', {
    title: ALBUM_TITLE,
  });
  await server.addFile({
    username: 'mum',
    albumId: album.id,
    content: await createJpeg(),
  });
  return server.callApi('mum', 'POST', `/albums/${album.id}/share-links`, {
    password: SHARE_PASSWORD,
    expiresAt: getTimeAhead(72),
  });
}

for (const [setupName, hasPathPrefix] of [
  ['at the root', false],
  ['behind a path prefix', true],
]) {
  // The checks use separate links, and share the app, which is slow to start.
  test(`sharing ${setupName}`, async t => {
    const { server, openApp, openPage } = await startHarness(t, {
      hasPathPrefix,
    });
    const existingLink = await createSharedAlbum(server);
    const guestPage = await openPage('about:blank');
    const { page, getDeviceState, openAlbum } = await openApp({
      username: 'mum',
    });
    const getButton = name => page.getByRole('button', { name, exact: true });
    await openAlbum(ALBUM_TITLE);
    await getButton('Share album').tap();

    await t.test(
      'check 7: a share link shows the album only with its password',
      async () => {
        await page.getByLabel('Password', { exact: true }).fill(SHARE_PASSWORD);
        await getButton('1 day').tap();
        await getButton('Create link').tap();
        await getButton('Copy link').tap();
        await page.getByText('Link copied').first().waitFor();
        await getButton('Close').last().tap();
        await guestPage.goto((await getDeviceState()).clipboardText);

        assert.equal(await submitGuestPassword(guestPage, 'anchovies'), 401);
        assert.doesNotMatch(await guestPage.content(), RegExp(ALBUM_TITLE));

        await submitGuestPassword(guestPage, SHARE_PASSWORD);
        const thumbnail = guestPage.getByRole('img', { name: /^Photo/ });
        await thumbnail.evaluate(image => image.decode());
        const heading = guestPage.getByRole('heading', { name: ALBUM_TITLE });
        assert.ok(guestPage.url().startsWith(`${server.baseUrl}/s/`));
        assert.ok(await heading.isVisible());
      },
    );

    await t.test('check 8: a revoked link returns 410', async () => {
      await guestPage.goto(existingLink.url);
      await submitGuestPassword(guestPage, SHARE_PASSWORD);
      const linkCard = page.getByText(/^Ends in \d days/);
      await linkCard.waitFor();

      // The list shows the oldest link last.
      await getButton('Revoke').last().tap();
      await page.getByRole('alertdialog').locator(getButton('Revoke')).tap();
      await linkCard.waitFor({ state: 'detached' });

      assert.equal((await guestPage.reload()).status(), 410);
      assert.ok(await guestPage.getByText('This link has ended').isVisible());
    });
  });
}
