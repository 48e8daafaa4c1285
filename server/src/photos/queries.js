import { MAX_PEOPLE_PER_PHOTO } from '@homeroll/common/limits';
import { buildPhotoVisibilitySql } from '../albums/visibility.js';
import { ApiError } from '../http/ApiError.js';
import { getPhotoSearchWords } from '../search/searchWords.js';
import { applyPeopleChanges } from './people.js';
import { PHOTO_FILE_COLUMNS } from './photoFiles.js';
import { buildPhotoColumnsSql, formatPhoto } from './photoFormat.js';
import { splitTakenAt } from './takenAt.js';

export async function getVisiblePhoto(db, userId, photoId) {
  const { rows } = await db.query({
    name: 'getVisiblePhoto',
    text: `SELECT ${buildPhotoColumnsSql('$1')} FROM photos
           WHERE id = $2 AND ${buildPhotoVisibilitySql('$1')}`,
    values: [userId, photoId],
  });
  if (rows.length === 0) {
    throw new ApiError('NOT_FOUND', `Photo ${photoId} not found`);
  }
  return formatPhoto(rows[0]);
}

export function assertUploader(photo, userId) {
  if (photo.uploaderId !== userId) {
    throw new ApiError(
      'FORBIDDEN',
      `Only the uploader of photo ${photo.id} may do this`,
    );
  }
}

/** Throws for the first of `photoIds` that `userId` did not upload. */
export async function assertUploaderOfAll(db, userId, photoIds) {
  const { rows } = await db.query(
    `SELECT unnest($2::uuid[]) AS id
     EXCEPT SELECT id FROM photos WHERE id = ANY ($2) AND uploader_id = $1
     LIMIT 1`,
    [userId, photoIds],
  );
  if (rows.length > 0) {
    assertUploader(await getVisiblePhoto(db, userId, rows[0].id), userId);
  }
}

/** Applies `changes` to `photo`, which was read under the library lock. */
export async function updatePhoto(client, photo, changes) {
  const people = applyPeopleChanges(photo.people, changes);
  if (people.length > MAX_PEOPLE_PER_PHOTO) {
    throw new ApiError(
      'INVALID_INPUT',
      `${people.length} people exceed MAX_PEOPLE_PER_PHOTO ${MAX_PEOPLE_PER_PHOTO}`,
    );
  }
  const { takenAt = photo.takenAt } = changes;
  await client.query(
    `UPDATE photos SET people = $2, search_words = array_to_tsvector($3)
     WHERE id = $1`,
    [photo.id, people, getPhotoSearchWords({ ...photo, people, takenAt })],
  );
  if (takenAt !== photo.takenAt) {
    const { wallClockTime, utcOffsetMinutes } = splitTakenAt(takenAt);
    await client.query(
      'UPDATE photos SET taken_at = $2, utc_offset_minutes = $3 WHERE id = $1',
      [photo.id, wallClockTime, utcOffsetMinutes],
    );
  }
}

/** Returns the PHOTO_FILE_COLUMNS of the deleted row. */
export async function deletePhotoRow(client, photoId) {
  const { rows } = await client.query(
    `DELETE FROM photos WHERE id = $1 RETURNING ${PHOTO_FILE_COLUMNS}`,
    [photoId],
  );
  return rows[0];
}
