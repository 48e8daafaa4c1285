import { stat } from 'node:fs/promises';
import { v7 as createUuid } from 'uuid';
import { findPlaceAt } from '../geo/placeQueries.js';
import { ApiError } from '../http/ApiError.js';
import { deletePhotoFiles, scheduleFileDeletion } from './deletePhotoFiles.js';
import { buildOriginalPath, normalizeFileName } from './fileName.js';
import { parseMetadata } from './metadata/parseMetadata.js';
import { findPhotoFile, getUsername, withPhotoLock } from './queries.js';
import {
  copyFile,
  flushToDisk,
  getOriginalPath,
  hashFile,
  ignoreMissingFile,
  moveDurably,
  withTemporaryPath,
  writeRenditions,
} from './storage.js';

// Far longer than any ingestion takes to commit and cancel the deletion.
const UNCOMMITTED_FILE_LIFETIME_SEC = 24 * 60 * 60;

/** Calls `operation` with the path of a temporary copy of `source`. */
function withCopy(config, source, operation) {
  return withTemporaryPath(config, async copyPath => {
    await copyFile(source.path, copyPath);
    const { size, mtimeMs } = await stat(source.path);
    if (size !== source.sizeBytes || mtimeMs !== source.mtimeMs) {
      throw new ApiError('CONFLICT', 'The file changed while it was read');
    }
    return operation(copyPath);
  });
}

async function describePhoto({ db, mediaProcess }, copyPath, source, request) {
  const { kind, mimeType, sizeBytes, sha256 } = source;
  const tags = await mediaProcess.runTask('readTags', [copyPath, mimeType]);
  const photo = {
    ...parseMetadata(tags, request.fallback),
    id: createUuid(),
    uploaderId: request.uploaderId,
    fileName: normalizeFileName(request.fileName),
    kind,
    mimeType,
    sizeBytes,
    sha256,
    // A request for an image's missing display rendition makes it at once.
    isDisplayReady: kind === 'image',
    ...request.overrides,
  };
  const place = photo.lat === null ? null : await findPlaceAt(db, photo);
  const username = await getUsername(db, photo.uploaderId);
  return {
    ...photo,
    placeName: place?.name,
    country: place?.country,
    originalPath: buildOriginalPath(photo, username, source.extension),
  };
}

async function writePhotoFiles(context, photo, copyPath, renditions) {
  const { config, db } = context;
  await scheduleFileDeletion(db, photo, UNCOMMITTED_FILE_LIFETIME_SEC);
  try {
    await writeRenditions(config, photo, renditions);
    await moveDurably(copyPath, getOriginalPath(config, photo));
  } catch (error) {
    await deletePhotoFiles(context, photo);
    throw error;
  }
}

/**
 * Decodes `source`, stores its original and renditions, and returns the fields
 * for insertPhoto. The files are deleted later unless the caller commits the
 * row together with cancelFileDeletion.
 */
export function storePhotoFiles(context, source, request) {
  const { config, mediaProcess } = context;
  const { kind, mimeType } = source;
  const { canDeferDisplay } = request;
  // The tools read the copy, whose path has no user-chosen character.
  return withCopy(config, source, async copyPath => {
    const [{ renditions, ...dimensions }, photo] = await Promise.all([
      mediaProcess.runTask('renderMedia', [
        copyPath,
        { kind, mimeType, canDeferDisplay },
      ]),
      describePhoto(context, copyPath, source, request),
      flushToDisk(copyPath),
    ]);
    const [thumbHash] = await Promise.all([
      mediaProcess.runTask('createThumbHash', [renditions.thumbnail]),
      writePhotoFiles(context, photo, copyPath, renditions),
    ]);
    const hasDisplayFile = 'display' in renditions;
    return { ...photo, ...dimensions, thumbHash, hasDisplayFile };
  });
}

/**
 * Replaces a photo's missing or damaged original with `source`, which has the
 * photo's checksum. Without this, a duplicate would be acknowledged although
 * the server does not hold its bytes.
 */
export async function repairOriginal(context, photoId, source) {
  const { config, db } = context;
  const photo = await findPhotoFile(db, photoId);
  if (!photo) {
    return;
  }
  const originalPath = getOriginalPath(config, photo);
  const storedSha256 = await hashFile(originalPath).catch(ignoreMissingFile);
  if (storedSha256?.equals(source.sha256)) {
    return;
  }
  await withCopy(config, source, async copyPath => {
    await flushToDisk(copyPath);
    await withPhotoLock(db, photoId, () => moveDurably(copyPath, originalPath));
  });
}
