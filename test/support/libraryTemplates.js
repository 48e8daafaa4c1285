import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { listDemoPhotoPaths } from '../../dev/demo/pictures.js';
import { PLACES } from '../../dev/demo/places.js';
import { seedDemoLibrary } from '../../dev/demo/seedDemoLibrary.js';
import { seedMembers } from '../../dev/demo/seedMembers.js';
import { createLibrary } from '../../dev/library.js';
import {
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

async function loadTemplate(libraryName) {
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

/** Returns the seeded 'new', 'empty' or 'demo' library, for copying only. */
export function getTemplate(libraryName) {
  templatesByLibraryName[libraryName] ??= loadTemplate(libraryName);
  return templatesByLibraryName[libraryName];
}
