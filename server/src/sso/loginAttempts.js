import { hashToken } from '../accounts/tokens.js';

const LOGIN_ATTEMPT_LIFETIME = "interval '15 minutes'";

export async function saveLoginAttempt(
  db,
  { state, nonce, codeVerifier, appState, appCodeChallenge },
) {
  await db.query('DELETE FROM sso_login_attempts WHERE expires_at <= now()');
  await db.query(
    `INSERT INTO sso_login_attempts
       (state_hash, nonce, code_verifier, app_state, app_code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + ${LOGIN_ATTEMPT_LIFETIME})`,
    [hashToken(state), nonce, codeVerifier, appState, appCodeChallenge],
  );
}

/** Returns the attempt for `state` once; null if it is unknown, used or expired. */
export async function consumeLoginAttempt(db, state) {
  const { rows } = await db.query(
    `DELETE FROM sso_login_attempts WHERE state_hash = $1 AND expires_at > now()
     RETURNING nonce, code_verifier AS "codeVerifier", app_state AS "appState",
       app_code_challenge AS "appCodeChallenge"`,
    [hashToken(state)],
  );
  return rows[0] ?? null;
}
