import { exists, readDir, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme of a file URI but does not decode it. */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function createUniqueName() {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

export function getMediaKind(mimeType) {
  return mimeType?.startsWith('video/') ? 'video' : 'image';
}

/** Deletes a file, or a directory with its contents. `path` may be missing. */
export async function deletePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** A missing `directory` has no entries. */
export async function listDirectory(directory) {
  return (await exists(directory)) ? readDir(directory) : [];
}

export async function getDirectorySizeBytes(directory) {
  let sizeBytes = 0;
  for (const entry of await listDirectory(directory)) {
    sizeBytes += entry.isDirectory()
      ? await getDirectorySizeBytes(entry.path)
      : entry.size;
  }
  return sizeBytes;
}
