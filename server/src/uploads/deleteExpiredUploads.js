import { deleteFilesOlderThan, getUploadDirectory } from '../media/storage.js';
import { deleteUploadsOlderThan } from './queries.js';

const UPLOAD_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export async function deleteExpiredUploads({ config, db }) {
  await deleteUploadsOlderThan(db, UPLOAD_LIFETIME_MS);
  // Going by age also finds a file whose row a crash never wrote.
  await deleteFilesOlderThan(getUploadDirectory(config), UPLOAD_LIFETIME_MS);
}
