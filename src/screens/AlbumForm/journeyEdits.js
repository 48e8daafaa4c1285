import { getDistanceKm } from '@homeroll/common/journey/distance';

// A new leg longer than this defaults to 'plane'.
const FLIGHT_DISTANCE_KM = 1000;

// `key` distinguishes two visits to one place; albumSchema strips it.
function createStop({ name, country, lat, lon }, key) {
  return { key: String(key), name, country, lat, lon };
}

export function createJourney({ stops, legModes }) {
  return { stops: stops.map(createStop), legModes };
}

function chooseLegMode({ stops, legModes }, from, to) {
  const fromIndex = stops.findIndex(stop => stop.key === from.key);
  const toIndex = stops.findIndex(stop => stop.key === to.key);
  if (toIndex !== -1 && Math.abs(toIndex - fromIndex) === 1) {
    return legModes[Math.min(fromIndex, toIndex)];
  }
  if (getDistanceKm(from, to) > FLIGHT_DISTANCE_KM) {
    return 'plane';
  }
  const inheritedMode = legModes[fromIndex] ?? legModes.at(-1) ?? 'car';
  return inheritedMode === 'plane' ? 'car' : inheritedMode;
}

/** Stops that remain adjacent keep their mode; a new leg gets a default. */
function replaceStops(journey, stops) {
  return {
    stops,
    legModes: stops
      .slice(1)
      .map((to, index) => chooseLegMode(journey, stops[index], to)),
  };
}

export function addStop(journey, place) {
  const lastKey = Math.max(-1, ...journey.stops.map(stop => Number(stop.key)));
  const stop = createStop(place, lastKey + 1);
  return replaceStops(journey, [...journey.stops, stop]);
}

export function removeStop(journey, index) {
  const stops = journey.stops.filter((_, stopIndex) => stopIndex !== index);
  return replaceStops(journey, stops);
}

export function moveStop(journey, fromIndex, toIndex) {
  const stops = [...journey.stops];
  stops.splice(toIndex, 0, ...stops.splice(fromIndex, 1));
  return replaceStops(journey, stops);
}

export function setLegMode(journey, index, mode) {
  const legModes = [...journey.legModes];
  legModes[index] = mode;
  return { ...journey, legModes };
}
