import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves to the command's stdout. On failure, the error holds its output. */
export async function runCommand(executable, commandArguments) {
  const { stdout } = await promisify(execFile)(executable, commandArguments, {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runNodeScript(scriptPath, commandArguments) {
  return runCommand(process.execPath, [scriptPath, ...commandArguments]);
}
