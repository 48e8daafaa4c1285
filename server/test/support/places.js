import { importPlaces, readPlaceLines } from '../../src/geo/placeImport.js';

async function* readSelectedLines({ minPopulation, countries }) {
  // Matching the text is several times faster than parsing every line.
  const countryFields = countries.map(name => `"country":"${name}"`);
  for await (const line of readPlaceLines()) {
    const population = Number(/"population":(\d+)/.exec(line)[1]);
    if (
      population >= minPopulation ||
      countryFields.some(field => line.includes(field))
    ) {
      yield line;
    } else if (countries.length === 0) {
      return;
    }
  }
}

/**
 * Imports the places of at least `minPopulation` and all places in `countries`.
 * A server that starts on this database then skips its full import.
 */
export function seedPlaces(
  db,
  { minPopulation = 1_000_000, countries = [] } = {},
) {
  return importPlaces(db, readSelectedLines({ minPopulation, countries }));
}
