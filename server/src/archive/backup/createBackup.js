import { stat } from 'node:fs/promises';
import path from 'node:path';
import { v7 as createUuid } from 'uuid';
import { withTransaction } from '../../database/transaction.js';
import { findPhotoFile } from '../../media/queries.js';
import {
  getOriginalPath,
  hashFile,
  ignoreMissingFile,
} from '../../media/storage.js';
import { getLibraryId } from '../../settings/queries.js';
import { SetupError } from '../../SetupError.js';
import { createOutputTree, writeAtomically } from '../durableOutput.js';
import { forEachFile } from '../forEachFile.js';
import {
  copyOriginal,
  countPhotos,
  findDamage,
  iteratePhotoFiles,
  MISSING,
} from '../originals.js';
import {
  deleteOtherSnapshots,
  prepareBackupDirectory,
  pruneOriginals,
} from './backupDirectory.js';
import { getSnapshotPaths, writeBackupManifest } from './backupManifest.js';
import { writeChecksums } from './checksumList.js';
import { dumpDatabase } from './postgresTools.js';

const MAX_ATTEMPTS = 10;

/** Makes the transaction of `client` a snapshot, and returns its id for pg_dump. */
async function exportSnapshot(client) {
  await client.query(
    `SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY;
     SET LOCAL idle_in_transaction_session_timeout = 0`,
  );
  const { rows } = await client.query(
    `SELECT pg_export_snapshot() AS snapshot_id,
       pg_try_advisory_xact_lock(hashtext('homeroll.backup')) AS has_lock`,
  );
  if (!rows[0].has_lock) {
    throw new SetupError('Another backup is running. Wait for it to end.');
  }
  return rows[0].snapshot_id;
}

/** Returns why the original could not be copied, or null once the backup has it. */
async function backUpOriginal(
  { config, directory, outputTree, report },
  photo,
) {
  const targetPath = path.join(directory, photo.originalPath);
  // Also for an existing copy, whose directory an interrupted run did not flush.
  await outputTree.createParentDirectory(targetPath);
  const targetStats = await stat(targetPath).catch(ignoreMissingFile);
  if (targetStats?.size === photo.sizeBytes) {
    return null;
  }
  // A changed file is not copied: later runs would accept the copy unread.
  const sourcePath = getOriginalPath(config, photo);
  const damage = await findDamage(sourcePath, photo.sha256);
  if (damage) {
    return damage;
  }
  if (!(await copyOriginal(sourcePath, targetPath))) {
    return MISSING;
  }
  report.copiedCount += 1;
  return null;
}

/** Returns false if a photo of the snapshot was deleted before it was copied. */
async function backUpOriginals(run, client) {
  const { db, progress, report } = run;
  let isComplete = true;

  async function backUpPhoto(photo) {
    const reason = await backUpOriginal(run, photo);
    if (reason && (await findPhotoFile(db, photo.id))) {
      report.problems.push({ path: photo.originalPath, reason });
    } else if (reason) {
      isComplete = false;
    }
    progress?.increment();
  }

  report.problems = [];
  report.photoCount = await countPhotos(client);
  progress?.start(report.photoCount);
  await forEachFile(iteratePhotoFiles(client), backUpPhoto);
  return isComplete;
}

/** Returns false, with the previous backup still current, if the snapshot is stale. */
async function backUpSnapshot(run, client) {
  const { config, directory, libraryId, outputTree, report } = run;
  const createdAt = new Date().toISOString();
  const snapshotId = await exportSnapshot(client);
  const snapshotName = createUuid();
  const { dumpPath, checksumsPath } = getSnapshotPaths(directory, snapshotName);
  await outputTree.createParentDirectory(dumpPath);

  // First, so that a missing or outdated pg_dump fails before hours of copying.
  await writeAtomically(dumpPath, partialPath =>
    dumpDatabase(config, snapshotId, partialPath),
  );
  if (!(await backUpOriginals(run, client))) {
    return false;
  }
  await writeAtomically(checksumsPath, partialPath =>
    writeChecksums(partialPath, iteratePhotoFiles(client)),
  );
  await outputTree.flushDirectories();
  await writeBackupManifest(directory, {
    libraryId,
    snapshotName,
    createdAt,
    dumpSha256: (await hashFile(dumpPath)).toString('hex'),
    checksumsSha256: (await hashFile(checksumsPath)).toString('hex'),
  });
  await deleteOtherSnapshots(directory, snapshotName);
  if (run.shouldPrune) {
    report.prunedCount = await pruneOriginals(directory, checksumsPath);
  }
  return true;
}

/**
 * Copies one snapshot of the database, and the originals that it refers to and
 * `directory` lacks. Blocks no request. Returns `{ photoCount, copiedCount,
 * prunedCount, problems }`, where a problem is `{ path, reason }`.
 */
export async function createBackup(
  { config, db },
  { directory, shouldPrune, progress },
) {
  const libraryId = await getLibraryId(db);
  await prepareBackupDirectory(config, directory, libraryId);
  const report = { copiedCount: 0, prunedCount: 0 };
  const run = {
    config,
    db,
    directory,
    libraryId,
    shouldPrune,
    progress,
    report,
    outputTree: createOutputTree(directory),
  };

  // A repeated attempt copies only the photos added during the one before.
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    if (await withTransaction(db, client => backUpSnapshot(run, client))) {
      return report;
    }
  }
  throw new SetupError(
    `New photos were deleted during each of ${MAX_ATTEMPTS} attempts. The previous backup is unchanged. Run the backup again.`,
  );
}
