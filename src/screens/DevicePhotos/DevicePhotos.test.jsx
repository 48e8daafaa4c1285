import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/platform';
import { pressButton, pressControl } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { buildLocalFile } from '../../../test/jest/uploadStub';
import { DevicePhotosScreen } from './DevicePhotos';

function buildAsset(fileName, day = '2023-08-16') {
  const takenAt = new Date(`${day}T12:00:00`).toISOString();
  return buildLocalFile({ fileName, takenAt, isTemporaryCopy: false });
}

async function renderLibrary(pages, platform = createFakePlatform()) {
  platform.photoLibrary.listAssets.mockImplementation(async ({ cursor }) => {
    const pageIndex = cursor ?? 0;
    return {
      assets: pages[pageIndex],
      nextCursor: pageIndex + 1 < pages.length ? pageIndex + 1 : null,
    };
  });
  const { context, navigationRef } = await renderScreen(DevicePhotosScreen, {
    params: { albumId: 'album' },
    platform,
  });
  const getQueuedNames = () =>
    context.stores.uploadQueue.items.map(item => item.file.fileName);
  return { getQueuedNames, navigationRef };
}

test('queues the selected photos, oldest first, and opens the queue', async () => {
  const { getQueuedNames, navigationRef } = await renderLibrary([
    [buildAsset('c.jpg'), buildAsset('b.jpg'), buildAsset('a.jpg')],
  ]);

  await pressControl('checkbox', 'c.jpg');
  await pressControl('checkbox', 'a.jpg');
  await pressButton('Add 2');

  expect(getQueuedNames()).toEqual(['a.jpg', 'c.jpg']);
  expect(navigationRef.getCurrentRoute().name).toBe('AddPhotos');
});

test('selects a whole day that spans pages', async () => {
  await renderLibrary([
    Array.from({ length: 240 }, (_, index) => buildAsset(`${index}.jpg`)),
    [buildAsset('same-day.jpg'), buildAsset('earlier.jpg', '2023-08-15')],
  ]);

  await pressButton(/^Select all from .*16 Aug 2023/);

  expect(await screen.findByText('Add 241')).toBeOnTheScreen();
});

test('shows the photos that the user allows after limited access', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('readPhotos', 'limited');
  const pages = [[]];
  await renderLibrary(pages, platform);
  await screen.findByText('No photos here');

  pages[0] = [buildAsset('allowed.jpg')];
  await pressButton('Allow more');

  expect(
    await screen.findByRole('checkbox', { name: 'allowed.jpg' }),
  ).toBeOnTheScreen();
});

test('offers Retry when the library cannot be read', async () => {
  const platform = createFakePlatform();
  platform.photoLibrary.listAssets.mockRejectedValueOnce(new Error('Denied'));
  await renderLibrary([[buildAsset('a.jpg')]], platform);

  await pressButton('Retry');

  expect(await screen.findByRole('checkbox')).toBeOnTheScreen();
});
