import pLimit from 'p-limit';
import { copyFile, hasFile, hashFile } from '../media/storage.js';
import { PHOTO_FILE_COLUMNS } from '../photos/photoFiles.js';
import { writeAtomically } from './durableOutput.js';

export const ORIGINALS_DIRECTORY = 'originals';

// More would make a hard disk seek between files instead of reading them.
const MAX_PARALLEL_READS = 2;

export const MISSING = 'missing';
const CHANGED = 'changed: its checksum differs';

const BATCH_SIZE = 1000;

const limitReads = pLimit(MAX_PARALLEL_READS);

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
    const actualSha256 = await limitReads(hashFile, filePath);
    return actualSha256.equals(sha256) ? null : CHANGED;
  } catch (error) {
    return error.code === 'ENOENT' ? MISSING : `unreadable (${error.code})`;
  }
}

/** Returns false if the original was deleted before it could be copied. */
export async function copyOriginal(sourcePath, targetPath) {
  try {
    await writeAtomically(targetPath, partialPath =>
      limitReads(copyFile, sourcePath, partialPath),
    );
    return true;
  } catch (error) {
    // ENOENT alone does not tell a deleted source from an unmounted target.
    if (await hasFile(sourcePath)) {
      throw error;
    }
    return false;
  }
}

/**
 * Returns `{ isCopied, damage }`, with `damage` as findDamage gives it. A changed
 * file is copied too: it may be the last copy.
 */
export async function copyIfReadable(sourcePath, targetPath, sha256) {
  const damage = await findDamage(sourcePath, sha256);
  if (damage !== null && damage !== CHANGED) {
    return { isCopied: false, damage };
  }
  const isCopied = await copyOriginal(sourcePath, targetPath);
  return { isCopied, damage: isCopied ? damage : MISSING };
}
