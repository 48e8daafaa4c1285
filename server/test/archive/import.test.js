import assert from 'node:assert/strict';
import {
  readdir,
  readFile,
  rename,
  symlink,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import {
  createTree,
  importAs,
  importTree,
  listAlbumContents,
  listChecksums,
  listOwnAlbums,
} from '../support/archiveFixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { seedPlaces } from '../support/places.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());
await seedPlaces(server.db);

function listSkippedPaths(report) {
  return report.skipped.map(file => file.path).sort();
}

test('makes an album of each nested directory that has photos', async () => {
  const { user } = await importTree(server, {
    '2019/Coast/a.JPG': createJpeg(),
    '2019/Coast/Beach/b.jpeg': createJpeg(),
    '2019/07/c.jpg': createJpeg(),
    'Documents/notes.txt': 'notes',
  });
  assert.deepEqual(await listAlbumContents(user), [
    ['2019 / 07', ['c.jpg']],
    ['Beach', ['b.jpeg']],
    ['Coast', ['a.JPG']],
  ]);
});

test('orders undated photos by the numbers in their names', async () => {
  const { user } = await importTree(server, {
    'Scans/10.jpg': createJpeg(),
    'Scans/2.jpg': createJpeg(),
    'Scans/1.jpg': createJpeg({ width: 800, height: 600 }),
  });
  assert.deepEqual(await listAlbumContents(user), [
    ['Scans', ['1.jpg', '2.jpg', '10.jpg']],
  ]);
});

test('stores names from macOS in NFC', async () => {
  const { user } = await importTree(server, {
    ['Été/journée.jpg'.normalize('NFD')]: createJpeg(),
  });
  assert.deepEqual(await listAlbumContents(user), [['Été', ['journée.jpg']]]);
});

test('makes albums private by default', async () => {
  const { user } = await importTree(server, { 'Coast/a.jpg': createJpeg() });
  assert.equal((await listOwnAlbums(user))[0].audience, 'private');
});

test('shares albums with the named members', async () => {
  const { user } = await importTree(
    server,
    { 'Coast/a.jpg': createJpeg() },
    { audience: 'members', memberUsernames: ['Member'] },
  );
  assert.deepEqual((await listOwnAlbums(user))[0].memberIds, [
    server.member.id,
  ]);
});

test('writes no events', async () => {
  await importTree(
    server,
    { 'Coast/a.jpg': createJpeg() },
    { audience: 'everyone' },
  );
  assert.equal((await server.db.query('SELECT FROM events')).rowCount, 0);
});

test('leaves the source unchanged', async () => {
  const content = await createJpeg();
  const { directory } = await importTree(server, { 'a.jpg': content });
  assert.deepEqual(await readdir(directory), ['a.jpg']);
  assert.deepEqual(await readFile(path.join(directory, 'a.jpg')), content);
});

test('suggests a journey from the coordinates', async () => {
  const { user } = await importTree(server, {
    'Spain/a.jpg': createJpeg({
      takenAt: '2019:05:03 10:00:00',
      lat: 41.39,
      lon: 2.16,
    }),
    'Spain/b.jpg': createJpeg({
      takenAt: '2019:05:01 10:00:00',
      lat: 40.42,
      lon: -3.7,
    }),
    'Spain/c.jpg': createJpeg({
      takenAt: '2019:05:05 10:00:00',
      lat: 48.86,
      lon: 2.35,
    }),
  });
  const [{ stops, placeName }] = await listOwnAlbums(user);
  assert.deepEqual(
    [placeName, ...stops.map(stop => stop.name)],
    ['Spain', 'Madrid', 'Barcelona', 'Paris'],
  );
});

test('skips system files and directories', async () => {
  const { report } = await importTree(server, {
    'Coast/.DS_Store': 'index',
    'Coast/._a.jpg': 'resource fork',
    'Coast/Thumbs.db': 'cache',
    'Coast/@eaDir/a.jpg/SYNOPHOTO_THUMB_M.jpg': createJpeg(),
  });
  assert.deepEqual(listSkippedPaths(report), [
    'Coast/.DS_Store',
    'Coast/._a.jpg',
    'Coast/@eaDir',
    'Coast/Thumbs.db',
  ]);
});

test('names each unusable file with its reason, and imports the others', async () => {
  const { report } = await importTree(server, {
    'cut.jpg': (await createJpeg()).subarray(0, 200),
    'empty.jpg': '',
    'intact.jpg': createJpeg(),
    'notes.txt': 'notes',
  });
  const reasons = Object.fromEntries(
    report.skipped.map(file => [file.path, file.reason]),
  );
  assert.match(reasons['cut.jpg'], /damaged/);
  assert.match(reasons['empty.jpg'], /0 bytes/);
  assert.match(reasons['notes.txt'], /not a supported/);
  assert.equal(report.addedCount, 1);
});

test('skips links that loop, repeat a directory or lead nowhere', async () => {
  const directory = await createTree({ 'Coast/a.jpg': createJpeg() });
  await symlink('..', path.join(directory, 'Coast/loop'));
  await symlink('..', path.join(directory, 'parent'));
  await symlink('Coast', path.join(directory, 'Alias'));
  await symlink('nowhere', path.join(directory, 'broken.jpg'));
  const report = await importAs(server, await server.addUser(), directory);
  assert.deepEqual(listSkippedPaths(report), [
    'Alias',
    'Coast/loop',
    'broken.jpg',
    'parent',
  ]);
});

test('follows a link to a directory outside the source', async () => {
  const user = await server.addUser();
  const directory = await createTree();
  await symlink(
    await createTree({ 'a.jpg': createJpeg() }),
    path.join(directory, 'Coast'),
  );
  await importAs(server, user, directory);
  assert.deepEqual(await listAlbumContents(user), [['Coast', ['a.jpg']]]);
});

test('adds only the new file on a second run, after a move and a rename', async () => {
  const { user, directory } = await importTree(server, {
    'Coast/a.jpg': createJpeg(),
  });
  const [album] = await listOwnAlbums(user);
  await user.patch(`/albums/${album.id}`, { title: 'Summer' });
  await writeFile(path.join(directory, 'Coast/b.jpg'), await createJpeg());
  await rename(directory, `${directory}-moved`);
  await importAs(server, user, `${directory}-moved`);
  assert.deepEqual(await listAlbumContents(user), [
    ['Summer', ['a.jpg', 'b.jpg']],
  ]);
});

test('stores each file once when a directory is imported twice', async () => {
  const { user, directory } = await importTree(server, {
    'Coast/a.jpg': createJpeg(),
  });
  const { addedCount, duplicateCount, albums } = await importAs(
    server,
    user,
    directory,
  );
  assert.deepEqual(
    [addedCount, duplicateCount, albums],
    [0, 1, [{ title: 'Coast', isNew: false }]],
  );
});

test('keeps directories of one name apart although they share a photo', async () => {
  const logo = await createJpeg();
  const { user } = await importTree(server, {
    'Party/a.jpg': createJpeg(),
    'Party/logo.jpg': logo,
  });
  await importAs(
    server,
    user,
    await createTree({ 'Party/b.jpg': createJpeg(), 'Party/logo.jpg': logo }),
  );
  assert.equal((await listOwnAlbums(user)).length, 2);
});

test('keeps directories of one name and the same photos apart in one run', async () => {
  const content = await createJpeg();
  const { user } = await importTree(server, {
    '2019/Party/a.jpg': content,
    '2020/Party/a.jpg': content,
  });
  assert.equal((await listOwnAlbums(user)).length, 2);
});

test('continues an interrupted import without duplicates', async () => {
  const controller = new AbortController();
  const progress = {
    start() {},
    increment: (fileCount = 1) => fileCount > 0 && controller.abort(),
  };
  const { user, directory } = await importTree(
    server,
    { 'Coast/a.jpg': createJpeg(), 'Coast/b.jpg': createJpeg() },
    { progress, signal: controller.signal },
  );
  assert.deepEqual(await listAlbumContents(user), []);
  await importAs(server, user, directory);
  assert.deepEqual(await listAlbumContents(user), [
    ['Coast', ['a.jpg', 'b.jpg']],
  ]);
});

test('reports a dry run without storing anything', async () => {
  const content = await createJpeg();
  const { user, report } = await importTree(
    server,
    { 'Coast/a.jpg': content, 'Coast/b.jpg': content },
    { isDryRun: true },
  );
  assert.deepEqual(
    [report.addedCount, report.duplicateCount, report.albums],
    [1, 1, [{ title: 'Coast', isNew: true }]],
  );
  assert.deepEqual(
    [await listChecksums(server.db, user), await listOwnAlbums(user)],
    [[], []],
  );
});

test('refuses a directory that does not exist', async () => {
  const directory = path.join(await createTree(), 'absent');
  await assert.rejects(
    importAs(server, server.owner, directory),
    /Cannot read the directory .*ENOENT/,
  );
});

test('refuses a directory inside DATA_DIR', async () => {
  await assert.rejects(
    importAs(server, server.owner, server.environment.DATA_DIR),
    /inside DATA_DIR/,
  );
});
