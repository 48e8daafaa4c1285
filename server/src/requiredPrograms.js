import which from 'which';
import { SetupError } from './SetupError.js';

// ExifTool is a Perl program.
const PACKAGES_BY_PROGRAM = {
  ffmpeg: 'ffmpeg',
  ffprobe: 'ffmpeg',
  perl: 'perl',
};

// Searching PATH is faster than starting ffmpeg, which loads 200 libraries.
async function assertInstalled(program, packageName) {
  if (!(await which(program, { nothrow: true }))) {
    throw new SetupError(
      `${program} is not on PATH. Install ${packageName} (sudo apt install ${packageName}, or brew install ${packageName}).`,
    );
  }
}

export async function assertProgramsInstalled() {
  for (const [program, packageName] of Object.entries(PACKAGES_BY_PROGRAM)) {
    await assertInstalled(program, packageName);
  }
}

/** Only backup and restore need `program`, so the server starts without it. */
export function assertPostgresToolInstalled(program) {
  return assertInstalled(program, 'postgresql');
}
