import { ALBUM_DATE_COLUMNS } from '../albums/queries.js';
import { ApiError } from '../http/ApiError.js';
import { queryPhotoPage } from '../photos/paging.js';
import { PHOTO_FILE_COLUMNS } from '../photos/photoFiles.js';

const PAGE_SIZE = 120;

/** Selects only what a guest may know about the album. */
export async function getSharedAlbum(db, albumId) {
  const { rows } = await db.query(
    `SELECT id, title, place_name AS "placeName", place_lat AS "placeLat",
       place_lon AS "placeLon", photo_count AS "photoCount",
       ${ALBUM_DATE_COLUMNS}
     FROM albums WHERE id = $1`,
    [albumId],
  );
  if (rows.length === 0) {
    throw new ApiError('SHARE_LINK_GONE', `Album ${albumId} has been deleted`);
  }
  return rows[0];
}

/** Selects only what a guest may know about each photo, oldest first. */
export async function listSharedPhotos(db, albumId, cursor) {
  const { rows, nextCursor } = await queryPhotoPage(
    db,
    {
      selectSql: `SELECT id, kind, photos.taken_at, width, height,
          duration_sec AS "durationSec", thumb_hash AS "thumbHash"
        FROM album_photos JOIN photos ON photos.id = photo_id
        WHERE album_id = $1`,
      values: [albumId],
      takenAtColumn: 'album_photos.taken_at',
      idColumn: 'album_photos.photo_id',
      isNewestFirst: false,
    },
    { cursor, limit: PAGE_SIZE },
  );
  const photos = rows.map(({ taken_at: takenAt, ...fields }) => ({
    ...fields,
    takenAt,
  }));
  return { photos, nextCursor };
}

export async function getSharedPhotoFile(db, albumId, photoId) {
  const { rows } = await db.query({
    name: 'getSharedPhotoFile',
    text: `SELECT ${PHOTO_FILE_COLUMNS}
           FROM album_photos JOIN photos ON photos.id = photo_id
           WHERE album_id = $1 AND photo_id = $2`,
    values: [albumId, photoId],
  });
  if (rows.length === 0) {
    throw new ApiError('NOT_FOUND', `Photo ${photoId} is not in the album`);
  }
  return rows[0];
}
