import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createSession } from '../../src/accounts/sessions.js';
import { hashToken } from '../../src/accounts/tokens.js';
import { assertApiError } from '../support/fixtures.js';
import { sendDuringPasswordChange } from '../support/passwordRace.js';
import { createApiClient, createTestServer } from '../support/testServer.js';

const PROXY_ADDRESS = '10.0.0.254';
const PASSWORD = 'café au lait';

const server = await createTestServer({
  environment: { TRUST_PROXY: `${PROXY_ADDRESS}, 192.168.0.0/24` },
});
after(() => server.close());
const { addUser, anonymous, app, db } = server;

function logIn(username, password, remoteAddress, headers) {
  return anonymous.post(
    '/auth/login',
    { username, password },
    { remoteAddress, headers },
  );
}

function refreshSession({ refreshToken }) {
  return anonymous.post('/auth/refresh', { refreshToken });
}

function getCurrentUser({ accessToken }) {
  return createApiClient(app, accessToken).get('/me');
}

async function addLockedOutUser(remoteAddress) {
  const user = await addUser({ password: PASSWORD });
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await logIn(user.username, 'wrong password', remoteAddress);
  }
  return user;
}

describe('login', async () => {
  const anna = await addUser({ username: 'Анна', password: PASSWORD });

  test('returns a session that authenticates requests', async () => {
    const session = (await logIn('анна', PASSWORD)).json();
    assert.equal((await getCurrentUser(session)).json().id, anna.id);
  });

  test('ignores the case of a username and the spaces around it', async () => {
    assert.equal((await logIn(' АННА ', PASSWORD)).statusCode, 200);
  });

  test('accepts a password typed with decomposed accents', async () => {
    const response = await logIn('анна', PASSWORD.normalize('NFD'));
    assert.equal(response.statusCode, 200);
  });

  test('refuses a wrong password', async () => {
    assertApiError(await logIn('анна', 'wrong'), 401, 'INVALID_CREDENTIALS');
  });

  test('refuses an unknown username with the same error', async () => {
    assertApiError(await logIn('nobody', PASSWORD), 401, 'INVALID_CREDENTIALS');
  });

  test('refuses a user who has no password', async () => {
    assertApiError(await logIn('owner', PASSWORD), 401, 'INVALID_CREDENTIALS');
  });
});

test('refuses a login whose password changes while it is verified', async () => {
  const user = await addUser({ password: PASSWORD });
  const response = await sendDuringPasswordChange(db, user.id, () =>
    logIn(user.username, PASSWORD),
  );
  assertApiError(response, 401, 'INVALID_CREDENTIALS');
});

describe('after 10 failed logins', async () => {
  const { username } = await addLockedOutUser('10.0.0.1');

  test('refuses even the right password from that address', async () => {
    const response = await logIn(username, PASSWORD, '10.0.0.1');
    assertApiError(response, 429, 'TOO_MANY_ATTEMPTS');
  });

  test('says when to retry', async () => {
    const response = await logIn(username, PASSWORD, '10.0.0.1');
    assert.ok(Number(response.headers['retry-after']) > 0);
  });

  test('accepts the user from another address', async () => {
    assert.equal((await logIn(username, PASSWORD, '10.0.0.2')).statusCode, 200);
  });

  test('refuses that address behind a trusted proxy', async () => {
    const headers = { 'x-forwarded-for': '10.0.0.1' };
    const response = await logIn(username, PASSWORD, PROXY_ADDRESS, headers);
    assertApiError(response, 429, 'TOO_MANY_ATTEMPTS');
  });

  test('ignores a forwarded address from an untrusted client', async () => {
    const headers = { 'x-forwarded-for': '10.0.0.2' };
    const response = await logIn(username, PASSWORD, '10.0.0.1', headers);
    assertApiError(response, 429, 'TOO_MANY_ATTEMPTS');
  });

  test('accepts the user again when the window has ended', async () => {
    await db.query('UPDATE throttles SET window_ends_at = now()');
    assert.equal((await logIn(username, PASSWORD, '10.0.0.1')).statusCode, 200);
  });
});

describe('refresh', () => {
  test('returns a working access token', async () => {
    const { session } = await addUser();
    const nextSession = (await refreshSession(session)).json();
    assert.equal((await getCurrentUser(nextSession)).statusCode, 200);
  });

  test('succeeds again when its response was lost', async () => {
    const { session } = await addUser();
    await refreshSession(session);
    assert.equal((await refreshSession(session)).statusCode, 200);
  });

  test('keeps the earlier of two responses to one token valid', async () => {
    const { session } = await addUser();
    const earlierSession = (await refreshSession(session)).json();
    await refreshSession(session);
    assert.equal((await refreshSession(earlierSession)).statusCode, 200);
  });

  test('refuses a token whose successor was used', async () => {
    const { session } = await addUser();
    await refreshSession((await refreshSession(session)).json());
    assertApiError(await refreshSession(session), 401, 'UNAUTHENTICATED');
  });

  test('refuses a token that was not used for a year', async () => {
    const { id, session } = await addUser();
    await db.query(
      "UPDATE sessions SET refreshed_at = now() - interval '1 year' WHERE user_id = $1",
      [id],
    );
    assertApiError(await refreshSession(session), 401, 'UNAUTHENTICATED');
  });

  test('keeps the tile URL', async () => {
    const { session } = await addUser();
    const expected = (await getCurrentUser(session)).json().tileUrlTemplate;
    const nextSession = (await refreshSession(session)).json();
    const { tileUrlTemplate } = (await getCurrentUser(nextSession)).json();
    assert.equal(tileUrlTemplate, expected);
  });
});

describe('a session', () => {
  test('is required by default', async () => {
    assertApiError(await anonymous.get('/albums'), 401, 'UNAUTHENTICATED');
  });

  test('refuses an expired access token', async () => {
    const user = await addUser();
    await db.query(
      `UPDATE session_tokens SET access_expires_at = now()
       WHERE access_token_hash = $1`,
      [hashToken(user.session.accessToken)],
    );
    assertApiError(await user.get('/me'), 401, 'UNAUTHENTICATED');
  });

  test('loses its access token on logout', async () => {
    const user = await addUser();
    await user.post('/auth/logout');
    assertApiError(await user.get('/me'), 401, 'UNAUTHENTICATED');
  });

  test('loses its refresh token on logout', async () => {
    const user = await addUser();
    await user.post('/auth/logout');
    assertApiError(await refreshSession(user.session), 401, 'UNAUTHENTICATED');
  });

  test('stops working when its user is deactivated', async () => {
    const user = await addUser();
    await db.query('UPDATE users SET is_active = false WHERE id = $1', [
      user.id,
    ]);
    assertApiError(await user.get('/me'), 401, 'UNAUTHENTICATED');
  });
});

describe('a password change', async () => {
  const user = await addUser({ password: PASSWORD });
  const otherSession = await createSession(db, user.id);
  const newPassword = 'a new password';
  await user.post('/me/password', { currentPassword: PASSWORD, newPassword });

  test('makes the new password valid', async () => {
    assert.equal((await logIn(user.username, newPassword)).statusCode, 200);
  });

  test('keeps the session that made it', async () => {
    assert.equal((await user.get('/me')).statusCode, 200);
  });

  test('ends the other sessions', async () => {
    assertApiError(await refreshSession(otherSession), 401, 'UNAUTHENTICATED');
  });

  test('needs the current password', async () => {
    const body = { currentPassword: PASSWORD, newPassword };
    assertApiError(
      await user.post('/me/password', body),
      400,
      'WRONG_PASSWORD',
    );
  });
});

test('refuses a password change that would overwrite a concurrent reset', async () => {
  const user = await addUser({ password: PASSWORD });
  const body = { currentPassword: PASSWORD, newPassword: 'a new password' };
  const response = await sendDuringPasswordChange(db, user.id, () =>
    user.post('/me/password', body),
  );
  assertApiError(response, 400, 'WRONG_PASSWORD');
});

test('GET /users gives no usernames or credentials', async () => {
  const { admin, member } = server;
  const { users } = (await member.get('/users')).json();
  assert.deepEqual(
    users.find(user => user.id === admin.id),
    { id: admin.id, displayName: 'Admin', isAdmin: true },
  );
});

test('GET /info identifies the server without a session', async () => {
  const { version, ...info } = (await anonymous.get('/info')).json();
  assert.deepEqual(info, {
    service: 'homeroll',
    siteName: 'Homeroll',
    ssoEnabled: false,
  });
});
