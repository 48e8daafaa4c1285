import { readFile } from 'node:fs/promises';

const GEODATA_DIRECTORY = new URL('../../geodata/', import.meta.url);

/** The files that tools/geodata generates. */
export const GEODATA_FILES = {
  basemap: new URL('basemap.pack', GEODATA_DIRECTORY),
  fonts: new URL('fonts.json', GEODATA_DIRECTORY),
  places: new URL('places.ndjson.br', GEODATA_DIRECTORY),
  versions: new URL('versions.json', GEODATA_DIRECTORY),
};

let versions;

/** Returns `{ basemap, places }`: content hashes of the generated files. */
export async function getGeodataVersions() {
  versions ??= JSON.parse(await readFile(GEODATA_FILES.versions, 'utf8'));
  return versions;
}
