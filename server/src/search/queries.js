import { createInvalidCursorError, queryPhotoPage } from '../photos/paging.js';
import { buildPhotoColumnsSql, formatPhoto } from '../photos/photoFormat.js';
import { buildSearchCondition, resolveSearchTerms } from './conditions.js';

/** Returns `{ rows, nextCursor }` for a result of buildSearchCondition. */
export function queryPage(db, { whereSql, values }, { maxTakenAt, ...paging }) {
  return queryPhotoPage(
    db,
    {
      selectSql: `SELECT ${buildPhotoColumnsSql('$1')}
                  FROM photos WHERE ${whereSql}`,
      values,
      takenAtColumn: 'photos.taken_at',
      idColumn: 'photos.id',
      isNewestFirst: true,
      maxTakenAt,
    },
    paging,
  );
}

async function summarizeMatches(db, { whereSql, values }) {
  const { rows } = await db.query(
    `SELECT count(*) AS "totalCount", max(taken_at) AS "maxTakenAt"
     FROM photos WHERE ${whereSql}`,
    values,
  );
  return rows[0];
}

async function queryFirstPage(db, condition, { limit, hasTerms }) {
  const summary = summarizeMatches(db, condition);
  // No index holds a word's photos in order. Without maxTakenAt, the page of a
  // word that matches only old photos would first read every newer photo.
  const maxTakenAt = hasTerms ? (await summary).maxTakenAt : null;
  const [page, { totalCount }] = await Promise.all([
    queryPage(db, condition, { limit, maxTakenAt }),
    summary,
  ]);
  return { ...page, totalCount };
}

// Counting reads every match, so a cursor carries the first page's count.
async function queryLaterPage(db, condition, { limit, cursor }) {
  const match = /^(\d{1,10})\.(.+)$/.exec(cursor);
  if (!match) {
    throw createInvalidCursorError();
  }
  const page = await queryPage(db, condition, { limit, cursor: match[2] });
  return { ...page, totalCount: Number(match[1]) };
}

/** Returns `{ photos, totalCount, nextCursor }`, newest first. */
export async function searchPhotos(db, userId, { cursor, limit, ...filters }) {
  const terms = await resolveSearchTerms(db, userId, filters.q);
  const condition = buildSearchCondition({ userId, filters, terms });
  const { rows, totalCount, nextCursor } = await (cursor
    ? queryLaterPage(db, condition, { limit, cursor })
    : queryFirstPage(db, condition, { limit, hasTerms: terms.length > 0 }));
  return {
    photos: rows.map(formatPhoto),
    totalCount,
    nextCursor: nextCursor && `${totalCount}.${nextCursor}`,
  };
}
