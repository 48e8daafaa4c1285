import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../test/jest/apiStub';
import {
  buildAlbum,
  buildPhoto,
  OTHER_USER,
} from '../../../../test/jest/fixtures';
import { pressButton } from '../../../../test/jest/press';
import { installAdvancingTimers } from '../../../../test/jest/timers';
import { renderViewer } from '../../../../test/jest/viewer';

beforeEach(() => installAdvancingTimers());
afterEach(() => jest.useRealTimers());

// The sheet's animation sets state, so it must end within the same act call.
function moveSheet(startMoving) {
  return act(async () => {
    startMoving();
    await jest.advanceTimersByTimeAsync(2 * ANIMATION_DURATION_MS);
  });
}

describe('info sheet', () => {
  async function renderDetails(photo, options) {
    const result = await renderViewer({ photos: [photo], ...options });
    await moveSheet(() =>
      fireEvent.press(screen.getByRole('button', { name: 'Details' })),
    );
    return result;
  }

  test('omits the map of a photo without coordinates', async () => {
    await renderDetails(buildPhoto());

    expect(screen.getByText('Added by you')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Map/ })).toBeNull();
  });

  test("closes on Android's back button", async () => {
    const { platform } = await renderDetails(buildPhoto());

    await moveSheet(() => platform.backButton.press());

    expect(screen.getByRole('button', { name: 'Details' })).toBeCollapsed();
  });

  test("closes on VoiceOver's escape gesture", async () => {
    await renderDetails(buildPhoto());
    const handle = screen.getByRole('button', { name: 'Details' });

    await moveSheet(() => fireEvent(handle, 'accessibilityEscape'));

    expect(handle).toBeCollapsed();
  });

  test.each([
    ['Mum', { person: 'Mum' }],
    ['Lisbon, Portugal', { place: 'Lisbon' }],
    ['Pixel 7', { camera: 'Pixel 7' }],
  ])('searches for %s', async (text, filters) => {
    const { navigationRef } = await renderDetails(
      buildPhoto({
        people: ['Mum'],
        placeName: 'Lisbon',
        country: 'Portugal',
        camera: 'Pixel 7',
      }),
    );

    await pressButton(`Search for ${text}`);

    expect(navigationRef.getCurrentRoute().params).toEqual({
      screen: 'Search',
      params: { filters },
    });
  });

  test('lets the album owner make the photo the cover', async () => {
    const photo = buildPhoto();
    const album = buildAlbum();
    const { server } = await renderDetails(photo, {
      album,
      routes: { 'PATCH /albums/:id': album },
    });

    await pressButton('Make it the cover');

    await screen.findByText('Cover changed');
    expect(server.getRequests('PATCH /albums/:id')[0].body).toEqual({
      coverPhotoIds: [photo.id],
    });
  });

  test('offers no cover or date change to other members', async () => {
    await renderDetails(buildPhoto({ uploaderId: OTHER_USER.id }), {
      album: buildAlbum({ ownerId: OTHER_USER.id }),
    });

    expect(screen.queryByRole('button', { name: /cover|date/ })).toBeNull();
  });

  describe('date editor', () => {
    async function saveTime(time, response) {
      const result = await renderDetails(buildPhoto(), {
        routes: { 'PATCH /photos/:id': response },
      });
      await pressButton('Change date and time');
      fireEvent.changeText(screen.getByLabelText('Time'), time);
      await pressButton('Save');
      return result;
    }

    test('saves the typed time with the offset of the photo', async () => {
      const { server } = await saveTime('7.05 pm', buildPhoto());

      await screen.findByText('Date changed');
      expect(server.getRequests('PATCH /photos/:id')[0].body).toEqual({
        takenAt: '2023-08-08T19:05:00+01:00',
      });
    });

    test('explains an invalid time', async () => {
      await saveTime('25:00');

      expect(await screen.findByText(/Enter a time/)).toBeOnTheScreen();
    });

    test('keeps the typed time when saving fails', async () => {
      await saveTime('19:05', () => createErrorResponse(500, 'INTERNAL_ERROR'));

      await screen.findByRole('alert');
      expect(screen.getByLabelText('Time')).toHaveDisplayValue('19:05');
    });
  });
});
