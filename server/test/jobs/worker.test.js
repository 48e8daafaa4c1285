import assert from 'node:assert/strict';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, beforeEach, it } from 'node:test';
import { closeContext, createContext } from '../../src/context.js';
import { withLibraryLock } from '../../src/database/transaction.js';
import { unlockAbandonedJobs, withJobLock } from '../../src/jobs/jobLock.js';
import { listJobs, retryJob } from '../../src/jobs/queue.js';
import { startWorker } from '../../src/jobs/worker.js';
import { scheduleFileDeletion } from '../../src/media/deletePhotoFiles.js';
import { scheduleDisplayJob } from '../../src/media/displayJobs.js';
import {
  getOriginalPath,
  getRenditionPath,
  getUploadPath,
  hasFile,
} from '../../src/media/storage.js';
import { findPhotoFile } from '../../src/media/queries.js';
import { transcodeVideo } from '../../src/media/transcodeVideo.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { assertApiError, insertTestPhoto } from '../support/fixtures.js';
import { createJpeg, createVideo } from '../support/mediaFixtures.js';
import { createTestServer } from '../support/testServer.js';
import {
  sendFile,
  sendTusRequest,
  uploadPhoto,
} from '../support/uploadClient.js';
import { waitUntilBlocked } from '../support/waitUntilBlocked.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const LAST_YEAR = new Date(Date.now() - 365 * 24 * 60 * 60 * 1000);
const PARTIAL_FILE = { content: Buffer.from('partial') };

const server = await createTestServer({ environment: { LOG_LEVEL: 'silent' } });
after(() => server.close());
const { app, context, db, owner } = server;
const { config } = context;
const videoContent = await createVideo();

beforeEach(() => db.query('DELETE FROM graphile_worker._private_jobs'));

async function runWorkerUntil(isDone) {
  const worker = startWorker(context);
  await waitUntil(isDone).finally(() => worker.stop());
}

function runAllJobs() {
  return runWorkerUntil(
    async () => (await listJobs(db, { limit: 1 })).pendingCount === 0,
  );
}

async function findJob(photoId) {
  const { jobs } = await listJobs(db, { limit: 100 });
  return jobs.find(job => job.photoId === photoId);
}

async function countJobs() {
  return (await db.query('SELECT FROM graphile_worker.jobs')).rowCount;
}

async function updateJob(photoId, assignmentsSql) {
  await db.query(
    `UPDATE graphile_worker._private_jobs SET ${assignmentsSql} WHERE id = $1`,
    [(await findJob(photoId)).id],
  );
}

/** Returns a video's row with a queued job and, by default, no original. */
async function insertPendingVideo({ hasOriginal = false } = {}) {
  const id = await insertTestPhoto(db, owner, {
    kind: 'video',
    mimeType: 'video/mp4',
    isDisplayReady: false,
  });
  const photo = await findPhotoFile(db, id);
  if (hasOriginal) {
    const originalPath = getOriginalPath(config, photo);
    await mkdir(path.dirname(originalPath), { recursive: true });
    await writeFile(originalPath, videoContent);
  }
  await scheduleDisplayJob(db, photo);
  return photo;
}

async function insertFailedVideo() {
  const photo = await insertPendingVideo();
  await updateJob(photo.id, 'attempts = max_attempts');
  return photo;
}

async function sendAbandonedUpload() {
  const uploadPath = await sendFile(app, owner.headers, PARTIAL_FILE);
  const uploadId = path.basename(uploadPath);
  await utimes(getUploadPath(config, uploadId), LAST_YEAR, LAST_YEAR);
  await db.query('UPDATE uploads SET created_at = $2 WHERE id = $1', [
    uploadId,
    LAST_YEAR,
  ]);
  return uploadPath;
}

function runWorkerUntilExpired(uploadPath) {
  const filePath = getUploadPath(config, path.basename(uploadPath));
  return runWorkerUntil(async () => !(await hasFile(filePath)));
}

function requestOffset(url) {
  return sendTusRequest(app, owner.headers, { method: 'HEAD', url });
}

it('reports a video as pending until its job has run', async () => {
  const photo = await uploadPhoto(server, owner, { content: videoContent });
  assert.equal(photo.isDisplayReady, false);
  assertApiError(await owner.get(photo.displayUrl), 409, 'RENDITION_PENDING');

  await runAllJobs();

  assert.equal((await owner.get(photo.displayUrl)).statusCode, 200);
});

it('queues a video again when its rendition is missing', async () => {
  const id = await insertTestPhoto(db, owner, { kind: 'video' });

  await owner.get(`/photos/${id}/display`);

  assert.equal((await findJob(id)).state, 'pending');
  assert.equal((await owner.get(`/photos/${id}`)).json().isDisplayReady, false);
});

it("makes a large JPEG's display image without a request", async () => {
  const content = await createJpeg({ width: 1450, height: 1450 });
  const photo = await uploadPhoto(server, owner, { content });
  const filePath = getRenditionPath(config, photo, 'display');
  assert.equal(await hasFile(filePath), false);

  await runAllJobs();

  assert.equal(await hasFile(filePath), true);
});

it("makes a large JPEG's display image at once while another upload completes", async () => {
  const content = await createJpeg({ width: 1450, height: 1450 });
  const otherFile = { content: await createJpeg() };
  // The lock keeps both uploads from finishing.
  const uploads = await withLibraryLock(db, async () => {
    const otherUpload = uploadPhoto(server, owner, otherFile);
    await waitUntilBlocked(db);
    const upload = uploadPhoto(server, owner, { content });
    await waitUntil(async () => (await countJobs()) === 2);
    return [upload, otherUpload];
  });

  const [photo] = await Promise.all(uploads);

  assert.ok(await hasFile(getRenditionPath(config, photo, 'display')));
});

it('lists a job as failed after its last attempt', async () => {
  const photo = await insertPendingVideo();
  await updateJob(photo.id, 'attempts = max_attempts - 1');

  await runAllJobs();

  const { failedCount, jobs } = await listJobs(db, { limit: 1 });
  assert.deepEqual([failedCount, jobs[0].state], [1, 'failed']);
  assert.match(jobs[0].lastError, /original .* not in storage/);
});

it('answers RENDITION_FAILED for a video whose job has failed', async () => {
  const photo = await insertFailedVideo();
  assertApiError(
    await owner.get(`/photos/${photo.id}/display`),
    422,
    'RENDITION_FAILED',
  );
});

it('sets hasRenditionFailed for a video whose job has failed', async () => {
  const { id } = await insertFailedVideo();
  const response = await owner.get(`/photos/${id}`);
  assert.equal(response.json().hasRenditionFailed, true);
});

it('leaves hasRenditionFailed false while the job is pending', async () => {
  const { id } = await insertPendingVideo();
  const response = await owner.get(`/photos/${id}`);
  assert.equal(response.json().hasRenditionFailed, false);
});

it('makes a failed job pending on retry', async () => {
  const photo = await insertFailedVideo();
  await retryJob(db, (await findJob(photo.id)).id);
  assert.equal((await findJob(photo.id)).state, 'pending');
});

it('drops the failed job of a deleted video', async () => {
  const photo = await insertFailedVideo();
  await owner.delete(`/photos/${photo.id}`);
  assert.equal((await listJobs(db, { limit: 1 })).failedCount, 0);
});

it('takes over the job of a killed process', async () => {
  const photo = await insertPendingVideo({ hasOriginal: true });
  await updateJob(photo.id, `locked_by = 'killed', locked_at = now()`);

  await runAllJobs();

  assert.equal((await findPhotoFile(db, photo.id)).isDisplayReady, true);
});

it('finishes a job that a database outage interrupted', async () => {
  const photo = await insertPendingVideo({ hasOriginal: true });
  const proxy = await startDatabaseProxy(config.databaseUrl);
  const proxiedContext = createContext({
    ...config,
    databaseUrl: proxy.databaseUrl,
  });
  const worker = startWorker(proxiedContext);
  // The lock keeps the job from finishing before the outage.
  await withLibraryLock(db, async () => {
    await waitUntil(async () => (await findJob(photo.id)).state === 'running');
    await proxy.stop();
    await worker.stop();
  });
  await closeContext(proxiedContext);

  await runAllJobs();

  assert.equal((await findPhotoFile(db, photo.id)).isDisplayReady, true);
});

it('leaves a job to the process that is running it', async () => {
  const photo = await insertPendingVideo();
  await updateJob(photo.id, `locked_by = 'alive', locked_at = now()`);

  await withJobLock(db, await findJob(photo.id), () => unlockAbandonedJobs(db));

  assert.equal((await findJob(photo.id)).state, 'running');
});

it('keeps an interrupted job queued with no attempt used', async () => {
  const photo = await insertPendingVideo({ hasOriginal: true });

  await transcodeVideo(context, photo.id, AbortSignal.abort());

  const { state, attemptCount } = await findJob(photo.id);
  assert.deepEqual([state, attemptCount], ['pending', 0]);
});

it('deletes the files that a crash left without a row', async () => {
  const photo = await insertPendingVideo({ hasOriginal: true });
  await db.query('DELETE FROM photos WHERE id = $1', [photo.id]);
  await scheduleFileDeletion(db, photo);

  await runAllJobs();

  assert.equal(await hasFile(getOriginalPath(config, photo)), false);
});

it('never deletes the files of a photo that has a row', async () => {
  const { id } = await uploadPhoto(server, owner, {
    content: await createJpeg(),
  });
  const photo = await findPhotoFile(db, id);
  await scheduleFileDeletion(db, photo);

  await runAllJobs();

  assert.equal(await hasFile(getOriginalPath(config, photo)), true);
});

it('expires an abandoned upload', async () => {
  const uploadPath = await sendAbandonedUpload();

  await runWorkerUntilExpired(uploadPath);

  assert.equal((await requestOffset(uploadPath)).statusCode, 404);
});

it('keeps a recent upload', async () => {
  const uploadPath = await sendFile(app, owner.headers, PARTIAL_FILE);

  await runWorkerUntilExpired(await sendAbandonedUpload());

  assert.equal((await requestOffset(uploadPath)).headers['upload-offset'], '7');
});
