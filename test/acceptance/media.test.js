import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createJpeg,
  createVideo,
} from '../../server/test/support/mediaFixtures.js';
import { startPrefixProxy } from '../../server/test/support/prefixProxy.js';
import { addFiles, ALBUM_TITLE, createAlbum } from '../support/albums.js';
import {
  closeViewer,
  getButton,
  getCell,
  openViewer,
  saveOriginal,
  scrollGrid,
  tapButton,
} from '../support/appActions.js';
import { createCertificate } from '../support/certificate.js';
import { startHarness } from '../support/harness.js';
import {
  waitUntilImageLoads,
  waitUntilVideoPlays,
} from '../support/mediaElements.js';

// The server runs in this process.
process.env.TZ = 'UTC';

const PHONE_TIME_ZONE = 'Asia/Shanghai';
// Each photo has a year, and so a row, of its own: more than the grid mounts.
const PHOTO_COUNT = 16;
const FIRST_YEAR = 2004;
const FIRST_PHOTO_NAME = /^Photo, .*2004/;
const LAST_PHOTO_NAME = /^Photo, .*2019/;

async function createVideoAndPhotos(server) {
  return addFiles(server, await createAlbum(server), [
    createVideo({ creationTime: `${FIRST_YEAR - 1}-01-01T12:00:00Z` }),
    ...Array.from({ length: PHOTO_COUNT }, (_, index) =>
      createJpeg({ takenAt: `${FIRST_YEAR + index}:09:26 16:38:00` }),
    ),
  ]);
}

async function setTimeZone({ page, restart }, timezoneId) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId });
  await restart();
}

// The subtests share one server and one app, which cost the most to start.
// Each leaves the app at the top of the album.
test('media over HTTPS with a private certificate and a path prefix', async t => {
  const { server, openApp } = await startHarness(t);
  const proxy = await startPrefixProxy(createCertificate());
  proxy.setTarget(server.baseUrl);
  t.after(proxy.close);
  const photoIds = await createVideoAndPhotos(server);
  const app = await openApp({ username: 'mum', baseUrl: proxy.baseUrl });
  const { page, requestedUrls } = app;
  await setTimeZone(app, PHONE_TIME_ZONE);
  await app.openAlbum(ALBUM_TITLE);
  await getCell(page, FIRST_PHOTO_NAME).waitFor();

  t.afterEach(function assertRequestsKeepBaseUrl() {
    assert.deepEqual(
      requestedUrls.filter(url => !url.startsWith(`${proxy.baseUrl}/api/v1/`)),
      [],
    );
  });

  await t.test('a video plays', async subtest => {
    subtest.after(() => closeViewer(page));

    await openViewer(app, /^Video, /);

    await waitUntilVideoPlays(page);
  });

  await t.test(
    'uncached thumbnails load after the token has expired while idle',
    async subtest => {
      subtest.after(() => scrollGrid(page, 0));
      const thumbnailPath = `${photoIds.at(-1)}/thumbnail`;
      const countRequests = path =>
        requestedUrls.filter(url => url.endsWith(path)).length;
      await app.waitUntilIdle();
      assert.equal(countRequests(thumbnailPath), 0);
      await server.context.db.query(
        'UPDATE session_tokens SET access_expires_at = now()',
      );

      await app.scrollTo(getCell(page, LAST_PHOTO_NAME));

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
        await getCell(page, FIRST_PHOTO_NAME).getAttribute('aria-label'),
        /26 Sept? 2004, 16:38/,
      );
    },
  );

  await t.test('an original downloads', async subtest => {
    subtest.after(() => closeViewer(page));
    await openViewer(app, FIRST_PHOTO_NAME);

    await saveOriginal(page);

    assert.equal((await app.getDeviceState()).savedFiles.length, 1);
  });

  await t.test('an upload completes', async subtest => {
    subtest.after(() => tapButton(page, 'Done'));

    await app.pickFiles(getButton(page, 'Add photos'), [
      { name: 'new.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() },
    ]);

    await page.getByText('Added', { exact: true }).waitFor();
  });
});
