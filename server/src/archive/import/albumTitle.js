import { MAX_ALBUM_TITLE_LENGTH } from '@homeroll/common/limits';
import path from 'node:path';
import { sanitizeText } from '../../photos/sanitizeMetadata.js';

// A month or day number, or a directory that a camera made.
const GENERIC_NAME_PATTERN = /^(\d{1,2}|DCIM|\d{3}[A-Z_][A-Z0-9_]{4})$/;

/** Returns `statedTitle`, or else a title from the path of `directory` in `root`. */
export function getAlbumTitle(root, directory, statedTitle) {
  const names = path.relative(path.dirname(root), directory).split(path.sep);
  const firstIndex = names.findLastIndex(
    name => !GENERIC_NAME_PATTERN.test(name),
  );
  const pathTitle = names.slice(Math.max(firstIndex, 0)).join(' / ');
  return (
    sanitizeText(statedTitle, MAX_ALBUM_TITLE_LENGTH) ??
    sanitizeText(pathTitle, MAX_ALBUM_TITLE_LENGTH) ??
    'Imported photos'
  );
}
