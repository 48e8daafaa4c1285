import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { albumSchema } from '../src/schemas/album.js';
import { shareLinkSchema } from '../src/schemas/shareLink.js';
import { splitSearchWords } from '../src/searchText.js';

const HOUR_MS = 60 * 60 * 1000;
const textArbitrary = fc.string({ unit: 'grapheme' });

function listInvalidFields(schema, value) {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.map(issue => issue.path.join('.'));
}

describe('shareLinkSchema', () => {
  const cases = [
    ['accepts 8 characters and 1 hour', '12345678', 1, []],
    ['accepts 365 days', '12345678', 365 * 24, []],
    ['refuses 7 characters', '1234567', 24, ['password']],
    ['refuses half an hour', '12345678', 0.5, ['expiresAt']],
    ['refuses 367 days', '12345678', 367 * 24, ['expiresAt']],
  ];
  for (const [name, password, lifetimeHours, expected] of cases) {
    test(name, () => {
      const expiresAt = new Date(
        Date.now() + lifetimeHours * HOUR_MS,
      ).toISOString();
      assert.deepEqual(
        listInvalidFields(shareLinkSchema, { password, expiresAt }),
        expected,
      );
    });
  }
});

test('albumSchema turns a pasted title into one line', () => {
  const { title } = albumSchema.parse({ title: ' Coast\u00a0\n2023\t' });
  assert.equal(title, 'Coast 2023');
});

describe('splitSearchWords', () => {
  test('folds case, accents and letters with a stroke', () => {
    assert.deepEqual(splitSearchWords('Łódź, İzmir; Straße'), [
      'lodz',
      'izmir',
      'strasse',
    ]);
  });

  test('gives the same words for composed and decomposed text', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        assert.deepEqual(
          splitSearchWords(text.normalize('NFC')),
          splitSearchWords(text.normalize('NFD')),
        );
      }),
      { seed: 1 },
    );
  });

  test('gives no word with a quote, a backslash or a space', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), textArbitrary), text => {
        assert.doesNotMatch(splitSearchWords(text).join(''), /['\\\s]/);
      }),
      { seed: 1 },
    );
  });
});
