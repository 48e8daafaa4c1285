import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../../src/SetupError.js';

// Debian's packages put the socket in /var/run/postgresql, Homebrew's in /tmp.
const SOCKET_DIRECTORY =
  process.platform === 'darwin' ? '/tmp' : '/var/run/postgresql';

function getMaintenanceUrl() {
  const parameters = new URLSearchParams({
    host: SOCKET_DIRECTORY,
    user: userInfo().username,
  });
  return process.env.DATABASE_URL || `postgresql:///postgres?${parameters}`;
}

/**
 * Returns the URL of `databaseName` on the server in DATABASE_URL, or else on
 * the local server as the operating system's user.
 */
export function getDatabaseUrl(databaseName) {
  const url = new URL(getMaintenanceUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `callback(client)` on a connection that can create databases. */
export async function withMaintenanceClient(callback) {
  const client = new pg.Client(getMaintenanceUrl());
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it and give your user a role (sudo -u postgres createuser --createdb "$USER"), or set DATABASE_URL.`,
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client, databaseName) {
  const { rowCount } = await client.query(
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  return rowCount > 0;
}

export async function createDatabase(
  client,
  databaseName,
  template = 'template0',
) {
  await client.query(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(client, databaseName) {
  // WITH (FORCE) would fail for a role that may not signal an autovacuum worker.
  await client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [databaseName],
  );
  await client.query(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`,
  );
}
