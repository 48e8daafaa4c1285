import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { stubApi } from '../../../test/jest/apiStub';
import { SERVER } from '../../../test/jest/fixtures';
import { renderScreen } from '../../../test/jest/render';
import { ConnectScreen } from './Connect';

function submitAddress(address) {
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
}

test('leads to Sign In when the address is a photo library', async () => {
  const { navigationRef } = await renderScreen(ConnectScreen, {
    isSignedIn: false,
  });

  submitAddress(SERVER.baseUrl);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('SignIn'),
  );
});

test('shows "Unreachable" with advice when the server does not answer', async () => {
  await renderScreen(ConnectScreen, { isSignedIn: false });
  stubApi().setReachable(false);

  submitAddress(SERVER.baseUrl);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^Unreachable.*Check/,
  );
});

test("tries again once iOS's local network prompt has closed", async () => {
  const { navigationRef } = await renderScreen(ConnectScreen, {
    isSignedIn: false,
  });
  stubApi().setReachable(false);
  submitAddress(SERVER.baseUrl);
  await screen.findByRole('alert');
  stubApi().setReachable(true);

  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  act(() => handleAppState('active'));

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('SignIn'),
  );
});

test('removes the error when the address is edited', async () => {
  await renderScreen(ConnectScreen, { isSignedIn: false });
  submitAddress('');
  await screen.findByRole('alert');

  fireEvent.changeText(screen.getByLabelText('Server address'), 'p');

  await waitFor(() =>
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen(),
  );
});

test('starts with the address of the previous server', async () => {
  await renderScreen(ConnectScreen);

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
    SERVER.baseUrl,
  );
});
