import { createHash, randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../../src/database/migrations.js';
import { createPool } from '../../src/database/pool.js';
import { installJobSchema } from '../../src/jobs/queue.js';
import { createLogger } from '../../src/logger.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  withMaintenanceClient,
} from './databases.js';

const TEMPLATE_PREFIX = 'homeroll_template_';
const UNFINISHED_TEMPLATE = `${TEMPLATE_PREFIX}unfinished`;

async function getTemplateName() {
  const hash = createHash('sha256');
  for (const fileName of (await readdir(MIGRATIONS_DIRECTORY)).sort()) {
    hash.update(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return TEMPLATE_PREFIX + hash.digest('hex').slice(0, 16);
}

async function replaceTemplates(client, templateName) {
  const { rows } = await client.query(
    `SELECT datname FROM pg_database
     WHERE starts_with(datname, $1) AND datdba = current_user::regrole`,
    [TEMPLATE_PREFIX],
  );
  for (const { datname } of rows) {
    await dropDatabase(client, datname);
  }

  // The final name appears only after every migration has succeeded.
  await createDatabase(client, UNFINISHED_TEMPLATE);
  const logger = createLogger({ logLevel: 'error' });
  const db = createPool(getDatabaseUrl(UNFINISHED_TEMPLATE), logger);
  try {
    await migrateDatabase(db);
    await installJobSchema({ db, logger });
  } finally {
    await db.end();
  }
  await client.query(
    `ALTER DATABASE ${UNFINISHED_TEMPLATE} RENAME TO ${templateName}`,
  );
}

/** Returns `{ databaseUrl, drop }` for a new, migrated database. */
export async function createTestDatabase() {
  const databaseName = `homeroll_test_${randomBytes(8).toString('hex')}`;
  await withMaintenanceClient(async client => {
    // Test files run in parallel processes. Disconnecting releases the lock.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [
      TEMPLATE_PREFIX,
    ]);
    const templateName = await getTemplateName();
    if (!(await hasDatabase(client, templateName))) {
      await replaceTemplates(client, templateName);
    }
    await createDatabase(client, databaseName, templateName);
    await client.query(
      `ALTER DATABASE ${databaseName} SET synchronous_commit = off`,
    );
  });
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    drop: () =>
      withMaintenanceClient(client => dropDatabase(client, databaseName)),
  };
}
