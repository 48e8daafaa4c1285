import { InvalidArgumentError } from 'commander';
import path from 'node:path';

/** `npm run` starts in the repository's root; INIT_CWD is where the user was. */
export function parseDirectory(text) {
  // An unset shell variable must not mean the current directory.
  if (text === '') {
    throw new InvalidArgumentError('Pass the path of a directory.');
  }
  return path.resolve(process.env.INIT_CWD ?? '', text);
}

export function parseUsernames(text) {
  return text.split(',').filter(username => username.trim() !== '');
}

export function parseTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    throw new InvalidArgumentError('Pass a name such as Europe/Paris.');
  }
}
