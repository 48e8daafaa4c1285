import { getSizeErrorCode } from '@/store';
import { ApiError } from '@/utils/errors';
import { deleteServerUploads } from './cancelUploads';
import { createTusClient } from './tusClient';

// Enough to halve the largest chunk down to the smallest.
const MAX_ATTEMPTS_WITHOUT_PROGRESS = 10;

// After each of these, the server's offset says how to continue.
const RESUMABLE_ERROR_CODES = [
  'NOT_FOUND',
  'REQUEST_TOO_LARGE',
  'UPLOAD_INCOMPLETE',
  'UPLOAD_OFFSET_MISMATCH',
];

/** Returns `file` as it is now if it has been edited, and otherwise null. */
async function findEditedFile({ fileSystem }, file) {
  if (file.isTemporaryCopy) {
    return null;
  }
  const { sizeBytes, modifiedAtMs } = await fileSystem.statFile(file.uri);
  const isUnchanged =
    sizeBytes === file.sizeBytes && modifiedAtMs === file.modifiedAtMs;
  return isUnchanged ? null : { ...file, sizeBytes, modifiedAtMs };
}

/**
 * Sends the bytes of `item` that the server lacks, and resolves with the stored
 * photo. Saves `uploadId` and `sentBytes` as they change. Rejects with
 * UNREACHABLE only when a request other than a chunk gets no answer.
 */
export async function sendItem(context, item, { chunkSizer, signal }) {
  const { api, platform, stores } = context;
  const client = createTusClient(api, signal);

  function saveChanges(changes) {
    // Saving a removed item would restore it at the next launch.
    signal.throwIfAborted();
    stores.uploadQueue.updateItem(item, changes);
  }

  async function findOffset() {
    try {
      return await client.getOffset(item.uploadId);
    } catch (error) {
      if (error.code === 'NOT_FOUND') {
        return null;
      }
      throw error;
    }
  }

  async function createUpload(file) {
    const errorCode = getSizeErrorCode(file.sizeBytes);
    if (errorCode) {
      throw new ApiError(errorCode, `sizeBytes is ${file.sizeBytes}`);
    }
    const uploadId = await client.createUpload(file);
    saveChanges({ file, uploadId, sentBytes: 0 });
  }

  /**
   * Adopts the server's offset, or starts over if the upload has expired or the
   * file has been edited. An upload with every byte no longer needs its file.
   */
  async function synchronizeOffset() {
    const offset = item.uploadId ? await findOffset() : null;
    const hasAllBytes = offset === item.file.sizeBytes;
    const editedFile =
      !hasAllBytes && (await findEditedFile(platform, item.file));
    if (editedFile) {
      await deleteServerUploads(api, [item]);
      await createUpload(editedFile);
    } else if (offset === null) {
      await createUpload(item.file);
    } else {
      saveChanges({ sentBytes: offset });
    }
  }

  /** Rejects before the last chunk could complete a mix of two versions. */
  async function readChunk(offset, length) {
    const { file } = item;
    const chunk = await platform.fileSystem.readChunk(file.uri, offset, length);
    const isLastChunk = offset + length === file.sizeBytes;
    if (isLastChunk && (await findEditedFile(platform, file))) {
      throw new ApiError('UPLOAD_INCOMPLETE', `${file.uri} has been edited`);
    }
    return chunk;
  }

  async function sendNextChunk() {
    const offset = item.sentBytes;
    const length = Math.min(chunkSizer.sizeBytes, item.file.sizeBytes - offset);
    const chunk = await readChunk(offset, length);
    const startTime = Date.now();
    let sentBytes;
    try {
      sentBytes = await client.appendChunk(item.uploadId, offset, chunk);
    } catch (error) {
      if (error.code === 'REQUEST_TOO_LARGE') {
        chunkSizer.recordRefusal(length);
      } else if (error.code === 'UNREACHABLE') {
        // A proxy may limit the duration of a request.
        chunkSizer.shrinkBelow(length);
        throw new ApiError('UPLOAD_INCOMPLETE', error.message, {
          cause: error,
        });
      }
      throw error;
    }
    if (sentBytes <= offset) {
      throw new ApiError(
        'UPLOAD_INCOMPLETE',
        `Upload-Offset ${sentBytes} did not advance from ${offset}`,
      );
    }
    chunkSizer.recordSuccess(length, Date.now() - startTime);
    saveChanges({ sentBytes });
  }

  await synchronizeOffset();
  let highestOffset = item.sentBytes;
  let attemptCount = 0;

  while (true) {
    try {
      while (item.sentBytes < item.file.sizeBytes) {
        await sendNextChunk();
      }
      return await client.completeUpload(item.uploadId, item.albumId);
    } catch (error) {
      attemptCount = item.sentBytes > highestOffset ? 1 : attemptCount + 1;
      highestOffset = Math.max(highestOffset, item.sentBytes);
      if (
        !RESUMABLE_ERROR_CODES.includes(error.code) ||
        attemptCount === MAX_ATTEMPTS_WITHOUT_PROGRESS
      ) {
        throw error;
      }
      await synchronizeOffset();
    }
  }
}
