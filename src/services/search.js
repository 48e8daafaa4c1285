import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';
import { useApi } from './useApi';

/** Drops unset filters, so that equal searches share one cache entry. */
export function normalizeFilters({ q, ...otherFilters }) {
  return Object.fromEntries(
    Object.entries({ q: q?.trim(), ...otherFilters }).filter(
      ([, value]) => (value ?? '') !== '',
    ),
  );
}

/** `data` has the key `facet`: 'places', 'years', 'cameras' or 'people'. */
export function useFacetsQuery(filters, facet) {
  const api = useApi();
  const searchParams = normalizeFilters({ ...filters, facet });
  return useQuery({
    queryKey: queryKeys.facets(searchParams),
    queryFn: ({ signal }) =>
      api.request('GET', '/search/facets', { searchParams, signal }),
  });
}

export function useSearchSuggestionsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.searchSuggestions,
    queryFn: ({ signal }) =>
      api.request('GET', '/search/suggestions', { signal }),
  });
}

export function usePlacesQuery(text) {
  const api = useApi();
  const searchParams = { q: text.trim() };
  const enabled = searchParams.q !== '';
  return useQuery({
    queryKey: queryKeys.places(searchParams.q),
    queryFn: async ({ signal }) =>
      (await api.request('GET', '/places', { searchParams, signal })).places,
    placeholderData: enabled ? keepPreviousData : undefined,
    enabled,
  });
}

/** Counts the matches of normalized `filters`; `options` go to useQuery. */
export function useSearchCountQuery(filters, options) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.searchCount(filters),
    queryFn: async ({ signal }) => {
      const page = await api.request('GET', '/search', {
        searchParams: { ...filters, limit: 1 },
        signal,
      });
      return page.totalCount;
    },
    ...options,
  });
}

export function usePhotosInNoAlbumCountQuery() {
  return useSearchCountQuery({ hasAlbum: false });
}
