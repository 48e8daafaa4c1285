// graphile-worker waits four hours before it takes over the job of a process
// that was killed. A session lock ends with its process, so it shows at once
// whether a locked job still has a worker.
function getLockKeySql(jobIdSql) {
  return `hashtext('job'), hashtext(${jobIdSql})`;
}

/** Runs `task` while this process holds the lock of `job`. */
export async function withJobLock(db, job, task) {
  const lockKeySql = getLockKeySql('$1');
  const client = await db.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(${lockKeySql})`, [job.id]);
    await task();
  } finally {
    // After an error, release closes the connection, which also unlocks.
    await client
      .query(`SELECT pg_advisory_unlock(${lockKeySql})`, [job.id])
      .then(() => client.release(), client.release);
  }
}

export async function unlockAbandonedJobs(db) {
  await db.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by FROM graphile_worker.jobs
       WHERE locked_by IS NOT NULL
       GROUP BY locked_by
       HAVING bool_and(pg_try_advisory_xact_lock(${getLockKeySql('id::text')}))
     ))`,
  );
}
