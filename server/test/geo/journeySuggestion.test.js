import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import {
  assertApiError,
  createTestAlbum,
  insertTestPhoto,
} from '../support/fixtures.js';
import { seedPlaces } from '../support/places.js';
import { createTestServer } from '../support/testServer.js';

const LISBON = { lat: 38.7139, lon: -9.1394 };
const COIMBRA = { lat: 40.2075, lon: -8.426 };
const PORTO = { lat: 41.1457, lon: -8.6146 };
const SINTRA = { lat: 38.7995, lon: -9.381 };
const COLARES = { lat: 38.7992, lon: -9.4469 };
const FUNCHAL = { lat: 32.66, lon: -16.92 };
const PORTO_SANTO = { lat: 33.06, lon: -16.335 };
const TOKYO = { lat: 35.68, lon: 139.7 };
const LOS_ANGELES = { lat: 34.05, lon: -118.25 };
const MID_ATLANTIC = { lat: 35, lon: -45 };

const server = await createTestServer();
after(() => server.close());
await seedPlaces(server.db, {
  minPopulation: 3_000_000,
  countries: ['Portugal'],
});

/** Each visit is `[point, time, photoCount]`; `time` is "DDTHH:MM" in August. */
async function requestSuggestion(visits) {
  const album = await createTestAlbum(server.owner);
  for (const [point, time, photoCount = 2] of visits) {
    for (let index = 0; index < photoCount; index++) {
      await insertTestPhoto(server.db, server.owner, {
        albumId: album.id,
        takenAt: `2023-08-${time}:0${index}`,
        ...point,
      });
    }
  }
  return (
    await server.owner.get(`/albums/${album.id}/journey-suggestion`)
  ).json();
}

async function suggestStopNames(visits) {
  return (await requestSuggestion(visits)).stops.map(stop => stop.name);
}

describe('stops', () => {
  test('follow capture time, not upload order', async () => {
    const names = await suggestStopNames([
      [PORTO, '12T10:00'],
      [LISBON, '10T10:00'],
      [COIMBRA, '11T10:00'],
    ]);
    assert.deepEqual(names, ['Lisbon', 'Coimbra', 'Porto']);
  });

  test('follow real time when the wall clock runs backwards', async () => {
    const names = await suggestStopNames([
      [TOKYO, '10T17:00'],
      [LOS_ANGELES, '10T12:00'],
    ]);
    assert.deepEqual(names, ['Tokyo', 'Los Angeles']);
  });

  test("are town centres, not a photo's position", async () => {
    const { stops } = await requestSuggestion([[LISBON, '10T10:00']]);
    assert.deepEqual(stops, [
      { name: 'Lisbon', country: 'Portugal', lat: 38.7167, lon: -9.1333 },
    ]);
  });

  test('repeat the first town of a round trip', async () => {
    const names = await suggestStopNames([
      [LISBON, '10T10:00'],
      [PORTO, '11T10:00'],
      [LISBON, '12T10:00'],
    ]);
    assert.deepEqual(names, ['Lisbon', 'Porto', 'Lisbon']);
  });

  test('ignore one outlying coordinate', async () => {
    const names = await suggestStopNames([
      [LISBON, '10T10:00'],
      [TOKYO, '12T10:00', 1],
      [LISBON, '14T10:00'],
    ]);
    assert.deepEqual(names, ['Lisbon']);
  });

  test('keep each town of an album with one photo a town', async () => {
    const names = await suggestStopNames([
      [LISBON, '10T10:00', 1],
      [COIMBRA, '11T10:00', 1],
      [PORTO, '12T10:00', 1],
    ]);
    assert.deepEqual(names, ['Lisbon', 'Coimbra', 'Porto']);
  });

  test('ignore an outlier among single photos', async () => {
    const names = await suggestStopNames([
      [LISBON, '10T10:00', 1],
      [TOKYO, '10T21:00', 1],
      [PORTO, '10T14:00', 1],
    ]);
    assert.deepEqual(names, ['Lisbon', 'Porto']);
  });

  test('ignore a last photo that no plane could reach in time', async () => {
    const names = await suggestStopNames([
      [LISBON, '10T10:00', 1],
      [PORTO, '10T14:00', 1],
      [TOKYO, '11T01:00', 1],
    ]);
    assert.deepEqual(names, ['Lisbon', 'Porto']);
  });

  test('are empty when no photo is near a town', async () => {
    const suggestion = await requestSuggestion([
      [MID_ATLANTIC, '10T10:00'],
      [{}, '11T10:00'],
    ]);
    assert.deepEqual(suggestion, { stops: [], legModes: [] });
  });
});

describe('leg modes', () => {
  const CASES = [
    ['walk', '6 km in 2 hours', SINTRA, COLARES, '10T12:00'],
    ['car', '274 km in 5 hours', LISBON, PORTO, '10T15:00'],
    ['train', '274 km in 2.5 hours', LISBON, PORTO, '10T12:30'],
    ['plane', '274 km in 1 hour', LISBON, PORTO, '10T11:00'],
    ['boat', 'a nearby island', FUNCHAL, PORTO_SANTO, '10T14:00'],
    ['plane', 'a distant island', LISBON, FUNCHAL, '12T10:00'],
  ];
  for (const [expectedMode, description, from, to, arrivalTime] of CASES) {
    test(`are ${expectedMode} for ${description}`, async () => {
      const { legModes } = await requestSuggestion([
        [from, '10T10:00'],
        [to, arrivalTime],
      ]);
      assert.deepEqual(legModes, [expectedMode]);
    });
  }
});

test('returns 404 for an album that the caller cannot see', async () => {
  const album = await createTestAlbum(server.owner, { audience: 'private' });
  const response = await server.outsider.get(
    `/albums/${album.id}/journey-suggestion`,
  );
  assertApiError(response, 404, 'NOT_FOUND');
});
