import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import {
  buildPhoto,
  buildTokens,
  OTHER_USER,
  SERVER,
  USER,
} from '../../../test/jest/fixtures';
import { pressButton, pressDialogButton } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { adjustCounter, renderViewer } from '../../../test/jest/viewer';
import { ViewerScreen } from './Viewer';

function buildPhotos(count) {
  return Array.from({ length: count }, () => buildPhoto());
}

function findImages(path) {
  return screen
    .getAllByTestId('cached-image', { includeHiddenElements: true })
    .filter(image => image.props.source.uri.endsWith(path));
}

async function confirmDeletion() {
  await pressButton('Delete');
  await pressDialogButton('Delete');
}

describe('paging', () => {
  test('loads only the current photo and its neighbours out of 5,000', async () => {
    const photos = buildPhotos(5000);
    await renderViewer({ photos, index: 2500 });

    expect(findImages('/display').map(({ props }) => props.source.uri)).toEqual(
      photos.slice(2499, 2502).map(photo => SERVER.baseUrl + photo.displayUrl),
    );
  });

  test('lets a screen reader move to the previous photo', async () => {
    await renderViewer({ photos: buildPhotos(3), index: 2 });

    adjustCounter('decrement');

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  test('continues past the loaded page', async () => {
    const photos = buildPhotos(2);
    await renderViewer({
      photos,
      routes: {
        'GET /albums/:id/photos': ({ query }) =>
          query.cursor
            ? { photos: [photos[1]], nextCursor: null }
            : { photos: [photos[0]], nextCursor: 'second' },
      },
    });
    await waitFor(() => expect(findImages('/display')).toHaveLength(2));

    adjustCounter('increment');

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('keeps the current photo when an earlier one arrives', async () => {
    const [earlierPhoto, ...photos] = buildPhotos(3);
    const { context } = await renderViewer({
      photos,
      routes: {
        'GET /albums/:id/photos': () => ({ photos, nextCursor: null }),
      },
    });

    photos.unshift(earlierPhoto);
    await act(() => context.queryClient.invalidateQueries());

    expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  const routes = { 'DELETE /photos/:id': null };

  test('shows the following photo afterwards', async () => {
    const photos = [buildPhoto(), buildPhoto({ placeName: 'Porto' })];
    await renderViewer({ photos, routes });

    await confirmDeletion();

    expect(await screen.findByRole('img', { name: /Porto/ })).toBeOnTheScreen();
  });

  test('closes the Viewer after the last photo', async () => {
    const { navigationRef } = await renderViewer({
      photos: buildPhotos(1),
      routes,
    });

    await confirmDeletion();

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().name).toBe('Tabs'),
    );
  });

  test("is not offered for another member's photo", async () => {
    await renderViewer({ photos: [buildPhoto({ uploaderId: OTHER_USER.id })] });

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe('sharing', () => {
  test('downloads the rendition, which has no location', async () => {
    const photo = buildPhoto();
    const { platform } = await renderViewer({ photos: [photo] });

    await pressButton('Share');

    expect(platform.fileSystem.downloadFile.mock.calls).toMatchObject([
      [{ url: SERVER.baseUrl + photo.displayUrl }],
    ]);
  });

  test('names the format of the rendition, not of the original', async () => {
    const photo = buildPhoto({ fileName: 'a.heic', mimeType: 'image/heic' });
    const { platform } = await renderViewer({ photos: [photo] });

    await pressButton('Share');

    expect(platform.shareSheet.shareFile).toHaveBeenCalledWith({
      path: '/downloads/a.jpg',
      mimeType: 'image/jpeg',
    });
  });

  test('says that a rendition is still pending', async () => {
    const { platform } = await renderViewer({ photos: buildPhotos(1) });
    platform.fileSystem.downloadFile.mockRejectedValue(
      Object.assign(new Error('Conflict'), { status: 409 }),
    );

    await pressButton('Share');

    expect(await screen.findByText(/still being prepared/)).toBeOnTheScreen();
  });

  test('cancels the download on paging', async () => {
    const { platform } = await renderViewer({ photos: buildPhotos(2) });
    const { downloadFile } = platform.fileSystem;
    downloadFile.mockReturnValue(new Promise(() => {}));
    await pressButton('Share');

    adjustCounter('increment');

    expect(downloadFile.mock.calls[0][0].signal.aborted).toBe(true);
  });
});

describe('failures', () => {
  test('offers to retry when the list fails to load', async () => {
    stubApi({
      'GET /search': () => createErrorResponse(500, 'INTERNAL_ERROR'),
    });

    await renderScreen(ViewerScreen, { params: { source: { filters: {} } } });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('offers to reload a photo that failed to load', async () => {
    await renderViewer({ photos: buildPhotos(1) });

    fireEvent(findImages('/display')[0], 'error');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('announces a photo that failed to load', async () => {
    await renderViewer({ photos: buildPhotos(1) });

    fireEvent(findImages('/display')[0], 'error');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Couldn’t load the full photo',
      ),
    );
  });

  test.each(['Share', 'Save original', 'Delete'])(
    'disables %s while offline',
    async name => {
      const { platform } = await renderViewer({ photos: buildPhotos(1) });

      act(() => platform.network.setConnected(false));

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );
});

describe('video', () => {
  const buildVideo = overrides => buildPhoto({ kind: 'video', ...overrides });
  const getPlayer = () => screen.getByTestId('video-player');

  test('stops when it is paged away', async () => {
    await renderViewer({ photos: [buildVideo(), buildPhoto()] });
    expect(getPlayer()).toBeOnTheScreen();

    adjustCounter('increment');

    expect(
      screen.queryByTestId('video-player', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('continues at its position after a token refresh', async () => {
    await renderViewer({ photos: [buildVideo()] });
    stubApi({
      'GET /me': ({ headers }) =>
        headers.authorization === 'Bearer access-2'
          ? USER
          : createErrorResponse(401, 'UNAUTHORIZED'),
      'POST /auth/refresh': buildTokens({ accessToken: 'access-2' }),
    });

    fireEvent(getPlayer(), 'progress', 42);
    fireEvent(getPlayer(), 'error');

    await waitFor(() =>
      expect(getPlayer().props).toMatchObject({
        startPositionSec: 42,
        source: { headers: { Authorization: 'Bearer access-2' } },
      }),
    );
  });

  describe('without a rendition', () => {
    async function renderPendingVideo({ hasRenditionFailed = false } = {}) {
      const video = buildVideo({ isDisplayReady: false });
      await renderViewer({
        photos: [video],
        routes: { 'GET /photos/:id': { ...video, hasRenditionFailed } },
      });
    }

    test('plays the original', async () => {
      await renderPendingVideo();

      expect(getPlayer().props.source.uri).toMatch(/\/original$/);
    });

    test('is shown as processing if the phone cannot play the original', async () => {
      await renderPendingVideo();

      fireEvent(getPlayer(), 'error');

      expect(await screen.findByText(/still being processed/)).toBeVisible();
    });

    test('says so if the server could not convert it either', async () => {
      await renderPendingVideo({ hasRenditionFailed: true });

      fireEvent(getPlayer(), 'error');

      expect(await screen.findByText(/couldn’t be prepared/)).toBeVisible();
    });
  });
});
