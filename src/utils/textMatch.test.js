import fc from 'fast-check';
import { splitAtMatch } from './textMatch';

test.each([
  ['Nazaré', 'ZARE', { before: 'Na', match: 'zaré', after: '' }],
  ['Straße 1', 'ss', { before: 'Stra', match: 'ß', after: 'e 1' }],
  ['Ame\u0301lie', ' me ', { before: 'A', match: 'me\u0301', after: 'lie' }],
  ['Lisbon', '.*', null],
])('splits %j at %j', (text, query, expectedParts) => {
  expect(splitAtMatch(text, query)).toEqual(expectedParts);
});

test('keeps every character of the text, in order', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, query) => {
      const text = `${prefix} ${query} end`;
      const { before, match, after } = splitAtMatch(text, query);

      expect(before + match + after).toBe(text);
    }),
    { seed: 1 },
  );
});
