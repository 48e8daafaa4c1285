import { z } from 'zod';
import {
  MAX_ALBUM_MEMBERS,
  MAX_ALBUM_TITLE_LENGTH,
  MAX_COVER_PHOTOS,
  MAX_JOURNEY_STOPS,
  MAX_PHOTO_IDS_PER_REQUEST,
  MAX_PLACE_NAME_LENGTH,
} from '../limits.js';
import {
  createLineSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  restrictYear,
} from './fields.js';

export const AUDIENCES = ['everyone', 'private', 'members'];
export const LEG_MODES = ['car', 'plane', 'train', 'boat', 'walk'];

const optionalPlaceNameSchema = createLineSchema({
  minLength: 0,
  maxLength: MAX_PLACE_NAME_LENGTH,
}).nullish();

const optionalDateSchema = restrictYear(z.iso.date()).nullish();

function createIdListSchema(maxCount) {
  return z
    .array(idSchema)
    .max(maxCount)
    .overwrite(ids => [...new Set(ids)]);
}

const stopSchema = z.object({
  name: createLineSchema({ maxLength: MAX_PLACE_NAME_LENGTH }),
  country: optionalPlaceNameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
});

export const journeySchema = z
  .object({
    stops: z.array(stopSchema).max(MAX_JOURNEY_STOPS),
    legModes: z.array(z.enum(LEG_MODES)).max(MAX_JOURNEY_STOPS),
  })
  .refine(
    ({ stops, legModes }) => legModes.length === Math.max(stops.length - 1, 0),
    { path: ['legModes'], error: 'expected one mode between each two stops' },
  );

const albumFields = {
  title: createLineSchema({ maxLength: MAX_ALBUM_TITLE_LENGTH }),
  audience: z.enum(AUDIENCES).optional(),
  memberIds: createIdListSchema(MAX_ALBUM_MEMBERS).optional(),
  placeName: optionalPlaceNameSchema,
  placeLat: latitudeSchema.nullish(),
  placeLon: longitudeSchema.nullish(),
  startDate: optionalDateSchema,
  endDate: optionalDateSchema,
  journey: journeySchema.optional(),
  coverPhotoIds: createIdListSchema(MAX_COVER_PHOTOS).optional(),
};

/** The body of PATCH /albums/:id. An omitted field keeps its value. */
export const albumChangesSchema = z.object(albumFields).partial();

/** A whole album: the body of POST /albums, and the album form's values. */
export const albumSchema = z
  .object(albumFields)
  .refine(({ startDate, endDate }) => !endDate || Boolean(startDate), {
    path: ['startDate'],
    error: 'required when endDate is set',
  })
  .refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    { path: ['endDate'], error: 'must not be before startDate' },
  )
  .refine(
    ({ placeLat, placeLon }) =>
      Number.isFinite(placeLat) === Number.isFinite(placeLon),
    {
      path: ['placeLon'],
      error: 'placeLat and placeLon must be set together',
    },
  );

export const albumPhotosSchema = z.object({
  photoIds: createIdListSchema(MAX_PHOTO_IDS_PER_REQUEST).min(1),
});
