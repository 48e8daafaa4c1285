// Keyboards differ in whether they compose accented letters.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

/** Returns an Argon2id hash in PHC format. */
export async function hashPassword(password) {
  const { hash } = await import('@node-rs/argon2');
  return hash(normalizePassword(password));
}

/**
 * Returns false when `passwordHash` is null or undefined, after the same work
 * as a comparison, so that timing does not reveal which usernames exist.
 */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  const { verify } = await import('@node-rs/argon2');
  return verify(passwordHash, normalizePassword(password));
}
