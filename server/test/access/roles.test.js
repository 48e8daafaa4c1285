import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { API_PREFIX } from '../../src/http/baseUrl.js';
import { getRedirectPath } from '../support/pageClient.js';
import { createTestServer } from '../support/testServer.js';
import { API_RULES } from './apiRules.js';
import { createLibrary } from './library.js';
import { ROLES, SIGN_IN_REDIRECT } from './outcomes.js';
import { PAGE_RULES } from './pageRules.js';

const registeredRoutes = new Set();
const server = await createTestServer({
  configureApp: app =>
    app.addHook('onRoute', ({ method, url }) => {
      for (const methodName of [method].flat()) {
        registeredRoutes.add(`${methodName} ${url}`);
      }
    }),
});
after(() => server.close());
const library = await createLibrary(server);

/** Returns `rule`, and its copy for the HEAD route that a GET route has. */
function addHeadRule(rule) {
  const [route, ...fields] = rule;
  const headRoute = route.replace(/^GET/, 'HEAD');
  return headRoute !== route && registeredRoutes.has(headRoute)
    ? [rule, [headRoute, ...fields]]
    : [rule];
}

const rules = [
  ...API_RULES.map(([route, ...fields]) => [
    route.replace(' ', ` ${API_PREFIX}`),
    ...fields,
  ]),
  ...PAGE_RULES,
].flatMap(addHeadRule);

function encodeForm({ csrfToken }, form) {
  return {
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ csrfToken, ...form }).toString(),
  };
}

async function getOutcome(role, route, buildRequest) {
  const [method, pattern] = route.split(' ');
  const credentials = await library.createCredentials(role);
  const request = (await buildRequest?.({ ...library, ...credentials })) ?? {};
  const isForm = method === 'POST' && !pattern.startsWith(API_PREFIX);
  const { body, headers } = isForm
    ? encodeForm(credentials, request.form)
    : request;

  const response = await server.app.inject({
    method,
    url: pattern.replace(/:(\w+)/g, (_, name) => request[name]),
    query: request.query,
    headers: { ...credentials.headers, ...headers },
    cookies: credentials.cookies,
    body,
  });
  const isSignInRedirect =
    response.statusCode === 303 &&
    getRedirectPath(response) === '/admin/sign-in';
  return isSignInRedirect ? SIGN_IN_REDIRECT : response.statusCode;
}

test('the table has a rule for every route of the server', () => {
  assert.deepEqual(new Set(rules.map(([route]) => route)), registeredRoutes);
});

for (const [route, expectedOutcomes, buildRequest] of rules) {
  test(`${route} answers each role as the table says`, async () => {
    const outcomes = {};
    for (const role of ROLES) {
      outcomes[role] = await getOutcome(role, route, buildRequest);
    }

    assert.deepEqual(outcomes, expectedOutcomes);
  });
}
