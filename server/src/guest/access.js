import { timingSafeEqual } from 'node:crypto';
import { verifyPassword } from '../accounts/passwords.js';
import { hashToken } from '../accounts/tokens.js';
import {
  consumeAttempt,
  refundAttempt,
  resetAttempts,
} from '../http/throttle.js';
import { COOKIE_OPTIONS } from '../web/urls.js';

const THROTTLE_WINDOW_SEC = 15 * 60;
const MAX_FAILURES_PER_LINK_AND_ADDRESS = 10;
const MAX_FAILURES_PER_LINK = 100;

// The cookies of all links have the same implicit path, so their names differ.
function getCookieName(shareLink) {
  return `homeroll_guest_${shareLink.id}`;
}

// passwordHash has a random salt and never leaves the server, so nobody can
// compute this value or test passwords against it.
function getCookieValue(shareLink) {
  return hashToken(`guest:${shareLink.passwordHash}`).toString('base64url');
}

export function hasAccessCookie({ cookies, shareLink }) {
  return timingSafeEqual(
    hashToken(cookies[getCookieName(shareLink)] ?? ''),
    hashToken(getCookieValue(shareLink)),
  );
}

export function setAccessCookie(reply, shareLink) {
  reply.setCookie(getCookieName(shareLink), getCookieValue(shareLink), {
    ...COOKIE_OPTIONS,
    expires: shareLink.expiresAt,
  });
}

/**
 * Returns whether `password` is that of `shareLink`, or throws
 * TOO_MANY_ATTEMPTS. The lower limit is per `ip`, so that one guest's failures
 * do not lock the others out.
 */
export async function verifyGuestPassword(db, shareLink, { password, ip }) {
  const pairKey = `guest:pair:${ip}:${shareLink.id}`;
  const linkKey = `guest:link:${shareLink.id}`;
  for (const [key, maxAttempts] of [
    [pairKey, MAX_FAILURES_PER_LINK_AND_ADDRESS],
    [linkKey, MAX_FAILURES_PER_LINK],
  ]) {
    await consumeAttempt(db, {
      key,
      maxAttempts,
      windowSec: THROTTLE_WINDOW_SEC,
    });
  }

  // A pasted password often has whitespace around it; shareLinkSchema trims too.
  if (!(await verifyPassword(shareLink.passwordHash, password.trim()))) {
    return false;
  }
  await resetAttempts(db, pairKey);
  await refundAttempt(db, linkKey);
  return true;
}
