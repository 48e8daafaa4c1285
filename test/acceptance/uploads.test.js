import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createJpeg } from '../../server/test/support/mediaFixtures.js';
import { startHarness } from '../support/harness.js';
import { startUploadProxy } from '../support/uploadProxy.js';
import { waitUntil } from '../support/waitUntil.js';

const ALBUM_TITLE = 'Coast 2023';

/** Decoders ignore the padding, which follows the end of the image. */
async function createFile(name, paddingBytes = 0) {
  const buffer = Buffer.concat([await createJpeg(), randomBytes(paddingBytes)]);
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Opens an empty album, through a proxy if `proxyFaults` is given. */
async function openEmptyAlbum(t, proxyFaults) {
  const { server, openApp } = await startHarness(t);
  const proxy =
    proxyFaults && (await startUploadProxy(server.baseUrl, proxyFaults));
  t.after(() => proxy?.close());
  const album = await server.callApi('mum', 'POST', '/albums', {
    title: ALBUM_TITLE,
    audience: 'everyone',
  });
  const app = await openApp({ username: 'mum', baseUrl: proxy?.baseUrl });
  await app.openAlbum(ALBUM_TITLE);
  const { page } = app;

  return {
    album,
    app,
    proxy,
    server,
    addFiles: files =>
      app.pickFiles(
        page.getByRole('button', { name: 'Add photos' }).first(),
        files,
      ),
    doneButton: page.getByRole('button', { name: 'Done' }),
  };
}

async function listPhotos(server, album) {
  const path = `/albums/${album.id}/photos`;
  return (await server.callApi('mum', 'GET', path)).photos;
}

function getChecksum(buffer) {
  return createHash('sha256').update(buffer).digest('hex');
}

async function getStoredChecksum(server, album) {
  const [photo] = await listPhotos(server, album);
  const { accessToken } = await server.signIn('mum');
  const response = await fetch(server.baseUrl + photo.originalUrl, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  return getChecksum(Buffer.from(await response.arrayBuffer()));
}

test('check 4: three added photos appear in the grid and the cover collage', async t => {
  const { app, addFiles, doneButton } = await openEmptyAlbum(t);
  const { page } = app;
  const files = await Promise.all(
    ['a.jpg', 'b.jpg', 'c.jpg'].map(name => createFile(name)),
  );

  await addFiles(files);
  await doneButton.tap();
  await doneButton.waitFor({ state: 'hidden' });
  await app.waitUntilIdle();
  assert.equal(await page.getByTestId('photo-cell').count(), 3);

  await page.getByRole('button', { name: 'Back' }).tap();
  await app.waitUntilIdle();
  const card = page.getByRole('button', { name: /Coast 2023.*3 photos/ });
  assert.equal(await card.locator('[data-uri$="/thumbnail"] img').count(), 3);
});

test('a 10 MB file passes a proxy with a 1 MB body limit', async t => {
  const { album, proxy, server, addFiles, doneButton } = await openEmptyAlbum(
    t,
    { maxBodyBytes: 1_000_000 },
  );
  const file = await createFile('large.jpg', 10_000_000);

  await addFiles([file]);
  await doneButton.waitFor();

  assert.equal(proxy.getFaultCount(), 1);
  assert.equal(
    await getStoredChecksum(server, album),
    getChecksum(file.buffer),
  );
});

test('a file arrives intact through a proxy that cuts requests short', async t => {
  const { album, proxy, server, addFiles, doneButton } = await openEmptyAlbum(
    t,
    { cutAfterBytes: 300_000 },
  );
  const file = await createFile('large.jpg', 3_000_000);

  await addFiles([file]);
  await doneButton.waitFor();

  assert.ok(proxy.getFaultCount() > 0);
  assert.equal(
    await getStoredChecksum(server, album),
    getChecksum(file.buffer),
  );
});

test('a lost final response and a restart give one photo and one event', async t => {
  const { album, app, proxy, server, addFiles } = await openEmptyAlbum(t, {
    withholdsFirstCompletion: true,
  });
  const { cursor } = await server.callApi('dad', 'GET', '/events');
  await addFiles([await createFile('a.jpg')]);
  await waitUntil(() => proxy.getFaultCount() === 1);

  server.faults.set({ kind: 'slow', method: 'HEAD', delayMs: 60_000 });
  await app.restart();
  await app.page.getByRole('button', { name: /Show uploads/ }).tap();
  server.faults.clear();
  await app.page.getByText('Added', { exact: true }).waitFor();

  const { events } = await server.callApi(
    'dad',
    'GET',
    `/events?cursor=${cursor}`,
  );
  assert.equal((await listPhotos(server, album)).length, 1);
  assert.deepEqual(
    events.map(event => event.photoCount),
    [1],
  );
});
