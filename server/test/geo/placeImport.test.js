import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { ensurePlaceData, PLACE_TABLES } from '../../src/geo/placeImport.js';
import { insertTestPhoto } from '../support/fixtures.js';
import { seedPlaces } from '../support/places.js';
import { createTestServer } from '../support/testServer.js';

const SHANGHAI = { lat: 31.24, lon: 121.49 };

const server = await createTestServer();
const { db, owner } = server;
after(() => server.close());
beforeEach(() => db.query(`TRUNCATE ${PLACE_TABLES.join(', ')}`));

function seedLargestPlaces() {
  return seedPlaces(db, { minPopulation: 20_000_000 });
}

async function countPlaces() {
  return (await db.query('SELECT count(*) FROM places')).rows[0].count;
}

test('gives a place to a photo uploaded before the import', async () => {
  const photoId = await insertTestPhoto(db, owner, SHANGHAI);
  await seedLargestPlaces();
  const photo = (await owner.get(`/photos/${photoId}`)).json();
  assert.deepEqual([photo.placeName, photo.country], ['Shanghai', 'China']);
});

test('makes an earlier photo searchable by place and camera', async () => {
  const photoId = await insertTestPhoto(db, owner, {
    ...SHANGHAI,
    camera: 'Leica',
  });
  await seedLargestPlaces();
  const { photos } = (await owner.get('/search?q=shanghai+leica')).json();
  assert.deepEqual(
    photos.map(photo => photo.id),
    [photoId],
  );
});

test('imports nothing when the data version is current', async () => {
  await seedLargestPlaces();
  const expectedCount = await countPlaces();
  await ensurePlaceData(server.context);
  assert.equal(await countPlaces(), expectedCount);
});

test('replaces the places of another data version', async () => {
  await seedLargestPlaces();
  await db.query("UPDATE place_imports SET data_version = 'previous'");
  await seedPlaces(db, { minPopulation: Infinity });
  assert.equal(await countPlaces(), 0);
});

test('imports once when two processes start together', async () => {
  await Promise.all([seedLargestPlaces(), seedLargestPlaces()]);
  const { rowCount } = await db.query(
    "SELECT FROM places WHERE name = 'Shanghai'",
  );
  assert.equal(rowCount, 1);
});

test('imports again after an aborted import', async () => {
  await assert.rejects(
    ensurePlaceData(server.context, { signal: AbortSignal.abort() }),
    { name: 'AbortError' },
  );
  await seedLargestPlaces();
  assert.ok((await countPlaces()) > 0);
});

test('resumes naming photos when a stop interrupted it', async () => {
  await seedLargestPlaces();
  await db.query('UPDATE place_imports SET is_complete = false');
  const photoId = await insertTestPhoto(db, owner, SHANGHAI);
  await ensurePlaceData(server.context);
  const photo = (await owner.get(`/photos/${photoId}`)).json();
  assert.equal(photo.placeName, 'Shanghai');
});
