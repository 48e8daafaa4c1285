import { withTransaction } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import {
  consumeAttempt,
  refundAttempt,
  resetAttempts,
} from '../http/throttle.js';
import { verifyPassword } from './passwords.js';
import { USER_COLUMNS } from './users.js';

const THROTTLE_WINDOW_SEC = 15 * 60;
const MAX_FAILURES_PER_USERNAME_AND_ADDRESS = 10;
const MAX_FAILURES_PER_ADDRESS = 50;
const MAX_FAILURES_PER_USERNAME = 100;

/**
 * Returns the active user with this `username` and `password`, including their
 * `passwordHash`, or null. The lowest limit applies to a username and an address
 * together, so that failures from one address do not lock the user out elsewhere.
 */
export async function findUserByCredentials(db, { username, password, ip }) {
  const pairKey = `login:pair:${ip}:${username}`;
  const addressKey = `login:address:${ip}`;
  const usernameKey = `login:username:${username}`;
  for (const [key, maxAttempts] of [
    [pairKey, MAX_FAILURES_PER_USERNAME_AND_ADDRESS],
    [addressKey, MAX_FAILURES_PER_ADDRESS],
    [usernameKey, MAX_FAILURES_PER_USERNAME],
  ]) {
    await consumeAttempt(db, {
      key,
      maxAttempts,
      windowSec: THROTTLE_WINDOW_SEC,
    });
  }

  const { rows } = await db.query(
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash"
     FROM users WHERE username = $1 AND is_active`,
    [username],
  );
  const [user] = rows;
  if (!(await verifyPassword(user?.passwordHash, password))) {
    return null;
  }

  await resetAttempts(db, pairKey);
  await refundAttempt(db, addressKey);
  await refundAttempt(db, usernameKey);
  return user;
}

// Blocks a password change until the transaction of `client` ends.
async function lockUnchangedPassword(client, { id, passwordHash }) {
  const { rowCount } = await client.query(
    'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
    [id, passwordHash],
  );
  return rowCount > 0;
}

/**
 * Calls `signIn(client, user)` in a transaction, or throws INVALID_CREDENTIALS.
 * A concurrent password change either refuses the sign-in or ends its session.
 */
export async function withVerifiedUser(db, credentials, signIn) {
  const user = await findUserByCredentials(db, credentials);
  return withTransaction(db, async client => {
    if (!user || !(await lockUnchangedPassword(client, user))) {
      throw new ApiError('INVALID_CREDENTIALS', 'Wrong username or password');
    }
    return signIn(client, user);
  });
}
