import { createToken, hashToken } from '../../src/accounts/tokens.js';

export const APP_STATE = 'state-from-the-app';

/** Requests the authorization route as react-native-app-auth does. */
export async function requestAuthorization(server, parameters) {
  const codeVerifier = createToken();
  const response = await server.anonymous.get('/auth/sso/authorize', {
    query: {
      client_id: 'homeroll-app',
      redirect_uri: 'org.homeroll.app:/sso',
      response_type: 'code',
      state: APP_STATE,
      code_challenge: hashToken(codeVerifier).toString('base64url'),
      code_challenge_method: 'S256',
      ...parameters,
    },
  });
  return { response, codeVerifier };
}

/** Signs in at the provider as `subject`, or denies, and returns the callback URL. */
export async function signInAtProvider(authorizationUrl, subject = '') {
  const cookies = [];

  async function fetchRedirectUrl(url, options) {
    const response = await fetch(url, {
      ...options,
      redirect: 'manual',
      headers: { cookie: cookies.join('; ') },
    });
    await response.arrayBuffer();
    cookies.push(
      ...response.headers.getSetCookie().map(cookie => cookie.split(';')[0]),
    );
    return new URL(response.headers.get('location'), url);
  }

  const loginUrl = await fetchRedirectUrl(authorizationUrl);
  const resumeUrl = await fetchRedirectUrl(loginUrl, {
    method: 'POST',
    body: new URLSearchParams({ subject }),
  });
  return fetchRedirectUrl(resumeUrl);
}

export function requestCallback(server, callbackUrl) {
  return server.anonymous.get(`/auth/sso/callback${callbackUrl.search}`);
}

/** Returns the query parameters of the redirect to the app. */
export function getRedirectParameters(response) {
  return Object.fromEntries(new URL(response.headers.location).searchParams);
}

/** Runs the browser's part of the flow and returns the token request's body. */
export async function obtainCode(server, subject) {
  const { response, codeVerifier } = await requestAuthorization(server);
  const callbackUrl = await signInAtProvider(
    response.headers.location,
    subject,
  );
  const { code } = getRedirectParameters(
    await requestCallback(server, callbackUrl),
  );
  return { code, codeVerifier };
}

/** Runs the whole flow and returns the token route's response. */
export async function signInWithSso(server, subject) {
  return server.anonymous.post(
    '/auth/sso/token',
    await obtainCode(server, subject),
  );
}
