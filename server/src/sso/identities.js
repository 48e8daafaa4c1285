import { MAX_DISPLAY_NAME_LENGTH } from '@homeroll/common/limits';
import { createLineSchema } from '@homeroll/common/schemas/fields';
import { v7 as createUuid } from 'uuid';
import { ApiError } from '../http/ApiError.js';

// Anyone with an account at a public provider can add a pending identity.
const MAX_PENDING_IDENTITIES = 50;
const MAX_EMAIL_LENGTH = 254;

// A missing or malformed profile claim must not fail the sign-in.
const nameClaimSchema = createLineSchema({
  maxLength: MAX_DISPLAY_NAME_LENGTH,
}).catch(null);
const emailClaimSchema = createLineSchema({
  maxLength: MAX_EMAIL_LENGTH,
}).catch(null);

const IDENTITY_COLUMNS = `identities.id, issuer, subject, status, email,
  identities.display_name AS "displayName", identities.username,
  coalesce(identities.display_name, identities.username, email, subject) AS label,
  identities.created_at AS "createdAt"`;

/** Adds an unknown identity as pending, or updates its claims. Returns its id. */
export async function recordIdentity(db, identity) {
  const { rows } = await db.query(
    `INSERT INTO sso_identities
       (id, issuer, subject, status, display_name, username, email)
     VALUES ($1, $2, $3, 'pending', $4, $5, $6)
     ON CONFLICT (issuer, subject)
       DO UPDATE SET display_name = $4, username = $5, email = $6
     RETURNING id`,
    [
      createUuid(),
      identity.issuer,
      identity.subject,
      nameClaimSchema.parse(identity.displayName),
      nameClaimSchema.parse(identity.username),
      emailClaimSchema.parse(identity.email),
    ],
  );
  await db.query(
    `DELETE FROM sso_identities WHERE status = 'pending' AND id IN (
       SELECT id FROM sso_identities WHERE status = 'pending'
       ORDER BY created_at DESC OFFSET $1
     )`,
    [MAX_PENDING_IDENTITIES],
  );
  return rows[0].id;
}

/** Returns the id of the member that the identity signs in as, or throws 403. */
export async function getIdentityUserId(db, identityId) {
  const { rows } = await db.query(
    `SELECT status, users.id AS "userId"
     FROM sso_identities AS identities
     LEFT JOIN users ON users.id = user_id AND is_active
     WHERE identities.id = $1`,
    [identityId],
  );
  const { status, userId } = rows[0] ?? {};
  if (status === 'pending') {
    throw new ApiError(
      'SSO_APPROVAL_PENDING',
      'No administrator has approved this identity yet',
    );
  }
  if (!userId) {
    throw new ApiError(
      'SSO_ACCESS_DENIED',
      'The identity is rejected or its user is deactivated',
    );
  }
  return userId;
}

export async function listIdentities(db) {
  const { rows } = await db.query(
    `SELECT ${IDENTITY_COLUMNS}, users.display_name AS "memberName"
     FROM sso_identities AS identities LEFT JOIN users ON users.id = user_id
     ORDER BY status, identities.created_at`,
  );
  return rows;
}

export async function countPendingIdentities(db) {
  const { rows } = await db.query(
    "SELECT count(*) FROM sso_identities WHERE status = 'pending'",
  );
  return rows[0].count;
}

/** In a transaction, the row stays locked, so two reviews cannot both succeed. */
export async function getPendingIdentity(db, identityId) {
  const { rows } = await db.query(
    `SELECT ${IDENTITY_COLUMNS} FROM sso_identities AS identities
     WHERE id = $1 AND status = 'pending' FOR UPDATE`,
    [identityId],
  );
  if (rows.length === 0) {
    throw new ApiError('NOT_FOUND', `No pending identity has id ${identityId}`);
  }
  return rows[0];
}

export async function linkIdentity(db, { issuer, subject, userId }) {
  await db.query(
    `INSERT INTO sso_identities (id, issuer, subject, status, user_id)
     VALUES ($1, $2, $3, 'linked', $4)
     ON CONFLICT (issuer, subject) DO UPDATE SET status = 'linked', user_id = $4`,
    [createUuid(), issuer, subject, userId],
  );
}

export async function rejectIdentity(db, identityId) {
  await db.query(
    "UPDATE sso_identities SET status = 'rejected' WHERE id = $1",
    [identityId],
  );
}

/** Also ends the linked member's app sessions: the link may have been a mistake. */
export async function deleteIdentity(db, identityId) {
  await db.query(
    `WITH deleted AS (DELETE FROM sso_identities WHERE id = $1 RETURNING user_id)
     DELETE FROM sessions WHERE user_id IN (SELECT user_id FROM deleted)`,
    [identityId],
  );
}
