import { QueryClient, matchQuery } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';

const STALE_TIME_MS = 30_000;

/** The queries that stay readable offline, and so are never collected. */
export const PERSISTED_QUERY_KEYS = [
  queryKeys.albums,
  queryKeys.allAlbumDetails,
  queryKeys.allAlbumPhotos,
  queryKeys.me,
  queryKeys.users,
];

export function createQueryClient({ connectivity }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With the default networkMode, an offline request pauses without an
      // error, and a write would run later without the user's knowledge.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      // Mutation variables include passwords, so none is retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerAdded' && !connectivity.isOffline) {
      dropLaterPagesOnOpen(query);
    }
  });
  return queryClient;
}

// React Query refetches every cached page of a stale list, one request each.
// A list that has just been opened shows only its first page.
function dropLaterPagesOnOpen(query) {
  const { data } = query.state;
  if (
    data &&
    query.getObserversCount() === 1 &&
    query.isStaleByTime(STALE_TIME_MS) &&
    matchQuery({ queryKey: queryKeys.allPhotoLists }, query)
  ) {
    query.setState({
      data: {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      },
    });
  }
}

/**
 * Applies `update` to the data of each query under `queryKey`. Unlike
 * `setQueriesData`, it leaves a stale query stale. `update` must be
 * idempotent: it runs again after a fetch in progress, whose response may
 * predate the change.
 */
export function patchQueries(queryClient, queryKey, update) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () => {
      const { data } = query.state;
      if (data !== undefined) {
        query.setState({ data: update(data) });
      }
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') {
      query.promise.then(applyUpdate, applyUpdate);
    }
  }
}
