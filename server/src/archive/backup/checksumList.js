import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { SetupError } from '../../SetupError.js';

// A line of sha256sum's output, whose path cannot leave the directory.
const LINE_PATTERN = /^([0-9a-f]{64}) {2}(originals(?:\/[^./][^/]*)+)$/;

async function* formatLines(originals) {
  for await (const { sha256, originalPath } of originals) {
    yield `${sha256.toString('hex')}  ${originalPath}\n`;
  }
}

/** `originals` is an async iterable of `{ sha256, originalPath }`. */
export function writeChecksums(checksumsPath, originals) {
  return pipeline(formatLines(originals), createWriteStream(checksumsPath));
}

// Newer versions of readline also end a line at U+2028, which a path can hold.
async function* iterateLines(filePath) {
  let incompleteLine = '';
  for await (const chunk of createReadStream(filePath, 'utf8')) {
    const lines = (incompleteLine + chunk).split('\n');
    incompleteLine = lines.pop();
    yield* lines;
  }
}

/** Yields `{ sha256, originalPath }` for each original of a snapshot. */
export async function* iterateChecksums(checksumsPath) {
  let lineNumber = 0;
  for await (const line of iterateLines(checksumsPath)) {
    lineNumber += 1;
    const match = LINE_PATTERN.exec(line);
    if (!match) {
      throw new SetupError(
        `Line ${lineNumber} of ${checksumsPath} is invalid. Restore another copy of the backup.`,
      );
    }
    yield { sha256: Buffer.from(match[1], 'hex'), originalPath: match[2] };
  }
}

/** Returns the number of originals, or throws if any line is invalid. */
export async function countChecksums(checksumsPath) {
  const checksums = iterateChecksums(checksumsPath);
  let checksumCount = 0;
  while (!(await checksums.next()).done) {
    checksumCount += 1;
  }
  return checksumCount;
}
