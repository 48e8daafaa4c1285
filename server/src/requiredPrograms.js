import which from 'which';
import { SetupError } from './SetupError.js';

// ExifTool is a Perl program.
const PACKAGES_BY_PROGRAM = {
  ffmpeg: 'ffmpeg',
  ffprobe: 'ffmpeg',
  perl: 'perl',
};

// Searching PATH is faster than starting ffmpeg, which loads 200 libraries.
export async function assertProgramsInstalled() {
  for (const [program, packageName] of Object.entries(PACKAGES_BY_PROGRAM)) {
    if (!(await which(program, { nothrow: true }))) {
      throw new SetupError(
        `${program} is not on PATH. Install ${packageName} (sudo apt install ${packageName}, or brew install ${packageName}).`,
      );
    }
  }
}
