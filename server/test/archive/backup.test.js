import assert from 'node:assert/strict';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { createBackup } from '../../src/archive/backup/createBackup.js';
import { restoreBackup } from '../../src/archive/backup/restoreBackup.js';
import { hasFile } from '../../src/media/storage.js';
import { createTree, listChecksums } from '../support/archiveFixtures.js';
import {
  addTemporaryPhoto,
  createEmptyContext,
} from '../support/backupFixtures.js';
import { createTestServer } from '../support/testServer.js';
import { waitUntilBlocked } from '../support/waitUntilBlocked.js';

const server = await createTestServer();
after(() => server.close());
const { context, db, owner } = server;
const { dataDirectory } = context.config;

async function runBackup(options) {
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
  await addTemporaryPhoto(t, server);
  const { directory } = await runBackup();
  await addTemporaryPhoto(t, server);
  const { photoCount, copiedCount } = await runBackup({ directory });
  assert.deepEqual([photoCount, copiedCount], [2, 1]);
});

for (const shouldPrune of [false, true]) {
  test(`${shouldPrune ? 'prunes' : 'keeps'} the original of a deleted photo`, async t => {
    const photo = await addTemporaryPhoto(t, server);
    const { directory } = await runBackup();
    await owner.delete(`/photos/${photo.id}`);
    await runBackup({ directory, shouldPrune });
    assert.equal(
      await hasFile(path.join(directory, photo.originalPath)),
      !shouldPrune,
    );
  });
}

test('stays consistent when photos change after its snapshot', async t => {
  const deletedPhoto = await addTemporaryPhoto(t, server);
  await addTemporaryPhoto(t, server);
  // pg_dump waits for this lock after the backup has exported its snapshot.
  const client = await db.connect();
  await client.query('BEGIN; LOCK TABLE sso_settings');
  const backup = runBackup();
  await waitUntilBlocked(db);
  await owner.delete(`/photos/${deletedPhoto.id}`);
  await addTemporaryPhoto(t, server);
  await client.query('COMMIT').finally(() => client.release());

  const { directory } = await backup;
  assert.deepEqual(
    await restoreChecksums(directory),
    await listChecksums(db, owner),
  );
});

test('leaves the previous backup usable when interrupted', async t => {
  const photo = await addTemporaryPhoto(t, server);
  const { directory } = await runBackup();
  await owner.delete(`/photos/${photo.id}`);
  await addTemporaryPhoto(t, server);
  const progress = {
    start() {},
    increment() {
      throw new Error('Interrupted');
    },
  };
  await assert.rejects(
    runBackup({ directory, progress, shouldPrune: true }),
    /Interrupted/,
  );
  assert.deepEqual(await restoreChecksums(directory), [
    photo.sha256.toString('hex'),
  ]);
});

test('never replaces an intact copy with a damaged original', async t => {
  const { originalPath } = await addTemporaryPhoto(t, server);
  const expectedContent = await readFile(
    path.join(dataDirectory, originalPath),
  );
  const { directory } = await runBackup();
  await writeFile(path.join(dataDirectory, originalPath), 'damaged');
  await runBackup({ directory, shouldPrune: true });
  assert.deepEqual(
    await readFile(path.join(directory, originalPath)),
    expectedContent,
  );
});

test('reports an original that it cannot back up', async t => {
  const { originalPath } = await addTemporaryPhoto(t, server);
  await rm(path.join(dataDirectory, originalPath));
  assert.deepEqual((await runBackup()).problems, [
    { path: originalPath, reason: 'missing' },
  ]);
});

test("refuses another library's backup directory, and leaves it unchanged", async () => {
  const directory = await createTree({ 'library-id': 'another\n' });
  await assert.rejects(runBackup({ directory }), /belongs to library another/);
  assert.deepEqual(await readdir(directory), ['library-id']);
});

test('refuses a directory with other files', async () => {
  const directory = await createTree({ 'notes.txt': 'notes' });
  await assert.rejects(runBackup({ directory }), /neither empty nor a backup/);
});

test('refuses DATA_DIR as the backup directory', async () => {
  await assert.rejects(
    runBackup({ directory: dataDirectory }),
    /inside DATA_DIR/,
  );
});
