import { useEffect, useState } from 'react';

const SLIDE_DURATION_MS = 5000;

// A photo can be both the previous and the next slide, so its id is not a key.
function createSlide(photo, sequenceNumber) {
  return { photo, sequenceNumber, key: `${sequenceNumber}:${photo.id}` };
}

function findNextPhoto({ photos, currentIndex, failedIds, canRestart }) {
  const candidates = [
    ...photos.slice(currentIndex + 1),
    ...(canRestart ? photos.slice(0, Math.max(currentIndex, 0)) : []),
  ];
  return candidates.find(photo => !failedIds.includes(photo.id));
}

/**
 * Steps through `photos`, from the start again if `canRestart`. `next` becomes
 * `current` once it has loaded and `current` has been shown for its duration. A
 * photo that fails to load is skipped until `clearFailures` is called.
 */
export function useSlides({ photos, isPaused, canRestart }) {
  const [{ previous, current }, setSlides] = useState({});
  const [loadedKey, setLoadedKey] = useState(null);
  const [expiredKey, setExpiredKey] = useState(null);
  const [failedIds, setFailedIds] = useState([]);

  const currentKey = current?.key;
  const currentIndex = photos.findIndex(({ id }) => id === current?.photo.id);
  const nextPhoto = findNextPhoto({
    photos,
    currentIndex,
    failedIds,
    canRestart,
  });
  const next =
    nextPhoto && createSlide(nextPhoto, (current?.sequenceNumber ?? 0) + 1);

  useEffect(() => {
    if (currentKey && !isPaused) {
      const timer = setTimeout(setExpiredKey, SLIDE_DURATION_MS, currentKey);
      return () => clearTimeout(timer);
    }
  }, [currentKey, isPaused]);

  const isCurrentDone = !current || (expiredKey === currentKey && !isPaused);
  if (isCurrentDone && next?.key === loadedKey) {
    setSlides({ previous: current, current: next });
  }

  return {
    previous,
    current,
    next,
    remainingCount: nextPhoto ? photos.length - photos.indexOf(nextPhoto) : 0,
    markNextLoaded: () => setLoadedKey(next.key),
    markNextFailed: () => setFailedIds(ids => [...ids, next.photo.id]),
    clearFailures: () => setFailedIds([]),
  };
}
