import assert from 'node:assert/strict';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { createSession } from '../../src/accounts/sessions.js';
import { buildApp } from '../../src/app.js';
import { createBackup } from '../../src/archive/backup/createBackup.js';
import { restoreBackup } from '../../src/archive/backup/restoreBackup.js';
import { verifyOriginals } from '../../src/archive/verifyOriginals.js';
import { startWorker } from '../../src/jobs/worker.js';
import { findPhotoFile } from '../../src/media/queries.js';
import { verifyDataDirectory } from '../../src/settings/libraryMarker.js';
import { createTree, listOwnAlbums } from '../support/archiveFixtures.js';
import { createEmptyContext } from '../support/backupFixtures.js';
import { createTestAlbum } from '../support/fixtures.js';
import { createJpeg, createVideo } from '../support/mediaFixtures.js';
import { createApiClient, createTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadClient.js';

const server = await createTestServer();
after(() => server.close());
const { owner } = server;

const album = await createTestAlbum(owner, {
  journey: {
    stops: [
      { name: 'Lisbon', lat: 38.72, lon: -9.14 },
      { name: 'Porto', lat: 41.15, lon: -8.61 },
    ],
    legModes: ['train'],
  },
});

function addToAlbum(content, fileName) {
  return uploadPhoto(server, owner, { content, fileName, albumId: album.id });
}

const photo = await addToAlbum(
  await createJpeg({ people: ['Zoë'] }),
  'été.jpg',
);
const video = await addToAlbum(await createVideo(), 'clip.mp4');
const expectedAlbums = await listOwnAlbums(owner);

const directory = await createTree();
await createBackup(server.context, { directory });

const restoredContext = await createEmptyContext();
await restoreBackup(restoredContext, { directory });
const restoredApp = buildApp(restoredContext);
after(() => restoredApp.close());
const { accessToken } = await createSession(restoredContext.db, owner.id);
const restoredOwner = {
  id: owner.id,
  ...createApiClient(restoredApp, accessToken),
};

/** Returns a copy of the backup in which `relativePath` has `content`. */
async function copyBackupWith(relativePath, content) {
  const copyDirectory = await createTree();
  await cp(directory, copyDirectory, { recursive: true });
  await writeFile(path.join(copyDirectory, relativePath), content);
  return copyDirectory;
}

function omitUpdateTimes(albums) {
  return albums.map(({ updatedAt, ...fields }) => fields);
}

test('backup then restore gives the same albums, journeys and people', async () => {
  assert.deepEqual(
    omitUpdateTimes(await listOwnAlbums(restoredOwner)),
    omitUpdateTimes(expectedAlbums),
  );
});

test('backup then restore gives the same checksums', async () => {
  assert.deepEqual(await verifyOriginals(restoredContext), {
    photoCount: 2,
    problems: [],
    unreferencedPaths: [],
  });
});

test('counts and finds a restored photo by a name added afterwards', async t => {
  const url = `/photos/${photo.id}`;
  await restoredOwner.patch(url, { addPeople: ['Leo'] });
  t.after(() => restoredOwner.patch(url, { people: ['Zoë'] }));

  const response = await restoredOwner.get('/search?person=Leo');

  const { photos, totalCount } = response.json();
  assert.deepEqual([photos.map(({ id }) => id), totalCount], [[photo.id], 1]);
});

test('pairs the restored database with its DATA_DIR', async () => {
  await assert.doesNotReject(verifyDataDirectory(restoredContext));
});

test('serves the thumbnails of a restored photo and video', async () => {
  for (const { thumbUrl } of [photo, video]) {
    const response = await restoredOwner.get(thumbUrl);
    assert.equal(response.headers['content-type'], 'image/webp');
  }
});

test('marks a restored video as not ready', async () => {
  const response = await restoredOwner.get(`/photos/${video.id}`);
  assert.equal(response.json().isDisplayReady, false);
});

test('converts a restored video without being asked', async t => {
  const worker = startWorker(restoredContext);
  t.after(() => worker.stop());
  await waitUntil(
    async () =>
      (await findPhotoFile(restoredContext.db, video.id)).isDisplayReady,
  );
  const response = await restoredOwner.get(video.displayUrl);
  assert.equal(response.headers['content-type'], 'video/mp4');
});

test('restores no session', async () => {
  const response = await createApiClient(
    restoredApp,
    owner.session.accessToken,
  ).get('/me');
  assert.equal(response.statusCode, 401);
});

test('refuses a database that is not empty', async () => {
  await assert.rejects(
    restoreBackup(server.context, { directory }),
    /is not empty/,
  );
});

test("refuses another library's DATA_DIR", async () => {
  const context = await createEmptyContext({ 'library-id': 'another\n' });
  await assert.rejects(
    restoreBackup(context, { directory }),
    /belongs to library another/,
  );
});

test('refuses a directory without a backup', async () => {
  await assert.rejects(
    restoreBackup(server.context, { directory: await createTree() }),
    /holds no complete backup/,
  );
});

test('refuses a newer backup format', async () => {
  const copyDirectory = await copyBackupWith(
    'backup.json',
    '{"formatVersion":2}',
  );
  await assert.rejects(
    restoreBackup(server.context, { directory: copyDirectory }),
    /Update Homeroll/,
  );
});

test('refuses a damaged dump', async () => {
  const [snapshotName] = await readdir(path.join(directory, 'snapshots'));
  const copyDirectory = await copyBackupWith(
    `snapshots/${snapshotName}/database.dump`,
    'damaged',
  );
  await assert.rejects(
    restoreBackup(server.context, { directory: copyDirectory }),
    /database\.dump is changed/,
  );
});

test('reports a differing file in DATA_DIR, and does not overwrite it', async () => {
  const { originalPath } = await findPhotoFile(server.db, photo.id);
  const context = await createEmptyContext({ [originalPath]: 'edited' });
  const { problems } = await restoreBackup(context, { directory });
  assert.equal(await readFile(problems[0].path, 'utf8'), 'edited');
});
