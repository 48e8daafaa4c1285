import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { createJpeg } from '../../server/test/support/mediaFixtures.js';
import { ALBUM_TITLE, createAlbum } from '../support/albums.js';
import { getButton, tapButton } from '../support/appActions.js';
import { startHarness } from '../support/harness.js';
import { startUploadProxy } from '../support/uploadProxy.js';
import { waitUntil } from '../support/waitUntil.js';

// Chromium reads a path itself; Playwright would send it a buffer as base64.
const fileDirectory = await mkdtemp(path.join(tmpdir(), 'homeroll-uploads-'));
after(() => rm(fileDirectory, { recursive: true }));

/** Decoders ignore the padding, which follows the end of the image. */
async function writeJpeg(fileName, paddingBytes = 0) {
  const filePath = path.join(fileDirectory, fileName);
  await writeFile(filePath, [await createJpeg(), randomBytes(paddingBytes)]);
  return filePath;
}

async function openEmptyAlbum({ server, openApp }, baseUrl) {
  const album = await createAlbum(server);
  const app = await openApp({ username: 'mum', baseUrl });
  await app.openAlbum(ALBUM_TITLE);
  return { album, app };
}

/** Works on the Album screen and on the queue. */
function addFiles(app, filePaths) {
  const button = getButton(app.page, /^(Add photos|Choose more)$/);
  return app.pickFiles(button, filePaths);
}

function waitUntilAdded({ page }, fileName) {
  return page
    .getByTestId('upload-row')
    .filter({ hasText: fileName })
    .getByText('Added', { exact: true })
    .waitFor();
}

function waitForCount(locator, expectedCount) {
  return waitUntil(async () => (await locator.count()) === expectedCount);
}

test('check 4: three added photos appear in the grid and the cover collage', async t => {
  const { app } = await openEmptyAlbum(await startHarness(t));
  const { page } = app;
  const filePaths = await Promise.all(
    ['a.jpg', 'b.jpg', 'c.jpg'].map(fileName => writeJpeg(fileName)),
  );

  await addFiles(app, filePaths);
  await tapButton(page, 'Done');

  await waitForCount(getButton(page, /^Photo, /), 3);
  await tapButton(page, 'Back');
  const card = getButton(page, /Coast 2023.*3 photos/);
  await waitForCount(card.locator('[data-uri$="/thumbnail"] img'), 3);
});

test('uploads through a faulty proxy', async t => {
  const harness = await startHarness(t);
  const { server } = harness;
  const proxy = await startUploadProxy(server.baseUrl);
  t.after(() => proxy.close());
  const { album, app } = await openEmptyAlbum(harness, proxy.baseUrl);

  async function listPhotos(fileName) {
    const photosPath = `/albums/${album.id}/photos`;
    const { photos } = await server.callApi('mum', 'GET', photosPath);
    return photos.filter(photo => photo.fileName === fileName);
  }

  async function assertStoredIntact(filePath) {
    const [photo] = await listPhotos(path.basename(filePath));
    const { accessToken } = await server.signIn('mum');
    const response = await fetch(server.baseUrl + photo.originalUrl, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    const storedBytes = Buffer.from(await response.arrayBuffer());
    assert.ok(storedBytes.equals(await readFile(filePath)));
  }

  // First, because the app keeps a chunk size that an earlier fault reduced.
  await t.test('a 10 MB file passes a 1 MB body limit', async () => {
    proxy.setFaults({ maxBodyBytes: 1_000_000 });
    const filePath = await writeJpeg('limited.jpg', 10_000_000);

    await addFiles(app, [filePath]);
    await waitUntilAdded(app, 'limited.jpg');

    assert.equal(proxy.getFaultCount(), 1);
    await assertStoredIntact(filePath);
  });

  await t.test(
    'a file arrives intact when requests are cut short',
    async () => {
      proxy.setFaults({ cutAfterBytes: 300_000 });
      const filePath = await writeJpeg('cut.jpg', 1_000_000);

      await addFiles(app, [filePath]);
      await waitUntilAdded(app, 'cut.jpg');

      assert.ok(proxy.getFaultCount() > 0);
      await assertStoredIntact(filePath);
    },
  );

  await t.test(
    'a lost final response and a restart give one photo and one event',
    async () => {
      proxy.setFaults({ withholdsFirstCompletion: true });
      const { cursor } = await server.callApi('dad', 'GET', '/events');
      await addFiles(app, [await writeJpeg('lost.jpg')]);
      await waitUntil(() => proxy.getFaultCount() === 1);

      server.faults.set({ kind: 'slow', method: 'HEAD', delayMs: 60_000 });
      await app.restart();
      await app.page.getByRole('button', { name: /Show uploads/ }).tap();
      server.faults.clear();
      await waitUntilAdded(app, 'lost.jpg');

      const eventsPath = `/events?cursor=${cursor}`;
      const { events } = await server.callApi('dad', 'GET', eventsPath);
      assert.equal((await listPhotos('lost.jpg')).length, 1);
      assert.deepEqual(
        events.map(event => event.photoCount),
        [1],
      );
    },
  );
});
