import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import {
  assertApiError,
  createTestAlbum,
  insertTestPhoto,
} from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';

const JOURNEY = {
  stops: [
    { name: 'Lisbon', lat: 38.72, lon: -9.14 },
    { name: 'Porto', lat: 41.15, lon: -8.61 },
  ],
  legModes: ['car'],
};

const server = await createTestServer();
after(() => server.close());
beforeEach(() => server.db.query('DELETE FROM albums'));
const { admin, db, member, outsider, owner } = server;

async function listNumberedTitles(user) {
  const { albums } = (await user.get('/albums')).json();
  return albums.map(({ number, title }) => `${number} ${title}`);
}

async function patchAlbum(album, changes) {
  return (await owner.patch(`/albums/${album.id}`, changes)).json();
}

function getDates({ startDate, endDate, hasCustomDates }) {
  return [startDate, endDate, hasCustomDates];
}

describe('audience', () => {
  const expectedViewers = {
    everyone: ['owner', 'member', 'outsider', 'admin'],
    members: ['owner', 'member'],
    private: ['owner'],
  };

  for (const [audience, expected] of Object.entries(expectedViewers)) {
    test(`${audience} is visible to ${expected.join(', ')}`, async () => {
      const album = await createTestAlbum(owner, {
        audience,
        memberIds: [member.id],
      });
      const photoId = await insertTestPhoto(db, owner, { albumId: album.id });
      const paths = [
        `/albums/${album.id}`,
        `/albums/${album.id}/photos`,
        `/photos/${photoId}`,
      ];
      for (const user of [owner, member, outsider, admin]) {
        const expectedStatus = expected.includes(user.username) ? 200 : 404;
        for (const path of paths) {
          const { statusCode } = await user.get(path);
          assert.equal(statusCode, expectedStatus, `${user.username} ${path}`);
        }
      }
    });
  }

  test('defaults to private', async () => {
    const response = await owner.post('/albums', { title: 'Coast' });
    assert.equal(response.json().audience, 'private');
  });

  test('hides the photos from a removed member at once', async () => {
    const album = await createTestAlbum(owner, {
      audience: 'members',
      memberIds: [member.id],
    });
    const photoId = await insertTestPhoto(db, owner, { albumId: album.id });
    await patchAlbum(album, { memberIds: [outsider.id] });
    assertApiError(await member.get(`/photos/${photoId}`), 404, 'NOT_FOUND');
  });
});

describe('numbers', () => {
  test('follow the start date, or the creation time without one', async () => {
    await createTestAlbum(owner, { title: 'Newer', startDate: '2023-01-01' });
    await createTestAlbum(owner, { title: 'Undated' });
    await createTestAlbum(owner, { title: 'Older', startDate: '2019-01-01' });
    assert.deepEqual(await listNumberedTitles(owner), [
      '1 Undated',
      '2 Newer',
      '3 Older',
    ]);
  });

  test('leave no gap for a hidden album', async () => {
    await createTestAlbum(owner, { title: 'Shared' });
    await createTestAlbum(owner, { title: 'Hidden', audience: 'private' });
    assert.deepEqual(await listNumberedTitles(member), ['1 Shared']);
  });

  test('are the same in the list and in one album', async () => {
    for (const audience of ['everyone', 'private', 'everyone']) {
      await createTestAlbum(owner, { audience, startDate: '2023-01-01' });
    }
    const [, expected] = (await member.get('/albums')).json().albums;
    const album = (await member.get(`/albums/${expected.id}`)).json();
    assert.equal(album.number, expected.number);
  });
});

describe('dates', () => {
  async function createAlbumWithPhotos(fields) {
    const album = await createTestAlbum(owner, fields);
    for (const takenAt of [
      '2019-12-31T23:59:30-05:00',
      null,
      '2019-12-24T10:00:00',
    ]) {
      await insertTestPhoto(db, owner, { albumId: album.id, takenAt });
    }
    return (await owner.get(`/albums/${album.id}`)).json();
  }

  test('are null for an empty album', async () => {
    assert.deepEqual(getDates(await createTestAlbum(owner)), [
      null,
      null,
      false,
    ]);
  });

  test("are the range of the photos' wall-clock dates", async () => {
    const album = await createAlbumWithPhotos();
    assert.deepEqual(getDates(album), ['2019-12-24', '2019-12-31', false]);
  });

  test("are the owner's when set", async () => {
    const album = await createAlbumWithPhotos({ startDate: '2020-02-29' });
    assert.deepEqual(getDates(album), ['2020-02-29', null, true]);
  });

  test("return to the photos' range when cleared", async () => {
    const album = await createAlbumWithPhotos({ startDate: '2020-02-29' });
    const updatedAlbum = await patchAlbum(album, {
      startDate: null,
      endDate: null,
    });
    assert.deepEqual(getDates(updatedAlbum), [
      '2019-12-24',
      '2019-12-31',
      false,
    ]);
  });

  test('refuse an end before the stored start', async () => {
    const { id } = await createTestAlbum(owner, { startDate: '2020-02-29' });
    const response = await owner.patch(`/albums/${id}`, {
      endDate: '2020-01-01',
    });
    assertApiError(response, 400, 'INVALID_INPUT');
  });
});

describe('creating', () => {
  test('returns the journey', async () => {
    const { stops, legs } = await createTestAlbum(owner, { journey: JOURNEY });
    assert.deepEqual(
      legs.map(({ fromStopId, toStopId, mode }) => [
        fromStopId,
        toStopId,
        mode,
      ]),
      [[stops[0].id, stops[1].id, 'car']],
    );
  });

  const invalidFields = {
    'a blank title': { title: '  ' },
    'a title of 121 characters': { title: 'x'.repeat(121) },
    'a NUL character': { title: 'a\0b' },
    'an impossible date': { startDate: '2023-02-30' },
    'an end date alone': { endDate: '2023-02-01' },
    'a latitude alone': { placeLat: 10 },
    'an unknown member': { audience: 'members', memberIds: [randomUUID()] },
    'a missing leg mode': { journey: { ...JOURNEY, legModes: [] } },
  };
  for (const [name, fields] of Object.entries(invalidFields)) {
    test(`refuses ${name}`, async () => {
      const response = await owner.post('/albums', { title: 'A', ...fields });
      assertApiError(response, 400, 'INVALID_INPUT');
    });
  }
});

describe('editing', () => {
  test('keeps the omitted fields', async () => {
    const album = await createTestAlbum(owner, {
      audience: 'members',
      memberIds: [member.id],
      placeName: 'Porto',
      placeLat: 41.15,
      placeLon: -8.61,
      startDate: '2023-07-01',
      endDate: '2023-07-09',
      journey: JOURNEY,
    });
    const updatedAlbum = await patchAlbum(album, { title: 'North' });
    const { updatedAt } = updatedAlbum;
    assert.deepEqual(updatedAlbum, { ...album, title: 'North', updatedAt });
  });

  test('drops the coordinates of a replaced place', async () => {
    const album = await createTestAlbum(owner, {
      placeName: 'Porto',
      placeLat: 41,
      placeLon: -8,
    });
    const { placeLat } = await patchAlbum(album, { placeName: 'Home' });
    assert.equal(placeLat, null);
  });

  test('is forbidden to another member', async () => {
    const { id } = await createTestAlbum(owner);
    const response = await member.patch(`/albums/${id}`, { title: 'Mine' });
    assertApiError(response, 403, 'FORBIDDEN');
  });
});

describe('deleting', () => {
  test('removes the album from the list', async () => {
    const { id } = await createTestAlbum(owner, { journey: JOURNEY });
    await owner.delete(`/albums/${id}`);
    assert.deepEqual(await listNumberedTitles(owner), []);
  });

  test('is forbidden to another member', async () => {
    const { id } = await createTestAlbum(owner);
    assertApiError(await member.delete(`/albums/${id}`), 403, 'FORBIDDEN');
  });

  test("keeps a contributor's photo for its uploader", async () => {
    const { id } = await createTestAlbum(owner);
    const photoId = await insertTestPhoto(db, member, { albumId: id });
    await owner.delete(`/albums/${id}`);
    assert.deepEqual(
      (await member.get(`/photos/${photoId}`)).json().albumIds,
      [],
    );
  });

  test('hides its photos from everyone else', async () => {
    const { id } = await createTestAlbum(owner);
    const photoId = await insertTestPhoto(db, member, { albumId: id });
    await owner.delete(`/albums/${id}`);
    assertApiError(await owner.get(`/photos/${photoId}`), 404, 'NOT_FOUND');
  });
});
