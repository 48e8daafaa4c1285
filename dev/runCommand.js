import { SetupError } from '../server/src/SetupError.js';

/** Runs a command's `main`, and reports a SetupError as one line. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    const isUsageError = String(error.code).startsWith('ERR_PARSE_ARGS');
    console.error(
      error instanceof SetupError || isUsageError ? error.message : error,
    );
    process.exit(1);
  }
}
