import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePlatform } from '@/store';
import { toCalendarDate } from '@/utils/calendarDate';
import { queryKeys } from './queryKeys';

const PAGE_SIZE = 240;

// The library and its permission change outside the app, without notice.
const DEVICE_QUERY_OPTIONS = {
  gcTime: 0,
  refetchOnReconnect: false,
  refetchOnWindowFocus: 'always',
};

export function useLibraryPermissionQuery() {
  const { permissions } = usePlatform();
  return useQuery({
    queryKey: queryKeys.libraryPermission,
    queryFn: () => permissions.check('readPhotos'),
    ...DEVICE_QUERY_OPTIONS,
  });
}

/**
 * Pages the phone's own photo library, newest first. `assets` is undefined
 * until the first page loads. An asset is `{ id, takenAt, durationSec, file }`,
 * where `takenAt` is a calendar date in the phone's zone.
 */
export function useDeviceAssetsQuery() {
  const { photoLibrary } = usePlatform();
  const query = useInfiniteQuery({
    queryKey: queryKeys.deviceAssets,
    queryFn: ({ pageParam }) =>
      photoLibrary.listAssets({ cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...DEVICE_QUERY_OPTIONS,
  });
  const assets = useMemo(
    () => query.data && flattenPages(query.data),
    [query.data],
  );

  async function loadNextPage() {
    if (query.hasNextPage) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  /** Loads pages until `isEnough(assets)`, and resolves with those assets. */
  async function loadAssetsUntil(isEnough) {
    let result = query;
    while (result.hasNextPage && !isEnough(flattenPages(result.data))) {
      result = await query.fetchNextPage({
        cancelRefetch: false,
        throwOnError: true,
      });
    }
    return flattenPages(result.data);
  }

  return { ...query, assets, loadNextPage, loadAssetsUntil };
}

// The cursor is an index, so a new photo repeats an asset in the next page.
function flattenPages({ pages }) {
  const assets = pages.flatMap(page => page.assets.map(convertAsset));
  return Array.from(new Map(assets.map(asset => [asset.id, asset])).values());
}

function convertAsset({ takenAt, durationSec, ...file }) {
  return {
    id: file.uri,
    takenAt: toCalendarDate(new Date(takenAt)),
    durationSec,
    file,
  };
}
