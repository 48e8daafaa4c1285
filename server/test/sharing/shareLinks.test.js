import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertApiError, createTestAlbum } from '../support/fixtures.js';
import {
  createTestShareLink,
  getTimeAhead,
  SHARE_PASSWORD,
} from '../support/shareLinks.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
after(() => server.close());
const { db, owner } = server;

const album = await createTestAlbum(owner);

function requestShareLink(fields, options) {
  return owner.post(
    `/albums/${album.id}/share-links`,
    { password: SHARE_PASSWORD, expiresAt: getTimeAhead(24), ...fields },
    options,
  );
}

async function listShareLinkIds(albumId) {
  const response = await owner.get(`/albums/${albumId}/share-links`);
  return response.json().shareLinks.map(shareLink => shareLink.id);
}

test('returns exactly the fields of a ShareLink', async () => {
  const expiresAt = getTimeAhead(24);

  const { id, url, createdAt, ...fields } = (
    await requestShareLink({ expiresAt })
  ).json();

  assert.ok(id && url && createdAt);
  assert.deepEqual(fields, { albumId: album.id, expiresAt, revoked: false });
});

test('uses the address that the owner reached without PUBLIC_URL', async () => {
  const headers = { host: '192.168.1.20:8080' };

  const response = await requestShareLink({}, { headers });

  assert.match(
    response.json().url,
    /^http:\/\/192\.168\.1\.20:8080\/s\/[\da-f]{32}$/,
  );
});

test('uses PUBLIC_URL with its path prefix', async t => {
  const publicServer = await createTestServer({
    environment: { PUBLIC_URL: 'https://family.test/photos/' },
  });
  t.after(() => publicServer.close());
  const { id } = await createTestAlbum(publicServer.owner);

  const { url } = await createTestShareLink(publicServer.owner, id);

  assert.match(url, /^https:\/\/family\.test\/photos\/s\/\w+$/);
});

test('reports the base address of links for an album that has none', async () => {
  const { id } = await createTestAlbum(owner);

  const response = await owner.get(`/albums/${id}/share-links`, {
    headers: { host: '192.168.1.20:8080' },
  });

  assert.deepEqual(response.json(), {
    baseUrl: 'http://192.168.1.20:8080',
    shareLinks: [],
  });
});

test('stores only a hash of the password', async () => {
  const { id } = await createTestShareLink(owner, album.id);

  const { rows } = await db.query('SELECT * FROM share_links WHERE id = $1', [
    id,
  ]);

  assert.match(rows[0].password_hash, /^\$argon2id\$/);
  assert.ok(!JSON.stringify(rows).includes(SHARE_PASSWORD));
});

for (const [description, fields] of [
  ['a password of 7 characters', { password: '1234567' }],
  ['a password padded to 8 characters with spaces', { password: ' 123456 ' }],
  ['no end date', { expiresAt: undefined }],
  ['an end date that is not a date', { expiresAt: 'tomorrow' }],
  ['an end date in the past', { expiresAt: getTimeAhead(-1) }],
  ['an end date less than 1 hour ahead', { expiresAt: getTimeAhead(0.9) }],
  ['an end date over 1 year ahead', { expiresAt: getTimeAhead(367 * 24) }],
]) {
  test(`refuses ${description}`, async () => {
    assertApiError(await requestShareLink(fields), 400, 'INVALID_INPUT');
  });
}

for (const [description, hourCount] of [
  ['1 hour', 1],
  ['1 year', 365 * 24],
]) {
  test(`accepts an end date ${description} ahead`, async () => {
    const expiresAt = getTimeAhead(hourCount);

    assert.equal((await requestShareLink({ expiresAt })).statusCode, 201);
  });
}

test("lists an album's links, newest first", async () => {
  const { id: albumId } = await createTestAlbum(owner);
  const older = await createTestShareLink(owner, albumId);
  const newer = await createTestShareLink(owner, albumId);

  assert.deepEqual(await listShareLinkIds(albumId), [newer.id, older.id]);
});

test('omits a revoked link from the list', async () => {
  const { id } = await createTestShareLink(owner, album.id);

  await owner.delete(`/share-links/${id}`);

  assert.ok(!(await listShareLinkIds(album.id)).includes(id));
});

test('omits an expired link from the list', async () => {
  const { id } = await createTestShareLink(owner, album.id);

  await db.query('UPDATE share_links SET expires_at = now() WHERE id = $1', [
    id,
  ]);

  assert.ok(!(await listShareLinkIds(album.id)).includes(id));
});

test('accepts a repeated revocation', async () => {
  const { id } = await createTestShareLink(owner, album.id);
  await owner.delete(`/share-links/${id}`);

  assert.equal((await owner.delete(`/share-links/${id}`)).statusCode, 204);
});
