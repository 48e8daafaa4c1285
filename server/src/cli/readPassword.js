import { createInterface } from 'node:readline';
import { SetupError } from '../SetupError.js';

/** Prompts twice on a terminal; otherwise reads the first line of stdin. */
export async function readPassword() {
  const { stdin, stderr } = process;
  // In terminal mode with no output stream, readline echoes nothing.
  const readline = createInterface({ input: stdin, terminal: stdin.isTTY });
  const lines = readline[Symbol.asyncIterator]();

  async function readLine() {
    const { done, value } = await lines.next();
    if (done) {
      throw new SetupError('No password was given at the prompt or on stdin.');
    }
    return value;
  }

  async function promptForLine(prompt) {
    stderr.write(prompt);
    return readLine().finally(() => stderr.write('\n'));
  }

  try {
    if (!stdin.isTTY) {
      return await readLine();
    }
    const password = await promptForLine('Password: ');
    if (password !== (await promptForLine('Repeat the password: '))) {
      throw new SetupError('The two passwords differ. Nothing was changed.');
    }
    return password;
  } finally {
    readline.close();
  }
}
