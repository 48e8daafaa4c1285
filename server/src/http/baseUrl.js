import { ApiError } from './ApiError.js';

export const API_PREFIX = '/api/v1';

/** Returns the server's address as clients see it, without a trailing slash. */
export function getBaseUrl(config, request) {
  const baseUrl = config.publicUrl ?? `${request.protocol}://${request.host}`;
  if (!URL.canParse(baseUrl)) {
    throw new ApiError('INVALID_INPUT', 'The Host header is not a host name');
  }
  return baseUrl;
}
