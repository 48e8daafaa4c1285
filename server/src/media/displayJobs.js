import { enqueueJob, getJobState, removeJob } from '../jobs/queue.js';

// A named queue runs one job at a time, which leaves a worker for the images.
const JOBS_BY_KIND = {
  image: { taskName: 'renderDisplayImage' },
  video: { taskName: 'transcodeVideo', queueName: 'videos' },
};

/** Queues the job that makes a photo's display rendition. */
export function scheduleDisplayJob(db, { id, kind }) {
  return enqueueJob(db, { ...JOBS_BY_KIND[kind], photoId: id });
}

export function getDisplayJobState(db, { id, kind }) {
  return getJobState(db, { ...JOBS_BY_KIND[kind], photoId: id });
}

export async function cancelDisplayJobs(db, photoId) {
  for (const { taskName } of Object.values(JOBS_BY_KIND)) {
    await removeJob(db, { taskName, photoId });
  }
}
