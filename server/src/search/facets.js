import { MAX_FACET_VALUES } from '@homeroll/common/limits';
import { resolveSearch } from './conditions.js';
import { countMatchesByValue } from './counts.js';

const MOST_PHOTOS_FIRST = '"photoCount" DESC, value';

const FACETS = {
  places: {
    filterName: 'place',
    valueSql: 'place_name',
    orderSql: MOST_PHOTOS_FIRST,
  },
  years: {
    filterName: 'year',
    valueSql: "date_part('year', taken_at)",
    orderSql: 'value DESC',
  },
  cameras: {
    filterName: 'camera',
    valueSql: 'camera',
    orderSql: MOST_PHOTOS_FIRST,
  },
  people: {
    filterName: 'person',
    valueSql: 'unnest(people)',
    orderSql: MOST_PHOTOS_FIRST,
  },
};

export const FACET_NAMES = Object.keys(FACETS);

/** Returns an object with `await listValues(facet)` under each facet's name. */
export async function mapFacets(facetNames, listValues) {
  const entries = await Promise.all(
    facetNames.map(async name => [name, await listValues(FACETS[name])]),
  );
  return Object.fromEntries(entries);
}

/** Returns `{ places, years, cameras, people }`, or only the key `query.facet`. */
export async function getSearchFacets(db, userId, query) {
  const { facet: facetName, ...filters } = query;
  const search = await resolveSearch(db, userId, filters);
  return mapFacets(facetName ? [facetName] : FACET_NAMES, facet => {
    // A facet ignores its own filter, so that it still lists the alternatives
    // to the chosen value.
    const otherFilters = { ...filters, [facet.filterName]: undefined };
    return countMatchesByValue(
      db,
      { ...search, filters: otherFilters },
      { facet, limit: MAX_FACET_VALUES },
    );
  });
}
