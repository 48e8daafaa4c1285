import { act, waitFor } from '@testing-library/react-native';
import { useIsOffline } from '@/store';
import { createErrorResponse, stubApi } from '../../test/jest/apiStub';
import { addCleanup } from '../../test/jest/cleanup';
import { createTestContext } from '../../test/jest/context';
import {
  buildAlbum,
  buildPhoto,
  buildTokens,
  OTHER_USER,
} from '../../test/jest/fixtures';
import { renderHookWithProviders, runMutation } from '../../test/jest/render';
import { useAlbumsQuery, useClearCacheMutation, useMediaSource } from './index';
import { queryKeys } from './queryKeys';
import { startQueryPersistence } from './queryPersistence';

const ALBUMS = [buildAlbum()];
const THUMBNAIL_PATH = '/api/v1/photos/1/thumbnail';

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderAlbums(options) {
  return renderHookWithProviders(
    () => ({ albums: useAlbumsQuery().data, isOffline: useIsOffline() }),
    options,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('clearing the cache keeps only the lists on screen, also after a restart', async () => {
  stubApi({ 'GET /albums': { albums: ALBUMS } });
  const { context, platform, result } = await renderHookWithProviders(() => {
    useAlbumsQuery();
    return useClearCacheMutation();
  });
  addCleanup(startQueryPersistence(context));
  context.queryClient.setQueryData(queryKeys.album('coast'), buildAlbum());
  await advanceTime(2000);

  await runMutation(result.current);
  await advanceTime(2000);

  const { queryClient } = await createTestContext({
    platform: { ...platform },
  });
  expect(queryClient.getQueryData(queryKeys.albums)).toEqual(ALBUMS);
  expect(queryClient.getQueryData(queryKeys.album('coast'))).toBeUndefined();
});

describe('persisted cache', () => {
  let context;
  let queryClient;

  beforeEach(async () => {
    context = await createTestContext();
    queryClient = context.queryClient;
    addCleanup(startQueryPersistence(context));
    queryClient.setQueryData(queryKeys.albums, ALBUMS, { updatedAt: 1 });
  });

  async function restartApp() {
    await advanceTime(2000);
    return createTestContext({ platform: { ...context.platform } });
  }

  function cacheAlbumPhotos(albumId, pageCount, updatedAt) {
    const page = { photos: Array(200).fill({ id: 'photo' }), nextCursor: 'a' };
    queryClient.setQueryData(
      queryKeys.albumPhotos(albumId),
      {
        pages: Array(pageCount).fill(page),
        pageParams: Array(pageCount).fill('a'),
      },
      { updatedAt },
    );
  }

  test('holds the albums before any request of a cold start', async () => {
    const restarted = await restartApp();

    expect(restarted.queryClient.getQueryData(queryKeys.albums)).toEqual(
      ALBUMS,
    );
    expect(stubApi().getRequests()).toEqual([]);
  });

  test('a cold start with a stopped server is offline, signed in and readable', async () => {
    stubApi().setReachable(false);
    const { platform, stores } = await restartApp();

    const { result } = await renderAlbums({ platform });

    await waitFor(() =>
      expect(result.current).toEqual({ albums: ALBUMS, isOffline: true }),
    );
    expect(stores.session.isSignedIn).toBe(true);
  });

  test('survives a failed refetch', async () => {
    await queryClient.prefetchQuery({
      queryKey: queryKeys.albums,
      queryFn: () => Promise.reject(new Error('Unreachable')),
    });

    const restarted = await restartApp();

    expect(restarted.queryClient.getQueryData(queryKeys.albums)).toEqual(
      ALBUMS,
    );
  });

  test('is not restored for another user', async () => {
    await advanceTime(2000);
    await context.stores.session.saveTokens(
      buildTokens({ userId: OTHER_USER.id }),
    );

    const restarted = await restartApp();

    expect(restarted.queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('is empty when its saved value is damaged', async () => {
    await advanceTime(2000);
    context.platform.keyValueStorage.setString('queryCache', '{"client');

    const restarted = await restartApp();

    expect(restarted.queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('omits search results', async () => {
    const queryKey = queryKeys.searchResults({ q: 'Lisbon' });
    queryClient.setQueryData(queryKey, { pages: [{ photos: [buildPhoto()] }] });

    const restarted = await restartApp();

    expect(restarted.queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  test('keeps the first 1,000 photos of an album', async () => {
    cacheAlbumPhotos('large', 8);

    const restarted = await restartApp();

    expect(
      restarted.queryClient.getQueryData(queryKeys.albumPhotos('large')).pages,
    ).toHaveLength(5);
  });

  test('drops the least recently loaded album above 5,000 photos', async () => {
    for (const albumNumber of [1, 2, 3, 4, 5, 6]) {
      cacheAlbumPhotos(albumNumber, 5, albumNumber);
    }

    const restarted = await restartApp();

    const albumNumbers = restarted.queryClient
      .getQueriesData({ queryKey: queryKeys.allAlbumPhotos })
      .map(([queryKey]) => queryKey.at(-1));
    expect(albumNumbers).toEqual([6, 5, 4, 3, 2]);
  });
});

describe('connectivity', () => {
  test('is offline while the phone has no network', async () => {
    stubApi({ 'GET /albums': { albums: ALBUMS } });
    const { result, platform } = await renderAlbums();

    act(() => platform.network.setConnected(false));

    expect(result.current.isOffline).toBe(true);
  });

  test('is offline while the database is unavailable', async () => {
    stubApi({
      'GET /albums': () => createErrorResponse(503, 'DATABASE_UNAVAILABLE'),
    });

    const { result } = await renderAlbums();

    await waitFor(() => expect(result.current.isOffline).toBe(true));
  });

  test('stays online after a refusal', async () => {
    const { api, stores } = await createTestContext();
    stubApi({ 'GET /albums': () => createErrorResponse(403, 'FORBIDDEN') });

    await expect(api.request('GET', '/albums')).rejects.toThrow();

    expect(stores.connectivity.isOffline).toBe(false);
  });

  test('recovers and reloads by itself when the server returns', async () => {
    const server = stubApi({ 'GET /albums': { albums: ALBUMS } });
    server.setReachable(false);
    const { result } = await renderAlbums();
    await waitFor(() => expect(result.current.isOffline).toBe(true));

    server.setReachable(true);
    await advanceTime(5000);

    await waitFor(() =>
      expect(result.current).toEqual({ albums: ALBUMS, isOffline: false }),
    );
  });
});

describe('useMediaSource', () => {
  let media;
  let context;

  beforeEach(async () => {
    ({ result: media, context } = await renderHookWithProviders(() =>
      useMediaSource(THUMBNAIL_PATH),
    ));
  });

  test('reloads with a new token when the old one expired while idle', async () => {
    stubApi({
      'GET /me': jest
        .fn(() => ({}))
        .mockReturnValueOnce(createErrorResponse(401, 'UNAUTHENTICATED')),
      'POST /auth/refresh': buildTokens({ accessToken: 'access-2' }),
    });

    await act(() => media.current.onError());

    expect(media.current).toMatchObject({
      source: { headers: { Authorization: 'Bearer access-2' } },
      hasFailed: false,
    });
  });

  test('fails when the token is valid', async () => {
    await act(() => media.current.onError());

    expect(media.current.hasFailed).toBe(true);
  });

  test('reloads a failed image on reconnection', async () => {
    act(() => context.platform.network.setConnected(false));
    await act(() => media.current.onError());

    act(() => context.platform.network.setConnected(true));

    expect(media.current).toMatchObject({ loadKey: 1, hasFailed: false });
  });
});
