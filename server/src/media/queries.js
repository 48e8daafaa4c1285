import { PHOTO_FILE_COLUMNS } from '../photos/photoFiles.js';

/** Returns the columns that describe a photo's files, or null if it is gone. */
export async function findPhotoFile(db, photoId) {
  const { rows } = await db.query(
    `SELECT ${PHOTO_FILE_COLUMNS} FROM photos WHERE id = $1`,
    [photoId],
  );
  return rows[0] ?? null;
}

/** Returns false if the photo has been deleted. */
export async function setDisplayReady(db, photoId, isDisplayReady) {
  const { rowCount } = await db.query(
    'UPDATE photos SET is_display_ready = $2 WHERE id = $1',
    [photoId, isDisplayReady],
  );
  return rowCount > 0;
}

export async function getUsername(db, userId) {
  const { rows } = await db.query('SELECT username FROM users WHERE id = $1', [
    userId,
  ]);
  return rows[0].username;
}
