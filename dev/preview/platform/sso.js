import { PREVIEW_STATE_PREFIX } from '../../ssoState.js';

const POLL_INTERVAL_MS = 100;

function createRandomString() {
  return `${crypto.randomUUID()}${crypto.randomUUID()}`;
}

async function createCodeChallenge(codeVerifier) {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Resolves to the redirect's parameters, or to null if `popup` is closed. */
function waitForRedirect(popup) {
  return new Promise(resolve => {
    const timer = setInterval(() => {
      if (popup.closed) {
        finishAuthorization(null);
      }
    }, POLL_INTERVAL_MS);

    function handleMessage({ source, data }) {
      if (source === popup) {
        finishAuthorization(new URL(data).searchParams);
      }
    }

    function finishAuthorization(parameters) {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(parameters);
    }

    window.addEventListener('message', handleMessage);
  });
}

export const sso = {
  // The dev server turns the redirect to the app's scheme into a message.
  async authorize({ authorizationUrl }) {
    const codeVerifier = createRandomString();
    const state = `${PREVIEW_STATE_PREFIX}${createRandomString()}`;
    const url = new URL(authorizationUrl);
    url.search = new URLSearchParams({
      response_type: 'code',
      client_id: 'homeroll-app',
      redirect_uri: 'org.homeroll.app:/sso',
      code_challenge: await createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
      state,
    });

    const popup = window.open(url, 'sso', 'width=420,height=640');
    const parameters = await waitForRedirect(popup);
    if (!parameters) {
      return null;
    }
    const errorCode =
      parameters.get('state') === state
        ? parameters.get('error')
        : 'state_mismatch';
    if (errorCode) {
      throw Object.assign(new Error(`Authorization failed: ${errorCode}`), {
        code: errorCode,
      });
    }
    return { code: parameters.get('code'), codeVerifier };
  },
};
