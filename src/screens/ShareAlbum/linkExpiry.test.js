import { shareLinkSchema } from '@homeroll/common/schemas/shareLink';
import { END_DATE_PRESETS, getExpiresAt, getPresetDate } from './linkExpiry';

afterEach(() => jest.restoreAllMocks());

function isAcceptedByServer(expiresAt, now) {
  jest.spyOn(Date, 'now').mockReturnValue(now.getTime());
  return shareLinkSchema.shape.expiresAt.safeParse(expiresAt).success;
}

test('ends a link at the end of the chosen local day', () => {
  const expiresAt = getExpiresAt(new Date(2023, 7, 27), new Date(2023, 7, 20));

  expect(new Date(expiresAt)).toEqual(new Date(2023, 7, 27, 23, 59, 59));
});

test('extends a link for today to the minimum lifetime late at night', () => {
  const now = new Date(2023, 7, 20, 23, 45);

  expect(isAcceptedByServer(getExpiresAt(now, now), now)).toBe(true);
});

test('shortens the year preset to the maximum lifetime across a leap day', () => {
  const now = new Date(2023, 7, 20, 6);
  const endDate = getPresetDate(END_DATE_PRESETS.year, now);

  expect(isAcceptedByServer(getExpiresAt(endDate, now), now)).toBe(true);
});

test('ends the month preset on the last day of a shorter month', () => {
  expect(getPresetDate(END_DATE_PRESETS.month, new Date(2023, 0, 31))).toEqual(
    new Date(2023, 1, 28),
  );
});

test('carries the week preset into the next year', () => {
  expect(getPresetDate(END_DATE_PRESETS.week, new Date(2023, 11, 31))).toEqual(
    new Date(2024, 0, 7),
  );
});
