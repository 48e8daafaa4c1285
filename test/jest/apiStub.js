import { FakeXMLHttpRequest } from '../fakes/XMLHttpRequest';
import { addCleanup } from './cleanup';
import { createDeferred } from './deferred';
import { SERVER, USER } from './fixtures';

const { baseUrl, ...SERVER_INFO } = SERVER;

const DEFAULT_ROUTES = {
  'GET /info': { service: 'homeroll', ...SERVER_INFO },
  'GET /me': {
    ...USER,
    tileUrlTemplate: '/api/v1/tiles/token/light/{z}/{x}/{y}.png',
    darkTileUrlTemplate: '/api/v1/tiles/token/dark/{z}/{x}/{y}.png',
    tileMaxZoom: 12,
    tileAttribution: 'Natural Earth',
  },
  'GET /events': { events: [], cursor: '0' },
  'POST /auth/logout': null,
};

let activeStub = null;

export function createErrorResponse(status, code) {
  return Response.json({ error: { code, message: code } }, { status });
}

/**
 * Answers the current test's requests from `routes`, keyed as
 * 'GET /albums/:id'. A value is a JSON body, null for 204, or a function of
 * `{ url, params, query, body, headers }` that returns either or a Response.
 * Later calls add or replace routes.
 */
export function stubApi(routes) {
  activeStub ??= installStub();
  activeStub.addRoutes(routes);
  return activeStub;
}

function installStub() {
  const routes = { ...DEFAULT_ROUTES };
  const requests = [];
  let isReachable = true;

  async function handleRequest(request) {
    const url = new URL(request.url);
    const path = url.pathname.replace(/^.*?\/api\/v1/, '');
    const { route, params } = findRoute(routes, `${request.method} ${path}`);
    const details = {
      url: request.url,
      route,
      params,
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(request.headers),
      body: await readBody(request),
    };
    requests.push(details);

    if (!isReachable) {
      throw new TypeError('Network request failed');
    }
    if (!route) {
      console.error(`stubApi has no route for ${request.method} ${path}`);
      return createErrorResponse(404, 'NOT_FOUND');
    }
    const handler = routes[route];
    return toResponse(
      typeof handler === 'function' ? await handler(details) : handler,
    );
  }

  const originalGlobals = {
    fetch: global.fetch,
    XMLHttpRequest: global.XMLHttpRequest,
  };
  // Answers the requests that outlive the test, which ends their timeouts.
  const finalResponse = createDeferred();
  global.fetch = (input, options) =>
    Promise.race([
      handleRequest(new Request(input, options)),
      finalResponse.promise,
    ]);
  global.XMLHttpRequest = FakeXMLHttpRequest;
  addCleanup(() => {
    finalResponse.resolve(Response.error());
    Object.assign(global, originalGlobals);
    activeStub = null;
  });

  return {
    addRoutes: addedRoutes => Object.assign(routes, addedRoutes),
    /** Without `route`, returns every request. */
    getRequests: route =>
      requests.filter(request => !route || request.route === route),
    setReachable: value => {
      isReachable = value;
    },
  };
}

function findRoute(routes, methodAndPath) {
  for (const route of Object.keys(routes)) {
    const pattern = route.replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = methodAndPath.match(`^${pattern}$`);
    if (match) {
      return { route, params: { ...match.groups } };
    }
  }
  return {};
}

async function readBody(request) {
  if (!request.body) {
    return undefined;
  }
  return request.headers.get('content-type') === 'application/json'
    ? JSON.parse(await request.text())
    : Buffer.from(await request.arrayBuffer());
}

function toResponse(result) {
  if (result instanceof Response) {
    return result;
  }
  return result ? Response.json(result) : new Response(null, { status: 204 });
}
