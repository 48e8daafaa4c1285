export class ApiError extends Error {
  /** `message` is for developers; `getErrorMessage` gives the user's text. */
  constructor(code, message, { status, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export function getErrorMessage(t, error) {
  return t([`errors:messages.${error?.code}`, 'errors:messages.UNKNOWN']);
}

/** Returns what the user can do about `error`, or undefined. */
export function getErrorAdvice(t, error) {
  return t(`errors:advice.${error?.code}`, { defaultValue: '' }) || undefined;
}
