import {
  buildAlbumVisibilitySql,
  buildNoVisibleAlbumSql,
} from '../../albums/visibility.js';
import { getJourney } from '../../geo/journeys.js';
import { PHOTO_FILE_COLUMNS } from '../../photos/photoFiles.js';
import { formatPreciseTakenAt } from '../../photos/takenAt.js';

const USER_JSON_SQL = "json_build_object('id', users.id, 'username', username)";

async function listPhotos(db, conditionSql, value) {
  const { rows } = await db.query(
    `SELECT ${PHOTO_FILE_COLUMNS}, taken_at, utc_offset_minutes, lat, lon, people
     FROM photos WHERE ${conditionSql} ORDER BY taken_at, id`,
    [value],
  );
  return rows.map(
    ({ taken_at: time, utc_offset_minutes: offset, ...photo }) => ({
      ...photo,
      takenAt: formatPreciseTakenAt(time, offset),
    }),
  );
}

export function listPhotosOfAlbum(db, albumId) {
  return listPhotos(db, 'album_ids @> ARRAY[$1::uuid]', albumId);
}

export function listPhotosInNoAlbum(db, userId) {
  return listPhotos(db, buildNoVisibleAlbumSql('$1'), userId);
}

/** Returns the albums that `userId` can see, with only what their owners set. */
export async function listAlbumsToExport(db, userId) {
  const { rows } = await db.query(
    `SELECT id, created_at AS "createdAt", audience, photo_count AS "photoCount",
       chosen_cover_ids AS "coverIds",
       json_build_object(
         'title', title, 'placeName', place_name,
         'placeLat', place_lat, 'placeLon', place_lon,
         'startDate', custom_start_date, 'endDate', custom_end_date
       ) AS details,
       (SELECT ${USER_JSON_SQL} FROM users WHERE users.id = owner_id) AS owner,
       to_json(ARRAY(
         SELECT ${USER_JSON_SQL} FROM users
         WHERE users.id = ANY (member_ids) ORDER BY username
       )) AS members
     FROM albums WHERE ${buildAlbumVisibilitySql('$1')} ORDER BY created_at, id`,
    [userId],
  );
  return rows;
}

/** Returns the journey in the form that createAlbum takes. */
export async function getJourneyInput(db, albumId) {
  const { stops, legs } = await getJourney(db, albumId);
  return {
    stops: stops.map(({ name, country, lat, lon }) => ({
      name,
      country,
      lat,
      lon,
    })),
    legModes: legs.map(leg => leg.mode),
  };
}
