import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';
import { createTestAlbum, insertTestPhoto } from '../support/fixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { createTestShareLink, unlockShareLink } from '../support/shareLinks.js';
import { createTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadClient.js';

const MAP_PATH = '/map?width=390&height=300&scheme=light';

const server = await createTestServer();
after(() => server.close());
const { app, db } = server;

const owner = await server.addUser({ username: 'rosalind' });
const uploader = await server.addUser({ username: 'ferdinand' });

/** Returns a function that requests a path below a new, unlocked link. */
async function shareAlbum(album) {
  const link = await createTestShareLink(owner, album.id);
  const { cookies } = await unlockShareLink(app, link);
  return (path = '', headers = {}) =>
    app.inject({ url: link.path + path, cookies, headers });
}

const album = await createTestAlbum(owner, {
  title: '<b>Coast</b> & sea',
  journey: {
    stops: [
      { name: 'Lisbon', lat: 38.72, lon: -9.14 },
      { name: 'Porto', lat: 41.15, lon: -8.61 },
    ],
    legModes: ['car'],
  },
});
const photo = await uploadPhoto(server, uploader, {
  albumId: album.id,
  fileName: 'surprise-party.jpg',
  content: await createJpeg({
    takenAt: '2019:12:31 23:59:30',
    utcOffset: '-05:00',
    lat: 47.123456,
    lon: 19.654321,
    model: 'Pixel',
    people: ['Wilhelmina'],
  }),
});
const requestPath = await shareAlbum(album);

describe('privacy', () => {
  const PRIVATE_TEXT = RegExp(
    [
      'rosalind|ferdinand|wilhelmina|surprise-party|originals|pixel',
      '47\\.123|19\\.654',
      owner.id,
      uploader.id,
      server.context.config.dataDirectory,
    ].join('|'),
    'i',
  );

  for (const [name, path] of [
    ['album page', ''],
    ['map', MAP_PATH],
    ['markers', '/map/markers?zoom=8'],
    ['thumbnail', `/photos/${photo.id}/thumbnail`],
    ['display image', `/photos/${photo.id}/display`],
  ]) {
    test(`the ${name} contains no member, person, file path or photo position`, async () => {
      const { statusCode, headers, body } = await requestPath(path);

      assert.equal(statusCode, 200);
      assert.doesNotMatch(JSON.stringify(headers) + body, PRIVATE_TEXT);
    });
  }

  for (const variant of ['thumbnail', 'display']) {
    test(`the ${variant} has no embedded metadata`, async () => {
      const response = await requestPath(`/photos/${photo.id}/${variant}`);

      const { exif, iptc, xmp } = await sharp(response.rawPayload).metadata();

      assert.deepEqual([exif, iptc, xmp].filter(Boolean), []);
    });
  }

  test('the positions of photos do not make a map', async () => {
    const { id } = await createTestAlbum(owner);
    await insertTestPhoto(db, owner, { albumId: id, lat: 47.1, lon: 19.6 });

    const response = await (await shareAlbum({ id }))(MAP_PATH);

    assert.equal(response.statusCode, 404);
  });
});

test('shows markup in a title as text', async () => {
  assert.match(
    (await requestPath()).body,
    /<h1>&lt;b&gt;Coast&lt;\/b&gt; &amp;/,
  );
});

test('shows the wall-clock time of capture', async () => {
  assert.match((await requestPath()).body, /31 Dec 2019 · 23:59/);
});

test('lays out a pin for each stop', async () => {
  const { markers } = (await requestPath(MAP_PATH)).json();

  assert.deepEqual(
    markers.filter(({ kind }) => kind === 'pin').map(({ text }) => text),
    ['2', '1'],
  );
});

test('answers no malformed query with 5xx', async () => {
  const valueArbitrary = fc.oneof(fc.string(), fc.double().map(String));
  const pathArbitrary = fc.constantFrom(
    '?cursor=',
    '/map?height=1&scheme=dark&width=',
    '/map/markers?zoom=',
  );
  await fc.assert(
    fc.asyncProperty(pathArbitrary, valueArbitrary, async (path, value) => {
      const response = await requestPath(path + encodeURIComponent(value));
      assert.ok(response.statusCode < 500);
    }),
    { seed: 1, numRuns: 60 },
  );
});

describe('languages', () => {
  for (const [acceptLanguage, expectedText] of [
    ['en-US,en;q=0.9', /lang="en-US"[^]*Dec 31, 2019 · 1 photo</],
    ['de-DE,de;q=0.9,fr;q=0.8,en;q=0.7', /lang="fr"[^]*31 déc\. 2019/],
    ['en;q=0.5,ru-RU', /lang="ru-RU"[^]*1 этап · 274 км/],
    ['de', /lang="en-GB"/],
    ['fr-"><b>,;;q=', /lang="(fr|en-GB)"/],
  ]) {
    test(`follow Accept-Language: ${acceptLanguage}`, async () => {
      const { body } = await requestPath('', {
        'accept-language': acceptLanguage,
      });

      assert.match(body, expectedText);
    });
  }

  test('follow Accept-Language outside a link too', async () => {
    const headers = { 'accept-language': 'fr' };

    const { body } = await app.inject({ url: '/unknown', headers });

    assert.match(body, /Page introuvable/);
  });
});
