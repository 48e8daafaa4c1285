import { DEFAULT_PAGE_SIZE } from '@homeroll/common/limits';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { isProcessing } from '@/utils/isProcessing';
import { replacePhotosInCache } from './photoCache';
import { queryKeys } from './queryKeys';
import { normalizeFilters, useSearchCountQuery } from './search';
import { useApi } from './useApi';

const RENDITION_POLL_INTERVAL_MS = 3000;

/**
 * Pages the photos of `source`, which is `{ albumId }` or `{ filters }`. `data`
 * is `{ photos, totalCount }`. Only a search has a `totalCount`, which can
 * arrive after its first page. A caller that shares the list of a mounted grid
 * passes `refetchOnMount: false`.
 */
export function usePhotosQuery(
  source,
  { enabled = true, refetchOnMount = true } = {},
) {
  const api = useApi();
  const { queryKey, path, filters, searchParams } = describeSource(source);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.request('GET', path, {
        searchParams: {
          ...searchParams,
          limit: DEFAULT_PAGE_SIZE,
          cursor: pageParam ?? undefined,
        },
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    refetchOnMount,
    enabled,
  });

  // Counting can take longer than a page, so it is a request of its own.
  const shouldCount = enabled && Boolean(filters) && query.hasNextPage;
  const countQuery = useSearchCountQuery(filters, {
    enabled: shouldCount,
    refetchOnMount,
  });

  // Not `select`: its structural sharing compares by index, so one inserted
  // photo would give every later photo a new identity and re-render its cell.
  const photos = useMemo(
    () => query.data && flattenPages(query.data),
    [query.data],
  );
  const totalCount =
    filters && (query.hasNextPage ? countQuery.data : photos?.length);
  const data = useMemo(
    () => photos && { photos, totalCount },
    [photos, totalCount],
  );

  function refetch() {
    if (shouldCount) {
      countQuery.refetch();
    }
    return query.refetch();
  }

  async function loadNextPage() {
    // A refetch in progress is joined, not cancelled, so it adds no page.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    if (query.hasNextPage) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  async function loadAllPhotos() {
    let result = query;
    while (result.hasNextPage) {
      result = await query.fetchNextPage({
        cancelRefetch: false,
        throwOnError: true,
      });
    }
    return flattenPages(result.data);
  }

  return { ...query, data, refetch, loadNextPage, loadAllPhotos };
}

/** Polls the video `photoId`, and updates the lists once its conversion ends. */
export function useRenditionPolling(photoId, { enabled }) {
  const api = useApi();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: queryKeys.renditionStatus(photoId),
    queryFn: async ({ signal }) => {
      const photo = await api.request('GET', `/photos/${photoId}`, { signal });
      if (!isProcessing(photo)) {
        replacePhotosInCache(queryClient, [photo]);
      }
      return photo;
    },
    refetchInterval: ({ state }) =>
      state.error?.status !== 404 && RENDITION_POLL_INTERVAL_MS,
    enabled,
  });
}

function describeSource(source) {
  if (source.albumId) {
    return {
      queryKey: queryKeys.albumPhotos(source.albumId),
      path: `/albums/${source.albumId}/photos`,
    };
  }
  const filters = normalizeFilters(source.filters);
  return {
    queryKey: queryKeys.searchResults(filters),
    path: '/search',
    filters,
    searchParams: { ...filters, includeTotalCount: false },
  };
}

// A photo whose capture time changes between two requests can be in both pages.
function flattenPages({ pages }) {
  const photosById = new Map(
    pages.flatMap(page => page.photos.map(photo => [photo.id, photo])),
  );
  return Array.from(photosById.values());
}
