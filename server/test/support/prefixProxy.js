import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

const PATH_PREFIX = '/photos';

/**
 * Starts a reverse proxy that strips /photos and rewrites nothing else. Its
 * `baseUrl` can be the server's PUBLIC_URL; call `setTarget` with the server's
 * address once that listens. With `tlsOptions`, it serves HTTPS.
 */
export async function startPrefixProxy(tlsOptions) {
  let targetUrl;

  function forwardRequest(request, response) {
    if (!request.url.startsWith(`${PATH_PREFIX}/`)) {
      response.writeHead(404).end();
      return;
    }
    const upstreamRequest = http.request(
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
  }

  const proxy = tlsOptions
    ? https.createServer(tlsOptions, forwardRequest)
    : http.createServer(forwardRequest);
  proxy.listen(0, '127.0.0.1');
  // A setup that fails before it can call close must not hang the test run.
  proxy.unref();
  await once(proxy, 'listening');

  return {
    baseUrl: `${tlsOptions ? 'https' : 'http'}://127.0.0.1:${proxy.address().port}${PATH_PREFIX}`,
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
