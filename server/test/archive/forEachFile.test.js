import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { forEachFile } from '../../src/archive/forEachFile.js';

const FILE_INDICES = Array.from({ length: 100 }, (_, index) => index);

/** Fails for the first file while the calls for the next ones are in progress. */
async function runWithFailure() {
  const counts = { startedCount: 0, activeCount: 0 };
  const run = forEachFile(FILE_INDICES, async fileIndex => {
    counts.startedCount += 1;
    counts.activeCount += 1;
    await setImmediate();
    counts.activeCount -= 1;
    if (fileIndex === 0) {
      throw new Error('The write failed');
    }
  });
  await assert.rejects(run, /The write failed/);
  return counts;
}

test('rejects only after the calls in progress have ended', async () => {
  assert.equal((await runWithFailure()).activeCount, 0);
});

test('does not process the remaining files after a failure', async () => {
  assert.ok((await runWithFailure()).startedCount < FILE_INDICES.length);
});

test('rejects with an error of the iterator', async () => {
  async function* iterateFiles() {
    yield 0;
    throw new Error('The query failed');
  }
  await assert.rejects(
    forEachFile(iterateFiles(), () => setImmediate()),
    /The query failed/,
  );
});
