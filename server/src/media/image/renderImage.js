import { DISPLAY_BOUNDS, fitSize } from '@homeroll/common/renditionSizes';
import { limitDecodes } from '../decodeLimit.js';
import {
  assertPixelCount,
  createUnsupportedTypeError,
  throwUnreadableError,
} from '../mediaErrors.js';
import { decodeHeic } from './decodeHeic.js';
import { encodeDisplayImage, encodeThumbnail } from './encoders.js';
import { attachIccProfile, findHeicProfile } from './heicProfile.js';
import { openImage } from './openImage.js';

const MAX_KEPT_PROFILE_BYTES = 8192;
const RASTER_FORMATS = ['gif', 'heif', 'jpeg', 'png', 'tiff', 'webp'];
const RGB_SPACES = ['srgb', 'rgb16'];

async function readHeader(filePath) {
  const header = await openImage(filePath)
    .metadata()
    .catch(throwUnreadableError);
  // sharp detects the format again, and would draw an SVG that has another
  // format's signature, together with the files that it references.
  if (!RASTER_FORMATS.includes(header.format)) {
    throw createUnsupportedTypeError(header.format);
  }
  assertPixelCount(header);
  return header;
}

function encodeOriginal(encode, filePath, { autoOrient: size, icc, space }) {
  const image = openImage(filePath).autoOrient();
  // Keeping an RGB profile preserves wide-gamut colour at a third of the CPU
  // time of converting. A large profile would outweigh the thumbnail.
  if (RGB_SPACES.includes(space) && icc?.length <= MAX_KEPT_PROFILE_BYTES) {
    image.keepIccProfile();
  } else if (icc) {
    image.withIccProfile('srgb');
  }
  return limitDecodes(encode, image, size).catch(throwUnreadableError);
}

async function createDisplayImage(filePath, header) {
  // sharp's prebuilt libvips reads an HEVC image's header but not its pixels.
  if (header.compression !== 'hevc') {
    return encodeOriginal(encodeDisplayImage, filePath, header);
  }
  const jpeg = await decodeHeic(filePath).catch(throwUnreadableError);
  const iccProfile = await findHeicProfile(filePath, header);
  return iccProfile ? attachIccProfile(jpeg, iccProfile) : jpeg;
}

// A JPEG decodes faster at thumbnail size, so making the thumbnail alone halves
// the wait. The second decode adds a third to the CPU time, which only pays
// while no other image competes for it.
function shouldDeferDisplay({ format, autoOrient: size }) {
  return (
    format === 'jpeg' &&
    fitSize(size, DISPLAY_BOUNDS).width < size.width &&
    limitDecodes.activeCount === 0
  );
}

export async function renderDisplayImage(filePath) {
  return createDisplayImage(filePath, await readHeader(filePath));
}

/**
 * Returns `{ width, height, renditions }`. With `canDeferDisplay`, `renditions`
 * lacks `display` where that makes the thumbnail available sooner.
 */
export async function renderImage(filePath, { canDeferDisplay }) {
  const header = await readHeader(filePath);
  const size = header.autoOrient;
  if (canDeferDisplay && shouldDeferDisplay(header)) {
    const thumbnail = await encodeOriginal(encodeThumbnail, filePath, header);
    return { ...size, renditions: { thumbnail } };
  }
  const display = await createDisplayImage(filePath, header);
  const image = openImage(display).keepIccProfile();
  const thumbnail = await limitDecodes(encodeThumbnail, image, size);
  return { ...size, renditions: { thumbnail, display } };
}
