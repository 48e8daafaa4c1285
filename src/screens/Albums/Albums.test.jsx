import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import { buildAlbum, buildPhoto } from '../../../test/jest/fixtures';
import { renderScreen } from '../../../test/jest/render';
import { AlbumsScreen } from './Albums';

async function renderAlbums(albums) {
  stubApi({ 'GET /albums': { albums } });
  const result = await renderScreen(AlbumsScreen);
  await screen.findByRole('button', { name: 'New album' });
  return result;
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('invites the user to create the first album', async () => {
  await renderAlbums([]);

  expect(screen.getByText('No albums yet — create one.')).toBeOnTheScreen();
});

test('names a card by its number, title, place, dates and photo count', async () => {
  await renderAlbums([buildAlbum({ photoCount: 148 })]);

  expect(
    screen.getByRole('button', {
      name: '#1 Coast 2023, Portugal, 8–16 Aug 2023, 148 photos',
    }),
  ).toBeOnTheScreen();
});

test.each([1, 2, 3, 4])('draws each of %d covers once', async coverCount => {
  const covers = Array.from({ length: coverCount }, () => buildPhoto());
  await renderAlbums([buildAlbum({ covers })]);

  const uris = screen
    .getAllByTestId('cached-image')
    .map(image => image.props.source.uri);
  expect(uris.sort()).toEqual(
    covers.map(cover => expect.stringContaining(cover.thumbUrl)),
  );
});

test('lists an album without dates under "Undated"', async () => {
  await renderAlbums([buildAlbum({ startDate: null, endDate: null })]);

  expect(
    screen.getByRole('heading', { name: 'Undated, 1 album' }),
  ).toBeOnTheScreen();
});

test('lists an album without a place under "Unknown place"', async () => {
  await renderAlbums([buildAlbum({ placeName: '' })]);

  fireEvent.press(screen.getByRole('radio', { name: 'Place' }));

  expect(
    await screen.findByRole('heading', { name: 'Unknown place, 1 album' }),
  ).toBeOnTheScreen();
});

test('tags an album with its count of new photos', async () => {
  const album = buildAlbum();
  const { context } = await renderAlbums([album]);

  act(() =>
    context.stores.newPhotos.addEvents(
      [{ albumId: album.id, photoCount: 12 }],
      '1',
    ),
  );

  expect(screen.getByText('12 new')).toBeOnTheScreen();
});

test('opens the album of a pressed card', async () => {
  const album = buildAlbum();
  const { navigationRef } = await renderAlbums([album]);

  fireEvent.press(screen.getByRole('button', { name: /Coast 2023/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Album',
    params: { albumId: album.id },
  });
});

test('shows a new album after a pull to refresh', async () => {
  await renderAlbums([]);
  stubApi({ 'GET /albums': { albums: [buildAlbum()] } });

  await pullToRefresh();

  expect(await screen.findByText('Coast 2023')).toBeOnTheScreen();
});

test('reports a failed refresh over the albums that it has', async () => {
  await renderAlbums([buildAlbum()]);
  stubApi({ 'GET /albums': () => createErrorResponse(403, 'FORBIDDEN') });

  await pullToRefresh();

  expect(screen.getByRole('status')).toHaveTextContent(/permission/);
  expect(screen.getByText('Coast 2023')).toBeOnTheScreen();
});

test('loads the albums on Retry after an error', async () => {
  stubApi({ 'GET /albums': () => createErrorResponse(403, 'FORBIDDEN') });
  await renderScreen(AlbumsScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubApi({ 'GET /albums': { albums: [buildAlbum()] } });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Coast 2023')).toBeOnTheScreen();
});

test('shows the Offline banner and disables New album while offline', async () => {
  const { platform } = await renderAlbums([buildAlbum()]);

  act(() => platform.network.setConnected(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New album' })).toBeDisabled();
});
