import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { stubApi } from '../../../test/jest/apiStub';
import { createDeferred } from '../../../test/jest/deferred';
import { buildPhoto } from '../../../test/jest/fixtures';
import { pressButton } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { SearchScreen } from './Search';

const FACETS = {
  places: [
    { value: 'Lisbon', photoCount: 12 },
    { value: 'Nazaré', photoCount: 3 },
  ],
  years: [{ value: 2023, photoCount: 15 }],
  cameras: [],
  people: [{ value: 'Mum', photoCount: 4 }],
};

const COVER = buildPhoto();
const SUGGESTIONS = {
  people: [{ value: 'Mum', photoCount: 4, cover: COVER }],
  places: [{ value: 'Lisbon', photoCount: 12, cover: COVER }],
  years: [],
};

/** Returns a function that lists the filters of each search. */
function stubSearch(photos = [buildPhoto()]) {
  const server = stubApi({
    'GET /search/facets': FACETS,
    'GET /search/suggestions': SUGGESTIONS,
    'GET /search': { photos, totalCount: photos.length, nextCursor: null },
  });
  return () =>
    server
      .getRequests('GET /search')
      .map(({ query: { limit, includeTotalCount, ...filters } }) => filters);
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search photos'), text);
}

test('searches once typing pauses', async () => {
  const listSearches = stubSearch();
  await renderScreen(SearchScreen);

  typeQuery('mum');
  typeQuery('mum lisbon ');
  await screen.findByTestId('photo-cell');

  expect(listSearches()).toEqual([{ q: 'mum lisbon' }]);
});

test('searches for a suggestion that is pressed', async () => {
  const listSearches = stubSearch();
  await renderScreen(SearchScreen);

  await pressButton('Mum, 4 photos');
  await screen.findByTestId('photo-cell');

  expect(listSearches()).toEqual([{ person: 'Mum' }]);
});

test("combines a chip's value with the text", async () => {
  const listSearches = stubSearch();
  await renderScreen(SearchScreen, { params: { filters: { q: 'mum' } } });

  await pressButton('Year');
  await pressButton('2023, 15 photos');

  await waitFor(() =>
    expect(listSearches().at(-1)).toEqual({ q: 'mum', year: '2023' }),
  );
});

test("narrows a chip's list, ignoring case and accents", async () => {
  stubSearch();
  await renderScreen(SearchScreen, { params: { filters: { year: 2023 } } });
  await pressButton('Place');
  await screen.findByText('Lisbon');

  fireEvent.changeText(screen.getByLabelText('Find a place'), 'ZARE');

  expect(screen.getByText('zaré')).toBeOnTheScreen();
  expect(screen.queryByText('Lisbon')).toBeNull();
});

test('returns to the suggestions when the last filter is removed', async () => {
  stubSearch();
  await renderScreen(SearchScreen, { params: { filters: { person: 'Mum' } } });

  await pressButton('Remove filter Person: Mum');

  expect(await screen.findByText('Places')).toBeOnTheScreen();
});

test('replaces the search with new route params', async () => {
  const listSearches = stubSearch();
  const { navigationRef } = await renderScreen(SearchScreen, {
    params: { filters: { q: 'lisbon', year: 2023 } },
  });
  await screen.findByTestId('photo-cell');

  act(() => navigationRef.setParams({ filters: { camera: 'Pixel 7' } }));

  await waitFor(() =>
    expect(listSearches().slice(1)).toEqual([{ camera: 'Pixel 7' }]),
  );
});

test('says "Nothing matches." without results', async () => {
  stubSearch([]);
  await renderScreen(SearchScreen, { params: { filters: { q: 'zebra' } } });

  expect(await screen.findByText('Nothing matches.')).toBeOnTheScreen();
});

test.each([
  [0, 'Nothing matches.'],
  [2, '2 photos'],
])('announces %d results as "%s"', async (photoCount, expectedMessage) => {
  stubSearch(Array.from({ length: photoCount }, () => buildPhoto()));
  AccessibilityInfo.announceForAccessibility.mockClear();
  await renderScreen(SearchScreen, { params: { filters: { q: 'lisbon' } } });
  await screen.findByText(expectedMessage);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expectedMessage],
  ]);
});

test.each([0, 1])(
  'does not announce %d results while another screen is focused',
  async photoCount => {
    const photos = Array.from({ length: photoCount }, () => buildPhoto());
    const response = createDeferred();
    stubApi({ 'GET /search': () => response.promise });
    const { navigationRef } = await renderScreen(SearchScreen, {
      params: { filters: { q: 'lisbon' } },
    });
    act(() => navigationRef.navigate('Album'));
    AccessibilityInfo.announceForAccessibility.mockClear();

    response.resolve({ photos, nextCursor: null });
    await screen.findByText(/^(Nothing matches\.|1 photo)$/, {
      includeHiddenElements: true,
    });

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  },
);

describe('before the server has counted the results', () => {
  beforeEach(async () => {
    const firstPage = {
      photos: [buildPhoto(), buildPhoto()],
      nextCursor: 'next',
    };
    const pendingResponse = createDeferred();
    stubApi({
      'GET /search': ({ query }) =>
        query.includeTotalCount && !query.cursor
          ? firstPage
          : pendingResponse.promise,
    });
    await renderScreen(SearchScreen, { params: { filters: { q: 'lisbon' } } });
    await screen.findAllByTestId('photo-cell');
  });

  test('counts the loaded photos', () => {
    expect(screen.getByText('2+ photos')).toBeOnTheScreen();
  });

  test('counts the selected photos without a total', () => {
    fireEvent(screen.getAllByTestId('photo-cell')[0], 'longPress');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});
