import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Header, Screen } from '@/components/template';
import { createFakePlatform } from '../../../test/fakes/platform';
import { stubApi } from '../../../test/jest/apiStub';
import { buildAlbum, buildPhoto } from '../../../test/jest/fixtures';
import { pressButton, pressDialogButton } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { buildLocalFile, stubUploads } from '../../../test/jest/uploadStub';
import { AddPhotosScreen } from './AddPhotos';

const album = buildAlbum();

async function renderQueue({
  files = [],
  component = AddPhotosScreen,
  platform,
} = {}) {
  stubApi({ 'GET /albums': { albums: [album] } });
  const result = await renderScreen(component, {
    params: { albumId: album.id },
    platform,
  });
  const queue = result.context.stores.uploadQueue;
  await act(async () => queue.addFiles({ albumId: album.id, files }));
  const updateItem = (index, changes) =>
    act(async () => queue.updateItem(queue.items[index], changes));
  return { ...result, queue, updateItem };
}

function createPickerPlatform({ hasLibraryGrid, permission, ...selection }) {
  const platform = createFakePlatform();
  platform.picker.hasLibraryGrid = hasLibraryGrid;
  platform.permissions.setStatus('readPhotos', permission);
  platform.picker.pickMedia.mockResolvedValue({
    files: [buildLocalFile({ fileName: 'picked.jpg' })],
    ...selection,
  });
  return platform;
}

describe('the queue', () => {
  test('names the album and shows the progress of an item', async () => {
    const files = [buildLocalFile({ sizeBytes: 3_100_000 })];
    const { updateItem } = await renderQueue({ files });

    await updateItem(0, { state: 'uploading', sentBytes: 700_000 });

    expect(await screen.findByText('added to Coast 2023')).toBeOnTheScreen();
    expect(screen.getByText('0.7 of 3.1 MB')).toBeOnTheScreen();
  });

  test('announces the result once nothing is pending', async () => {
    const { updateItem } = await renderQueue({ files: [buildLocalFile()] });

    await updateItem(0, { state: 'done', photo: buildPhoto() });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '1 of 1 added',
    );
  });

  test('shows the first frame of a video before its upload', async () => {
    const file = buildLocalFile({ kind: 'video' });

    await renderQueue({ files: [file] });

    expect(
      screen.getByTestId('video-frame', { includeHiddenElements: true }),
    ).toHaveProp('uri', file.uri);
  });

  test('shows "Too large" without Retry', async () => {
    await renderQueue({ files: [buildLocalFile({ sizeBytes: 600_000_000 })] });

    expect(screen.getByText('Too large · over 500 MB')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('queues a failed item again on Retry', async () => {
    const files = [buildLocalFile({ fileName: 'a.jpg' })];
    const { updateItem } = await renderQueue({ files });
    await updateItem(0, { state: 'failed', errorCode: 'STORAGE_FULL' });

    await pressButton('Retry a.jpg');

    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  test("deletes a cancelled item's copy and its partial upload", async () => {
    const server = stubUploads();
    server.offsetsById.set('partial', 10);
    const file = buildLocalFile({ fileName: 'a.jpg' });
    const { platform, updateItem } = await renderQueue({ files: [file] });
    await updateItem(0, { uploadId: 'partial' });

    await pressButton('Cancel a.jpg');

    await waitFor(() => expect(server.offsetsById.size).toBe(0));
    expect(platform.fileSystem.deleteFile).toHaveBeenCalledWith(file.uri);
  });

  test('cancels every pending item after a confirmation', async () => {
    await renderQueue({ files: [buildLocalFile(), buildLocalFile()] });

    await pressButton('Cancel all');
    await pressDialogButton('Cancel all');

    expect(screen.getByText('Nothing to upload')).toBeOnTheScreen();
  });

  test('renders only the affected row of 2,000 on a progress event', async () => {
    const files = Array.from({ length: 2000 }, () => buildLocalFile());
    const { updateItem } = await renderQueue({ files });
    await updateItem(0, { state: 'uploading' });
    await updateItem(1, { state: 'uploading' });
    await screen.findByText('added to Coast 2023');
    // Rendering gives an element a new props object, even with equal values.
    const getPropsByRow = () =>
      screen
        .getAllByTestId('upload-row')
        .map(row => row.findAll(() => true).map(element => element.props));
    const propsBefore = getPropsByRow();

    await updateItem(1, { sentBytes: 500 });

    const renderedRowIndexes = getPropsByRow().flatMap((props, rowIndex) =>
      props.some((value, index) => value !== propsBefore[rowIndex][index])
        ? [rowIndex]
        : [],
    );
    expect(renderedRowIndexes).toEqual([1]);
    expect(propsBefore.length).toBeLessThan(50);
  });
});

describe('choosing photos', () => {
  test("queues the system picker's files", async () => {
    await renderQueue({ platform: createPickerPlatform({}) });

    await pressButton('Choose photos');

    await waitFor(() =>
      expect(
        screen.getByText('picked.jpg', { includeHiddenElements: true }),
      ).toBeOnTheScreen(),
    );
  });

  test("opens Android's grid when the library is readable", async () => {
    const platform = createPickerPlatform({ hasLibraryGrid: true });
    const { navigationRef } = await renderQueue({ platform });

    await pressButton('Choose photos');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DevicePhotos',
      params: { albumId: album.id },
    });
  });

  test('falls back to the picker on refusal, and says that locations are lost', async () => {
    const platform = createPickerPlatform({
      hasLibraryGrid: true,
      permission: 'blocked',
      isLocationWithheld: true,
    });
    await renderQueue({ platform });

    await pressButton('Choose photos');

    expect(
      await screen.findByText('Android left out the locations', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  test('reports a picker failure', async () => {
    const platform = createFakePlatform();
    platform.picker.pickMedia.mockRejectedValue({ code: 'PICKER_FAILED' });
    await renderQueue({ platform });

    await pressButton('Choose photos');

    expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('the indicator', () => {
  const OtherScreen = () => <Screen header={<Header title="Other" />} />;

  test('leads to the queue from another screen', async () => {
    const { navigationRef } = await renderQueue({
      files: [buildLocalFile()],
      component: OtherScreen,
    });

    await pressButton('Uploading, 0 of 1 added. Show uploads');

    expect(navigationRef.getCurrentRoute().name).toBe('AddPhotos');
  });

  test('stays while an item has failed', async () => {
    await renderQueue({
      files: [buildLocalFile({ sizeBytes: 0 })],
      component: OtherScreen,
    });

    expect(screen.getByText('1 not added')).toBeOnTheScreen();
  });

  test('disappears when every item is added', async () => {
    const { updateItem } = await renderQueue({
      files: [buildLocalFile()],
      component: OtherScreen,
    });

    await updateItem(0, { state: 'done' });

    expect(screen.queryByRole('button')).toBeNull();
  });
});
