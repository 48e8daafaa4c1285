import { run } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { deletePhotoFiles } from '../media/deletePhotoFiles.js';
import { ensureDisplayImage } from '../media/missingRenditions.js';
import { deleteStaleTemporaryFiles } from '../media/storage.js';
import { transcodeVideo } from '../media/transcodeVideo.js';
import { deleteExpiredUploads } from '../uploads/deleteExpiredUploads.js';
import { unlockAbandonedJobs, withJobLock } from './jobLock.js';
import { getQueueOptions } from './queue.js';

const JOB_CONCURRENCY = 2;
const MAINTENANCE_INTERVAL_MS = 10 * 60 * 1000;
const RESTART_DELAY_MS = 5000;

function createTaskList(context) {
  const { db } = context;
  return {
    deletePhotoFiles: ({ photoId, originalPath }, { job }) =>
      withJobLock(db, job, () =>
        deletePhotoFiles(context, { id: photoId, originalPath }),
      ),
    renderDisplayImage: ({ photoId }, { job }) =>
      withJobLock(db, job, () => ensureDisplayImage(context, photoId)),
    transcodeVideo: ({ photoId }, { job, abortSignal }) =>
      withJobLock(db, job, () => transcodeVideo(context, photoId, abortSignal)),
  };
}

async function runMaintenance(context) {
  await unlockAbandonedJobs(context.db);
  await deleteExpiredUploads(context);
  await deleteStaleTemporaryFiles(context.config);
}

/** Resolves once `stopRequest` has stopped the runner, or it has exited. */
async function runJobs(context, stopRequest) {
  await unlockAbandonedJobs(context.db);
  const runner = await run({
    ...getQueueOptions(context),
    taskList: createTaskList(context),
    parsedCronItems: [],
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Unbatched, a failure to record a job's result is an unhandled rejection,
    // which ends the process. Batched, it ends only the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const isRunning = await Promise.race([
    runner.promise.then(() => false),
    stopRequest.then(() => true),
  ]);
  if (isRunning) {
    await runner.stop();
  }
}

/**
 * Runs jobs and periodic maintenance until `stop()`, which interrupts a running
 * transcode and leaves it queued.
 */
export function startWorker(context) {
  const controller = new AbortController();
  const { signal } = controller;
  const stopRequest = once(signal, 'abort');

  async function repeatUntilStopped(operation, delayMs) {
    while (!signal.aborted) {
      await operation().catch(error => {
        context.logger.error({ err: error }, 'The job worker failed');
      });
      // The delay rejects only when stop() cuts it short.
      await delay(delayMs, undefined, { signal }).catch(() => {});
    }
  }

  const loops = Promise.all([
    repeatUntilStopped(() => runMaintenance(context), MAINTENANCE_INTERVAL_MS),
    // The runner exits when PostgreSQL is unreachable at the end of a job.
    repeatUntilStopped(() => runJobs(context, stopRequest), RESTART_DELAY_MS),
  ]);

  return {
    async stop() {
      controller.abort();
      await loops;
    },
  };
}
