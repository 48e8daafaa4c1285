const KM_PER_DEGREE = 111.2;

/** Estimates a town's built-up radius: 9 km for Paris, 1 km for Positano. */
export function estimateTownRadiusKm(population) {
  return 0.006 * Math.sqrt(population) + 0.5;
}

/** Returns the PostgreSQL `box` literal around a town's built-up radius. */
export function formatTownBounds({ lat, lon, population }) {
  const latRadius = estimateTownRadiusKm(population) / KM_PER_DEGREE;
  const lonRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius]
    .map(degrees => degrees.toFixed(4))
    .join(',');
}
