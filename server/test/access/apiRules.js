import { getTimeAhead } from '../support/shareLinks.js';
import { PASSWORD } from './library.js';
import {
  expectForAll,
  expectForAudience,
  expectForMembers,
  expectForOwner,
  expectForOwnerPrivately,
} from './outcomes.js';

const TUS_HEADERS = { 'tus-resumable': '1.0.0' };

const targetAlbum = ({ album }) => ({ id: album.id });
const targetPhoto = ({ photo }) => ({ id: photo.id });
const targetUpload = async ({ createUpload }) => ({
  id: await createUpload(),
  headers: TUS_HEADERS,
});

/**
 * `[route below /api/v1, outcome by role, buildRequest?]`. `buildRequest`
 * receives the library and the caller's credentials, and returns the route's
 * parameters with any `query`, `body` and `headers`.
 */
export const API_RULES = [
  ['GET /info', expectForAll(200)],
  ['GET /health', expectForAll(200)],
  [
    'POST /auth/login',
    expectForMembers(200),
    ({ user }) => ({
      body: { username: user?.username ?? 'nobody', password: PASSWORD },
    }),
  ],
  [
    'POST /auth/refresh',
    expectForMembers(200),
    ({ refreshToken }) => ({ body: { refreshToken } }),
  ],
  ['POST /auth/logout', expectForMembers(204)],
  // Public; without a valid request from the app, they refuse every caller.
  ['GET /auth/sso/authorize', expectForAll(400)],
  ['GET /auth/sso/callback', expectForAll(400)],
  [
    'POST /auth/sso/token',
    expectForAll(400),
    () => ({ body: { code: 'unknown', codeVerifier: 'a'.repeat(43) } }),
  ],
  ['GET /me', expectForMembers(200)],
  [
    'POST /me/password',
    expectForMembers(400),
    () => ({ body: { currentPassword: 'wrong', newPassword: PASSWORD } }),
  ],
  ['GET /users', expectForMembers(200)],
  ['GET /events', expectForMembers(200)],
  ['GET /search', expectForMembers(200)],
  ['GET /search/facets', expectForMembers(200)],
  ['GET /search/suggestions', expectForMembers(200)],
  ['GET /places', expectForMembers(200), () => ({ query: { q: 'Lisbon' } })],
  [
    'GET /tiles/:token/:scheme/:z/:x/:y.png',
    expectForMembers(200),
    ({ tileToken }) => ({
      token: tileToken,
      scheme: 'light',
      z: 0,
      x: 0,
      y: 0,
    }),
  ],

  ['GET /albums', expectForMembers(200)],
  ['POST /albums', expectForMembers(201), () => ({ body: { title: 'New' } })],
  ['GET /albums/:id', expectForAudience(200), targetAlbum],
  [
    'PATCH /albums/:id',
    expectForOwner(200),
    ({ album }) => ({ id: album.id, body: { title: 'Renamed' } }),
  ],
  [
    'DELETE /albums/:id',
    expectForOwner(204),
    async ({ createAlbum }) => ({ id: (await createAlbum()).id }),
  ],
  ['GET /albums/:id/journey-suggestion', expectForAudience(200), targetAlbum],
  ['GET /albums/:id/photos', expectForAudience(200), targetAlbum],
  [
    'POST /albums/:id/photos',
    expectForAudience(204),
    async ({ album, createPhoto, user }) => ({
      id: album.id,
      body: { photoIds: [await createPhoto(user)] },
    }),
  ],
  [
    'DELETE /albums/:id/photos/:photoId',
    expectForOwner(204),
    async ({ album, createPhoto }) => ({
      id: album.id,
      photoId: await createPhoto(),
    }),
  ],

  ['GET /albums/:id/share-links', expectForOwner(200), targetAlbum],
  [
    'POST /albums/:id/share-links',
    expectForOwner(201),
    ({ album }) => ({
      id: album.id,
      body: { password: PASSWORD, expiresAt: getTimeAhead(24) },
    }),
  ],
  [
    'DELETE /share-links/:id',
    expectForOwnerPrivately(204),
    ({ revocableLink }) => ({ id: revocableLink.id }),
  ],

  ['GET /photos/:id', expectForAudience(200), targetPhoto],
  ['GET /photos/:id/thumbnail', expectForAudience(200), targetPhoto],
  ['GET /photos/:id/display', expectForAudience(200), targetPhoto],
  ['GET /photos/:id/original', expectForAudience(200), targetPhoto],
  [
    'PATCH /photos/:id',
    expectForAudience(200),
    ({ photo }) => ({ id: photo.id, body: { people: ['Mum'] } }),
  ],
  [
    'PATCH /photos/:id',
    expectForOwner(200),
    ({ photo }) => ({ id: photo.id, body: { takenAt: '2023-08-08T20:41:00' } }),
  ],
  [
    'DELETE /photos/:id',
    expectForOwner(204),
    async ({ createPhoto }) => ({ id: await createPhoto() }),
  ],

  [
    'POST /uploads',
    expectForMembers(201),
    () => ({
      headers: {
        ...TUS_HEADERS,
        'upload-length': '1',
        'upload-metadata': `filename ${btoa('photo.jpg')}`,
      },
    }),
  ],
  ['HEAD /uploads/:id', expectForOwnerPrivately(200), targetUpload],
  ['DELETE /uploads/:id', expectForOwnerPrivately(204), targetUpload],
  [
    'PATCH /uploads/:id',
    expectForOwnerPrivately(204),
    async ({ createUpload, uploadSizeBytes }) => ({
      id: await createUpload(),
      body: Buffer.alloc(0),
      headers: {
        ...TUS_HEADERS,
        'content-type': 'application/offset+octet-stream',
        'upload-offset': String(uploadSizeBytes),
      },
    }),
  ],
  [
    'POST /uploads/:id/complete',
    expectForOwnerPrivately(200),
    async ({ createUpload }) => ({ id: await createUpload(), body: {} }),
  ],
];
