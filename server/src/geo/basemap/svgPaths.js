import { TILE_SIZE } from '@homeroll/common/journey/mercator';

// Geometry this close to the tile, in points, can still affect its pixels.
const TILE_MARGIN = 16;

// Returns a bit for each edge of the tile that the point lies beyond.
function getOutcode([x, y]) {
  const limit = TILE_SIZE + TILE_MARGIN;
  return (
    (x < -TILE_MARGIN ? 1 : 0) |
    (x > limit ? 2 : 0) |
    (y < -TILE_MARGIN ? 4 : 0) |
    (y > limit ? 8 : 0)
  );
}

function isNearTile(points) {
  return points.reduce((shared, point) => shared & getOutcode(point), 15) === 0;
}

// Removing a vertex that is beyond the same edge as both its neighbours does
// not change the part of the ring that covers the tile.
function removeHiddenVertices(ring) {
  const keptPoints = [];
  for (const [index, point] of ring.entries()) {
    const isHidden =
      index > 0 &&
      index < ring.length - 1 &&
      (getOutcode(keptPoints.at(-1)) &
        getOutcode(point) &
        getOutcode(ring[index + 1])) !==
        0;
    if (!isHidden) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}

function formatPoint([x, y]) {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function moveTowards([x, y], [targetX, targetY], maxDistance) {
  const distance = Math.hypot(targetX - x, targetY - y);
  const fraction = Math.min(0.5, maxDistance / distance);
  return [x + (targetX - x) * fraction, y + (targetY - y) * fraction];
}

function formatRoundedRing(closedRing, cornerRadius) {
  const ring = closedRing.slice(1);
  const corners = ring.map((point, index) => {
    const previous = ring.at(index - 1);
    const next = ring[(index + 1) % ring.length];
    const entry = formatPoint(moveTowards(point, previous, cornerRadius));
    const exit = formatPoint(moveTowards(point, next, cornerRadius));
    return `${entry}Q${formatPoint(point)} ${exit}`;
  });
  return `M${corners.join('L')}Z`;
}

function formatLine(points) {
  return `M${points.map(formatPoint).join(' ')}`;
}

/** Returns SVG path data for open lines, in tile points. */
export function formatLines(lines) {
  return lines.filter(isNearTile).map(formatLine).join('');
}

/**
 * Returns SVG path data for closed rings. A positive `cornerRadius` hides the
 * vertices of magnified geometry.
 */
export function formatRings(rings, cornerRadius) {
  return rings
    .filter(isNearTile)
    .map(removeHiddenVertices)
    .map(ring =>
      cornerRadius > 0
        ? formatRoundedRing(ring, cornerRadius)
        : `${formatLine(ring)}Z`,
    )
    .join('');
}
