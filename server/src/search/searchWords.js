import { splitSearchWords } from '@homeroll/common/searchText';

// PostgreSQL limits a lexeme to 2,046 bytes, and folding can expand one
// character to 18 bytes, so the limits on input length are not enough.
const MAX_LEXEME_CODE_POINTS = 100;

/** Returns the words of `text` for array_to_tsvector or a prefix tsquery. */
export function splitLexemes(text) {
  return splitSearchWords(text).map(word =>
    Array.from(word).slice(0, MAX_LEXEME_CODE_POINTS).join(''),
  );
}

/** Returns the lexemes for `photos.search_words`; pass to array_to_tsvector. */
export function getPhotoSearchWords(photo) {
  const { placeName, country, camera, people, takenAt } = photo;
  return splitLexemes(
    [placeName, country, camera, takenAt?.slice(0, 4), ...people].join(' '),
  );
}
