import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { encodeJpeg } from '../../server/test/support/mediaFixtures.js';
import { createPicture } from './pictures.js';

const VIDEO_DURATION_SEC = 6;

const execFileAsync = promisify(execFile);

async function writePhoto(file, outputPath) {
  const { takenAt, lat, lon, camera, people } = file;
  const content = await encodeJpeg(createPicture(file), {
    ...camera,
    takenAt: takenAt?.replaceAll('-', ':').replace('T', ' '),
    lat,
    lon,
    people,
  });
  await writeFile(outputPath, content);
}

/** Writes a slow pan across the file's picture. */
async function writeVideo(file, outputPath) {
  const framePath = `${outputPath}.jpg`;
  const [width, height] = file.isPortrait ? [540, 960] : [960, 540];
  await createPicture(file)
    .resize(width + 180, height)
    .toFile(framePath);
  await execFileAsync('ffmpeg', [
    ...['-loop', '1', '-i', framePath, '-t', String(VIDEO_DURATION_SEC)],
    ...['-vf', `crop=${width}:${height}:(iw-ow)*t/${VIDEO_DURATION_SEC}:0`],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p'],
    outputPath,
  ]);
}

/** Writes an entry of `planFiles` to `outputPath`. */
export function writeDemoFile(file, outputPath) {
  const writeMedia = file.kind === 'video' ? writeVideo : writePhoto;
  return writeMedia(file, outputPath);
}
