import { act, screen } from '@testing-library/react-native';
import { AlbumMap } from '@/components/molecules/AlbumMap/AlbumMap';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import {
  buildAlbum,
  buildPhoto,
  OTHER_USER,
} from '../../../test/jest/fixtures';
import {
  buildJourney,
  getMapCanvasProps,
  layOutMap,
  LISBON,
  PORTO,
} from '../../../test/jest/journeys';
import { pressButton } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { JourneyScreen } from './Journey';

const JOURNEY = buildJourney([LISBON, PORTO], ['car']);
const JOURNEY_MAP_NAME = 'Journey map: Lisbon, Porto. 1 leg · 274 km';

describe('AlbumMap', () => {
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

  test('leaves the scroll gesture to the page', async () => {
    await renderAlbumMap(buildAlbum(JOURNEY));
    expect(screen.getByTestId('route-map')).toHaveStyle({
      pointerEvents: 'none',
    });
  });

  test("shows the album's place without a journey", async () => {
    await renderAlbumMap(buildAlbum({ placeLat: 39.6, placeLon: -8 }));
    expect(screen.getByRole('button', { name: 'Map: Portugal' })).toBeTruthy();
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
    ).toBeTruthy();
  });

  test('invites the owner to add a journey', async () => {
    const { navigationRef } = await renderAlbumMap(buildAlbum());
    await pressButton('Add a journey');
    expect(navigationRef.getCurrentRoute().name).toBe('AlbumForm');
  });

  test('shows another member nothing when there is nothing to draw', async () => {
    await renderAlbumMap(buildAlbum({ ownerId: OTHER_USER.id }));
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('JourneyScreen', () => {
  function renderJourney(response) {
    stubApi({ 'GET /albums/:id': response });
    return renderScreen(JourneyScreen, { params: { albumId: 'album-1' } });
  }

  async function renderMap() {
    await renderJourney(buildAlbum(JOURNEY));
    await layOutMap();
  }

  test("takes its tiles from the user's server", async () => {
    await renderMap();
    expect(getMapCanvasProps().tiles.urlTemplate).toMatch(
      /^https:\/\/photos\.example\.test\/api\/v1\/tiles\//,
    );
  });

  test('lists each leg with its mode and distance', async () => {
    await renderMap();
    expect(screen.getByText('Car · 274 km')).toBeTruthy();
  });

  test('centres the map on a tapped stop', async () => {
    await renderMap();
    await pressButton('Stop 2, Porto');
    expect(getMapCanvasProps().camera.center).toEqual([
      expect.closeTo(PORTO.lon),
      expect.closeTo(PORTO.lat),
    ]);
  });

  test('returns to the whole journey', async () => {
    await renderMap();
    const fittedCamera = getMapCanvasProps().camera;
    await pressButton('Stop 2, Porto');
    await pressButton('Show the whole map');
    expect(getMapCanvasProps().camera).toEqual(fittedCamera);
  });

  test('merges the pins after zooming out', async () => {
    await renderMap();
    act(() => getMapCanvasProps().onZoomChange(1));
    const pins = getMapCanvasProps().markers.filter(
      ({ kind }) => kind === 'pin',
    );
    expect(pins).toMatchObject([{ text: '1–2' }]);
  });

  test('says that a deleted album is gone', async () => {
    await renderJourney(() => createErrorResponse(404, 'NOT_FOUND'));
    expect(
      await screen.findByText(/deleted or is no longer shared/),
    ).toBeTruthy();
  });
});
