import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { parseConfig } from '../../src/config.js';
import { closeContext, openContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { assertProgramsInstalled } from '../../src/requiredPrograms.js';
import { getDatabaseUrl } from '../support/databases.js';
import { createTestLibrary } from '../support/testServer.js';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

async function openAndCloseContext(environment) {
  await closeContext(await openContext(parseConfig(environment)));
}

async function createLibraryEnvironment(t) {
  const { environment, remove } = await createTestLibrary();
  t.after(remove);
  return environment;
}

describe('start-up', () => {
  test('succeeds for two processes that start a new library at once', async t => {
    const environment = await createLibraryEnvironment(t);
    await assert.doesNotReject(
      Promise.all([
        openAndCloseContext(environment),
        openAndCloseContext(environment),
      ]),
    );
  });

  test('refuses the empty mount point of an absent disk', async t => {
    const environment = await createLibraryEnvironment(t);
    await openAndCloseContext(environment);
    const DATA_DIR = path.join(environment.DATA_DIR, 'mount-point');
    await mkdir(DATA_DIR);
    await assert.rejects(
      openAndCloseContext({ ...environment, DATA_DIR }),
      /Mount its disk/,
    );
  });

  test("refuses another library's directory", async t => {
    const [first, second] = [
      await createLibraryEnvironment(t),
      await createLibraryEnvironment(t),
    ];
    await openAndCloseContext(first);
    await assert.rejects(
      openAndCloseContext({ ...second, DATA_DIR: first.DATA_DIR }),
      /not in this database/,
    );
  });

  test('says what to do when the database does not exist', async () => {
    await assert.rejects(
      openAndCloseContext({ DATABASE_URL: getDatabaseUrl('homeroll_absent') }),
      /^SetupError: Cannot connect to PostgreSQL .* Create it with createdb/,
    );
  });

  test('says what to do when the role may not create tables', async t => {
    const { DATABASE_URL: connectionString } =
      await createLibraryEnvironment(t);
    const db = new pg.Pool({ connectionString, max: 1 });
    // Unlike the test's own role, pg_database_owner is never a superuser.
    await db.query(
      `REVOKE CREATE ON SCHEMA public FROM PUBLIC, pg_database_owner;
       SET ROLE pg_database_owner`,
    );
    await assert.rejects(
      migrateDatabase(db).finally(() => db.end()),
      /ALTER DATABASE \w+ OWNER TO/,
    );
  });

  test('says what to do when ffmpeg is missing', async t => {
    const { PATH } = process.env;
    t.after(() => Object.assign(process.env, { PATH }));
    process.env.PATH = '';
    await assert.rejects(assertProgramsInstalled(), /Install ffmpeg/);
  });
});

test('the server exits with status 0 on SIGTERM', async t => {
  const environment = await createLibraryEnvironment(t);
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, ...environment },
  });
  // The setup link is the first output, and follows listening.
  child.stdout.once('data', () => child.kill('SIGTERM'));
  const [exitCode] = await once(child, 'exit');
  assert.equal(exitCode, 0);
});
