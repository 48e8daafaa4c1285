import { useMutation } from '@tanstack/react-query';
import { useAppContext } from '@/store';
import { ApiError } from '@/utils/errors';
import { API_PATH } from './http';
import { assignUserData, clearUserData } from './userData';

const LOGOUT_TIMEOUT_MS = 3000;

const ERROR_CODES_BY_OAUTH_CODE = {
  access_denied: 'SSO_ACCESS_DENIED',
  temporarily_unavailable: 'SSO_UNAVAILABLE',
};

export function useSignInMutation() {
  const context = useAppContext();
  return useMutation({
    mutationFn: credentials =>
      startSession(context, '/auth/login', credentials),
  });
}

export function useSsoSignInMutation() {
  const context = useAppContext();
  return useMutation({
    mutationFn: async () => {
      const authorization = await authorizeInBrowser(context);
      if (!authorization) {
        throw new ApiError('SSO_CANCELLED', 'The user closed the browser');
      }
      await startSession(context, '/auth/sso/token', authorization);
    },
  });
}

export function useSignOutMutation() {
  const context = useAppContext();
  return useMutation({ mutationFn: () => endSession(context) });
}

async function authorizeInBrowser({ api, platform }) {
  try {
    return await platform.sso.authorize({
      authorizationUrl: api.getUrl(`${API_PATH}/auth/sso/authorize`),
      tokenUrl: api.getUrl(`${API_PATH}/auth/sso/token`),
    });
  } catch (error) {
    throw new ApiError(
      ERROR_CODES_BY_OAUTH_CODE[error.code] ?? 'SSO_FAILED',
      `SSO authorization failed with code ${error.code}`,
      { cause: error },
    );
  }
}

async function startSession(context, path, credentials) {
  const { api, queryClient, stores } = context;
  const tokens = await api.requestPublic('POST', path, { json: credentials });
  await assignUserData(context, tokens.userId);
  // What the same user kept from an expired session includes its tile token.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  stores.newPhotos.resetCursor();
  await stores.session.saveTokens(tokens);
}

async function endSession(context) {
  const { api, platform, stores } = context;
  // Signing out of the phone must not depend on reaching the server.
  await Promise.allSettled([
    api.request('POST', '/auth/logout', { timeout: LOGOUT_TIMEOUT_MS }),
  ]);
  await Promise.all([
    stores.session.removeTokens(),
    clearUserData(context),
    platform.backgroundFetch.stop(),
  ]);
}
