import { AUDIENCES, LEG_MODES } from '@homeroll/common/schemas/album';
import { takenAtSchema } from '@homeroll/common/schemas/photo';
import { z } from 'zod';

const uuidSchema = z.guid();
const timestampSchema = z.iso.datetime();

export const emptyResponseSchema = z.null().describe('No content');

export const redirectResponseSchema = z.null().describe('See Location');

export function createFileResponse(mimeTypes) {
  return {
    description: 'The file',
    content: Object.fromEntries(
      mimeTypes.map(mimeType => [mimeType, { schema: z.file() }]),
    ),
  };
}

export const sessionResponseSchema = z.object({
  userId: uuidSchema,
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: timestampSchema,
});

export const userResponseSchema = z.object({
  id: uuidSchema,
  displayName: z.string(),
  isAdmin: z.boolean(),
});

export const photoResponseSchema = z.object({
  id: uuidSchema,
  albumIds: z.array(uuidSchema),
  uploaderId: uuidSchema,
  uploaderName: z.string(),
  kind: z.enum(['image', 'video']),
  takenAt: takenAtSchema.nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  placeName: z.string().nullable(),
  country: z.string().nullable(),
  camera: z.string().nullable(),
  people: z.array(z.string()),
  width: z.int(),
  height: z.int(),
  durationSec: z.number().nullable(),
  thumbHash: z.string(),
  isDisplayReady: z.boolean(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  thumbUrl: z.string(),
  displayUrl: z.string(),
  originalUrl: z.string(),
});

export const photoPageResponseSchema = z.object({
  photos: z.array(photoResponseSchema),
  nextCursor: z.string().nullable(),
});

export const coverResponseSchema = z.object({
  id: uuidSchema,
  thumbHash: z.string(),
  thumbUrl: z.string(),
});

export const albumResponseSchema = z.object({
  id: uuidSchema,
  number: z.int(),
  title: z.string(),
  placeName: z.string(),
  placeLat: z.number().nullable(),
  placeLon: z.number().nullable(),
  startDate: z.iso.date().nullable(),
  endDate: z.iso.date().nullable(),
  hasCustomDates: z.boolean(),
  ownerId: uuidSchema,
  ownerName: z.string(),
  audience: z.enum(AUDIENCES),
  memberIds: z.array(uuidSchema),
  coverPhotoIds: z.array(uuidSchema),
  covers: z.array(coverResponseSchema),
  photoCount: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const albumWithJourneyResponseSchema = albumResponseSchema.extend({
  stops: z.array(
    z.object({
      id: uuidSchema,
      albumId: uuidSchema,
      order: z.int(),
      name: z.string(),
      country: z.string().nullable(),
      lat: z.number(),
      lon: z.number(),
    }),
  ),
  legs: z.array(
    z.object({
      id: uuidSchema,
      albumId: uuidSchema,
      fromStopId: uuidSchema,
      toStopId: uuidSchema,
      mode: z.enum(LEG_MODES),
      geometry: z.array(z.array(z.number()).length(2)).nullable(),
    }),
  ),
});
