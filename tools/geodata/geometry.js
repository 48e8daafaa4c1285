/** Returns the unsigned planar area of a ring of `[x, y]` points. */
export function getRingArea(ring) {
  const doubleArea = ring.reduce((sum, [x, y], index) => {
    const [previousX, previousY] = ring.at(index - 1);
    return sum + (previousX - x) * (previousY + y);
  }, 0);
  return Math.abs(doubleArea) / 2;
}
