import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { buildApp } from '../../src/app.js';
import { closeContext, createContext } from '../../src/context.js';
import { createLogger } from '../../src/logger.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { assertApiError } from '../support/fixtures.js';
import { signInAsAdministrator } from '../support/pageClient.js';
import { createApiClient, createTestServer } from '../support/testServer.js';

const logLines = [];
const logger = createLogger(
  { logLevel: 'debug' },
  { write: line => logLines.push(line) },
);

const server = await createTestServer({
  logger,
  configureApp(app) {
    app.get('/api/v1/failure/:token', ({ query }) => {
      throw Object.assign(new Error('failed in /srv/secret'), query);
    });
  },
});
after(() => server.close());
const { anonymous, owner } = server;

function postRaw(body, contentType = 'application/json') {
  return owner.post('/albums', body, {
    headers: { 'content-type': contentType },
  });
}

describe('the error format covers', () => {
  test('an unknown route', async () => {
    assertApiError(await owner.get('/nothing'), 404, 'NOT_FOUND');
  });

  test('a malformed URL', async () => {
    assertApiError(await owner.get('/albums/%E0%A4%A'), 400, 'INVALID_INPUT');
  });

  test('malformed JSON', async () => {
    assertApiError(await postRaw('{"title":'), 400, 'INVALID_INPUT');
  });

  test('an unsupported content type', async () => {
    assertApiError(
      await postRaw('<a/>', 'text/xml'),
      415,
      'UNSUPPORTED_MEDIA_TYPE',
    );
  });

  test('a body over the limit', async () => {
    assertApiError(
      await postRaw(' '.repeat(300_000)),
      413,
      'REQUEST_TOO_LARGE',
    );
  });

  test('a full disk', async () => {
    assertApiError(
      await anonymous.get('/failure/a?code=ENOSPC'),
      507,
      'STORAGE_FULL',
    );
  });
});

test('an unknown path outside the API gets a page', async () => {
  const response = await server.app.inject('/albums/coast');
  assert.equal(response.statusCode, 404);
  assert.match(response.body, /<h1[^>]*>Nothing here/);
});

test('text with a lone surrogate is invalid input', async () => {
  const stops = [{ name: '\ud800', lat: 0, lon: 0 }];
  const response = await owner.post('/albums', {
    title: 'Coast',
    journey: { stops, legModes: [] },
  });
  assertApiError(response, 400, 'INVALID_INPUT');
});

test('a malformed Host header is invalid input', async () => {
  const { cookies } = await signInAsAdministrator(server);
  const response = await server.app.inject({
    url: '/admin',
    headers: { host: '[' },
    cookies,
  });
  assert.equal(response.statusCode, 400);
});

test('a validation error names the field', async () => {
  const response = await owner.post('/albums', { title: '' });
  assert.match(response.json().error.message, /title/);
});

describe('an unexpected error', () => {
  test('is not described to the client', async () => {
    const response = await anonymous.get('/failure/a');
    assertApiError(response, 500, 'INTERNAL_ERROR');
    assert.doesNotMatch(response.body, /secret/);
  });

  test('is logged with its route and without tokens', async () => {
    logLines.length = 0;
    await owner.get('/failure/url-token');
    const log = logLines.join('');
    assert.match(log, /failure\/:token/);
    assert.doesNotMatch(
      log,
      new RegExp(`url-token|${owner.session.accessToken}`),
    );
  });
});

describe('when PostgreSQL stops', () => {
  async function connectThroughProxy(t) {
    const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
    const context = createContext(
      { ...server.context.config, databaseUrl: proxy.databaseUrl },
      logger,
    );
    const app = buildApp(context);
    t.after(async () => {
      await app.close();
      await closeContext(context);
      await proxy.stop();
    });
    const client = createApiClient(app, owner.session.accessToken);
    await client.get('/albums');
    return { client, proxy };
  }

  test('requests get 503', async t => {
    const { client, proxy } = await connectThroughProxy(t);
    await proxy.stop();
    for (const path of ['/albums', '/health']) {
      assertApiError(await client.get(path), 503, 'DATABASE_UNAVAILABLE');
    }
  });

  test('requests succeed again once it is back', async t => {
    const { client, proxy } = await connectThroughProxy(t);
    await proxy.stop();
    await client.get('/albums');
    await proxy.resume();
    assert.equal(
      (await client.post('/albums', { title: 'A' })).statusCode,
      201,
    );
  });
});
