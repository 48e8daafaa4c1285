import { fetchBlob } from '../fetchBlob';
import {
  deleteLocalDirectory,
  deleteLocalFile,
  readLocalFile,
  writeLocalFile,
} from '../localFiles';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';

export const fileSystem = {
  async readChunk(uri, offset, length) {
    const blob = await readLocalFile(uri);
    return blob.slice(offset, offset + length);
  },

  deleteFile: deleteLocalFile,

  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    const blob = await fetchBlob({ uri: url, headers, signal });
    onProgress?.(1);
    return writeLocalFile(DOWNLOAD_DIRECTORY_NAME, fileName, blob);
  },

  deleteDownload: deleteLocalFile,

  clearTemporaryFiles: () => deleteLocalDirectory(DOWNLOAD_DIRECTORY_NAME),
};
