import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { v7 as createUuid } from 'uuid';
import { SetupError } from '../SetupError.js';
import { withTransaction } from '../database/transaction.js';

const LIBRARY_MARKER_FILE = 'library-id';

/** Returns the id of the library that `directory` belongs to, or null. */
export async function readLibraryMarker(directory) {
  const markerPath = path.join(directory, LIBRARY_MARKER_FILE);
  try {
    return (await readFile(markerPath, 'utf8')).trim();
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw new SetupError(
      `Cannot read ${markerPath} (${error.code}). Check the directory and its permissions.`,
    );
  }
}

export async function writeLibraryMarker(directory, libraryId) {
  const markerPath = path.join(directory, LIBRARY_MARKER_FILE);
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await writeFile(markerPath, `${libraryId}\n`, { flush: true });
  } catch (error) {
    throw new SetupError(
      `Cannot write ${markerPath} (${error.code}). Use a directory that this user can write to.`,
    );
  }
}

/**
 * Pairs a new database with a new DATA_DIR, and refuses any other combination
 * than that pair: on the wrong directory, or on the mount point of an absent
 * disk, the server would store new originals apart from the library.
 */
export function verifyDataDirectory({ config, db }) {
  const { dataDirectory } = config;

  return withTransaction(db, async client => {
    const { rows } = await client.query(
      'SELECT library_id FROM settings FOR UPDATE',
    );
    const libraryId = rows[0].library_id;
    const markerId = await readLibraryMarker(dataDirectory);

    if (!libraryId && !markerId) {
      const newId = createUuid();
      await client.query('UPDATE settings SET library_id = $1', [newId]);
      await writeLibraryMarker(dataDirectory, newId);
    } else if (!markerId) {
      throw new SetupError(
        `DATA_DIR ${dataDirectory} does not hold this database's library: ${LIBRARY_MARKER_FILE} (${libraryId}) is missing. Mount its disk, or correct DATA_DIR.`,
      );
    } else if (markerId !== libraryId) {
      throw new SetupError(
        `DATA_DIR ${dataDirectory} belongs to library ${markerId}, which is not in this database. Correct DATABASE_URL or DATA_DIR, or use an empty directory for a new library.`,
      );
    }
  });
}
