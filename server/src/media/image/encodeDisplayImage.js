import { DISPLAY_BOUNDS, fitSize } from '../dimensions.js';

const JPEG_QUALITY = 80;

/** Encodes a sharp pipeline of the upright `size` as the display JPEG. */
export function encodeDisplayImage(image, size) {
  return image
    .resize({ ...fitSize(size, DISPLAY_BOUNDS), fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
