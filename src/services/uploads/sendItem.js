import { ApiError } from '@/utils/errors';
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

/**
 * Sends the bytes of `item` that the server lacks, and resolves with the stored
 * photo. Saves `uploadId` and `sentBytes` as they change. Rejects with
 * UNREACHABLE only when a request other than a chunk gets no answer.
 */
export async function sendItem(context, item, { chunkSizer, signal }) {
  const { api, platform, stores } = context;
  const { file } = item;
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

  /** Adopts the server's offset, or starts over if the upload has expired. */
  async function synchronizeOffset() {
    const offset = item.uploadId ? await findOffset() : null;
    if (offset === null) {
      saveChanges({ uploadId: await client.createUpload(file), sentBytes: 0 });
    } else {
      saveChanges({ sentBytes: offset });
    }
  }

  async function sendNextChunk() {
    const offset = item.sentBytes;
    const length = Math.min(chunkSizer.sizeBytes, file.sizeBytes - offset);
    const chunk = await platform.fileSystem.readChunk(file.uri, offset, length);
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
      while (item.sentBytes < file.sizeBytes) {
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
