import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runCli } from '../support/cli.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());

async function getLoginStatus(username, password) {
  const response = await server.anonymous.post('/auth/login', {
    username,
    password,
  });
  return response.statusCode;
}

test('create-user adds a member who can sign in', async () => {
  await runCli(
    server.environment,
    ['create-user', '--username', 'Mum', '--display-name', 'Mum'],
    { input: 'long password\r\n' },
  );
  assert.equal(await getLoginStatus('mum', 'long password'), 200);
});

test('create-user fails with one line for a username that is taken', async () => {
  await assert.rejects(
    runCli(
      server.environment,
      ['create-user', '--username', 'OWNER', '--display-name', 'O'],
      { input: 'long password' },
    ),
    { code: 1, stderr: 'username "owner" is taken\n' },
  );
});

test('reset-password sets the password', async () => {
  await runCli(server.environment, ['reset-password', '--username', 'member'], {
    input: 'new password',
  });
  assert.equal(await getLoginStatus('member', 'new password'), 200);
});
