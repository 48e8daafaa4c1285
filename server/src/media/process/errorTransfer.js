import { ApiError } from '../../http/ApiError.js';

// The structured clone of an Error keeps its message, stack and cause, but
// neither its class nor properties such as `code` and `path`.
export function serializeError(error) {
  const { code, path, syscall } = error;
  return {
    clone: error,
    isApiError: error instanceof ApiError,
    properties: { code, path, syscall },
  };
}

export function deserializeError({ clone, isApiError, properties }) {
  return isApiError
    ? new ApiError(properties.code, clone.message, { cause: clone.cause })
    : Object.assign(clone, properties);
}
