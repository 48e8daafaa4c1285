import { MAX as MAX_UUID } from 'uuid';
import { queryPhotoPage } from '../photos/paging.js';
import { buildPhotoColumnsSql } from '../photos/photoFormat.js';
import { buildSearchCondition } from './conditions.js';

const SELECT_SQL = `SELECT ${buildPhotoColumnsSql('$1')}`;
const START_POSITION = { takenAt: 'infinity', id: MAX_UUID };

// Only a place, a camera and "no album" each have an index in time order.
function shouldSelectByDay({ q, person, place, camera, hasAlbum }) {
  return hasAlbum !== false && Boolean(q || person || (place && camera));
}

// IS TRUE makes its operand a filter, so that only the day's bounds select index
// entries. PostgreSQL could otherwise read, again for each day, all of a word's
// GIN entries or all B-tree entries between the cursor and that day.
async function listDatedRowsByDay(db, query, { after, limit }) {
  const { photoSql, daySql, values } = query;
  const { takenAt, id } = after ?? START_POSITION;
  const takenAtSql = `$${values.length + 1}::timestamp`;
  const idSql = `$${values.length + 2}`;
  const limitSql = `$${values.length + 3}`;
  const { rows } = await db.query(
    `${SELECT_SQL}
     FROM (
       SELECT day FROM photo_days WHERE day <= ${takenAtSql} AND ${daySql}
     ) AS days, LATERAL (
       SELECT * FROM photos
       WHERE taken_at >= day AND taken_at < day + 1
         AND taken_at <= ${takenAtSql}
         AND ((taken_at, id) < (${takenAtSql}, ${idSql}) AND ${photoSql}) IS TRUE
       ORDER BY taken_at DESC, id DESC LIMIT ${limitSql}
     ) AS photos
     ORDER BY day DESC, photos.taken_at DESC, photos.id DESC LIMIT ${limitSql}`,
    [...values, takenAt, id, limit],
  );
  return rows;
}

/** Returns `{ rows, nextCursor }`: one page of the matches, newest first. */
export function queryMatchPage(db, search, { cursor, limit }) {
  const condition = buildSearchCondition(search);
  return queryPhotoPage(
    db,
    {
      ...condition,
      selectSql: `${SELECT_SQL} FROM photos WHERE ${condition.photoSql}`,
      takenAtColumn: 'photos.taken_at',
      idColumn: 'photos.id',
      isNewestFirst: true,
      listDatedRows: shouldSelectByDay(search.filters)
        ? listDatedRowsByDay
        : undefined,
    },
    { cursor, limit },
  );
}
