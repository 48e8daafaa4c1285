import { stat } from 'node:fs/promises';
import { ignoreMissingFile } from '../media/storage.js';
import { SetupError } from '../SetupError.js';

const ROOT_UID = 0;

/** Refuses root in another user's DATA_DIR, where the server would lose access. */
export async function assertSystemUser({ dataDirectory }) {
  // A restore creates DATA_DIR if it does not exist.
  const stats = await stat(dataDirectory).catch(ignoreMissingFile);
  const uid = stats?.uid ?? ROOT_UID;
  if (process.getuid() === ROOT_UID && uid !== ROOT_UID) {
    throw new SetupError(
      `DATA_DIR ${dataDirectory} belongs to user ${uid}, who could not use files that root creates. Run the command as that user: sudo -u '#${uid}' npm run cli -- ...`,
    );
  }
}
