import { foldText } from '@homeroll/common/searchText';

/**
 * Normalizes a place name or a query to folded words separated by single
 * spaces. server/geodata stores these keys: rebuild it after a change.
 */
export function buildSearchKey(text) {
  return foldText(text)
    .replace(/['`‘’ʻʼʾʿ]/g, '')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}
