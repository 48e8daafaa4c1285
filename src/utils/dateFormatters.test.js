import { createDateFormatters } from './dateFormatters';

const { formatDate, formatDateRange, formatTime } =
  createDateFormatters('en-GB');

describe('formatDateRange', () => {
  test.each([
    ['one month', '2023-08-08', '2023-08-16', '8–16 Aug 2023'],
    ['one year', '2023-07-28', '2023-08-03', '28 Jul – 3 Aug 2023'],
    ['two years', '2022-12-30', '2023-01-02', '30 Dec 2022 – 2 Jan 2023'],
    ['one day', '2023-08-08', '2023-08-08', '8 Aug 2023'],
    ['a start without an end', '2023-08-08', null, '8 Aug 2023'],
    ['no dates', null, null, ''],
  ])('formats %s', (_name, startDate, endDate, expectedText) => {
    expect(formatDateRange(startDate, endDate)).toBe(expectedText);
  });

  test.each([
    ['en-US', /^Aug 8–20, 2020$/],
    ['fr', /^8–20 août 2020$/],
    ['ru', /^8–20 авг\. 2020\sг\.$/],
  ])('follows the field order of %s', (locale, expectedPattern) => {
    expect(
      createDateFormatters(locale).formatDateRange('2020-08-08', '2020-08-20'),
    ).toMatch(expectedPattern);
  });
});

test('keeps the day of a capture time whose UTC instant is in the next year', () => {
  expect(formatDate('2019-12-31T23:59:30-05:00')).toBe('31 Dec 2019');
});

test.each(['2019-09-26T16:38:00', '2019-09-26T16:38:00+08:00'])(
  'keeps the wall-clock time of %s',
  takenAt => {
    expect(formatTime(takenAt)).toBe('16:38');
  },
);

test("formats a Date in the phone's zone", () => {
  expect(formatTime(new Date(2023, 7, 8, 20, 41))).toBe('20:41');
});
