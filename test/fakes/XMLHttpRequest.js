/**
 * The part of React Native's XMLHttpRequest that the app uses, on top of
 * `fetch`. As on a phone, a transport error's text is left in `responseText`.
 */
export class FakeXMLHttpRequest {
  status = 0;
  responseText = '';
  responseURL = '';
  upload = {};
  requestHeaders = {};
  abortController = new AbortController();

  open(method, url) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.requestHeaders[name] = value;
  }

  getResponseHeader(name) {
    return this.responseHeaders?.get(name) ?? null;
  }

  async send(body) {
    const { signal } = this.abortController;
    let handlerName = 'onload';
    try {
      const response = await fetch(this.url, {
        method: this.method,
        headers: this.requestHeaders,
        body,
        signal,
      });
      this.status = response.status;
      this.responseHeaders = response.headers;
      this.responseURL = response.url || this.url;
      this.responseText = await response.text();
    } catch (error) {
      this.responseText = (error.cause ?? error).message;
      handlerName = 'onerror';
    }
    if (!signal.aborted) {
      this[handlerName]?.();
    }
  }

  abort() {
    this.abortController.abort();
    this.onabort?.();
  }
}
