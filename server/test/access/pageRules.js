import { randomUUID } from 'node:crypto';
import { SHARE_PASSWORD } from '../support/shareLinks.js';
import { PASSWORD } from './library.js';
import {
  expectForAdministrator,
  expectForAll,
  expectForGuest,
  expectForMembers,
  SIGN_IN_REDIRECT,
} from './outcomes.js';

// Disabled, and without PUBLIC_URL the connection test stops before a request.
const SSO_FORM = {
  issuerUrl: 'http://127.0.0.1',
  clientId: 'homeroll',
  clientSecret: 'secret',
};

const createNames = () => ({ displayName: 'Sofia', username: randomUUID() });
const targetLink = ({ token }) => ({ token });
const targetSharedPhoto = ({ photo, token }) => ({ token, id: photo.id });

function targetMember(form) {
  return ({ otherUser }) => ({ id: otherUser.id, form });
}

function targetIdentity(buildForm) {
  return async library => ({
    id: await library.createIdentity(),
    form: buildForm?.(library),
  });
}

function createAssetRule(groupName, fileName) {
  return [
    `GET /assets/${groupName}/:fileName`,
    expectForAll(200),
    () => ({ fileName }),
  ];
}

/** As API_RULES, from the root. A POST sends `form` with a valid CSRF token. */
export const PAGE_RULES = [
  ['GET /', expectForAll(303)],
  createAssetRule('web', 'icon.svg'),
  createAssetRule('admin', 'shell.css'),
  createAssetRule('guest', 'album.js'),
  createAssetRule('vendor', 'leaflet.css'),

  ['GET /s/:token', expectForAll(200), targetLink],
  ['GET /s/:token/', expectForAll(303), targetLink],
  ['POST /s/:token', expectForAll(401), targetLink],
  [
    'POST /s/:token',
    expectForAll(303),
    ({ token }) => ({ token, form: { password: SHARE_PASSWORD } }),
  ],
  [
    'GET /s/:token/photos/:id/thumbnail',
    expectForGuest(200),
    targetSharedPhoto,
  ],
  ['GET /s/:token/photos/:id/display', expectForGuest(200), targetSharedPhoto],
  [
    'GET /s/:token/map',
    expectForGuest(200),
    ({ token }) => ({
      token,
      query: { width: 390, height: 300, scheme: 'light' },
    }),
  ],
  [
    'GET /s/:token/map/markers',
    expectForGuest(200),
    ({ token }) => ({ token, query: { zoom: 8 } }),
  ],
  [
    'GET /s/:token/tiles/:scheme/:z/:x/:y.png',
    expectForGuest(200),
    ({ token }) => ({ token, scheme: 'light', z: 0, x: 0, y: 0 }),
  ],
  ['GET /s/:token/*', expectForGuest(404), targetLink],

  // The library has an administrator, so no setup token is valid.
  ['GET /admin/setup', expectForAll(404)],
  ['POST /admin/setup', expectForAll(404)],
  ['GET /admin/sign-in', expectForAll(200, { administrator: 303 })],
  [
    'POST /admin/sign-in',
    expectForMembers(403, { administrator: 303 }),
    ({ user }) => ({
      form: { username: user?.username ?? 'nobody', password: PASSWORD },
    }),
  ],
  ['POST /admin/sign-out', expectForAll(SIGN_IN_REDIRECT)],
  ['GET /admin', expectForAdministrator(200)],
  // Fastify also serves GET here, but reports only this route to onRoute.
  ['HEAD /admin/', expectForAdministrator(200)],
  [
    'POST /admin/jobs/:id/retry',
    expectForAdministrator(303),
    () => ({ id: 0 }),
  ],
  ['GET /admin/site', expectForAdministrator(200)],
  [
    'POST /admin/site',
    expectForAdministrator(303),
    () => ({ form: { siteName: 'Our Photos' } }),
  ],

  ['GET /admin/members', expectForAdministrator(200)],
  ['GET /admin/members/new', expectForAdministrator(200)],
  [
    'POST /admin/members/new',
    expectForAdministrator(303),
    () => ({ form: { ...createNames(), password: PASSWORD } }),
  ],
  ['GET /admin/members/:id', expectForAdministrator(200), targetMember()],
  [
    'POST /admin/members/:id',
    expectForAdministrator(303),
    targetMember(createNames()),
  ],
  [
    'POST /admin/members/:id/password',
    expectForAdministrator(303),
    targetMember({ password: PASSWORD }),
  ],
  [
    'GET /admin/members/:id/deactivate',
    expectForAdministrator(200),
    targetMember(),
  ],
  [
    'POST /admin/members/:id/deactivate',
    expectForAdministrator(303),
    targetMember(),
  ],
  [
    'POST /admin/members/:id/reactivate',
    expectForAdministrator(303),
    targetMember(),
  ],

  ['GET /admin/sso', expectForAdministrator(200)],
  ['POST /admin/sso', expectForAdministrator(303), () => ({ form: SSO_FORM })],
  [
    'POST /admin/sso/test',
    expectForAdministrator(409),
    () => ({ form: SSO_FORM }),
  ],
  [
    'GET /admin/sso/identities/:id',
    expectForAdministrator(200),
    targetIdentity(),
  ],
  [
    'POST /admin/sso/identities/:id/approve',
    expectForAdministrator(303),
    targetIdentity(createNames),
  ],
  [
    'POST /admin/sso/identities/:id/link',
    expectForAdministrator(303),
    targetIdentity(({ otherUser }) => ({ userId: otherUser.id })),
  ],
  [
    'POST /admin/sso/identities/:id/reject',
    expectForAdministrator(303),
    targetIdentity(),
  ],
  [
    'POST /admin/sso/identities/:id/remove',
    expectForAdministrator(303),
    targetIdentity(),
  ],
];
