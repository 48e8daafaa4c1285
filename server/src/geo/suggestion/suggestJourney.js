import { getDistanceKm } from '@homeroll/common/journey/distance';
import pMap, { pMapSkip } from 'p-map';
import { findPlaceAt } from '../placeQueries.js';
import { guessLegMode } from './legMode.js';
import {
  getTravelHours,
  keepLargestVisits,
  mergeNearbyVisits,
  removeOutlierVisits,
} from './visits.js';

const MAX_SUGGESTED_STOPS = 20;
const MAX_TOWN_LOOKUPS = 300;
const TOWN_LOOKUP_CONCURRENCY = 4;
const SAME_POSITION_KM = 1.5;

// Towns closer than this fraction of the journey's extent become one stop,
// because their pins would overlap. Tokyo's suburbs merge; Kyoto stays apart.
const SAME_STOP_FRACTION = 0.02;
const MAX_SAME_STOP_KM = 30;

// Wall-clock order is wrong across time zones. Unless every photo has its UTC
// offset, all use solar time (4 minutes a degree), which keeps them comparable.
async function listPhotoVisits(db, albumId) {
  const { rows } = await db.query(
    `SELECT lat, lon,
       date_part('epoch', photos.taken_at) * 1000 - 60000 * CASE
         WHEN bool_and(utc_offset_minutes IS NOT NULL) OVER ()
         THEN utc_offset_minutes ELSE lon * 4
       END AS time_ms
     FROM album_photos JOIN photos ON photos.id = photo_id
     WHERE album_id = $1 AND lat IS NOT NULL AND photos.taken_at IS NOT NULL
     ORDER BY time_ms, photos.id`,
    [albumId],
  );
  return rows.map(({ lat, lon, time_ms: timeMs }) => ({
    lat,
    lon,
    photoCount: 1,
    arrivalMs: timeMs,
    departureMs: timeMs,
  }));
}

async function moveVisitsToTowns(db, visits, concurrency) {
  const townVisits = await pMap(
    keepLargestVisits(visits, MAX_TOWN_LOOKUPS),
    async visit => {
      const town = await findPlaceAt(db, visit);
      return town ? { ...visit, ...town } : pMapSkip;
    },
    { concurrency },
  );
  return mergeNearbyVisits(townVisits, 0);
}

function selectStops(visits) {
  const extentKm = Math.max(
    ...visits.map(visit => getDistanceKm(visits[0], visit)),
  );
  const sameStopKm = Math.min(extentKm * SAME_STOP_FRACTION, MAX_SAME_STOP_KM);
  const stops = mergeNearbyVisits(visits, sameStopKm);
  return mergeNearbyVisits(
    keepLargestVisits(stops, MAX_SUGGESTED_STOPS),
    sameStopKm,
  );
}

/**
 * Proposes `{ stops, legModes }` from an album's dated, geotagged photos. Stops
 * are town centres: guests see a journey, and must not learn where a home is.
 * `concurrency` must be 1 if `db` is a client, which runs one query at a time.
 */
export async function suggestJourney(
  db,
  albumId,
  { concurrency = TOWN_LOOKUP_CONCURRENCY } = {},
) {
  const visits = mergeNearbyVisits(
    await listPhotoVisits(db, albumId),
    SAME_POSITION_KM,
  );
  const stops = selectStops(
    removeOutlierVisits(await moveVisitsToTowns(db, visits, concurrency)),
  );
  const legModes = [];
  for (const [index, to] of stops.slice(1).entries()) {
    const from = stops[index];
    legModes.push(await guessLegMode(from, to, getTravelHours(from, to)));
  }
  return {
    stops: stops.map(({ name, country, lat, lon }) => ({
      name,
      country,
      lat,
      lon,
    })),
    legModes,
  };
}
