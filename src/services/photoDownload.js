import { ApiError } from '@/utils/errors';

const RENDITION_FORMATS = {
  image: { extension: 'jpg', mimeType: 'image/jpeg' },
  video: { extension: 'mp4', mimeType: 'video/mp4' },
};

// A download reports its HTTP status, but not the code in the response body.
const ERROR_CODES_BY_STATUS = {
  404: 'NOT_FOUND',
  409: 'RENDITION_PENDING',
  422: 'RENDITION_FAILED',
  500: 'INTERNAL_ERROR',
  503: 'DATABASE_UNAVAILABLE',
};

/**
 * Downloads the original of `photo`, or with `isRendition` its display
 * rendition, which has no location. Resolves with `{ path, mimeType }`.
 */
export async function downloadPhoto(
  api,
  photo,
  { isRendition, onProgress, signal },
) {
  const { mimeType, ...file } = describeFile(photo, isRendition);
  try {
    const path = await api.downloadFile({ ...file, onProgress, signal });
    return { path, mimeType };
  } catch (error) {
    throw addErrorCode(error);
  }
}

function addErrorCode(error) {
  const code = ERROR_CODES_BY_STATUS[error.status];
  return code
    ? new ApiError(code, error.message, { status: error.status, cause: error })
    : error;
}

// The receiver of a file detects its format from the extension of fileName.
function describeFile(photo, isRendition) {
  const { originalUrl, displayUrl, fileName } = photo;
  if (!isRendition) {
    return { path: originalUrl, fileName, mimeType: photo.mimeType };
  }
  const { extension, mimeType } = RENDITION_FORMATS[photo.kind];
  const baseName = fileName.replace(/\.[^.]*$/, '');
  return { path: displayUrl, fileName: `${baseName}.${extension}`, mimeType };
}
