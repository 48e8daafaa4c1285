export const GUEST_PREFIX = '/s';

/** Returns the path of a link's page, from the server's root. */
export function getShareLinkPath({ token }) {
  return `${GUEST_PREFIX}/${token}`;
}
