import { buildAlbumVisibilitySql } from '../../albums/visibility.js';

/** Finds the album `sourceAlbumId`, or an import of it, that `userId` can see. */
export async function findExportedAlbumId(db, userId, sourceAlbumId) {
  const { rows } = await db.query(
    `SELECT id FROM albums LEFT JOIN imported_albums ON album_id = id
     WHERE $2 IN (id, source_album_id) AND ${buildAlbumVisibilitySql('$1')}
     ORDER BY owner_id = $1 DESC, id LIMIT 1`,
    [userId, sourceAlbumId],
  );
  return rows[0]?.id ?? null;
}

/**
 * Finds the album that an earlier import made from a directory of this title
 * with mostly the same photos. The directory's path does not identify it: disks
 * move, and every memory card has the same path.
 */
export async function findDirectoryAlbumId(
  db,
  { userId, title, photoIds, excludedIds },
) {
  const { rows } = await db.query(
    `SELECT id FROM imported_albums
     JOIN albums ON id = imported_albums.album_id
     JOIN album_photos ON album_photos.album_id = id
     WHERE owner_id = $1 AND source_title = $2
       AND photo_id = ANY ($3) AND id <> ALL ($4)
     GROUP BY id
     HAVING 2 * count(*) > least(photo_count, cardinality($3))
     ORDER BY count(*) DESC, photo_count, id LIMIT 1`,
    [userId, title, photoIds, excludedIds],
  );
  return rows[0]?.id ?? null;
}

export async function recordAlbumSource(client, albumId, { title, exported }) {
  await client.query('INSERT INTO imported_albums VALUES ($1, $2, $3)', [
    albumId,
    exported ? null : title,
    exported?.id,
  ]);
}

/** An undated album sorts by this time. */
export async function setAlbumCreationTime(client, albumId, createdAt) {
  await client.query('UPDATE albums SET created_at = $2 WHERE id = $1', [
    albumId,
    createdAt,
  ]);
}

/** Returns a Set of hexadecimal checksums, empty if `albumId` is null. */
export async function listAlbumChecksums(db, albumId) {
  const { rows } = await db.query(
    `SELECT encode(sha256, 'hex') AS checksum
     FROM album_photos JOIN photos ON id = photo_id WHERE album_id = $1`,
    [albumId],
  );
  return new Set(rows.map(row => row.checksum));
}

/** Returns the country with most of the album's photos, or null. */
export async function findMainCountry(db, albumId) {
  const { rows } = await db.query(
    `SELECT mode() WITHIN GROUP (ORDER BY country) AS country
     FROM album_photos JOIN photos ON id = photo_id WHERE album_id = $1`,
    [albumId],
  );
  return rows[0].country;
}

/** Returns the ids of those `{ id, username }` of an export who are members here. */
export async function findExportedUserIds(db, libraryId, users) {
  // In the exporting library, a username may since have passed to someone else.
  const { rows } = await db.query(
    `SELECT id FROM users, settings
     WHERE CASE WHEN library_id = $1 THEN id = ANY ($2) ELSE username = ANY ($3) END
     ORDER BY username`,
    [libraryId, users.map(user => user.id), users.map(user => user.username)],
  );
  return rows.map(row => row.id);
}
