import path from 'node:path';

const MAX_FILE_NAME_LENGTH = 255;
// 50 code points of 4 bytes leave room for the suffix in a 255-byte name.
const MAX_PATH_SEGMENT_LENGTH = 50;
const ID_SUFFIX_LENGTH = 12;
const DEFAULT_NAME = 'photo';

/** Returns the name to show and download: no directory or control character. */
export function normalizeFileName(fileName) {
  const baseName = fileName
    .split(/[/\\]/)
    .at(-1)
    .toWellFormed()
    .replace(/\p{Cc}/gu, '')
    .trim();
  return [...baseName].slice(-MAX_FILE_NAME_LENGTH).join('') || DEFAULT_NAME;
}

// Valid on exFAT and NTFS too, where backups often go.
function toPathSegment(text) {
  return [...text]
    .slice(0, MAX_PATH_SEGMENT_LENGTH)
    .join('')
    .replace(/[<>:"/\\|?*]|^\.|\.$/g, '_');
}

/**
 * Returns an original's path relative to DATA_DIR. The random end of the photo
 * id keeps photos of the same name apart, and also a deleted photo from a new
 * upload of the same bytes.
 */
export function buildOriginalPath(
  { id, takenAt, fileName },
  username,
  extension,
) {
  const stem = toPathSegment(path.parse(fileName).name) || DEFAULT_NAME;
  return path.posix.join(
    'originals',
    toPathSegment(username),
    takenAt?.slice(0, 4) ?? 'undated',
    `${stem}-${id.slice(-ID_SUFFIX_LENGTH)}.${extension}`,
  );
}
