import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createNameAllocator,
  splitFileName,
} from '../../src/archive/export/exportNames.js';
import {
  foldName,
  isSidecarName,
  isSystemName,
} from '../../src/archive/fileNames.js';

const NAME_FRAGMENTS = [
  ...['a', 'A', 'é', 'e\u0301', '.', '..', '/', '\\', ' ', ':', '\n', ' (2)'],
  '😀'.repeat(70),
  ...['CON', 'nul', '@eaDir', 'Thumbs.db'],
  ...['.jpg', '.JPG', '.json', '.xmp', '.thm'],
];

test('exports any texts as distinct, portable names that an import reads', () => {
  const fragment = fc.constantFrom(...NAME_FRAGMENTS);
  const texts = fc.array(fc.string({ unit: fragment, maxLength: 4 }));
  const property = fc.property(texts, fc.boolean(), (names, areFiles) => {
    const allocateName = createNameAllocator();
    const results = names.map(fileName =>
      areFiles
        ? allocateName(...splitFileName({ fileName, originalPath: 'a.png' }))
        : allocateName(fileName),
    );
    assert.equal(new Set(results.map(foldName)).size, names.length);
    for (const name of results) {
      assert.doesNotMatch(name, /[/\\:\n]|[. ]$|^$|^(con|nul) *(\.|$)/i);
      assert.ok(Buffer.byteLength(`${name}.partial`) <= 255);
      assert.ok(!isSystemName(name) && !(areFiles && isSidecarName(name)));
    }
  });
  fc.assert(property, { seed: 8, numRuns: 200 });
});
