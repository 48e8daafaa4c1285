import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { printSetupLink } from '../../src/admin/setupLink.js';
import { ADMIN_PASSWORD, createPageClient } from '../support/pageClient.js';
import { createTestServer } from '../support/testServer.js';

const SERVER_URL = 'http://127.0.0.1:8080';
const FIELDS = {
  siteName: 'Our Photos',
  displayName: 'Mum',
  username: 'mum',
  password: ADMIN_PASSWORD,
};

const server = await createTestServer();
after(() => server.close());
beforeEach(() =>
  server.db.query('DELETE FROM users; DELETE FROM setup_tokens'),
);

/** Returns the path of the link that start-up prints, if it prints one. */
async function captureSetupPath(t) {
  const log = t.mock.method(console, 'log', () => {});
  await printSetupLink(server.context, SERVER_URL);
  log.mock.restore();
  return log.mock.calls[0]?.arguments[0].split(SERVER_URL)[1].trim();
}

function submitSetupForm(setupPath, changes) {
  return createPageClient(server.app).post(setupPath, {
    ...FIELDS,
    ...changes,
  });
}

test('creates the administrator and signs them in', async t => {
  const client = createPageClient(server.app);

  await client.post(await captureSetupPath(t), FIELDS);

  assert.match(
    (await client.get('/admin')).body,
    /Our Photos.*Storage by member.*Mum/s,
  );
});

for (const setupPath of ['/admin/setup', '/admin/setup?token=guess']) {
  test(`refuses ${setupPath}`, async t => {
    await captureSetupPath(t);

    assert.equal((await submitSetupForm(setupPath)).statusCode, 404);
  });
}

test('refuses a link that was used', async t => {
  const setupPath = await captureSetupPath(t);
  await submitSetupForm(setupPath);

  assert.equal(
    (await submitSetupForm(setupPath, { username: 'dad' })).statusCode,
    404,
  );
});

test('refuses a link once an administrator was created another way', async t => {
  const setupPath = await captureSetupPath(t);
  await server.addUser({ isAdmin: true, password: ADMIN_PASSWORD });

  assert.equal((await submitSetupForm(setupPath)).statusCode, 404);
});

test('creates one administrator from concurrent submissions', async t => {
  const setupPath = await captureSetupPath(t);

  await Promise.all([
    submitSetupForm(setupPath),
    submitSetupForm(setupPath, { username: 'dad' }),
  ]);

  assert.equal((await server.db.query('SELECT FROM users')).rowCount, 1);
});

test('keeps the link valid after an invalid submission', async t => {
  const setupPath = await captureSetupPath(t);
  await submitSetupForm(setupPath, { password: 'short' });

  assert.equal((await submitSetupForm(setupPath)).statusCode, 303);
});

test('prints no link when an administrator exists', async t => {
  await server.addUser({ isAdmin: true, password: ADMIN_PASSWORD });

  assert.equal(await captureSetupPath(t), undefined);
});

test('mentions the setup link instead of the sign-in form', async () => {
  const { body } = await createPageClient(server.app).get('/admin/sign-in');

  assert.match(body, /Open the setup link/);
});
