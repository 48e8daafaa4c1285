import { useMemo, useState } from 'react';
import { normalizeFilters } from '@/services';
import { useDebouncedValue } from '@/utils/useDebouncedValue';

const NO_FILTERS = {};

/**
 * The search being edited. `text` follows the keyboard; `filters` holds it as
 * `q` once typing pauses. New `routeFilters` replace the whole search.
 */
export function useSearchFilters(routeFilters = NO_FILTERS) {
  const [appliedRouteFilters, setAppliedRouteFilters] = useState(routeFilters);
  const [draft, setDraft] = useState(routeFilters);

  // A tab press can reset the route's params, which must keep the search.
  if (routeFilters !== appliedRouteFilters && routeFilters !== NO_FILTERS) {
    setAppliedRouteFilters(routeFilters);
    setDraft(routeFilters);
  }

  const { q: text = '', place, year, camera, person } = draft;
  const debouncedText = useDebouncedValue(text);
  const q = text === '' ? '' : debouncedText.trim();
  const filters = useMemo(
    () => normalizeFilters({ q, place, year, camera, person }),
    [q, place, year, camera, person],
  );

  return {
    text,
    filters,
    setFilter: (name, value) =>
      setDraft(current => ({ ...current, [name]: value })),
    clearSearch: () => setDraft(NO_FILTERS),
  };
}
