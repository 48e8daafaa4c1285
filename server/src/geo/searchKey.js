// Latin letters that Unicode does not decompose into a base and an accent.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  ə: 'e',
};

/**
 * Normalizes a place name or a query to lowercase, unaccented words separated
 * by single spaces. server/geodata stores these keys: rebuild it after a change.
 */
export function buildSearchKey(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'`‘’ʻʼʾʿ]/gu, '')
    .replace(/\P{ASCII}/gu, letter => BASE_LETTERS[letter] ?? letter)
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .trim();
}
