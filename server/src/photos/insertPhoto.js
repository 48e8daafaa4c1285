import { v7 as createUuid } from 'uuid';
import { getPhotoSearchWords } from '../search/searchWords.js';
import { sanitizeMetadata } from './sanitizeMetadata.js';
import { splitTakenAt } from './takenAt.js';

export async function findPhotoIdByChecksum(db, uploaderId, sha256) {
  const { rows } = await db.query({
    name: 'findPhotoIdByChecksum',
    text: 'SELECT id FROM photos WHERE uploader_id = $1 AND sha256 = $2',
    values: [uploaderId, sha256],
  });
  return rows[0]?.id ?? null;
}

/**
 * Returns `{ id, isDuplicate }`. If the uploader already has a photo with this
 * `sha256`, nothing is written and `id` is that photo's.
 */
export async function insertPhoto(client, photo) {
  const metadata = sanitizeMetadata(photo);
  const { wallClockTime, utcOffsetMinutes } = splitTakenAt(metadata.takenAt);
  const { rows } = await client.query({
    name: 'insertPhoto',
    text: `INSERT INTO photos (id, uploader_id, kind, taken_at,
             utc_offset_minutes, lat, lon, place_name, country, camera, people,
             search_words, width, height, duration_sec, thumb_hash,
             is_display_ready, file_name, mime_type, size_bytes, sha256,
             original_path)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11,
             array_to_tsvector($12), $13, $14, $15, $16, $17, $18, $19, $20,
             $21, $22)
           ON CONFLICT (uploader_id, sha256) DO NOTHING
           RETURNING id`,
    values: [
      photo.id ?? createUuid(),
      photo.uploaderId,
      photo.kind,
      wallClockTime,
      utcOffsetMinutes,
      photo.lat,
      photo.lon,
      metadata.placeName,
      metadata.country,
      metadata.camera,
      metadata.people,
      getPhotoSearchWords(metadata),
      photo.width,
      photo.height,
      photo.durationSec,
      photo.thumbHash,
      photo.isDisplayReady ?? true,
      photo.fileName,
      photo.mimeType,
      photo.sizeBytes,
      photo.sha256,
      photo.originalPath,
    ],
  });
  if (rows.length > 0) {
    return { id: rows[0].id, isDuplicate: false };
  }
  const id = await findPhotoIdByChecksum(
    client,
    photo.uploaderId,
    photo.sha256,
  );
  return { id, isDuplicate: true };
}
