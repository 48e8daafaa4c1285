import { ApiError } from '../../http/ApiError.js';
import { parseMetadata } from '../../media/metadata/parseMetadata.js';
import { copyFile, withTemporaryPath } from '../../media/storage.js';
import { assertFileSize } from '../files.js';

// Editors store their whole history of changes in the sidecar.
const MAX_XMP_BYTES = 20_000_000;

/** Returns the `{ takenAt, lat, lon, people }` of an XMP file. */
export async function readXmpSidecar({ config, mediaProcess }, filePath) {
  await assertFileSize(filePath, MAX_XMP_BYTES);
  // exiftool reads a copy, whose path has no user-chosen character.
  const tags = await withTemporaryPath(config, async copyPath => {
    await copyFile(filePath, copyPath);
    return mediaProcess.runTask('readTags', [copyPath, 'application/rdf+xml']);
  });
  const isMalformed = /format error/.test(tags['ExifTool:Warning']);
  if (tags['File:FileType'] !== 'XMP' || isMalformed) {
    throw new ApiError('INVALID_INPUT', 'Not valid XMP');
  }
  const { takenAt, lat, lon, people } = parseMetadata(tags);
  return { takenAt, lat, lon, people };
}
