import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as 43 URL-safe characters. */
export function createToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest, for a bytea column. */
export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}
