import { queryPhotoPage } from '../photos/paging.js';
import { buildPhotoColumnsSql } from '../photos/photoFormat.js';
import { buildSearchCondition } from './conditions.js';

const SELECT_SQL = `SELECT ${buildPhotoColumnsSql('$1')}`;

// Only a place, a camera and "no album" each have an index in time order.
function shouldSelectByDay({ q, person, place, camera, hasAlbum }) {
  return hasAlbum !== false && Boolean(q || person || (place && camera));
}

// OFFSET 0 keeps photoSql out of the lateral subquery, where PostgreSQL could
// read all of a word's GIN index entries again for each day.
function buildDayQuery({ photoSql, daySql }) {
  return {
    dayColumn: 'day',
    selectSql: `${SELECT_SQL}
      FROM (SELECT day FROM photo_days WHERE ${daySql}) AS days, LATERAL (
        SELECT * FROM photos WHERE taken_at >= day AND taken_at < day + 1
        OFFSET 0
      ) AS photos
      WHERE ${photoSql}`,
  };
}

/** Returns `{ rows, nextCursor }`: one page of the matches, newest first. */
export function queryMatchPage(db, search, { cursor, limit }) {
  const condition = buildSearchCondition(search);
  return queryPhotoPage(
    db,
    {
      selectSql: `${SELECT_SQL} FROM photos WHERE ${condition.photoSql}`,
      values: condition.values,
      takenAtColumn: 'photos.taken_at',
      idColumn: 'photos.id',
      isNewestFirst: true,
      datedQuery: shouldSelectByDay(search.filters)
        ? buildDayQuery(condition)
        : null,
    },
    { cursor, limit },
  );
}
