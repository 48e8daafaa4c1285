const OFFSET = 4;

/** Returns the style of a solid shadow drawn behind a sibling of equal size. */
export function createOffsetShadow(color) {
  return {
    position: 'absolute',
    top: OFFSET,
    left: OFFSET,
    right: -OFFSET,
    bottom: -OFFSET,
    backgroundColor: color,
  };
}

export const pressedOntoShadow = {
  transform: [{ translateX: OFFSET }, { translateY: OFFSET }],
};
