import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  ADMIN_PASSWORD,
  createPageClient,
  getRedirectPath,
  signInAsAdministrator,
} from '../support/pageClient.js';
import { sendDuringPasswordChange } from '../support/passwordRace.js';
import { createTestServer } from '../support/testServer.js';

const adminRoutes = [];
const server = await createTestServer({
  configureApp: app =>
    app.addHook('onRoute', ({ method, url }) => {
      if (url.startsWith('/admin') && url !== '/admin/setup') {
        adminRoutes.push({ method, url: url.replace(':id', '1') });
      }
    }),
});
const administrator = await signInAsAdministrator(server);
after(() => server.close());

function signIn(username, password) {
  return createPageClient(server.app).submit('/admin/sign-in', {
    username,
    password,
  });
}

async function assertSignedOut(client) {
  assert.equal(getRedirectPath(await client.get('/admin')), '/admin/sign-in');
}

test('redirects every page to sign-in without a session', async () => {
  const protectedRoutes = adminRoutes.filter(
    ({ url }) => !url.startsWith('/admin/sign-'),
  );

  const responses = await Promise.all(
    protectedRoutes.map(route => server.app.inject(route)),
  );

  assert.deepEqual(
    new Set(responses.map(getRedirectPath)),
    new Set(['/admin/sign-in']),
  );
});

test('refuses every form without a CSRF token', async () => {
  const formRoutes = adminRoutes.filter(({ method }) => method === 'POST');

  const responses = await Promise.all(
    formRoutes.map(({ url }) => administrator.post(url)),
  );

  assert.deepEqual(
    new Set(responses.map(({ statusCode }) => statusCode)),
    new Set([403]),
  );
});

test('refuses the CSRF token of another browser', async () => {
  const csrfToken = await createPageClient(server.app).getCsrfToken();

  const response = await administrator.post('/admin/site', {
    csrfToken,
    siteName: 'Changed',
  });

  assert.equal(response.statusCode, 403);
});

test('refuses a wrong password', async () => {
  const response = await signIn(administrator.user.username, 'wrong');

  assert.equal(response.statusCode, 401);
});

test('refuses a sign-in whose password changes while it is verified', async () => {
  const { id, username } = await server.addUser({
    isAdmin: true,
    password: ADMIN_PASSWORD,
  });

  const response = await sendDuringPasswordChange(server.db, id, () =>
    signIn(username, ADMIN_PASSWORD),
  );

  assert.equal(response.statusCode, 401);
});

test('refuses a member who is not an administrator', async () => {
  const { username } = await server.addUser({ password: ADMIN_PASSWORD });

  assert.equal((await signIn(username, ADMIN_PASSWORD)).statusCode, 403);
});

test('refuses the right password after 10 wrong ones', async () => {
  const { username } = await server.addUser({
    isAdmin: true,
    password: ADMIN_PASSWORD,
  });
  await Promise.all(
    Array.from({ length: 10 }, () => signIn(username, 'wrong')),
  );

  assert.equal((await signIn(username, ADMIN_PASSWORD)).statusCode, 429);
});

test('does not sign in the cookie from before sign-in', async () => {
  const client = createPageClient(server.app);
  await client.get('/admin/sign-in');
  const cookies = { ...client.cookies };
  await client.submit('/admin/sign-in', {
    username: administrator.user.username,
    password: ADMIN_PASSWORD,
  });

  const response = await server.app.inject({ url: '/admin', cookies });

  assert.equal(getRedirectPath(response), '/admin/sign-in');
});

test('ends the session on sign-out', async () => {
  const client = await signInAsAdministrator(server);

  await client.submit('/admin/sign-out');

  await assertSignedOut(client);
});

test('ends the session when it expires', async () => {
  const client = await signInAsAdministrator(server);

  await server.db.query(
    'UPDATE admin_sessions SET expires_at = now() WHERE user_id = $1',
    [client.user.id],
  );

  await assertSignedOut(client);
});

test('ends the session when the password changes in the app', async () => {
  const client = await signInAsAdministrator(server);

  await client.user.post('/me/password', {
    currentPassword: ADMIN_PASSWORD,
    newPassword: 'another password',
  });

  await assertSignedOut(client);
});

test('ends the session when the administrator flag is removed', async () => {
  const client = await signInAsAdministrator(server);
  const { id, username, displayName } = client.user;

  await administrator.submit(`/admin/members/${id}`, { username, displayName });

  await assertSignedOut(client);
});

test('does not restore the session on reactivation', async () => {
  const client = await signInAsAdministrator(server);

  await administrator.submit(`/admin/members/${client.user.id}/deactivate`);
  await administrator.submit(`/admin/members/${client.user.id}/reactivate`);

  await assertSignedOut(client);
});

test('keeps the session in which an administrator resets their own password', async () => {
  const client = await signInAsAdministrator(server);

  await client.submit(`/admin/members/${client.user.id}/password`, {
    password: 'another password',
  });

  assert.equal((await client.get('/admin')).statusCode, 200);
});
