import { ApiError } from '@/utils/errors';
import { runBatch } from './batch';

const RENDITION_EXTENSIONS = { image: 'jpg', video: 'mp4' };

// A download reports its HTTP status, but not the code in the response body.
const ERROR_CODES_BY_STATUS = {
  404: 'NOT_FOUND',
  409: 'RENDITION_PENDING',
  500: 'INTERNAL_ERROR',
  503: 'DATABASE_UNAVAILABLE',
};

/**
 * Downloads `photos` into the device's photo library: their originals, or with
 * `isRendition` their display renditions. Resolves with `{ succeeded, failed }`,
 * which omit the photos that `signal` aborted.
 */
export async function saveToDeviceLibrary(
  { api, platform },
  { photos, isRendition, onProgress, signal },
) {
  const fractionsById = new Map();
  let completedFraction = 0;

  function reportProgress(photo, fraction) {
    completedFraction += fraction - (fractionsById.get(photo.id) ?? 0);
    fractionsById.set(photo.id, fraction);
    onProgress(completedFraction / photos.length);
  }

  async function savePhoto(photo) {
    signal.throwIfAborted();
    const path = await api
      .downloadFile({
        ...describeFile(photo, isRendition),
        onProgress: fraction => reportProgress(photo, fraction),
        signal,
      })
      .catch(error => {
        throw addErrorCode(error);
      });
    try {
      await platform.photoLibrary.saveFile({ path, kind: photo.kind });
    } finally {
      await platform.fileSystem.deleteDownload(path);
      reportProgress(photo, 1);
    }
  }

  const outcomes = await runBatch(photos, savePhoto);
  return {
    succeeded: outcomes.filter(({ error }) => !error).map(({ item }) => item),
    failed: outcomes
      .filter(({ error }) => error && error.name !== 'AbortError')
      .map(({ item, error }) => ({ photo: item, error })),
  };
}

function addErrorCode(error) {
  const code = ERROR_CODES_BY_STATUS[error.status];
  return code
    ? new ApiError(code, error.message, { status: error.status, cause: error })
    : error;
}

// The device library detects the format from the extension of fileName.
function describeFile(photo, isRendition) {
  if (!isRendition) {
    return { path: photo.originalUrl, fileName: photo.fileName };
  }
  const baseName = photo.fileName.replace(/\.[^.]*$/, '');
  return {
    path: photo.displayUrl,
    fileName: `${baseName}.${RENDITION_EXTENSIONS[photo.kind]}`,
  };
}
