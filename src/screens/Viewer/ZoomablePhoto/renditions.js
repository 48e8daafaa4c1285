import { DISPLAY_BOUNDS, fitSize } from '@homeroll/common/renditionSizes';
import { PixelRatio, Platform } from 'react-native';

// Android refuses to draw a bitmap above 100 MiB, at 4 bytes a pixel.
const MAX_DECODED_PIXEL_COUNT = 25_000_000;
const MAX_DECODED_SIDE = 8192;
const DECODABLE_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  // Android decodes HEIC only on some devices.
  ...Platform.select({ ios: ['image/heic', 'image/heif'], default: [] }),
];

export function getDisplaySize(photo) {
  return fitSize(photo, DISPLAY_BOUNDS);
}

function isOriginalDecodable({ mimeType, width, height }) {
  return (
    DECODABLE_MIME_TYPES.includes(mimeType) &&
    width * height <= MAX_DECODED_PIXEL_COUNT &&
    Math.max(width, height) <= MAX_DECODED_SIDE
  );
}

/**
 * Returns the zoom scale above which `photo`, `fittedWidth` points wide at scale
 * 1, needs its original; Infinity if that is unsafe or has no more detail.
 */
export function getOriginalMinScale(photo, fittedWidth) {
  const displayWidth = getDisplaySize(photo).width;
  if (photo.width <= displayWidth || !isOriginalDecodable(photo)) {
    return Infinity;
  }
  return Math.max(1, displayWidth / (fittedWidth * PixelRatio.get()));
}
