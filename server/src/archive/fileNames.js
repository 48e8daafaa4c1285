// What operating systems, NAS software and photo managers keep beside photos.
// The directories among them hold thumbnails or deleted files.
const SYSTEM_NAMES = new Set([
  '#recycle',
  '#snapshot',
  '$recycle.bin',
  '@eadir',
  '@recently-snapshot',
  '@recycle',
  '__macosx',
  'desktop.ini',
  'ehthumbs.db',
  'icon\r',
  'lost+found',
  'picasa.ini',
  'system volume information',
  'thumbs.db',
]);

// Application bundles, a camera's previews of its videos, and incomplete copies.
const SYSTEM_EXTENSION_PATTERN = /\.(photoslibrary|lrdata|lrv|thm|partial)$/i;

/** True for a file or directory that an import skips. */
export function isSystemName(name) {
  return (
    name.startsWith('.') ||
    SYSTEM_NAMES.has(name.toLowerCase()) ||
    SYSTEM_EXTENSION_PATTERN.test(name)
  );
}

export function isSidecarName(name) {
  return /\.(json|xmp)$/i.test(name);
}

/** Returns a key shared by the names that a case-insensitive disk confuses. */
export function foldName(name) {
  return name.toLowerCase().toUpperCase().normalize('NFC');
}
