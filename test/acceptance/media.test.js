import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createJpeg,
  createVideo,
} from '../../server/test/support/mediaFixtures.js';
import { startPrefixProxy } from '../../server/test/support/prefixProxy.js';
import { createCertificate } from '../support/certificate.js';
import { startHarness } from '../support/harness.js';
import { waitUntil } from '../support/waitUntil.js';

// The server runs in this process.
process.env.TZ = 'UTC';

const PHONE_TIME_ZONE = 'Asia/Shanghai';
const ALBUM_TITLE = 'Coast 2023';
// Each photo has a year, and so a row, of its own: more than the grid mounts.
const PHOTO_COUNT = 16;
const FIRST_YEAR = 2004;

async function createAlbum(server) {
  const { id: albumId } = await server.callApi('mum', 'POST', '/albums', {
    title: ALBUM_TITLE,
  });
  const contents = [
    createVideo({ creationTime: `${FIRST_YEAR - 1}-01-01T12:00:00Z` }),
    ...Array.from({ length: PHOTO_COUNT }, (_, index) =>
      createJpeg({ takenAt: `${FIRST_YEAR + index}:09:26 16:38:00` }),
    ),
  ];
  return Promise.all(
    contents.map(async content =>
      server.addFile({ username: 'mum', albumId, content: await content }),
    ),
  );
}

async function setTimeZone({ page, restart }, timezoneId) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId });
  await restart();
}

function waitUntilImageLoads(page, urlSuffix) {
  const image = page.locator(`[data-uri$="${urlSuffix}"] img`).last();
  return waitUntil(() => image.evaluate(element => element.naturalWidth > 0));
}

// The subtests share one server and one app, which cost the most to start.
test('media over HTTPS with a private certificate', async t => {
  const { server, openApp } = await startHarness(t);
  const proxy = await startPrefixProxy(createCertificate());
  proxy.setTarget(server.baseUrl);
  t.after(proxy.close);
  const photoIds = await createAlbum(server);
  const app = await openApp({ username: 'mum', baseUrl: proxy.baseUrl });
  const { page, requestedUrls } = app;
  const lastPhoto = page.getByRole('button', { name: /^Photo, .*2019/ });
  await setTimeZone(app, PHONE_TIME_ZONE);
  await app.openAlbum(ALBUM_TITLE);

  await t.test('a video plays', async () => {
    await page.getByRole('button', { name: /^Video, / }).tap();

    const video = page.locator('video');
    await waitUntil(() => video.evaluate(element => element.currentTime > 0));
  });

  await page.getByRole('button', { name: 'Close' }).tap();
  await app.waitUntilIdle();

  await t.test(
    'uncached thumbnails load after the token has expired while idle',
    async () => {
      const thumbnailPath = `${photoIds.at(-1)}/thumbnail`;
      const countRequests = path =>
        requestedUrls.filter(url => url.endsWith(path)).length;
      assert.equal(countRequests(thumbnailPath), 0);
      await server.context.db.query(
        'UPDATE session_tokens SET access_expires_at = now()',
      );

      await app.scrollTo(lastPhoto);

      await waitUntilImageLoads(page, thumbnailPath);
      assert.equal(countRequests('/auth/refresh'), 1);
    },
  );

  await t.test(
    'a phone in UTC+8 shows the capture time unshifted',
    async () => {
      assert.equal(
        await page.evaluate(() => new Date().getTimezoneOffset()),
        -8 * 60,
      );
      assert.match(
        await lastPhoto.getAttribute('aria-label'),
        /26 Sept? 2019, 16:38/,
      );
    },
  );

  await t.test('an original downloads', async () => {
    await lastPhoto.tap();
    await page.getByRole('button', { name: 'Save original' }).tap();

    await waitUntil(
      async () => (await app.getDeviceState()).savedFiles.length === 1,
    );
  });

  await t.test('an upload completes', async () => {
    // The progress sheet has its own Close button until its exit animation ends.
    const closeButton = page.getByRole('button', { name: 'Close' });
    await waitUntil(async () => (await closeButton.count()) === 1);
    await closeButton.tap();

    await app.pickFiles(page.getByRole('button', { name: 'Add photos' }), [
      { name: 'new.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() },
    ]);

    await page.getByText('Added', { exact: true }).waitFor();
  });

  await t.test('every request keeps the scheme, host and path prefix', () => {
    assert.deepEqual(
      requestedUrls.filter(url => !url.startsWith(`${proxy.baseUrl}/api/v1/`)),
      [],
    );
  });
});
