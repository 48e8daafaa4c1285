import which from 'which';
import { SetupError } from './SetupError.js';

// Searching PATH is faster than starting ffmpeg, which loads 200 libraries.
export async function assertFfmpegInstalled() {
  for (const program of ['ffmpeg', 'ffprobe']) {
    if (!(await which(program, { nothrow: true }))) {
      throw new SetupError(
        `${program} is not on PATH. Install ffmpeg (sudo apt install ffmpeg, or brew install ffmpeg).`,
      );
    }
  }
}
