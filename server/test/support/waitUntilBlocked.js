import { waitUntil } from '../../../test/support/waitUntil.js';

/** Resolves once a connection to the database of `db` waits for a lock. */
export function waitUntilBlocked(db) {
  return waitUntil(async () => {
    const { rowCount } = await db.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount > 0;
  });
}
