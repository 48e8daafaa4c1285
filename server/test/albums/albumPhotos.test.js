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
const { db, member, outsider, owner } = server;

/** Creates an album of `owner` with one photo for each of `captureTimes`. */
async function createAlbumWithPhotos(captureTimes, uploader = owner) {
  const { id: albumId } = await createTestAlbum(owner);
  const photoIds = [];
  for (const takenAt of captureTimes) {
    photoIds.push(await insertTestPhoto(db, uploader, { albumId, takenAt }));
  }
  return { albumId, path: `/albums/${albumId}`, photoIds };
}

async function getAlbum(path) {
  return (await owner.get(path)).json();
}

describe('paging', async () => {
  const { path, photoIds } = await createAlbumWithPhotos([
    null,
    '2021-05-01T10:00:00.900',
    '2021-05-01T10:00:00.100',
    '2020-01-01T09:00:00+09:00',
    null,
    '2020-01-01T09:00:00-05:00',
  ]);
  const expected = [3, 5, 2, 1, 0, 4].map(index => photoIds[index]);

  for (const limit of [1, 2, 4, 5, 6]) {
    test(`lists oldest first and undated last, ${limit} a page`, async () => {
      const ids = await listAllPhotoIds(member, `${path}/photos`, { limit });
      assert.deepEqual(ids, expected);
    });
  }

  test('gives no cursor with a full last page', async () => {
    const response = await member.get(`${path}/photos?limit=6`);
    assert.equal(response.json().nextCursor, null);
  });

  test('refuses a malformed cursor', async () => {
    const response = await member.get(`${path}/photos?cursor=abc`);
    assertApiError(response, 400, 'INVALID_INPUT');
  });

  test('refuses a limit over 1000', async () => {
    const response = await member.get(`${path}/photos?limit=1001`);
    assertApiError(response, 400, 'INVALID_INPUT');
  });
});

describe('adding', () => {
  test("puts a member's own photo in another's album", async () => {
    const { path } = await createAlbumWithPhotos([]);
    const photoIds = [await insertTestPhoto(db, member)];
    await member.post(`${path}/photos`, { photoIds });
    assert.deepEqual(await listAllPhotoIds(owner, `${path}/photos`), photoIds);
  });

  test('counts a photo once when it is added twice', async () => {
    const { path, photoIds } = await createAlbumWithPhotos([null]);
    await owner.post(`${path}/photos`, { photoIds });
    assert.equal((await getAlbum(path)).photoCount, 1);
  });

  test("is forbidden for another's visible photo", async () => {
    const { path, photoIds } = await createAlbumWithPhotos([null]);
    const response = await member.post(`${path}/photos`, { photoIds });
    assertApiError(response, 403, 'FORBIDDEN');
  });

  test("does not find another's hidden photo", async () => {
    const { path } = await createAlbumWithPhotos([]);
    const photoIds = [await insertTestPhoto(db, owner)];
    const response = await member.post(`${path}/photos`, { photoIds });
    assertApiError(response, 404, 'NOT_FOUND');
  });

  test('does not find a hidden album', async () => {
    const { id } = await createTestAlbum(owner, { audience: 'private' });
    const photoIds = [await insertTestPhoto(db, member)];
    const response = await member.post(`/albums/${id}/photos`, { photoIds });
    assertApiError(response, 404, 'NOT_FOUND');
  });
});

describe('removing', () => {
  for (const [role, user] of Object.entries({ owner, uploader: member })) {
    test(`is allowed to the ${role}`, async () => {
      const { path, photoIds } = await createAlbumWithPhotos([null], member);
      await user.delete(`${path}/photos/${photoIds[0]}`);
      assert.equal((await getAlbum(path)).photoCount, 0);
    });
  }

  test('is forbidden to anyone else', async () => {
    const { path, photoIds } = await createAlbumWithPhotos([null], member);
    const response = await outsider.delete(`${path}/photos/${photoIds[0]}`);
    assertApiError(response, 403, 'FORBIDDEN');
  });

  test('keeps the photo', async () => {
    const { path, photoIds } = await createAlbumWithPhotos([null], member);
    await owner.delete(`${path}/photos/${photoIds[0]}`);
    assert.equal((await member.get(`/photos/${photoIds[0]}`)).statusCode, 200);
  });
});

describe('covers', () => {
  const EIGHT_NULL_CAPTURE_TIMES = Array(8).fill(null);

  test('are all the photos of a small album', async () => {
    const { path, photoIds } = await createAlbumWithPhotos([null, null, null]);
    assert.deepEqual((await getAlbum(path)).coverPhotoIds, photoIds);
  });

  test('are spread through a larger album', async () => {
    const { path, photoIds } = await createAlbumWithPhotos(
      EIGHT_NULL_CAPTURE_TIMES,
    );
    const expected = [0, 2, 4, 6].map(index => photoIds[index]);
    assert.deepEqual((await getAlbum(path)).coverPhotoIds, expected);
  });

  test("begin with the owner's choice", async () => {
    const { path, photoIds } = await createAlbumWithPhotos(
      EIGHT_NULL_CAPTURE_TIMES,
    );
    await owner.patch(path, { coverPhotoIds: [photoIds[7]] });
    const expected = [7, 0, 2, 4].map(index => photoIds[index]);
    assert.deepEqual((await getAlbum(path)).coverPhotoIds, expected);
  });

  test('lose a chosen photo that leaves the album', async () => {
    const { path, photoIds } = await createAlbumWithPhotos([null, null]);
    await owner.patch(path, { coverPhotoIds: [photoIds[1]] });
    await owner.delete(`${path}/photos/${photoIds[1]}`);
    assert.deepEqual((await getAlbum(path)).coverPhotoIds, [photoIds[0]]);
  });

  test('refuse a photo from outside the album', async () => {
    const { path } = await createAlbumWithPhotos([]);
    const coverPhotoIds = [await insertTestPhoto(db, member)];
    const response = await owner.patch(path, { coverPhotoIds });
    assertApiError(response, 400, 'INVALID_INPUT');
  });
});
