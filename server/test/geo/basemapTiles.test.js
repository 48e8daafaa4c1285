import { colorsByScheme } from '@homeroll/common/designTokens';
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { evictOldestTiles } from '../../src/geo/tiles/tileCache.js';
import { assertApiError } from '../support/fixtures.js';
import { createApiClient, createTestServer } from '../support/testServer.js';
import { createTileClient } from '../support/tileClient.js';

const ATLANTIC_TILE = '6/24/26';
const SAHARA_TILE = '12/2184/1815';
const MADRID_TILE = '12/2005/1544';

const server = await createTestServer();
after(() => server.close());
const { config } = server.context;
const cacheDirectory = join(config.dataDirectory, 'cache', 'tiles');
const requestTile = await createTileClient(server, server.member);
const requestDarkTile = await createTileClient(
  server,
  server.member,
  'darkTileUrlTemplate',
);

async function listColors(response) {
  const pixels = await sharp(response.rawPayload).raw().toBuffer();
  const colors = new Set();
  for (let offset = 0; offset < pixels.length; offset += 3) {
    colors.add(pixels.readUIntBE(offset, 3));
  }
  return [...colors].map(
    color => `#${color.toString(16).padStart(6, '0').toUpperCase()}`,
  );
}

test('reports the maximum zoom and the attribution', async () => {
  const user = (await server.member.get('/me')).json();
  assert.equal(user.tileMaxZoom, 12);
  assert.match(user.tileAttribution, /OpenStreetMap.*GeoNames/);
});

test('sends a PNG with three pixels a point', async () => {
  const response = await requestTile('0/0/0');
  const { width, height } = await sharp(response.rawPayload).metadata();
  assert.deepEqual(
    [response.headers['content-type'], width, height],
    ['image/png', 768, 768],
  );
});

test('lets only the client cache a tile', async () => {
  const response = await requestTile('0/0/0');
  assert.equal(response.headers['cache-control'], 'private, max-age=604800');
});

test('draws open sea in the water colour', async () => {
  const colors = await listColors(await requestTile(ATLANTIC_TILE));
  assert.deepEqual(colors, [colorsByScheme.light.mapWater]);
});

test('draws empty land in the dark background colour', async () => {
  const colors = await listColors(await requestDarkTile(SAHARA_TILE));
  assert.deepEqual(colors, [colorsByScheme.dark.background]);
});

test('labels a city in the text colour', async () => {
  const colors = await listColors(await requestTile(MADRID_TILE));
  assert.ok(colors.includes(colorsByScheme.light.text));
});

test('evicts cached tiles beyond the limit', async () => {
  await Promise.all([requestTile('1/0/0'), requestTile('1/1/0')]);
  await evictOldestTiles(config, 1);
  assert.equal((await readdir(cacheDirectory)).length, 1);
});

test('returns 404 beyond the maximum zoom', async () => {
  assertApiError(await requestTile('13/0/0'), 404, 'NOT_FOUND');
});

test('returns 404 outside the world', async () => {
  assertApiError(await requestTile('1/2/0'), 404, 'NOT_FOUND');
});

test('returns 400 for a coordinate that is not an integer', async () => {
  assertApiError(await requestTile('1/0.5/0'), 400, 'INVALID_INPUT');
});

test('refuses an access token in place of the tile token', async () => {
  const { accessToken } = server.member.session;
  const response = await server.anonymous.get(
    `/tiles/${accessToken}/light/0/0/0.png`,
  );
  assertApiError(response, 401, 'UNAUTHENTICATED');
});

test('refuses the tile token in place of an access token', async () => {
  const { tileUrlTemplate } = (await server.member.get('/me')).json();
  const [, tileToken] = /tiles\/([^/]+)/.exec(tileUrlTemplate);
  const response = await createApiClient(server.app, tileToken).get('/me');
  assertApiError(response, 401, 'UNAUTHENTICATED');
});

test('refuses a cached tile after sign-out', async () => {
  const user = await server.addUser();
  const requestUserTile = await createTileClient(server, user);
  await requestUserTile('0/0/0');
  await user.post('/auth/logout');
  assertApiError(await requestUserTile('0/0/0'), 401, 'UNAUTHENTICATED');
});
