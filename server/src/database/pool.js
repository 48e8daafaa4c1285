import pg from 'pg';
import { SetupError } from '../SetupError.js';
import { isDatabaseUnavailable } from './errors.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

const SESSION_SETTINGS = [
  // The type parsers below read this format.
  'DateStyle=ISO',
  // JIT compilation takes longer than any of this server's queries.
  'jit=off',
  // The default of 4 assumes uncached indexes on a rotating disk, and so favours
  // scans of the photos table.
  'random_page_cost=1.1',
];

function createTypeParsers() {
  const { DATE, INT8, TIMESTAMP } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  // A Date would shift these zoneless values to the process's time zone.
  types.setTypeParser(DATE, text => text);
  types.setTypeParser(TIMESTAMP, text => text.replace(' ', 'T'));
  types.setTypeParser(INT8, Number);
  return types;
}

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
    types: createTypeParsers(),
  });
  // An 'error' event without a listener ends the process. The pool emits it for
  // idle clients, and a checked-out client emits it itself.
  pool.on('error', error => logger.debug({ err: error }, 'Idle client closed'));
  pool.on('connect', client => {
    client.on('error', error => {
      logger.warn({ err: error }, 'PostgreSQL connection lost');
    });
  });
  return pool;
}

function getConnectionAdvice(error) {
  if (isDatabaseUnavailable(error)) {
    return 'Start PostgreSQL, and check the host and port in DATABASE_URL';
  }
  return error.code === UNKNOWN_DATABASE_SQLSTATE
    ? 'Create it with createdb --owner, or correct DATABASE_URL'
    : 'Check the user and password in DATABASE_URL';
}

export async function assertDatabaseReachable(db) {
  try {
    await db.query('SELECT 1');
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). ${getConnectionAdvice(error)}.`,
    );
  }
}
