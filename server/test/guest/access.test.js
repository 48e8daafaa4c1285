import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createTestAlbum, insertTestPhoto } from '../support/fixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { createPageClient, getRedirectPath } from '../support/pageClient.js';
import {
  createTestShareLink,
  SHARE_PASSWORD,
  unlockShareLink,
} from '../support/shareLinks.js';
import { createTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadClient.js';

const server = await createTestServer();
after(() => server.close());
const { app, db, owner } = server;

const album = await createTestAlbum(owner, {
  title: 'Coast 2023',
  placeName: 'Lisbon',
  placeLat: 38.72,
  placeLon: -9.14,
});
const photo = await uploadPhoto(server, owner, {
  albumId: album.id,
  content: await createJpeg(),
});

const RESOURCE_PATHS = [
  `/photos/${photo.id}/thumbnail`,
  `/photos/${photo.id}/display`,
  `/photos/${photo.id}/original`,
  '/map?width=390&height=300&scheme=light',
  '/map/markers?zoom=5',
  '/tiles/light/0/0/0.png',
];

async function openNewLink(albumId = album.id) {
  const link = await createTestShareLink(owner, albumId);
  return { link, guest: await unlockShareLink(app, link) };
}

async function listStatuses(client, link, paths) {
  const responses = await Promise.all(
    paths.map(path => client.get(link.path + path)),
  );
  return [...new Set(responses.map(response => response.statusCode))];
}

function submitPassword(link, password, remoteAddress) {
  return app.inject({
    method: 'POST',
    url: link.path,
    remoteAddress,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ password }).toString(),
  });
}

describe('the password', async () => {
  const { link, guest } = await openNewLink();

  test('is required for every route below the link', async () => {
    assert.deepEqual(
      await listStatuses(createPageClient(app), link, RESOURCE_PATHS),
      [401],
    );
  });

  test('is asked on a page that reveals nothing about the album', async () => {
    const { body } = await app.inject(link.path);

    assert.doesNotMatch(body, RegExp(`Coast|Lisbon|${album.id}|${photo.id}`));
  });

  test('gives 401 with the form when it is wrong', async () => {
    const response = await submitPassword(link, 'anchovies');

    assert.equal(response.statusCode, 401);
    assert.match(response.body, /name="password"[^]*That isn’t the password/);
  });

  test('gives 401 when the form has no body', async () => {
    const response = await app.inject({ method: 'POST', url: link.path });

    assert.equal(response.statusCode, 401);
  });

  test('is accepted with the spaces that pasting adds', async () => {
    const response = await submitPassword(link, ` ${SHARE_PASSWORD}\n`);

    assert.equal(response.statusCode, 303);
  });

  test('is asked again at the unlocked address in another browser', async () => {
    const unlockResponse = await submitPassword(link, SHARE_PASSWORD);

    const { body } = await app.inject(getRedirectPath(unlockResponse));

    assert.match(body, /name="password"/);
  });

  test('sets a cookie that scripts cannot read and that expires with the link', async () => {
    const [cookie] = (await submitPassword(link, SHARE_PASSWORD)).cookies;

    assert.deepEqual(
      [cookie.httpOnly, cookie.expires.toUTCString()],
      [true, new Date(link.expiresAt).toUTCString()],
    );
  });

  test('does not unlock another link with the same password', async () => {
    const otherLink = await createTestShareLink(owner, album.id);
    const [cookieValue] = Object.values(guest.cookies);

    const response = await app.inject({
      url: otherLink.path + RESOURCE_PATHS[0],
      cookies: { [`homeroll_guest_${otherLink.id}`]: cookieValue },
    });

    assert.equal(response.statusCode, 401);
  });
});

describe('after 10 wrong passwords from one address', async () => {
  const link = await createTestShareLink(owner, album.id);
  await Promise.all(
    Array.from({ length: 10 }, () => submitPassword(link, 'anchovies')),
  );

  test('the right password gives 429 with the form', async () => {
    const response = await submitPassword(link, SHARE_PASSWORD);

    assert.equal(response.statusCode, 429);
    assert.match(response.body, /name="password"[^]*Too many tries/);
  });

  test('another address can still unlock the link', async () => {
    const response = await submitPassword(link, SHARE_PASSWORD, '127.0.0.2');

    assert.equal(response.statusCode, 303);
  });
});

describe('an unlocked link', async () => {
  const { link, guest } = await openNewLink();

  test('serves no original', async () => {
    const response = await guest.get(
      `${link.path}/photos/${photo.id}/original`,
    );

    assert.equal(response.statusCode, 404);
  });

  test("serves no photo of the owner's other albums", async () => {
    const { id: albumId } = await createTestAlbum(owner);
    const photoId = await insertTestPhoto(db, owner, { albumId });

    assert.deepEqual(
      await listStatuses(guest, link, [
        `/photos/${photoId}/thumbnail`,
        `/photos/${photoId}/display`,
      ]),
      [404],
    );
  });

  test('makes the browser revalidate a cached photo', async () => {
    const { headers } = await guest.get(link.path + RESOURCE_PATHS[0]);

    assert.equal(headers['cache-control'], 'private, no-cache');
  });

  test('redirects from its address with a trailing slash', async () => {
    assert.equal(getRedirectPath(await guest.get(`${link.path}/`)), link.path);
  });

  test('forbids cross-origin content, referrers and indexing', async () => {
    const { headers } = await guest.get(link.path);

    assert.match(headers['content-security-policy'], /^default-src 'none'/);
    assert.doesNotMatch(headers['content-security-policy'], /unsafe|http|\*/);
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.match(headers['x-robots-tag'], /noindex/);
  });
});

for (const [event, endLink] of [
  ['revocation', link => owner.delete(`/share-links/${link.id}`)],
  ['deletion of the album', link => owner.delete(`/albums/${link.albumId}`)],
  [
    'expiry',
    link =>
      db.query('UPDATE share_links SET expires_at = now() WHERE id = $1', [
        link.id,
      ]),
  ],
]) {
  test(`every route gives 410 to an unlocked browser after ${event}`, async () => {
    const { id: albumId } = await createTestAlbum(owner);
    const { link, guest } = await openNewLink(albumId);

    await endLink(link);

    assert.deepEqual(
      await listStatuses(guest, link, ['', '/', ...RESOURCE_PATHS]),
      [410],
    );
  });
}

test('the right password gives 410 after revocation', async () => {
  const link = await createTestShareLink(owner, album.id);
  await owner.delete(`/share-links/${link.id}`);

  assert.equal((await submitPassword(link, SHARE_PASSWORD)).statusCode, 410);
});

for (const path of ['/s/0123', '/s/%00', '/s/', '/s']) {
  test(`${path} explains that the link is incomplete`, async () => {
    assert.match((await app.inject(path)).body, /This link doesn’t work/);
  });
}
