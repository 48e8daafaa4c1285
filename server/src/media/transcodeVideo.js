import { scheduleDisplayJob } from './displayJobs.js';
import { findPhotoFile, setDisplayReady, withPhotoLock } from './queries.js';
import {
  flushToDisk,
  getRenditionPath,
  locateOriginal,
  moveDurably,
  withTemporaryPath,
} from './storage.js';

async function writeDisplayVideo(context, photo, signal) {
  const { config, db, mediaProcess } = context;
  const originalPath = await locateOriginal(config, photo);
  await withTemporaryPath(config, async temporaryPath => {
    await mediaProcess.runTask(
      'encodeVideo',
      [originalPath, photo.mimeType, temporaryPath],
      signal,
    );
    await flushToDisk(temporaryPath);
    await withPhotoLock(db, photo.id, () =>
      moveDurably(temporaryPath, getRenditionPath(config, photo, 'display')),
    );
  });
}

/** The job that makes a video's display rendition. `signal` reports shutdown. */
export async function transcodeVideo(context, photoId, signal) {
  const { db } = context;
  const photo = await findPhotoFile(db, photoId);
  if (!photo) {
    return;
  }
  try {
    await writeDisplayVideo(context, photo, signal);
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
    // A new job, so that restarts do not use up the attempts.
    await scheduleDisplayJob(db, photo);
    return;
  }
  await setDisplayReady(db, photoId, true);
}
