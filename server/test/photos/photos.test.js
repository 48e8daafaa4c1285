import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import {
  assertApiError,
  createTestAlbum,
  insertTestPhoto,
  listAllPhotoIds,
} from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());
const { db, member, owner } = server;

async function createSharedPhoto(fields) {
  const { id: albumId } = await createTestAlbum(owner);
  const id = await insertTestPhoto(db, owner, { albumId, ...fields });
  return { id, albumId, path: `/photos/${id}` };
}

async function addToNewAlbum(photoId, albumFields) {
  const album = await createTestAlbum(owner, albumFields);
  await owner.post(`/albums/${album.id}/photos`, { photoIds: [photoId] });
  return album;
}

describe('reading', () => {
  test('lists only the albums that the caller can see', async () => {
    const { id, albumId, path } = await createSharedPhoto();
    await addToNewAlbum(id, { audience: 'private' });
    assert.deepEqual((await member.get(path)).json().albumIds, [albumId]);
  });

  test('works through the other album after one is deleted', async () => {
    const { id, albumId, path } = await createSharedPhoto();
    await addToNewAlbum(id, { audience: 'members', memberIds: [member.id] });
    await owner.delete(`/albums/${albumId}`);
    assert.equal((await member.get(path)).statusCode, 200);
  });

  for (const takenAt of [
    '2019-12-31T23:59:30-05:00',
    '2019-09-26T16:38:00',
    '2020-06-01T00:00:00+05:45',
  ]) {
    test(`returns the capture time ${takenAt} unchanged`, async () => {
      const { path } = await createSharedPhoto({ takenAt });
      assert.equal((await member.get(path)).json().takenAt, takenAt);
    });
  }

  test('returns file metadata without control characters', async () => {
    const { path } = await createSharedPhoto({ camera: 'Canon\0  EOS\n' });
    assert.equal((await member.get(path)).json().camera, 'Canon EOS');
  });
});

describe('people', () => {
  async function changePeople(people, changes) {
    const { path } = await createSharedPhoto({ people });
    return (await member.patch(path, changes)).json().people;
  }

  test('are replaced by any member who sees the photo', async () => {
    assert.deepEqual(await changePeople(['Dad'], { people: ['Mum'] }), ['Mum']);
  });

  test('are added once, whatever the case and spacing', async () => {
    const people = await changePeople(['Dad'], { addPeople: [' dad ', 'Leo'] });
    assert.deepEqual(people, ['Dad', 'Leo']);
  });

  test('are removed by name', async () => {
    const people = await changePeople(['Dad', 'Leo'], {
      removePeople: ['dad'],
    });
    assert.deepEqual(people, ['Leo']);
  });

  test('become searchable', async () => {
    const { id, path } = await createSharedPhoto();
    await member.patch(path, { addPeople: ['Zoë'] });
    assert.deepEqual(await listAllPhotoIds(owner, '/search', { q: 'zoe' }), [
      id,
    ]);
  });

  test('cannot be named on a hidden photo', async () => {
    const id = await insertTestPhoto(db, owner);
    const response = await member.patch(`/photos/${id}`, { people: ['Mum'] });
    assertApiError(response, 404, 'NOT_FOUND');
  });
});

describe('a date correction', () => {
  const takenAt = '1974-08-03T12:00:00';

  test("changes the album's dates", async () => {
    const { albumId, path } = await createSharedPhoto();
    await owner.patch(path, { takenAt });
    const album = (await owner.get(`/albums/${albumId}`)).json();
    assert.equal(album.startDate, '1974-08-03');
  });

  test("changes the album's order", async () => {
    const { id, albumId } = await createSharedPhoto({
      takenAt: '2020-01-01T00:00:00',
    });
    const scanId = await insertTestPhoto(db, owner, { albumId });
    await owner.patch(`/photos/${scanId}`, { takenAt });
    const ids = await listAllPhotoIds(owner, `/albums/${albumId}/photos`);
    assert.deepEqual(ids, [scanId, id]);
  });

  test('makes the new year searchable', async () => {
    const { id, path } = await createSharedPhoto();
    await owner.patch(path, { takenAt: '1931-01-01T00:00:00' });
    assert.deepEqual(await listAllPhotoIds(owner, '/search', { q: '1931' }), [
      id,
    ]);
  });

  test('is forbidden to anyone but the uploader', async () => {
    const { path } = await createSharedPhoto();
    assertApiError(await member.patch(path, { takenAt }), 403, 'FORBIDDEN');
  });

  for (const value of ['2023-02-30T10:00:00', '0000-01-01T00:00:00', '2023']) {
    test(`refuses ${value}`, async () => {
      const { path } = await createSharedPhoto();
      const response = await owner.patch(path, { takenAt: value });
      assertApiError(response, 400, 'INVALID_INPUT');
    });
  }
});

describe('deleting', () => {
  test('removes the photo', async () => {
    const { path } = await createSharedPhoto();
    assert.equal((await owner.delete(path)).statusCode, 204);
    assertApiError(await owner.get(path), 404, 'NOT_FOUND');
  });

  test('updates the count and covers of every album', async () => {
    const { id, albumId, path } = await createSharedPhoto();
    const otherAlbum = await addToNewAlbum(id);
    await owner.delete(path);
    for (const emptiedId of [albumId, otherAlbum.id]) {
      const album = (await owner.get(`/albums/${emptiedId}`)).json();
      assert.deepEqual([album.photoCount, album.covers], [0, []]);
    }
  });

  test("is forbidden to the album's owner, if not the uploader", async () => {
    const { id: albumId } = await createTestAlbum(owner);
    const id = await insertTestPhoto(db, member, { albumId });
    assertApiError(await owner.delete(`/photos/${id}`), 403, 'FORBIDDEN');
  });
});
