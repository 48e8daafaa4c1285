/** Logical side of a map tile, in points, whatever its pixel density. */
export const TILE_SIZE = 256;

// Web Mercator ends at the latitude where the world is square.
const MAX_LATITUDE = 85.0511287798;

/**
 * Projects `[lon, lat]` to Web Mercator `[x, y]`, where the world spans 0 to 1
 * from its north-west corner. `x` leaves that range when `lon` is beyond ±180.
 */
export function projectToWorld([lon, lat]) {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const northing = Math.asinh(Math.tan((clampedLat * Math.PI) / 180));
  return [lon / 360 + 0.5, 0.5 - northing / (2 * Math.PI)];
}

/** Inverts `projectToWorld`. */
export function unprojectFromWorld([x, y]) {
  const northing = (0.5 - y) * 2 * Math.PI;
  return [(x - 0.5) * 360, (Math.atan(Math.sinh(northing)) * 180) / Math.PI];
}
