import path from 'node:path';
import { findPhotoFile } from '../media/queries.js';
import { getOriginalPath, hasFile } from '../media/storage.js';
import { iterateFilePaths } from './files.js';
import { forEachFile } from './forEachFile.js';
import {
  countPhotos,
  findDamage,
  iteratePhotoFiles,
  ORIGINALS_DIRECTORY,
} from './originals.js';

/**
 * Returns `{ photoCount, problems, unreferencedPaths }`, where a problem is
 * `{ path, reason }`. Photos may be added and deleted meanwhile.
 */
export async function verifyOriginals({ config, db }, { progress } = {}) {
  const { dataDirectory } = config;
  // Listed before the rows are read, so that a new upload is not unreferenced.
  // The keys are in NFC because some file systems return names in NFD.
  const unmatchedPaths = new Map();
  for await (const filePath of iterateFilePaths(
    dataDirectory,
    ORIGINALS_DIRECTORY,
  )) {
    unmatchedPaths.set(filePath.normalize(), filePath);
  }
  const report = { photoCount: 0, problems: [], unreferencedPaths: [] };

  async function verifyPhoto(photo) {
    unmatchedPaths.delete(photo.originalPath.normalize());
    const filePath = getOriginalPath(config, photo);
    const reason = await findDamage(filePath, photo.sha256);
    if (reason && (await findPhotoFile(db, photo.id))) {
      report.problems.push({ path: photo.originalPath, reason });
    }
    report.photoCount += 1;
    progress?.increment();
  }

  progress?.start(await countPhotos(db));
  await forEachFile(iteratePhotoFiles(db), verifyPhoto);
  for (const filePath of unmatchedPaths.values()) {
    if (await hasFile(path.join(dataDirectory, filePath))) {
      report.unreferencedPaths.push(filePath);
    }
  }
  return report;
}
