import { screen } from '@testing-library/react-native';
import { stubApi } from '../../../../test/jest/apiStub';
import {
  buildAlbum,
  buildPhoto,
  OTHER_USER,
} from '../../../../test/jest/fixtures';
import { buildJourney, LISBON, PORTO } from '../../../../test/jest/journeys';
import { pressButton } from '../../../../test/jest/press';
import { renderScreen } from '../../../../test/jest/render';
import { AlbumMap } from './AlbumMap';

const JOURNEY = buildJourney([LISBON, PORTO], ['car']);
const JOURNEY_MAP_NAME = 'Journey map: Lisbon, Porto. 1 leg · 274 km';

function renderAlbumMap(album, photos = []) {
  stubApi({ 'GET /albums/:id/photos': { photos, nextCursor: null } });
  return renderScreen(() => <AlbumMap album={album} />);
}

test('opens the journey full screen on a tap', async () => {
  const album = buildAlbum(JOURNEY);
  const { navigationRef } = await renderAlbumMap(album);
  await pressButton(JOURNEY_MAP_NAME);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Journey',
    params: { albumId: album.id },
  });
});

test('ignores touches, so that the page scrolls', async () => {
  await renderAlbumMap(buildAlbum(JOURNEY));
  expect(screen.getByTestId('route-map')).toHaveStyle({
    pointerEvents: 'none',
  });
});

test("shows the album's place without a journey", async () => {
  await renderAlbumMap(buildAlbum({ placeLat: 39.6, placeLon: -8 }));
  expect(
    screen.getByRole('button', { name: 'Map: Portugal' }),
  ).toBeOnTheScreen();
});

test("shows the photos' places without a journey or a place", async () => {
  const photos = [LISBON, LISBON, PORTO].map(({ name, lat, lon }) =>
    buildPhoto({ placeName: name, lat, lon }),
  );
  await renderAlbumMap(buildAlbum({ photoCount: 4 }), [
    buildPhoto(),
    ...photos,
  ]);
  expect(
    await screen.findByRole('button', { name: 'Map: Lisbon, Porto' }),
  ).toBeOnTheScreen();
});

test('prompts the owner to add a journey', async () => {
  const { navigationRef } = await renderAlbumMap(buildAlbum());
  await pressButton('Add a journey');
  expect(navigationRef.getCurrentRoute().name).toBe('AlbumForm');
});

test('shows another member nothing when there is nothing to draw', async () => {
  await renderAlbumMap(buildAlbum({ ownerId: OTHER_USER.id }));
  expect(screen.queryByRole('button')).toBeNull();
});
