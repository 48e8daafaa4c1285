import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { signInAsAdministrator } from '../support/pageClient.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
const administrator = await signInAsAdministrator(server);
after(() => server.close());

test('saves the site name', async () => {
  await administrator.submit('/admin/site', { siteName: ' The  Smiths ' });

  assert.equal(
    (await server.anonymous.get('/info')).json().siteName,
    'The Smiths',
  );
});

test('escapes the site name', async () => {
  await administrator.submit('/admin/site', { siteName: '<i>Ours</i>' });

  assert.match((await administrator.get('/admin')).body, /&lt;i&gt;Ours/);
});

for (const [siteName, isLong] of [
  ['The Smiths’ photos', false],
  ['Featherstonehaugh', true],
  ['The photos of the Smiths and of the Joneses', true],
]) {
  test(`sets "${siteName}" in the ${isLong ? 'smaller' : 'regular'} style`, async () => {
    await administrator.submit('/admin/site', { siteName });

    const { body } = await administrator.get('/admin/site');

    assert.equal(body.includes(`long">${siteName}`), isLong);
  });
}

test('refuses to enable SSO without PUBLIC_URL', async () => {
  const response = await administrator.submit('/admin/sso', {
    issuerUrl: 'http://127.0.0.1:1',
    clientId: 'homeroll',
    clientSecret: 'secret',
    isEnabled: 'on',
  });

  assert.match(response.body, /PUBLIC_URL isn’t set/);
});

test('answers an unknown page with an HTML 404', async () => {
  const response = await administrator.get('/admin/unknown');

  assert.equal(response.statusCode, 404);
  assert.match(response.body, /<h1>Nothing here/);
});

test('refuses a form over 16 kB', async () => {
  const response = await administrator.submit('/admin/site', {
    siteName: 'a'.repeat(16_384),
  });

  assert.equal(response.statusCode, 413);
});

test('saves or refuses any text as the names of a member', async () => {
  const { id } = await server.addUser();
  const csrfToken = await administrator.getCsrfToken();
  const text = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom('\0', '"', '&', '%'),
    ),
  });

  await fc.assert(
    fc.asyncProperty(text, text, async (username, displayName) => {
      const { statusCode } = await administrator.post(`/admin/members/${id}`, {
        csrfToken,
        username,
        displayName,
      });
      return statusCode === 303 || statusCode === 400;
    }),
    { seed: 1, numRuns: 30 },
  );
});

for (const url of ['/admin', '/admin/unknown']) {
  test(`sends the security headers for ${url}`, async () => {
    const { headers } = await administrator.get(url);

    assert.match(
      headers['content-security-policy'],
      /^default-src 'none';.* script-src 'self';/,
    );
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['x-robots-tag'], 'noindex, nofollow');
    assert.equal(headers['cache-control'], 'no-store');
  });
}

test('builds the stylesheet from the light and dark design tokens', async () => {
  const { body } = await server.app.inject('/assets/web/styles.css');

  assert.match(
    body,
    /--color-text-muted: #5C5C5C;.*dark.*--color-text-muted: #ABABAB;/s,
  );
});

test('answers 304 for an unchanged asset', async () => {
  const url = '/assets/web/icon.svg';
  const { etag } = (await server.app.inject(url)).headers;

  const response = await server.app.inject({
    url,
    headers: { 'if-none-match': etag },
  });

  assert.equal(response.statusCode, 304);
});

test('serves no unregistered asset', async () => {
  assert.equal(
    (await server.app.inject('/assets/web/constructor')).statusCode,
    404,
  );
});
