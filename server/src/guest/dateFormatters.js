const DATE_OPTIONS = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
};

/** Reads a `date` or `timestamp` column as UTC, so that no zone shifts it. */
function parseWallClockTime(value) {
  return new Date(value.includes('T') ? `${value}Z` : value);
}

export function createDateFormatters(locale) {
  const dateFormat = new Intl.DateTimeFormat(locale, DATE_OPTIONS);
  const dayFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_OPTIONS,
    weekday: 'short',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeStyle: 'short',
    timeZone: 'UTC',
  });

  return {
    formatDay: value => dayFormat.format(parseWallClockTime(value)),
    formatTime: value => timeFormat.format(parseWallClockTime(value)),
    formatDateRange: (start, end) =>
      dateFormat.formatRange(
        parseWallClockTime(start),
        parseWallClockTime(end ?? start),
      ),
  };
}
