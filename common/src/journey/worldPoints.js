import { TILE_SIZE, unprojectFromWorld } from './mercator.js';

/** Returns the side of the whole world at `zoom`, in points. */
export function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the `[lon, lat]` of a world point, with `lon` from -180 to 180. */
export function toCoordinates([x, y]) {
  return unprojectFromWorld([x - Math.floor(x), y]);
}

/**
 * Returns a line of world points as `[lon, lat]` segments that each end at the
 * antimeridian. MapKit rejects a longitude beyond ±180, and joins 179 to -179
 * the long way.
 */
export function splitAtAntimeridian(points) {
  let turnCount = Math.floor(points[0][0]);
  const segments = [[]];
  const addPoint = ([x, y]) =>
    segments.at(-1).push(unprojectFromWorld([x - turnCount, y]));

  points.forEach(([x, y], index) => {
    if (Math.floor(x) !== turnCount) {
      const [previousX, previousY] = points[index - 1];
      const edgeX = Math.max(turnCount, Math.floor(x));
      const fraction = (edgeX - previousX) / (x - previousX);
      const crossing = [edgeX, previousY + (y - previousY) * fraction];
      addPoint(crossing);
      turnCount = Math.floor(x);
      segments.push([]);
      addPoint(crossing);
    }
    addPoint([x, y]);
  });
  return segments;
}
