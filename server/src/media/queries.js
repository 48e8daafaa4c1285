import {
  AUTHENTICATED_USER_SQL,
  createUnauthenticatedError,
  getAccessTokenHash,
} from '../accounts/authentication.js';
import { buildPhotoVisibilitySql } from '../albums/visibility.js';
import { withTransaction } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import { PHOTO_FILE_COLUMNS } from '../photos/photoFiles.js';

// A grid sends hundreds of these, and each further column costs CPU time.
const AUTHORIZED_PHOTO_SQL = `SELECT photos.id, photos.kind
  FROM ${AUTHENTICATED_USER_SQL}
  LEFT JOIN photos ON photos.id = $2 AND ${buildPhotoVisibilitySql('users.id')}`;

function createPhotoNotFoundError(photoId) {
  return new ApiError('NOT_FOUND', `Photo ${photoId} not found`);
}

/**
 * Returns a photo's `{ id, kind }`. One query checks its visibility and the
 * bearer token of `request`, for a route with `config.authenticatesInHandler`.
 */
export async function getAuthorizedPhoto(db, request, photoId) {
  const { rows } = await db.query({
    name: 'getAuthorizedPhoto',
    text: AUTHORIZED_PHOTO_SQL,
    values: [getAccessTokenHash(request), photoId],
  });
  if (rows.length === 0) {
    throw createUnauthenticatedError();
  }
  if (rows[0].id === null) {
    throw createPhotoNotFoundError(photoId);
  }
  return rows[0];
}

/** Returns the columns that describe a photo's files, or null if it is gone. */
export async function findPhotoFile(db, photoId) {
  const { rows } = await db.query(
    `SELECT ${PHOTO_FILE_COLUMNS} FROM photos WHERE id = $1`,
    [photoId],
  );
  return rows[0] ?? null;
}

export async function getPhotoFile(db, photoId) {
  const photo = await findPhotoFile(db, photoId);
  if (!photo) {
    throw createPhotoNotFoundError(photoId);
  }
  return photo;
}

/**
 * Calls `writeFiles` unless the photo has been deleted. A deletion waits for
 * the row lock, so it removes these files too, even if this process then dies.
 */
export function withPhotoLock(db, photoId, writeFiles) {
  return withTransaction(db, async client => {
    const { rowCount } = await client.query(
      'SELECT FROM photos WHERE id = $1 FOR KEY SHARE',
      [photoId],
    );
    if (rowCount > 0) {
      await writeFiles();
    }
  });
}

export async function setDisplayReady(db, photoId, isDisplayReady) {
  await db.query('UPDATE photos SET is_display_ready = $2 WHERE id = $1', [
    photoId,
    isDisplayReady,
  ]);
}

export async function getUsername(db, userId) {
  const { rows } = await db.query({
    name: 'getUsername',
    text: 'SELECT username FROM users WHERE id = $1',
    values: [userId],
  });
  return rows[0].username;
}
