import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestAlbum, insertTestPhoto } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';

const routes = [];
const server = await createTestServer({
  configureApp: app => app.addHook('onRoute', route => routes.push(route)),
});
after(() => server.close());
const { db, member, owner } = server;

const album = await createTestAlbum(owner, {
  journey: {
    stops: [
      { name: 'Lisbon', lat: 38.72, lon: -9.14 },
      { name: 'Porto', lat: 41.15, lon: -8.61 },
    ],
    legModes: ['car'],
  },
});
const photoId = await insertTestPhoto(db, member, {
  albumId: album.id,
  takenAt: '2023-07-02T10:00:00+01:00',
  people: ['Mum'],
});

function getSchema(method, url) {
  return routes.find(
    route => route.method === method && route.url === `/api/v1${url}`,
  ).schema;
}

function resolvePath(url) {
  return url.replace(':id', url.startsWith('/photos') ? photoId : album.id);
}

for (const url of [
  '/info',
  '/me',
  '/users',
  '/albums',
  '/albums/:id',
  '/albums/:id/photos',
  '/photos/:id',
  '/search',
  '/search/facets',
  '/search/suggestions',
  '/events',
]) {
  test(`GET ${url} returns exactly its documented fields`, async () => {
    const body = (await owner.get(resolvePath(url))).json();
    assert.deepEqual(getSchema('GET', url).response[200].parse(body), body);
  });
}
