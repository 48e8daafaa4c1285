import { ApiError } from '../http/ApiError.js';

// Leaves room above the 200 megapixels of the largest phone sensors.
const MAX_PIXEL_COUNT = 250_000_000;

export function createUnsupportedTypeError(typeName) {
  return new ApiError(
    'UNSUPPORTED_MEDIA_TYPE',
    `The file's content is ${typeName}, not a supported photo or video format`,
  );
}

/** The message omits `cause`, because a decoder's names storage paths. */
export function throwUnreadableError(cause) {
  throw new ApiError(
    'UNREADABLE_MEDIA',
    'The file is damaged, truncated or uses an unsupported codec',
    { cause },
  );
}

export function assertPixelCount({ width, height }) {
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'TOO_MANY_PIXELS',
      `${width} x ${height} pixels exceeds MAX_PIXEL_COUNT ${MAX_PIXEL_COUNT}`,
    );
  }
}

export function createMissingOriginalError(photo) {
  return new ApiError(
    'NOT_FOUND',
    `The original of photo ${photo.id} is not in storage`,
  );
}
