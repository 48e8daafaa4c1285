import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { MAX_PARALLEL_HEIC_DECODES } from '../decodeLimit.js';

const DECODE_TIMEOUT_MS = 180_000;
const ENTRY_URL = new URL('heicProcess.js', import.meta.url);

const limitProcesses = pLimit(MAX_PARALLEL_HEIC_DECODES);

async function runHeicProcess(filePath) {
  const child = fork(ENTRY_URL, [filePath], {
    execArgv: [],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: DECODE_TIMEOUT_MS,
  });
  let displayImage;
  child.once('message', message => {
    displayImage = message;
  });
  const [exitCode, signal] = await once(child, 'close');
  if (!displayImage) {
    throw new Error(`The HEIC decoder exited with ${signal ?? exitCode}`);
  }
  return displayImage;
}

/**
 * Returns the display JPEG of an HEVC-coded image, without a colour profile.
 * The WebAssembly decoder blocks its thread and never releases memory, so it
 * runs in a child process.
 */
export function decodeHeic(filePath) {
  return limitProcesses(runHeicProcess, filePath);
}
