import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { toCalendarDate } from '@/utils/calendarDate';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import { buildAlbum, OTHER_USER, USER } from '../../../test/jest/fixtures';
import {
  buildJourney,
  COIMBRA,
  LISBON,
  PORTO,
} from '../../../test/jest/journeys';
import {
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { AlbumFormScreen } from './AlbumForm';

// The drag needs a layout and a UI thread; the acceptance test covers it.
jest.mock('react-native-sortables', () => {
  const { View } = require('react-native');
  function Grid({ data, renderItem }) {
    return data.map((item, index) => (
      <View key={item.key}>{renderItem({ item, index })}</View>
    ));
  }
  return { Grid, Handle: View };
});

const ALBUM = buildAlbum({
  photoCount: 3,
  ...buildJourney([LISBON, PORTO], ['car']),
});

let server;

beforeEach(() => {
  server = stubApi({
    'GET /albums': { albums: [ALBUM] },
    'GET /albums/:id': ALBUM,
    'GET /albums/:id/journey-suggestion': {
      stops: [COIMBRA, PORTO],
      legModes: ['train'],
    },
    'GET /places': { places: [{ ...COIMBRA, kind: 'town', region: null }] },
    'GET /users': { users: [USER, OTHER_USER] },
    'POST /albums': ALBUM,
    'PATCH /albums/:id': ALBUM,
  });
});

async function renderForm(params) {
  const result = await renderScreen(AlbumFormScreen, { params });
  await screen.findByLabelText('Name');
  return result;
}

const renderEditForm = () => renderForm({ albumId: ALBUM.id });

function typeText(label, text) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}`));
  fireEvent(screen.getByTestId('date-picker'), 'change', date);
  fireEvent.press(screen.getAllByRole('button', { name: 'Done' })[0]);
}

/** Presses Save and returns the body of the request to `route`. */
async function saveAlbum(route = 'PATCH /albums/:id') {
  await pressButton('Save');
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  await waitFor(() =>
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen(),
  );
  return server.getRequests(route)[0].body;
}

describe('saving', () => {
  test('opens a new album', async () => {
    const { navigationRef } = await renderForm();
    await typeText('Name', 'Coast 2023');
    await saveAlbum('POST /albums');
    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Album', params: { albumId: ALBUM.id } },
    ]);
  });

  test('sends only the changed fields of an existing album', async () => {
    await renderEditForm();
    await typeText('Name', '  Coast   2024 ');
    expect(await saveAlbum()).toEqual({ title: 'Coast 2024' });
  });

  test.each([
    ['blank', '  ', 'Give the album a name'],
    ['too long', 'x'.repeat(121), 'Use at most 120 characters'],
  ])('refuses a name that is %s', async (_, title, expectedMessage) => {
    await renderForm();
    await typeText('Name', title);
    await pressButton('Save');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the input after a failure', async () => {
    stubApi({
      'POST /albums': () => createErrorResponse(500, 'INTERNAL_ERROR'),
    });
    await renderForm();
    await typeText('Name', 'Coast 2023');
    await pressButton('Save');
    await screen.findByText('Not saved yet');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Coast 2023');
  });

  test('is disabled offline', async () => {
    const { platform } = await renderForm();
    act(() => platform.network.setConnected(false));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('leaving', () => {
  test('closes an unchanged form at once', async () => {
    const { navigationRef } = await renderEditForm();
    await pressButton('Close');
    expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
  });

  test.each([
    ['Keep editing', 'ScreenUnderTest'],
    ['Discard', 'Tabs'],
  ])(
    'asks about changes, and "%s" leads to %s',
    async (answer, expectedRoute) => {
      const { navigationRef } = await renderEditForm();
      await pressControl('radio', 'Train');
      await pressButton('Close');
      await pressDialogButton(answer);
      expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
    },
  );
});

describe('fields', () => {
  test('a place from the search has coordinates', async () => {
    await renderEditForm();
    await pressButton('Place, Portugal');
    await pressButton(/^Coimbra/);
    expect(await saveAlbum()).toEqual({
      placeName: 'Coimbra',
      placeLat: COIMBRA.lat,
      placeLon: COIMBRA.lon,
    });
  });

  test('the search lists every kind of place', async () => {
    const kinds = ['town', 'region', 'country', 'airport'];
    const places = kinds.map(kind => ({ ...COIMBRA, kind }));
    stubApi({ 'GET /places': { places } });
    await renderEditForm();
    await pressButton('Place, Portugal');
    expect(await screen.findAllByText('Coimbra')).toHaveLength(kinds.length);
  });

  test('a place can be free text', async () => {
    await renderEditForm();
    await pressButton('Place, Portugal');
    await typeText('Search places', 'The garden');
    await pressButton(/^Use “The garden”/);
    expect(await saveAlbum()).toEqual({
      placeName: 'The garden',
      placeLat: null,
      placeLon: null,
    });
  });

  test('a first day after the last day clears the last day', async () => {
    stubApi({ 'GET /albums/:id': { ...ALBUM, hasCustomDates: true } });
    await renderEditForm();
    await pressButton(/^Dates/);
    await pickDate('First day', new Date(2023, 8, 1));
    await pressButton('Done');
    expect(await saveAlbum()).toEqual({
      startDate: '2023-09-01',
      endDate: null,
    });
  });

  test("the calendar opens on the first photo's day", async () => {
    await renderEditForm();
    await pressButton(/^Dates/);
    await pressButton(/^First day/);
    const { value } = screen.getByTestId('date-picker').props;
    expect(toCalendarDate(value)).toBe(ALBUM.startDate);
  });

  test('cleared dates come from the photos again', async () => {
    stubApi({ 'GET /albums/:id': { ...ALBUM, hasCustomDates: true } });
    await renderEditForm();
    await pressButton('Clear Dates');
    expect(await saveAlbum()).toEqual({ startDate: null, endDate: null });
  });

  test('chosen members become the audience', async () => {
    await renderEditForm();
    await pressControl('radio', 'Choose…');
    await pressControl('checkbox', OTHER_USER.displayName);
    await pressButton('Done');
    expect(await saveAlbum()).toEqual({
      audience: 'members',
      memberIds: [OTHER_USER.id],
    });
  });

  test('an audience of no members is refused', async () => {
    await renderEditForm();
    await pressControl('radio', 'Choose…');
    await pressButton('Done');
    await pressButton('Save');
    expect(
      await screen.findByText(/^Choose at least one member/),
    ).toBeOnTheScreen();
  });

  test('an invalid audience is scrolled into view', async () => {
    await renderEditForm();
    fireEvent(screen.getByText('Who can see it'), 'layout', {
      nativeEvent: { layout: { y: 480 } },
    });
    await pressControl('radio', 'Choose…');
    await pressButton('Done');
    await pressButton('Save');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 480 });
  });
});

describe('journey', () => {
  test('adds a stop from the search', async () => {
    await renderEditForm();
    await pressButton('Add stop');
    await typeText('Search places', 'coim');
    await pressButton(/^Coimbra/);
    expect((await saveAlbum()).journey).toEqual({
      stops: [LISBON, PORTO, COIMBRA],
      legModes: ['car', 'car'],
    });
  });

  test('sets the mode of a leg', async () => {
    await renderEditForm();
    await pressControl('radio', 'Boat');
    expect((await saveAlbum()).journey.legModes).toEqual(['boat']);
  });

  test('removes a stop', async () => {
    await renderEditForm();
    await pressButton('Remove Lisbon');
    expect((await saveAlbum()).journey).toEqual({
      stops: [PORTO],
      legModes: [],
    });
  });

  test('reorders by an accessibility action', async () => {
    await renderEditForm();
    fireEvent(screen.getByLabelText('Stop 2, Porto'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    expect((await saveAlbum()).journey.stops).toEqual([PORTO, LISBON]);
  });

  test('"Draw from photos" fills the editor without saving', async () => {
    await renderEditForm();
    await pressButton('Draw from photos');
    await pressDialogButton('Replace');
    await screen.findByLabelText('Stop 1, Coimbra');
    expect(server.getRequests('PATCH /albums/:id')).toEqual([]);
  });

  test('"Draw from photos" replaces the journey that Save sends', async () => {
    await renderEditForm();
    await pressButton('Draw from photos');
    await pressDialogButton('Replace');
    await screen.findByLabelText('Stop 1, Coimbra');
    expect((await saveAlbum()).journey.stops).toEqual([COIMBRA, PORTO]);
  });

  test('an empty suggestion keeps the stops', async () => {
    stubApi({
      'GET /albums/:id/journey-suggestion': { stops: [], legModes: [] },
    });
    await renderEditForm();
    await pressButton('Draw from photos');
    await screen.findByText(/don’t say where they were taken/);
    expect(screen.getByLabelText('Stop 1, Lisbon')).toBeOnTheScreen();
  });
});
