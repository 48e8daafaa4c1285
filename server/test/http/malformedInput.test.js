import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { API_PREFIX } from '../../src/http/baseUrl.js';
import { APP_CLIENT_ID, APP_REDIRECT_URI } from '../../src/sso/signInFlow.js';
import { API_RULES } from '../access/apiRules.js';
import { createLibrary } from '../access/library.js';
import { PAGE_RULES } from '../access/pageRules.js';
import {
  headerValueArbitrary,
  valueArbitrary,
} from '../support/malformedValues.js';
import { createTestServer } from '../support/testServer.js';

const RUNS_PER_FIELD = 6;

const HEADER_NAMES = [
  ...['accept', 'accept-encoding', 'accept-language', 'authorization', 'host'],
  ...['content-type', 'cookie', 'if-match', 'if-none-match', 'if-range'],
  ...['range', 'upload-concat', 'upload-defer-length', 'upload-length'],
];

const ALBUM_FIELDS = {
  title: 'Coast',
  placeLat: 38.72,
  placeLon: -9.14,
  startDate: '2023-07-01',
  journey: {
    stops: [
      { name: 'Lisbon', country: 'Portugal', lat: 38.72, lon: -9.14 },
      { name: 'Porto', lat: 41.15, lon: -8.61 },
    ],
    legModes: ['car'],
  },
};

// Valid input that reaches further than the request in the access rules does.
const EXTRA_INPUT_BY_ROUTE = {
  [`POST ${API_PREFIX}/albums`]: { body: ALBUM_FIELDS },
  [`PATCH ${API_PREFIX}/albums/:id`]: { body: ALBUM_FIELDS },
  [`GET ${API_PREFIX}/auth/sso/authorize`]: {
    query: {
      client_id: APP_CLIENT_ID,
      redirect_uri: APP_REDIRECT_URI,
      response_type: 'code',
      state: 'state',
      code_challenge: 'a'.repeat(43),
      code_challenge_method: 'S256',
    },
  },
};

const routes = [];
// Without PUBLIC_URL, SSO is off and the server contacts no issuerUrl.
const server = await createTestServer({
  configureApp: app =>
    app.addHook('onRoute', route => routes.push({ ...route })),
});
after(() => server.close());
const library = await createLibrary(server);

function getPermittedRole(url) {
  if (url.startsWith(API_PREFIX)) {
    return 'owner';
  }
  return url.startsWith('/admin') ? 'administrator' : 'guest';
}

async function buildValidRequest(method, url) {
  const rules = url.startsWith(API_PREFIX) ? API_RULES : PAGE_RULES;
  const ruleName = `${method} ${url.replace(API_PREFIX, '')}`;
  const [, , buildRequest] = rules.findLast(([name]) => name === ruleName);
  const credentials = await library.createCredentials(getPermittedRole(url));
  const { query, body, form, headers, ...params } = {
    ...(await buildRequest?.({ ...library, ...credentials })),
    ...EXTRA_INPUT_BY_ROUTE[`${method} ${url}`],
  };
  const isForm = method === 'POST' && !url.startsWith(API_PREFIX);
  return {
    params,
    query: { ...query },
    body,
    form: isForm ? { csrfToken: credentials.csrfToken, ...form } : undefined,
    headers: { ...credentials.headers, ...headers },
    cookies: credentials.cookies,
  };
}

/** Returns `path`, and the path of everything nested in `value`. */
function listPaths(value, path) {
  const isNested = typeof value === 'object' && !Buffer.isBuffer(value);
  const entries = isNested ? Object.entries(value) : [];
  return [
    path,
    ...entries.flatMap(([key, child]) => listPaths(child, [...path, key])),
  ];
}

function listFieldPaths(request, schema = {}) {
  const namesByPart = {
    params: request.params,
    query: { notice: '', ...schema.querystring?.shape },
    form: request.form,
    body: request.form ? {} : schema.body?.shape,
    headers: request.headers,
  };
  return [
    ...Object.entries(namesByPart).flatMap(([part, names = {}]) =>
      Object.keys(names).map(name => [part, name]),
    ),
    ...(request.body ? listPaths(request.body, ['body']) : []),
  ];
}

function replaceAtPath(target, [key, ...rest], value) {
  const child = rest.length ? replaceAtPath(target[key], rest, value) : value;
  return Object.assign(Array.isArray(target) ? [] : {}, target, {
    [key]: child,
  });
}

function toText(value) {
  return (
    typeof value === 'string' ? value : JSON.stringify(value)
  ).toWellFormed();
}

// An array becomes a repeated parameter.
function encodeFields(fields) {
  const entries = Object.entries(fields).flatMap(([name, value]) =>
    [value].flat().map(item => [name, toText(item)]),
  );
  return new URLSearchParams(entries).toString();
}

function encodeBody({ body, form }) {
  if (form) {
    // A malformed issuerUrl stays on loopback: it becomes the path.
    const issuerUrl = `http://127.0.0.1/${toText(form.issuerUrl ?? '')}`;
    return {
      content: encodeFields({ ...form, issuerUrl }),
      'content-type': 'application/x-www-form-urlencoded',
    };
  }
  return body === undefined || Buffer.isBuffer(body)
    ? { content: body }
    : { content: JSON.stringify(body), 'content-type': 'application/json' };
}

function sendRequest(method, url, request) {
  const { content, ...bodyHeaders } = encodeBody(request);
  const path = url.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(toText(request.params[name])),
  );
  return server.app.inject({
    method,
    url: `${path}?${encodeFields(request.query)}`,
    headers: { ...bodyHeaders, ...request.headers },
    cookies: request.cookies,
    body: content,
  });
}

function createChangeArbitrary(fieldPaths) {
  const changeField = path =>
    fc.tuple(
      fc.constant(path),
      path[0] === 'headers' ? headerValueArbitrary : valueArbitrary,
    );
  const changeHeader = fc
    .constantFrom(...HEADER_NAMES)
    .chain(name => changeField(['headers', name]));
  return fc.oneof(changeHeader, ...fieldPaths.map(changeField));
}

// A HEAD route that Fastify derives from a GET route runs the same handler.
function hasOwnHandler({ method, url }) {
  return (
    method !== 'HEAD' ||
    !routes.some(route => route.method === 'GET' && route.url === url)
  );
}

for (const { method: methods, url, schema } of routes.filter(hasOwnHandler)) {
  const [method] = [methods].flat();

  // Each request is valid but for one value, so that it gets as far as it can.
  test(`${method} ${url} answers no malformed value with 5xx`, async () => {
    const validRequest = await buildValidRequest(method, url);
    const fieldPaths = listFieldPaths(validRequest, schema);
    await fc.assert(
      fc.asyncProperty(createChangeArbitrary(fieldPaths), async change => {
        const request = replaceAtPath(validRequest, ...change);
        const response = await sendRequest(method, url, request);
        assert.ok(response.statusCode < 500, response.body);
      }),
      { seed: 1, numRuns: RUNS_PER_FIELD * (fieldPaths.length + 1) },
    );
  });
}
