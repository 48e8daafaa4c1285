import { createToken, hashToken } from '../accounts/tokens.js';
import { ApiError } from '../http/ApiError.js';

const CODE_LIFETIME = "interval '2 minutes'";

export async function createAuthorizationCode(
  db,
  { identityId, codeChallenge },
) {
  const code = createToken();
  await db.query(
    'DELETE FROM sso_authorization_codes WHERE expires_at <= now()',
  );
  await db.query(
    `INSERT INTO sso_authorization_codes
       (code_hash, identity_id, code_challenge, expires_at)
     VALUES ($1, $2, $3, now() + ${CODE_LIFETIME})`,
    [hashToken(code), identityId, codeChallenge],
  );
  return code;
}

/** Deletes the code and returns its identity's id if `codeVerifier` matches (PKCE S256). */
export async function consumeAuthorizationCode(db, { code, codeVerifier }) {
  const { rows } = await db.query(
    `DELETE FROM sso_authorization_codes
     WHERE code_hash = $1 AND code_challenge = $2 AND expires_at > now()
     RETURNING identity_id AS "identityId"`,
    [hashToken(code), hashToken(codeVerifier).toString('base64url')],
  );
  if (rows.length === 0) {
    throw new ApiError(
      'SSO_CODE_INVALID',
      'code is unknown, used or expired, or codeVerifier does not match it',
    );
  }
  return rows[0].identityId;
}
