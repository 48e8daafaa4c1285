// A search reads photo_counts and photo_days, which triggers derive from photos.
import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import {
  MAX_PEOPLE_PER_PHOTO,
  MAX_PLACE_NAME_LENGTH,
} from '@homeroll/common/limits';
import {
  createTestAlbum,
  insertTestPhoto,
  listAllPhotoIds,
} from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';

const PHOTO_FIELDS = {
  takenAt: '2023-07-02T10:00:00',
  placeName: 'Lisbon',
  people: ['Mum'],
};

// NFKD expands this character to 6 letters of 3 bytes each.
const LONG_FOLDING_CHARACTER = '㌖';

const server = await createTestServer();
after(() => server.close());
const { db, member, owner } = server;

let albumId;
let photoId;

beforeEach(async () => {
  await db.query('DELETE FROM albums; DELETE FROM photos');
  albumId = (await createTestAlbum(owner)).id;
  photoId = await insertTestPhoto(db, owner, { albumId, ...PHOTO_FIELDS });
});

async function getTotalCount(query) {
  return (await member.get('/search', { query })).json().totalCount;
}

async function getFacets() {
  return (await member.get('/search/facets')).json();
}

function listMatchIds(query) {
  return listAllPhotoIds(member, '/search', query);
}

describe('counts', () => {
  test('include a second photo with the same values', async () => {
    await insertTestPhoto(db, owner, { albumId, ...PHOTO_FIELDS });
    assert.equal(await getTotalCount({ person: 'Mum' }), 2);
  });

  test('include a photo of two people once', async () => {
    await owner.patch(`/photos/${photoId}`, { addPeople: ['Dad'] });
    assert.equal(await getTotalCount({ place: 'Lisbon' }), 1);
  });

  test('include a photo in two albums once', async () => {
    const { id } = await createTestAlbum(owner, { audience: 'private' });
    await owner.post(`/albums/${id}/photos`, { photoIds: [photoId] });
    assert.equal(await getTotalCount(), 1);
  });

  test('exclude the photos of an album that was just hidden', async () => {
    await owner.patch(`/albums/${albumId}`, { audience: 'private' });
    assert.equal(await getTotalCount(), 0);
  });

  test("exclude another member's photos of a deleted album", async () => {
    await owner.delete(`/albums/${albumId}`);
    assert.equal(await getTotalCount(), 0);
  });

  test('follow a change of people', async () => {
    await owner.patch(`/photos/${photoId}`, { people: ['Dad'] });
    const { people } = await getFacets();
    assert.deepEqual(people, [{ value: 'Dad', photoCount: 1 }]);
  });

  test('follow a date correction', async () => {
    await owner.patch(`/photos/${photoId}`, { takenAt: '1974-08-03T12:00:00' });
    const { years } = await getFacets();
    assert.deepEqual(years, [{ value: 1974, photoCount: 1 }]);
  });
});

describe('results', () => {
  test('include a dated photo with a newly named person', async () => {
    await owner.patch(`/photos/${photoId}`, { addPeople: ['Dad'] });
    assert.deepEqual(await listMatchIds({ person: 'Dad' }), [photoId]);
  });

  test('include a photo on its corrected day', async () => {
    await owner.patch(`/photos/${photoId}`, { takenAt: '2023-07-09T00:00:00' });
    assert.deepEqual(await listMatchIds({ q: 'lisbon' }), [photoId]);
  });

  test('include a photo by the title of its new album', async () => {
    const { id } = await createTestAlbum(owner, { title: 'Favourites' });
    await owner.post(`/albums/${id}/photos`, { photoIds: [photoId] });
    assert.deepEqual(await listMatchIds({ q: 'favourites' }), [photoId]);
  });

  test('exclude a photo that shares only its day with a match', async () => {
    await insertTestPhoto(db, owner, { albumId, ...PHOTO_FIELDS, people: [] });
    assert.deepEqual(await listMatchIds({ person: 'Mum' }), [photoId]);
  });

  test("include a photo after its day's other photo is deleted", async () => {
    const otherId = await insertTestPhoto(db, owner, PHOTO_FIELDS);
    await owner.delete(`/photos/${otherId}`);
    assert.deepEqual(await listMatchIds({ person: 'Mum' }), [photoId]);
  });

  test('exclude a photo whose name was removed', async () => {
    await owner.patch(`/photos/${photoId}`, { people: [] });
    assert.deepEqual(await listMatchIds({ q: 'mum' }), []);
  });

  test('include a photo by a word that folds to over 2,046 bytes', async () => {
    const placeName = LONG_FOLDING_CHARACTER.repeat(MAX_PLACE_NAME_LENGTH);
    const fields = { albumId, ...PHOTO_FIELDS, placeName };
    const id = await insertTestPhoto(db, owner, fields);
    assert.deepEqual(await listMatchIds({ q: placeName }), [id]);
  });

  test('include a photo of a day with over 1 MB of words', async () => {
    const suffix = LONG_FOLDING_CHARACTER.repeat(17);
    for (let photoIndex = 0; photoIndex < 40; photoIndex++) {
      const people = Array.from(
        { length: MAX_PEOPLE_PER_PHOTO },
        (_, index) => `${photoIndex}x${index}${suffix}`,
      );
      await insertTestPhoto(db, owner, { ...PHOTO_FIELDS, people });
    }
    await owner.patch(`/photos/${photoId}`, { addPeople: ['Dad'] });
    assert.deepEqual(await listMatchIds({ q: 'dad' }), [photoId]);
  });

  test('continue among photos with the same capture time', async () => {
    const id = await insertTestPhoto(db, owner, { albumId, ...PHOTO_FIELDS });
    assert.deepEqual(await listMatchIds({ q: 'mum', limit: 1 }), [id, photoId]);
  });

  test('continue within a day and across midnight', async () => {
    const insertPhotoAt = takenAt =>
      insertTestPhoto(db, owner, { albumId, ...PHOTO_FIELDS, takenAt });
    const expectedIds = [
      await insertPhotoAt('2023-07-03T00:00:00'),
      await insertPhotoAt('2023-07-02T23:59:59.999'),
      photoId,
      await insertPhotoAt('2023-07-02T00:00:00'),
    ];
    assert.deepEqual(await listMatchIds({ q: 'mum', limit: 1 }), expectedIds);
  });
});

test('deleting the last photo leaves no row in the summaries', async () => {
  await owner.delete(`/photos/${photoId}`);
  const { rowCount } = await db.query(
    'SELECT FROM photo_counts UNION ALL SELECT FROM photo_days',
  );
  assert.equal(rowCount, 0);
});
