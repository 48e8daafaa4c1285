import { buildAlbumVisibilitySql } from '../albums/visibility.js';

/**
 * Returns `{ events, cursor }`: for each visible album, how many photos other
 * users added after `cursor`. Without `cursor`, there are no events.
 */
export async function listEventsSince(db, userId, cursor) {
  // One statement reads the events and the new cursor from the same snapshot.
  const { rows } = await db.query(
    `SELECT (SELECT coalesce(max(id), 0)::text FROM events) AS cursor,
       coalesce(json_agg(
         json_build_object(
           'albumId', albums.id, 'albumTitle', title, 'photoCount', added_count
         ) ORDER BY last_event_id
       ), '[]') AS events
     FROM (
       SELECT album_id, count(*) AS added_count, max(id) AS last_event_id
       FROM events WHERE id > $2 AND actor_id <> $1 GROUP BY album_id
     ) AS additions
     JOIN albums ON albums.id = album_id AND ${buildAlbumVisibilitySql('$1')}`,
    [userId, cursor],
  );
  return rows[0];
}
