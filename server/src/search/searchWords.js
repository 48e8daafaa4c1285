import { splitSearchWords } from '@homeroll/common/searchText';

/** Returns the lexemes for `photos.search_words`; pass to array_to_tsvector. */
export function getPhotoSearchWords(photo) {
  const { placeName, country, camera, people, takenAt } = photo;
  return splitSearchWords(
    [placeName, country, camera, takenAt?.slice(0, 4), ...people].join(' '),
  );
}
