import { screen } from '@testing-library/react-native';
import { stubApi } from '../../../test/jest/apiStub';
import { buildPhoto } from '../../../test/jest/fixtures';
import { renderScreen } from '../../../test/jest/render';
import { PhotosInNoAlbumScreen } from './PhotosInNoAlbum';

function stubSearch(photos) {
  return stubApi({
    'GET /search': { photos, totalCount: photos.length, nextCursor: null },
  });
}

test('searches for photos without an album', async () => {
  const server = stubSearch([buildPhoto()]);
  await renderScreen(PhotosInNoAlbumScreen);
  await screen.findByTestId('photo-cell');

  expect(server.getRequests('GET /search')).toMatchObject([
    { query: { hasAlbum: 'false' } },
  ]);
});

test('says that every photo is in an album when the search is empty', async () => {
  stubSearch([]);
  await renderScreen(PhotosInNoAlbumScreen);

  expect(
    await screen.findByText('Every photo is in an album'),
  ).toBeOnTheScreen();
});
