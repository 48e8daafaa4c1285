import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { createToken } from '../../src/accounts/tokens.js';
import { setMemberActive } from '../../src/admin/members.js';
import {
  countPendingIdentities,
  linkIdentity,
  recordIdentity,
} from '../../src/sso/identities.js';
import { assertApiError } from '../support/fixtures.js';
import { ADMIN_PASSWORD } from '../support/pageClient.js';
import {
  APP_STATE,
  getRedirectParameters,
  obtainCode,
  requestAuthorization,
  requestCallback,
  signInAtProvider,
  signInWithSso,
} from '../support/ssoClient.js';
import {
  createSsoServer,
  startUnreachableProvider,
} from '../support/ssoServer.js';
import { createApiClient } from '../support/testServer.js';

const server = await createSsoServer();
const issuer = server.providerSettings.issuerUrl;
after(() => server.close());
beforeEach(async () => {
  await server.reset();
  await linkIdentity(server.db, {
    issuer,
    subject: 'mum',
    userId: server.member.id,
  });
});

function requestToken(body) {
  return server.anonymous.post('/auth/sso/token', body);
}

async function getCallbackUrlFor(subject) {
  const { response } = await requestAuthorization(server);
  return signInAtProvider(response.headers.location, subject);
}

test('signs a linked identity in as its member', async () => {
  const { accessToken } = (await signInWithSso(server, 'mum')).json();

  const response = await createApiClient(server.app, accessToken).get('/me');

  assert.equal(response.json().id, server.member.id);
});

test('reports ssoEnabled in /info', async () => {
  assert.equal((await server.anonymous.get('/info')).json().ssoEnabled, true);
});

test('gives the provider an HTTPS callback with the path prefix', async () => {
  const { origin, pathname } = await getCallbackUrlFor('mum');

  assert.equal(
    origin + pathname,
    'https://family.test/photos/api/v1/auth/sso/callback',
  );
});

test('returns to the app with a code and the app state', async () => {
  const response = await requestCallback(
    server,
    await getCallbackUrlFor('mum'),
  );

  assert.match(
    response.headers.location,
    /^org\.homeroll\.app:\/sso\?code=[\w-]{43}&state=state-from-the-app$/,
  );
});

for (const parameters of [
  { redirect_uri: 'https://other.test/sso' },
  { redirect_uri: 'org.homeroll.app:/sso/other' },
  { client_id: 'other-app' },
  { code_challenge: '' },
  { code_challenge_method: 'plain' },
]) {
  test(`refuses to authorize with ${JSON.stringify(parameters)}`, async () => {
    const { response } = await requestAuthorization(server, parameters);

    assertApiError(response, 400, 'INVALID_INPUT');
  });
}

test('refuses a code that was used', async () => {
  const body = await obtainCode(server, 'mum');
  await requestToken(body);

  assertApiError(await requestToken(body), 400, 'SSO_CODE_INVALID');
});

test('refuses a code with another codeVerifier', async () => {
  const { code } = await obtainCode(server, 'mum');

  assertApiError(
    await requestToken({ code, codeVerifier: createToken() }),
    400,
    'SSO_CODE_INVALID',
  );
});

test('refuses an expired code', async () => {
  const body = await obtainCode(server, 'mum');
  await server.db.query(
    'UPDATE sso_authorization_codes SET expires_at = now()',
  );

  assertApiError(await requestToken(body), 400, 'SSO_CODE_INVALID');
});

test('shows an error page for a repeated callback', async () => {
  const callbackUrl = await getCallbackUrlFor('mum');
  await requestCallback(server, callbackUrl);

  const response = await requestCallback(server, callbackUrl);

  assert.equal(response.statusCode, 400);
  assert.match(response.body, /Sign-in expired/);
});

test('gives no session to an unknown identity with the username of a member', async () => {
  await server.addUser({ username: 'lea' });

  assertApiError(
    await signInWithSso(server, 'cousin'),
    403,
    'SSO_APPROVAL_PENDING',
  );
});

test('does not match the same subject at another issuer', async () => {
  await linkIdentity(server.db, {
    issuer: `${issuer}/other`,
    subject: 'dad',
    userId: server.owner.id,
  });

  assertApiError(
    await signInWithSso(server, 'dad'),
    403,
    'SSO_APPROVAL_PENDING',
  );
});

test('denies the identity of a deactivated member', async () => {
  await server.addUser({ isAdmin: true, password: ADMIN_PASSWORD });
  const { id: userId } = await server.addUser();
  await linkIdentity(server.db, { issuer, subject: 'dad', userId });
  await setMemberActive(server.db, userId, false);

  assertApiError(await signInWithSso(server, 'dad'), 403, 'SSO_ACCESS_DENIED');
});

test('returns access_denied when the user denies at the provider', async () => {
  const response = await requestCallback(server, await getCallbackUrlFor());

  assert.deepEqual(getRedirectParameters(response), {
    error: 'access_denied',
    state: APP_STATE,
  });
});

test('returns temporarily_unavailable for an unreachable provider', async t => {
  await server.saveSettings({ issuerUrl: await startUnreachableProvider(t) });

  const { response } = await requestAuthorization(server);

  assert.equal(
    getRedirectParameters(response).error,
    'temporarily_unavailable',
  );
});

test('returns server_error when the provider refuses clientSecret', async () => {
  await server.saveSettings({ clientSecret: 'wrong' });

  const response = await requestCallback(
    server,
    await getCallbackUrlFor('mum'),
  );

  assert.equal(getRedirectParameters(response).error, 'server_error');
});

test('returns server_error while SSO is disabled', async () => {
  await server.saveSettings({ isEnabled: false });

  const { response } = await requestAuthorization(server);

  assert.equal(getRedirectParameters(response).error, 'server_error');
});

test('returns temporarily_unavailable after 60 attempts from one address', async () => {
  await requestAuthorization(server);
  await server.db.query('UPDATE throttles SET attempt_count = 60');

  const { response } = await requestAuthorization(server);

  assert.equal(
    getRedirectParameters(response).error,
    'temporarily_unavailable',
  );
});

test('keeps at most 50 pending identities', async () => {
  for (let index = 0; index <= 50; index += 1) {
    await recordIdentity(server.db, { issuer, subject: `visitor-${index}` });
  }

  assert.equal(await countPendingIdentities(server.db), 50);
});
