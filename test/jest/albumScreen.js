import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AlbumScreen } from '@/screens/Album/Album';
import { stubApi } from './apiStub';
import { buildAlbum } from './fixtures';
import { renderScreen } from './render';

/** Renders the Album screen over a stubbed album that holds `photos`. */
export async function renderAlbum({
  photos = [],
  album = buildAlbum({ photoCount: photos.length }),
  routes,
  platform,
} = {}) {
  const server = stubApi({
    'GET /albums/:id': album,
    'GET /albums/:id/photos': { photos, nextCursor: null },
    ...routes,
  });
  const result = await renderScreen(AlbumScreen, {
    params: { albumId: album.id },
    platform,
  });
  if (photos.length > 0) {
    await screen.findAllByTestId('photo-cell');
  }
  return { ...result, server, album };
}

/** Long-presses the first of the cells at `indexes`, then presses the others. */
export function selectCells(...indexes) {
  for (const [position, index] of indexes.entries()) {
    const cell = screen.getAllByTestId('photo-cell')[index];
    fireEvent(cell, position === 0 ? 'longPress' : 'press');
  }
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await pressAndFlush(button);
}

export async function answerDialog(buttonName) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  const button = dialog.getByRole('button', { name: buttonName });
  await pressAndFlush(button);
}

// The handler's promise is not returned to act: it can wait for a dialog.
function pressAndFlush(element) {
  return act(async () => {
    fireEvent.press(element);
  });
}
