import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { addPhotosToAlbum } from '../../src/albums/albumPhotos.js';
import { withLibraryLock } from '../../src/database/transaction.js';
import { insertPhoto } from '../../src/photos/insertPhoto.js';

/** Creates an album through the API, for everyone unless `fields` differ. */
export async function createTestAlbum(owner, fields) {
  const response = await owner.post('/albums', {
    title: 'Coast',
    audience: 'everyone',
    ...fields,
  });
  assert.equal(response.statusCode, 201, response.body);
  return response.json();
}

/** Inserts a photo's row, with no files, and returns its id. */
export function insertTestPhoto(db, uploader, { albumId, ...fields } = {}) {
  const sha256 = randomBytes(32);
  return withLibraryLock(db, async client => {
    const { id } = await insertPhoto(client, {
      uploaderId: uploader.id,
      kind: 'image',
      width: 400,
      height: 300,
      thumbHash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
      fileName: 'photo.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 1000,
      sha256,
      originalPath: `originals/${sha256.toString('hex')}.jpg`,
      ...fields,
    });
    if (albumId) {
      await addPhotosToAlbum(client, {
        albumId,
        photoIds: [id],
        actorId: uploader.id,
      });
    }
    return id;
  });
}

/** Asserts the status and `error.code` of an injected response. */
export function assertApiError(response, expectedStatus, expectedCode) {
  assert.deepEqual(
    { status: response.statusCode, code: response.json().error?.code },
    { status: expectedStatus, code: expectedCode },
  );
}

/** Follows `nextCursor` from `path`, and returns the ids of all the photos. */
export async function listAllPhotoIds(user, path, query = {}) {
  const response = await user.get(path, { query });
  assert.equal(response.statusCode, 200, response.body);
  const { photos, nextCursor } = response.json();
  const laterIds = nextCursor
    ? await listAllPhotoIds(user, path, { ...query, cursor: nextCursor })
    : [];
  return [...photos.map(photo => photo.id), ...laterIds];
}
