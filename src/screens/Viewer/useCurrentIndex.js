import { useState } from 'react';

/**
 * Follows one photo through changes of `photos`, which must not be empty. When
 * that photo leaves the list, the one that takes its index becomes current.
 */
export function useCurrentIndex(photos, initialPhotoId) {
  const [current, setCurrent] = useState({ id: initialPhotoId, index: 0 });
  const foundIndex = photos.findIndex(photo => photo.id === current.id);
  const index =
    foundIndex === -1 ? Math.min(current.index, photos.length - 1) : foundIndex;

  function setIndex(newIndex) {
    if (photos[newIndex]) {
      setCurrent({ id: photos[newIndex].id, index: newIndex });
    }
  }

  if (index !== current.index || foundIndex === -1) {
    setIndex(index);
  }

  return [index, setIndex];
}
