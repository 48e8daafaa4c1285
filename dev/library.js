import { rm } from 'node:fs/promises';
import { parseConfig } from '../server/src/config.js';
import { closeContext, openContext } from '../server/src/context.js';
import { assertProgramsInstalled } from '../server/src/requiredPrograms.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  withMaintenanceClient,
} from '../server/test/support/databases.js';

// A library is `{ databaseName, dataDirectory }`.

/** Builds the server's config. `environment` holds further settings. */
export function createLibraryConfig(
  { databaseName, dataDirectory },
  environment,
) {
  return parseConfig({
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATA_DIR: dataDirectory,
    LOG_LEVEL: 'error',
    ...environment,
  });
}

export async function deleteLibrary({ databaseName, dataDirectory }) {
  await withMaintenanceClient(client => dropDatabase(client, databaseName));
  await rm(dataDirectory, { recursive: true, force: true });
}

/** Replaces `library` with a migrated one that `seed(context)` has filled. */
export async function createLibrary(library, seed) {
  await assertProgramsInstalled();
  await deleteLibrary(library);
  await withMaintenanceClient(client =>
    createDatabase(client, library.databaseName),
  );
  const context = await openContext(createLibraryConfig(library));
  try {
    await seed(context);
  } finally {
    await closeContext(context);
  }
}
