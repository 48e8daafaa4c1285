import {
  MAX_SHARE_LINK_LIFETIME_MS,
  MIN_SHARE_LINK_LIFETIME_MS,
} from '@homeroll/common/limits';
import { toCalendarDate } from '@/utils/calendarDate';

const DAY_MS = 24 * 60 * 60 * 1000;

// Keeps expiresAt within the limits when the server's clock differs this much.
const CLOCK_MARGIN_MS = 10 * 60 * 1000;

export const END_DATE_PRESETS = {
  day: { dayCount: 1 },
  week: { dayCount: 7 },
  month: { monthCount: 1 },
  year: { monthCount: 12 },
};

/** Returns local midnight of the day that is one preset after `now`. */
export function getPresetDate({ dayCount = 0, monthCount = 0 }, now) {
  const year = now.getFullYear();
  const month = now.getMonth() + monthCount;
  const monthLength = new Date(year, month + 1, 0).getDate();
  return new Date(year, month, Math.min(now.getDate(), monthLength) + dayCount);
}

/** Returns the number of calendar days from `now` to `date` in local time. */
export function countDaysUntil(date, now) {
  return (
    (Date.parse(toCalendarDate(date)) - Date.parse(toCalendarDate(now))) /
    DAY_MS
  );
}

/** Returns the end of the local day `endDate`, within the lifetime limits. */
export function getExpiresAt(endDate, now) {
  const endOfDayMs = new Date(endDate).setHours(23, 59, 59, 0);
  const earliestMs =
    now.getTime() + MIN_SHARE_LINK_LIFETIME_MS + CLOCK_MARGIN_MS;
  const latestMs = now.getTime() + MAX_SHARE_LINK_LIFETIME_MS - CLOCK_MARGIN_MS;
  return new Date(
    Math.min(Math.max(endOfDayMs, earliestMs), latestMs),
  ).toISOString();
}
