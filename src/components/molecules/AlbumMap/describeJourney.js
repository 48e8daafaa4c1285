import { getJourneyDistanceKm } from '@homeroll/common/journey/route';

/** `t` is bound to the journey namespace. */
export function formatDistance(t, distanceKm) {
  return t('distance', { distanceKm: Math.round(distanceKm) });
}

/** Returns "4 legs · 568 km", or '' for a journey without legs. */
export function formatJourneySummary(t, { stops, legs }) {
  if (legs.length === 0) {
    return '';
  }
  const distance = formatDistance(t, getJourneyDistanceKm({ stops }));
  return `${t('legCount', { count: legs.length })} · ${distance}`;
}

/** Returns the accessibility label of the map. */
export function describeMap(t, album, route) {
  const names = route.stops
    .map(stop => stop.name)
    .filter(Boolean)
    .join(', ');
  const key = album.stops.length > 0 ? 'journeyMap' : 'placesMap';
  return [t(key, { names }), formatJourneySummary(t, album)]
    .filter(Boolean)
    .join('. ');
}
