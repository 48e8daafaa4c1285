import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/platform';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import { SERVER, USER } from '../../../test/jest/fixtures';
import { pressButton, pressDialogButton } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { buildLocalFile } from '../../../test/jest/uploadStub';
import { ChangePasswordScreen } from '../ChangePassword/ChangePassword';
import { ServerInfoScreen } from '../ServerInfo/ServerInfo';
import { SettingsScreen } from './Settings';

async function renderSettings({ hasPassword = true, platform } = {}) {
  stubApi({
    'GET /me': { ...USER, hasPassword },
    'GET /search': { photos: [], totalCount: 4, nextCursor: null },
  });
  const result = await renderScreen(SettingsScreen, { platform });
  await screen.findByText(USER.displayName);
  return { ...result, stores: result.context.stores };
}

describe('Settings', () => {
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

    expect(
      screen.getByText(/2 photos haven’t been uploaded/),
    ).toBeOnTheScreen();
    expect(stores.session.isSignedIn).toBe(true);
  });

  test('signs out after the confirmation', async () => {
    const { stores } = await renderSettings();

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    await waitFor(() => expect(stores.session.isSignedIn).toBe(false));
  });
});

describe('Server Info', () => {
  test("shows the server's current version", async () => {
    stubApi({ 'GET /info': { ...SERVER, version: '2.1.0' } });

    await renderScreen(ServerInfoScreen);

    expect(await screen.findByText('Version 2.1.0')).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  async function submitPasswords(currentPassword, newPassword) {
    const result = await renderScreen(ChangePasswordScreen);
    fireEvent.changeText(
      screen.getByLabelText('Current password'),
      currentPassword,
    );
    fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
    await pressButton('Change password');
    return result;
  }

  test('sends both passwords and confirms', async () => {
    const server = stubApi({ 'POST /me/password': null });

    await submitPasswords('old secret', 'new secret');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(server.getRequests('POST /me/password')[0].body).toEqual({
      currentPassword: 'old secret',
      newPassword: 'new secret',
    });
  });

  test('refuses a short password without a request', async () => {
    const server = stubApi();

    await submitPasswords('old secret', 'short');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'At least 8 characters',
    );
    expect(server.getRequests()).toEqual([]);
  });

  test('reports a wrong current password and keeps the new one', async () => {
    stubApi({
      'POST /me/password': () => createErrorResponse(400, 'WRONG_PASSWORD'),
    });

    await submitPasswords('mistyped', 'new secret');

    expect(await screen.findByText(/isn’t your current/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('new secret')).toBeOnTheScreen();
  });
});
