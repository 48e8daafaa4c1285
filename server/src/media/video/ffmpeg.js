import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { throwUnreadableError } from '../mediaErrors.js';
import { getDemuxer } from '../mediaTypes.js';

const execFileAsync = promisify(execFile);

const INSPECTION_TIMEOUT_MS = 60_000;
const TRANSCODE_TIMEOUT_MS = 6 * 60 * 60 * 1000;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const LOG_ARGUMENTS = ['-loglevel', 'error'];

// A forced demuxer and the protocol list keep a playlist that poses as a video
// from making ffmpeg open another file or a URL.
export function getInputArguments(filePath, mimeType) {
  return [
    ...['-protocol_whitelist', 'file'],
    ...['-f', getDemuxer(mimeType)],
    ...['-i', `file:${filePath}`],
  ];
}

async function readProgramOutput(program, programArguments) {
  try {
    const { stdout } = await execFileAsync(
      program,
      [...LOG_ARGUMENTS, ...programArguments],
      {
        encoding: 'buffer',
        maxBuffer: MAX_OUTPUT_BYTES,
        timeout: INSPECTION_TIMEOUT_MS,
        killSignal: 'SIGKILL',
      },
    );
    return stdout;
  } catch (error) {
    // A program that cannot be spawned is the server's fault, not the file's.
    if (error.syscall) {
      throw error;
    }
    return throwUnreadableError(error);
  }
}

export async function runFfprobe(probeArguments) {
  return JSON.parse(
    await readProgramOutput('ffprobe', ['-of', 'json', ...probeArguments]),
  );
}

/** Runs ffmpeg for a request and returns its standard output. */
export function readFfmpegOutput(ffmpegArguments) {
  return readProgramOutput('ffmpeg', ['-nostdin', ...ffmpegArguments]);
}

/** Runs ffmpeg at the lowest CPU priority, so that requests go first. */
export async function runBackgroundFfmpeg(ffmpegArguments, signal) {
  try {
    await execFileAsync(
      'nice',
      ['-n', '19', 'ffmpeg', '-nostdin', ...LOG_ARGUMENTS, ...ffmpegArguments],
      {
        maxBuffer: MAX_OUTPUT_BYTES,
        timeout: TRANSCODE_TIMEOUT_MS,
        signal,
      },
    );
  } catch (error) {
    const lastLines = error.stderr?.trim().split('\n').slice(-3).join('\n');
    throw new Error(`ffmpeg failed: ${lastLines || error.message}`, {
      cause: error,
    });
  }
}
