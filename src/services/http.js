import ky from 'ky';
import { ApiError } from '@/utils/errors';
import { fetchWithoutTimers } from './fetchWithoutTimers';

export const API_PATH = '/api/v1';
export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Sends one request and returns its JSON body, or undefined for a 204. Rejects
 * with the server's error code, or with UNREACHABLE when the server itself did
 * not answer: a proxy's error page or another device at the same private IP
 * address must not be taken for a refusal.
 */
export async function sendRequest(method, url, options) {
  const timeout = options?.timeout ?? REQUEST_TIMEOUT_MS;
  let status;
  let body;
  try {
    const response = await ky(url, {
      ...options,
      method,
      timeout,
      fetch: request => fetchWithoutTimers(request, timeout),
      retry: 0,
      throwHttpErrors: false,
    });
    status = response.status;
    body = status === 204 ? undefined : await response.json();
  } catch (error) {
    options?.signal?.throwIfAborted();
    throw new ApiError('UNREACHABLE', `${method} ${url}: ${error.message}`, {
      cause: error,
    });
  }

  if (status < 400) {
    return body;
  }
  if (!body?.error?.code) {
    throw new ApiError(
      'UNREACHABLE',
      `${method} ${url}: status ${status} has no error code`,
    );
  }
  throw new ApiError(body.error.code, body.error.message, { status });
}

export function isServerUnavailable(error) {
  return error.code === 'UNREACHABLE' || error.status === 503;
}
