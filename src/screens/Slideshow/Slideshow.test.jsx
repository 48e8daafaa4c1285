import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { stubApi } from '../../../test/jest/apiStub';
import { buildAlbum, buildPhoto } from '../../../test/jest/fixtures';
import { renderScreen } from '../../../test/jest/render';
import { installAdvancingTimers } from '../../../test/jest/timers';
import { SlideshowScreen } from './Slideshow';

const SLIDE_DURATION_MS = 5000;
const CROSSFADE_DURATION_MS = 800;
const FRAME_DURATION_MS = 16;

beforeEach(() => installAdvancingTimers());
afterEach(() => jest.useRealTimers());

async function renderSlideshow(...pages) {
  const album = buildAlbum();
  stubApi({
    'GET /albums/:id': album,
    'GET /albums/:id/photos': ({ query }) => {
      const pageIndex = Number(query.cursor ?? 0);
      const hasNextPage = pageIndex < pages.length - 1;
      return {
        photos: pages[pageIndex],
        nextCursor: hasNextPage ? String(pageIndex + 1) : null,
      };
    },
  });
  return renderScreen(SlideshowScreen, { params: { albumId: album.id } });
}

/** Fires 'load' or 'error' on the image of the upcoming slide. */
async function finishLoading(eventName = 'load') {
  const slide = await screen.findByTestId('loading-slide');
  const image = within(slide).getByTestId('cached-image');
  await act(async () => fireEvent(image, eventName));
}

async function startSlideshow(...pages) {
  const result = await renderSlideshow(...pages);
  await finishLoading();
  return result;
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

async function showNextSlide() {
  await finishLoading();
  advanceTime(SLIDE_DURATION_MS);
}

function getShownUri() {
  const slide = screen.getAllByTestId('shown-slide').at(-1);
  return within(slide).getByTestId('cached-image').props.source.uri;
}

function pauseSlideshow() {
  fireEvent.press(screen.getByRole('button', { name: 'Pause slideshow' }));
}

const [firstPhoto, secondPhoto, thirdPhoto] = [
  buildPhoto(),
  buildPhoto(),
  buildPhoto(),
];
const video = buildPhoto({ kind: 'video' });

test('shows each photo for five seconds', async () => {
  await startSlideshow([firstPhoto, secondPhoto]);
  await finishLoading();

  advanceTime(SLIDE_DURATION_MS - 1000);
  expect(getShownUri()).toContain(firstPhoto.displayUrl);

  advanceTime(1000);
  expect(getShownUri()).toContain(secondPhoto.displayUrl);
});

test('fades to the next photo in 800 ms', async () => {
  await startSlideshow([firstPhoto, secondPhoto]);
  await showNextSlide();
  const getOpacity = () =>
    getAnimatedStyle(screen.getAllByTestId('shown-slide').at(-1)).opacity;

  advanceTime(CROSSFADE_DURATION_MS / 2);
  expect(getOpacity()).toBeCloseTo(0.5, 1);

  advanceTime(CROSSFADE_DURATION_MS / 2 + FRAME_DURATION_MS);
  expect(getOpacity()).toBe(1);
});

test('waits for the next photo to load', async () => {
  await startSlideshow([firstPhoto, secondPhoto]);

  advanceTime(3 * SLIDE_DURATION_MS);
  expect(getShownUri()).toContain(firstPhoto.displayUrl);

  await finishLoading();
  expect(getShownUri()).toContain(secondPhoto.displayUrl);
});

test('skips videos, also when they fill a page', async () => {
  await startSlideshow([firstPhoto], [video], [secondPhoto]);

  await showNextSlide();

  expect(getShownUri()).toContain(secondPhoto.displayUrl);
});

test('starts again after the last photo', async () => {
  await startSlideshow([firstPhoto, secondPhoto]);

  await showNextSlide();
  await showNextSlide();

  expect(getShownUri()).toContain(firstPhoto.displayUrl);
});

test('falls back to the thumbnail', async () => {
  await renderSlideshow([firstPhoto]);

  await finishLoading('error');
  await finishLoading();

  expect(getShownUri()).toContain(firstPhoto.thumbUrl);
});

test('skips a photo whose thumbnail fails too', async () => {
  await startSlideshow([firstPhoto, secondPhoto, thirdPhoto]);

  await finishLoading('error');
  await finishLoading('error');
  await showNextSlide();

  expect(getShownUri()).toContain(thirdPhoto.displayUrl);
});

test('offers to retry when no photo loads', async () => {
  await renderSlideshow([firstPhoto]);

  await finishLoading('error');
  await finishLoading('error');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('stays on the photo while paused', async () => {
  await startSlideshow([firstPhoto, secondPhoto]);

  pauseSlideshow();
  await showNextSlide();

  expect(getShownUri()).toContain(firstPhoto.displayUrl);
});

test('keeps the screen awake until it is paused', async () => {
  const { keepAwake } = (await startSlideshow([firstPhoto, secondPhoto]))
    .platform;
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  pauseSlideshow();

  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('shows the only photo of an album without advancing', async () => {
  await startSlideshow([firstPhoto, video]);

  expect(screen.getByText('The only photo in this album')).toBeOnTheScreen();
  expect(screen.queryByTestId('loading-slide')).toBeNull();
});

test('explains an album with only videos', async () => {
  await renderSlideshow([video]);

  expect(await screen.findByText(/skips videos/)).toBeOnTheScreen();
});
