import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestAlbum } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';

const LISBON = {
  name: 'Lisbon',
  country: 'Portugal',
  lat: 38.7167,
  lon: -9.1333,
};
const PORTO = { name: 'Porto', lat: 41.1496, lon: -8.611 };
const NAPLES = { name: 'Naples', lat: 40.8522, lon: 14.2681 };
const AMALFI = { name: 'Amalfi', lat: 40.6349, lon: 14.6024 };
const VIENNA = { name: 'Vienna', lat: 48.2085, lon: 16.3721 };
const PRAGUE = { name: 'Prague', lat: 50.088, lon: 14.4208 };
const SUVA = { name: 'Suva', lat: -18.1416, lon: 178.4415 };
const APIA = { name: 'Apia', lat: -13.8333, lon: -171.7667 };

const server = await createTestServer();
after(() => server.close());

function createJourney(stops, legModes) {
  return createTestAlbum(server.owner, { journey: { stops, legModes } });
}

async function createLegGeometry(from, to, mode) {
  return (await createJourney([from, to], [mode])).legs[0].geometry;
}

async function changeJourney(album, stops, legModes) {
  const journey = { stops, legModes };
  return (await server.owner.patch(`/albums/${album.id}`, { journey })).json();
}

test('returns stops in order with their country', async () => {
  const { stops } = await createJourney([LISBON, PORTO], ['car']);
  assert.deepEqual(
    stops.map(({ id, albumId, ...stop }) => stop),
    [
      { ...LISBON, order: 0 },
      { ...PORTO, country: null, order: 1 },
    ],
  );
});

test('links each leg to its two stops', async () => {
  const { stops, legs } = await createJourney(
    [LISBON, PORTO, LISBON],
    ['train', 'plane'],
  );
  assert.deepEqual(
    legs.map(leg => [leg.fromStopId, leg.toStopId, leg.mode]),
    [
      [stops[0].id, stops[1].id, 'train'],
      [stops[1].id, stops[2].id, 'plane'],
    ],
  );
});

test('stores a single stop without legs', async () => {
  const { stops, legs } = await createJourney([LISBON], []);
  assert.deepEqual([stops.length, legs], [1, []]);
});

test('replaces the previous journey', async () => {
  const album = await createJourney([LISBON, PORTO], ['car']);
  const { stops } = await changeJourney(album, [VIENNA, PRAGUE], ['train']);
  assert.deepEqual(
    stops.map(stop => stop.name),
    ['Vienna', 'Prague'],
  );
});

test('clears the journey when there are no stops', async () => {
  const album = await createJourney([LISBON, PORTO], ['car']);
  const { stops, legs } = await changeJourney(album, [], []);
  assert.deepEqual({ stops, legs }, { stops: [], legs: [] });
});

test('stores no geometry for a plane', async () => {
  assert.equal(await createLegGeometry(LISBON, PORTO, 'plane'), null);
});

test('starts and ends a line at its stops', async () => {
  const geometry = await createLegGeometry(LISBON, PORTO, 'car');
  assert.deepEqual(
    [geometry[0], geometry.at(-1)],
    [
      [LISBON.lon, LISBON.lat],
      [PORTO.lon, PORTO.lat],
    ],
  );
});

test('bends the two legs of a round trip to opposite sides', async () => {
  const { legs } = await createJourney([LISBON, PORTO, LISBON], ['car', 'car']);
  const [northboundLon, southboundLon] = legs.map(
    ({ geometry }) => geometry[Math.floor(geometry.length / 2)][0],
  );
  assert.ok(northboundLon - southboundLon > 0.1);
});

test('routes a boat around the Sorrento peninsula', async () => {
  const geometry = await createLegGeometry(NAPLES, AMALFI, 'boat');
  const peninsulaTip = { lat: 40.569, lon: 14.325 };
  assert.ok(
    geometry.some(
      ([lon, lat]) => lat < peninsulaTip.lat && lon < peninsulaTip.lon + 0.02,
    ),
  );
});

test('draws a direct curve for a boat where the map has no water', async () => {
  const geometry = await createLegGeometry(VIENNA, PRAGUE, 'boat');
  assert.ok(
    geometry.every(([, lat]) => lat >= VIENNA.lat && lat <= PRAGUE.lat),
  );
});

test('crosses the antimeridian the short way', async () => {
  const geometry = await createLegGeometry(SUVA, APIA, 'boat');
  assert.ok(geometry.every(([lon]) => lon > 178 && lon < 189));
});

test('stores finite boat geometry between any two points', async () => {
  const stopArbitrary = fc.record({
    name: fc.constant('Stop'),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const northPole = { name: 'North', lat: 90, lon: -180 };
  const southPole = { name: 'South', lat: -90, lon: 180 };
  await fc.assert(
    fc.asyncProperty(stopArbitrary, stopArbitrary, async (from, to) => {
      const geometry = await createLegGeometry(from, to, 'boat');
      assert.ok(geometry.flat().every(Number.isFinite));
    }),
    {
      seed: 1,
      numRuns: 12,
      examples: [
        [NAPLES, NAPLES],
        [northPole, southPole],
      ],
    },
  );
});
