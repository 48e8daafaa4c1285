import { createToken, hashToken } from '../accounts/tokens.js';
import { hasAdministrator } from './members.js';

export async function createSetupToken(db) {
  const token = createToken();
  await db.query('INSERT INTO setup_tokens (token_hash) VALUES ($1)', [
    hashToken(token),
  ]);
  return token;
}

/** While the library has no administrator, prints a link that creates one. */
export async function printSetupLink({ config, db }, serverUrl) {
  if (await hasAdministrator(db)) {
    return;
  }
  const token = await createSetupToken(db);
  // The link bypasses the logger: LOG_LEVEL must not hide it, and JSON would
  // make it hard to copy.
  console.log(`
Open this link to create the administrator. It works once.
From another computer, replace a 127.0.0.1 in it with this machine's address.

  ${config.publicUrl ?? serverUrl}/admin/setup?token=${token}
`);
}

export async function isSetupTokenValid(db, token) {
  const { rowCount } = await db.query(
    'SELECT FROM setup_tokens WHERE token_hash = $1',
    [hashToken(token)],
  );
  return rowCount > 0 && !(await hasAdministrator(db));
}

export async function deleteSetupTokens(db) {
  await db.query('DELETE FROM setup_tokens');
}
