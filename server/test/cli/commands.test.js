import assert from 'node:assert/strict';
import { once } from 'node:events';
import { chown } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import runRestore from '../../src/cli/restore.js';
import { getLibraryId } from '../../src/settings/queries.js';
import { createTree } from '../support/archiveFixtures.js';
import { createEmptyContext } from '../support/backupFixtures.js';
import { runCli } from '../support/cli.js';
import { insertTestPhoto } from '../support/fixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { seedPlaces } from '../support/places.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());
const { environment } = server;
await seedPlaces(server.db, { minPopulation: 10_000_000 });

async function getLoginStatus(username, password) {
  const response = await server.anonymous.post('/auth/login', {
    username,
    password,
  });
  return response.statusCode;
}

test('create-user adds a member who can sign in', async () => {
  await runCli(
    environment,
    ['create-user', '--username', 'Mum', '--display-name', 'Mum'],
    { input: 'long password\r\n' },
  );
  assert.equal(await getLoginStatus('mum', 'long password'), 200);
});

test('create-user fails with one line for a username that is taken', async () => {
  await assert.rejects(
    runCli(
      environment,
      ['create-user', '--username', 'OWNER', '--display-name', 'O'],
      { input: 'long password' },
    ),
    { code: 1, stderr: 'username "owner" is taken\n' },
  );
});

test('reset-password sets the password', async () => {
  await runCli(environment, ['reset-password', '--username', 'member'], {
    input: 'new password',
  });
  assert.equal(await getLoginStatus('member', 'new password'), 200);
});

test('import reads a directory relative to where npm ran, and prints a summary', async () => {
  const INIT_CWD = await createTree({
    'Coast/a.jpg': createJpeg(),
    'Coast/Thumbs.db': 'cache',
  });
  const { stdout } = await runCli({ ...environment, INIT_CWD }, [
    'import',
    'Coast',
    '--username',
    'owner',
  ]);
  assert.deepEqual(stdout.split('\n'), [
    'New albums:',
    '  Coast',
    'Skipped:',
    '  Thumbs.db: Hidden, system or cache data',
    'Added 1 file and 1 album; 0 duplicates, 1 skipped.',
    '',
  ]);
});

test('import refuses --audience members with an empty list of members', async () => {
  await assert.rejects(
    runCli(environment, [
      'import',
      await createTree(),
      '--username=owner',
      '--audience=members',
      '--members=',
    ]),
    { code: 1, stderr: /--audience members and --members go together/ },
  );
});

test('export prints what it wrote', async () => {
  const directory = await createTree();
  const { stdout } = await runCli(environment, [
    'export',
    directory,
    '--username=outsider',
  ]);
  assert.equal(stdout, `Exported 0 albums and 0 files to ${directory}.\n`);
});

test('restore loads the directory that backup wrote', async () => {
  const directory = await createTree();
  const { config, db } = await createEmptyContext();
  await runCli(environment, ['backup', directory]);
  await runCli(
    {
      DATABASE_URL: config.databaseUrl,
      DATA_DIR: path.join(config.dataDirectory, 'new'),
    },
    ['restore', directory],
  );
  assert.equal(await getLibraryId(db), await getLibraryId(server.db));
});

test('verify-originals names a missing original and exits with 1', async t => {
  const photoId = await insertTestPhoto(server.db, server.owner, {
    originalPath: 'originals/absent.jpg',
  });
  t.after(() => server.owner.delete(`/photos/${photoId}`));
  await assert.rejects(runCli(environment, ['verify-originals']), {
    code: 1,
    stdout: /originals\/absent\.jpg: missing/,
  });
});

test('run-worker runs until SIGTERM, then exits with 0', async () => {
  const execution = runCli({ ...environment, LOG_LEVEL: 'info' }, [
    'run-worker',
  ]);
  await once(execution.child.stdout, 'data');
  execution.child.kill('SIGTERM');
  assert.match((await execution).stdout, /Running jobs/);
});

test("restore refuses root in another user's DATA_DIR", async t => {
  const dataDirectory = await createTree();
  await chown(dataDirectory, process.getuid() || 1000, -1);
  t.mock.method(process, 'getuid', () => 0);
  await assert.rejects(
    runRestore({ config: { dataDirectory } }, await createTree()),
    /sudo -u '#\d+'/,
  );
});
