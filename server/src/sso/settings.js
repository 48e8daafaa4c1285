import { API_PREFIX } from '../http/baseUrl.js';

/** Returns null until an administrator has saved the settings. */
export async function getSsoSettings(db) {
  const { rows } = await db.query(
    `SELECT is_enabled AS "isEnabled", issuer_url AS "issuerUrl",
            client_id AS "clientId", client_secret AS "clientSecret"
     FROM sso_settings`,
  );
  return rows[0] ?? null;
}

export async function saveSsoSettings(
  db,
  { isEnabled, issuerUrl, clientId, clientSecret },
) {
  await db.query(
    `INSERT INTO sso_settings (is_enabled, issuer_url, client_id, client_secret)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (is_only_row) DO UPDATE
     SET is_enabled = $1, issuer_url = $2, client_id = $3, client_secret = $4`,
    [isEnabled, issuerUrl, clientId, clientSecret],
  );
}

/** Returns the redirect URI to register at the provider, or null without PUBLIC_URL. */
export function getCallbackUrl({ publicUrl }) {
  return publicUrl ? `${publicUrl}${API_PREFIX}/auth/sso/callback` : null;
}

/** Returns the settings with `callbackUrl`, or null while SSO is unavailable. */
export async function getEnabledSsoSettings({ config, db }) {
  const callbackUrl = getCallbackUrl(config);
  const settings = callbackUrl && (await getSsoSettings(db));
  return settings?.isEnabled ? { ...settings, callbackUrl } : null;
}

export async function isSsoEnabled(context) {
  return (await getEnabledSsoSettings(context)) !== null;
}
