import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { SetupError } from '../../server/src/SetupError.js';
import { drawScene } from './scenes/drawScene.js';

const LONG_SIDE_PIXELS = 1600;
const SHORT_SIDE_PIXELS = 1200;
const PHOTO_NAME_PATTERN = /\.(jpe?g|png|webp)$/i;

/** Lists the photographs in DEMO_PHOTOS_DIR, or none if it is not set. */
export function listDemoPhotoPaths() {
  const directory = process.env.DEMO_PHOTOS_DIR;
  if (!directory) {
    return [];
  }
  const fileNames = existsSync(directory)
    ? readdirSync(directory).filter(name => PHOTO_NAME_PATTERN.test(name))
    : [];
  if (fileNames.length === 0) {
    throw new SetupError(
      `DEMO_PHOTOS_DIR ${directory} is not a directory with JPEG, PNG or WebP files.`,
    );
  }
  return fileNames.sort().map(name => path.resolve(directory, name));
}

/** Returns a sharp pipeline of a real photograph or of a drawn scene. */
export function createPicture({ fileNumber, sceneName, isPortrait }) {
  const [width, height] = isPortrait
    ? [SHORT_SIDE_PIXELS, LONG_SIDE_PIXELS]
    : [LONG_SIDE_PIXELS, SHORT_SIDE_PIXELS];
  const photoPaths = listDemoPhotoPaths();
  const input =
    photoPaths.length > 0
      ? photoPaths[fileNumber % photoPaths.length]
      : Buffer.from(drawScene({ sceneName, seed: fileNumber, width, height }));
  return sharp(input, { autoOrient: true }).resize(width, height);
}
