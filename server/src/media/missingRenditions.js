import { createSingleFlight } from '../createSingleFlight.js';
import { withLibraryLock } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import { getDisplayJobState, scheduleDisplayJob } from './displayJobs.js';
import { findPhotoFile, setDisplayReady, withPhotoLock } from './queries.js';
import {
  getRenditionPath,
  hasFile,
  locateOriginal,
  writeRenditions,
} from './storage.js';

const RETRY_AFTER_SEC = 5;

const runSingleFlight = createSingleFlight();

async function renderVariant({ config, mediaProcess }, photo, variant) {
  const originalPath = await locateOriginal(config, photo);
  if (variant === 'display') {
    return {
      display: await mediaProcess.runTask('renderDisplayImage', [originalPath]),
    };
  }
  const { kind, mimeType } = photo;
  const { renditions } = await mediaProcess.runTask('renderMedia', [
    originalPath,
    { kind, mimeType, canDeferDisplay: true },
  ]);
  return renditions;
}

async function renderAndStore(context, photo, variant) {
  const { config, db } = context;
  const renditions = await renderVariant(context, photo, variant);
  await withPhotoLock(db, photo.id, () =>
    writeRenditions(config, photo, renditions),
  );
}

/**
 * Stores a missing thumbnail or display image. Concurrent calls for one
 * rendition share the work.
 */
export function createRendition(context, photo, variant) {
  const filePath = getRenditionPath(context.config, photo, variant);
  return runSingleFlight(filePath, () =>
    renderAndStore(context, photo, variant),
  );
}

/** The job for an image's display rendition, which a request may have made first. */
export async function ensureDisplayImage(context, photoId) {
  const { config, db } = context;
  const photo = await findPhotoFile(db, photoId);
  if (photo && !(await hasFile(getRenditionPath(config, photo, 'display')))) {
    await createRendition(context, photo, 'display');
  }
}

/**
 * Queues a video's missing display rendition unless it has a job, and returns
 * the error that tells the client its state.
 */
export async function requestDisplayVideo({ db }, photo) {
  const jobState = await getDisplayJobState(db, photo);
  if (jobState === 'failed') {
    return new ApiError(
      'RENDITION_FAILED',
      `Video ${photo.id} could not be converted; its original is available`,
    );
  }
  if (jobState === null) {
    await withLibraryLock(db, async client => {
      await setDisplayReady(client, photo.id, false);
      await scheduleDisplayJob(client, photo);
    });
  }
  return new ApiError(
    'RENDITION_PENDING',
    `Video ${photo.id} is being converted`,
    { headers: { 'retry-after': String(RETRY_AFTER_SEC) } },
  );
}
