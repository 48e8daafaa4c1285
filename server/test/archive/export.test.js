import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { exportLibrary } from '../../src/archive/export/exportLibrary.js';
import { findPhotoFile } from '../../src/media/queries.js';
import { getOriginalPath } from '../../src/media/storage.js';
import {
  createTree,
  importAs,
  listChecksums,
  listOwnAlbums,
} from '../support/archiveFixtures.js';
import { createTestAlbum } from '../support/fixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { createTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadClient.js';

const JOURNEY = {
  stops: [
    { name: 'Lisbon', country: 'Portugal', lat: 38.72, lon: -9.14 },
    { name: 'Porto', country: 'Portugal', lat: 41.15, lon: -8.61 },
  ],
  legModes: ['train'],
};

const source = await createTestServer();
const target = await createTestServer();
after(() => Promise.all([source.close(), target.close()]));

async function uploadJpeg(user, album, fileName = 'a.jpg', exif = {}) {
  const content = await createJpeg(exif);
  return uploadPhoto(source, user, { content, fileName, albumId: album?.id });
}

/** Returns a new user of `source`, and an album of theirs with one photo. */
async function createUserWithAlbum(fields) {
  const user = await source.addUser();
  const album = await createTestAlbum(user, { audience: 'private', ...fields });
  return { user, album, photo: await uploadJpeg(user, album) };
}

async function exportAs({ username }) {
  const directory = await createTree();
  await exportLibrary(source.context, { directory, username });
  return directory;
}

/** Imports the export of `user` for a new user of `target`, and returns that user. */
async function transferLibrary(user, options) {
  const targetUser = await target.addUser();
  await importAs(target, targetUser, await exportAs(user), options);
  return targetUser;
}

/** Returns the user's albums without the ids that differ between libraries. */
async function describeAlbums(user) {
  return (await listOwnAlbums(user)).map(album => ({
    details: [
      album.title,
      album.placeName,
      album.placeLat,
      album.startDate,
      album.endDate,
      album.createdAt,
    ],
    stops: album.stops.map(({ name, country, lat, lon }) => [
      name,
      country,
      lat,
      lon,
    ]),
    legModes: album.legs.map(leg => leg.mode),
    photos: album.photos.map(({ fileName, takenAt, lat, people }) => [
      fileName,
      takenAt,
      lat,
      people,
    ]),
    coverIndexes: album.coverPhotoIds.map(id =>
      album.photos.findIndex(photo => photo.id === id),
    ),
  }));
}

async function listNames(...segments) {
  return (await readdir(path.join(...segments))).sort();
}

test('export then import restores albums, journeys, people, dates, covers and checksums', async () => {
  const { user, album } = await createUserWithAlbum({
    title: 'Portugal: 2019/20',
    placeName: 'Lisbon',
    placeLat: 38.72,
    placeLon: -9.14,
    startDate: '2019-12-28',
    journey: JOURNEY,
  });
  const exif = {
    takenAt: '2000:01:01 00:00:00',
    lat: 38.5,
    lon: -9.25,
    people: ['Wrong'],
  };
  const photo = await uploadJpeg(user, album, 'A.JPG', exif);
  await user.patch(`/photos/${photo.id}`, {
    takenAt: '2019-12-31T23:59:30+01:00',
    people: ['Zoë & Ben'],
  });
  const cover = await uploadJpeg(user, album, 'a.jpg');
  await user.patch(`/albums/${album.id}`, { coverPhotoIds: [cover.id] });
  const secondAlbum = await createTestAlbum(user, {
    title: 'Best',
    audience: 'private',
  });
  await user.post(`/albums/${secondAlbum.id}/photos`, { photoIds: [photo.id] });
  await createTestAlbum(user, { title: 'Empty', audience: 'private' });
  await uploadJpeg(user, null, 'in no album.jpg');

  const targetUser = await transferLibrary(user);

  assert.deepEqual(
    await describeAlbums(targetUser),
    await describeAlbums(user),
  );
  assert.deepEqual(
    await listChecksums(target.db, targetUser),
    await listChecksums(source.db, user),
  );
});

test('exports an original under its own name, with a sidecar for its people', async () => {
  const { user, album } = await createUserWithAlbum();
  await uploadJpeg(user, album, '가족, 写真.jpg', { people: ['Zoë'] });
  assert.deepEqual(await listNames(await exportAs(user), 'Coast'), [
    'a.jpg',
    'homeroll-album.json',
    '가족, 写真.jpg',
    '가족, 写真.jpg.xmp',
  ]);
});

test('treats a title as text, never as a path', async () => {
  const { user } = await createUserWithAlbum({ title: '../Coast' });
  for (const title of ['..', 'CON', 'Coast', 'coast']) {
    await createTestAlbum(user, { title, audience: 'private' });
  }
  assert.deepEqual(await listNames(await exportAs(user)), [
    'Coast',
    '_._Coast',
    '_CON',
    '__',
    'coast (2)',
  ]);
});

test('exports no album that the user cannot see', async () => {
  await createUserWithAlbum();
  assert.deepEqual(await listNames(await exportAs(source.outsider)), []);
});

test('copies a changed original, and reports it', async () => {
  const { user, photo } = await createUserWithAlbum();
  const photoFile = await findPhotoFile(source.db, photo.id);
  await writeFile(getOriginalPath(source.context.config, photoFile), 'changed');
  const { fileCount, problems } = await exportLibrary(source.context, {
    directory: await createTree(),
    username: user.username,
  });
  assert.deepEqual(
    [fileCount, problems.map(problem => problem.reason)],
    [1, ['changed: its checksum differs']],
  );
});

test('refuses a directory that is not empty', async () => {
  const directory = await createTree({ 'a.jpg': 'kept' });
  await assert.rejects(
    exportLibrary(source.context, { directory, username: 'owner' }),
    /is not empty/,
  );
});

test('restores the members who exist in the other library', async () => {
  const absentMember = await source.addUser();
  const { user } = await createUserWithAlbum({
    audience: 'members',
    memberIds: [source.member.id, absentMember.id],
  });
  const [album] = await listOwnAlbums(await transferLibrary(user));
  assert.deepEqual(
    [album.audience, album.memberIds],
    ['members', [target.member.id]],
  );
});

test('keeps an exported album private despite a wider audience option', async () => {
  const { user } = await createUserWithAlbum();
  const [album] = await listOwnAlbums(
    await transferLibrary(user, { audience: 'everyone' }),
  );
  assert.equal(album.audience, 'private');
});

test('makes an exported album private on request', async () => {
  const { user } = await createUserWithAlbum({
    audience: 'members',
    memberIds: [source.member.id],
  });
  const [album] = await listOwnAlbums(
    await transferLibrary(user, { audience: 'private' }),
  );
  assert.equal(album.audience, 'private');
});

test("adds nothing in the exporting library, not even another member's photos", async () => {
  const member = await source.addUser();
  await createUserWithAlbum({ audience: 'members', memberIds: [member.id] });
  const { addedCount, albums } = await importAs(
    source,
    member,
    await exportAs(member),
  );
  assert.deepEqual(
    [addedCount, albums],
    [0, [{ title: 'Coast', isNew: false }]],
  );
});

test('gives the exported people to a photo that the member already has', async () => {
  const { user, photo } = await createUserWithAlbum();
  const targetUser = await target.addUser();
  await uploadPhoto(target, targetUser, {
    content: (await user.get(photo.originalUrl)).rawPayload,
    fileName: 'a.jpg',
  });
  await user.patch(`/photos/${photo.id}`, { people: ['Zoë'] });
  await importAs(target, targetUser, await exportAs(user));
  const [album] = await listOwnAlbums(targetUser);
  assert.deepEqual(album.photos[0].people, ['Zoë']);
});

test('imports an export twice as one album', async () => {
  const directory = await exportAs((await createUserWithAlbum()).user);
  const targetUser = await target.addUser();
  await importAs(target, targetUser, directory);
  await importAs(target, targetUser, directory);
  assert.equal((await listOwnAlbums(targetUser)).length, 1);
});

test('imports nothing from a directory of a newer export format', async () => {
  const directory = await exportAs((await createUserWithAlbum()).user);
  const manifestPath = path.join(directory, 'Coast', 'homeroll-album.json');
  const manifest = JSON.parse(await readFile(manifestPath));
  await writeFile(
    manifestPath,
    JSON.stringify({ ...manifest, formatVersion: 2 }),
  );
  const { addedCount, skipped } = await importAs(
    target,
    target.owner,
    directory,
  );
  assert.equal(addedCount, 0);
  assert.match(skipped[0].reason, /Update Homeroll/);
});
