import { useEffect, useRef } from 'react';

function scrollToPhoto(list, photoId) {
  const index = list.props.data.findIndex(row =>
    row.photos?.some(photo => photo.id === photoId),
  );
  if (index !== -1) {
    list.scrollToIndex({ index, animated: false });
  }
}

function getTopPhotoId(list) {
  const rows = list.props.data;
  const index = list.getFirstVisibleIndex();
  // A day's header row has no photos of its own.
  const photos = rows[index]?.photos ?? rows[index + 1]?.photos;
  return photos?.[0].id;
}

/**
 * Keeps the photo at the top of the list there when a rotation changes
 * `columnCount`. Returns a function to call with each scroll event.
 */
export function useScrollAnchor(listRef, columnCount) {
  const anchorPhotoIdRef = useRef(undefined);

  useEffect(() => {
    const photoId = anchorPhotoIdRef.current;
    if (photoId) {
      // By the next frame the list has measured its header, which also changes.
      const frameId = requestAnimationFrame(() =>
        scrollToPhoto(listRef.current, photoId),
      );
      return () => cancelAnimationFrame(frameId);
    }
  }, [listRef, columnCount]);

  return function recordAnchor({ nativeEvent: { contentOffset } }) {
    const list = listRef.current;
    const isPastHeader = contentOffset.y > list.getFirstItemOffset();
    anchorPhotoIdRef.current = isPastHeader ? getTopPhotoId(list) : undefined;
  };
}
