export const API_PREFIX = '/api/v1';

/** Returns the server's address as clients see it, without a trailing slash. */
export function getBaseUrl(config, request) {
  return config.publicUrl ?? `${request.protocol}://${request.host}`;
}
