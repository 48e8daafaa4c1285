import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakePlatform } from '../test/fakes/platform';
import { createErrorResponse, stubApi } from '../test/jest/apiStub';
import { renderApp } from '../test/jest/render';

// These tests cover routing, so the screens only name themselves.
function mockCreateScreen(name) {
  const { Text } = require('react-native');
  return function MockScreen({ route }) {
    return <Text>{[name, route.params?.albumId].join(' ').trim()}</Text>;
  };
}

jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock').default;
  return { ...mock, SafeAreaProvider: jest.fn(mock.SafeAreaProvider) };
});
jest.mock('@/screens/Album/Album', () => ({
  AlbumScreen: mockCreateScreen('Album screen'),
}));
jest.mock('@/screens/Albums/Albums', () => ({
  AlbumsScreen: mockCreateScreen('Albums screen'),
}));
jest.mock('@/screens/Connect/Connect', () => ({
  ConnectScreen: mockCreateScreen('Connect screen'),
}));
jest.mock('@/screens/SignIn/SignIn', () => ({
  SignInScreen: mockCreateScreen('Sign In screen'),
}));

const NEW_PHOTOS_FEED = {
  events: [{ albumId: 'coast', albumTitle: 'Coast', photoCount: 2 }],
  cursor: '1',
};

const appStateListeners = new Set();

function changeAppState(appState) {
  return act(async () =>
    appStateListeners.forEach(listener => listener(appState)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

test('a fresh install opens Connect and hides the splash screen', async () => {
  const { platform } = await renderApp({ isSignedIn: false });

  expect(screen.getByText('Connect screen')).toBeOnTheScreen();
  expect(platform.splashScreen.hide).toHaveBeenCalled();
});

test('a saved session opens Albums', async () => {
  await renderApp();

  expect(screen.getByText('Albums screen')).toBeOnTheScreen();
});

test('a refused refresh opens Sign In', async () => {
  const refuseRequest = () => createErrorResponse(401, 'UNAUTHENTICATED');
  stubApi({ 'GET /me': refuseRequest, 'POST /auth/refresh': refuseRequest });

  await renderApp();

  expect(await screen.findByText('Sign In screen')).toBeOnTheScreen();
});

test('the network state is followed while signed out', async () => {
  const { context, platform } = await renderApp({ isSignedIn: false });

  act(() => platform.network.setConnected(false));

  expect(context.stores.connectivity.isOffline).toBe(true);
});

test('going offline is announced to screen readers', async () => {
  const { platform } = await renderApp();

  act(() => platform.network.setConnected(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Offline',
  );
});

test("a remount in the same runtime adopts the phone's new language", async () => {
  const { context, platform, unmount } = await renderApp();
  unmount();
  platform.localization.getLanguageTags.mockReturnValue(['fr-FR']);

  await renderApp({ platform });

  expect(context.i18n.language).toBe('fr-FR');
});

test('queries regain focus after a session ended in the background', async () => {
  const { context } = await renderApp();
  await changeAppState('background');
  await act(() => context.stores.session.removeTokens({ hasExpired: true }));

  await changeAppState('active');

  expect(focusManager.isFocused()).toBe(true);
});

test('returning to the foreground polls for events', async () => {
  const { platform } = await renderApp();
  stubApi({ 'GET /events': NEW_PHOTOS_FEED });

  await changeAppState('active');

  await waitFor(() => expect(platform.notifications.show).toHaveBeenCalled());
});

test('a background fetch polls for events', async () => {
  const { platform } = await renderApp();
  stubApi({ 'GET /events': NEW_PHOTOS_FEED });
  const [task] = platform.backgroundFetch.start.mock.lastCall;

  await act(task);

  expect(platform.notifications.show).toHaveBeenCalledTimes(1);
});

test('a launch without a window still starts the background fetch', async () => {
  const renderBeforeLayout = () => null;
  const platform = createFakePlatform();

  await SafeAreaProvider.withImplementation(renderBeforeLayout, () =>
    renderApp({ platform }),
  );

  expect(screen.queryByText('Albums screen')).toBeNull();
  expect(platform.backgroundFetch.start).toHaveBeenCalled();
});

test('a pressed notification opens its album', async () => {
  const { platform } = await renderApp();

  act(() => platform.notifications.press('coast'));

  expect(screen.getByText('Album screen coast')).toBeOnTheScreen();
});

test('a notification that launches the app opens its album', async () => {
  const platform = createFakePlatform();
  platform.notifications.getInitialAlbumId.mockResolvedValue('coast');

  await renderApp({ platform });

  expect(await screen.findByText('Album screen coast')).toBeOnTheScreen();
});

test('opening an album clears its new-photo count', async () => {
  stubApi({ 'GET /events': NEW_PHOTOS_FEED });
  const { context, platform } = await renderApp();
  const { newPhotos } = context.stores;
  await waitFor(() => expect(newPhotos.getCount('coast')).toBe(2));

  act(() => platform.notifications.press('coast'));

  expect(newPhotos.getCount('coast')).toBe(0);
});
