import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createTestServer } from '../support/testServer.js';

const CLI_PATH = fileURLToPath(
  new URL('../../src/cli/main.js', import.meta.url),
);

const server = await createTestServer();
after(() => server.close());

function runCli(commandArguments, input) {
  const execution = promisify(execFile)(
    process.execPath,
    [CLI_PATH, ...commandArguments],
    {
      env: { ...process.env, ...server.environment },
    },
  );
  execution.child.stdin.end(input);
  return execution;
}

async function getLoginStatus(username, password) {
  const response = await server.anonymous.post('/auth/login', {
    username,
    password,
  });
  return response.statusCode;
}

test('create-user adds a member who can sign in', async () => {
  await runCli(
    ['create-user', '--username', 'Mum', '--display-name', 'Mum'],
    'long password\r\n',
  );
  assert.equal(await getLoginStatus('mum', 'long password'), 200);
});

test('create-user fails with one line for a username that is taken', async () => {
  await assert.rejects(
    runCli(
      ['create-user', '--username', 'OWNER', '--display-name', 'O'],
      'long password',
    ),
    { code: 1, stderr: 'username "owner" is taken\n' },
  );
});

test('reset-password sets the password', async () => {
  await runCli(['reset-password', '--username', 'member'], 'new password');
  assert.equal(await getLoginStatus('member', 'new password'), 200);
});
