/**
 * A `fetch` for a Request and a response with text bodies. React Native's own
 * settles through setTimeout, and Android runs no timer while the app is in the
 * background, so the background poll would wait until the app is next opened.
 */
export async function fetchWithoutTimers(request, timeoutMs) {
  const { headers, method, signal, url } = request;
  const body = await request.text();
  signal.throwIfAborted();

  const xhr = new XMLHttpRequest();
  await new Promise((resolve, reject) => {
    const rejectRequest = () =>
      reject(new TypeError(`The request failed: ${xhr.responseText}`));
    xhr.onload = resolve;
    xhr.onabort = rejectRequest;
    xhr.onerror = rejectRequest;
    xhr.ontimeout = rejectRequest;
    signal.addEventListener('abort', () => xhr.abort());

    xhr.open(method, url);
    // Without a native timeout, Android waits forever while timers are paused,
    // and iOS fails any request after 60 s without data.
    xhr.timeout = timeoutMs;
    headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    xhr.send(body || null);
  });
  // A Response with status 204 refuses even an empty body.
  return new Response(xhr.responseText || null, { status: xhr.status });
}
