// graphile-worker waits four hours before it takes over the job of a process
// that was killed. A session lock ends with its process, so it shows at once
// whether a locked job still has a worker.
function getLockKeySql(jobIdSql) {
  return `hashtext('job'), hashtext(${jobIdSql})`;
}

/** Runs `task` while this process holds the lock of `job`. */
export async function withJobLock(db, job, task) {
  const client = await db.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(${getLockKeySql('$1')})`, [
      job.id,
    ]);
    await task();
  } finally {
    // Closing the connection releases the lock, also after a connection error.
    client.release(true);
  }
}

export async function unlockAbandonedJobs(db) {
  await db.query(
    `WITH locked_jobs AS MATERIALIZED (
       SELECT id, locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL
     )
     SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
     FROM locked_jobs
     WHERE pg_try_advisory_xact_lock(${getLockKeySql('id::text')})`,
  );
}
