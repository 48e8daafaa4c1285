import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import { createTestContext } from '../../../test/jest/context';
import { buildTokens, SERVER } from '../../../test/jest/fixtures';
import { renderScreen } from '../../../test/jest/render';
import { SignInScreen } from './SignIn';

async function renderSignIn({ ssoEnabled = false } = {}) {
  stubApi({ 'GET /info': { ...SERVER, ssoEnabled } });
  const { platform, stores } = await createTestContext({ isSignedIn: false });
  stores.session.setServer({ ...SERVER, ssoEnabled: false });
  return renderScreen(SignInScreen, { platform, isSignedIn: false });
}

function submitCredentials(username, password) {
  fireEvent.changeText(screen.getByLabelText('Username'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('shows the site name', async () => {
  await renderSignIn();

  expect(
    screen.getByRole('heading', { name: SERVER.siteName }),
  ).toBeOnTheScreen();
});

test('signs in with a username and a password', async () => {
  stubApi({ 'POST /auth/login': buildTokens() });
  const { context } = await renderSignIn();

  submitCredentials('anna', 'correct horse');

  await waitFor(() => expect(context.stores.session.isSignedIn).toBe(true));
});

test('ignores the submit key while a sign-in is pending', async () => {
  const server = stubApi({ 'POST /auth/login': () => new Promise(() => {}) });
  await renderSignIn();
  submitCredentials('anna', 'correct horse');
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await act(async () => {
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  });

  expect(server.getRequests('POST /auth/login')).toHaveLength(1);
});

test('reports refused credentials', async () => {
  stubApi({
    'POST /auth/login': () => createErrorResponse(401, 'INVALID_CREDENTIALS'),
  });
  await renderSignIn();

  submitCredentials('anna', 'wrong');

  expect(
    await screen.findByText('Wrong username or password.'),
  ).toBeOnTheScreen();
});

test('asks for a missing password', async () => {
  await renderSignIn();

  submitCredentials('anna', '');

  expect(await screen.findByText('Enter your password')).toBeOnTheScreen();
});

test('reveals the password on request', async () => {
  await renderSignIn();

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('has no SSO button when the site does not offer it', async () => {
  await renderSignIn({ ssoEnabled: false });

  expect(screen.queryByRole('button', { name: 'SSO' })).toBeNull();
});

test('shows the SSO button once the site has started to offer it', async () => {
  await renderSignIn({ ssoEnabled: true });

  expect(await screen.findByRole('button', { name: 'SSO' })).toBeOnTheScreen();
});

test('signs in through the browser when the site offers SSO', async () => {
  stubApi({ 'POST /auth/sso/token': buildTokens() });
  const { context, platform } = await renderSignIn({ ssoEnabled: true });
  platform.sso.authorize.mockResolvedValue({
    code: 'code',
    codeVerifier: 'verifier',
  });

  fireEvent.press(await screen.findByRole('button', { name: 'SSO' }));

  await waitFor(() => expect(context.stores.session.isSignedIn).toBe(true));
});
