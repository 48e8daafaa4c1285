import { queryPhotoPage } from '../photos/paging.js';
import { buildPhotoColumnsSql, formatPhoto } from '../photos/photoFormat.js';

/**
 * Adds those of `photoIds` that the album lacks, and returns their count. The
 * caller checks that `actorId` can see the album.
 */
export async function addPhotosToAlbum(
  client,
  { albumId, photoIds, actorId, shouldWriteEvent = true },
) {
  const { rows } = await client.query({
    name: 'addPhotosToAlbum',
    text: `WITH added AS (
             INSERT INTO album_photos (album_id, photo_id, taken_at)
             SELECT $1, id, taken_at FROM photos WHERE id = ANY ($2)
             ON CONFLICT DO NOTHING
             RETURNING album_id, photo_id
           ), written_events AS (
             INSERT INTO events (album_id, photo_id, actor_id)
             SELECT album_id, photo_id, $3 FROM added WHERE $4
           )
           SELECT count(*) FROM added`,
    values: [albumId, photoIds, actorId, shouldWriteEvent],
  });
  return rows[0].count;
}

export async function removePhotoFromAlbum(client, albumId, photoId) {
  await client.query(
    'DELETE FROM album_photos WHERE album_id = $1 AND photo_id = $2',
    [albumId, photoId],
  );
}

/**
 * Returns `{ photos, nextCursor }`, oldest first. The caller checks access to
 * the album; `userId` only selects each photo's `albumIds`, and may be null.
 */
export async function listAlbumPhotos(db, { userId, albumId, cursor, limit }) {
  const { rows, nextCursor } = await queryPhotoPage(
    db,
    {
      selectSql: `SELECT ${buildPhotoColumnsSql('$1')}
        FROM album_photos JOIN photos ON photos.id = photo_id
        WHERE album_id = $2`,
      values: [userId, albumId],
      takenAtColumn: 'album_photos.taken_at',
      idColumn: 'album_photos.photo_id',
      isNewestFirst: false,
    },
    { cursor, limit },
  );
  return { photos: rows.map(formatPhoto), nextCursor };
}
