import {
  downloadFile as startDownload,
  mkdir,
  stopDownload,
} from '@dr.pogodin/react-native-fs';

import { createError } from './createError';
import { DOWNLOAD_DIRECTORY } from './directories';
import { createUniqueName, deletePath } from './files';

const TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 100;

function createAbortError() {
  return createError('The download was aborted', { name: 'AbortError' });
}

function runDownload({ url, headers, path, onProgress, signal }) {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(createAbortError());
      return;
    }
    const { jobId, promise } = startDownload({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        // contentLength is -1 when the response has no Content-Length.
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // On iOS, `promise` never settles after an interruption that could be
      // resumed; this callback is the only report.
      resumable: () => reject(new Error('The download was interrupted')),
    });
    const abortDownload = () => {
      reject(createAbortError());
      stopDownload(jobId);
    };
    signal?.addEventListener('abort', abortDownload);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', abortDownload));
  });
}

export async function downloadFile({ fileName, ...request }) {
  // One directory for each download lets two files keep the same fileName.
  const directory = `${DOWNLOAD_DIRECTORY}/${createUniqueName()}`;
  const path = `${directory}/${fileName.replaceAll('/', '_')}`;
  await mkdir(directory);
  try {
    const { statusCode } = await runDownload({ ...request, path });
    if (statusCode !== 200) {
      throw createError(`The download failed with status ${statusCode}`, {
        status: statusCode,
      });
    }
    return path;
  } catch (error) {
    await deletePath(directory);
    throw error;
  }
}
