import { buildPhoto } from '../../../../test/jest/fixtures';
import { buildDayRows } from './gridRows';

function describeRows(rows) {
  return rows.map(row => (row.type === 'day' ? row.day : row.photos.length));
}

function buildPhotos(field, values) {
  return values.map(value => buildPhoto({ [field]: value }));
}

test('starts a new row for each day', () => {
  const photos = buildPhotos('takenAt', [
    '2023-08-08T09:00:00',
    '2023-08-08T10:00:00',
    '2023-08-08T11:00:00',
    '2023-08-09T09:00:00',
  ]);

  expect(describeRows(buildDayRows(photos, 2))).toEqual([
    '2023-08-08',
    2,
    1,
    '2023-08-09',
    1,
  ]);
});

test('takes the day from the wall clock, whatever the UTC offset', () => {
  const photos = buildPhotos('takenAt', ['2019-12-31T23:59:30-05:00']);

  expect(buildDayRows(photos, 4)[0].day).toBe('2019-12-31');
});

test('groups undated photos under one header', () => {
  const photos = buildPhotos('takenAt', [null, null]);

  expect(describeRows(buildDayRows(photos, 4))).toEqual([null, 2]);
});

test("names a day's two main places in the order of the visits", () => {
  const photos = buildPhotos('placeName', [
    'Sintra',
    'Sintra',
    null,
    'Cascais',
    'Lisbon',
    'Lisbon',
    'Lisbon',
  ]);

  expect(buildDayRows(photos, 4)[0].placeNames).toEqual(['Sintra', 'Lisbon']);
});
