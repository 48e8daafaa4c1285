import { isDatabaseUnavailable, isStorageFull } from '../database/errors.js';
import { SetupError } from '../SetupError.js';

/** Rethrows a failure of the disk or database as one line that names the fix. */
export function throwWithAdvice(error) {
  if (isStorageFull(error)) {
    throw new SetupError(
      `A disk is full (${error.message}). Free some space, then run the command again.`,
    );
  }
  if (isDatabaseUnavailable(error)) {
    throw new SetupError(
      `The connection to PostgreSQL was lost (${error.message || error.code}). Start PostgreSQL, then run the command again.`,
    );
  }
  if (error.syscall) {
    throw new SetupError(
      `${error.message}. Check the path, that its disk is mounted, and that this user may read and write there.`,
    );
  }
  throw error;
}
