import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakePlatform } from '../../../test/fakes/platform';
import { stubApi } from '../../../test/jest/apiStub';
import { USER } from '../../../test/jest/fixtures';
import { pressButton, pressDialogButton } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { buildLocalFile } from '../../../test/jest/uploadStub';
import { SettingsScreen } from './Settings';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const TABLET_WINDOW = { ...PHONE_WINDOW, width: 834, height: 1194 };

async function renderSettings({
  hasPassword = true,
  platform,
  window = PHONE_WINDOW,
} = {}) {
  Dimensions.set({ window });
  stubApi({
    'GET /me': { ...USER, hasPassword },
    'GET /search': { photos: [], totalCount: 4, nextCursor: null },
  });
  const result = await renderScreen(SettingsScreen, { platform });
  await screen.findByText(USER.displayName);
  return { ...result, stores: result.context.stores };
}

test('counts the photos in no album', async () => {
  await renderSettings();

  expect(await screen.findByText('4 photos')).toBeOnTheScreen();
});

test('opens Change password', async () => {
  const { navigationRef } = await renderSettings();

  await pressButton('Change password');

  expect(navigationRef.getCurrentRoute().name).toBe('ChangePassword');
});

test('omits Change password for a member who has no password', async () => {
  await renderSettings({ hasPassword: false });

  expect(screen.queryByText('Change password')).toBeNull();
});

test('turns notifications off', async () => {
  const { stores } = await renderSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Notifications' }));

  expect(stores.notificationSettings.isEnabled).toBe(false);
});

test('leads to the system settings when they block notifications', async () => {
  const { platform, stores } = await renderSettings();
  platform.permissions.setStatus('notifications', 'blocked');
  await act(() => stores.notificationSettings.checkPermission());

  await pressButton('Open Settings');

  expect(screen.getByText('Off in system settings')).toBeOnTheScreen();
  expect(platform.permissions.openSettings).toHaveBeenCalled();
});

test('shows the new size after clearing saved photos', async () => {
  const platform = createFakePlatform();
  const { imageCache } = platform;
  imageCache.getSizeBytes.mockImplementation(async () =>
    imageCache.clear.mock.calls.length > 0 ? 0 : 86_000_000,
  );
  await renderSettings({ platform });
  await screen.findByText('86 MB');

  await pressButton('Clear saved photos');
  await pressDialogButton('Clear');

  expect(await screen.findByText('Nothing saved')).toBeOnTheScreen();
});

test('warns about unfinished uploads before signing out', async () => {
  const { stores } = await renderSettings();
  const files = [buildLocalFile(), buildLocalFile()];
  act(() => stores.uploadQueue.addFiles({ albumId: 'album', files }));

  await pressButton('Sign out');

  expect(screen.getByText(/2 photos haven’t been uploaded/)).toBeOnTheScreen();
  expect(stores.session.isSignedIn).toBe(true);
});

test('signs out after the confirmation', async () => {
  const { stores } = await renderSettings();

  await pressButton('Sign out');
  await pressDialogButton('Sign out');

  await waitFor(() => expect(stores.session.isSignedIn).toBe(false));
});

describe('on a tablet', () => {
  test('shows Server info beside the settings', async () => {
    await renderSettings({ window: TABLET_WINDOW });

    expect(
      screen.getByRole('heading', { name: 'Server info' }),
    ).toBeOnTheScreen();
  });

  test('shows Change password beside its selected row', async () => {
    await renderSettings({ window: TABLET_WINDOW });

    await pressButton('Change password');

    expect(screen.getByLabelText('New password')).toBeOnTheScreen();
    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(
      'Change password',
    );
  });

  test('keeps a typed password when the window narrows', async () => {
    await renderSettings({ window: TABLET_WINDOW });
    await pressButton('Change password');
    fireEvent.changeText(screen.getByLabelText('New password'), 'new secret');

    act(() => Dimensions.set({ window: PHONE_WINDOW }));

    expect(screen.getByDisplayValue('new secret')).toBeOnTheScreen();
  });

  test.each([
    ['Back', () => pressButton('Back')],
    [
      "Android's back button",
      platform => act(async () => platform.backButton.press()),
    ],
  ])('closes the page of a narrowed window with %s', async (_name, goBack) => {
    const { platform } = await renderSettings({ window: TABLET_WINDOW });
    await pressButton('Change password');
    act(() => Dimensions.set({ window: PHONE_WINDOW }));

    await goBack(platform);

    expect(await screen.findByText('4 photos')).toBeOnTheScreen();
  });
});
