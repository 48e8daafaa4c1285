import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { parseJson } from '@/utils/json';
import { PERSISTED_QUERY_KEYS } from './queryClient';

const STORAGE_KEY = 'queryCache';
// Increment when the shape of a persisted response changes.
const CACHE_VERSION = 1;

const MAX_ALBUM_DETAIL_COUNT = 200;
const MAX_PHOTO_COUNT = 5000;
const MAX_PAGES_PER_ALBUM = 5;

export async function restoreQueryCache(context) {
  await persistQueryClientRestore({
    ...getPersistOptions(context),
    maxAge: Infinity,
  });
}

/** Saves the cache as it changes; returns the function that stops saving. */
export function startQueryPersistence(context) {
  return persistQueryClientSubscribe({
    ...getPersistOptions(context),
    dehydrateOptions: { shouldDehydrateQuery },
  });
}

export function clearQueryCache({ platform, queryClient }) {
  queryClient.clear();
  platform.keyValueStorage.remove(STORAGE_KEY);
}

function getPersistOptions({ platform, queryClient, stores }) {
  const { keyValueStorage } = platform;
  const { server, userId } = stores.session;
  const storage = {
    getItem: key => keyValueStorage.getString(key),
    removeItem: key => keyValueStorage.remove(key),
    setItem: (key, value) => {
      // Writes are throttled, so one can arrive after sign-out.
      if (stores.session.userId === userId) {
        keyValueStorage.setString(key, value);
      }
    },
  };
  return {
    queryClient,
    buster: `${CACHE_VERSION} ${server.baseUrl} ${userId}`,
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeClient,
      deserialize: parseJson,
    }),
  };
}

// The default keeps only successful queries, which would erase the cache as
// soon as a refetch fails offline.
function shouldDehydrateQuery(query) {
  return (
    query.state.data !== undefined &&
    query.state.error?.status !== 404 &&
    PERSISTED_QUERY_KEYS.some(queryKey => matchQuery({ queryKey }, query))
  );
}

function serializeClient({ clientState, ...persistedClient }) {
  const queries = limitQueries(clientState.queries).map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...persistedClient, clientState: { queries } });
}

/** Keeps the most recently fetched albums that fit the limits. */
function limitQueries(queries) {
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  let albumDetailCount = 0;
  let photoCount = 0;
  return newestFirst.map(limitPages).filter(({ state: { data } }) => {
    if (data.pages) {
      photoCount += data.pages.reduce(
        (sum, page) => sum + page.photos.length,
        0,
      );
      return photoCount <= MAX_PHOTO_COUNT;
    }
    if (data.stops) {
      albumDetailCount += 1;
      return albumDetailCount <= MAX_ALBUM_DETAIL_COUNT;
    }
    return true;
  });
}

function limitPages(query) {
  const { pages, pageParams } = query.state.data;
  if (!pages) {
    return query;
  }
  const data = {
    pages: pages.slice(0, MAX_PAGES_PER_ALBUM),
    pageParams: pageParams.slice(0, MAX_PAGES_PER_ALBUM),
  };
  return { ...query, state: { ...query.state, data } };
}
