import { act } from '@testing-library/react-native';
import { createErrorResponse, stubApi } from '../../test/jest/apiStub';
import { createDeferred } from '../../test/jest/deferred';
import { buildTokens, OTHER_USER, SERVER } from '../../test/jest/fixtures';
import { renderHookWithProviders, runMutation } from '../../test/jest/render';
import { REQUEST_TIMEOUT_MS } from './http';
import {
  useConnectMutation,
  useSignInMutation,
  useSignOutMutation,
  useSsoSignInMutation,
} from './index';
import { queryKeys } from './queryKeys';
import { probeServer } from './serverProbe';

const CREDENTIALS = { username: 'anna', password: 'correct horse' };

let mutations;
let platform;
let queryClient;
let stores;

async function renderMutations(options) {
  const { result, context } = await renderHookWithProviders(
    () => ({
      connect: useConnectMutation(),
      signIn: useSignInMutation(),
      signInWithSso: useSsoSignInMutation(),
      signOut: useSignOutMutation(),
    }),
    options,
  );
  mutations = result.current;
  ({ platform, queryClient, stores } = context);
}

const failWith = message => () => Promise.reject(new TypeError(message));

function createRedirectedResponse(url) {
  const response = Response.json({ service: 'homeroll' });
  return Object.defineProperty(response, 'url', { value: url });
}

describe('connect', () => {
  beforeEach(() => renderMutations({ isSignedIn: false }));
  afterEach(() => jest.useRealTimers());

  test('saves the address with the server info', async () => {
    await runMutation(mutations.connect, ' Photos.Example.test/ ');

    expect(stores.session.server).toEqual(SERVER);
  });

  test.each([
    ['UNREACHABLE', failWith('Failed to connect')],
    ['UNREACHABLE', () => new Response('Bad Gateway', { status: 502 })],
    ['CERTIFICATE_NOT_TRUSTED', failWith('Trust anchor not found.')],
    ['CERTIFICATE_NOT_TRUSTED', failWith('The certificate is invalid.')],
    ['CERTIFICATE_NOT_TRUSTED', failWith('Сертификат недействителен.')],
    ['NOT_A_PHOTO_LIBRARY', () => new Response('<html>')],
    ['NOT_A_PHOTO_LIBRARY', () => ({ service: 'other' })],
    ['ADDRESS_REDIRECTED', () => createRedirectedResponse('https://b.test/')],
  ])('reports %s (case %#)', async (expectedCode, respond) => {
    stubApi({ 'GET /info': respond });

    const error = await runMutation(mutations.connect, SERVER.baseUrl);

    expect(error.code).toBe(expectedCode);
  });

  test('forgets that the previous server was unreachable', async () => {
    act(() => stores.connectivity.setServerReachable(false));

    await runMutation(mutations.connect, SERVER.baseUrl);

    expect(stores.connectivity.isOffline).toBe(false);
  });

  test('does not fall back to HTTP', async () => {
    const server = stubApi();
    server.setReachable(false);

    await runMutation(mutations.connect, 'photos.example.test');

    expect(server.getRequests()).toMatchObject([
      { url: 'https://photos.example.test/api/v1/info' },
    ]);
  });

  test('reports UNREACHABLE after the timeout', async () => {
    jest.useFakeTimers();
    stubApi({ 'GET /info': () => createDeferred().promise });

    const probe = probeServer(SERVER.baseUrl);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(probe).rejects.toMatchObject({ code: 'UNREACHABLE' });
  });
});

describe('sign-in', () => {
  beforeEach(async () => {
    await renderMutations({ isSignedIn: false });
    stores.session.setServer(SERVER);
  });

  test('keeps the tokens in secure storage only', async () => {
    stubApi({ 'POST /auth/login': buildTokens() });

    await runMutation(mutations.signIn, CREDENTIALS);

    const { keyValueStorage, secureStorage } = platform;
    expect(`${secureStorage.setItem.mock.calls}`).toContain('refresh-1');
    expect(`${keyValueStorage.setString.mock.calls}`).not.toContain(
      'refresh-1',
    );
  });

  test('reports a wrong password without a refresh', async () => {
    stubApi({
      'POST /auth/login': () => createErrorResponse(401, 'INVALID_CREDENTIALS'),
    });

    const error = await runMutation(mutations.signIn, CREDENTIALS);

    expect(error.code).toBe('INVALID_CREDENTIALS');
  });

  test('exchanges the SSO code for a session', async () => {
    const authorization = { code: 'code', codeVerifier: 'verifier' };
    platform.sso.authorize.mockResolvedValue(authorization);
    const server = stubApi({ 'POST /auth/sso/token': buildTokens() });

    await runMutation(mutations.signInWithSso);

    expect(server.getRequests()).toMatchObject([{ body: authorization }]);
    expect(stores.session.isSignedIn).toBe(true);
  });

  test('reports a closed SSO browser as SSO_CANCELLED', async () => {
    const error = await runMutation(mutations.signInWithSso);

    expect(error.code).toBe('SSO_CANCELLED');
  });

  test.each([
    ['access_denied', 'SSO_ACCESS_DENIED'],
    ['temporarily_unavailable', 'SSO_UNAVAILABLE'],
    ['server_error', 'SSO_FAILED'],
  ])('maps the OAuth error %s to %s', async (code, expectedCode) => {
    platform.sso.authorize.mockRejectedValue({ code });

    const error = await runMutation(mutations.signInWithSso);

    expect(error.code).toBe(expectedCode);
  });
});

describe('with user data on the phone', () => {
  beforeEach(async () => {
    await renderMutations();
    queryClient.setQueryData(queryKeys.albums, [{ id: 'coast' }]);
    stores.newPhotos.addEvents([{ albumId: 'coast', photoCount: 2 }], '7');
  });

  async function signInAfterExpiry(tokens) {
    await stores.session.removeTokens({ hasExpired: true });
    stubApi({ 'POST /auth/login': tokens });
    await runMutation(mutations.signIn, CREDENTIALS);
  }

  function expectUserDataCleared() {
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(stores.newPhotos.getCount('coast')).toBe(0);
    expect(platform.imageCache.clear).toHaveBeenCalled();
    expect(platform.notifications.clearAll).toHaveBeenCalled();
  }

  test('sign-out clears it', async () => {
    await runMutation(mutations.signOut);

    expectUserDataCleared();
    expect(platform.keyValueStorage.getAllKeys()).toEqual(['server']);
  });

  test('sign-out ends the session on the server', async () => {
    await runMutation(mutations.signOut);

    expect(stubApi().getRequests('POST /auth/logout')).toHaveLength(1);
  });

  test('sign-out removes the tokens while the server is unreachable', async () => {
    stubApi().setReachable(false);

    await runMutation(mutations.signOut);

    expect(await platform.secureStorage.getItem('session')).toBeNull();
  });

  test("another user's sign-in clears it", async () => {
    await signInAfterExpiry(buildTokens({ userId: OTHER_USER.id }));

    expectUserDataCleared();
  });

  test("the same user's sign-in keeps it", async () => {
    await signInAfterExpiry(buildTokens());

    expect(queryClient.getQueryData(queryKeys.albums)).toHaveLength(1);
  });

  test('a new sign-in starts at the current event cursor', async () => {
    await signInAfterExpiry(buildTokens());

    expect(stores.newPhotos.cursor).toBeUndefined();
  });
});
