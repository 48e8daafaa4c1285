import fc from 'fast-check';
import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import {
  buildOriginalPath,
  normalizeFileName,
} from '../../src/media/fileName.js';

it("stores any file name as one valid segment in its year's directory", () => {
  const fileName = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
    fc.string({ unit: fc.constantFrom('.', '/', '\\', '\0', ' ', 'a') }),
  );
  fc.assert(
    fc.property(fileName, name => {
      const photo = {
        id: '0190f3a2-7c1e-7000-8000-0123456789ab',
        takenAt: '2019-09-26T16:38:00',
        fileName: normalizeFileName(name),
      };
      const { dir, base } = path.parse(buildOriginalPath(photo, 'anna', 'jpg'));
      assert.equal(dir, 'originals/anna/2019');
      assert.match(base, /^[^.\0][^\0]*-0123456789ab\.jpg$/);
      assert.ok(Buffer.byteLength(base) <= 255);
    }),
    { seed: 1, numRuns: 300 },
  );
});
