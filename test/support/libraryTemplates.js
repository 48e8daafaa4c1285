import { randomBytes } from 'node:crypto';
import { cp, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { listDemoPhotoPaths } from '../../dev/demo/pictures.js';
import { PLACES } from '../../dev/demo/places.js';
import { seedDemoLibrary } from '../../dev/demo/seedDemoLibrary.js';
import { seedMembers } from '../../dev/demo/seedMembers.js';
import { createLibrary } from '../../dev/library.js';
import {
  createDatabase,
  dropDatabase,
  hasDatabase,
  withMaintenanceClient,
} from '../../server/test/support/databases.js';
import { seedPlaces } from '../../server/test/support/places.js';
import { getCacheEntry } from './cache.js';

// The complete place data would make each copy of a template take seconds.
const SEEDS_BY_LIBRARY_NAME = {
  new: ({ db }) => seedPlaces(db),

  async empty(context) {
    await seedPlaces(context.db, { countries: ['Portugal'] });
    await seedMembers(context);
  },

  async demo(context) {
    const countries = new Set(
      Object.values(PLACES).map(place => place.country),
    );
    // Its towns outnumber the others', and Los Angeles is seeded as a big city.
    countries.delete('United States');
    await seedPlaces(context.db, { countries: [...countries] });
    await seedDemoLibrary(context);
  },
};

async function getTemplate(libraryName) {
  const getDatabaseName = key => `homeroll_seed_${libraryName}_${key}`;
  const getLibrary = ({ key, directory }) => ({
    databaseName: getDatabaseName(key),
    dataDirectory: path.join(directory, 'data'),
  });

  const entry = await getCacheEntry({
    cacheName: `templates/${libraryName}`,
    inputPaths: [
      fileURLToPath(import.meta.url),
      'dev/demo',
      'server/geodata/versions.json',
      'server/migrations',
      ...(libraryName === 'demo' ? listDemoPhotoPaths() : []),
    ],
    create: newEntry =>
      createLibrary(getLibrary(newEntry), SEEDS_BY_LIBRARY_NAME[libraryName]),
    isValid: key =>
      withMaintenanceClient(client =>
        hasDatabase(client, getDatabaseName(key)),
      ),
    onDelete: key =>
      withMaintenanceClient(client =>
        dropDatabase(client, getDatabaseName(key)),
      ),
  });
  return getLibrary(entry);
}

const templatesByLibraryName = {};

/** Returns a private copy of the 'new', 'empty' or 'demo' library. */
export async function cloneLibrary(libraryName) {
  templatesByLibraryName[libraryName] ??= getTemplate(libraryName);
  const template = await templatesByLibraryName[libraryName];
  const databaseName = `homeroll_clone_${randomBytes(8).toString('hex')}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'homeroll-clone-'));
  await Promise.all([
    withMaintenanceClient(client =>
      createDatabase(client, databaseName, template.databaseName),
    ),
    cp(template.dataDirectory, dataDirectory, { recursive: true }),
  ]);
  return { databaseName, dataDirectory };
}
