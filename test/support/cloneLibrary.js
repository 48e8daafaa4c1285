import { randomBytes } from 'node:crypto';
import { cp, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { deleteLibrary } from '../../dev/library.js';
import { STATE_DIRECTORY } from '../../dev/paths.js';
import {
  createDatabase,
  withMaintenanceClient,
} from '../../server/test/support/databases.js';
import { getTemplate } from './libraryTemplates.js';

const CLONES_DIRECTORY = path.join(STATE_DIRECTORY, 'clones');

/** `cloneId` begins with the id of the process that uses the clone. */
function getClone(cloneId) {
  return {
    databaseName: `homeroll_clone_${cloneId}`,
    dataDirectory: path.join(CLONES_DIRECTORY, cloneId),
  };
}

function isProcessRunning(processId) {
  try {
    // Signal 0 only checks that the process exists.
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

/** Deletes the clones that interrupted runs left behind. */
async function deleteAbandonedClones() {
  await mkdir(CLONES_DIRECTORY, { recursive: true });
  for (const cloneId of await readdir(CLONES_DIRECTORY)) {
    if (!isProcessRunning(parseInt(cloneId, 10))) {
      await deleteLibrary(getClone(cloneId));
    }
  }
}

/** Returns a private copy of the 'new', 'empty' or 'demo' library. */
export async function cloneLibrary(libraryName) {
  await deleteAbandonedClones();
  const template = await getTemplate(libraryName);
  const clone = getClone(`${process.pid}_${randomBytes(6).toString('hex')}`);
  await cp(template.dataDirectory, clone.dataDirectory, { recursive: true });
  await withMaintenanceClient(client =>
    createDatabase(client, clone.databaseName, template.databaseName),
  );
  return clone;
}
