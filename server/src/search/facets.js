import {
  MAX_FACET_VALUES,
  MAX_SUGGESTED_VALUES,
} from '@homeroll/common/limits';
import { formatPhoto } from '../photos/photoFormat.js';
import { buildSearchCondition, resolveSearchTerms } from './conditions.js';
import { queryPage } from './queries.js';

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

const SUGGESTED_FACET_NAMES = ['people', 'places', 'years'];

// A facet ignores its own filter, so that it still lists the alternatives to
// the chosen value.
async function listFacetValues(db, facet, { userId, filters, terms, limit }) {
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
     GROUP BY value ORDER BY ${orderSql} LIMIT ${limit}`,
    values,
  );
  return rows;
}

// A cover is the value's newest photo that no earlier value shows, because
// people are often in the same photo.
async function listSuggestions(db, facet, userId) {
  const limit = MAX_SUGGESTED_VALUES;
  const search = { userId, filters: {}, terms: [] };
  const facetValues = await listFacetValues(db, facet, { ...search, limit });
  const suggestions = [];
  for (const facetValue of facetValues) {
    const filters = { [facet.filter]: facetValue.value };
    const condition = buildSearchCondition({ ...search, filters });
    const { rows } = await queryPage(db, condition, { limit });
    const coverIds = suggestions.map(({ cover }) => cover.id);
    const row = rows.find(({ id }) => !coverIds.includes(id)) ?? rows[0];
    // The value's last photo can be deleted between the two queries.
    if (row) {
      const { id, thumbHash, thumbUrl } = formatPhoto(row);
      suggestions.push({ ...facetValue, cover: { id, thumbHash, thumbUrl } });
    }
  }
  return suggestions;
}

async function mapFacets(facetNames, listValues) {
  const entries = await Promise.all(
    facetNames.map(async name => [name, await listValues(FACETS[name])]),
  );
  return Object.fromEntries(entries);
}

/** Returns `{ places, years, cameras, people }`. */
export async function getSearchFacets(db, userId, filters) {
  const terms = await resolveSearchTerms(db, userId, filters.q);
  return mapFacets(Object.keys(FACETS), facet =>
    listFacetValues(db, facet, {
      userId,
      filters,
      terms,
      limit: MAX_FACET_VALUES,
    }),
  );
}

/** Returns `{ people, places, years }`: their first values, each with a cover. */
export function getSearchSuggestions(db, userId) {
  return mapFacets(SUGGESTED_FACET_NAMES, facet =>
    listSuggestions(db, facet, userId),
  );
}
