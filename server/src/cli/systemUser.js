import { stat } from 'node:fs/promises';
import { SetupError } from '../SetupError.js';

const ROOT_UID = 0;

/** Refuses root in another user's DATA_DIR, where the server would lose access. */
export async function assertSystemUser({ dataDirectory }) {
  const { uid } = await stat(dataDirectory);
  if (process.getuid() === ROOT_UID && uid !== ROOT_UID) {
    throw new SetupError(
      `DATA_DIR ${dataDirectory} belongs to user ${uid}, who could not use files that root creates. Run the command as that user: sudo -u '#${uid}' npm run cli -- ...`,
    );
  }
}
