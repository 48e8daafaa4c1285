import {
  displayNameSchema,
  newPasswordSchema,
  usernameSchema,
} from '@homeroll/common/schemas/account';
import { v7 as createUuid } from 'uuid';
import { z } from 'zod';
import { withTransaction } from '../database/transaction.js';
import { ApiError, parseInput } from '../http/ApiError.js';
import { hashPassword } from './passwords.js';

export const USER_COLUMNS = `users.id, users.username,
  users.display_name AS "displayName", users.is_admin AS "isAdmin"`;

const newUserSchema = z.object({
  username: usernameSchema,
  displayName: displayNameSchema,
  password: newPasswordSchema.nullish(),
  isAdmin: z.boolean().default(false),
});

/** Without `fields.password`, the user can sign in only with SSO. */
export async function createUser(db, fields) {
  const { username, displayName, password, isAdmin } = parseInput(
    newUserSchema,
    fields,
  );
  const passwordHash = password ? await hashPassword(password) : null;
  const { rows } = await db.query(
    `INSERT INTO users (id, username, display_name, password_hash, is_admin)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (username) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [createUuid(), username, displayName, passwordHash, isAdmin],
  );
  if (rows.length === 0) {
    throw new ApiError('USERNAME_TAKEN', `username "${username}" is taken`);
  }
  return rows[0];
}

export async function getUserByUsername(db, username) {
  const { rows } = await db.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE username = $1`,
    [parseInput(usernameSchema, username)],
  );
  if (rows.length === 0) {
    throw new ApiError(
      'NOT_FOUND',
      `No user has username "${username}". Use one from the Members page of /admin.`,
    );
  }
  return rows[0];
}

export async function listActiveUsers(db) {
  const { rows } = await db.query(
    `SELECT id, display_name AS "displayName", is_admin AS "isAdmin"
     FROM users WHERE is_active ORDER BY lower(display_name), id`,
  );
  return rows;
}

/**
 * Also ends the user's sessions, except `keptSessionId`. With `verifiedHash`, it
 * throws WRONG_PASSWORD instead of overwriting a password that was set since.
 */
export async function setPassword(
  db,
  userId,
  password,
  { keptSessionId = null, verifiedHash = null } = {},
) {
  parseInput(z.object({ password: newPasswordSchema }), { password });
  const passwordHash = await hashPassword(password);
  await withTransaction(db, async client => {
    // The UPDATE waits for a sign-in in progress, so the DELETE sees its session.
    const { rowCount } = await client.query(
      `UPDATE users SET password_hash = $2
       WHERE id = $1 AND ($3::text IS NULL OR password_hash = $3)`,
      [userId, passwordHash, verifiedHash],
    );
    if (rowCount === 0) {
      throw new ApiError('WRONG_PASSWORD', 'currentPassword has been replaced');
    }
    await client.query(
      'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2',
      [userId, keptSessionId],
    );
  });
}

export async function hasPassword(db, userId) {
  const { rowCount } = await db.query(
    'SELECT FROM users WHERE id = $1 AND password_hash IS NOT NULL',
    [userId],
  );
  return rowCount > 0;
}
