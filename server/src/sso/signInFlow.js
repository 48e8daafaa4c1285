import { createToken } from '../accounts/tokens.js';
import { consumeAttempt } from '../http/throttle.js';
import { createAuthorizationCode } from './authorizationCodes.js';
import { recordIdentity } from './identities.js';
import { saveLoginAttempt } from './loginAttempts.js';
import { getEnabledSsoSettings } from './settings.js';

export const APP_CLIENT_ID = 'homeroll-app';
export const APP_REDIRECT_URI = 'org.homeroll.app:/sso';

const MAX_ATTEMPTS_PER_ADDRESS = 60;
const THROTTLE_WINDOW_SEC = 15 * 60;

function getAppRedirectUrl(parameters) {
  return `${APP_REDIRECT_URI}?${new URLSearchParams(parameters)}`;
}

// react-native-app-auth on iOS passes on only the error codes of RFC 6749.
async function getOAuthErrorCode(error) {
  const { isProviderUnreachable } = await import('./providerClient.js');
  if (error.error === 'access_denied') {
    return 'access_denied';
  }
  const isTemporary =
    error.code === 'TOO_MANY_ATTEMPTS' ||
    error.error === 'temporarily_unavailable' ||
    isProviderUnreachable(error);
  return isTemporary ? 'temporarily_unavailable' : 'server_error';
}

async function getFailureUrl({ logger }, error, appState) {
  const errorCode = await getOAuthErrorCode(error);
  // Only the message is logged: the error's `cause` can hold the provider's tokens.
  logger.warn(`SSO failed with ${errorCode}: ${error.error ?? error.message}`);
  return getAppRedirectUrl({ error: errorCode, state: appState });
}

async function requireSsoSettings(context) {
  const settings = await getEnabledSsoSettings(context);
  if (!settings) {
    throw new Error('SSO is disabled or PUBLIC_URL is not set');
  }
  return settings;
}

/** Returns the URL to redirect to: the provider's, or the app's with an error. */
export async function startSignIn(context, { ip, appState, appCodeChallenge }) {
  const { db } = context;
  try {
    await consumeAttempt(db, {
      key: `sso:address:${ip}`,
      maxAttempts: MAX_ATTEMPTS_PER_ADDRESS,
      windowSec: THROTTLE_WINDOW_SEC,
    });
    const settings = await requireSsoSettings(context);
    const { createAuthorizationRequest } = await import('./providerClient.js');
    const state = createToken();
    const { url, nonce, codeVerifier } = await createAuthorizationRequest(
      settings,
      state,
    );
    await saveLoginAttempt(db, {
      state,
      nonce,
      codeVerifier,
      appState,
      appCodeChallenge,
    });
    return url;
  } catch (error) {
    return getFailureUrl(context, error, appState);
  }
}

/** Returns the app's redirect URL, with an authorization code or an error. */
export async function finishSignIn(context, loginAttempt, callbackQuery) {
  const { db } = context;
  const { appState, appCodeChallenge, nonce, codeVerifier } = loginAttempt;
  try {
    const settings = await requireSsoSettings(context);
    const { fetchIdentity } = await import('./providerClient.js');
    const identity = await fetchIdentity(settings, {
      callbackQuery,
      nonce,
      codeVerifier,
    });
    const code = await createAuthorizationCode(db, {
      identityId: await recordIdentity(db, identity),
      codeChallenge: appCodeChallenge,
    });
    return getAppRedirectUrl({ code, state: appState });
  } catch (error) {
    return getFailureUrl(context, error, appState);
  }
}
