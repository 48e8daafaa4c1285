import { createToken, hashToken } from '../accounts/tokens.js';
import { USER_COLUMNS } from '../accounts/users.js';

const SESSION_LIFETIME = "interval '12 hours'";

/** Returns the new session's token. */
export async function createAdminSession(db, userId) {
  const token = createToken();
  await db.query('DELETE FROM admin_sessions WHERE expires_at <= now()');
  await db.query(
    `INSERT INTO admin_sessions (token_hash, user_id, password_hash, expires_at)
     SELECT $1, id, password_hash, now() + ${SESSION_LIFETIME}
     FROM users WHERE id = $2`,
    [hashToken(token), userId],
  );
  return token;
}

/** Returns the administrator that `token` signs in, or null. */
export async function findAdministrator(db, token) {
  const { rows } = await db.query(
    `SELECT ${USER_COLUMNS} FROM admin_sessions
     JOIN users ON users.id = user_id
       AND users.password_hash = admin_sessions.password_hash
     WHERE token_hash = $1 AND expires_at > now() AND is_admin AND is_active`,
    [hashToken(token)],
  );
  return rows[0] ?? null;
}

/** Keeps the session of `token` valid if it belongs to `userId`, whose password changed. */
export async function rebindAdminSession(db, token, userId) {
  await db.query(
    `UPDATE admin_sessions SET password_hash = users.password_hash
     FROM users WHERE token_hash = $1 AND user_id = $2 AND users.id = user_id`,
    [hashToken(token), userId],
  );
}

export async function deleteAdminSession(db, token) {
  await db.query('DELETE FROM admin_sessions WHERE token_hash = $1', [
    hashToken(token),
  ]);
}
