import { USER_COLUMNS } from '../accounts/users.js';
import { withTransaction } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import { FormError } from './forms.js';

const MEMBER_COLUMNS = `${USER_COLUMNS}, NOT is_active AS "isDeactivated",
  password_hash IS NOT NULL AS "hasPassword", users.created_at AS "createdAt"`;

export async function listMembers(db) {
  const { rows } = await db.query(
    `SELECT ${MEMBER_COLUMNS} FROM users
     ORDER BY is_active DESC, lower(display_name), id`,
  );
  return rows;
}

export async function getMember(db, userId) {
  const { rows } = await db.query(
    `SELECT ${MEMBER_COLUMNS} FROM users WHERE id = $1`,
    [userId],
  );
  if (rows.length === 0) {
    throw new ApiError('NOT_FOUND', `No user has id ${userId}`);
  }
  return rows[0];
}

/** Counts only an administrator who can sign in to these pages. */
export async function hasAdministrator(db) {
  const { rowCount } = await db.query(
    `SELECT FROM users
     WHERE is_admin AND is_active AND password_hash IS NOT NULL LIMIT 1`,
  );
  return rowCount > 0;
}

/**
 * Runs `callback(client)` in a transaction that rolls back if it leaves no
 * administrator. The lock serializes these transactions: otherwise two
 * administrators could remove each other, each still seeing the other.
 */
export function withAdministratorLock(db, callback) {
  return withTransaction(db, async client => {
    await client.query(
      "SELECT pg_advisory_xact_lock(hashtext('administrators'))",
    );
    const result = await callback(client);
    if (!(await hasAdministrator(client))) {
      throw new FormError('lastAdministrator');
    }
    return result;
  });
}

async function assertUsernameAvailable(client, userId, username) {
  const { rowCount } = await client.query(
    'SELECT FROM users WHERE username = $1 AND id <> $2',
    [username, userId],
  );
  if (rowCount > 0) {
    throw new ApiError('USERNAME_TAKEN', `username "${username}" is taken`);
  }
}

export function updateMember(db, userId, { username, displayName, isAdmin }) {
  return withAdministratorLock(db, async client => {
    const member = await getMember(client, userId);
    if (isAdmin && !member.hasPassword) {
      throw new FormError('passwordRequired');
    }
    await assertUsernameAvailable(client, userId, username);
    await client.query(
      'UPDATE users SET username = $2, display_name = $3, is_admin = $4 WHERE id = $1',
      [userId, username, displayName, isAdmin],
    );
  });
}

/** Deletes the sessions and revokes the share links of `userId`. */
async function revokeAccess(client, userId) {
  await client.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await client.query('DELETE FROM admin_sessions WHERE user_id = $1', [userId]);
  await client.query(
    'UPDATE share_links SET is_revoked = true WHERE creator_id = $1',
    [userId],
  );
}

export function setMemberActive(db, userId, isActive) {
  return withAdministratorLock(db, async client => {
    const { rowCount } = await client.query(
      'UPDATE users SET is_active = $2 WHERE id = $1 AND is_active <> $2',
      [userId, isActive],
    );
    // Reactivation revokes too: a request that was in flight during the
    // deactivation can have created a session or a share link after it.
    if (rowCount > 0) {
      await revokeAccess(client, userId);
    }
  });
}
