import { foldText } from '@homeroll/common/searchText';

/**
 * Splits `text` into `{ before, match, after }` at the first occurrence of
 * `query`, ignoring case and accents. Returns null without an occurrence.
 */
export function splitAtMatch(text, query) {
  const foldedQuery = foldText(query.trim());
  const foldedStart = foldText(text).indexOf(foldedQuery);
  if (foldedStart === -1) {
    return null;
  }
  const foldedEnd = foldedStart + foldedQuery.length;
  const parts = { before: '', match: '', after: '' };
  // Folding changes lengths ("ß" gives "ss"), so each character is placed by
  // the offset at which its folded form ends.
  let offset = 0;
  let partName = 'before';
  for (const character of text) {
    const { length } = foldText(character);
    if (length > 0 && offset + length > foldedStart) {
      partName = offset < foldedEnd ? 'match' : 'after';
    }
    parts[partName] += character;
    offset += length;
  }
  return parts;
}

export function containsText(text, query) {
  return foldText(text).includes(foldText(query.trim()));
}
