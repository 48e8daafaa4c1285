/** Returns local midnight of a `YYYY-MM-DD` date, as a date picker expects. */
export function parseCalendarDate(calendarDate) {
  // A date and time without an offset parses as local; a bare date, as UTC.
  return new Date(`${calendarDate}T00:00:00`);
}

/** Returns the `YYYY-MM-DD` day on which `date` falls in the phone's zone. */
export function toCalendarDate(date) {
  return toWallClockDate(date).toISOString().slice(0, 10);
}

/**
 * Returns a Date whose UTC fields hold the wall-clock reading of `value`. An API
 * string keeps its own reading, whatever its offset; a Date is read in the
 * phone's zone.
 */
export function toWallClockDate(value) {
  if (value instanceof Date) {
    return new Date(value.getTime() - value.getTimezoneOffset() * 60_000);
  }
  const day = value.slice(0, 10);
  const time = value.slice(11, 19) || '00:00:00';
  return new Date(`${day}T${time}Z`);
}
