import { ERROR_STATUS_BY_CODE } from '@homeroll/common/errorCodes';

/** An error that the client receives as `{ error: { code, message } }`. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, message, { headers = {}, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.statusCode = ERROR_STATUS_BY_CODE[code];
    this.headers = headers;
  }
}

/** Returns `value` parsed by the zod `schema`, or throws INVALID_INPUT. */
export function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new ApiError(
      'INVALID_INPUT',
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    );
  }
  return data;
}
