import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';
import { TEST_IDENTITIES } from './identities.js';
import { LOGIN_PAGE } from './loginPage.js';
import { MemoryAdapter } from './MemoryAdapter.js';

const CLIENT_ID = 'homeroll';
const CLIENT_SECRET = 'homeroll-development-secret';
const ARTIFACT_LIFETIME_SEC = 600;

function createProvider(issuerUrl, redirectUri) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  return new Provider(issuerUrl, {
    adapter: MemoryAdapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: CLIENT_SECRET,
        redirect_uris: [redirectUri],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { profile: ['name', 'preferred_username'], email: ['email'] },
    cookies: { keys: [randomUUID()] },
    features: {
      devInteractions: { enabled: false },
      rpInitiatedLogout: { enabled: false },
    },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: {
      AccessToken: ARTIFACT_LIFETIME_SEC,
      Grant: ARTIFACT_LIFETIME_SEC,
      IdToken: ARTIFACT_LIFETIME_SEC,
      Interaction: ARTIFACT_LIFETIME_SEC,
      Session: ARTIFACT_LIFETIME_SEC,
    },
    clientBasedCORS: () => false,
    findAccount: (_, accountId) => ({
      accountId,
      claims: () => TEST_IDENTITIES.find(({ sub }) => sub === accountId),
    }),
    renderError: (koaContext, error) => {
      koaContext.body = error;
    },
  });
}

async function getInteractionResult(provider, request) {
  const accountId = new URLSearchParams(await text(request)).get('subject');
  if (!accountId) {
    return { error: 'access_denied' };
  }

  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid profile email');
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

function addLoginPage(provider) {
  provider.use(async (koaContext, next) => {
    const { method, path, req, res } = koaContext;
    if (!path.startsWith('/interaction/')) {
      await next();
    } else if (method === 'GET') {
      koaContext.body = LOGIN_PAGE;
    } else {
      const result = await getInteractionResult(provider, req);
      koaContext.status = 303;
      koaContext.redirect(await provider.interactionResult(req, res, result));
    }
  });
}

/** Starts an OpenID provider on loopback with one client, for `redirectUri`. */
export async function startOpenIdProvider({ port = 0, redirectUri }) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');

  const issuerUrl = `http://127.0.0.1:${server.address().port}`;
  const provider = createProvider(issuerUrl, redirectUri);
  addLoginPage(provider);
  server.on('request', provider.callback());

  return {
    issuerUrl,
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
