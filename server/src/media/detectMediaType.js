import { fileTypeFromFile } from 'file-type';
import { createUnsupportedTypeError } from './mediaErrors.js';
import { getMediaKind } from './mediaTypes.js';

/** Returns `{ kind, mimeType, extension }` from the file's content. */
export async function detectMediaType(filePath) {
  const { mime: mimeType, ext: extension } =
    (await fileTypeFromFile(filePath)) ?? {};
  const kind = getMediaKind(mimeType);
  if (!kind) {
    throw createUnsupportedTypeError(mimeType ?? 'an unknown type');
  }
  return { kind, mimeType, extension };
}
