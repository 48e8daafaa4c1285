import { rgbaToThumbHash } from 'thumbhash';
import { limitDecodes } from '../decodeLimit.js';
import { fitSize, THUMBNAIL_BOUNDS } from '../dimensions.js';
import { openImage } from './openImage.js';

const WEBP_OPTIONS = { quality: 80, effort: 2 };
const THUMB_HASH_INPUT_SIDE = 32;

/** Encodes an upright image with the aspect ratio of `size` as the thumbnail. */
export function createThumbnail(source, size) {
  return limitDecodes(() =>
    openImage(source)
      .resize({ ...fitSize(size, THUMBNAIL_BOUNDS), fit: 'fill' })
      .keepIccProfile()
      .webp(WEBP_OPTIONS)
      .toBuffer(),
  );
}

/** Returns the base64 ThumbHash that the app draws while a thumbnail loads. */
export async function createThumbHash(thumbnail) {
  const { data, info } = await openImage(thumbnail, { ignoreIcc: true })
    .resize(THUMB_HASH_INPUT_SIDE, THUMB_HASH_INPUT_SIDE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hash = rgbaToThumbHash(info.width, info.height, data);
  return Buffer.from(hash).toString('base64');
}
