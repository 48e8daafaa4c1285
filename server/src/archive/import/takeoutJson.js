import { MAX_YEAR, MIN_YEAR } from '@homeroll/common/limits';
import {
  latitudeSchema,
  longitudeSchema,
} from '@homeroll/common/schemas/fields';
import { z } from 'zod';
import { parseInput } from '../../http/ApiError.js';

const NUMBER_PATTERN = /^\s*[+-]?\d+(\.\d+)?\s*$/;

// Takeout writes a timestamp as a string, and a coordinate as a number.
function acceptNumericString(schema) {
  return z.preprocess(
    value =>
      typeof value === 'string' && NUMBER_PATTERN.test(value)
        ? Number(value)
        : value,
    schema,
  );
}

const timestampSchema = acceptNumericString(
  z
    .number()
    .refine(
      seconds =>
        seconds >= Date.UTC(MIN_YEAR) / 1000 &&
        seconds < Date.UTC(MAX_YEAR) / 1000,
      `expected seconds since 1970, in a year from ${MIN_YEAR} to ${MAX_YEAR}`,
    ),
);

const positionSchema = z
  .object({
    latitude: acceptNumericString(latitudeSchema).nullish(),
    longitude: acceptNumericString(longitudeSchema).nullish(),
  })
  .nullish();

const photoSchema = z.object({
  title: z.string().nullish(),
  // creationTime is absent here because it is the time of the upload to Google.
  photoTakenTime: z.object({ timestamp: timestampSchema }).nullish(),
  geoData: positionSchema,
  geoDataExif: positionSchema,
  people: z.array(z.object({ name: z.string().nullish() })).nullish(),
  trashed: z.boolean().nullish(),
  archived: z.boolean().nullish(),
  inLockedFolder: z.boolean().nullish(),
});

const PHOTO_KEYS = ['photoTakenTime', 'creationTime', 'geoDataExif', 'people'];
const ALBUM_KEYS = ['access', 'date', 'albumData'];

// "metadata.json" is translated into the account's language.
const ALBUM_FILE_PATTERN = /^(m[eé]tad|метадан)\p{L}*(\(\d+\))?\.json$/iu;

function parsePhoto(document) {
  const photo = parseInput(photoSchema, document);
  // Takeout writes 0, 0 for a photo without a position.
  const position = [photo.geoData, photo.geoDataExif].find(
    candidate => candidate?.latitude || candidate?.longitude,
  );
  const timestampSec = photo.photoTakenTime?.timestamp;
  return {
    kind: 'photo',
    title: photo.title ?? '',
    isTrashed: Boolean(photo.trashed),
    isArchived: Boolean(photo.archived),
    isLocked: Boolean(photo.inLockedFolder),
    metadata: {
      takenAtUtc: timestampSec ? new Date(timestampSec * 1000) : null,
      lat: position?.latitude ?? null,
      lon: position?.longitude ?? null,
      people: (photo.people ?? []).map(({ name }) => name).filter(Boolean),
    },
  };
}

/**
 * Returns `{ kind: 'album', title }`, `{ kind: 'photo', title, isTrashed,
 * isArchived, isLocked, metadata }`, or null for other JSON. Throws INVALID_INPUT
 * for a photo's sidecar with an invalid value.
 */
export function parseTakeoutJson(fileName, document) {
  const keys = Object.keys(document ?? {});
  if (PHOTO_KEYS.some(key => keys.includes(key))) {
    return parsePhoto(document);
  }
  const title = (document?.albumData ?? document)?.title;
  const isAlbum =
    ALBUM_FILE_PATTERN.test(fileName.normalize()) ||
    ALBUM_KEYS.some(key => keys.includes(key));
  if (isAlbum && typeof title === 'string') {
    return { kind: 'album', title };
  }
  return keys.includes('geoData') ? parsePhoto(document) : null;
}
