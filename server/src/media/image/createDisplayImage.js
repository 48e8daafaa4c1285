import { limitDecodes } from '../decodeLimit.js';
import { assertPixelCount, throwUnreadableError } from '../mediaErrors.js';
import { readTags } from '../metadata/readTags.js';
import { decodeHeic } from './decodeHeic.js';
import { encodeDisplayImage } from './encodeDisplayImage.js';
import { attachIccProfile } from './iccProfile.js';
import { openImage } from './openImage.js';

const MAX_KEPT_PROFILE_BYTES = 8192;
const MAX_ATTACHED_PROFILE_BYTES = 65_000;
const RGB_SPACES = ['srgb', 'rgb16'];
// The code for Display P3 in a HEIF `nclx` box (ITU-T H.273).
const DISPLAY_P3_PRIMARIES = 12;

async function loadDisplayP3Profile() {
  const labelledImage = await openImage({
    create: { width: 1, height: 1, channels: 3, background: 'black' },
  })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  return (await openImage(labelledImage).metadata()).icc;
}

async function findHeicProfile(filePath, { icc }) {
  if (icc) {
    return icc.length <= MAX_ATTACHED_PROFILE_BYTES ? icc : null;
  }
  const tags = await readTags(filePath, 'image/heic');
  return tags['QuickTime:ColorPrimaries'] === DISPLAY_P3_PRIMARIES
    ? loadDisplayP3Profile()
    : null;
}

async function convertHeic(filePath, header) {
  const jpeg = await decodeHeic(filePath).catch(throwUnreadableError);
  const iccProfile = await findHeicProfile(filePath, header);
  return iccProfile ? attachIccProfile(jpeg, iccProfile) : jpeg;
}

function convertImage(filePath, { autoOrient: size, icc, space }) {
  const image = openImage(filePath).autoOrient();
  // Keeping an RGB profile preserves wide-gamut colour at a third of the CPU
  // time of converting. A large profile would outweigh the thumbnail.
  if (RGB_SPACES.includes(space) && icc?.length <= MAX_KEPT_PROFILE_BYTES) {
    image.keepIccProfile();
  } else if (icc) {
    image.withIccProfile('srgb');
  }
  return limitDecodes(encodeDisplayImage, image, size).catch(
    throwUnreadableError,
  );
}

/** Returns the display JPEG and the original's upright `width` and `height`. */
export async function createDisplayImage(filePath) {
  const header = await openImage(filePath)
    .metadata()
    .catch(throwUnreadableError);
  assertPixelCount(header);
  // sharp's prebuilt libvips reads an HEVC image's header but not its pixels.
  const convert = header.compression === 'hevc' ? convertHeic : convertImage;
  return { ...header.autoOrient, display: await convert(filePath, header) };
}
