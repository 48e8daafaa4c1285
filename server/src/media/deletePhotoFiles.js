import { rm } from 'node:fs/promises';
import { enqueueJob, removeJob } from '../jobs/queue.js';
import { cancelDisplayJobs } from './displayJobs.js';
import { findPhotoFile } from './queries.js';
import { getOriginalPath, listPossibleRenditionPaths } from './storage.js';

const TASK_NAME = 'deletePhotoFiles';

/** Queues deletePhotoFiles, so that a crash cannot leave files without a row. */
export function scheduleFileDeletion(db, { id, originalPath }, delaySec = 0) {
  return enqueueJob(db, {
    taskName: TASK_NAME,
    photoId: id,
    payload: { originalPath },
    delaySec,
  });
}

export function cancelFileDeletion(db, { id }) {
  return removeJob(db, { taskName: TASK_NAME, photoId: id });
}

/** Deletes a photo's original, renditions and display job, unless its row exists. */
export async function deletePhotoFiles({ config, db }, photo) {
  if (await findPhotoFile(db, photo.id)) {
    return;
  }
  const filePaths = [
    getOriginalPath(config, photo),
    ...listPossibleRenditionPaths(config, photo.id),
  ];
  await Promise.all(filePaths.map(filePath => rm(filePath, { force: true })));
  await cancelDisplayJobs(db, photo.id);
}
