import { fireEvent, screen } from '@testing-library/react-native';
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
