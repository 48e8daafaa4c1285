import { MAX_FACET_VALUES } from '@homeroll/common/limits';
import { createInvalidCursorError, queryPhotoPage } from '../photos/paging.js';
import { buildPhotoColumnsSql, formatPhoto } from '../photos/photoFormat.js';
import { buildSearchCondition, resolveSearchTerms } from './conditions.js';

const MOST_PHOTOS_FIRST = '"photoCount" DESC, value';

const FACETS = {
  places: { filter: 'place', valueSql: 'place_name' },
  years: {
    filter: 'year',
    valueSql: "date_part('year', taken_at)",
    orderSql: 'value DESC',
  },
  cameras: { filter: 'camera', valueSql: 'camera' },
  people: { filter: 'person', valueSql: 'unnest(people)' },
};

function queryPage(db, { whereSql, values }, { maxTakenAt, ...paging }) {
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

// A facet ignores its own filter, so that it still lists the alternatives to
// the chosen value.
async function listFacetValues(db, facet, { userId, filters, terms }) {
  const { filter, valueSql, orderSql = MOST_PHOTOS_FIRST } = facet;
  const { whereSql, values } = buildSearchCondition({
    userId,
    filters: { ...filters, [filter]: undefined },
    terms,
  });
  const { rows } = await db.query(
    `SELECT value, count(*) AS "photoCount"
     FROM (SELECT ${valueSql} AS value FROM photos WHERE ${whereSql}) AS matches
     WHERE value IS NOT NULL
     GROUP BY value ORDER BY ${orderSql} LIMIT ${MAX_FACET_VALUES}`,
    values,
  );
  return rows;
}

/** Returns `{ places, years, cameras, people }`. */
export async function getSearchFacets(db, userId, filters) {
  const terms = await resolveSearchTerms(db, userId, filters.q);
  const entries = await Promise.all(
    Object.entries(FACETS).map(async ([name, facet]) => [
      name,
      await listFacetValues(db, facet, { userId, filters, terms }),
    ]),
  );
  return Object.fromEntries(entries);
}
