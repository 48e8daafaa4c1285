import { reaction } from 'mobx';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAppContext } from '@/store';

/**
 * The source of an image or video at the server path `path`. Use `loadKey` as
 * the element's key: it changes when the same path must load again. A token
 * refresh alone does not change `source`, so it restarts no video.
 */
export function useMediaSource(path) {
  const { api, stores } = useAppContext();
  const [loadKey, setLoadKey] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState(null);

  // A recycled list cell gets a new path, and so a new attempt.
  const attempt = useMemo(
    () => ({ source: api.getMediaSource(path), loadKey }),
    [api, path, loadKey],
  );
  const hasFailed = failedAttempt === attempt;

  const retry = useCallback(() => setLoadKey(key => key + 1), []);

  const onError = useCallback(async () => {
    if (await api.renewMediaAuthorization(attempt.source)) {
      retry();
    } else {
      setFailedAttempt(attempt);
    }
  }, [api, attempt, retry]);

  useEffect(() => {
    if (hasFailed) {
      return reaction(
        () => stores.connectivity.isOffline,
        isOffline => isOffline || retry(),
      );
    }
  }, [hasFailed, retry, stores]);

  return { source: attempt.source, loadKey, hasFailed, onError, retry };
}
