import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';
import { createFakePlatform } from '../../../../test/fakes/platform';
import { createErrorResponse, stubApi } from '../../../../test/jest/apiStub';
import { buildAlbum, buildPhoto } from '../../../../test/jest/fixtures';
import { pressButton, pressDialogButton } from '../../../../test/jest/press';
import { renderWithProviders } from '../../../../test/jest/render';
import { usePhotoActions } from './usePhotoActions';

function ActionButton({ actionName, photos, album }) {
  const actions = usePhotoActions({ album });
  return (
    <>
      <Button title="Start" onPress={() => actions[actionName](photos)} />
      {actions.overlay}
    </>
  );
}

async function startAction(actionName, photos, { album, platform } = {}) {
  stubApi({});
  const result = await renderWithProviders(
    <ActionButton actionName={actionName} photos={photos} album={album} />,
    { platform },
  );
  await pressButton('Start');
  return result;
}

describe('savePhotos', () => {
  function createPlatformRejectingMts() {
    const platform = createFakePlatform();
    platform.photoLibrary.saveFile.mockImplementation(async ({ path }) => {
      if (path.endsWith('.mts')) {
        throw Object.assign(new Error(path), { code: 'UNSUPPORTED_FORMAT' });
      }
    });
    return platform;
  }

  test('saves the original under its file name', async () => {
    const photo = buildPhoto({ fileName: 'fin de journée.jpg' });
    const { platform } = await startAction('savePhotos', [photo]);
    await screen.findByText('1 photo saved to this device');

    expect(platform.fileSystem.downloadFile.mock.lastCall[0].url).toContain(
      photo.originalUrl,
    );
    expect(platform.photoLibrary.saveFile).toHaveBeenCalledWith({
      path: '/downloads/fin de journée.jpg',
      kind: 'image',
    });
  });

  test('deletes a download that the library rejected', async () => {
    const platform = createPlatformRejectingMts();
    await startAction('savePhotos', [buildPhoto({ fileName: 'a.mts' })], {
      platform,
    });
    await screen.findByText('Save a copy instead?');

    expect(platform.fileSystem.deleteDownload).toHaveBeenCalledWith(
      '/downloads/a.mts',
    );
  });

  test('offers the rendition of a format that the library rejects', async () => {
    const platform = createPlatformRejectingMts();
    const video = buildPhoto({ kind: 'video', fileName: 'a.b.mts' });
    await startAction('savePhotos', [video], { platform });

    await pressDialogButton('Save copy');
    await screen.findByText('1 photo saved to this device');

    expect(platform.fileSystem.downloadFile.mock.lastCall[0]).toMatchObject({
      url: expect.stringContaining(video.displayUrl),
      fileName: 'a.b.mp4',
    });
  });

  test('prompts to open Settings when the permission is refused', async () => {
    const platform = createFakePlatform();
    platform.permissions.setStatus('savePhotos', 'blocked');
    await startAction('savePhotos', [buildPhoto()], { platform });

    await pressDialogButton('Open Settings');

    await waitFor(() =>
      expect(platform.permissions.openSettings).toHaveBeenCalled(),
    );
    expect(platform.fileSystem.downloadFile).not.toHaveBeenCalled();
  });

  test('says that an original is no longer on the server', async () => {
    const platform = createFakePlatform();
    platform.fileSystem.downloadFile.mockRejectedValue(
      Object.assign(new Error('Not found'), { status: 404 }),
    );
    await startAction('savePhotos', [buildPhoto()], { platform });

    expect(
      await screen.findByText(/^Couldn’t save 1 photo\. This was deleted/),
    ).toBeOnTheScreen();
  });

  describe('during a download', () => {
    let platform;

    beforeEach(async () => {
      platform = createFakePlatform();
      platform.fileSystem.downloadFile.mockImplementation(
        ({ signal, onProgress }) =>
          new Promise((resolve, reject) => {
            onProgress(0.4);
            signal.addEventListener('abort', () => reject(signal.reason));
          }),
      );
      await startAction('savePhotos', [buildPhoto()], { platform });
    });

    test('shows the progress', async () => {
      expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({
        now: 40,
      });
    });

    test('stops on Cancel without reporting a failure', async () => {
      await pressButton('Cancel');
      await waitFor(() =>
        expect(screen.queryByText(/^Saving/)).not.toBeOnTheScreen(),
      );

      expect(screen.queryByText(/^Couldn’t/)).toBeNull();
    });
  });
});

describe('deletePhotos', () => {
  test('states the count, the permanence and the other albums', async () => {
    const album = buildAlbum();
    const photos = [
      buildPhoto({ albumIds: [album.id, 'second'] }),
      buildPhoto({ albumIds: [album.id, 'second', 'third'] }),
    ];
    await startAction('deletePhotos', photos, { album });

    expect(await screen.findByTestId('confirm-dialog')).toHaveTextContent(
      /Delete 2 photos\?.*permanent.*2 other albums/,
    );
  });

  test('calls a single video a video', async () => {
    await startAction('deletePhotos', [buildPhoto({ kind: 'video' })]);

    expect(await screen.findByText('Delete this video?')).toBeOnTheScreen();
  });

  test('sends no request when cancelled', async () => {
    await startAction('deletePhotos', [buildPhoto()]);

    await pressDialogButton('Cancel');

    expect(stubApi({}).getRequests('DELETE /photos/:id')).toEqual([]);
  });
});

describe('addToAlbum', () => {
  test('adds the photos to the chosen album', async () => {
    const album = buildAlbum();
    const photo = buildPhoto();
    const route = 'POST /albums/:id/photos';
    const server = stubApi({
      'GET /albums': { albums: [album] },
      [route]: null,
    });
    await startAction('addToAlbum', [photo]);

    await pressButton(/Coast 2023/);
    await screen.findByText('1 photo added to the album');

    expect(server.getRequests(route)).toMatchObject([
      { params: { id: album.id }, body: { photoIds: [photo.id] } },
    ]);
  });

  test('disables an album that holds every photo already', async () => {
    const album = buildAlbum();
    stubApi({ 'GET /albums': { albums: [album] } });
    await startAction('addToAlbum', [buildPhoto({ albumIds: [album.id] })]);

    expect(
      await screen.findByRole('button', { name: /Coast 2023/ }),
    ).toBeDisabled();
  });
});

describe('editPeople', () => {
  const PATCH_ROUTE = 'PATCH /photos/:id';

  async function openEditor(photos) {
    const server = stubApi({
      'GET /search/facets': { people: [{ value: 'Zoë', photoCount: 9 }] },
      [PATCH_ROUTE]: ({ params }) => buildPhoto({ id: params.id }),
    });
    await startAction('editPeople', photos);
    await screen.findByRole('checkbox', { name: /Zoë/ });
    return server;
  }

  async function saveAndGetRequests(server) {
    await pressButton('Save');
    await screen.findByText(/^Names updated/);
    return server.getRequests(PATCH_ROUTE);
  }

  test('requests only the people facet', async () => {
    const server = await openEditor([buildPhoto()]);

    expect(server.getRequests('GET /search/facets')).toMatchObject([
      { query: { facet: 'people' } },
    ]);
  });

  test('adds a known name only to the photos that lack it', async () => {
    const photos = [buildPhoto({ people: ['Zoë'] }), buildPhoto()];
    const server = await openEditor(photos);

    fireEvent.press(screen.getByRole('checkbox', { name: /Zoë/ }));

    expect(await saveAndGetRequests(server)).toMatchObject([
      { params: { id: photos[1].id }, body: { addPeople: ['Zoë'] } },
    ]);
  });

  test('removes a name that is unchecked', async () => {
    const server = await openEditor([buildPhoto({ people: ['Mum', 'Dad'] })]);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Mum' }));

    expect(await saveAndGetRequests(server)).toMatchObject([
      { body: { addPeople: [], removePeople: ['Mum'] } },
    ]);
  });

  test.each([
    [' Uncle Joe ', 'Uncle Joe'],
    ['zoe', 'Zoë'],
  ])('saves the typed name %j as %j', async (text, expectedName) => {
    const server = await openEditor([buildPhoto()]);

    fireEvent.changeText(screen.getByLabelText('Add a name'), text);

    expect(await saveAndGetRequests(server)).toMatchObject([
      { body: { addPeople: [expectedName] } },
    ]);
  });

  test('keeps the typed name when the save fails', async () => {
    await openEditor([buildPhoto()]);
    stubApi({
      [PATCH_ROUTE]: () => createErrorResponse(500, 'INTERNAL_ERROR'),
    });
    fireEvent.changeText(screen.getByLabelText('Add a name'), 'Joe');

    await pressButton('Save');
    await screen.findByText(/^Couldn’t update 1 photo/);

    expect(screen.getByDisplayValue('Joe')).toBeOnTheScreen();
  });

  test('asks before discarding a typed name', async () => {
    await openEditor([buildPhoto()]);
    fireEvent.changeText(screen.getByLabelText('Add a name'), 'Joe');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
