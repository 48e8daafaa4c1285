import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY, STATE_DIRECTORY } from '../../dev/paths.js';
import { withMaintenanceClient } from '../../server/test/support/databases.js';

// Longer than any run, so that no entry is deleted while it is in use.
const MAX_UNUSED_DURATION_MS = 60 * 60 * 1000;

// Marks an entry as complete. Its modification time is that of the last use.
const MARKER_FILE_NAME = '.complete';

// PostgreSQL releases the lock on disconnection, so also after a crash.
function withAdvisoryLock(lockName, callback) {
  return withMaintenanceClient(async client => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [lockName]);
    await callback();
  });
}

function listFiles(inputPath) {
  if (statSync(inputPath).isFile()) {
    return [inputPath];
  }
  return readdirSync(inputPath)
    .sort()
    .flatMap(name => listFiles(path.join(inputPath, name)));
}

function hashFiles(inputPaths) {
  const hash = createHash('sha1');
  for (const inputPath of inputPaths) {
    for (const filePath of listFiles(
      path.resolve(PROJECT_DIRECTORY, inputPath),
    )) {
      hash.update(filePath).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

async function deleteUnusedEntries(cacheDirectory, onDelete) {
  for (const key of readdirSync(cacheDirectory)) {
    const directory = path.join(cacheDirectory, key);
    const markerPath = path.join(directory, MARKER_FILE_NAME);
    const { mtimeMs } = statSync(
      existsSync(markerPath) ? markerPath : directory,
    );
    if (Date.now() - mtimeMs > MAX_UNUSED_DURATION_MS) {
      await onDelete?.(key);
      await rm(directory, { recursive: true, force: true });
    }
  }
}

/**
 * Returns `{ key, directory }` for the current contents of `inputPaths`.
 * Among concurrent processes, one calls `create(entry)` and the others wait.
 * `isValid(key)` and `onDelete(key)` cover state outside the directory.
 */
export async function getCacheEntry({
  cacheName,
  inputPaths,
  create,
  isValid = () => true,
  onDelete,
}) {
  const cacheDirectory = path.join(STATE_DIRECTORY, cacheName);
  const key = hashFiles(inputPaths);
  const directory = path.join(cacheDirectory, key);
  const markerPath = path.join(directory, MARKER_FILE_NAME);

  await withAdvisoryLock(directory, async () => {
    if (!existsSync(markerPath) || !(await isValid(key))) {
      await rm(directory, { recursive: true, force: true });
      await mkdir(directory, { recursive: true });
      await create({ key, directory });
    }
    await writeFile(markerPath, '');
  });
  await withAdvisoryLock(cacheDirectory, () =>
    deleteUnusedEntries(cacheDirectory, onDelete),
  );
  return { key, directory };
}
