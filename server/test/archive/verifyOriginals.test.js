import assert from 'node:assert/strict';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { verifyOriginals } from '../../src/archive/verifyOriginals.js';
import { hasFile } from '../../src/media/storage.js';
import { addTemporaryPhoto } from '../support/backupFixtures.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());
const { context } = server;
const { dataDirectory } = context.config;

test('finds no problem in an intact library', async t => {
  await addTemporaryPhoto(t, server);
  assert.deepEqual(await verifyOriginals(context), {
    photoCount: 1,
    problems: [],
    unreferencedPaths: [],
  });
});

test('reports a change of one bit', async t => {
  const { originalPath } = await addTemporaryPhoto(t, server);
  const content = await readFile(path.join(dataDirectory, originalPath));
  content[100] ^= 1;
  await writeFile(path.join(dataDirectory, originalPath), content);
  assert.deepEqual((await verifyOriginals(context)).problems, [
    { path: originalPath, reason: 'changed: its checksum differs' },
  ]);
});

test('lists an unreferenced file and keeps it', async t => {
  await addTemporaryPhoto(t, server);
  const filePath = path.join(dataDirectory, 'originals', 'unreferenced.jpg');
  await writeFile(filePath, 'unreferenced');
  t.after(() => rm(filePath));
  assert.deepEqual((await verifyOriginals(context)).unreferencedPaths, [
    'originals/unreferenced.jpg',
  ]);
  assert.ok(await hasFile(filePath));
});
