import * as openIdClient from 'openid-client';

const PROVIDER_TIMEOUT_SEC = 10;
const SCOPE = 'openid profile email';

function discoverProvider({ issuerUrl, clientId, clientSecret }) {
  const issuer = new URL(issuerUrl);
  return openIdClient.discovery(issuer, clientId, clientSecret, undefined, {
    timeout: PROVIDER_TIMEOUT_SEC,
    // The settings form accepts an http: issuerUrl only on loopback.
    execute:
      issuer.protocol === 'http:' ? [openIdClient.allowInsecureRequests] : [],
  });
}

/** Returns the provider's sign-in URL and the secrets that `fetchIdentity` needs. */
export async function createAuthorizationRequest(settings, state) {
  const nonce = openIdClient.randomNonce();
  const codeVerifier = openIdClient.randomPKCECodeVerifier();
  const url = openIdClient.buildAuthorizationUrl(
    await discoverProvider(settings),
    {
      redirect_uri: settings.callbackUrl,
      scope: SCOPE,
      state,
      nonce,
      code_challenge:
        await openIdClient.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    },
  );
  return { url: url.href, nonce, codeVerifier };
}

/** Redeems the provider's response, `callbackQuery`, for the verified identity. */
export async function fetchIdentity(
  settings,
  { callbackQuery, nonce, codeVerifier },
) {
  const configuration = await discoverProvider(settings);
  const tokens = await openIdClient.authorizationCodeGrant(
    configuration,
    new URL(`${settings.callbackUrl}?${new URLSearchParams(callbackQuery)}`),
    {
      expectedState: callbackQuery.state,
      expectedNonce: nonce,
      pkceCodeVerifier: codeVerifier,
    },
  );

  // Many providers leave the profile claims out of the ID token.
  const claims = tokens.claims();
  const profile = configuration.serverMetadata().userinfo_endpoint
    ? await openIdClient.fetchUserInfo(
        configuration,
        tokens.access_token,
        claims.sub,
      )
    : claims;

  return {
    issuer: claims.iss,
    subject: claims.sub,
    displayName: profile.name,
    username: profile.preferred_username,
    email: profile.email,
  };
}

/** Tells a network failure, a timeout or a 5xx response from a refusal. */
export function isProviderUnreachable(error) {
  const isNetworkFailure =
    error instanceof TypeError && error.cause !== undefined;
  const statusCode = error.status ?? error.cause?.status;
  return (
    isNetworkFailure || error.code === 'OAUTH_TIMEOUT' || statusCode >= 500
  );
}

function getFailureReason(error, fallbackReason) {
  if (isProviderUnreachable(error)) {
    return 'unreachable';
  }
  return error.code === 'OAUTH_JSON_ATTRIBUTE_COMPARISON_FAILED'
    ? 'issuerMismatch'
    : fallbackReason;
}

/**
 * Returns 'connected', 'unreachable', 'notProvider', 'issuerMismatch' or
 * 'clientRefused'. Redeeming a random code checks the client credentials with
 * no user: a provider answers invalid_grant only to an authenticated client.
 */
export async function testConnection(settings) {
  let configuration;
  try {
    configuration = await discoverProvider(settings);
    await openIdClient.genericGrantRequest(
      configuration,
      'authorization_code',
      {
        code: openIdClient.randomState(),
        code_verifier: openIdClient.randomPKCECodeVerifier(),
        redirect_uri: settings.callbackUrl,
      },
    );
    return 'notProvider';
  } catch (error) {
    return error.error === 'invalid_grant'
      ? 'connected'
      : getFailureReason(
          error,
          configuration ? 'clientRefused' : 'notProvider',
        );
  }
}
