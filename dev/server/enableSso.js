import { getUserByUsername } from '../../server/src/accounts/users.js';
import { linkIdentity } from '../../server/src/sso/identities.js';
import {
  getCallbackUrl,
  saveSsoSettings,
} from '../../server/src/sso/settings.js';
import { startOpenIdProvider } from '../openIdProvider/startOpenIdProvider.js';

// The provider's other identity has no account, so it needs approval.
const LINKED_USERNAMES = ['mum', 'dad'];

/** Starts the local OpenID provider, points the server at it and returns it. */
export async function enableSso({ config, db }, port) {
  const provider = await startOpenIdProvider({
    port,
    redirectUri: getCallbackUrl(config),
  });
  const { issuerUrl, clientId, clientSecret } = provider;
  await saveSsoSettings(db, {
    isEnabled: true,
    issuerUrl,
    clientId,
    clientSecret,
  });
  for (const username of LINKED_USERNAMES) {
    const user = await getUserByUsername(db, username);
    await linkIdentity(db, {
      issuer: issuerUrl,
      subject: username,
      userId: user.id,
    });
  }
  return provider;
}
