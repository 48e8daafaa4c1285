/**
 * Returns `segmentCount + 1` world points from `from` to `to`. The midpoint is
 * `bend` times the distance to the right of travel, or to the left if negative.
 */
export function buildParabola(from, to, { bend, segmentCount }) {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const fraction = index / segmentCount;
    const offset = 4 * bend * fraction * (1 - fraction);
    return [
      from[0] + deltaX * fraction - deltaY * offset,
      from[1] + deltaY * fraction + deltaX * offset,
    ];
  });
}
