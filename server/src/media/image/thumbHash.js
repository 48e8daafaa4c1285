import { rgbaToThumbHash } from 'thumbhash';
import { openImage } from './openImage.js';

const INPUT_SIDE = 32;

/** Returns the base64 ThumbHash that the app draws while a thumbnail loads. */
export async function createThumbHash(thumbnail) {
  const { data, info } = await openImage(thumbnail, { ignoreIcc: true })
    .resize(INPUT_SIDE, INPUT_SIDE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hash = rgbaToThumbHash(info.width, info.height, data);
  return Buffer.from(hash).toString('base64');
}
