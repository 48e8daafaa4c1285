import { act, waitFor } from '@testing-library/react-native';
import { createErrorResponse, stubApi } from '../../test/jest/apiStub';
import { createTestContext } from '../../test/jest/context';
import { createDeferred } from '../../test/jest/deferred';
import { buildAlbum, buildPhoto } from '../../test/jest/fixtures';
import { renderHookWithProviders, runMutation } from '../../test/jest/render';
import {
  useAddPhotosToAlbumMutation,
  useAlbumQuery,
  useDeletePhotosMutation,
  usePhotosQuery,
  useRemovePhotosFromAlbumMutation,
  useUpdatePeopleMutation,
  useUpdateTakenAtMutation,
} from './index';
import { addUploadedPhotoToCache } from './photoCache';
import { queryKeys } from './queryKeys';

const ALBUM = buildAlbum({ photoCount: 3 });
const albumId = ALBUM.id;
const PHOTOS = ['10:00', '12:00', '14:00'].map(time =>
  buildAlbumPhoto(`2023-08-08T${time}:00`),
);
const FIRST_PAGE = { photos: PHOTOS.slice(0, 2), nextCursor: 'second' };
const SECOND_PAGE = { photos: PHOTOS.slice(2), nextCursor: null };

let queryClient;
let result;
let server;

function buildAlbumPhoto(takenAt) {
  return buildPhoto({ takenAt, albumIds: [albumId] });
}

async function openAlbum(options) {
  const rendered = await renderHookWithProviders(
    () => ({
      album: useAlbumQuery(albumId).data,
      list: usePhotosQuery({ albumId }),
      addPhotos: useAddPhotosToAlbumMutation(),
      deletePhotos: useDeletePhotosMutation(),
      removePhotos: useRemovePhotosFromAlbumMutation(),
      updatePeople: useUpdatePeopleMutation(),
      updateTakenAt: useUpdateTakenAtMutation(),
    }),
    options,
  );
  result = rendered.result;
  queryClient = rendered.context.queryClient;
  await waitFor(() => expect(result.current.list.isFetching).toBe(false));
}

function expectPhotos(expectedPhotos) {
  return waitFor(
    () => expect(result.current.list.data.photos).toEqual(expectedPhotos),
    { interval: 5 },
  );
}

function finishUpload(photo) {
  addUploadedPhotoToCache(queryClient, { albumId, photo });
}

beforeEach(() => {
  server = stubApi({
    'GET /albums/:id': ALBUM,
    'GET /albums/:id/photos': ({ query }) =>
      query.cursor ? SECOND_PAGE : FIRST_PAGE,
  });
});

test('reopening an album with several stale pages takes 2 requests', async () => {
  const context = await createTestContext();
  context.queryClient.setQueryData(
    queryKeys.albumPhotos(albumId),
    { pages: [FIRST_PAGE, SECOND_PAGE], pageParams: [null, 'second'] },
    { updatedAt: 1 },
  );

  await openAlbum({ platform: context.platform });

  expect(server.getRequests()).toHaveLength(2);
});

test('a search sends only the filters that are set', async () => {
  stubApi({ 'GET /search': SECOND_PAGE });
  const filters = { q: ' sea ', place: '', year: null, hasAlbum: false };

  await renderHookWithProviders(() => usePhotosQuery({ filters }));

  expect(server.getRequests()[0].query).toEqual({
    q: 'sea',
    hasAlbum: 'false',
    includeTotalCount: 'false',
    limit: '200',
  });
});

describe('in an open album', () => {
  beforeEach(() => openAlbum());

  test('loadNextPage requests each page once', async () => {
    const { loadNextPage } = result.current.list;

    await act(() => Promise.all([loadNextPage(), loadNextPage()]));

    await expectPhotos(PHOTOS);
    expect(server.getRequests('GET /albums/:id/photos')).toHaveLength(2);
  });

  test('a photo in two pages is listed once', async () => {
    stubApi({ 'GET /albums/:id/photos': { ...SECOND_PAGE, photos: PHOTOS } });

    await act(() => result.current.list.loadNextPage());

    await expectPhotos(PHOTOS);
  });

  test('loadAllPhotos returns the photos of every page', async () => {
    expect(await act(() => result.current.list.loadAllPhotos())).toEqual(
      PHOTOS,
    );
  });

  test('an upload appears in wall-clock order without a request', async () => {
    const photo = buildAlbumPhoto('2023-08-08T11:00:00-09:00');

    finishUpload(photo);

    await expectPhotos([PHOTOS[0], photo, PHOTOS[1]]);
    expect(server.getRequests()).toHaveLength(2);
  });

  test('an undated upload appears last', async () => {
    await act(() => result.current.list.loadAllPhotos());
    const photo = buildAlbumPhoto(null);

    finishUpload(photo);

    await expectPhotos([...PHOTOS, photo]);
  });

  test('an upload that sorts after the loaded pages is left to paging', async () => {
    finishUpload(buildAlbumPhoto('2024-01-01T00:00:00'));

    await act(() => result.current.list.loadNextPage());

    await expectPhotos(PHOTOS);
  });

  test('an upload survives a page request in progress', async () => {
    const secondPage = createDeferred();
    stubApi({ 'GET /albums/:id/photos': () => secondPage.promise });
    const photo = buildAlbumPhoto('2023-08-08T09:00:00');
    result.current.list.loadNextPage();

    finishUpload(photo);
    secondPage.resolve(SECOND_PAGE);

    await expectPhotos([photo, ...PHOTOS]);
  });

  test('an upload updates the count and covers', async () => {
    const photo = buildAlbumPhoto(null);

    finishUpload(photo);

    await waitFor(() =>
      expect(result.current.album).toMatchObject({
        photoCount: 4,
        covers: [{ thumbUrl: photo.thumbUrl }],
      }),
    );
  });

  test('a duplicate upload is not counted', () => {
    finishUpload(PHOTOS[0]);

    expect(queryClient.getQueryData(queryKeys.album(albumId))).toEqual(ALBUM);
  });

  test('a partly refused deletion reports and keeps the refused photo', async () => {
    stubApi({
      'DELETE /photos/:id': ({ params }) =>
        params.id === PHOTOS[1].id
          ? createErrorResponse(403, 'FORBIDDEN')
          : null,
    });

    const outcome = await runMutation(result.current.deletePhotos, FIRST_PAGE);

    expect(outcome).toMatchObject({
      succeeded: [PHOTOS[0]],
      failed: [{ photo: PHOTOS[1], error: { code: 'FORBIDDEN' } }],
    });
    await expectPhotos([PHOTOS[1]]);
  });

  test('deleting an already deleted photo succeeds', async () => {
    stubApi({
      'DELETE /photos/:id': () => createErrorResponse(404, 'NOT_FOUND'),
    });

    await runMutation(result.current.deletePhotos, { photos: [PHOTOS[0]] });

    await expectPhotos([PHOTOS[1]]);
  });

  test('a batch stops sending once the server is unreachable', async () => {
    stubApi({ 'DELETE /photos/:id': null }).setReachable(false);
    const photos = Array.from({ length: 50 }, () => buildPhoto());

    const { failed } = await runMutation(result.current.deletePhotos, {
      photos,
    });

    expect(failed).toHaveLength(50);
    expect(server.getRequests('DELETE /photos/:id').length).toBeLessThan(10);
  });

  test('a photo removed from the album leaves the grid', async () => {
    stubApi({ 'DELETE /albums/:id/photos/:photoId': null });

    await runMutation(result.current.removePhotos, {
      albumId,
      photos: [PHOTOS[0]],
    });

    await expectPhotos([PHOTOS[1]]);
  });

  test('a photo added to another album lists that album', async () => {
    stubApi({ 'POST /albums/:id/photos': null });

    await runMutation(result.current.addPhotos, {
      albumId: 'other',
      photos: [PHOTOS[0]],
    });

    await expectPhotos([
      { ...PHOTOS[0], albumIds: [albumId, 'other'] },
      PHOTOS[1],
    ]);
  });

  test('adding more photos than one request allows splits them', async () => {
    stubApi({ 'POST /albums/:id/photos': null });
    const photos = Array.from({ length: 1001 }, () => buildPhoto());

    await runMutation(result.current.addPhotos, { albumId: 'other', photos });

    const requests = server.getRequests('POST /albums/:id/photos');
    expect(requests.map(({ body }) => body.photoIds.length)).toEqual([1000, 1]);
  });

  test('new people show without reloading the photos', async () => {
    stubApi({ 'PATCH /photos/:id': { ...PHOTOS[0], people: ['Leo'] } });

    await runMutation(result.current.updatePeople, {
      photos: [PHOTOS[0]],
      getChanges: () => ({ addPeople: ['Leo'] }),
    });

    await expectPhotos([{ ...PHOTOS[0], people: ['Leo'] }, PHOTOS[1]]);
  });

  test('a new capture time reloads the order', async () => {
    const photo = { ...PHOTOS[0], takenAt: '2024-01-01T00:00:00' };
    stubApi({
      'PATCH /photos/:id': photo,
      'GET /albums/:id/photos': {
        photos: [PHOTOS[1], photo],
        nextCursor: null,
      },
    });

    await runMutation(result.current.updateTakenAt, {
      photoId: photo.id,
      takenAt: photo.takenAt,
    });

    await expectPhotos([PHOTOS[1], photo]);
  });
});
