import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { createBackup } from '../../src/archive/backup/createBackup.js';
import { restoreBackup } from '../../src/archive/backup/restoreBackup.js';
import { createTree } from '../support/archiveFixtures.js';
import {
  addTemporaryPhoto,
  createEmptyContext,
} from '../support/backupFixtures.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());

/** Returns an array that receives each path that flushToDisk has flushed. */
function recordFlushes(t) {
  const flushedPaths = [];
  const { open } = fs;
  t.mock.method(fs, 'open', async filePath => {
    const handle = await open(filePath);
    t.mock.method(handle, 'sync', async () => flushedPaths.push(filePath));
    return handle;
  });
  return flushedPaths;
}

/** Lists `root` and each directory between it and the file at `relativePath`. */
function listAncestors(root, relativePath) {
  const names = relativePath.split('/');
  return names.map((_, index) => path.join(root, ...names.slice(0, index)));
}

function listBeforeManifest(flushedPaths) {
  const manifestIndex = flushedPaths.findIndex(filePath =>
    filePath.endsWith('backup.json.partial'),
  );
  assert.notEqual(manifestIndex, -1);
  return flushedPaths.slice(0, manifestIndex);
}

function assertFlushed(flushedPaths, expectedPaths) {
  assert.deepEqual(
    expectedPaths.filter(filePath => !flushedPaths.includes(filePath)),
    [],
  );
}

test('a first backup flushes its files and directories before the manifest', async t => {
  const { originalPath } = await addTemporaryPhoto(t, server);
  const parentDirectory = await createTree();
  const directory = path.join(parentDirectory, 'new', 'backup');
  const flushedPaths = recordFlushes(t);

  await createBackup(server.context, { directory });

  const [snapshotName] = await fs.readdir(path.join(directory, 'snapshots'));
  const snapshotPath = `snapshots/${snapshotName}`;
  const fileNames = await fs.readdir(path.join(directory, snapshotPath));
  const relativePaths = [
    originalPath,
    ...fileNames.map(name => `${snapshotPath}/${name}`),
  ];
  assertFlushed(
    listBeforeManifest(flushedPaths),
    relativePaths.flatMap(relativePath => [
      path.join(directory, `${relativePath}.partial`),
      ...listAncestors(parentDirectory, `new/backup/${relativePath}`),
    ]),
  );
});

test('a backup flushes the directories of the copies of an interrupted run', async t => {
  const { originalPath } = await addTemporaryPhoto(t, server);
  const directory = await createTree();
  const progress = {
    start() {},
    increment() {
      throw new Error('Interrupted');
    },
  };
  await assert.rejects(
    createBackup(server.context, { directory, progress }),
    /Interrupted/,
  );
  const flushedPaths = recordFlushes(t);

  await createBackup(server.context, { directory });

  assertFlushed(
    listBeforeManifest(flushedPaths),
    listAncestors(directory, originalPath),
  );
});

test('a restore flushes each original and its directories', async t => {
  const { originalPath } = await addTemporaryPhoto(t, server);
  const directory = await createTree();
  await createBackup(server.context, { directory });
  const context = await createEmptyContext();
  const { dataDirectory } = context.config;
  const flushedPaths = recordFlushes(t);

  await restoreBackup(context, { directory });

  assertFlushed(flushedPaths, [
    path.join(dataDirectory, `${originalPath}.partial`),
    ...listAncestors(dataDirectory, originalPath),
  ]);
});
