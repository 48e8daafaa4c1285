import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

/**
 * Forwards loopback connections to the PostgreSQL server of `databaseUrl`, so a
 * test can interrupt them without stopping that server.
 */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();

  const proxy = net.createServer(client => {
    const upstream = net.connect(target);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.on('error', () => destination.destroy());
      source.pipe(destination);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = proxy.address().port;

  const url = new URL(`postgresql://127.0.0.1:${proxyPort}/${database}`);
  url.username = user;
  url.password = password ?? '';

  return {
    databaseUrl: url.href,
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(proxy.close(), 'close');
    },
    resume: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
}
