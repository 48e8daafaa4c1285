import { realpath } from 'node:fs/promises';
import path from 'node:path';
import {
  assertCanCreateTables,
  migrateDatabase,
} from '../../database/migrations.js';
import { assertDatabaseReachable } from '../../database/pool.js';
import { withLibraryLock } from '../../database/transaction.js';
import { installJobSchema } from '../../jobs/queue.js';
import { scheduleDisplayJob } from '../../media/displayJobs.js';
import {
  getOriginalPath,
  getRenditionPath,
  hasFile,
} from '../../media/storage.js';
import { assertPostgresToolInstalled } from '../../requiredPrograms.js';
import {
  readLibraryMarker,
  writeLibraryMarker,
} from '../../settings/libraryMarker.js';
import { SetupError } from '../../SetupError.js';
import { createOutputRoot, createOutputTree } from '../durableOutput.js';
import { isInside } from '../files.js';
import { forEachFile } from '../forEachFile.js';
import { copyIfReadable, findDamage, MISSING } from '../originals.js';
import { getSnapshotPaths, readBackupManifest } from './backupManifest.js';
import { countChecksums, iterateChecksums } from './checksumList.js';
import { loadDatabase } from './postgresTools.js';

async function assertSnapshotFile(filePath, sha256Hex) {
  const damage = await findDamage(filePath, Buffer.from(sha256Hex, 'hex'));
  if (damage) {
    throw new SetupError(
      `${filePath} is ${damage}. Restore another copy of the backup.`,
    );
  }
}

async function assertDatabaseEmpty(db) {
  const { rowCount } = await db.query(
    `SELECT FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  if (rowCount > 0) {
    throw new SetupError(
      'The database in DATABASE_URL is not empty, and restore overwrites nothing. Create a new one with createdb, and do not start the server before the restore.',
    );
  }
}

// The same library's DATA_DIR is accepted: after an interrupted restore, or
// when only the database was lost.
async function prepareDataDirectory({ dataDirectory }, directory, libraryId) {
  await createOutputRoot(dataDirectory);
  if (isInside(await realpath(dataDirectory), await realpath(directory))) {
    throw new SetupError(
      `DATA_DIR ${dataDirectory} is inside the backup. Set DATA_DIR to a new directory.`,
    );
  }
  const markerId = await readLibraryMarker(dataDirectory);
  if (!markerId) {
    await writeLibraryMarker(dataDirectory, libraryId);
  } else if (markerId !== libraryId) {
    throw new SetupError(
      `DATA_DIR ${dataDirectory} belongs to library ${markerId}, and the backup to library ${libraryId}. Set DATA_DIR to a new directory.`,
    );
  }
}

/** Returns `{ path, reason }` for a damaged original, or null. */
async function restoreOriginal(config, directory, original) {
  const targetPath = getOriginalPath(config, original);
  const targetDamage = await findDamage(targetPath, original.sha256);
  if (targetDamage !== MISSING) {
    return targetDamage && { path: targetPath, reason: targetDamage };
  }
  const sourcePath = path.join(directory, original.originalPath);
  const { damage } = await copyIfReadable(
    sourcePath,
    targetPath,
    original.sha256,
  );
  return damage && { path: sourcePath, reason: damage };
}

/** Returns `{ path, reason }` for each damaged original. */
async function restoreOriginals(
  config,
  { directory, checksumsPath, progress },
) {
  const outputTree = createOutputTree(config.dataDirectory);
  const problems = [];

  async function restoreFile(original) {
    await outputTree.createParentDirectory(getOriginalPath(config, original));
    const problem = await restoreOriginal(config, directory, original);
    if (problem) {
      problems.push(problem);
    }
    progress?.increment();
  }

  await forEachFile(iterateChecksums(checksumsPath), restoreFile);
  await outputTree.flushDirectories();
  return problems;
}

// An image's renditions are made on its first request; a video's take too long.
async function queueMissingVideos({ config, db }) {
  const { rows: videos } = await db.query(
    "SELECT id, kind FROM photos WHERE kind = 'video' ORDER BY id DESC",
  );
  const missingVideos = [];
  for (const video of videos) {
    if (!(await hasFile(getRenditionPath(config, video, 'display')))) {
      missingVideos.push(video);
    }
  }
  await withLibraryLock(db, async client => {
    // One statement, because the triggers of photos run once for each.
    await client.query(
      `UPDATE photos SET is_display_ready = NOT (id = ANY ($1))
       WHERE kind = 'video'`,
      [missingVideos.map(video => video.id)],
    );
    for (const video of missingVideos) {
      await scheduleDisplayJob(client, video);
    }
  });
  return missingVideos.length;
}

/**
 * Restores a backup into an empty database and migrates it. `context` comes
 * from createContext. Returns `{ createdAt, photoCount, queuedVideoCount,
 * problems }`, where a problem is `{ path, reason }`.
 */
export async function restoreBackup(context, { directory, progress }) {
  const { config, db } = context;
  const manifest = await readBackupManifest(directory);
  const { dumpPath, checksumsPath } = getSnapshotPaths(
    directory,
    manifest.snapshotName,
  );
  await assertPostgresToolInstalled('pg_restore');
  await assertSnapshotFile(dumpPath, manifest.dumpSha256);
  await assertSnapshotFile(checksumsPath, manifest.checksumsSha256);
  await assertDatabaseReachable(db);
  await assertDatabaseEmpty(db);
  await assertCanCreateTables(db);
  const photoCount = await countChecksums(checksumsPath);
  await prepareDataDirectory(config, directory, manifest.libraryId);

  // The database comes last, so that an interrupted restore can be repeated.
  progress?.start(photoCount);
  const problems = await restoreOriginals(config, {
    directory,
    checksumsPath,
    progress,
  });
  await loadDatabase(config, dumpPath);
  await migrateDatabase(db);
  await installJobSchema(context);
  const queuedVideoCount = await queueMissingVideos(context);
  // A dump has no planner statistics, and no visibility map for index-only scans.
  await db.query('VACUUM ANALYZE');

  return {
    createdAt: manifest.createdAt,
    photoCount,
    queuedVideoCount,
    problems,
  };
}
