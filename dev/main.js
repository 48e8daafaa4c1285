import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { waitForShutdownSignal } from '../server/src/lifecycle.js';
import { getAdvertisedHost, printBanner } from './banner.js';
import { prepareDevLibrary } from './devLibrary.js';
import { createLibraryConfig } from './library.js';
import { startMetro } from './metro.js';
import { VITE_CONFIG_PATH } from './paths.js';
import { getPortSetting } from './ports.js';
import { runCommand } from './runCommand.js';
import { enableSso } from './server/enableSso.js';
import { startDevServer } from './server/startDevServer.js';

async function getPorts() {
  return {
    server: await getPortSetting('PORT', 8420),
    sso: await getPortSetting('SSO_PORT', 8421),
    metro: await getPortSetting('METRO_PORT', 8081),
    preview: await getPortSetting('PREVIEW_PORT', 5173),
  };
}

async function startPreview(port) {
  const preview = await createServer({
    configFile: VITE_CONFIG_PATH,
    server: { host: '127.0.0.1', port, strictPort: true },
  });
  return preview.listen();
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const ports = await getPorts();
  // The test logins are public, so the default is not the server's 0.0.0.0.
  const host = process.env.HOST || '127.0.0.1';
  const serverUrl = `http://${getAdvertisedHost(host)}:${ports.server}`;

  const library = await prepareDevLibrary({ shouldReset: values.reset });
  const server = await startDevServer(
    createLibraryConfig(library, {
      HOST: host,
      PORT: ports.server,
      PUBLIC_URL: serverUrl,
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    }),
  );
  const provider = await enableSso(server.context, ports.sso);
  const preview = await startPreview(ports.preview);
  const metro = await startMetro({ host, port: ports.metro });
  printBanner({ serverUrl, ports });

  await waitForShutdownSignal();
  await Promise.all(
    [metro, preview, provider, server].map(service => service.close()),
  );
});
