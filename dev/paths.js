import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Ignored by git. Everything in it can be regenerated. */
export const STATE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');

export const VITE_CONFIG_PATH = path.join(
  PROJECT_DIRECTORY,
  'dev/vite.config.js',
);
