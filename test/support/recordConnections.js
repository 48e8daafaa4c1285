import { Socket } from 'node:net';

// net.connect passes Socket.connect its own arguments, wrapped in an array.
function getDestination(connectArguments) {
  const [target, host] = connectArguments.flat();
  if (typeof target === 'object') {
    return target.path ?? `${target.host}:${target.port}`;
  }
  return typeof target === 'string' ? target : `${host}:${target}`;
}

/**
 * Records the connections that this process opens during the test `t`: those of
 * the server, but not of its child processes. Returns a function that lists the
 * distinct destinations, each as `host:port` or the path of a Unix socket.
 */
export function recordConnections(t) {
  const { mock } = t.mock.method(Socket.prototype, 'connect');
  return () => new Set(mock.calls.map(call => getDestination(call.arguments)));
}

export async function getDatabaseDestination(db) {
  const client = await db.connect();
  const { host, port } = client;
  client.release();
  return host.startsWith('/') ? `${host}/.s.PGSQL.${port}` : `${host}:${port}`;
}
