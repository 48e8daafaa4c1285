import { MAX_FACET_VALUES } from '@homeroll/common/limits';
import { queryPhotoPage } from '../photos/paging.js';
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

/** Returns `{ photos, totalCount, nextCursor }`, newest first. */
export async function searchPhotos(db, userId, { cursor, limit, ...filters }) {
  const terms = await resolveSearchTerms(db, userId, filters.q);
  const { whereSql, values } = buildSearchCondition({ userId, filters, terms });
  const [page, total] = await Promise.all([
    queryPhotoPage(
      db,
      {
        selectSql: `SELECT ${buildPhotoColumnsSql('$1')}
                    FROM photos WHERE ${whereSql}`,
        values,
        takenAtColumn: 'photos.taken_at',
        idColumn: 'photos.id',
        isNewestFirst: true,
      },
      { cursor, limit },
    ),
    db.query(`SELECT count(*) FROM photos WHERE ${whereSql}`, values),
  ]);
  return {
    photos: page.rows.map(formatPhoto),
    totalCount: total.rows[0].count,
    nextCursor: page.nextCursor,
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
