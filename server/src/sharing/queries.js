import { randomBytes } from 'node:crypto';
import { v7 as createUuid } from 'uuid';
import { hashPassword } from '../accounts/passwords.js';
import { ApiError } from '../http/ApiError.js';

const TOKEN_BYTES = 16;

const SHARE_LINK_COLUMNS = `share_links.id, token, album_id AS "albumId",
  expires_at AS "expiresAt", is_revoked AS revoked,
  share_links.created_at AS "createdAt"`;

const IS_ACTIVE_SQL =
  'NOT is_revoked AND expires_at > now() AND album_id IS NOT NULL';

export async function createShareLink(db, albumId, { password, expiresAt }) {
  // Hexadecimal, because messaging apps cut a trailing - or _ off an address.
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const { rows } = await db.query(
    `INSERT INTO share_links
       (id, token, album_id, creator_id, password_hash, expires_at)
     SELECT $1, $2, id, owner_id, $4, $5 FROM albums WHERE id = $3 FOR KEY SHARE
     RETURNING ${SHARE_LINK_COLUMNS}`,
    [
      createUuid(),
      token,
      albumId,
      await hashPassword(password),
      new Date(expiresAt),
    ],
  );
  if (rows.length === 0) {
    throw new ApiError('NOT_FOUND', `Album ${albumId} has been deleted`);
  }
  return rows[0];
}

export async function listActiveShareLinks(db, albumId) {
  const { rows } = await db.query(
    `SELECT ${SHARE_LINK_COLUMNS} FROM share_links
     WHERE album_id = $1 AND ${IS_ACTIVE_SQL}
     ORDER BY created_at DESC, id DESC`,
    [albumId],
  );
  return rows;
}

/** Revokes a link of `userId`. Other members cannot list it, so they get 404. */
export async function revokeShareLink(db, userId, shareLinkId) {
  const { rowCount } = await db.query(
    'UPDATE share_links SET is_revoked = true WHERE id = $1 AND creator_id = $2',
    [shareLinkId, userId],
  );
  if (rowCount === 0) {
    throw new ApiError('NOT_FOUND', `Share link ${shareLinkId} not found`);
  }
}

/** Returns the link with its `passwordHash`, or throws NOT_FOUND or SHARE_LINK_GONE. */
export async function getActiveShareLink(db, token) {
  const { rows } = await db.query({
    name: 'getActiveShareLink',
    text: `SELECT ${SHARE_LINK_COLUMNS},
             share_links.password_hash AS "passwordHash",
             ${IS_ACTIVE_SQL} AND users.is_active AS "isActive"
           FROM share_links JOIN users ON users.id = creator_id
           WHERE token = $1`,
    values: [token],
  });
  if (rows.length === 0) {
    throw new ApiError('NOT_FOUND', 'No share link has this token');
  }
  if (!rows[0].isActive) {
    throw new ApiError('SHARE_LINK_GONE', 'The link is revoked or expired');
  }
  return rows[0];
}
