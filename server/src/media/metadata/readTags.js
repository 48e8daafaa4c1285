import { ExifTool } from 'exiftool-vendored';
import { MAX_PARALLEL_DECODES } from '../decodeLimit.js';

// A process takes 30 MiB, and reads tags in a tenth of the time of a decode.
const DECODES_PER_PROCESS = 6;

// -G0 prefixes each key with its group, and a trailing # requests a number.
const READ_ARGUMENTS = [
  '-G0',
  '-struct',
  '-FileType',
  '-Warning',
  '-DateTimeOriginal',
  '-OffsetTimeOriginal',
  '-SubSecTimeOriginal',
  '-CreateDate',
  '-OffsetTimeDigitized',
  '-CreationDate',
  '-CreationTime',
  '-DateCreated',
  '-DateTimeCreated',
  '-AndroidTimeZone',
  '-GPSLatitude#',
  '-GPSLongitude#',
  '-Make',
  '-Model',
  '-AndroidMake',
  '-AndroidModel',
  '-RegionInfo',
  '-RegionInfoMP',
  '-PersonInImage',
  '-TagsList',
  '-ColorPrimaries#',
];

const exifTool = new ExifTool({
  maxProcs: Math.ceil(MAX_PARALLEL_DECODES / DECODES_PER_PROCESS),
  useMWG: false,
});

/** Starts ExifTool ahead of the first read, which reports any failure. */
export function startExifTool() {
  exifTool.version().catch(() => {});
}

export function stopExifTool() {
  return exifTool.end();
}

/** Returns the file's unparsed tags, keyed as `EXIF:DateTimeOriginal`. */
export function readTags(filePath, mimeType) {
  // -fast2 skips maker notes and trailers. In other formats it would also stop
  // at the pixel data, which may precede the metadata.
  const speedArguments = mimeType === 'image/jpeg' ? ['-fast2'] : [];
  return exifTool.readRaw(filePath, {
    readArgs: [...speedArguments, ...READ_ARGUMENTS],
  });
}
