import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const CLI_PATH = fileURLToPath(
  new URL('../../src/cli/main.js', import.meta.url),
);

/** Resolves with `{ stdout, stderr }`; rejects with those and the exit `code`. */
export function runCli(environment, commandArguments, { input } = {}) {
  const execution = promisify(execFile)(
    process.execPath,
    [CLI_PATH, ...commandArguments],
    { env: { ...process.env, ...environment } },
  );
  execution.child.stdin.end(input);
  return execution;
}
