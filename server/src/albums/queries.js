import { ApiError } from '../http/ApiError.js';
import { getRenditionUrl } from '../photos/photoFormat.js';
import { buildAlbumVisibilitySql } from './visibility.js';

/** The owner's dates if set, else the range of the photos' dates. */
export const ALBUM_DATE_COLUMNS = `
  coalesce(custom_start_date, first_photo_date) AS "startDate",
  CASE WHEN custom_start_date IS NULL THEN last_photo_date
    ELSE custom_end_date END AS "endDate"`;

const ALBUM_COLUMNS = `albums.id, title, place_name, place_lat, place_lon,
  custom_start_date, first_photo_date, ${ALBUM_DATE_COLUMNS},
  owner_id, audience, to_json(member_ids) AS member_ids, covers, photo_count,
  albums.created_at, updated_at, users.display_name AS owner_name`;

const VISIBLE_ALBUM_SQL = `SELECT ${ALBUM_COLUMNS}
  FROM albums JOIN users ON users.id = owner_id
  WHERE albums.id = $2 AND ${buildAlbumVisibilitySql('$1')}`;

/** Albums are numbered in descending order of this key. */
function buildSortKeySql(table) {
  return `(coalesce(${table}.custom_start_date, ${table}.first_photo_date,
    ${table}.created_at AT TIME ZONE 'UTC'), ${table}.id)`;
}

function formatAlbum(row) {
  return {
    id: row.id,
    title: row.title,
    placeName: row.place_name,
    placeLat: row.place_lat,
    placeLon: row.place_lon,
    startDate: row.startDate,
    endDate: row.endDate,
    hasCustomDates: row.custom_start_date !== null,
    ownerId: row.owner_id,
    ownerName: row.owner_name,
    audience: row.audience,
    memberIds: row.member_ids,
    coverPhotoIds: row.covers.map(cover => cover.id),
    covers: row.covers.map(({ id, thumbHash }) => ({
      id,
      thumbHash,
      thumbUrl: getRenditionUrl(id, 'thumbnail'),
    })),
    photoCount: row.photo_count,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}

function createNotFoundError(albumId) {
  return new ApiError('NOT_FOUND', `Album ${albumId} not found`);
}

export async function listVisibleAlbums(db, userId) {
  const { rows } = await db.query({
    name: 'listVisibleAlbums',
    text: `SELECT ${ALBUM_COLUMNS}
           FROM albums JOIN users ON users.id = owner_id
           WHERE ${buildAlbumVisibilitySql('$1')}
           ORDER BY ${buildSortKeySql('albums')} DESC`,
    values: [userId],
  });
  return rows.map((row, index) => ({ ...formatAlbum(row), number: index + 1 }));
}

async function getAlbumRow(db, statement, { userId, albumId }) {
  const { rows } = await db.query({ ...statement, values: [userId, albumId] });
  if (rows.length === 0) {
    throw createNotFoundError(albumId);
  }
  return rows[0];
}

/** Returns the album without its `number`. */
export async function getVisibleAlbum(db, userId, albumId) {
  const statement = { name: 'getVisibleAlbum', text: VISIBLE_ALBUM_SQL };
  return formatAlbum(await getAlbumRow(db, statement, { userId, albumId }));
}

/** Like getVisibleAlbum, but also reads every album to compute `number`. */
export async function getNumberedAlbum(db, userId, albumId) {
  const statement = {
    name: 'getNumberedAlbum',
    text: `SELECT target.*, (
             SELECT count(*) FROM albums
             WHERE ${buildAlbumVisibilitySql('$1')}
               AND ${buildSortKeySql('albums')} >= ${buildSortKeySql('target')}
           ) AS number
           FROM (${VISIBLE_ALBUM_SQL}) AS target`,
  };
  const row = await getAlbumRow(db, statement, { userId, albumId });
  return { ...formatAlbum(row), number: row.number };
}

export async function isAlbumVisible(db, userId, albumId) {
  const { rowCount } = await db.query({
    name: 'isAlbumVisible',
    text: `SELECT FROM albums
           WHERE id = $2 AND ${buildAlbumVisibilitySql('$1')}`,
    values: [userId, albumId],
  });
  return rowCount > 0;
}

export async function assertAlbumVisible(db, userId, albumId) {
  if (!(await isAlbumVisible(db, userId, albumId))) {
    throw createNotFoundError(albumId);
  }
}

export function assertAlbumOwner(album, userId) {
  if (album.ownerId !== userId) {
    throw new ApiError(
      'FORBIDDEN',
      `Only the owner of album ${album.id} may do this`,
    );
  }
}
