import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { SetupError } from '../server/src/SetupError.js';
import { waitUntil } from '../test/support/waitUntil.js';
import { PROJECT_DIRECTORY } from './paths.js';

const CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native');
const START_TIMEOUT_MS = 120_000;

function isResponding(url) {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** Starts Metro as a child process, and resolves once it serves requests. */
export async function startMetro({ host, port }) {
  const metro = spawn(
    process.execPath,
    [CLI_PATH, 'start', '--host', host, '--port', port, '--no-interactive'],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  const exitPromise = once(metro, 'exit');
  process.once('exit', () => metro.kill());

  await waitUntil(() => {
    if (metro.exitCode !== null) {
      throw new SetupError(
        `Metro exited with code ${metro.exitCode}. See its output above.`,
      );
    }
    return isResponding(`http://${host}:${port}/status`);
  }, START_TIMEOUT_MS);

  return {
    async close() {
      metro.kill();
      await exitPromise;
    },
  };
}
