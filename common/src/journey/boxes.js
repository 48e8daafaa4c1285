// A box is `{ x, y, width, height }`, where `x` and `y` are its centre.

export function getBoundingBox(points) {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const width = Math.max(...xValues) - left;
  const height = Math.max(...yValues) - top;
  return { x: left + width / 2, y: top + height / 2, width, height };
}

export function areOverlapping(first, second, gap = 0) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap
  );
}

export function isInside(inner, outer) {
  return (
    Math.abs(inner.x - outer.x) <= (outer.width - inner.width) / 2 &&
    Math.abs(inner.y - outer.y) <= (outer.height - inner.height) / 2
  );
}

// Separating-axis test on the two box axes and the segment's normal.
function isCrossedBySegment(box, [fromX, fromY], [toX, toY]) {
  const deltaX = toX - fromX;
  const deltaY = toY - fromY;
  const centerX = fromX + deltaX / 2 - box.x;
  const centerY = fromY + deltaY / 2 - box.y;
  return (
    2 * Math.abs(centerX) <= box.width + Math.abs(deltaX) &&
    2 * Math.abs(centerY) <= box.height + Math.abs(deltaY) &&
    2 * Math.abs(centerX * deltaY - centerY * deltaX) <=
      box.width * Math.abs(deltaY) + box.height * Math.abs(deltaX)
  );
}

/** `line` is `{ points, bounds }`, where `bounds` is its bounding box. */
export function isCrossedByLine(box, { points, bounds }) {
  return (
    areOverlapping(box, bounds) &&
    points.some(
      (point, index) =>
        index > 0 && isCrossedBySegment(box, points[index - 1], point),
    )
  );
}
