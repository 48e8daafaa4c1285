import { ApiError } from './http/ApiError.js';
import { SetupError } from './SetupError.js';

/**
 * Resolves on SIGINT or SIGTERM. The listeners stay, because under npm one
 * Ctrl-C arrives twice, and the second signal would end the process at once.
 */
export function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** Prints an expected error as one line, and any other with its stack. */
export function reportFatalError(error) {
  const isExpected = error instanceof SetupError || error instanceof ApiError;
  console.error(isExpected ? error.message : error.stack);
  process.exitCode = 1;
}
