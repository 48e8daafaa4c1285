import { read, stat } from '@dr.pogodin/react-native-fs';

import { DOWNLOAD_DIRECTORY, PICKED_MEDIA_DIRECTORY } from './directories';
import { downloadFile } from './downloadFile';
import { deletePath, getBaseName, listDirectory } from './files';

// iOS moves the app's container on an update, so only the base name of a
// stored `uri` stays valid.
function resolvePickedPath(uri) {
  return `${PICKED_MEDIA_DIRECTORY}/${decodeURIComponent(getBaseName(uri))}`;
}

export const fileSystem = {
  /** React Native's XMLHttpRequest decodes a `{ base64 }` body natively. */
  async readChunk(uri, offset, length) {
    const source = uri.startsWith('content://') ? uri : resolvePickedPath(uri);
    return { base64: await read(source, length, offset, 'base64') };
  },

  /** `uri` is a library file's. Rejects with code 'ENOENT' when it is gone. */
  async statFile(uri) {
    const { mtime, size } = await stat(uri);
    return { sizeBytes: size, modifiedAtMs: mtime.getTime() };
  },

  /** Deletes the picker's copies that are not among `keptUris`. */
  async deleteCopiesExcept(keptUris) {
    const keptNames = new Set(keptUris.map(resolvePickedPath).map(getBaseName));
    const entries = await listDirectory(PICKED_MEDIA_DIRECTORY);
    await Promise.all(
      entries
        .filter(entry => !keptNames.has(entry.name))
        .map(entry => deletePath(entry.path)),
    );
  },

  deleteFile: uri => deletePath(resolvePickedPath(uri)),

  downloadFile,

  /** Deletes the `path` that downloadFile returned, with its own directory. */
  deleteDownload: path => deletePath(path.slice(0, path.lastIndexOf('/'))),

  clearTemporaryFiles: () => deletePath(DOWNLOAD_DIRECTORY),
};
