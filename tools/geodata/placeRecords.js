import { buildSearchKey } from '../../server/src/geo/searchKey.js';

// A name's weight is the place's population times its factor.
const ALTERNATE_NAME_FACTOR = 0.05;
const FACTOR_BY_KIND = { town: 1, country: 0.5, region: 0.15 };
const DISTRICT_FACTOR = 0.3;
const MIN_POPULATION = 300;

// An airport ranks like a town of this population, below the city it serves.
const LARGE_AIRPORT_WEIGHT = 30_000;
const SMALL_AIRPORT_WEIGHT = 2_000;
const IATA_CODE_FACTOR = 4;

const MAX_KEY_LENGTH = 60;
const GENERIC_AIRPORT_WORDS = /^(airport|international|regional|municipal)\b/;

// "London Heathrow Airport" is also found as "heathrow".
function listWordSuffixes(name) {
  const words = buildSearchKey(name).split(' ');
  return words
    .map((_, index) => words.slice(index).join(' '))
    .filter(suffix => !GENERIC_AIRPORT_WORDS.test(suffix));
}

function listWeightedNames(place) {
  if (place.kind === 'airport') {
    const weight = place.isLarge ? LARGE_AIRPORT_WEIGHT : SMALL_AIRPORT_WEIGHT;
    const names = [
      place.name,
      ...listWordSuffixes(place.name),
      `${place.municipality} airport`,
    ];
    return [
      [weight * IATA_CODE_FACTOR, [place.iataCode]],
      [weight, names],
    ];
  }
  const weight =
    Math.max(place.population, MIN_POPULATION) *
    FACTOR_BY_KIND[place.kind] *
    (place.isDistrict ? DISTRICT_FACTOR : 1);
  return [
    [weight, [place.name]],
    [weight * ALTERNATE_NAME_FACTOR, place.alternateNames],
  ];
}

// A key that occurs twice keeps its first, highest weight.
function buildKeyGroups(place) {
  const seenKeys = new Set(['']);
  const groups = [];
  for (const [weight, names] of listWeightedNames(place)) {
    const keys = [...new Set(names.map(buildSearchKey))].filter(
      key => !seenKeys.has(key) && key.length <= MAX_KEY_LENGTH,
    );
    keys.forEach(key => seenKeys.add(key));
    groups.push([Math.round(weight), ...keys]);
  }
  return groups.filter(group => group.length > 1);
}

function buildQualifierKey(place, abbreviationsByCountry) {
  const qualifiers = [
    place.region,
    /^[A-Z]+$/.test(place.regionCode) ? place.regionCode : null,
    place.country,
    ...(abbreviationsByCountry.get(place.countryCode) ?? []),
  ];
  const words = buildSearchKey(qualifiers.join(' ')).split(' ');
  return [...new Set(words)].join(' ');
}

/**
 * Returns the lines of places.ndjson, most populous first. Each of a record's
 * `keyGroups` is a weight followed by the search keys that have that weight.
 */
export function buildPlaceRecords({ towns, countries, regions, airports }) {
  const abbreviationsByCountry = new Map(
    countries.map(country => [country.countryCode, country.abbreviations]),
  );
  return [...countries, ...regions, ...towns, ...airports]
    .sort((a, b) => b.population - a.population)
    .map(place => ({
      kind: place.kind,
      name: place.name,
      region: place.region,
      country: place.country,
      lat: Number(place.lat.toFixed(4)),
      lon: Number(place.lon.toFixed(4)),
      population: place.population,
      isDistrict: place.isDistrict ?? false,
      qualifierKey: buildQualifierKey(place, abbreviationsByCountry),
      keyGroups: buildKeyGroups(place),
    }));
}
