import { unwrapLongitude } from '@homeroll/common/journey/distance';

/** Returns a leg's two `[lon, lat]` ends, at most 180 degrees apart. */
export function getLegEndpoints(from, to) {
  return [
    [from.lon, from.lat],
    [unwrapLongitude(to.lon, from.lon), to.lat],
  ];
}
