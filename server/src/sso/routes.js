import { z } from 'zod';
import { createSession } from '../accounts/sessions.js';
import {
  redirectResponseSchema,
  sessionResponseSchema,
} from '../http/responseSchemas.js';
import { getErrorTexts } from '../web/localization.js';
import { renderErrorPage } from '../web/renderPage.js';
import { getSecurityHeaders } from '../web/securityHeaders.js';
import { consumeAuthorizationCode } from './authorizationCodes.js';
import { getIdentityUserId } from './identities.js';
import { consumeLoginAttempt } from './loginAttempts.js';
import {
  APP_CLIENT_ID,
  APP_REDIRECT_URI,
  finishSignIn,
  startSignIn,
} from './signInFlow.js';

const authorizationQuerySchema = z.object({
  client_id: z.literal(APP_CLIENT_ID),
  redirect_uri: z.literal(APP_REDIRECT_URI),
  response_type: z.literal('code'),
  state: z.string().regex(/^[\x20-\x7e]{1,512}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

const callbackQuerySchema = z.looseObject({ state: z.string().default('') });

const tokenRequestSchema = z.object({
  code: z.string().min(1).max(128),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

function renderExpiredPage(reply) {
  return renderErrorPage(reply.code(400).headers(getSecurityHeaders()), {
    ...getErrorTexts(reply.request, 'signInExpired'),
    artworkIcon: 'timer-off',
  });
}

export default async function ssoRoutes(app, { context }) {
  const { db } = context;

  app.get(
    '/auth/sso/authorize',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Start single sign-on: redirects to the OpenID provider',
        querystring: authorizationQuerySchema,
        response: { 302: redirectResponseSchema },
      },
    },
    async ({ ip, query }, reply) => {
      const url = await startSignIn(context, {
        ip,
        appState: query.state,
        appCodeChallenge: query.code_challenge,
      });
      return reply.redirect(url);
    },
  );

  app.get(
    '/auth/sso/callback',
    {
      config: { isPublic: true },
      exposeHeadRoute: false,
      schema: {
        summary: 'Receive the provider’s response: redirects to the app',
        querystring: callbackQuerySchema,
        response: { 302: redirectResponseSchema },
      },
    },
    async ({ query }, reply) => {
      const loginAttempt = await consumeLoginAttempt(db, query.state);
      if (!loginAttempt) {
        return renderExpiredPage(reply);
      }
      return reply.redirect(await finishSignIn(context, loginAttempt, query));
    },
  );

  app.post(
    '/auth/sso/token',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange a single sign-on code for a session',
        body: tokenRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    async ({ body }) => {
      const identityId = await consumeAuthorizationCode(db, body);
      return createSession(db, await getIdentityUserId(db, identityId));
    },
  );
}
