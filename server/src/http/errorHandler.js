import {
  isDatabaseUnavailable,
  isStorageFull,
  isUnstorableValue,
} from '../database/errors.js';
import { ApiError } from './ApiError.js';

const CODE_BY_FASTIFY_STATUS = {
  404: 'NOT_FOUND',
  413: 'REQUEST_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

/** Maps any error to an ApiError whose message is safe to send to a client. */
export function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODE_BY_FASTIFY_STATUS[error.statusCode] ?? 'INVALID_INPUT';
    return new ApiError(code, error.message);
  }
  if (isUnstorableValue(error)) {
    return new ApiError(
      'INVALID_INPUT',
      'A value contains a NUL character or is too large to store',
    );
  }
  if (isStorageFull(error)) {
    return new ApiError('STORAGE_FULL', 'The server has no free disk space');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('DATABASE_UNAVAILABLE', 'PostgreSQL is unavailable', {
      headers: { 'retry-after': '5' },
    });
  }
  return new ApiError('INTERNAL_ERROR', 'Unexpected error; see the server log');
}

export function handleError(error, request, reply) {
  const { code, headers, message, statusCode } = toApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error, req: request }, code);
  }
  return reply
    .code(statusCode)
    .headers({ ...headers, 'cache-control': 'no-store' })
    .type('application/json')
    .send({ error: { code, message } });
}

export function handleUnknownRoute() {
  throw new ApiError('NOT_FOUND', 'No route has this method and path');
}
