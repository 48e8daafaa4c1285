import {
  MAX_CAMERA_LENGTH,
  MAX_PEOPLE_PER_PHOTO,
  MAX_PERSON_NAME_LENGTH,
  MAX_PLACE_NAME_LENGTH,
} from '@homeroll/common/limits';
import { normalizeLine } from '@homeroll/common/schemas/fields';
import { takenAtSchema } from '@homeroll/common/schemas/photo';
import { deduplicatePeople } from './people.js';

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
