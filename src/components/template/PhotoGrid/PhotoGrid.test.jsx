import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { removePhotosFromCache } from '@/services/photoCache';
import { createFakePlatform } from '../../../../test/fakes/platform';
import { renderAlbum } from '../../../../test/jest/albumScreen';
import { buildPhoto } from '../../../../test/jest/fixtures';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const PHOTOS = Array.from({ length: 200 }, (_, index) =>
  buildPhoto({ placeName: `Place ${index}` }),
);
// FlashList's Jest setup measures each of the 51 rows as 100 px, in 900 px.
const END_OFFSET_Y = 4200;
const MAX_MOUNTED_CELL_COUNT = 100;

let queryClient;

function scrollGrid(y) {
  fireEvent.scroll(screen.getByTestId('photo-grid'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
}

function findCell(photo) {
  return screen.findByLabelText(new RegExp(`${photo.placeName}$`));
}

beforeEach(async () => {
  Dimensions.set({ window: PHONE_WINDOW });
  const { context } = await renderAlbum({
    photos: PHOTOS,
    platform: { ...createFakePlatform(), CachedImage: () => null },
  });
  queryClient = context.queryClient;
});

test('mounts at most 100 cells on a phone during a fast scroll', () => {
  // With the clock stopped, FlashList measures 200 px/ms between the events.
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  [200, 400, 600, 800].forEach(scrollGrid);
  nowSpy.mockRestore();

  expect(screen.getAllByTestId('photo-cell').length).toBeLessThanOrEqual(
    MAX_MOUNTED_CELL_COUNT,
  );
});

test('mounts the cells of the visible rows after a jump', async () => {
  scrollGrid(END_OFFSET_Y);

  expect(await findCell(PHOTOS.at(-1))).toBeOnTheScreen();
});

test('mounts the cells of the last row when the list shrinks above the scroll offset', async () => {
  scrollGrid(END_OFFSET_Y);

  act(() => removePhotosFromCache(queryClient, PHOTOS.slice(100)));

  expect(await findCell(PHOTOS[99])).toBeOnTheScreen();
});
