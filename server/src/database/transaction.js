/** Runs `callback(client)` in a transaction and returns its result. */
export async function withTransaction(db, callback) {
  const client = await db.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(cause => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // With an error, release discards the connection instead of reusing it.
    client.release(rollbackError);
  }
}

/**
 * Like withTransaction, but first takes the lock that every write to albums
 * and photos takes, so what `callback` reads stays true until it commits.
 */
export function withLibraryLock(db, callback) {
  return withTransaction(db, async client => {
    await client.query('SELECT lock_library()');
    return callback(client);
  });
}
