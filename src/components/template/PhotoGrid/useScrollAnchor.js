import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Keeps the photo at the top of the list there when a rotation changes
 * `columnCount`. Returns the list's `onScroll`.
 */
export function useScrollAnchor(listRef, rows, columnCount) {
  const anchorPhotoIdRef = useRef(null);

  const scrollToAnchor = useEffectEvent(photoId => {
    const index = rows.findIndex(row =>
      row.photos?.some(photo => photo.id === photoId),
    );
    if (index !== -1) {
      listRef.current.scrollToIndex({ index, animated: false });
    }
  });

  useEffect(() => {
    const photoId = anchorPhotoIdRef.current;
    // By the next frame the list has measured its header, which also changes.
    const frameId = requestAnimationFrame(() => scrollToAnchor(photoId));
    return () => cancelAnimationFrame(frameId);
  }, [columnCount]);

  return function recordAnchor({ nativeEvent: { contentOffset } }) {
    const list = listRef.current;
    if (!list || contentOffset.y <= list.getFirstItemOffset()) {
      anchorPhotoIdRef.current = null;
      return;
    }
    const index = list.getFirstVisibleIndex();
    const photos = rows[index]?.photos ?? rows[index + 1]?.photos;
    anchorPhotoIdRef.current = photos?.[0].id ?? null;
  };
}
