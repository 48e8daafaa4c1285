import { toWallClockDate } from './calendarDate';

const DAY_AND_MONTH = { day: 'numeric', month: 'short' };

function createFormatter(locale, options) {
  // Constructing an Intl.DateTimeFormat is slow, so it waits for the first use.
  let dateTimeFormat;

  return function formatValue(value) {
    dateTimeFormat ??= new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: 'UTC',
    });
    return dateTimeFormat.format(toWallClockDate(value));
  };
}

/** Each formatter takes a value that toWallClockDate accepts. */
export function createDateFormatters(locale) {
  const formatDayAndMonth = createFormatter(locale, DAY_AND_MONTH);
  const formatDate = createFormatter(locale, {
    ...DAY_AND_MONTH,
    year: 'numeric',
  });

  // Hermes has no Intl.DateTimeFormat.prototype.formatRange.
  function formatDateRange(startValue, endValue) {
    if (!startValue || !endValue) {
      const onlyValue = startValue ?? endValue;
      return onlyValue ? formatDate(onlyValue) : '';
    }
    const start = toWallClockDate(startValue);
    const end = toWallClockDate(endValue);
    const endText = formatDate(endValue);

    if (start.getUTCFullYear() !== end.getUTCFullYear()) {
      return `${formatDate(startValue)} – ${endText}`;
    }
    if (start.getUTCMonth() !== end.getUTCMonth()) {
      return `${formatDayAndMonth(startValue)} – ${endText}`;
    }
    if (start.getUTCDate() !== end.getUTCDate()) {
      // The day is the only number of one or two digits, in any field order.
      return endText.replace(
        /\b\d{1,2}\b/,
        endDay => `${start.getUTCDate()}–${endDay}`,
      );
    }
    return endText;
  }

  return {
    formatDate,
    formatDateRange,
    formatDay: createFormatter(locale, { ...DAY_AND_MONTH, weekday: 'short' }),
    formatDayWithYear: createFormatter(locale, {
      ...DAY_AND_MONTH,
      weekday: 'short',
      year: 'numeric',
    }),
    formatLongDate: createFormatter(locale, {
      weekday: 'short',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatTime: createFormatter(locale, { hour: 'numeric', minute: '2-digit' }),
  };
}
