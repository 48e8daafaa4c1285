import { once } from 'node:events';
import { createServer } from 'node:net';
import { startOpenIdProvider } from '../../../dev/openIdProvider/startOpenIdProvider.js';
import { getCallbackUrl, saveSsoSettings } from '../../src/sso/settings.js';
import { createTestServer } from './testServer.js';

/** Starts a test server at a PUBLIC_URL with a path prefix, and its provider. */
export async function createSsoServer() {
  const server = await createTestServer({
    environment: { PUBLIC_URL: 'https://family.test/photos' },
  });
  const { close: closeProvider, ...providerSettings } =
    await startOpenIdProvider({
      redirectUri: getCallbackUrl(server.context.config),
    });

  function saveSettings(changes) {
    return saveSsoSettings(server.db, {
      ...providerSettings,
      isEnabled: true,
      ...changes,
    });
  }

  return {
    ...server,
    providerSettings,
    saveSettings,
    async reset() {
      await saveSettings();
      await server.db.query(
        'DELETE FROM sso_identities; DELETE FROM throttles',
      );
    },
    close: () => Promise.all([server.close(), closeProvider()]),
  };
}

/** Returns the URL of a loopback server that drops every connection during the test `t`. */
export async function startUnreachableProvider(t) {
  const server = createServer(socket =>
    socket.once('data', () => socket.destroy()),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}
