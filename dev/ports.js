import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from '../server/src/SetupError.js';

async function probePort(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort() {
  return probePort(0);
}

/** Returns the port in the environment variable `name`, if it is free. */
export async function getPortSetting(name, defaultPort) {
  const port = process.env[name] || defaultPort;
  try {
    return await probePort(Number(port));
  } catch (error) {
    throw new SetupError(
      `Cannot listen on port ${port} (${error.code}). Stop the program that uses it, or set ${name}.`,
    );
  }
}
