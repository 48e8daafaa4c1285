import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { findPlaceAt } from '../../src/geo/placeQueries.js';
import { assertApiError } from '../support/fixtures.js';
import { seedPlaces } from '../support/places.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());
await seedPlaces(server.db, { countries: ['Portugal', 'Fiji', 'Iceland'] });

function requestPlaces(text, user = server.member) {
  return user.get('/places', { query: { q: text } });
}

async function findFirstPlace(text) {
  return (await requestPlaces(text)).json().places[0];
}

describe('place search', () => {
  const EXPECTED_NAME_BY_QUERY = {
    lisb: 'Lisbon',
    Lisboa: 'Lisbon',
    Munchen: 'Munich',
    'sao paulo': 'São Paulo',
    ' REYKJAVIK ': 'Reykjavík',
    isafjordur: 'Ísafjörður',
    東京: 'Tokyo',
    Москва: 'Moscow',
    Allemagne: 'Germany',
    Azores: 'Azores',
    'Sao Miguel, Portugal': 'São Miguel',
    terceira: 'Terceira',
    porto: 'Porto',
    USA: 'United States',
    'Paris, France': 'Paris',
  };
  for (const [text, expectedName] of Object.entries(EXPECTED_NAME_BY_QUERY)) {
    test(`ranks ${expectedName} first for "${text}"`, async () => {
      assert.equal((await findFirstPlace(text)).name, expectedName);
    });
  }

  test('returns the region, the country and the centre', async () => {
    assert.deepEqual(await findFirstPlace('Munich'), {
      name: 'Munich',
      kind: 'town',
      region: 'Bavaria',
      country: 'Germany',
      lat: 48.1374,
      lon: 11.5755,
    });
  });

  test('finds an airport by its code', async () => {
    assert.match((await findFirstPlace('KEF')).name, /^Keflav.k .*Airport$/);
  });

  test('ranks the most populous of equal names first', async () => {
    assert.equal((await findFirstPlace('Lagos')).country, 'Nigeria');
  });

  test('narrows equal names by a trailing country', async () => {
    assert.equal((await findFirstPlace('Lagos port')).country, 'Portugal');
  });

  test('treats SQL wildcards as text', async () => {
    assert.deepEqual((await requestPlaces('%_')).json(), { places: [] });
  });

  test('answers any text with a list', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async text => {
        assert.ok(Array.isArray((await requestPlaces(text)).json().places));
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('refuses a query over 200 characters', async () => {
    assertApiError(await requestPlaces('a'.repeat(201)), 400, 'INVALID_INPUT');
  });

  test('requires a session', async () => {
    const response = await requestPlaces('lisb', server.anonymous);
    assertApiError(response, 401, 'UNAUTHENTICATED');
  });
});

describe('findPlaceAt', () => {
  const findName = async (lat, lon) =>
    (await findPlaceAt(server.db, { lat, lon }))?.name;

  test('prefers the city around a point to a nearer suburb', async () => {
    assert.equal(await findName(38.7527, -9.1648), 'Lisbon');
  });

  test("prefers a city's outskirts to those of a nearer suburb", async () => {
    assert.equal(await findName(38.6916, -9.216), 'Lisbon');
  });

  test("keeps a suburb's own centre out of the city", async () => {
    assert.equal(await findName(38.6786, -9.1713), 'Almada');
  });

  test('names a rural point after the nearest town', async () => {
    assert.equal(await findName(65.72, -18.15), 'Akureyri');
  });

  test('finds no place in mid-ocean', async () => {
    assert.equal(await findPlaceAt(server.db, { lat: 35, lon: -45 }), null);
  });

  test('finds a town across the antimeridian', async () => {
    await server.db.query(
      `INSERT INTO places VALUES (0, 'town', 'Waiyevo', NULL, 'Fiji',
         -16.79, -179.98, 600, 'fiji', '-179.99,-16.8,-179.97,-16.78')`,
    );
    assert.equal(await findName(-16.82, 179.98), 'Waiyevo');
  });
});
