import { networkInterfaces } from 'node:os';
import { MEMBERS, TEST_PASSWORD } from './demo/members.js';
import { FAULT_PAGE_PATH } from './server/faultRoutes.js';

/** Returns the address at which clients reach a server bound to `host`. */
export function getAdvertisedHost(host) {
  if (host !== '0.0.0.0') {
    return host;
  }
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return networkAddress?.address ?? '127.0.0.1';
}

export function printBanner({ serverUrl, ports }) {
  const usernames = MEMBERS.map(({ username, isAdmin }) =>
    isAdmin ? `${username} (administrator)` : username,
  );
  const reverseCommand = `for port in ${ports.server} ${ports.sso} ${ports.metro}; do adb reverse tcp:$port tcp:$port; done`;
  console.log(`
Homeroll is running. Ctrl-C stops it.

  App preview      http://127.0.0.1:${ports.preview}
  Server address   ${serverUrl}   (enter this on the Connect screen)
  Administration   ${serverUrl}/admin
  Fault switches   ${serverUrl}${FAULT_PAGE_PATH}
  Metro            http://127.0.0.1:${ports.metro}

  Usernames        ${usernames.join(', ')}
  Password         ${TEST_PASSWORD}

From a phone (install the app with npm run ios or npm run android):
  iOS simulator    Enter the server address above.
  Android by USB   ${reverseCommand}
  Over Wi-Fi       Start with HOST=0.0.0.0 npm run dev, and enter the address that it prints.
`);
}
