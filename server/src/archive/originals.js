import { hashFile } from '../media/storage.js';
import { PHOTO_FILE_COLUMNS } from '../photos/photoFiles.js';

export const ORIGINALS_DIRECTORY = 'originals';

// More would make a hard disk seek between files instead of reading them.
export const MAX_PARALLEL_FILES = 2;

export const MISSING = 'missing';
const CHANGED = 'changed: its checksum differs';

const BATCH_SIZE = 1000;

export async function countPhotos(db) {
  const { rows } = await db.query('SELECT count(*) FROM photos');
  return rows[0].count;
}

/** Yields the PHOTO_FILE_COLUMNS of every photo. */
export async function* iteratePhotoFiles(db) {
  let lastId = null;
  do {
    const { rows } = await db.query(
      `SELECT ${PHOTO_FILE_COLUMNS} FROM photos
       WHERE $1::uuid IS NULL OR id > $1 ORDER BY id LIMIT $2`,
      [lastId, BATCH_SIZE],
    );
    yield* rows;
    lastId = rows.at(-1)?.id;
  } while (lastId);
}

/** Returns why the file does not have the checksum `sha256`, or null if it has. */
export async function findDamage(filePath, sha256) {
  try {
    return (await hashFile(filePath)).equals(sha256) ? null : CHANGED;
  } catch (error) {
    return error.code === 'ENOENT' ? MISSING : `unreadable (${error.code})`;
  }
}

/**
 * Calls `copy` unless the file at `sourcePath` cannot be read, and returns the
 * result of findDamage. A changed file is copied: it may be the last copy.
 */
export async function copyIfReadable(sourcePath, sha256, copy) {
  const damage = await findDamage(sourcePath, sha256);
  if (damage === null || damage === CHANGED) {
    return copy().then(() => damage, reportMissingFile);
  }
  return damage;
}

/** A `catch` handler for an original that is deleted while it is being copied. */
export function reportMissingFile(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return MISSING;
}
