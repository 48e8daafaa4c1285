import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { createUser } from '../../src/accounts/users.js';
import { createAlbum } from '../../src/albums/mutations.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  withMaintenanceClient,
} from '../support/databases.js';
import { insertTestPhoto, listAllPhotoIds } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';

const DATED_PHOTO = {
  takenAt: '2023-07-02T10:00:00',
  placeName: 'Lisbon',
  camera: 'Leica Q',
  people: ['Mum'],
};

/** Returns the ids of the two photos that every member can see. */
async function seedSchemaVersion9(databaseUrl) {
  const db = createPool(databaseUrl, createLogger({ logLevel: 'error' }));
  await migrateDatabase(db, '9');
  const uploader = await createUser(db, {
    username: 'grandpa',
    displayName: 'Grandpa',
  });
  const albumId = await createAlbum(db, uploader.id, {
    title: 'Coast',
    audience: 'everyone',
  });
  await insertTestPhoto(db, uploader, DATED_PHOTO);
  const visibleIds = [
    await insertTestPhoto(db, uploader, { albumId, ...DATED_PHOTO }),
    await insertTestPhoto(db, uploader, { albumId, people: ['Mum'] }),
  ];
  await db.end();
  return visibleIds;
}

const databaseName = `homeroll_test_${randomBytes(8).toString('hex')}`;
const DATABASE_URL = getDatabaseUrl(databaseName);
await withMaintenanceClient(client => createDatabase(client, databaseName));
const visibleIds = await seedSchemaVersion9(DATABASE_URL);

const { member, close } = await createTestServer({
  environment: { DATABASE_URL },
});
after(async () => {
  await close();
  await withMaintenanceClient(client => dropDatabase(client, databaseName));
});

describe('a library of schema version 9', () => {
  for (const query of [{ q: 'coast' }, { person: 'Mum' }]) {
    test(`finds its photos by ${JSON.stringify(query)}`, async () => {
      const ids = await listAllPhotoIds(member, '/search', query);
      assert.deepEqual(ids, visibleIds);
    });
  }

  test('counts its visible photos', async () => {
    assert.equal((await member.get('/search')).json().totalCount, 2);
  });

  test('lists its facets', async () => {
    assert.deepEqual((await member.get('/search/facets')).json(), {
      places: [{ value: 'Lisbon', photoCount: 1 }],
      years: [{ value: 2023, photoCount: 1 }],
      cameras: [{ value: 'Leica Q', photoCount: 1 }],
      people: [{ value: 'Mum', photoCount: 2 }],
    });
  });
});
