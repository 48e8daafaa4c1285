import fc from 'fast-check';
import { buildTakenAt, parseTime } from './takenAt';

test.each([
  ['20:41', '20:41'],
  [' 9:05 ', '09:05'],
  ['905', '09:05'],
  ['2041', '20:41'],
  ['20 h 41', '20:41'],
  ['20h', '20:00'],
  ['8.41 PM', '20:41'],
  ['12 a.m.', '00:00'],
  ['12:30pm', '12:30'],
  ['24:00', null],
  ['13 pm', null],
  ['10:60', null],
  ['noon', null],
])('parses the time "%s" as %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

test('parses any text as a valid time or as null', () => {
  const unit = fc.constantFrom(...'0123456789:.h apm');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 7 }), text => {
      expect(String(parseTime(text))).toMatch(
        /^(null|([01]\d|2[0-3]):[0-5]\d)$/,
      );
    }),
    { seed: 1 },
  );
});

test('dates a scan at midday when no time is typed', () => {
  const values = { date: new Date(1974, 5, 2), time: '' };

  expect(buildTakenAt(values, null)).toBe('1974-06-02T12:00:00');
});

test('makes a photo undated when the date is cleared', () => {
  const values = { date: null, time: '20:41' };

  expect(buildTakenAt(values, '2023-08-08T20:41:00')).toBeNull();
});
