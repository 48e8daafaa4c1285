import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { handleUnknownRoute, toApiError } from '../http/errorHandler.js';
import { renderErrorPage } from './renderPage.js';
import { getSecurityHeaders } from './securityHeaders.js';

const MAX_FORM_BODY_BYTES = 16_384;

/**
 * Gives the plugin `app`, which needs a route prefix of its own, cookies, form
 * bodies whose values are all strings, security headers and HTML errors.
 * `describeError(apiError, request)` returns the data for `renderErrorPage`.
 */
export function configurePages(app, { describeError, cspDirectives }) {
  const securityHeaders = getSecurityHeaders(cspDirectives);
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(securityHeaders);
  });

  app.register(cookie);
  app.removeAllContentTypeParsers();
  app.register(formBody, {
    bodyLimit: MAX_FORM_BODY_BYTES,
    parser: body => Object.fromEntries(new URLSearchParams(body)),
  });

  app.setErrorHandler((error, request, reply) => {
    const apiError = toApiError(error);
    if (apiError.statusCode >= 500) {
      request.log.error({ err: error, req: request }, apiError.code);
    }
    reply.code(apiError.statusCode).headers(apiError.headers);
    return renderErrorPage(reply, describeError(apiError, request));
  });
  app.setNotFoundHandler(handleUnknownRoute);
}
