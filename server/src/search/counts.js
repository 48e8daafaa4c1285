import { buildSearchCondition } from './conditions.js';

/**
 * Returns `{ fromSql, countSql, values }`: the FROM and WHERE clauses of rows
 * that each stand for `countSql` matches. Only photos has the words of a text
 * search; every other search reads the much smaller photo_counts.
 */
function buildCountSource(search, { isByPerson }) {
  const { photoSql, values } = buildSearchCondition(search);
  if (search.filters.q) {
    return { fromSql: `photos WHERE ${photoSql}`, countSql: '1', values };
  }
  // photo_counts counts a photo without a name, and again under each name.
  const peopleSql =
    isByPerson || search.filters.person ? 'true' : "people = '{}'";
  return {
    fromSql: `photo_counts AS photos WHERE ${photoSql} AND ${peopleSql}`,
    countSql: 'photo_count',
    values,
  };
}

export async function countMatches(db, search) {
  const { fromSql, countSql, values } = buildCountSource(search, {
    isByPerson: false,
  });
  const { rows } = await db.query(
    `SELECT coalesce(sum(${countSql}), 0) AS total_count FROM ${fromSql}`,
    values,
  );
  return rows[0].total_count;
}

/** Returns `[{ value, photoCount }]` for the first `limit` values of `facet`. */
export async function countMatchesByValue(db, search, { facet, limit }) {
  const { fromSql, countSql, values } = buildCountSource(search, {
    isByPerson: facet.filterName === 'person',
  });
  const { rows } = await db.query(
    `SELECT value, sum(match_count) AS "photoCount"
     FROM (
       SELECT ${facet.valueSql} AS value, ${countSql} AS match_count
       FROM ${fromSql}
     ) AS matches
     WHERE value IS NOT NULL
     GROUP BY value ORDER BY ${facet.orderSql} LIMIT ${limit}`,
    values,
  );
  return rows;
}
