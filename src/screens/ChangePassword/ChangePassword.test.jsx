import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import { pressButton } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { ChangePasswordScreen } from './ChangePassword';

async function submitPasswords(currentPassword, newPassword) {
  await renderScreen(ChangePasswordScreen);
  fireEvent.changeText(
    screen.getByLabelText('Current password'),
    currentPassword,
  );
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  await pressButton('Change password');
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

  expect(screen.getByRole('alert')).toHaveTextContent('At least 8 characters');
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
