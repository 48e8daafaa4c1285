import { authorize } from 'react-native-app-auth';

import { sso } from './sso';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const ENDPOINTS = {
  authorizationUrl: 'https://photos.test/authorize',
  tokenUrl: 'https://photos.test/token',
};

test('returns the code and its verifier', async () => {
  authorize.mockResolvedValueOnce({
    authorizationCode: 'code',
    codeVerifier: 'verifier',
  });
  expect(await sso.authorize(ENDPOINTS)).toEqual({
    code: 'code',
    codeVerifier: 'verifier',
  });
});

test.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'Не удалось завершить операцию. (org.openid.appauth.general, ошибка -3)',
])('returns null for the cancellation "%s"', async message => {
  authorize.mockRejectedValueOnce(new Error(message));
  expect(await sso.authorize(ENDPOINTS)).toBeNull();
});

test.each([
  ['access_denied', 'Not a member'],
  ['authentication_failed', '(org.openid.appauth.general error -5.)'],
])('rejects with the code %s', async (code, message) => {
  authorize.mockRejectedValueOnce({ code, message });
  await expect(sso.authorize(ENDPOINTS)).rejects.toMatchObject({ code });
});
