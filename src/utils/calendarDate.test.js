import fc from 'fast-check';
import { parseCalendarDate, toCalendarDate } from './calendarDate';

test('parses a calendar date as local midnight', () => {
  expect(parseCalendarDate('2023-08-08')).toEqual(new Date(2023, 7, 8));
});

test('returns every parsed calendar date unchanged', () => {
  const calendarDates = fc
    .date({
      min: new Date('1900-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 10));

  fc.assert(
    fc.property(calendarDates, calendarDate => {
      expect(toCalendarDate(parseCalendarDate(calendarDate))).toBe(
        calendarDate,
      );
    }),
    { seed: 1 },
  );
});
