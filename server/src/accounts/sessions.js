import { v7 as createUuid } from 'uuid';
import { withTransaction } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import { createToken, hashToken } from './tokens.js';

const ACCESS_TOKEN_LIFETIME = "interval '1 hour'";
const SESSION_IDLE_LIFETIME = "interval '1 year'";
const MAX_TOKEN_PAIRS_PER_GENERATION = 10;

async function issueTokens(client, { userId, sessionId, generation }) {
  const accessToken = createToken();
  const refreshToken = createToken();
  const { rows } = await client.query(
    `INSERT INTO session_tokens (access_token_hash, refresh_token_hash,
       session_id, generation, access_expires_at)
     VALUES ($1, $2, $3, $4, now() + ${ACCESS_TOKEN_LIFETIME})
     RETURNING access_expires_at`,
    [hashToken(accessToken), hashToken(refreshToken), sessionId, generation],
  );
  const expiresAt = rows[0].access_expires_at.toISOString();
  return { userId, accessToken, refreshToken, expiresAt };
}

/** Returns `{ userId, accessToken, refreshToken, expiresAt }`. */
export async function createSession(db, userId) {
  const sessionId = createUuid();
  await db.query(
    `DELETE FROM sessions
     WHERE user_id = $1 AND refreshed_at < now() - ${SESSION_IDLE_LIFETIME}`,
    [userId],
  );
  await db.query(
    'INSERT INTO sessions (id, user_id, tile_token) VALUES ($1, $2, $3)',
    [sessionId, userId, createToken()],
  );
  return issueTokens(db, { userId, sessionId, generation: 0 });
}

/**
 * Exchanges `refreshToken` for a new token pair. The token stays valid until a
 * successor is exchanged in turn, which proves that a response arrived.
 */
export function refreshSession(db, refreshToken) {
  return withTransaction(db, async client => {
    const { rows } = await client.query(
      `UPDATE sessions SET refreshed_at = now()
       FROM session_tokens, users
       WHERE refresh_token_hash = $1 AND sessions.id = session_id
         AND users.id = user_id AND users.is_active
         AND refreshed_at > now() - ${SESSION_IDLE_LIFETIME}
       RETURNING user_id AS "userId", session_id AS "sessionId", generation`,
      [hashToken(refreshToken)],
    );
    if (rows.length === 0) {
      throw new ApiError(
        'UNAUTHENTICATED',
        'refreshToken is unknown, replaced or expired',
      );
    }
    const [{ userId, sessionId, generation }] = rows;
    await client.query(
      `DELETE FROM session_tokens
       WHERE session_id = $1 AND (generation < $2 OR access_token_hash IN (
         SELECT access_token_hash FROM session_tokens
         WHERE session_id = $1 AND generation > $2
         ORDER BY access_expires_at DESC OFFSET $3
       ))`,
      [sessionId, generation, MAX_TOKEN_PAIRS_PER_GENERATION - 1],
    );
    return issueTokens(client, {
      userId,
      sessionId,
      generation: generation + 1,
    });
  });
}

export async function deleteSession(db, sessionId) {
  await db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function getTileToken(db, sessionId) {
  const { rows } = await db.query(
    'SELECT tile_token FROM sessions WHERE id = $1',
    [sessionId],
  );
  if (rows.length === 0) {
    throw new ApiError('UNAUTHENTICATED', 'The session has ended');
  }
  return rows[0].tile_token;
}

export async function assertTileToken(db, tileToken) {
  const { rowCount } = await db.query({
    name: 'assertTileToken',
    text: `SELECT FROM sessions JOIN users ON users.id = user_id
           WHERE tile_token = $1 AND is_active
             AND refreshed_at > now() - ${SESSION_IDLE_LIFETIME}`,
    values: [tileToken],
  });
  if (rowCount === 0) {
    throw new ApiError('UNAUTHENTICATED', 'The tile token is not valid');
  }
}
