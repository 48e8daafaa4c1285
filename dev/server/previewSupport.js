import { APP_REDIRECT_URI } from '../../server/src/sso/signInFlow.js';
import { resolveUrl } from '../../server/src/web/urls.js';
import { PREVIEW_STATE_PREFIX } from '../ssoState.js';

const POPUP_PATH = '/dev/sso-redirect';
const POPUP_PAGE =
  '<!doctype html><link rel="icon" href="data:,"><script>opener.postMessage(location.href, "*")</script>';

/** Lets the preview, which has its own origin, call the API as a phone does. */
function allowCrossOriginRequests(app) {
  // A Fastify hook would run after authentication, and so miss each 401.
  app.server.prependListener('request', (request, response) => {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-expose-headers', '*');
  });
  app.addHook('onRequest', async (request, reply) => {
    if (request.method === 'OPTIONS') {
      await reply
        .code(204)
        .headers({
          'access-control-allow-methods': '*',
          'access-control-allow-headers': '*, authorization',
          'access-control-max-age': '7200',
        })
        .send();
    }
  });
}

/** Hands the SSO result to the preview, which cannot own the app's scheme. */
function redirectSsoToPopup(app) {
  app.addHook('onSend', async (request, reply) => {
    const location = reply.getHeader('location');
    if (location?.startsWith(APP_REDIRECT_URI)) {
      const { search, searchParams } = new URL(location);
      if (searchParams.get('state')?.startsWith(PREVIEW_STATE_PREFIX)) {
        reply.header('location', resolveUrl(request, POPUP_PATH) + search);
      }
    }
  });
  app.get(POPUP_PATH, (request, reply) =>
    reply.type('text/html').send(POPUP_PAGE),
  );
}

export function addPreviewSupport(app) {
  allowCrossOriginRequests(app);
  redirectSsoToPopup(app);
}
