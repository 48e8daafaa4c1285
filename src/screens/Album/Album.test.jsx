import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderAlbum } from '../../../test/jest/albumScreen';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import {
  buildAlbum,
  buildPhoto,
  OTHER_USER,
} from '../../../test/jest/fixtures';
import { pressButton, pressDialogButton } from '../../../test/jest/press';

const OWNER_ACTIONS = /^(Share|Edit|Delete) album$/;

test('summarises the place, dates, photo count and audience', async () => {
  await renderAlbum({ photos: [buildPhoto()] });

  expect(
    await screen.findByLabelText('Portugal, 8–16 Aug 2023, 1 photo, Everyone'),
  ).toBeOnTheScreen();
});

test('heads a day with its date and place', async () => {
  await renderAlbum({ photos: [buildPhoto({ placeName: 'Lisbon' })] });

  expect(await screen.findByText('Tue 8 Aug · Lisbon')).toBeOnTheScreen();
});

test('reloads stale photos when a cached album is opened again', async () => {
  const { album, context, navigationRef } = await renderAlbum();
  await screen.findByText('No photos yet');
  act(() => navigationRef.goBack());
  stubApi({
    'GET /albums/:id/photos': { photos: [buildPhoto()], nextCursor: null },
  });
  await context.queryClient.invalidateQueries();

  act(() => navigationRef.navigate('ScreenUnderTest', { albumId: album.id }));

  expect(await screen.findByTestId('photo-cell')).toBeOnTheScreen();
});

test('opens the Viewer on the pressed photo', async () => {
  const photos = [buildPhoto(), buildPhoto()];
  const { navigationRef, album } = await renderAlbum({ photos });

  fireEvent.press(screen.getAllByTestId('photo-cell')[1]);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Viewer',
    params: { source: { albumId: album.id }, photoId: photos[1].id },
  });
});

test('marks a video as processing while its rendition is pending', async () => {
  const video = buildPhoto({ kind: 'video', isDisplayReady: false });
  await renderAlbum({ photos: [video], routes: { 'GET /photos/:id': video } });

  expect(screen.getByText('Processing')).toBeOnTheScreen();
});

test('clears the processing mark once the rendition is ready', async () => {
  const video = buildPhoto({ kind: 'video', durationSec: 24 });
  await renderAlbum({
    photos: [{ ...video, isDisplayReady: false }],
    routes: { 'GET /photos/:id': video },
  });

  expect(
    await screen.findByRole('button', { name: /^Video, .*0:24$/ }),
  ).toBeOnTheScreen();
});

test('clears the mark of a video while an earlier one is still pending', async () => {
  const pendingVideo = buildPhoto({ kind: 'video', isDisplayReady: false });
  const readyVideo = buildPhoto({ kind: 'video', durationSec: 24 });
  await renderAlbum({
    photos: [pendingVideo, { ...readyVideo, isDisplayReady: false }],
    routes: {
      'GET /photos/:id': ({ params }) =>
        params.id === readyVideo.id ? readyVideo : pendingVideo,
    },
  });

  expect(
    await screen.findByRole('button', { name: /^Video, .*0:24$/ }),
  ).toBeOnTheScreen();
});

test('offers Share, Edit and Delete to the owner', async () => {
  await renderAlbum();

  expect(
    await screen.findAllByRole('button', { name: OWNER_ACTIONS }),
  ).toHaveLength(3);
});

test('hides Share, Edit and Delete from another member', async () => {
  await renderAlbum({ album: buildAlbum({ ownerId: OTHER_USER.id }) });
  await screen.findByRole('heading', { name: '#1 Coast 2023' });

  expect(screen.queryByRole('button', { name: OWNER_ACTIONS })).toBeNull();
});

test('returns to the tabs after a confirmed deletion', async () => {
  const { navigationRef, server } = await renderAlbum({
    routes: { 'DELETE /albums/:id': null },
  });

  await pressButton('Delete album');
  await pressDialogButton('Delete');
  await screen.findByText('Album deleted');

  expect(server.getRequests('DELETE /albums/:id')).toHaveLength(1);
  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});

test('keeps the album when the deletion is cancelled', async () => {
  const { server } = await renderAlbum();

  await pressButton('Delete album');
  await pressDialogButton('Cancel');

  expect(server.getRequests('DELETE /albums/:id')).toEqual([]);
});

test('disables every change to the album while offline', async () => {
  const { platform } = await renderAlbum({ photos: [buildPhoto()] });

  act(() => platform.network.setConnected(false));

  expect(
    screen
      .getAllByRole('button', { disabled: true })
      .map(button => button.props.accessibilityLabel),
  ).toEqual([
    'Share album',
    'Edit album',
    'Delete album',
    'Add a journey',
    'Add photos',
  ]);
});

test('says that a deleted or hidden album is gone', async () => {
  await renderAlbum({
    routes: { 'GET /albums/:id': () => createErrorResponse(404, 'NOT_FOUND') },
  });

  expect(await screen.findByText('This album is gone')).toBeOnTheScreen();
});

test('loads the photos again on Retry', async () => {
  const route = 'GET /albums/:id/photos';
  await renderAlbum({
    routes: { [route]: () => createErrorResponse(500, 'INTERNAL_ERROR') },
  });
  await screen.findByText('Couldn’t load this');

  stubApi({ [route]: { photos: [buildPhoto()], nextCursor: null } });
  await pressButton('Retry');

  expect(await screen.findByTestId('photo-cell')).toBeOnTheScreen();
});

test('loads a page that failed once the connection returns', async () => {
  const route = 'GET /albums/:id/photos';
  const firstPage = { photos: [buildPhoto()], nextCursor: 'next' };
  const stubLastPage = lastPage => ({
    [route]: ({ query }) => (query.cursor ? lastPage : firstPage),
  });
  const { platform } = await renderAlbum({
    routes: stubLastPage(createErrorResponse(500, 'INTERNAL_ERROR')),
  });
  await screen.findByText('Couldn’t load the rest of the photos.');

  stubApi(stubLastPage({ photos: [buildPhoto()], nextCursor: null }));
  act(() => platform.network.setConnected(false));
  await act(async () => platform.network.setConnected(true));

  await waitFor(() =>
    expect(screen.getAllByTestId('photo-cell')).toHaveLength(2),
  );
});
