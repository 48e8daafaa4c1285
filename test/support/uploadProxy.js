import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';

const NO_FAULTS = {
  maxBodyBytes: Infinity,
  cutAfterBytes: Infinity,
  withholdsFirstCompletion: false,
};

/**
 * Starts a reverse proxy in front of `targetUrl`. `setFaults` takes any of:
 * - `maxBodyBytes`: answers 413 to a larger request, as nginx does.
 * - `cutAfterBytes`: closes a connection once that much of a body has passed.
 *   At a constant rate, this is a limit on the duration of a request.
 * - `withholdsFirstCompletion`: never delivers the first completion response.
 *
 * `getFaultCount()` returns how often a fault has applied since `setFaults`.
 */
export async function startUploadProxy(targetUrl) {
  let faults = NO_FAULTS;
  let faultCount = 0;

  async function refuseRequest(request, response) {
    faultCount += 1;
    await once(request.resume(), 'end');
    // The preview has its own origin, and could not read the status otherwise.
    response
      .writeHead(413, { 'access-control-allow-origin': '*' })
      .end('<html>413 Request Entity Too Large</html>');
  }

  async function cutRequest(request, upstreamRequest) {
    faultCount += 1;
    const body = Buffer.concat(await request.toArray());
    upstreamRequest.write(body.subarray(0, faults.cutAfterBytes), () =>
      upstreamRequest.socket.end(),
    );
  }

  function forwardResponse(request, upstreamResponse, response) {
    const isCompletion =
      request.method === 'POST' && request.url.endsWith('/complete');
    if (faults.withholdsFirstCompletion && isCompletion && faultCount === 0) {
      faultCount += 1;
      upstreamResponse.resume();
      return;
    }
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
    upstreamResponse.pipe(response);
  }

  const proxy = createServer((request, response) => {
    const { method, headers, url } = request;
    const bodyBytes = Number(headers['content-length'] ?? 0);
    if (bodyBytes > faults.maxBodyBytes) {
      refuseRequest(request, response);
      return;
    }
    const upstreamRequest = createRequest(targetUrl + url, { method, headers });
    upstreamRequest.on('error', () => response.destroy());
    if (bodyBytes > faults.cutAfterBytes) {
      upstreamRequest.on('response', () => response.destroy());
      cutRequest(request, upstreamRequest);
      return;
    }
    upstreamRequest.on('response', upstreamResponse =>
      forwardResponse(request, upstreamResponse, response),
    );
    request.pipe(upstreamRequest);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  // A failing `after` hook skips the later ones, and so the call to `close`.
  proxy.unref();

  return {
    baseUrl: `http://127.0.0.1:${proxy.address().port}`,
    getFaultCount: () => faultCount,
    setFaults(newFaults) {
      faults = { ...NO_FAULTS, ...newFaults };
      faultCount = 0;
    },
    async close() {
      proxy.close();
      proxy.closeAllConnections();
      await once(proxy, 'close');
    },
  };
}
