import assert from 'node:assert/strict';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { createBackup } from '../../src/archive/backup/createBackup.js';
import { restoreBackup } from '../../src/archive/backup/restoreBackup.js';
import { verifyOriginals } from '../../src/archive/verifyOriginals.js';
import { findPhotoFile } from '../../src/media/queries.js';
import { hasFile } from '../../src/media/storage.js';
import { createTree, listChecksums } from '../support/archiveFixtures.js';
import { createEmptyContext } from '../support/backupFixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { createTestServer } from '../support/testServer.js';
import { uploadFile } from '../support/uploadClient.js';

const server = await createTestServer();
after(() => server.close());
const { context, db, owner } = server;
const { dataDirectory } = context.config;

/** Uploads a photo that is deleted when the test `t` ends, and returns its file. */
async function addPhoto(t) {
  const response = await uploadFile(server.app, owner.headers, {
    content: await createJpeg(),
    fileName: 'a.jpg',
  });
  const { id } = response.json();
  t.after(() => owner.delete(`/photos/${id}`));
  return findPhotoFile(db, id);
}

async function backUp(options) {
  const directory = options?.directory ?? (await createTree());
  return {
    directory,
    ...(await createBackup(context, { directory, ...options })),
  };
}

async function restoreChecksums(directory) {
  const restoredContext = await createEmptyContext();
  const { problems } = await restoreBackup(restoredContext, { directory });
  assert.deepEqual(problems, []);
  return listChecksums(restoredContext.db, owner);
}

test('copies only the new originals in a second backup', async t => {
  await addPhoto(t);
  const { directory } = await backUp();
  await addPhoto(t);
  const { photoCount, copiedCount } = await backUp({ directory });
  assert.deepEqual([photoCount, copiedCount], [2, 1]);
});

for (const shouldPrune of [false, true]) {
  test(`${shouldPrune ? 'prunes' : 'keeps'} the original of a deleted photo`, async t => {
    const photo = await addPhoto(t);
    const { directory } = await backUp();
    await owner.delete(`/photos/${photo.id}`);
    await backUp({ directory, shouldPrune });
    assert.equal(
      await hasFile(path.join(directory, photo.originalPath)),
      !shouldPrune,
    );
  });
}

test('stays consistent when photos change after its snapshot', async t => {
  const deletedPhoto = await addPhoto(t);
  await addPhoto(t);
  // pg_dump waits for this lock after the backup has exported its snapshot.
  const client = await db.connect();
  await client.query('BEGIN; LOCK TABLE sso_settings');
  const backup = backUp();
  const waitingSql =
    "SELECT FROM pg_locks WHERE NOT granted AND relation = 'sso_settings'::regclass";
  await waitUntil(async () => (await db.query(waitingSql)).rowCount > 0);
  await owner.delete(`/photos/${deletedPhoto.id}`);
  await addPhoto(t);
  await client.query('COMMIT').finally(() => client.release());

  const { directory } = await backup;
  assert.deepEqual(
    await restoreChecksums(directory),
    await listChecksums(db, owner),
  );
});

test('leaves the previous backup usable when interrupted', async t => {
  const photo = await addPhoto(t);
  const { directory } = await backUp();
  await owner.delete(`/photos/${photo.id}`);
  await addPhoto(t);
  const progress = {
    start() {},
    increment() {
      throw new Error('Interrupted');
    },
  };
  await assert.rejects(
    backUp({ directory, progress, shouldPrune: true }),
    /Interrupted/,
  );
  assert.deepEqual(await restoreChecksums(directory), [
    photo.sha256.toString('hex'),
  ]);
});

test('never replaces an intact copy with a damaged original', async t => {
  const { originalPath } = await addPhoto(t);
  const expectedContent = await readFile(
    path.join(dataDirectory, originalPath),
  );
  const { directory } = await backUp();
  await writeFile(path.join(dataDirectory, originalPath), 'damaged');
  await backUp({ directory, shouldPrune: true });
  assert.deepEqual(
    await readFile(path.join(directory, originalPath)),
    expectedContent,
  );
});

test('reports an original that it cannot back up', async t => {
  const { originalPath } = await addPhoto(t);
  await rm(path.join(dataDirectory, originalPath));
  assert.deepEqual((await backUp()).problems, [
    { path: originalPath, reason: 'missing' },
  ]);
});

test("refuses another library's backup directory, and leaves it unchanged", async () => {
  const directory = await createTree({ 'library-id': 'another\n' });
  await assert.rejects(backUp({ directory }), /belongs to library another/);
  assert.deepEqual(await readdir(directory), ['library-id']);
});

test('refuses a directory with other files', async () => {
  const directory = await createTree({ 'notes.txt': 'notes' });
  await assert.rejects(backUp({ directory }), /neither empty nor a backup/);
});

test('refuses DATA_DIR as the backup directory', async () => {
  await assert.rejects(backUp({ directory: dataDirectory }), /inside DATA_DIR/);
});

test('verifyOriginals finds no problem in an intact library', async t => {
  await addPhoto(t);
  assert.deepEqual(await verifyOriginals(context), {
    photoCount: 1,
    problems: [],
    unreferencedPaths: [],
  });
});

test('verifyOriginals reports a change of one bit', async t => {
  const { originalPath } = await addPhoto(t);
  const content = await readFile(path.join(dataDirectory, originalPath));
  content[100] ^= 1;
  await writeFile(path.join(dataDirectory, originalPath), content);
  assert.deepEqual((await verifyOriginals(context)).problems, [
    { path: originalPath, reason: 'changed: its checksum differs' },
  ]);
});

test('verifyOriginals lists an unreferenced file and keeps it', async t => {
  await addPhoto(t);
  const filePath = path.join(dataDirectory, 'originals', 'stray.jpg');
  await writeFile(filePath, 'stray');
  t.after(() => rm(filePath));
  assert.deepEqual((await verifyOriginals(context)).unreferencedPaths, [
    'originals/stray.jpg',
  ]);
  assert.ok(await hasFile(filePath));
});
