import { MAX_JSON_BODY_BYTES } from '@homeroll/common/limits';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { requireAuthentication } from './accounts/authentication.js';
import accountRoutes from './accounts/routes.js';
import adminPages from './admin/pages.js';
import albumRoutes from './albums/routes.js';
import eventRoutes from './events/routes.js';
import geoRoutes from './geo/routes.js';
import guestPages from './guest/pages.js';
import { API_PREFIX } from './http/baseUrl.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import mediaRoutes from './media/routes.js';
import photoRoutes from './photos/routes.js';
import searchRoutes from './search/routes.js';
import settingsRoutes from './settings/routes.js';
import sharingRoutes from './sharing/routes.js';
import ssoRoutes from './sso/routes.js';
import uploadRoutes from './uploads/routes.js';
import { renderNotFoundPage } from './web/renderPage.js';
import webRoutes from './web/routes.js';

const API_PLUGINS = [
  settingsRoutes,
  accountRoutes,
  ssoRoutes,
  albumRoutes,
  photoRoutes,
  uploadRoutes,
  mediaRoutes,
  searchRoutes,
  geoRoutes,
  sharingRoutes,
  eventRoutes,
];

const PAGE_PLUGINS = [webRoutes, adminPages, guestPages];

// Unlike setValidatorCompiler, a factory stops Fastify from loading Ajv and
// fast-json-stringify at start-up.
const COMPILERS_FACTORY = {
  buildValidator: () => validatorCompiler,
  // Response schemas document the API; parsing every response with them would
  // cost more than most queries.
  buildSerializer: () => () => body => JSON.stringify(body),
};

async function registerApi(api, { context }) {
  requireAuthentication(api, context.db);
  // A route that sends a cacheable file replaces the cache-control header.
  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  for (const plugin of API_PLUGINS) {
    api.register(plugin, { context });
  }
}

/**
 * Returns the Fastify instance before its plugins load, so a hook that the
 * caller adds next applies to every route.
 */
export function buildApp(context) {
  const app = Fastify({
    loggerInstance: context.logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.config.trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: handleError,
    // The built-in response does not have the API's error format.
    return503OnClosing: false,
    schemaController: { compilersFactory: COMPILERS_FACTORY },
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    request.url.startsWith(API_PREFIX)
      ? handleUnknownRoute()
      : renderNotFoundPage(reply),
  );

  app.register(registerApi, { prefix: API_PREFIX, context });
  for (const plugin of PAGE_PLUGINS) {
    app.register(plugin, { context });
  }
  return app;
}
