import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const ADMIN_PASSWORD = 'correct horse battery';

/** Returns functions that inject requests for pages and keep their cookies. */
export function createPageClient(app) {
  const cookies = {};

  async function request(options) {
    const response = await app.inject({ ...options, cookies });
    for (const { name, value } of response.cookies) {
      cookies[name] = value;
    }
    return response;
  }

  function get(url) {
    return request({ url });
  }

  function post(url, fields) {
    return request({
      method: 'POST',
      url,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(fields).toString(),
    });
  }

  async function getCsrfToken() {
    const sitePage = await get('/admin/site');
    const page =
      sitePage.statusCode === 200 ? sitePage : await get('/admin/sign-in');
    return /name="csrfToken" value="([^"]+)"/.exec(page.body)[1];
  }

  /** Posts an administration form with this client's CSRF token. */
  async function submit(url, fields) {
    return post(url, { csrfToken: await getCsrfToken(), ...fields });
  }

  return { cookies, get, getCsrfToken, post, submit };
}

/** Adds an administrator and returns a page client that is signed in as `user`. */
export async function signInAsAdministrator(server) {
  const credentials = {
    username: `admin-${randomUUID()}`,
    password: ADMIN_PASSWORD,
  };
  const user = await server.addUser({ ...credentials, isAdmin: true });
  const client = createPageClient(server.app);
  const response = await client.submit('/admin/sign-in', credentials);
  assert.equal(response.statusCode, 303);
  return { ...client, user };
}

/** Returns the path that `response` redirects to, as a browser resolves it. */
export function getRedirectPath(response) {
  return new URL(
    response.headers.location,
    `http://localhost${response.raw.req.url}`,
  ).pathname;
}
