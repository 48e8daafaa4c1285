// A slot is [coverIndex, left, top, width, height, tiltDegrees], with lengths in
// percent of the collage. Slots are drawn in order, so cover 0 is on top.
const SLOTS_BY_PRINT_COUNT = {
  1: [[[0, 13, 3, 74, 93, -2]], [[0, 15, 3, 70, 93, 1.5]]],
  2: [
    [
      [1, 55, 14, 44, 76, 3],
      [0, 1, 4, 59, 90, -2],
    ],
    [
      [1, 1.5, 4, 43, 74, -3],
      [0, 39, 7, 60, 89, 1.5],
    ],
  ],
  3: [
    [
      [1, 59, 2, 40, 52, 3],
      [2, 56, 46, 42, 51, -2],
      [0, 1, 6, 60, 88, -2],
    ],
    [
      [1, 1.5, 10, 32, 74, -3],
      [2, 67, 15, 31.5, 74, 3],
      [0, 25, 3, 50, 93, -1],
    ],
  ],
  4: [
    [
      [1, 60, 2, 39, 52, 3],
      [2, 69, 45, 30.5, 52, -3],
      [3, 46, 48, 29, 51, 2],
      [0, 1, 7, 57, 86, -2],
    ],
    [
      [1, 1.5, 5, 32, 73, -3],
      [2, 65, 2, 34, 53, 3],
      [3, 61, 47, 37.5, 50, -2],
      [0, 23, 8, 50, 84, 1.5],
    ],
  ],
};

function createSlot([coverIndex, left, top, width, height, tiltDegrees]) {
  return {
    coverIndex,
    tiltDegrees,
    frame: {
      position: 'absolute',
      left: `${left}%`,
      top: `${top}%`,
      width: `${width}%`,
      height: `${height}%`,
    },
  };
}

/** Returns the slots for 1 to 4 prints, always the same for one `albumId`. */
export function getCollageSlots(albumId, printCount) {
  const variants = SLOTS_BY_PRINT_COUNT[printCount];
  // The end of a UUIDv7 is random; its start is a timestamp.
  const variantIndex = albumId.charCodeAt(albumId.length - 1) % variants.length;
  return variants[variantIndex].map(createSlot);
}
