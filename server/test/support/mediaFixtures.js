import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';

const execFileAsync = promisify(execFile);

function formatGpsAngle(degrees) {
  return `${Math.round(Math.abs(degrees) * 1e6)}/1000000 0/1 0/1`;
}

function createGpsTags(lat, lon) {
  return {
    GPSLatitudeRef: lat < 0 ? 'S' : 'N',
    GPSLatitude: formatGpsAngle(lat),
    GPSLongitudeRef: lon < 0 ? 'W' : 'E',
    GPSLongitude: formatGpsAngle(lon),
  };
}

function omitUndefined(tags) {
  return Object.fromEntries(
    Object.entries(tags).filter(([, value]) => value !== undefined),
  );
}

function createPeopleXmp(people) {
  const items = people.map(name => `<rdf:li>${name}</rdf:li>`).join('');
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/">
        <Iptc4xmpExt:PersonInImage><rdf:Bag>${items}</rdf:Bag></Iptc4xmpExt:PersonInImage>
      </rdf:Description>
    </rdf:RDF>
  </x:xmpmeta>`;
}

/** Returns a sharp pipeline of `color` whose top-left quadrant is red. */
export function createTestImage({
  width = 64,
  height = 48,
  color = '#2060c0',
} = {}) {
  const quadrant = {
    width: Math.ceil(width / 2),
    height: Math.ceil(height / 2),
    channels: 3,
    background: 'red',
  };
  return sharp({
    create: { width, height, channels: 3, background: color },
  }).composite([{ input: { create: quadrant }, top: 0, left: 0 }]);
}

/**
 * Encodes a sharp pipeline as a JPEG whose bytes differ on every call. `takenAt`
 * has the EXIF form `2019:09:26 16:38:00`; the offsets have the form `+02:00`.
 */
export function encodeJpeg(
  image,
  {
    takenAt,
    utcOffset,
    editUtcOffset,
    lat,
    lon,
    make,
    model,
    orientation,
    people,
  },
) {
  image.withExif({
    IFD0: omitUndefined({ Make: make, Model: model, Artist: randomUUID() }),
    IFD2: omitUndefined({
      DateTimeOriginal: takenAt,
      OffsetTimeOriginal: utcOffset,
      OffsetTime: editUtcOffset,
    }),
    IFD3: lat === undefined ? {} : createGpsTags(lat, lon),
  });
  if (orientation) {
    image.withMetadata({ orientation });
  }
  if (people) {
    image.withXmp(createPeopleXmp(people));
  }
  return image.jpeg().toBuffer();
}

/** Takes the options of createTestImage and encodeJpeg. */
export function createJpeg(options = {}) {
  return encodeJpeg(createTestImage(options), options);
}

// ffmpeg's option for writing a rotation differs between its versions, so the
// matrix of the first track header is set directly: 90 degrees clockwise.
function rotateMp4(content) {
  const matrixOffset = content.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => {
    content.writeInt32BE(value, matrixOffset + index * 4);
  });
  return content;
}

/**
 * Returns a video of the test image whose bytes differ on every call.
 * `creationTime` is ISO 8601, `location` is ISO 6709 (`+40.4168-003.7038/`),
 * and `container` is a file extension. `isRotated` needs MP4 or MOV.
 */
export async function createVideo({
  width = 64,
  height = 48,
  durationSec = 0.4,
  container = 'mp4',
  hasAudio = false,
  isRotated = false,
  creationTime,
  location,
  encoderArguments = ['-c:v', 'libx264', '-pix_fmt', 'yuv420p'],
} = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'homeroll-video-'));
  const outputPath = path.join(directory, `video.${container}`);
  const source = `color=0x2060c0:${width}x${height},drawbox=0:0:iw/2:ih/2:red:fill`;
  const metadata = omitUndefined({
    title: randomUUID(),
    creation_time: creationTime,
    location,
  });
  try {
    await execFileAsync('ffmpeg', [
      ...['-f', 'lavfi', '-i', source],
      ...(hasAudio ? ['-f', 'lavfi', '-i', 'sine'] : []),
      ...['-t', String(durationSec), ...encoderArguments],
      ...Object.entries(metadata).flatMap(([key, value]) => [
        '-metadata',
        `${key}=${value}`,
      ]),
      outputPath,
    ]);
    const content = await readFile(outputPath);
    return isRotated ? rotateMp4(content) : content;
  } finally {
    await rm(directory, { recursive: true });
  }
}

/**
 * Returns the test image as HEVC-coded HEIC in Display P3, stored as 128 × 64
 * with a 90 degree clockwise rotation in both the container and the EXIF, as
 * an iPhone writes it. The file is committed because sharp has no HEVC encoder.
 */
export function readHeicFixture() {
  return readFile(new URL('fixtures/rotated.heic', import.meta.url));
}
