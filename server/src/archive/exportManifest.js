import { AUDIENCES, albumSchema } from '@homeroll/common/schemas/album';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '@homeroll/common/schemas/fields';
import {
  personNameSchema,
  takenAtSchema,
} from '@homeroll/common/schemas/photo';
import { z } from 'zod';
import { ApiError, parseInput } from '../http/ApiError.js';
import { readJsonFile } from './files.js';

/** Each directory of an export has this file, and can be imported alone. */
export const EXPORT_MANIFEST_FILE = 'homeroll-album.json';

// A change to the format raises this, and keeps reading every earlier version.
export const EXPORT_FORMAT_VERSION = 1;

const MAX_MANIFEST_BYTES = 200_000_000;

const versionSchema = z.object({ formatVersion: z.int().min(1) });
const userSchema = z.object({ id: idSchema, username: z.string() });

const manifestSchema = z.object({
  libraryId: idSchema,
  // Null in the directory of the photos that are in no album.
  album: z
    .object({
      id: idSchema,
      createdAt: z.iso.datetime(),
      details: albumSchema,
      audience: z.enum(AUDIENCES),
      owner: userSchema,
      members: z.array(userSchema),
      coverFiles: z.array(z.string()),
    })
    .nullable(),
  photos: z.array(
    z.object({
      file: z.string(),
      fileName: z.string(),
      sha256: z.hash('sha256'),
      takenAt: takenAtSchema.nullable(),
      lat: latitudeSchema.nullable(),
      lon: longitudeSchema.nullable(),
      people: z.array(personNameSchema),
    }),
  ),
});

export async function readExportManifest(filePath) {
  const document = await readJsonFile(filePath, MAX_MANIFEST_BYTES);
  const { formatVersion } = parseInput(versionSchema, document);
  if (formatVersion > EXPORT_FORMAT_VERSION) {
    throw new ApiError(
      'INVALID_INPUT',
      `formatVersion ${formatVersion} is newer than ${EXPORT_FORMAT_VERSION}. Update Homeroll`,
    );
  }
  return parseInput(manifestSchema, document);
}
