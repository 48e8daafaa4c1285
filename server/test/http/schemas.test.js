import fc from 'fast-check';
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
  '/events',
]) {
  test(`GET ${url} returns exactly its documented fields`, async () => {
    const body = (await owner.get(resolvePath(url))).json();
    assert.deepEqual(getSchema('GET', url).response[200].parse(body), body);
  });
}

const scalarArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.integer({ min: -1, max: 10_000 }),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map(date => date.toISOString()),
  fc.constantFrom(
    null,
    '',
    '\0',
    '\ud800',
    "'\\:*&",
    '\ufdfa'.repeat(120),
    '0000-00-00',
    '2023-02-30',
    '2023-01-01T00:00:00+23:59',
    '9'.repeat(19),
    Buffer.from(`${photoId}_0000-01-01T00:00:00`).toString('base64url'),
  ),
);

const valueArbitrary = fc.oneof(
  { arbitrary: scalarArbitrary, weight: 3 },
  { arbitrary: fc.array(scalarArbitrary, { maxLength: 2 }), weight: 1 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

// Each request is valid but for one field, so that it gets as far as it can.
for (const [method, url, user, validInput] of [
  ['POST', '/auth/refresh', owner, {}],
  ['POST', '/albums', owner, { title: 'A' }],
  ['PATCH', '/albums/:id', owner, {}],
  ['GET', '/albums/:id/photos', owner, {}],
  ['POST', '/albums/:id/photos', owner, {}],
  ['PATCH', '/photos/:id', member, {}],
  ['GET', '/search', owner, {}],
  ['GET', '/search/facets', owner, {}],
  ['GET', '/events', owner, {}],
]) {
  test(`${method} ${url} answers no malformed value with 5xx`, async () => {
    const { body, querystring } = getSchema(method, url);
    const fieldArbitrary = fc.constantFrom(
      ...Object.keys((body ?? querystring).shape),
    );
    await fc.assert(
      fc.asyncProperty(fieldArbitrary, valueArbitrary, async (field, value) => {
        const query = new URLSearchParams({
          [field]: typeof value === 'string' ? value : JSON.stringify(value),
        });
        const response = body
          ? await user.request(method, resolvePath(url), {
              body: { ...validInput, [field]: value },
            })
          : await user.get(`${resolvePath(url)}?${query}`);
        assert.ok(response.statusCode < 500, response.body);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
}
