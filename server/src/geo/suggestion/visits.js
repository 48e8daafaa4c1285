// A visit is a run of consecutive photos in one area:
// { lat, lon, photoCount, arrivalMs, departureMs }.

import { getDistanceKm } from '@homeroll/common/journey/distance';

const MS_PER_HOUR = 3_600_000;
const MAX_TRAVEL_KMH = 1100;

// A single photo is an outlier when reaching it multiplies the distance by this.
const OUTLIER_DETOUR_FACTOR = 5;

export function getTravelHours(from, to) {
  return (to.arrivalMs - from.departureMs) / MS_PER_HOUR;
}

/**
 * Merges consecutive visits at most `maxDistanceKm` apart. The result keeps
 * the position of the one with more photos.
 */
export function mergeNearbyVisits(visits, maxDistanceKm) {
  const merged = [];
  for (const visit of visits) {
    const previous = merged.at(-1);
    if (previous && getDistanceKm(previous, visit) <= maxDistanceKm) {
      merged[merged.length - 1] = {
        ...(visit.photoCount > previous.photoCount ? visit : previous),
        photoCount: previous.photoCount + visit.photoCount,
        arrivalMs: previous.arrivalMs,
        departureMs: visit.departureMs,
      };
    } else {
      merged.push(visit);
    }
  }
  return merged;
}

/** Keeps the `maxCount` visits with the most photos, in time order. */
export function keepLargestVisits(visits, maxCount) {
  const largest = new Set(
    visits.toSorted((a, b) => b.photoCount - a.photoCount).slice(0, maxCount),
  );
  return visits.filter(visit => largest.has(visit));
}

function isUnreachable(from, to) {
  return getDistanceKm(from, to) / getTravelHours(from, to) > MAX_TRAVEL_KMH;
}

function isOffRoute(visits, index) {
  const [previous, visit, next] = [-1, 0, 1].map(step => visits[index + step]);
  if (previous && next) {
    const detourKm =
      getDistanceKm(previous, visit) + getDistanceKm(visit, next);
    return detourKm > OUTLIER_DETOUR_FACTOR * getDistanceKm(previous, next);
  }
  // An unreachable first or last visit is the outlier only if a third visit
  // shows that its neighbour is not.
  if (visits.length < 3) {
    return false;
  }
  return next
    ? isUnreachable(visit, next) && !isOffRoute(visits, index + 1)
    : isUnreachable(previous, visit) && !isOffRoute(visits, index - 1);
}

/**
 * Removes visits that have a single photo. In an album that has about
 * one photo a town, it removes only those that are off the route.
 */
export function removeOutlierVisits(visits) {
  const confirmedVisits = visits.filter(visit => visit.photoCount > 1);
  const confirmedPhotoCount = confirmedVisits.reduce(
    (sum, visit) => sum + visit.photoCount,
    0,
  );
  if (confirmedPhotoCount > visits.length - confirmedVisits.length) {
    return confirmedVisits;
  }
  return visits.filter(
    (visit, index) => visit.photoCount > 1 || !isOffRoute(visits, index),
  );
}
