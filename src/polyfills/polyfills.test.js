// Node's web APIs hide the defects of React Native's. This file replaces them
// with the implementations that a phone has, then loads the app's polyfills.
// abort-controller and whatwg-fetch are not in package.json, so that they
// resolve to the versions that react-native depends on.

const requests = [];

class StubXMLHttpRequest {
  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader() {}

  send(body) {
    this.body = body;
    requests.push(this);
  }

  abort() {
    this.isAborted = true;
    this.onabort();
  }

  respond(status, json) {
    Object.assign(this, { status, responseText: JSON.stringify(json) });
    this.onload();
  }
}

for (const name of [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'ReadableStream',
]) {
  delete global[name];
}
delete Intl.PluralRules;
const abortApi = require('abort-controller/dist/abort-controller');
const urlApi = require('react-native/Libraries/Blob/URL');
Object.assign(global, {
  AbortController: abortApi.AbortController,
  AbortSignal: abortApi.AbortSignal,
  URL: urlApi.URL,
  URLSearchParams: urlApi.URLSearchParams,
  XMLHttpRequest: StubXMLHttpRequest,
});
require('whatwg-fetch');
require('./index');

const { REQUEST_TIMEOUT_MS, sendRequest } = require('@/services/http');
const { createI18n } = require('@/translations');
const { parseServerAddress } = require('@/utils/serverAddress');

const SEARCH_URL = 'https://photos.example.test/api/v1/search';

/** Resolves once the request is sent; `outcome` is its body or its error. */
async function startRequest(method, options) {
  const outcome = sendRequest(method, SEARCH_URL, options).catch(
    error => error,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, request: requests.pop() };
}

beforeAll(() => jest.useFakeTimers());

describe('address parser', () => {
  test('does not take a private IP address in the path for the host', () => {
    expect(() => parseServerAddress('http://example.com/@192.168.1.2')).toThrow(
      'hostname example.com is not a private IP address',
    );
  });

  test.each([
    ['HTTPS://Example.COM:443/photos/', 'https://example.com/photos'],
    ['[FD00:0::1]:8080', 'http://[fd00::1]:8080'],
    ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
    ['Фото.example', 'https://фото.example'],
  ])('parses %s', (text, expectedBaseUrl) => {
    expect(parseServerAddress(text)).toBe(expectedBaseUrl);
  });
});

describe('HTTP client', () => {
  test('sends and receives JSON', async () => {
    const { outcome, request } = await startRequest('POST', { json: { a: 1 } });

    request.respond(200, { received: request.body });
    await jest.advanceTimersByTimeAsync(0);

    expect(await outcome).toEqual({ received: '{"a":1}' });
  });

  test('completes a request while Android has paused all timers', async () => {
    const { outcome, request } = await startRequest('GET');

    request.respond(200, { events: [] });

    expect(await outcome).toEqual({ events: [] });
  });

  test.each([
    [undefined, REQUEST_TIMEOUT_MS],
    [600_000, 600_000],
  ])(
    'for timeout %s sets the native timeout %i',
    async (timeout, expectedMs) => {
      const { request } = await startRequest('GET', { timeout });

      expect(request.timeout).toBe(expectedMs);
    },
  );

  test('encodes search parameters', async () => {
    const searchParams = { q: 'é & $&', cursor: 'a==', year: undefined };

    const { request } = await startRequest('GET', { searchParams });

    expect(request.url).toBe(
      `${SEARCH_URL}?q=%C3%A9+%26+%24%26&cursor=a%3D%3D`,
    );
  });

  test('reports the status and code of a refusal', async () => {
    const { outcome, request } = await startRequest('GET');

    request.respond(401, { error: { code: 'UNAUTHENTICATED' } });
    await jest.advanceTimersByTimeAsync(0);

    expect(await outcome).toMatchObject({
      status: 401,
      code: 'UNAUTHENTICATED',
    });
  });

  test('closes a request that times out', async () => {
    const { signal } = new AbortController();
    const { outcome, request } = await startRequest('GET', { signal });

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(request.isAborted).toBe(true);
    expect(await outcome).toMatchObject({ code: 'UNREACHABLE' });
  });

  test('closes a cancelled request without reporting UNREACHABLE', async () => {
    const controller = new AbortController();
    const { signal } = controller;
    const { outcome, request } = await startRequest('GET', { signal });

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(request.isAborted).toBe(true);
    expect(await outcome).toMatchObject({ name: 'AbortError' });
  });
});

test('selects Russian plural forms', () => {
  expect(
    createI18n(['ru-RU']).t('notifications:newPhotos', {
      count: 5,
      albumTitle: 'Море',
    }),
  ).toBe('5 новых фотографий в альбоме «Море»');
});
