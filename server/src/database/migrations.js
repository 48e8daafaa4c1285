import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { SetupError } from '../SetupError.js';
import { withTransaction } from './transaction.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies all pending migrations or none. Concurrent callers take turns. */
export function migrateDatabase(db) {
  return withTransaction(db, async client => {
    await client.query(
      "SELECT pg_advisory_xact_lock(hashtext('homeroll.migrations'))",
    );
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: `${MIGRATIONS_DIRECTORY}/*.sql`,
      newline: 'LF',
      execQuery: sql => client.query(sql),
      execSqlScript: sql => client.query(sql),
    });
    const databaseVersion = await postgrator.getDatabaseVersion();
    const maxVersion = await postgrator.getMaxVersion();
    if (databaseVersion > maxVersion) {
      throw new SetupError(
        `The database has schema version ${databaseVersion}, but this server supports up to ${maxVersion}. Update Homeroll.`,
      );
    }
    await postgrator.migrate();
  });
}
