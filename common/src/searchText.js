// Unicode gives these letters no decomposition, so NFKD leaves them unchanged.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Returns `text` in lower case without accents: "Tromsø" gives "tromso". */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\ufe0f]/g, '')
    .replace(/[ßæœøđðþłıς]/g, letter => LETTER_REPLACEMENTS[letter]);
}

/** Returns the distinct folded runs of letters and digits in `text`. */
export function splitSearchWords(text) {
  return [...new Set(foldText(text).match(/[\p{L}\p{N}\p{M}]+/gu))];
}
