import { randomBytes } from 'node:crypto';
import { after } from 'node:test';
import { parseConfig } from '../../src/config.js';
import { closeContext, createContext } from '../../src/context.js';
import { findPhotoFile } from '../../src/media/queries.js';
import { createTree } from './archiveFixtures.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  withMaintenanceClient,
} from './databases.js';
import { createJpeg } from './mediaFixtures.js';
import { uploadPhoto } from './uploadClient.js';

const cleanups = [];
after(() => Promise.all(cleanups.map(cleanUp => cleanUp())));

/** Returns a context whose database has no tables and whose DATA_DIR has `files`. */
export async function createEmptyContext(files) {
  const databaseName = `homeroll_test_${randomBytes(8).toString('hex')}`;
  await withMaintenanceClient(client => createDatabase(client, databaseName));
  const context = createContext(
    parseConfig({
      DATABASE_URL: getDatabaseUrl(databaseName),
      DATA_DIR: await createTree(files),
      LOG_LEVEL: 'error',
    }),
  );
  cleanups.push(async () => {
    await closeContext(context);
    await withMaintenanceClient(client => dropDatabase(client, databaseName));
  });
  return context;
}

/** Uploads a photo that is deleted when the test `t` ends, and returns its file. */
export async function addTemporaryPhoto(t, server) {
  const { db, owner } = server;
  const { id } = await uploadPhoto(server, owner, {
    content: await createJpeg(),
  });
  t.after(() => owner.delete(`/photos/${id}`));
  return findPhotoFile(db, id);
}
