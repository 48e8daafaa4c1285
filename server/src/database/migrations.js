import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { SetupError } from '../SetupError.js';
import { withTransaction } from './transaction.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

// Since PostgreSQL 15, only a database's owner may create tables by default.
export async function assertCanCreateTables(db) {
  const { rows } = await db.query(
    `SELECT quote_ident(current_user) AS role,
       quote_ident(current_database()) AS database
     WHERE NOT has_schema_privilege(current_schema(), 'CREATE')`,
  );
  if (rows.length > 0) {
    const [{ role, database }] = rows;
    throw new SetupError(
      `The role ${role} may not create tables in the database ${database}. In psql as postgres, run: ALTER DATABASE ${database} OWNER TO ${role};`,
    );
  }
}

/**
 * Applies all pending migrations up to `targetVersion`, or none. A lock
 * serializes concurrent callers.
 */
export function migrateDatabase(db, targetVersion = 'max') {
  return withTransaction(db, async client => {
    await client.query(
      "SELECT pg_advisory_xact_lock(hashtext('homeroll.migrations'))",
    );
    await assertCanCreateTables(client);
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
    await postgrator.migrate(targetVersion);
  });
}
