import { MAX_SUGGESTED_VALUES } from '@homeroll/common/limits';
import { formatPhoto } from '../photos/photoFormat.js';
import { countMatchesByValue } from './counts.js';
import { mapFacets } from './facets.js';
import { queryMatchPage } from './pages.js';

// A cover is the value's newest photo that no earlier value shows, because
// people are often in the same photo.
async function listSuggestions(db, userId, facet) {
  const limit = MAX_SUGGESTED_VALUES;
  const search = { userId, filters: {}, terms: [] };
  const facetValues = await countMatchesByValue(db, search, { facet, limit });
  const suggestions = [];
  for (const facetValue of facetValues) {
    const filters = { [facet.filterName]: facetValue.value };
    const { rows } = await queryMatchPage(
      db,
      { ...search, filters },
      { limit },
    );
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

/** Returns `{ people, places, years }`: their first values, each with a cover. */
export function getSearchSuggestions(db, userId) {
  return mapFacets(['people', 'places', 'years'], facet =>
    listSuggestions(db, userId, facet),
  );
}
