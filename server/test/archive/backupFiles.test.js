import fc from 'fast-check';
import assert from 'node:assert/strict';
import path from 'node:path';
import { Readable } from 'node:stream';
import { describe, test } from 'node:test';
import {
  countChecksums,
  iterateChecksums,
  writeChecksums,
} from '../../src/archive/backup/checksumList.js';
import { removePassword } from '../../src/archive/backup/postgresTools.js';
import { copyOriginal } from '../../src/archive/originals.js';
import { createTree } from '../support/archiveFixtures.js';

describe('a checksum list', () => {
  test('reads back any originals, across the chunks of the stream', async () => {
    const checksumsPath = path.join(await createTree(), 'originals.sha256');
    // The repeats make a list of a few lines exceed a chunk of 64 KiB.
    const nameArbitrary = fc
      .string({
        unit: fc.constantFrom(...'a é写😀\u2028'),
        minLength: 1,
        maxLength: 60,
        size: 'max',
      })
      .map(text => text.repeat(200));
    const originalArbitrary = fc.record(
      {
        sha256: fc
          .uint8Array({ minLength: 32, maxLength: 32 })
          .map(bytes => Buffer.from(bytes)),
        originalPath: nameArbitrary.map(name => `originals/mum/${name}`),
      },
      { noNullPrototype: true },
    );
    await fc.assert(
      fc.asyncProperty(fc.array(originalArbitrary), async originals => {
        await writeChecksums(checksumsPath, originals);
        assert.deepEqual(
          await Readable.from(iterateChecksums(checksumsPath)).toArray(),
          originals,
        );
      }),
      { seed: 8, numRuns: 20 },
    );
  });

  test('refuses a path that leaves the directory', async () => {
    const directory = await createTree({
      'originals.sha256': `${'0'.repeat(64)}  originals/../a.jpg\n`,
    });
    await assert.rejects(
      countChecksums(path.join(directory, 'originals.sha256')),
      /Line 1 of .* is invalid/,
    );
  });
});

describe('copyOriginal', async () => {
  const directory = await createTree({ 'a.jpg': 'content' });

  function copyWithin(sourceName, targetName) {
    return copyOriginal(
      path.join(directory, sourceName),
      path.join(directory, targetName),
    );
  }

  test('returns false for a deleted source', async () => {
    assert.equal(await copyWithin('deleted.jpg', 'b.jpg'), false);
  });

  test('rejects when the target directory has disappeared', async () => {
    await assert.rejects(copyWithin('a.jpg', 'unmounted/a.jpg'), {
      code: 'ENOENT',
    });
  });
});

for (const [databaseUrl, expectedUrl] of [
  [
    'postgresql://mum:p@ss:word@localhost:5432/db',
    'postgresql://mum@localhost:5432/db',
  ],
  ['postgresql://localhost:5432/db', 'postgresql://localhost:5432/db'],
  ['postgresql:///db?password=secret&user=mum', 'postgresql:///db?user=mum'],
]) {
  test(`passes ${databaseUrl} to pg_dump without a password`, () => {
    assert.equal(removePassword(databaseUrl), expectedUrl);
  });
}
