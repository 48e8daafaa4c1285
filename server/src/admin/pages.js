import { registerAssets } from '../web/assets.js';
import { configurePages } from '../web/configurePages.js';
import { redirectTo } from '../web/urls.js';
import { findAdministrator } from './adminSessions.js';
import { describeError } from './errorPages.js';
import identityPages from './routes/identities.js';
import memberPages from './routes/members.js';
import setupPages from './routes/setup.js';
import signInPages from './routes/signIn.js';
import sitePages from './routes/site.js';
import ssoPages from './routes/sso.js';
import statusPages from './routes/status.js';
import { assertCsrfToken, getSessionToken } from './sessionCookie.js';

async function registerProtectedPages(app, { context }) {
  app.addHook('onRequest', async (request, reply) => {
    request.administrator = await findAdministrator(
      context.db,
      getSessionToken(request),
    );
    if (!request.administrator) {
      return redirectTo(reply, '/admin/sign-in');
    }
  });
  app.addHook('preValidation', assertCsrfToken);

  for (const plugin of [
    statusPages,
    memberPages,
    ssoPages,
    identityPages,
    sitePages,
  ]) {
    app.register(plugin, { context });
  }
}

async function registerPages(app, { context }) {
  configurePages(app, { describeError });
  app.decorateRequest('administrator', null);

  for (const plugin of [setupPages, signInPages, registerProtectedPages]) {
    app.register(plugin, { context });
  }
}

export default async function adminPages(app, { context }) {
  registerAssets(app, 'admin', {
    'content.css': new URL('public/content.css', import.meta.url),
    'copyButton.js': new URL('public/copyButton.js', import.meta.url),
    'shell.css': new URL('public/shell.css', import.meta.url),
  });
  app.get('/', (request, reply) => redirectTo(reply, '/admin'));
  app.register(registerPages, { prefix: '/admin', context });
}
