import {
  MAX_CAMERA_LENGTH,
  MAX_PEOPLE_PER_PHOTO,
  MAX_PERSON_NAME_LENGTH,
  MAX_PLACE_NAME_LENGTH,
} from '@homeroll/common/limits';
import { normalizeLine } from '@homeroll/common/schemas/fields';
import { takenAtSchema } from '@homeroll/common/schemas/photo';
import { v7 as createUuid } from 'uuid';
import { getPhotoSearchWords } from '../search/searchWords.js';
import { deduplicatePeople } from './people.js';
import { splitTakenAt } from './takenAt.js';

// A file's metadata can hold anything, and must not make its upload fail. The
// result also passes the input schemas, so it works as a search filter.
export function sanitizeText(text, maxLength) {
  const line = normalizeLine((text ?? '').replace(/\p{Cc}/gu, ' '));
  return line.slice(0, maxLength).trim().toWellFormed() || null;
}

export function sanitizeMetadata({
  takenAt,
  placeName,
  country,
  camera,
  people,
}) {
  const names = (people ?? [])
    .map(name => sanitizeText(name, MAX_PERSON_NAME_LENGTH))
    .filter(Boolean);
  return {
    takenAt: takenAtSchema.safeParse(takenAt).data ?? null,
    placeName: sanitizeText(placeName, MAX_PLACE_NAME_LENGTH),
    country: sanitizeText(country, MAX_PLACE_NAME_LENGTH),
    camera: sanitizeText(camera, MAX_CAMERA_LENGTH),
    people: deduplicatePeople(names).slice(0, MAX_PEOPLE_PER_PHOTO),
  };
}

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
