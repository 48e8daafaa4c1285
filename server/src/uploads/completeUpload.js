import { rm, stat } from 'node:fs/promises';
import { ApiError } from '../http/ApiError.js';
import { ingestFile, reusePhoto } from '../media/ingest.js';
import { getUploadPath } from '../media/storage.js';
import {
  createUploadNotFoundError,
  getOwnUpload,
  setUploadPhoto,
} from './queries.js';

let activeIngestionCount = 0;

// A deferred display image costs a second decode, which only pays for an upload
// that arrives alone.
function ingestWithDeferral(context, request) {
  activeIngestionCount += 1;
  const canDeferDisplay = activeIngestionCount === 1;
  return ingestFile(context, { ...request, canDeferDisplay }).finally(() => {
    activeIngestionCount -= 1;
  });
}

async function ingestUpload(context, upload, destination) {
  const sourcePath = getUploadPath(context.config, upload.id);
  const { size } = await stat(sourcePath);
  if (size !== upload.sizeBytes) {
    throw new ApiError(
      'UPLOAD_INCOMPLETE',
      `Upload ${upload.id} has ${size} of ${upload.sizeBytes} bytes`,
    );
  }
  const { photoId } = await ingestWithDeferral(context, {
    ...destination,
    sourcePath,
    fileName: upload.fileName,
  });
  // After a crash before this update, a retry finds the photo by its checksum.
  await setUploadPhoto(context.db, upload.id, photoId);
  await rm(sourcePath, { force: true });
  return photoId;
}

/** Turns a fully sent upload into a photo and returns its id. Idempotent. */
export async function completeUpload(context, { userId, uploadId, albumId }) {
  const { db } = context;
  const destination = { uploaderId: userId, albumId };

  const upload = await getOwnUpload(db, userId, uploadId);
  if (!upload.photoId) {
    try {
      return await ingestUpload(context, upload, destination);
    } catch (error) {
      // A concurrent completion or termination deletes the upload's file.
      if (
        error.path !== getUploadPath(context.config, uploadId) ||
        error.code !== 'ENOENT'
      ) {
        throw error;
      }
    }
  }

  const { photoId } = await getOwnUpload(db, userId, uploadId);
  if (!photoId || !(await reusePhoto(db, photoId, destination))) {
    throw createUploadNotFoundError(uploadId);
  }
  return photoId;
}
