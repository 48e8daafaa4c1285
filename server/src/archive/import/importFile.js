import { access, constants } from 'node:fs/promises';
import path from 'node:path';
import { v7 as createUuid } from 'uuid';
import { ingestFile, inspectSource } from '../../media/ingest.js';
import { findPhotoIdByChecksum } from '../../photos/insertPhoto.js';
import { fillMissingMetadata } from './fillMissingMetadata.js';
import { getSkipReason } from './skipReason.js';
import { readXmpSidecar } from './xmpSidecar.js';

/** Returns the XMP sidecar's metadata, completed by `file.fallback`. */
async function readFallback(
  { context, config, skip },
  directory,
  { xmpName, fallback },
) {
  if (!xmpName) {
    return fallback;
  }
  const xmpPath = path.join(directory, xmpName);
  try {
    await access(xmpPath, constants.R_OK);
    const xmp = await readXmpSidecar(context, xmpPath);
    return {
      ...fallback,
      ...(xmp.lat !== null && { lat: xmp.lat, lon: xmp.lon }),
      takenAt: xmp.takenAt,
      people: [...xmp.people, ...(fallback?.people ?? [])],
    };
  } catch (error) {
    skip(xmpPath, getSkipReason(error, config));
    return fallback;
  }
}

async function storeFile(run, directory, file) {
  const { context, db, user, timeZone } = run;
  // Undated photos sort by id, so ids are drawn in the order of the files.
  const id = createUuid();
  const fallback = await readFallback(run, directory, file);
  const result = await ingestFile(context, {
    sourcePath: path.join(directory, file.name),
    fileName: file.fileName ?? file.name.normalize(),
    uploaderId: user.id,
    fallback: { ...fallback, timeZone },
    overrides: { ...file.overrides, id },
  });
  if (result.isDuplicate && fallback) {
    await fillMissingMetadata(db, user.id, result.photoId, {
      ...fallback,
      timeZone,
    });
  }
  return result;
}

async function previewFile({ db, user, previewedChecksums }, directory, file) {
  const { sha256 } = await inspectSource(path.join(directory, file.name));
  const photoId = await findPhotoIdByChecksum(db, user.id, sha256);
  const checksum = sha256.toString('base64');
  const isDuplicate = photoId !== null || previewedChecksums.has(checksum);
  previewedChecksums.add(checksum);
  return { photoId, isDuplicate };
}

/**
 * Stores `file` of `directory` in no album, and counts or skips it in the run's
 * report. Returns `{ name, photoId }` if it is to be added to the album.
 *
 * `file` is `{ name }` with any of: `fileName`, `fallback` and `overrides` for
 * ingestFile; `xmpName`; Takeout's `isTrashed` and `isLocked`; `isInAlbum`.
 */
export async function importFile(run, directory, file) {
  const { config, report, skip } = run;
  const filePath = path.join(directory, file.name);
  if (file.isTrashed) {
    skip(filePath, 'In the trash of Google Photos');
    return null;
  }
  if (file.isInAlbum) {
    report.duplicateCount += 1;
    return null;
  }
  try {
    const processFile = run.isDryRun ? previewFile : storeFile;
    const { photoId, isDuplicate } = await processFile(run, directory, file);
    report[isDuplicate ? 'duplicateCount' : 'addedCount'] += 1;
    return file.isLocked ? null : { name: file.name, photoId };
  } catch (error) {
    skip(filePath, getSkipReason(error, config));
    return null;
  }
}
