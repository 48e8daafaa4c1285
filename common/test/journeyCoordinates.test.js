import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceKm, unwrapLongitude } from '../src/journey/distance.js';
import { projectToWorld, unprojectFromWorld } from '../src/journey/mercator.js';

const createRange = limit =>
  fc.double({ min: -limit, max: limit, noNaN: true });

test('measures Lisbon to Porto as 274 km', () => {
  const distanceKm = getDistanceKm(
    { lat: 38.7167, lon: -9.1333 },
    { lat: 41.1496, lon: -8.611 },
  );
  assert.equal(Math.round(distanceKm), 274);
});

test('measures the short way across the antimeridian', () => {
  const distanceKm = getDistanceKm(
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  );
  assert.equal(Math.round(distanceKm), 111);
});

test('measures half the circumference between any antipodes', () => {
  fc.assert(
    fc.property(createRange(90), createRange(180), (lat, lon) => {
      const distanceKm = getDistanceKm(
        { lat, lon },
        { lat: -lat, lon: lon + 180 },
      );
      assert.equal(Math.round(distanceKm), 20015);
    }),
    { seed: 1 },
  );
});

test('unwraps Los Angeles to the east of Tokyo', () => {
  assert.equal(unwrapLongitude(-118, 140), 242);
});

test('keeps a longitude that is already near the reference', () => {
  assert.equal(unwrapLongitude(-9, 140), -9);
});

test('projects the pole to the edge of the world', () => {
  assert.ok(Math.abs(projectToWorld([0, 90])[1]) < 1e-9);
});

test('unprojects a projected point to its coordinates', () => {
  fc.assert(
    fc.property(createRange(360), createRange(85), (lon, lat) => {
      const result = unprojectFromWorld(projectToWorld([lon, lat]));
      assert.ok(Math.hypot(result[0] - lon, result[1] - lat) < 1e-9);
    }),
    { seed: 1 },
  );
});
