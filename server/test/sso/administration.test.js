import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { listIdentities, recordIdentity } from '../../src/sso/identities.js';
import { getSsoSettings } from '../../src/sso/settings.js';
import { assertApiError } from '../support/fixtures.js';
import { signInAsAdministrator } from '../support/pageClient.js';
import { signInWithSso } from '../support/ssoClient.js';
import {
  createSsoServer,
  startUnreachableProvider,
} from '../support/ssoServer.js';
import { createApiClient } from '../support/testServer.js';

const server = await createSsoServer();
const { providerSettings } = server;
const administrator = await signInAsAdministrator(server);
after(() => server.close());
beforeEach(() => server.reset());

/** Signs in as an unknown identity and returns the path of its review page. */
async function requestApproval() {
  await signInWithSso(server, 'cousin');
  const [{ id }] = await listIdentities(server.db);
  return `/admin/sso/identities/${id}`;
}

async function testConnection(changes) {
  const response = await administrator.submit('/admin/sso/test', {
    ...providerSettings,
    ...changes,
  });
  return response.body;
}

test('lists an unknown identity with its name and email', async () => {
  await requestApproval();

  const { body } = await administrator.get('/admin/sso');

  assert.match(
    body.replaceAll('<wbr />', ''),
    /Waiting for approval.*Cousin Léa.*lea@family\.test/s,
  );
});

test('escapes the claims of an identity', async () => {
  await recordIdentity(server.db, {
    issuer: providerSettings.issuerUrl,
    subject: 'visitor',
    displayName: '<b>Mum</b>',
  });

  assert.match((await administrator.get('/admin/sso')).body, /&lt;b&gt;Mum/);
});

test('approves an identity as a new member', async () => {
  await administrator.submit(`${await requestApproval()}/approve`, {
    displayName: 'Léa',
    username: 'lea',
  });

  const { accessToken } = (await signInWithSso(server, 'cousin')).json();

  const user = (
    await createApiClient(server.app, accessToken).get('/me')
  ).json();
  assert.deepEqual([user.displayName, user.isAdmin], ['Léa', false]);
});

test('leaves an identity pending when the username is taken', async () => {
  await administrator.submit(`${await requestApproval()}/approve`, {
    displayName: 'Léa',
    username: 'owner',
  });

  assertApiError(
    await signInWithSso(server, 'cousin'),
    403,
    'SSO_APPROVAL_PENDING',
  );
});

test('links an identity to a member', async () => {
  await administrator.submit(`${await requestApproval()}/link`, {
    userId: server.member.id,
  });

  const response = await signInWithSso(server, 'cousin');

  assert.equal(response.json().userId, server.member.id);
});

test('denies a rejected identity', async () => {
  await administrator.submit(`${await requestApproval()}/reject`);

  assertApiError(
    await signInWithSso(server, 'cousin'),
    403,
    'SSO_ACCESS_DENIED',
  );
});

test('refuses a second review of an identity', async () => {
  const identityPath = await requestApproval();
  await administrator.submit(`${identityPath}/reject`);

  const response = await administrator.submit(`${identityPath}/link`, {
    userId: server.member.id,
  });

  assert.equal(response.statusCode, 404);
});

test('ends the sessions of a member whose identity is unlinked', async () => {
  const member = await server.addUser();
  const identityPath = await requestApproval();
  await administrator.submit(`${identityPath}/link`, { userId: member.id });

  await administrator.submit(`${identityPath}/remove`);

  assert.equal((await member.get('/me')).statusCode, 401);
});

test('passes the connection test with the right settings', async () => {
  assert.match(await testConnection(), /Connection works/);
});

test('reports a wrong clientSecret in the connection test', async () => {
  assert.match(
    await testConnection({ clientSecret: 'wrong' }),
    /refused this client/,
  );
});

test('reports an unreachable provider in the connection test', async t => {
  const issuerUrl = await startUnreachableProvider(t);

  assert.match(await testConnection({ issuerUrl }), /reach the provider/);
});

test('reports an issuerUrl without discovery in the connection test', async () => {
  const issuerUrl = `${providerSettings.issuerUrl}/other`;

  assert.match(await testConnection({ issuerUrl }), /No OpenID provider/);
});

test('reports a different issuer in the connection test', async () => {
  const issuerUrl = providerSettings.issuerUrl.replace(
    '127.0.0.1',
    'localhost',
  );

  assert.match(await testConnection({ issuerUrl }), /different issuer/);
});

test('never shows the saved clientSecret', async () => {
  const { body } = await administrator.get('/admin/sso');

  assert.ok(!body.includes(providerSettings.clientSecret));
});

test('keeps the saved clientSecret when the field is empty', async () => {
  await administrator.submit('/admin/sso', {
    ...providerSettings,
    clientSecret: '',
  });

  assert.deepEqual(await getSsoSettings(server.db), {
    ...providerSettings,
    isEnabled: false,
  });
});

test('requires clientSecret for another issuerUrl', async () => {
  const response = await administrator.submit('/admin/sso', {
    ...providerSettings,
    issuerUrl: `${providerSettings.issuerUrl}/other`,
    clientSecret: '',
  });

  assert.match(response.body, /Enter the secret for this provider/);
});

test('refuses a plain HTTP issuerUrl on a host that is not in LOOPBACK_HOSTNAMES', async () => {
  const response = await administrator.submit('/admin/sso', {
    ...providerSettings,
    issuerUrl: 'http://127.0.0.2',
  });

  assert.match(response.body, /starts with https/);
});
