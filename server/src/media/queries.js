import { withTransaction } from '../database/transaction.js';
import { PHOTO_FILE_COLUMNS } from '../photos/photoFiles.js';

/** Returns the columns that describe a photo's files, or null if it is gone. */
export async function findPhotoFile(db, photoId) {
  const { rows } = await db.query(
    `SELECT ${PHOTO_FILE_COLUMNS} FROM photos WHERE id = $1`,
    [photoId],
  );
  return rows[0] ?? null;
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
  const { rows } = await db.query('SELECT username FROM users WHERE id = $1', [
    userId,
  ]);
  return rows[0].username;
}
