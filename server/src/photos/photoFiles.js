import {
  AUTHENTICATED_USER_SQL,
  createUnauthenticatedError,
  getAccessTokenHash,
} from '../accounts/authentication.js';
import { buildPhotoVisibilitySql } from '../albums/visibility.js';
import { ApiError } from '../http/ApiError.js';

/** The columns that locate and describe a photo's files. */
export const PHOTO_FILE_COLUMNS = `photos.id, photos.kind, photos.sha256,
  photos.original_path AS "originalPath", photos.file_name AS "fileName",
  photos.mime_type AS "mimeType", photos.size_bytes AS "sizeBytes",
  photos.is_display_ready AS "isDisplayReady"`;

const AUTHORIZED_PHOTO_FILE_SQL = `SELECT ${PHOTO_FILE_COLUMNS}
  FROM ${AUTHENTICATED_USER_SQL}
  LEFT JOIN photos ON photos.id = $2 AND ${buildPhotoVisibilitySql('users.id')}`;

/**
 * Checks the bearer token of `request` and the photo's visibility in one query,
 * for a route with `config.authenticatesInHandler`.
 */
export async function getAuthorizedPhotoFile(db, request, photoId) {
  const { rows } = await db.query({
    name: 'getAuthorizedPhotoFile',
    text: AUTHORIZED_PHOTO_FILE_SQL,
    values: [getAccessTokenHash(request), photoId],
  });
  if (rows.length === 0) {
    throw createUnauthenticatedError();
  }
  if (rows[0].id === null) {
    throw new ApiError('NOT_FOUND', `Photo ${photoId} not found`);
  }
  return rows[0];
}
