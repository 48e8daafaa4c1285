import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { createTree } from '../support/archiveFixtures.js';
import { runCli } from '../support/cli.js';
import { insertTestPhoto } from '../support/fixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { seedPlaces } from '../support/places.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());
const { environment } = server;
await seedPlaces(server.db, { minPopulation: 10_000_000 });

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

test('verify-originals names a missing original and exits with 1', async () => {
  await insertTestPhoto(server.db, server.owner, {
    originalPath: 'originals/absent.jpg',
  });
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
