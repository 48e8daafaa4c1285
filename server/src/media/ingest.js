import { stat } from 'node:fs/promises';
import { addPhotosToAlbum } from '../albums/albumPhotos.js';
import { isAlbumVisible } from '../albums/queries.js';
import { withLibraryLock } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import { findPhotoIdByChecksum, insertPhoto } from '../photos/insertPhoto.js';
import { cancelFileDeletion, deletePhotoFiles } from './deletePhotoFiles.js';
import { detectMediaType } from './detectMediaType.js';
import { scheduleDisplayJob } from './displayJobs.js';
import { findPhotoFile } from './queries.js';
import { hashFile } from './storage.js';
import { repairOriginal, storePhotoFiles } from './storePhotoFiles.js';

/** Returns the file's media type, size and checksum, without decoding it. */
export async function inspectSource(sourcePath) {
  const { size: sizeBytes, mtimeMs } = await stat(sourcePath);
  if (sizeBytes === 0) {
    throw new ApiError('EMPTY_FILE', 'The file has 0 bytes');
  }
  const mediaType = await detectMediaType(sourcePath);
  const sha256 = await hashFile(sourcePath);
  return { ...mediaType, path: sourcePath, sizeBytes, mtimeMs, sha256 };
}

// The album may have been deleted or hidden since the upload began.
async function addToVisibleAlbum(client, photoId, request) {
  const { albumId, uploaderId, shouldWriteEvent } = request;
  if (albumId && (await isAlbumVisible(client, uploaderId, albumId))) {
    await addPhotosToAlbum(client, {
      albumId,
      photoIds: [photoId],
      actorId: uploaderId,
      shouldWriteEvent,
    });
  }
}

/** Adds an existing photo to the album. Returns false if it has been deleted. */
export function reusePhoto(db, photoId, request) {
  return withLibraryLock(db, async client => {
    if (!(await findPhotoFile(client, photoId))) {
      return false;
    }
    await addToVisibleAlbum(client, photoId, request);
    return true;
  });
}

function commitPhoto(db, photo, request) {
  return withLibraryLock(db, async client => {
    const { id: photoId, isDuplicate } = await insertPhoto(client, photo);
    await addToVisibleAlbum(client, photoId, request);
    if (!isDuplicate) {
      await cancelFileDeletion(client, photo);
      if (!photo.hasDisplayFile) {
        await scheduleDisplayJob(client, photo);
      }
    }
    return { photoId, isDuplicate };
  });
}

/**
 * Copies the file at `sourcePath` into the library and returns
 * `{ photoId, isDuplicate }` once the original and its row are durable.
 *
 * `request` is `{ sourcePath, fileName, uploaderId, albumId?,
 * shouldWriteEvent?, fallback?, overrides?, canDeferDisplay? }`. parseMetadata
 * describes `fallback`. `overrides` replaces a new photo's `id`, `takenAt` or
 * `people`. `canDeferDisplay` lets a job make the display image where that
 * shortens the wait.
 */
export async function ingestFile(context, request) {
  const { db } = context;
  const { sourcePath, uploaderId } = request;
  const source = await inspectSource(sourcePath);

  const existingId = await findPhotoIdByChecksum(db, uploaderId, source.sha256);
  if (existingId) {
    await repairOriginal(context, existingId, source);
    if (await reusePhoto(db, existingId, request)) {
      return { photoId: existingId, isDuplicate: true };
    }
  }

  const photo = await storePhotoFiles(context, source, request);
  const result = await commitPhoto(db, photo, request);
  if (result.isDuplicate) {
    // A concurrent request stored the same bytes first.
    await deletePhotoFiles(context, photo);
  }
  return result;
}
