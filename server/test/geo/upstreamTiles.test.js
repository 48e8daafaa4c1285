import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, rm, utimes } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { assertApiError } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';
import { createTileClient } from '../support/tileClient.js';

const TILE = '16/31105/25112';
const PNG_CONTENT = Buffer.from('\x89PNG first', 'latin1');
const JPEG_CONTENT = Buffer.from('\xFF\xD8\xFF second', 'latin1');

let upstreamRequests;
let upstreamResponse;

const upstream = createServer((request, response) => {
  upstreamRequests.push(request);
  const { status = 200, headers, body } = upstreamResponse;
  response.writeHead(status, headers).end(body);
}).listen(0, '127.0.0.1');
await once(upstream, 'listening');

const server = await createTestServer({
  environment: {
    TILE_UPSTREAM_URL: `http://127.0.0.1:${upstream.address().port}/{z}/{x}/{y}.png?key=secret`,
    TILE_UPSTREAM_MAX_ZOOM: '17',
    TILE_UPSTREAM_ATTRIBUTION: '© Example Maps',
    LOG_LEVEL: 'silent',
  },
});
const cacheDirectory = join(
  server.context.config.dataDirectory,
  'cache',
  'tiles',
);
const requestTile = await createTileClient(server, server.member);

beforeEach(async () => {
  upstreamRequests = [];
  upstreamResponse = { body: PNG_CONTENT };
  await rm(cacheDirectory, { recursive: true, force: true });
});

after(async () => {
  await server.close();
  upstream.close();
});

async function cacheExpiredTile() {
  await requestTile(TILE);
  const [fileName] = await readdir(cacheDirectory);
  await utimes(join(cacheDirectory, fileName), 0, 0);
}

test('reports the configured zoom and attribution', async () => {
  const user = (await server.member.get('/me')).json();
  assert.deepEqual(
    [user.tileMaxZoom, user.tileAttribution],
    [17, '© Example Maps'],
  );
});

test('requests the same coordinates upstream', async () => {
  await requestTile(TILE);
  assert.equal(upstreamRequests[0].url, `/${TILE}.png?key=secret`);
});

test('sends the upstream image with its real type', async () => {
  upstreamResponse = {
    headers: { 'content-type': 'text/html' },
    body: JPEG_CONTENT,
  };
  const { headers, rawPayload } = await requestTile(TILE);
  assert.deepEqual(
    [headers['content-type'], rawPayload],
    ['image/jpeg', JPEG_CONTENT],
  );
});

test('passes on no client header or address', async () => {
  const headerNames = [
    'accept-language',
    'authorization',
    'cookie',
    'referer',
    'user-agent',
    'x-forwarded-for',
  ];
  await requestTile(TILE, {
    remoteAddress: '192.168.1.23',
    headers: Object.fromEntries(
      headerNames.map(name => [name, 'client-value']),
    ),
  });
  assert.doesNotMatch(
    upstreamRequests[0].rawHeaders.join(),
    /client-value|192\.168/,
  );
});

test('serves a repeated request from the cache', async () => {
  await requestTile(TILE);
  await requestTile(TILE);
  assert.equal(upstreamRequests.length, 1);
});

test('downloads once for concurrent requests', async () => {
  await Promise.all([requestTile(TILE), requestTile(TILE), requestTile(TILE)]);
  assert.equal(upstreamRequests.length, 1);
});

test('downloads an expired tile again', async () => {
  await cacheExpiredTile();
  upstreamResponse = { body: JPEG_CONTENT };
  assert.deepEqual((await requestTile(TILE)).rawPayload, JPEG_CONTENT);
});

test('sends an expired tile while the upstream fails', async () => {
  await cacheExpiredTile();
  upstreamResponse = { status: 503 };
  assert.deepEqual((await requestTile(TILE)).rawPayload, PNG_CONTENT);
});

const REFUSED_RESPONSES = {
  'an error status': { status: 403, body: PNG_CONTENT },
  'a body that is not an image': { body: '<script></script>' },
  'a body over 2 MB': { body: Buffer.concat([PNG_CONTENT], 2_000_001) },
};
for (const [description, response] of Object.entries(REFUSED_RESPONSES)) {
  test(`returns 502 for ${description}`, async () => {
    upstreamResponse = response;
    assertApiError(await requestTile(TILE), 502, 'TILE_UPSTREAM_FAILED');
  });
}

test('does not follow a redirect', async () => {
  upstreamResponse = { status: 302, headers: { location: '/elsewhere' } };
  await requestTile(TILE);
  assert.equal(upstreamRequests.length, 1);
});

test('does not cache a failure', async () => {
  upstreamResponse = { status: 500 };
  await requestTile(TILE);
  upstreamResponse = { body: PNG_CONTENT };
  assert.equal((await requestTile(TILE)).statusCode, 200);
});
