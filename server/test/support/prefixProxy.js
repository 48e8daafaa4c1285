import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';

const PATH_PREFIX = '/photos';

/**
 * Starts a reverse proxy that strips /photos and rewrites nothing else. Its
 * `baseUrl` can be the server's PUBLIC_URL; call `setTarget` with the server's
 * address once that listens.
 */
export async function startPrefixProxy() {
  let targetUrl;
  const proxy = createServer((request, response) => {
    if (!request.url.startsWith(`${PATH_PREFIX}/`)) {
      response.writeHead(404).end();
      return;
    }
    const upstreamRequest = createRequest(
      targetUrl + request.url.slice(PATH_PREFIX.length),
      { method: request.method, headers: request.headers },
      upstreamResponse => {
        response.writeHead(
          upstreamResponse.statusCode,
          upstreamResponse.headers,
        );
        upstreamResponse.pipe(response);
      },
    );
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  }).listen(0, '127.0.0.1');
  // A setup that fails before it can call close must not hang the test run.
  proxy.unref();
  await once(proxy, 'listening');

  return {
    baseUrl: `http://127.0.0.1:${proxy.address().port}${PATH_PREFIX}`,
    setTarget(url) {
      targetUrl = url;
    },
    async close() {
      proxy.close();
      proxy.closeAllConnections();
      await once(proxy, 'close');
    },
  };
}
