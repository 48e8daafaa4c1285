import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import {
  assertApiError,
  createTestAlbum,
  insertTestPhoto,
  listAllPhotoIds,
} from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());
const { db, member, owner } = server;

const publicAlbum = await createTestAlbum(owner, { title: 'Été à la mer' });
const privateAlbum = await createTestAlbum(owner, {
  title: 'Surprise party',
  audience: 'private',
});

const photoIds = {
  lisbon: await insertTestPhoto(db, owner, {
    albumId: publicAlbum.id,
    takenAt: '2023-07-02T10:00:00',
    placeName: 'Lisbon',
    country: 'Portugal',
    camera: 'Apple iPhone 13',
    people: ['Mum', 'Leo'],
  }),
  tromso: await insertTestPhoto(db, owner, {
    albumId: publicAlbum.id,
    takenAt: '2019-12-31T23:59:30-05:00',
    placeName: 'Tromsø',
    country: 'Norway',
    camera: 'Canon EOS 80D',
    people: ['Mum', 'Бабушка'],
  }),
  scan: await insertTestPhoto(db, owner, { albumId: publicAlbum.id }),
  hidden: await insertTestPhoto(db, owner, {
    albumId: privateAlbum.id,
    takenAt: '2024-03-01T20:00:00',
    placeName: 'Paris',
    camera: 'Leica Q',
    people: ['Mum', 'Magician'],
  }),
  contributed: await insertTestPhoto(db, member, { albumId: privateAlbum.id }),
};
await owner.post(`/albums/${privateAlbum.id}/photos`, {
  photoIds: [photoIds.lisbon],
});

async function listMatchNames(user, query) {
  const ids = await listAllPhotoIds(user, '/search', query);
  return ids.map(id =>
    Object.keys(photoIds).find(name => photoIds[name] === id),
  );
}

async function getFacets(user, query) {
  return (await user.get('/search/facets', { query })).json();
}

describe('a search', () => {
  const cases = [
    ['every word', { q: 'mum lisbon 2023' }, ['lisbon']],
    ['nothing if one word differs', { q: 'mum lisbon 2019' }, []],
    ['a prefix', { q: 'portu' }, ['lisbon']],
    ['no infix', { q: 'isbon' }, []],
    ['without case or accents', { q: 'TROMSO' }, ['tromso']],
    ['Cyrillic without case', { q: 'бабуш' }, ['tromso']],
    ['a camera', { q: 'eos 80' }, ['tromso']],
    ['an album title', { q: 'ete' }, ['lisbon', 'tromso', 'scan']],
    ['a title and a place together', { q: 'mer norway' }, ['tromso']],
    ['words among query operators', { q: "leo' & !(mum:*) \\" }, ['lisbon']],
    ['nothing for punctuation alone', { q: '%' }, []],
    ['the place filter', { place: 'Tromsø' }, ['tromso']],
    ['the wall-clock year', { year: 2019 }, ['tromso']],
    ['the camera filter', { camera: 'Apple iPhone 13' }, ['lisbon']],
    ['the person filter', { person: 'Mum' }, ['lisbon', 'tromso']],
    [
      'a place with a camera',
      { place: 'Tromsø', camera: 'Canon EOS 80D' },
      ['tromso'],
    ],
    ['a person in a year', { person: 'Mum', year: 2023 }, ['lisbon']],
    ['a filter with text', { person: 'Mum', q: 'canon' }, ['tromso']],
  ];
  for (const [name, query, expected] of cases) {
    test(`matches ${name}`, async () => {
      assert.deepEqual(await listMatchNames(member, query), expected);
    });

    test(`counts ${name}`, async () => {
      const response = await member.get('/search', { query });
      assert.equal(response.json().totalCount, expected.length);
    });
  }

  test('refuses year 0', async () => {
    assertApiError(await member.get('/search?year=0'), 400, 'INVALID_INPUT');
  });

  test('pages newest first, then undated photos in upload order', async () => {
    assert.deepEqual(await listMatchNames(owner, { limit: 1 }), [
      'hidden',
      'lisbon',
      'tromso',
      'scan',
      'contributed',
    ]);
  });

  test('matches a word that is in more than 50 album titles', async () => {
    for (let index = 0; index < 50; index += 1) {
      await createTestAlbum(owner, { title: `Mer ${index}` });
    }
    assert.deepEqual(await listMatchNames(member, { q: 'mer 2019' }), [
      'tromso',
    ]);
  });

  test('counts the visible matches beyond the page', async () => {
    const response = await member.get('/search?person=Mum&limit=1');
    assert.equal(response.json().totalCount, 2);
  });

  test('repeats the count on a later page', async () => {
    const path = '/search?person=Mum&limit=1';
    const { nextCursor } = (await member.get(path)).json();
    const response = await member.get(`${path}&cursor=${nextCursor}`);
    assert.equal(response.json().totalCount, 2);
  });

  test('omits the count on request', async () => {
    const response = await member.get('/search?includeTotalCount=false');
    assert.deepEqual(Object.keys(response.json()), ['photos', 'nextCursor']);
  });

  test('pages through a word without the count', async () => {
    const query = { q: 'ete', limit: 1, includeTotalCount: false };
    assert.deepEqual(await listMatchNames(member, query), [
      'lisbon',
      'tromso',
      'scan',
    ]);
  });

  test('counts on a later page if the first page did not', async () => {
    const path = '/search?person=Mum&limit=1';
    const firstPage = await member.get(`${path}&includeTotalCount=false`);
    const cursor = firstPage.json().nextCursor;
    const response = await member.get(`${path}&cursor=${cursor}`);
    assert.equal(response.json().totalCount, 2);
  });

  test('refuses a malformed cursor', async () => {
    const response = await member.get('/search?cursor=abc');
    assert.equal(response.statusCode, 400);
  });

  test("matches a photo's second album among more than 50 titles", async () => {
    for (let index = 0; index < 50; index += 1) {
      await createTestAlbum(owner, { title: `${privateAlbum.title} ${index}` });
    }
    assert.deepEqual(await listMatchNames(owner, { q: 'surprise lisbon' }), [
      'lisbon',
    ]);
  });

  test('does not find a hidden photo', async () => {
    assert.deepEqual(await listMatchNames(member, { q: 'magician' }), []);
  });

  test("does not match a visible photo by a hidden album's title", async () => {
    assert.deepEqual(await listMatchNames(member, { q: 'surprise' }), []);
  });
});

describe('hasAlbum=false', () => {
  test('lists an own photo whose only album is hidden', async () => {
    assert.deepEqual(await listMatchNames(member, { hasAlbum: false }), [
      'contributed',
    ]);
  });

  test('omits photos in an own private album', async () => {
    assert.deepEqual(await listMatchNames(owner, { hasAlbum: false }), []);
  });
});

describe('facets', () => {
  test('count only visible photos', async () => {
    assert.deepEqual(await getFacets(member), {
      places: [
        { value: 'Lisbon', photoCount: 1 },
        { value: 'Tromsø', photoCount: 1 },
      ],
      years: [
        { value: 2023, photoCount: 1 },
        { value: 2019, photoCount: 1 },
      ],
      cameras: [
        { value: 'Apple iPhone 13', photoCount: 1 },
        { value: 'Canon EOS 80D', photoCount: 1 },
      ],
      people: [
        { value: 'Mum', photoCount: 2 },
        { value: 'Leo', photoCount: 1 },
        { value: 'Бабушка', photoCount: 1 },
      ],
    });
  });

  test('narrow by the other filters', async () => {
    const { years } = await getFacets(member, { place: 'Lisbon' });
    assert.deepEqual(years, [{ value: 2023, photoCount: 1 }]);
  });

  test("count one person's photos", async () => {
    const { places } = await getFacets(member, { person: 'Leo' });
    assert.deepEqual(places, [{ value: 'Lisbon', photoCount: 1 }]);
  });

  test('narrow by text', async () => {
    const { people } = await getFacets(member, { q: 'portugal' });
    assert.deepEqual(people, [
      { value: 'Leo', photoCount: 1 },
      { value: 'Mum', photoCount: 1 },
    ]);
  });

  test('are limited to the requested one', async () => {
    assert.deepEqual(await getFacets(member, { q: 'leo', facet: 'years' }), {
      years: [{ value: 2023, photoCount: 1 }],
    });
  });

  test('ignore their own filter', async () => {
    const { places } = await getFacets(member, { place: 'Lisbon' });
    assert.deepEqual(
      places.map(place => place.value),
      ['Lisbon', 'Tromsø'],
    );
  });
});

describe('suggestions', () => {
  async function listCoverIds(facetName) {
    const suggestions = (await member.get('/search/suggestions')).json();
    return suggestions[facetName].map(({ value, cover }) => [value, cover.id]);
  }

  test('offer only the values of visible photos', async () => {
    assert.deepEqual(await listCoverIds('places'), [
      ['Lisbon', photoIds.lisbon],
      ['Tromsø', photoIds.tromso],
    ]);
  });

  test('never use a hidden photo as a cover', async () => {
    const [firstSuggestion] = await listCoverIds('people');
    assert.deepEqual(firstSuggestion, ['Mum', photoIds.lisbon]);
  });

  test('give two people in the same photos different covers', async t => {
    const familyServer = await createTestServer();
    t.after(() => familyServer.close());
    const people = ['Dad', 'Mum'];
    await insertTestPhoto(familyServer.db, familyServer.owner, { people });
    await insertTestPhoto(familyServer.db, familyServer.owner, { people });

    const response = await familyServer.owner.get('/search/suggestions');

    const [dad, mum] = response.json().people;
    assert.notEqual(dad.cover.id, mum.cover.id);
  });
});
