import {
  loginSchema,
  passwordChangeSchema,
} from '@homeroll/common/schemas/account';
import { z } from 'zod';
import {
  buildTileUrlTemplates,
  getTileSettings,
} from '../geo/tiles/tileSettings.js';
import { ApiError } from '../http/ApiError.js';
import { API_PREFIX } from '../http/baseUrl.js';
import {
  emptyResponseSchema,
  sessionResponseSchema,
  userResponseSchema,
} from '../http/responseSchemas.js';
import { findUserByCredentials, withVerifiedUser } from './credentials.js';
import {
  createSession,
  deleteSession,
  getTileToken,
  refreshSession,
} from './sessions.js';
import { hasPassword, listActiveUsers, setPassword } from './users.js';

const currentUserResponseSchema = userResponseSchema.extend({
  username: z.string(),
  hasPassword: z.boolean(),
  tileUrlTemplate: z.string(),
  darkTileUrlTemplate: z.string(),
  tileMaxZoom: z.int(),
  tileAttribution: z.string(),
});

export default async function accountRoutes(app, { context }) {
  const { config, db } = context;

  app.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in with a username and a password',
        body: loginSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    ({ body, ip }) =>
      withVerifiedUser(db, { ...body, ip }, (client, user) =>
        createSession(client, user.id),
      ),
  );

  app.post(
    '/auth/refresh',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: z.object({ refreshToken: z.string() }),
        response: { 200: sessionResponseSchema },
      },
    },
    ({ body }) => refreshSession(db, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      schema: {
        summary: 'End the session',
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ sessionId }, reply) => {
      await deleteSession(db, sessionId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    {
      schema: {
        summary: 'Get the signed-in user and the map tile settings',
        response: { 200: currentUserResponseSchema },
      },
    },
    async ({ user, sessionId }) => {
      const tileToken = await getTileToken(db, sessionId);
      return {
        ...user,
        hasPassword: await hasPassword(db, user.id),
        ...buildTileUrlTemplates(`${API_PREFIX}/tiles/${tileToken}`),
        ...getTileSettings(config),
      };
    },
  );

  app.post(
    '/me/password',
    {
      schema: {
        summary: "Change the password and end the user's other sessions",
        body: passwordChangeSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ body, ip, sessionId, user }, reply) => {
      const credentials = {
        username: user.username,
        password: body.currentPassword,
        ip,
      };
      const verifiedUser = await findUserByCredentials(db, credentials);
      // Not 401, which a client takes for an expired access token.
      if (!verifiedUser) {
        throw new ApiError('WRONG_PASSWORD', 'currentPassword is wrong');
      }
      await setPassword(db, user.id, body.newPassword, {
        keptSessionId: sessionId,
        verifiedHash: verifiedUser.passwordHash,
      });
      return reply.code(204).send();
    },
  );

  app.get(
    '/users',
    {
      schema: {
        summary: 'List the active members',
        response: { 200: z.object({ users: z.array(userResponseSchema) }) },
      },
    },
    async () => ({ users: await listActiveUsers(db) }),
  );
}
