import { ApiError } from '../http/ApiError.js';
import { hashToken } from './tokens.js';
import { USER_COLUMNS } from './users.js';

/** A FROM item with one row if $1 is the hash of a valid access token. */
export const AUTHENTICATED_USER_SQL = `session_tokens
  JOIN sessions ON sessions.id = session_id
    AND access_token_hash = $1 AND access_expires_at > now()
  JOIN users ON users.id = sessions.user_id AND users.is_active`;

export function createUnauthenticatedError() {
  return new ApiError(
    'UNAUTHENTICATED',
    'The bearer token is missing, unknown or expired',
    { headers: { 'www-authenticate': 'Bearer' } },
  );
}

export function getAccessTokenHash(request) {
  const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization);
  if (!match) {
    throw createUnauthenticatedError();
  }
  return hashToken(match[1]);
}

/**
 * Requires a bearer token on each route of `app`, and sets `request.user` and
 * `request.sessionId`. A route opts out with `config.isPublic`, or with
 * `config.authenticatesInHandler` when its own query checks the token.
 */
export function requireAuthentication(app, db) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);

  app.addHook('onRequest', async request => {
    const { isPublic, authenticatesInHandler } = request.routeOptions.config;
    if (isPublic || authenticatesInHandler) {
      return;
    }
    const { rows } = await db.query({
      name: 'authenticateRequest',
      text: `SELECT ${USER_COLUMNS}, session_id AS "sessionId"
             FROM ${AUTHENTICATED_USER_SQL}`,
      values: [getAccessTokenHash(request)],
    });
    if (rows.length === 0) {
      throw createUnauthenticatedError();
    }
    const { sessionId, ...user } = rows[0];
    request.user = user;
    request.sessionId = sessionId;
  });
}
