import { isDatabaseUnavailable } from '../../database/errors.js';
import { ApiError } from '../../http/ApiError.js';
import { isInside } from '../files.js';

export function describeReadError({ code, path: filePath }) {
  // Node replaces the bytes of a name that is not UTF-8, and then cannot open it.
  return code === 'ENOENT' && filePath?.includes('\uFFFD')
    ? 'The name is not UTF-8. Rename it, for example with convmv'
    : `Cannot be read (${code})`;
}

function isSourceError(error, { dataDirectory }) {
  // An error of copyFile names both files, and that of a read names none.
  return error.path
    ? !error.dest && !isInside(error.path, dataDirectory)
    : error.syscall === 'read' && !isDatabaseUnavailable(error);
}

/**
 * Returns the reason to skip the source file that caused `error`. Rethrows an
 * error of the library's disk or database, which every later file would meet.
 */
export function getSkipReason(error, config) {
  if (error instanceof ApiError && error.statusCode < 500) {
    return error.message;
  }
  if (isSourceError(error, config)) {
    return describeReadError(error);
  }
  if (error.code || isDatabaseUnavailable(error)) {
    throw error;
  }
  return `Cannot be processed (${error.message})`;
}
