import { useEffect, useEffectEvent } from 'react';
import { useIsOffline } from '@/store';

const PREFETCH_DISTANCE = 10;

/**
 * Loads the next page of `photosQuery` when few items follow the current one. A
 * failed request is repeated when `remainingCount` changes or the app reconnects.
 */
export function useNextPagePrefetch(photosQuery, remainingCount) {
  const isOffline = useIsOffline();
  const loadNextPage = useEffectEvent(() => photosQuery.loadNextPage());
  const loadedCount = photosQuery.data.photos.length;

  useEffect(() => {
    if (remainingCount < PREFETCH_DISTANCE) {
      loadNextPage();
    }
  }, [remainingCount, loadedCount, isOffline]);
}
