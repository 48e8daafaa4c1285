import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ensurePlaceData } from '../server/src/geo/placeImport.js';
import {
  hasDatabase,
  withMaintenanceClient,
} from '../server/test/support/databases.js';
import { seedDemoLibrary } from './demo/seedDemoLibrary.js';
import { createLibrary } from './library.js';
import { PROJECT_DIRECTORY, STATE_DIRECTORY } from './paths.js';

// Each checkout has its own data directory, so it needs its own database.
const CHECKOUT_ID = createHash('sha1')
  .update(PROJECT_DIRECTORY)
  .digest('hex')
  .slice(0, 8);

const DEV_LIBRARY = {
  databaseName: `homeroll_dev_${CHECKOUT_ID}`,
  dataDirectory: path.join(STATE_DIRECTORY, 'data'),
};

// Written last, so that an interrupted seed starts again.
const MARKER_PATH = path.join(DEV_LIBRARY.dataDirectory, '.seeded');

/** Returns the development library, which is seeded on first use. */
export async function prepareDevLibrary({ shouldReset }) {
  const isDatabasePresent = await withMaintenanceClient(client =>
    hasDatabase(client, DEV_LIBRARY.databaseName),
  );
  if (shouldReset || !isDatabasePresent || !existsSync(MARKER_PATH)) {
    await createLibrary(DEV_LIBRARY, async context => {
      console.log('Creating the demo library. Later starts skip this.');
      await ensurePlaceData(context);
      await seedDemoLibrary(context);
    });
    await writeFile(MARKER_PATH, '');
  }
  return DEV_LIBRARY;
}
