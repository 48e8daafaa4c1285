import { readTags } from '../metadata/readTags.js';
import { openImage } from './openImage.js';

// The code for Display P3 in a HEIF `nclx` box (ITU-T H.273).
const DISPLAY_P3_PRIMARIES = 12;

const APP2_MARKER = 0xffe2;
const START_OF_IMAGE_LENGTH = 2;
// The identifier, then "chunk 1 of 1".
const ICC_SEGMENT_PREFIX = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
const MAX_SEGMENT_PROFILE_BYTES = 65_519;

async function loadDisplayP3Profile() {
  const labelledImage = await openImage(Buffer.alloc(3), {
    raw: { width: 1, height: 1, channels: 3 },
  })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  return (await openImage(labelledImage).metadata()).icc;
}

/** Returns the ICC profile of a HEIC's pixels, or null to treat them as sRGB. */
export async function findHeicProfile(filePath, { icc }) {
  if (icc) {
    return icc.length <= MAX_SEGMENT_PROFILE_BYTES ? icc : null;
  }
  const tags = await readTags(filePath, 'image/heic');
  return tags['QuickTime:ColorPrimaries'] === DISPLAY_P3_PRIMARIES
    ? loadDisplayP3Profile()
    : null;
}

/**
 * Labels `jpeg` with `iccProfile`. sharp can only attach a profile by
 * converting the pixels to it, and these are already in that colour space.
 */
export function attachIccProfile(jpeg, iccProfile) {
  const header = Buffer.alloc(4);
  header.writeUInt16BE(APP2_MARKER, 0);
  header.writeUInt16BE(2 + ICC_SEGMENT_PREFIX.length + iccProfile.length, 2);
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_LENGTH),
    header,
    ICC_SEGMENT_PREFIX,
    iccProfile,
    jpeg.subarray(START_OF_IMAGE_LENGTH),
  ]);
}
