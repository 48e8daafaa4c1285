import { access } from 'node:fs/promises';
import { withLibraryLock } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import { deletePhotoFiles } from './deletePhotoFiles.js';
import { setDisplayReady } from './queries.js';
import { getOriginalPath, writeRenditions } from './storage.js';
import { getTranscodeState, scheduleTranscode } from './transcodeVideo.js';

const RETRY_AFTER_SEC = 5;

export function createMissingOriginalError(photo) {
  return new ApiError(
    'NOT_FOUND',
    `The original of photo ${photo.id} is not in storage`,
  );
}

/** Stores and returns the renditions that need no job, by variant. */
export async function regenerateRenditions(context, photo) {
  const { renderMedia } = await import('./renderMedia.js');
  const originalPath = getOriginalPath(context.config, photo);
  await access(originalPath).catch(() => {
    throw createMissingOriginalError(photo);
  });
  const { renditions } = await renderMedia(originalPath, photo);
  await writeRenditions(context.config, photo, renditions);
  // Has an effect only if the photo was deleted in the meantime.
  await deletePhotoFiles(context, photo);
  return renditions;
}

/**
 * Queues a video's missing display rendition unless it has a job, and returns
 * the error that tells the client its state.
 */
export async function requestDisplayVideo({ db }, photo) {
  const jobState = await getTranscodeState(db, photo.id);
  if (jobState === 'failed') {
    return new ApiError(
      'RENDITION_FAILED',
      `Video ${photo.id} could not be converted; its original is available`,
    );
  }
  if (jobState === null) {
    await withLibraryLock(db, async client => {
      await setDisplayReady(client, photo.id, false);
      await scheduleTranscode(client, photo.id);
    });
  }
  return new ApiError(
    'RENDITION_PENDING',
    `Video ${photo.id} is being converted`,
    { headers: { 'retry-after': String(RETRY_AFTER_SEC) } },
  );
}
