import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakePlatform } from '../../../../test/fakes/platform';
import { renderAlbum } from '../../../../test/jest/albumScreen';
import { buildPhoto } from '../../../../test/jest/fixtures';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const PHOTO_COUNT = 200;
const MAX_MOUNTED_CELL_COUNT = 100;

function scrollGrid(y) {
  fireEvent.scroll(screen.getByTestId('photo-grid'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
}

test('mounts at most 100 cells on a phone during a fast scroll', async () => {
  Dimensions.set({ window: PHONE_WINDOW });
  await renderAlbum({
    photos: Array.from({ length: PHOTO_COUNT }, () => buildPhoto()),
    platform: { ...createFakePlatform(), CachedImage: () => null },
  });
  // With the clock stopped, FlashList measures 200 px/ms between the events.
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  [200, 400, 600, 800].forEach(scrollGrid);
  nowSpy.mockRestore();

  expect(screen.getAllByTestId('photo-cell').length).toBeLessThanOrEqual(
    MAX_MOUNTED_CELL_COUNT,
  );
});
