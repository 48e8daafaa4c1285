import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import pg from 'pg';
import { PLACE_TABLES } from '../../geo/placeImport.js';
import { assertPostgresToolInstalled } from '../../requiredPrograms.js';
import { SetupError } from '../../SetupError.js';

// The first start refills the place tables. An upload's bytes are not backed
// up. A restored session would revive a sign-in that has since been ended.
const TABLES_WITHOUT_DATA = [
  ...PLACE_TABLES,
  'uploads',
  'sessions',
  'session_tokens',
  'admin_sessions',
  'throttles',
];

// A dump must restore under another role, and on another server.
const PORTABILITY_ARGUMENTS = [
  '--no-owner',
  '--no-privileges',
  '--no-comments',
];

const USERINFO_PASSWORD_PATTERN = /^([^/]*\/\/[^/:]*):[^/]*@/;
const PASSWORD_PARAMETER_PATTERN = /(?<=[?&])password=[^&]*&?/g;

/** Every user of the machine can read a process's arguments. */
export function removePassword(databaseUrl) {
  return databaseUrl
    .replace(USERINFO_PASSWORD_PATTERN, '$1@')
    .replace(PASSWORD_PARAMETER_PATTERN, '');
}

async function runTool({ databaseUrl }, program, toolArguments) {
  await assertPostgresToolInstalled(program);
  const { password } = new pg.Client(databaseUrl);
  try {
    await promisify(execFile)(
      program,
      [
        `--dbname=${removePassword(databaseUrl)}`,
        '--no-password',
        ...PORTABILITY_ARGUMENTS,
        ...toolArguments,
      ],
      { env: { ...process.env, PGPASSWORD: password ?? undefined } },
    );
  } catch (error) {
    const cause = error.stderr?.trim() || error.signal || error.code;
    throw new SetupError(
      `${program} failed (${cause}). It must be at least as new as the PostgreSQL server, and the role in DATABASE_URL must own the database.`,
    );
  }
}

/** Dumps the database as the transaction that exported `snapshotId` sees it. */
export function dumpDatabase(config, snapshotId, dumpPath) {
  return runTool(config, 'pg_dump', [
    '--format=custom',
    `--snapshot=${snapshotId}`,
    '--exclude-schema=graphile_worker',
    ...TABLES_WITHOUT_DATA.map(table => `--exclude-table-data=${table}`),
    `--file=${dumpPath}`,
  ]);
}

/** Loads all of the dump, or none of it. */
export function loadDatabase(config, dumpPath) {
  return runTool(config, 'pg_restore', ['--single-transaction', dumpPath]);
}
