import { timingSafeEqual } from 'node:crypto';
import { hashToken } from '../accounts/tokens.js';
import { ApiError } from '../http/ApiError.js';
import { COOKIE_OPTIONS } from '../web/urls.js';

// Before sign-in the cookie holds a random token with no session, so the
// sign-in form has a CSRF token too.
const COOKIE_NAME = 'homeroll_admin';

export function getSessionToken(request) {
  return request.cookies[COOKIE_NAME] ?? '';
}

/** Call it only from a route directly below /admin/, the cookie's implicit path. */
export function setSessionToken(reply, token) {
  reply.setCookie(COOKIE_NAME, token, COOKIE_OPTIONS);
}

export function getCsrfToken(sessionToken) {
  return hashToken(`csrf:${sessionToken}`).toString('base64url');
}

export async function assertCsrfToken(request) {
  if (request.method !== 'POST') {
    return;
  }
  const sessionToken = getSessionToken(request);
  const isMatch = timingSafeEqual(
    hashToken(request.body?.csrfToken ?? ''),
    hashToken(getCsrfToken(sessionToken)),
  );
  if (!sessionToken || !isMatch) {
    throw new ApiError(
      'FORBIDDEN',
      'csrfToken does not match the session cookie',
    );
  }
}
