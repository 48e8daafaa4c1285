const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance between two `{ lat, lon }` points. */
export function getDistanceKm(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  // Rounding can push `haversine` above 1 for antipodal points.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/**
 * Shifts `lon` by whole turns to within 180 degrees of `referenceLon`, so that
 * a line between the two takes the short way across the antimeridian.
 */
export function unwrapLongitude(lon, referenceLon) {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}
