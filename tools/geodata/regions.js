import { unwrapLongitude } from '../../common/src/journey/distance.js';
import { buildSearchKey } from '../../server/src/geo/searchKey.js';

function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

// The region of Lisbon would only repeat the city in search results.
function isNamedAfterTown(towns) {
  const regionKey = buildSearchKey(towns[0].region);
  return towns
    .slice(0, 3)
    .flatMap(town => [town.name, ...town.alternateNames])
    .some(name => buildSearchKey(name) === regionKey);
}

function buildRegion(towns) {
  const [{ region, country, countryCode, lon: referenceLon }] = towns;
  const meanLon =
    sumBy(towns, town => unwrapLongitude(town.lon, referenceLon)) /
    towns.length;
  return {
    kind: 'region',
    name: region,
    alternateNames: [],
    region: null,
    country,
    countryCode,
    lat: sumBy(towns, town => town.lat) / towns.length,
    lon: unwrapLongitude(meanLon, 0),
    population: sumBy(towns, town => town.population),
  };
}

/**
 * Returns regions such as Tuscany and Hawaii, each at the mean position of its
 * towns. `towns` must be sorted most populous first.
 */
export function buildRegions(towns) {
  const townsByRegion = new Map();
  for (const town of towns.filter(
    ({ region, isDistrict }) => region && !isDistrict,
  )) {
    const key = `${town.countryCode}.${town.regionCode}`;
    const regionTowns = townsByRegion.get(key) ?? [];
    regionTowns.push(town);
    townsByRegion.set(key, regionTowns);
  }
  return [...townsByRegion.values()]
    .filter(regionTowns => !isNamedAfterTown(regionTowns))
    .map(buildRegion);
}
