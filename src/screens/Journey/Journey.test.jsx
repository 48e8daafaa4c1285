import { act, screen } from '@testing-library/react-native';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import { buildAlbum } from '../../../test/jest/fixtures';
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
  expect(screen.getByText('Car · 274 km')).toBeOnTheScreen();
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
  const pins = getMapCanvasProps().markers.filter(({ kind }) => kind === 'pin');
  expect(pins).toMatchObject([{ text: '1–2' }]);
});

test('says that a deleted album is gone', async () => {
  await renderJourney(() => createErrorResponse(404, 'NOT_FOUND'));
  expect(await screen.findByText('This album is gone')).toBeOnTheScreen();
});

test('returns to the tabs from a deleted album', async () => {
  const { navigationRef } = await renderJourney(() =>
    createErrorResponse(404, 'NOT_FOUND'),
  );
  await pressButton('Go back');
  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});

test('offers to retry when the album fails to load', async () => {
  await renderJourney(() => createErrorResponse(500, 'INTERNAL_ERROR'));
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('explains an album without a journey or places', async () => {
  await renderJourney(buildAlbum());
  expect(await screen.findByText('Nothing on the map')).toBeOnTheScreen();
});
