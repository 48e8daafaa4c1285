export const API_PREFIX = '/api/v1';

/** Returns the server's address as clients see it, without a trailing slash. */
export function getBaseUrl(config, request) {
  return config.publicUrl ?? `${request.protocol}://${request.host}`;
}

/** Returns the path that a proxy strips, such as '/photos', or ''. */
export function getPathPrefix({ publicUrl }) {
  return publicUrl ? new URL(publicUrl).pathname.replace(/\/$/, '') : '';
}
