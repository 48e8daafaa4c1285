import { ApiError } from '../http/ApiError.js';

export async function insertUpload(db, { id, userId, fileName, sizeBytes }) {
  await db.query(
    `INSERT INTO uploads (id, user_id, file_name, size_bytes)
     VALUES ($1, $2, $3, $4)`,
    [id, userId, fileName, sizeBytes],
  );
}

export async function findUpload(db, uploadId) {
  const { rows } = await db.query({
    name: 'findUpload',
    text: `SELECT id, user_id AS "userId", file_name AS "fileName",
             size_bytes AS "sizeBytes", photo_id AS "photoId",
             created_at AS "createdAt"
           FROM uploads WHERE id = $1`,
    values: [uploadId],
  });
  return rows[0] ?? null;
}

export function createUploadNotFoundError(uploadId) {
  return new ApiError('NOT_FOUND', `Upload ${uploadId} not found`);
}

export async function getOwnUpload(db, userId, uploadId) {
  const upload = await findUpload(db, uploadId);
  if (upload?.userId !== userId) {
    throw createUploadNotFoundError(uploadId);
  }
  return upload;
}

/** Does nothing if the photo has been deleted since. */
export async function setUploadPhoto(db, uploadId, photoId) {
  await db.query(
    `UPDATE uploads
     SET photo_id = (SELECT id FROM photos WHERE id = $2 FOR KEY SHARE)
     WHERE id = $1`,
    [uploadId, photoId],
  );
}

export async function deleteUpload(db, uploadId) {
  await db.query('DELETE FROM uploads WHERE id = $1', [uploadId]);
}

export async function deleteUploadsOlderThan(db, ageMs) {
  await db.query(
    `DELETE FROM uploads WHERE created_at < now() - $1 * interval '1 millisecond'`,
    [ageMs],
  );
}
