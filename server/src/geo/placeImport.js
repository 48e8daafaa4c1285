import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { createBrotliDecompress } from 'node:zlib';
import { withTransaction } from '../database/transaction.js';
import { GEODATA_FILES, getGeodataVersions } from './geodataFiles.js';
import { ISLAND_LINES, ISLANDS_VERSION } from './islands.js';
import { fillMissingPhotoPlaces } from './photoPlaces.js';
import { formatTownBounds } from './townArea.js';

/** Tables that the next start refills when they are empty. */
export const PLACE_TABLES = ['places', 'place_names', 'place_imports'];

const BATCH_SIZE = 500;

/** Streams the lines of the bundled place data, most populous first, then the islands. */
export async function* readPlaceLines() {
  const file = createReadStream(GEODATA_FILES.places);
  const input = file.pipe(createBrotliDecompress());
  file.on('error', error => input.destroy(error));
  try {
    yield* createInterface({ input });
  } finally {
    file.destroy();
  }
  yield* ISLAND_LINES;
}

async function insertPlaces(client, places) {
  const placeRows = places.map(({ qualifierKey, keyGroups, ...place }) => ({
    ...place,
    qualifier_key: qualifierKey,
    bounds:
      place.kind === 'town' && !place.isDistrict
        ? formatTownBounds(place)
        : null,
  }));
  const nameRows = places.flatMap(({ id, keyGroups }) =>
    keyGroups.flatMap(([weight, ...keys]) =>
      keys.map(key => [key, id, weight]),
    ),
  );
  await client.query(
    'INSERT INTO places SELECT * FROM json_populate_recordset(NULL::places, $1)',
    [JSON.stringify(placeRows)],
  );
  await client.query(
    `INSERT INTO place_names (search_key, place_id, weight)
     SELECT * FROM unnest($1::text[], $2::integer[], $3::real[])`,
    [0, 1, 2].map(column => nameRows.map(row => row[column])),
  );
}

async function replacePlaces(client, lines, signal) {
  // Unlike TRUNCATE, DELETE lets requests read the old rows until the commit.
  await client.query('DELETE FROM place_names; DELETE FROM places');
  let batch = [];
  let placeCount = 0;
  for await (const line of lines) {
    placeCount += 1;
    batch.push({ ...JSON.parse(line), id: placeCount });
    if (batch.length === BATCH_SIZE) {
      signal?.throwIfAborted();
      await insertPlaces(client, batch);
      batch = [];
    }
  }
  await insertPlaces(client, batch);
}

async function findPlaceImport(db, dataVersion) {
  const { rows } = await db.query(
    'SELECT is_complete FROM place_imports WHERE data_version = $1',
    [dataVersion],
  );
  return rows[0];
}

/**
 * Loads `lines` as the current place data unless that version is loaded, then
 * names the photos that have no place. An interrupted call is safe to repeat.
 */
export async function importPlaces(db, lines, signal) {
  const dataVersion = `${(await getGeodataVersions()).places}-${ISLANDS_VERSION}`;
  if ((await findPlaceImport(db, dataVersion))?.is_complete) {
    return;
  }
  await withTransaction(db, async client => {
    // A second process waits here, then finds the first one's row.
    await client.query('LOCK TABLE place_imports IN EXCLUSIVE MODE');
    if (!(await findPlaceImport(client, dataVersion))) {
      await replacePlaces(client, lines, signal);
      await client.query('DELETE FROM place_imports');
      await client.query('INSERT INTO place_imports VALUES ($1)', [
        dataVersion,
      ]);
    }
  });
  // Index-only scans of place_names need the visibility map that VACUUM sets.
  await db.query('VACUUM ANALYZE places, place_names');
  await fillMissingPhotoPlaces(db, signal);
  await db.query(
    'UPDATE place_imports SET is_complete = true WHERE data_version = $1',
    [dataVersion],
  );
}

/** Imports the bundled places once per data version, unless `signal` aborts. */
export function ensurePlaceData({ db }, { signal } = {}) {
  return importPlaces(db, readPlaceLines(), signal);
}
