import { createStore, del, get, keys, set } from 'idb-keyval';

const URI_PREFIX = 'file:///';
const store = createStore('homeroll-files', 'files');

export function isLocalUri(uri) {
  return uri.startsWith(URI_PREFIX);
}

/** Stores `blob` across reloads, and returns its URI. */
export async function writeLocalFile(directoryName, fileName, blob) {
  const uri = `${URI_PREFIX}${directoryName}/${crypto.randomUUID()}/${fileName}`;
  await set(uri, blob, store);
  return uri;
}

export async function readLocalFile(uri) {
  const blob = await get(uri, store);
  if (!blob) {
    throw Object.assign(new Error(`No file exists at uri ${uri}`), {
      code: 'ENOENT',
    });
  }
  return blob;
}

export function deleteLocalFile(uri) {
  return del(uri, store);
}

export async function deleteLocalDirectory(directoryName, keptUris = []) {
  const uris = await keys(store);
  await Promise.all(
    uris
      .filter(uri => uri.startsWith(`${URI_PREFIX}${directoryName}/`))
      .filter(uri => !keptUris.includes(uri))
      .map(deleteLocalFile),
  );
}

/** Stores a browser File, and describes it as the native picker does. */
export async function importFile(directoryName, file) {
  return {
    uri: await writeLocalFile(directoryName, file.name, file),
    fileName: file.name,
    sizeBytes: file.size,
    kind: file.type.startsWith('video/') ? 'video' : 'image',
  };
}
