import path from 'node:path';
import { foldName, isSidecarName, isSystemName } from '../fileNames.js';

// Leaves room in a 255-byte name for a counter, an extension and ".xmp".
const MAX_STEM_BYTES = 200;

const FORBIDDEN_CHARACTER_PATTERN = /[<>:"/\\|?*\p{Cc}]/gu;
// Windows reserves these whatever extension follows.
const DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|(com|lpt)[0-9¹²³]) *(\.|$)/i;
const EXTENSION_PATTERN = /(?<=.)\.[a-z0-9]{1,5}$/i;

function truncateToBytes(text, maxBytes) {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return text.slice(0, read);
}

/** Returns `text` as a name that is valid everywhere and that an import reads. */
function toPortableStem(text) {
  const stem = truncateToBytes(text.toWellFormed().normalize(), MAX_STEM_BYTES)
    .replace(FORBIDDEN_CHARACTER_PATTERN, '_')
    .replace(/^[. ]|[. ]$|^$/g, '_')
    .replace(DEVICE_NAME_PATTERN, '_$&');
  return isSystemName(stem) ? `${stem}_` : stem;
}

/**
 * Returns `allocateName(text, extension?)`, which gives names for one directory
 * that differ even on a case-insensitive disk.
 */
export function createNameAllocator() {
  const usedKeys = new Set();
  const lastCounterByKey = new Map();

  return function allocateName(text, extension = '') {
    const stem = toPortableStem(text);
    let name = stem + extension;
    const key = foldName(name);
    let counter = lastCounterByKey.get(key) ?? 1;
    while (usedKeys.has(foldName(name))) {
      counter += 1;
      name = `${stem} (${counter})${extension}`;
    }
    lastCounterByKey.set(key, counter);
    usedKeys.add(foldName(name));
    return name;
  };
}

/**
 * Returns `[stem, extension]` for a photo's exported file. The extension of its
 * format is added to a name that lacks one, or that an import would skip.
 */
export function splitFileName({ fileName, originalPath }) {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0];
  const isUsable =
    extension &&
    !isSidecarName(fileName) &&
    !isSystemName(fileName.replace(/^\./, '_'));
  return isUsable
    ? [fileName.slice(0, -extension.length), extension]
    : [fileName, path.extname(originalPath)];
}
