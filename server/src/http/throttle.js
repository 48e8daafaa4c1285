import { hashToken } from '../accounts/tokens.js';
import { ApiError } from './ApiError.js';

/**
 * Counts one attempt for `key`, and throws TOO_MANY_ATTEMPTS for each one past
 * `maxAttempts` in a window of `windowSec`. Call it before the guarded work, so
 * that parallel requests cannot all pass.
 */
export async function consumeAttempt(db, { key, maxAttempts, windowSec }) {
  await db.query(
    `DELETE FROM throttles WHERE key_hash IN (
       SELECT key_hash FROM throttles WHERE window_ends_at <= now()
       FOR UPDATE SKIP LOCKED
     )`,
  );
  const { rows } = await db.query(
    `INSERT INTO throttles (key_hash, attempt_count, window_ends_at)
     VALUES ($1, 1, now() + make_interval(secs => $2))
     ON CONFLICT (key_hash)
       DO UPDATE SET attempt_count = throttles.attempt_count + 1
     RETURNING attempt_count AS "attemptCount",
       ceil(extract(epoch FROM window_ends_at - now()))::int AS "retryAfterSec"`,
    [hashToken(key), windowSec],
  );
  const [{ attemptCount, retryAfterSec }] = rows;
  if (attemptCount > maxAttempts) {
    throw new ApiError(
      'TOO_MANY_ATTEMPTS',
      `More than ${maxAttempts} attempts in ${windowSec} s; retry in ${retryAfterSec} s`,
      { headers: { 'retry-after': String(retryAfterSec) } },
    );
  }
}

/** Takes back one attempt, so that a success does not count against `key`. */
export async function refundAttempt(db, key) {
  await db.query(
    `UPDATE throttles SET attempt_count = attempt_count - 1
     WHERE key_hash = $1 AND attempt_count > 0`,
    [hashToken(key)],
  );
}

export async function resetAttempts(db, key) {
  await db.query('DELETE FROM throttles WHERE key_hash = $1', [hashToken(key)]);
}
