import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/fakes/platform';
import { renderAlbum, selectCells } from '../../../../test/jest/albumScreen';
import { createErrorResponse } from '../../../../test/jest/apiStub';
import { createDeferred } from '../../../../test/jest/deferred';
import {
  buildAlbum,
  buildPhoto,
  OTHER_USER,
  USER,
} from '../../../../test/jest/fixtures';
import { pressButton, pressDialogButton } from '../../../../test/jest/press';

const ACTION_NAMES = /^(Save|People|To album|Remove|Delete)$/;

function buildPhotos(count) {
  return Array.from({ length: count }, (_, index) =>
    buildPhoto({ fileName: `IMG_${index}.jpg` }),
  );
}

test('counts the selected photos against the total', async () => {
  await renderAlbum({ photos: buildPhotos(3) });

  selectCells(0, 2);

  expect(screen.getByText('2 / 3 selected')).toBeOnTheScreen();
});

test('renders only the toggled cell again', async () => {
  const photos = buildPhotos(6);
  const CachedImage = jest.fn(() => null);
  await renderAlbum({
    photos,
    platform: { ...createFakePlatform(), CachedImage },
  });
  selectCells(0);
  CachedImage.mockClear();

  fireEvent.press(screen.getAllByTestId('photo-cell')[4]);

  expect(CachedImage.mock.calls.map(([props]) => props.source.uri)).toEqual([
    expect.stringContaining(photos[4].thumbUrl),
  ]);
});

test('ends selection mode on the back button instead of navigating', async () => {
  const { platform } = await renderAlbum({ photos: buildPhotos(1) });
  selectCells(0);

  const isHandled = await act(async () => platform.backButton.press());

  expect(isHandled).toBe(true);
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('leaves the back button to navigation outside selection mode', async () => {
  const { platform } = await renderAlbum({ photos: buildPhotos(1) });

  expect(platform.backButton.press()).toBe(false);
});

describe('"Select all" with a page that is not loaded', () => {
  let resolveLastPage;

  beforeEach(async () => {
    const [firstPhoto, ...laterPhotos] = buildPhotos(3);
    const lastPage = createDeferred();
    resolveLastPage = () =>
      lastPage.resolve({ photos: laterPhotos, nextCursor: null });
    await renderAlbum({
      photos: [firstPhoto],
      album: buildAlbum({ photoCount: 3 }),
      routes: {
        'GET /albums/:id/photos': ({ query }) =>
          query.cursor
            ? lastPage.promise
            : { photos: [firstPhoto], nextCursor: 'next' },
      },
    });
    selectCells(0);
    await pressButton('Select all');
  });

  test('selects the photos of that page too', async () => {
    resolveLastPage();

    expect(await screen.findByText('3 / 3 selected')).toBeOnTheScreen();
  });

  test('leaves a selection that started later unchanged', async () => {
    await pressButton('Cancel selection');
    selectCells(0);

    resolveLastPage();
    await waitFor(() =>
      expect(screen.getAllByTestId('photo-cell')).toHaveLength(3),
    );

    expect(screen.getByText('1 / 3 selected')).toBeOnTheScreen();
  });
});

test.each([
  {
    role: 'the uploader',
    ownerId: OTHER_USER.id,
    uploaderIds: [USER.id, USER.id],
    expectedActions: ['Save', 'People', 'To album', 'Remove', 'Delete'],
  },
  {
    role: "the album's owner",
    ownerId: USER.id,
    uploaderIds: [USER.id, OTHER_USER.id],
    expectedActions: ['Save', 'People', 'Remove'],
  },
  {
    role: 'the uploader of only some of the photos',
    ownerId: OTHER_USER.id,
    uploaderIds: [USER.id, OTHER_USER.id],
    expectedActions: ['Save', 'People'],
  },
])(
  'offers $role $expectedActions',
  async ({ ownerId, uploaderIds, expectedActions }) => {
    await renderAlbum({
      album: buildAlbum({ ownerId, photoCount: 2 }),
      photos: uploaderIds.map(uploaderId => buildPhoto({ uploaderId })),
    });

    selectCells(0, 1);

    const buttons = screen.getAllByRole('button', { name: ACTION_NAMES });
    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual(
      expectedActions,
    );
  },
);

test('disables every action while offline', async () => {
  const { platform } = await renderAlbum({ photos: buildPhotos(1) });
  selectCells(0);

  act(() => platform.network.setConnected(false));

  expect(
    screen.getAllByRole('button', { name: ACTION_NAMES, disabled: true }),
  ).toHaveLength(5);
});

test('takes removed photos out of the grid', async () => {
  await renderAlbum({
    photos: buildPhotos(3),
    routes: { 'DELETE /albums/:id/photos/:photoId': null },
  });
  selectCells(0, 1);

  await pressButton('Remove');
  await pressDialogButton('Remove');
  await screen.findByText('2 photos removed from the album');

  expect(screen.getAllByTestId('photo-cell')).toHaveLength(1);
});

describe('after a partial failure', () => {
  beforeEach(async () => {
    const photos = buildPhotos(3);
    await renderAlbum({
      photos,
      routes: {
        'DELETE /photos/:id': ({ params }) =>
          params.id === photos[1].id
            ? createErrorResponse(403, 'FORBIDDEN')
            : null,
      },
    });
    selectCells(0, 1, 2);
    await pressButton('Delete');
    await pressDialogButton('Delete');
    await screen.findByText('Couldn’t delete 1 photo');
  });

  test('names the file that failed and the cause', () => {
    expect(screen.getByText('IMG_1.jpg')).toBeOnTheScreen();
    expect(
      screen.getByText('You don’t have permission to do that.'),
    ).toBeOnTheScreen();
  });

  test('keeps the failed photo selected', async () => {
    await pressButton('Done');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  });
});
