import { v7 as createUuid } from 'uuid';
import { buildLegGeometry } from './legs/legGeometry.js';

async function buildLegRows(stopRows, legModes) {
  const legRows = [];
  for (const [index, mode] of legModes.entries()) {
    const from = stopRows[index];
    const to = stopRows[index + 1];
    legRows.push({
      id: createUuid(),
      from_stop_id: from.id,
      to_stop_id: to.id,
      mode,
      geometry: await buildLegGeometry(from, to, mode),
    });
  }
  return legRows;
}

/** `legModes[i]` is the mode from `stops[i]` to `stops[i + 1]`. */
export async function buildJourneyRows({ stops, legModes }) {
  const stopRows = stops.map(({ name, country, lat, lon }, position) => ({
    id: createUuid(),
    position,
    name,
    country,
    lat,
    lon,
  }));
  return { stopRows, legRows: await buildLegRows(stopRows, legModes) };
}

/** Replaces an album's stops and legs within the transaction of `client`. */
export async function replaceJourney(client, albumId, { stopRows, legRows }) {
  await client.query('DELETE FROM journey_stops WHERE album_id = $1', [
    albumId,
  ]);
  await client.query(
    `INSERT INTO journey_stops (id, album_id, position, name, country, lat, lon)
     SELECT id, $1, position, name, country, lat, lon
     FROM json_populate_recordset(NULL::journey_stops, $2)`,
    [albumId, JSON.stringify(stopRows)],
  );
  await client.query(
    `INSERT INTO journey_legs
       (id, album_id, from_stop_id, to_stop_id, mode, geometry)
     SELECT id, $1, from_stop_id, to_stop_id, mode, geometry
     FROM json_populate_recordset(NULL::journey_legs, $2)`,
    [albumId, JSON.stringify(legRows)],
  );
}

/** Returns an album's `{ stops, legs }` in travel order. */
export async function getJourney(db, albumId) {
  const { rows } = await db.query(
    `SELECT
       json_build_object(
         'id', stop.id, 'albumId', stop.album_id, 'order', stop.position,
         'name', stop.name, 'country', stop.country,
         'lat', stop.lat, 'lon', stop.lon
       ) AS stop,
       CASE WHEN leg.id IS NOT NULL THEN json_build_object(
         'id', leg.id, 'albumId', leg.album_id,
         'fromStopId', leg.from_stop_id, 'toStopId', leg.to_stop_id,
         'mode', leg.mode, 'geometry', leg.geometry
       ) END AS leg
     FROM journey_stops stop
     LEFT JOIN journey_legs leg ON leg.from_stop_id = stop.id
     WHERE stop.album_id = $1
     ORDER BY stop.position`,
    [albumId],
  );
  return {
    stops: rows.map(row => row.stop),
    legs: rows.map(row => row.leg).filter(leg => leg !== null),
  };
}
