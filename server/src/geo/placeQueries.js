import { getDistanceKm } from '@homeroll/common/journey/distance';
import { buildSearchKey } from './searchKey.js';
import { estimateTownRadiusKm } from './townArea.js';

const MAX_TOWN_EDGE_DISTANCE_KM = 30;
const MAX_OUTSKIRTS_WIDTH_KM = 4;
const NEARBY_TOWN_COUNT = 16;

const MAX_SEARCH_RESULTS = 10;
const SEARCH_CANDIDATE_COUNT = 200;
const EXACT_MATCH_FACTOR = 12;
const MAX_QUALIFIER_WORDS = 4;
const LAST_CODE_POINT = '\u{10FFFF}';

async function listNearbyTowns(db, { lat, lon }) {
  // The index does not wrap, so a point near ±180 is looked up on both sides.
  const longitudes =
    Math.abs(lon) > 179 ? [lon, lon - 360 * Math.sign(lon)] : [lon];
  const { rows } = await db.query(
    `SELECT town.*
     FROM unnest($1::float8[]) AS query_lon,
     LATERAL (
       SELECT name, region, country, lat, lon, population
       FROM places
       WHERE bounds IS NOT NULL
       ORDER BY bounds <-> point(query_lon, $2)
       LIMIT ${NEARBY_TOWN_COUNT}
     ) town`,
    [longitudes, lat],
  );
  return rows;
}

function measureTown(point, { population, ...place }) {
  const radiusKm = estimateTownRadiusKm(population);
  return {
    place,
    population,
    edgeDistanceKm: getDistanceKm(point, place) - radiusKm,
    outskirtsWidthKm: Math.min(radiusKm, MAX_OUTSKIRTS_WIDTH_KM),
  };
}

/**
 * Returns the most populous town whose built-up radius contains `point`, else
 * the most populous whose outskirts do, else the town with the nearest edge
 * within 30 km, else null. The nearest centre would be wrong: it puts the
 * Eiffel Tower in the suburb of Vanves.
 */
export async function findPlaceAt(db, point) {
  const towns = (await listNearbyTowns(db, point))
    .map(town => measureTown(point, town))
    .filter(town => town.edgeDistanceKm <= MAX_TOWN_EDGE_DISTANCE_KM)
    .sort((a, b) => b.population - a.population);
  const bestTown =
    towns.find(({ edgeDistanceKm }) => edgeDistanceKm <= 0) ??
    towns.find(
      ({ edgeDistanceKm, outskirtsWidthKm }) =>
        edgeDistanceKm <= outskirtsWidthKm,
    ) ??
    towns.toSorted((a, b) => a.edgeDistanceKm - b.edgeDistanceKm)[0];
  return bestTown?.place ?? null;
}

async function listPlacesByPrefix(db, prefix, qualifierWords) {
  // A single Latin letter is the prefix of up to 60,000 names.
  const upperBound = /^[a-z]$/.test(prefix) ? prefix : prefix + LAST_CODE_POINT;
  const { rows } = await db.query(
    `SELECT name, kind, region, country, lat, lon
     FROM (
       SELECT place_id, max(
         weight * CASE WHEN search_key = $1 THEN ${EXACT_MATCH_FACTOR} ELSE 1 END
       ) AS score
       FROM place_names
       WHERE search_key BETWEEN $1 AND $2
       GROUP BY place_id
       ORDER BY score DESC, place_id
       LIMIT ${SEARCH_CANDIDATE_COUNT}
     ) candidate
     JOIN places ON places.id = candidate.place_id
     WHERE ' ' || qualifier_key LIKE ALL ($3)
     ORDER BY score DESC, place_id
     LIMIT ${MAX_SEARCH_RESULTS}`,
    // A search key has only letters, digits and spaces: no LIKE wildcard.
    [prefix, upperBound, qualifierWords.map(word => `% ${word}%`)],
  );
  return rows;
}

/**
 * Returns the best places whose name, in any language, starts with `text`.
 * When none does, trailing words are read as a region or a country, as in
 * "Nazaré, Portugal".
 */
export async function searchPlaces(db, text) {
  const nameWords = buildSearchKey(text).split(' ').filter(Boolean);
  const qualifierWords = [];
  while (nameWords.length > 0 && qualifierWords.length <= MAX_QUALIFIER_WORDS) {
    const prefix = nameWords.join(' ');
    const places = await listPlacesByPrefix(db, prefix, qualifierWords);
    if (places.length > 0) {
      return places;
    }
    qualifierWords.push(nameWords.pop());
  }
  return [];
}
