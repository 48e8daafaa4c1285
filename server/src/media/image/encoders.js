import {
  DISPLAY_BOUNDS,
  fitSize,
  THUMBNAIL_BOUNDS,
} from '@homeroll/common/renditionSizes';

const JPEG_OPTIONS = { quality: 80 };
const WEBP_OPTIONS = { quality: 80, effort: 2 };

function resizeImage(image, size, bounds) {
  return image
    .resize({ ...fitSize(size, bounds), fit: 'fill' })
    .flatten({ background: 'white' });
}

/** `image` is an upright sharp pipeline with the aspect ratio of `size`. */
export function encodeDisplayImage(image, size) {
  return resizeImage(image, size, DISPLAY_BOUNDS).jpeg(JPEG_OPTIONS).toBuffer();
}

/** `image` is an upright sharp pipeline with the aspect ratio of `size`. */
export function encodeThumbnail(image, size) {
  return resizeImage(image, size, THUMBNAIL_BOUNDS)
    .webp(WEBP_OPTIONS)
    .toBuffer();
}
