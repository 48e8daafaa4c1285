import { Logger, runMigrations } from 'graphile-worker';

// With graphile-worker's backoff, the last attempt comes after 4 minutes.
const MAX_ATTEMPTS = 6;

const LOG_LEVELS = { error: 'error', warning: 'warn' };

const JOB_STATE_SQL = `
  CASE
    WHEN locked_at IS NOT NULL THEN 'running'
    WHEN attempts >= max_attempts THEN 'failed'
    ELSE 'pending'
  END`;

// Every job concerns one photo, and a photo has at most one job of each task.
function getJobKey({ taskName, photoId }) {
  return `${taskName}:${photoId}`;
}

export function getQueueOptions({ db, logger }) {
  return {
    pgPool: db,
    logger: new Logger(() => (level, message) => {
      logger[LOG_LEVELS[level] ?? 'debug'](message);
    }),
  };
}

export function installJobSchema(context) {
  return runMigrations(getQueueOptions(context));
}

/**
 * Adds a job, or replaces the photo's job of that task. Pass a transaction's
 * client to commit it with other changes. Jobs that share a `queueName` run
 * one at a time.
 */
export async function enqueueJob(
  db,
  { taskName, photoId, payload, queueName, delaySec = 0 },
) {
  await db.query({
    name: 'enqueueJob',
    text: `SELECT FROM graphile_worker.add_job(
       $1, $2, job_key => $3, queue_name => $4, max_attempts => $5,
       run_at => now() + make_interval(secs => $6))`,
    values: [
      taskName,
      { ...payload, photoId },
      getJobKey({ taskName, photoId }),
      queueName,
      MAX_ATTEMPTS,
      delaySec,
    ],
  });
}

export async function removeJob(db, job) {
  await db.query('SELECT FROM graphile_worker.remove_job($1)', [
    getJobKey(job),
  ]);
}

/** Returns 'pending', 'running', 'failed', or null if there is no such job. */
export async function getJobState(db, job) {
  const { rows } = await db.query(
    `SELECT ${JOB_STATE_SQL} AS state FROM graphile_worker.jobs WHERE key = $1`,
    [getJobKey(job)],
  );
  return rows[0]?.state ?? null;
}

/**
 * Returns the counts of all due jobs and the first `limit` of them, failed
 * jobs first. `pendingCount` includes running jobs.
 */
export async function listJobs(db, { limit }) {
  const { rows } = await db.query(
    `WITH due_jobs AS (
       SELECT id::text, task_identifier AS "taskName",
         ${JOB_STATE_SQL} AS state, split_part(key, ':', 2) AS "photoId",
         attempts AS "attemptCount", last_error AS "lastError",
         created_at AS "createdAt"
       FROM graphile_worker.jobs
       WHERE key IS NOT NULL AND (run_at <= now() OR attempts > 0)
     )
     SELECT *,
       (count(*) FILTER (WHERE state <> 'failed') OVER ())::int AS "pendingCount",
       (count(*) FILTER (WHERE state = 'failed') OVER ())::int AS "failedCount"
     FROM due_jobs
     ORDER BY state = 'failed' DESC, state = 'running' DESC, "createdAt"
     LIMIT $1`,
    [limit],
  );
  return {
    pendingCount: rows[0]?.pendingCount ?? 0,
    failedCount: rows[0]?.failedCount ?? 0,
    jobs: rows.map(({ pendingCount, failedCount, ...job }) => job),
  };
}

/** Makes a job due with no attempts used. Returns false if it is gone or running. */
export async function retryJob(db, jobId) {
  const { rowCount } = await db.query(
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY[$1::bigint], run_at => now(), attempts => 0)`,
    [jobId],
  );
  return rowCount > 0;
}
