import { z } from 'zod';
import { parseCalendarDate, toCalendarDate } from '@/utils/calendarDate';

// A scan's time of day is rarely known.
const DEFAULT_TIME = '12:00';
const TIME_PATTERN = /^(\d{1,2})(?:[:.h-]?(\d{2})|h)?(?:([ap])\.?(?:m\.?)?)?$/;

/**
 * Returns `HH:MM` for a time as people type it ("20:41", "2041", "20h41",
 * "8.41 pm"), or null if `text` is not a time.
 */
export function parseTime(text) {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', meridiem] = match;
  const typedHour = Number(hourText);
  const isHourValid = meridiem
    ? typedHour >= 1 && typedHour <= 12
    : typedHour <= 23;
  if (!isHourValid || Number(minuteText) > 59) {
    return null;
  }
  const hour = meridiem
    ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0)
    : typedHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

export const dateFormSchema = z
  .object({ date: z.date().nullable(), time: z.string().trim() })
  .refine(({ date, time }) => !date || !time || parseTime(time) !== null, {
    path: ['time'],
  });

export function getFormValues(takenAt) {
  return {
    date: takenAt && parseCalendarDate(takenAt.slice(0, 10)),
    time: takenAt?.slice(11, 16) ?? '',
  };
}

/** Keeps the seconds, which order a burst, and the UTC offset of `oldTakenAt`. */
export function buildTakenAt({ date, time }, oldTakenAt) {
  if (!date) {
    return null;
  }
  const secondsAndOffset = oldTakenAt?.slice(16) ?? ':00';
  return `${toCalendarDate(date)}T${parseTime(time || DEFAULT_TIME)}${secondsAndOffset}`;
}
