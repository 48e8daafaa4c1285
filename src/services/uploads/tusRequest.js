import { ApiError } from '@/utils/errors';
import { parseJson } from '@/utils/json';

// An inactivity timeout, not a total one: a slow connection may take any time.
export const STALL_TIMEOUT_MS = 30_000;

// A proxy's refusal and a HEAD response have no error code in their body.
const ERROR_CODES_BY_STATUS = {
  401: 'UNAUTHENTICATED',
  404: 'NOT_FOUND',
  413: 'REQUEST_TOO_LARGE',
};

/**
 * Sends one tus request and resolves with the value of the response header
 * `resultHeader`. Rejects with the server's error code, or with UNREACHABLE
 * when the request was cut, stalled, or answered by something else.
 */
export async function sendTusRequest({ resultHeader, ...options }) {
  const response = await sendXmlHttpRequest(options);
  const { status } = response;
  const result = status < 300 ? response.getResponseHeader(resultHeader) : null;
  if (result !== null) {
    return result;
  }
  const code =
    parseJson(response.responseText)?.error?.code ??
    ERROR_CODES_BY_STATUS[status] ??
    'UNREACHABLE';
  throw new ApiError(
    code,
    `${options.method} ${options.url} returned status ${status} without ${resultHeader}`,
    { status },
  );
}

// fetch has no upload progress events, and does not accept a `{ base64 }` body.
function sendXmlHttpRequest({ method, url, headers, body, signal }) {
  signal.throwIfAborted();
  const request = new XMLHttpRequest();
  let stallTimer;
  const abortRequest = () => request.abort();

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  }

  return new Promise((resolve, reject) => {
    const rejectAsUnreachable = reason =>
      reject(new ApiError('UNREACHABLE', `${method} ${url}: ${reason}`));

    request.onload = () => resolve(request);
    request.onerror = () => rejectAsUnreachable(request.responseText);
    // React Native reports a socket timeout as this event instead of an error.
    request.ontimeout = () => rejectAsUnreachable('native timeout');
    request.onabort = () => rejectAsUnreachable('cancelled or stalled');
    request.upload.onprogress = restartStallTimer;

    request.open(method, url);
    request.setRequestHeader('Tus-Resumable', '1.0.0');
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    signal.addEventListener('abort', abortRequest);
    restartStallTimer();
    request.send(body);
  }).finally(() => {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortRequest);
    signal.throwIfAborted();
  });
}
