import { fireEvent, screen } from '@testing-library/react-native';
import { ViewerScreen } from '@/screens/Viewer/Viewer';
import { stubApi } from './apiStub';
import { buildAlbum } from './fixtures';
import { renderScreen } from './render';

/** Opens `photos[index]` of `album` in the Viewer. `routes` extend the API stub. */
export async function renderViewer({
  photos,
  index = 0,
  album = buildAlbum({ photoCount: photos.length }),
  routes,
}) {
  const server = stubApi({
    'GET /albums/:id': album,
    'GET /albums/:id/photos': { photos, nextCursor: null },
    ...routes,
  });
  const result = await renderScreen(ViewerScreen, {
    params: { source: { albumId: album.id }, photoId: photos[index].id },
  });
  await screen.findByRole('adjustable');
  return { ...result, server };
}

/** Pages as a screen reader does; `actionName` is 'increment' or 'decrement'. */
export function adjustCounter(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
