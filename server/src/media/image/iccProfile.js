const APP2_MARKER = 0xffe2;
const START_OF_IMAGE_LENGTH = 2;
// The identifier, then "chunk 1 of 1".
const ICC_SEGMENT_PREFIX = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');

/**
 * Labels `jpeg` with `iccProfile` (under 64 kB). sharp can only attach a
 * profile by converting the pixels to it, which is wrong for raw pixels that
 * are already in that colour space.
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
