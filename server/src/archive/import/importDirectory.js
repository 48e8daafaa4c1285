import path from 'node:path';
import pLimit from 'p-limit';
import pMap, { pMapSkip } from 'p-map';
import { getUserByUsername } from '../../accounts/users.js';
import { MAX_PARALLEL_DECODES } from '../../media/decodeLimit.js';
import { EXPORT_MANIFEST_FILE } from '../exportManifest.js';
import { planExportedDirectory } from './exportedDirectory.js';
import { importFile } from './importFile.js';
import { planPlainDirectory } from './plainDirectory.js';
import { findExistingAlbumId, saveAlbum } from './saveAlbum.js';
import { listEntries, scanSource } from './scanSource.js';

// Half of the files wait for the disk or the database while the others decode.
const MAX_PARALLEL_FILES = 2 * MAX_PARALLEL_DECODES;

/**
 * Maps `items` until the run is aborted, and drops null results. An error aborts
 * the run instead of rejecting, so that no work continues after the return.
 */
function mapUntilAborted({ controller, signal }, items, mapItem) {
  async function mapUnlessAborted(item) {
    const result = signal.aborted
      ? null
      : await mapItem(item).catch(error => controller.abort(error));
    return result ?? pMapSkip;
  }
  return pMap(items, mapUnlessAborted, { concurrency: MAX_PARALLEL_FILES });
}

async function importAlbum(run, album, photos) {
  const photoIds = photos.map(photo => photo.photoId);
  const isNew = run.isDryRun
    ? !(await findExistingAlbumId(run, run.db, album, photoIds))
    : await saveAlbum(run, album, photos);
  run.report.albums.push({ title: album.title, isNew });
}

async function importOneDirectory(run, directory) {
  // scanSource has reported the skipped entries.
  const names = await listEntries(directory, () => {});
  const planDirectory = names.sidecarNames.includes(EXPORT_MANIFEST_FILE)
    ? planExportedDirectory
    : planPlainDirectory;
  const { album, files } = await planDirectory(run, directory, names);
  run.progress?.increment(names.mediaNames.length - files.length);

  const photos = await mapUntilAborted(run, files, file =>
    run.limitFiles(async () => {
      const photo = run.signal.aborted
        ? null
        : await importFile(run, directory, file);
      run.progress?.increment();
      return photo;
    }),
  );
  // The album appears complete or not at all, with its journey and covers.
  if (album && (album.exported || photos.length > 0) && !run.signal.aborted) {
    await importAlbum(run, album, photos);
  }
}

async function getMemberIds(db, usernames = []) {
  const members = await Promise.all(
    usernames.map(username => getUserByUsername(db, username)),
  );
  return members.map(member => member.id);
}

/**
 * Imports the tree at `options.directory` for `options.username`. The other
 * options are `audience`, `memberUsernames`, `timeZone`, `isDryRun`, `progress`
 * and `signal`.
 *
 * Returns `{ addedCount, duplicateCount, albums: [{ title, isNew }],
 * skipped: [{ path, reason }], stopReason }`. `stopReason` is the reason of
 * `signal`, or the error that ended the import early.
 */
export async function importDirectory(context, options) {
  const { config, db } = context;
  const { directory: root, audience, timeZone, isDryRun, progress } = options;
  const report = { addedCount: 0, duplicateCount: 0, albums: [], skipped: [] };
  const controller = new AbortController();
  const run = {
    context,
    config,
    db,
    root,
    audience,
    timeZone,
    isDryRun,
    progress,
    report,
    controller,
    signal: AbortSignal.any(
      [controller.signal, options.signal].filter(Boolean),
    ),
    user: await getUserByUsername(db, options.username),
    memberIds: await getMemberIds(db, options.memberUsernames),
    limitFiles: pLimit(MAX_PARALLEL_FILES),
    savedAlbums: [],
    previewedChecksums: new Set(),
    skip(filePath, reason) {
      report.skipped.push({
        path: path.relative(root, filePath) || '.',
        reason,
      });
    },
  };

  const { directories, mediaCount } = await scanSource(run, root);
  progress?.start(mediaCount);
  await mapUntilAborted(run, directories, directory =>
    importOneDirectory(run, directory),
  );
  return { ...report, stopReason: run.signal.reason };
}
