import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSession } from '../../src/accounts/sessions.js';
import { createUser } from '../../src/accounts/users.js';
import { buildApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { closeContext, openContext } from '../../src/context.js';
import { API_PREFIX } from '../../src/http/baseUrl.js';
import { createTestDatabase } from './testDatabase.js';

/** Returns functions that inject requests below /api/v1 with `accessToken`. */
export function createApiClient(app, accessToken) {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};

  function request(method, url, options = {}) {
    return app.inject({
      ...options,
      method,
      url: url.startsWith(API_PREFIX) ? url : API_PREFIX + url,
      headers: { ...headers, ...options.headers },
    });
  }

  return {
    headers,
    request,
    get: (url, options) => request('GET', url, options),
    post: (url, body, options) => request('POST', url, { body, ...options }),
    patch: (url, body, options) => request('PATCH', url, { body, ...options }),
    delete: (url, options) => request('DELETE', url, options),
  };
}

/** Returns `{ environment, remove }`: the settings of a new, empty library. */
export async function createTestLibrary() {
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'homeroll-test-'));
  return {
    environment: {
      DATABASE_URL: database.databaseUrl,
      DATA_DIR: dataDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
    },
    async remove() {
      await database.drop();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

/**
 * Builds the real app on a new library, with signed-in users for each role.
 * It runs no job worker. `environment` overrides settings such as PUBLIC_URL.
 */
export async function createTestServer({
  environment,
  logger,
  configureApp,
} = {}) {
  const library = await createTestLibrary();
  const config = parseConfig({ ...library.environment, ...environment });
  const context = await openContext(config, logger);
  const app = buildApp(context);
  configureApp?.(app);
  await app.ready();

  async function addUser(fields = {}) {
    const { username = `user-${randomBytes(4).toString('hex')}` } = fields;
    const user = await createUser(context.db, {
      username,
      displayName: username[0].toUpperCase() + username.slice(1),
      ...fields,
    });
    const session = await createSession(context.db, user.id);
    return { ...user, session, ...createApiClient(app, session.accessToken) };
  }

  return {
    app,
    context,
    db: context.db,
    environment: library.environment,
    owner: await addUser({ username: 'owner' }),
    member: await addUser({ username: 'member' }),
    outsider: await addUser({ username: 'outsider' }),
    admin: await addUser({ username: 'admin', isAdmin: true }),
    anonymous: createApiClient(app),
    addUser,
    listen: () => app.listen({ host: config.host, port: config.port }),
    async close() {
      await app.close();
      await closeContext(context);
      await library.remove();
    },
  };
}
