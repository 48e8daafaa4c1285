import { pageQuerySchema } from '@homeroll/common/schemas/fields';
import { getActiveShareLink } from '../sharing/queries.js';
import { getShareLinkPath, GUEST_PREFIX } from '../sharing/shareLinkPath.js';
import { configurePages } from '../web/configurePages.js';
import { redirectTo } from '../web/urls.js';
import { hasAccessCookie } from './access.js';
import { renderAlbumPage } from './albumPage.js';
import { albumResources } from './albumResources.js';
import { registerGuestAssets } from './assets.js';
import { describeError } from './errorPages.js';
import { renderPasswordPage, submitPassword } from './passwordPage.js';

const CSP_DIRECTIVES = {
  'connect-src': "'self'",
  // ThumbHash placeholders, and the blank image of a cancelled Leaflet tile.
  'img-src': "'self' data:",
  'media-src': "'self'",
};

async function registerLinkPages(app, { context }) {
  const { db } = context;

  app.addHook('onRequest', async request => {
    request.shareLink = await getActiveShareLink(db, request.params.token);
  });

  app.get(
    '/:token',
    { schema: { querystring: pageQuerySchema.pick({ cursor: true }) } },
    (request, reply) =>
      hasAccessCookie(request)
        ? renderAlbumPage(context, reply)
        : renderPasswordPage(db, reply),
  );
  app.get('/:token/', (request, reply) =>
    redirectTo(reply, getShareLinkPath(request.shareLink)),
  );
  app.post('/:token', (request, reply) => submitPassword(db, reply));
  app.register(albumResources, { context });
}

async function registerPages(app, { context }) {
  configurePages(app, { describeError, cspDirectives: CSP_DIRECTIVES });
  app.decorateRequest('shareLink', null);
  app.register(registerLinkPages, { context });
}

export default async function guestPages(app, { context }) {
  registerGuestAssets(app);
  app.register(registerPages, { prefix: GUEST_PREFIX, context });
}
