import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatBytes } from '../../src/admin/format.js';
import { getAddressHint } from '../../src/admin/libraryStatus.js';
import { enqueueJob, listJobs } from '../../src/jobs/queue.js';
import { insertTestPhoto } from '../support/fixtures.js';
import { signInAsAdministrator } from '../support/pageClient.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
const administrator = await signInAsAdministrator(server);
after(() => server.close());

test('shows the photos and storage of each member', async () => {
  await insertTestPhoto(server.db, server.owner, { sizeBytes: 1_000_000 });
  await insertTestPhoto(server.db, server.owner, { sizeBytes: 2_500_000 });

  const { body } = await administrator.get('/admin');

  assert.match(
    body,
    /Owner<\/strong>\s*<span class="muted">2 photos · 3\.5 MB/,
  );
});

test('counts a photo of two people once', async () => {
  const member = await server.addUser({ displayName: 'Sofia' });
  await insertTestPhoto(server.db, member, { people: ['Mum', 'Dad'] });

  const { body } = await administrator.get('/admin');

  assert.match(body, /Sofia<\/strong>\s*<span class="muted">1 photo · 1 kB/);
});

test('retries a failed job', async () => {
  const photoId = await insertTestPhoto(server.db, server.member);
  await enqueueJob(server.db, { taskName: 'transcodeVideo', photoId });
  await server.db.query(
    'SELECT FROM graphile_worker.permanently_fail_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );
  const [retryPath] = /\/admin\/jobs\/\d+\/retry/.exec(
    (await administrator.get('/admin')).body,
  );

  await administrator.submit(retryPath);

  const { jobs } = await listJobs(server.db, { limit: 1 });
  assert.equal(jobs[0].state, 'pending');
});

for (const [sizeBytes, expectedText] of [
  [0, '0 B'],
  [999_999, '1 MB'],
  [1_250_000_000_000, '1.3 TB'],
]) {
  test(`formats ${sizeBytes} bytes as ${expectedText}`, () => {
    assert.equal(formatBytes(sizeBytes), expectedText);
  });
}

for (const baseUrl of [
  'http://localhost:8080',
  'http://127.0.0.1:8080',
  'http://[::1]:8080',
  'http://nas.local',
]) {
  test(`asks for an IP address instead of ${baseUrl}`, () => {
    assert.match(getAddressHint(baseUrl), /IP address on your home network/);
  });
}
