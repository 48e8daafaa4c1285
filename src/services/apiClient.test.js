import { createErrorResponse, stubApi } from '../../test/jest/apiStub';
import { createTestContext } from '../../test/jest/context';
import { createDeferred } from '../../test/jest/deferred';
import { buildTokens, SERVER } from '../../test/jest/fixtures';

const REFRESHED_TOKENS = buildTokens({
  accessToken: 'access-2',
  refreshToken: 'refresh-2',
});

function createUnauthenticatedResponse() {
  return createErrorResponse(401, 'UNAUTHENTICATED');
}

function listAlbumsWithRefreshedToken({ headers }) {
  return headers.authorization === 'Bearer access-2'
    ? { albums: [] }
    : createUnauthenticatedResponse();
}

let api;
let platform;
let server;
let stores;

beforeEach(async () => {
  ({ api, platform, stores } = await createTestContext());
  server = stubApi({
    'GET /albums': listAlbumsWithRefreshedToken,
    'POST /auth/refresh': REFRESHED_TOKENS,
  });
});

const requestAlbums = () => api.request('GET', '/albums');

describe('with an expired access token', () => {
  test('10 parallel requests share one refresh and all succeed', async () => {
    const bodies = await Promise.all(Array.from({ length: 10 }, requestAlbums));

    expect(bodies).toEqual(Array(10).fill({ albums: [] }));
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a 401 that arrives after the refresh causes no second one', async () => {
    const slowResponse = createDeferred();
    stubApi({
      'GET /users': jest
        .fn(() => ({}))
        .mockReturnValueOnce(slowResponse.promise),
    });
    const slowRequest = api.request('GET', '/users');
    await requestAlbums();

    slowResponse.resolve(createUnauthenticatedResponse());
    await slowRequest;

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('the refreshed tokens survive a restart', async () => {
    await requestAlbums();

    const restarted = await createTestContext({ platform: { ...platform } });

    expect(restarted.stores.session.tokens).toEqual(REFRESHED_TOKENS);
  });

  test('the refresh after a lost refresh response succeeds', async () => {
    stubApi({
      'POST /auth/refresh': jest
        .fn(() => REFRESHED_TOKENS)
        .mockRejectedValueOnce(new TypeError('Network request failed')),
    });
    await expect(requestAlbums()).rejects.toMatchObject({
      code: 'UNREACHABLE',
    });

    expect(await requestAlbums()).toEqual({ albums: [] });
  });

  test('a refused refresh signs out and keeps the address', async () => {
    stubApi({ 'POST /auth/refresh': createUnauthenticatedResponse });

    await expect(requestAlbums()).rejects.toMatchObject({
      code: 'SESSION_EXPIRED',
    });

    expect(stores.session).toMatchObject({
      tokens: null,
      hasExpired: true,
      server: SERVER,
    });
  });

  test.each([
    ['a server error', () => createErrorResponse(500, 'INTERNAL_ERROR')],
    ['a proxy error page', () => new Response('<h1>', { status: 502 })],
    ["another device's 401", () => Response.json({}, { status: 401 })],
    ['a captive portal', () => new Response('<html>')],
  ])('%s in answer to the refresh keeps the session', async (_, respond) => {
    stubApi({ 'POST /auth/refresh': respond });

    await expect(requestAlbums()).rejects.toThrow();

    expect(stores.session.tokens).toEqual(buildTokens());
  });

  test('a request is retried only once', async () => {
    stubApi({ 'GET /albums': createUnauthenticatedResponse });

    await expect(requestAlbums()).rejects.toMatchObject({ status: 401 });

    expect(server.getRequests('GET /albums')).toHaveLength(2);
  });

  test('a refresh that finishes after sign-out restores no session', async () => {
    stubApi({
      'POST /auth/refresh': async () => {
        await stores.session.removeTokens();
        return REFRESHED_TOKENS;
      },
    });

    await expect(requestAlbums()).rejects.toThrow();

    expect(stores.session.isSignedIn).toBe(false);
  });

  test('a download is repeated with the refreshed token', async () => {
    platform.fileSystem.downloadFile.mockRejectedValueOnce({ status: 401 });

    await api.downloadFile({ path: '/api/v1/photos/1/original' });

    expect(platform.fileSystem.downloadFile).toHaveBeenLastCalledWith({
      url: `${SERVER.baseUrl}/api/v1/photos/1/original`,
      headers: { Authorization: 'Bearer access-2' },
    });
  });
});

describe('a download that fails without a status', () => {
  const nativeError = new Error('Native failure');

  function failDownload() {
    platform.fileSystem.downloadFile.mockRejectedValue(nativeError);
    return api.downloadFile({ path: '/api/v1/photos/1/original' });
  }

  test('is UNREACHABLE when the server does not answer', async () => {
    server.setReachable(false);

    await expect(failDownload()).rejects.toMatchObject({ code: 'UNREACHABLE' });
  });

  test('keeps its own error when the server answers', async () => {
    await expect(failDownload()).rejects.toBe(nativeError);
  });
});

test('discards a response that arrives after another user signed in', async () => {
  stubApi({
    'GET /albums': async () => {
      await stores.session.saveTokens(buildTokens({ userId: 'other' }));
      return { albums: [] };
    },
  });

  await expect(requestAlbums()).rejects.toMatchObject({
    code: 'SESSION_EXPIRED',
  });
});

test('keeps the path prefix of the base URL', async () => {
  stores.session.setServer({ ...SERVER, baseUrl: `${SERVER.baseUrl}/photos` });

  await api.request('GET', '/me');

  expect(server.getRequests()[0].url).toBe(
    `${SERVER.baseUrl}/photos/api/v1/me`,
  );
});

test('refuses a media path that would change the host', () => {
  expect(() => api.getMediaSource('@other.example.test/')).toThrow(
    'must begin with /api/v1/',
  );
});

test('never restores tokens for another server address', async () => {
  stores.session.setServer({
    ...SERVER,
    baseUrl: 'https://other.example.test',
  });

  const restarted = await createTestContext({
    platform: { ...platform },
    isSignedIn: false,
  });

  expect(restarted.stores.session.isSignedIn).toBe(false);
});

test('starts signed out when secure storage is unreadable', async () => {
  platform.secureStorage.getItem.mockRejectedValue(new Error('Invalid key'));

  const restarted = await createTestContext({
    platform: { ...platform },
    isSignedIn: false,
  });

  expect(restarted.stores.session.isSignedIn).toBe(false);
});
