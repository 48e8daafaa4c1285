import { fetchBlob } from '../fetchBlob';
import {
  deleteLocalDirectory,
  deleteLocalFile,
  readLocalFile,
  writeLocalFile,
} from '../localFiles';

export const PICKED_DIRECTORY_NAME = 'picked';
const DOWNLOAD_DIRECTORY_NAME = 'downloads';

export const fileSystem = {
  async readChunk(uri, offset, length) {
    const blob = await readLocalFile(uri);
    return blob.slice(offset, offset + length);
  },

  async statFile(uri) {
    const { size, lastModified } = await readLocalFile(uri);
    return { sizeBytes: size, modifiedAtMs: lastModified };
  },

  deleteFile: deleteLocalFile,

  deleteCopiesExcept: keptUris =>
    deleteLocalDirectory(PICKED_DIRECTORY_NAME, keptUris),

  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    const blob = await fetchBlob({ uri: url, headers, signal });
    onProgress?.(1);
    return writeLocalFile(DOWNLOAD_DIRECTORY_NAME, fileName, blob);
  },

  deleteDownload: deleteLocalFile,

  clearTemporaryFiles: () => deleteLocalDirectory(DOWNLOAD_DIRECTORY_NAME),
};
