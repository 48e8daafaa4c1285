import { MAX_YEAR, MIN_YEAR } from '@homeroll/common/limits';
import lookUpTimeZone from '@photostructure/tz-lookup';

const MINUTE_MS = 60_000;
const MAX_OFFSET_MINUTES = 14 * 60;

const DATE_TIME_PATTERN =
  /^(\d{4})[:/-](\d\d)[:/-](\d\d)(?:[ T](\d\d):(\d\d)(?::(\d\d))?(?:\.\d+)?)? ?(Z|[+-]\d\d:?\d\d)?/;
const OFFSET_PATTERN = /([+-])(\d\d):?([0-5]\d)/;

// The QuickTime and Unix epochs are what a device with an unset clock writes.
const UNSET_CLOCK_TIMES = ['1904-01-01T00:00:00', '1970-01-01T00:00:00'];

// In order of preference. EXIF:OffsetTime and XMP:CreateDate are absent because
// editors fill them with the zone and time of the edit.
const TIME_SOURCES = [
  {
    timeTag: 'EXIF:DateTimeOriginal',
    offsetTag: 'EXIF:OffsetTimeOriginal',
    fractionTag: 'EXIF:SubSecTimeOriginal',
  },
  { timeTag: 'QuickTime:CreationDate' },
  { timeTag: 'QuickTime:DateTimeOriginal' },
  { timeTag: 'H264:DateTimeOriginal' },
  { timeTag: 'RIFF:DateTimeOriginal' },
  { timeTag: 'XMP:DateTimeOriginal' },
  { timeTag: 'XMP:DateCreated' },
  { timeTag: 'Composite:DateTimeCreated' },
  { timeTag: 'EXIF:CreateDate', offsetTag: 'EXIF:OffsetTimeDigitized' },
  { timeTag: 'PNG:CreationTime' },
  { timeTag: 'Matroska:DateTimeOriginal' },
  {
    timeTag: 'QuickTime:CreateDate',
    offsetTag: 'QuickTime:AndroidTimeZone',
    isUtc: true,
  },
];

function formatClockTime(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 19);
}

// The milliseconds order the photos of a burst.
function formatFraction(value = '') {
  return /^\d+$/.test(value)
    ? `.${String(value).padEnd(3, '0').slice(0, 3)}`
    : '';
}

/** Returns `{ text, minutes }` of the UTC offset in `value`, or null. */
function parseOffset(value) {
  const match = OFFSET_PATTERN.exec(value);
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes] = match;
  const distanceMinutes = Number(hours) * 60 + Number(minutes);
  if (distanceMinutes > MAX_OFFSET_MINUTES) {
    return null;
  }
  return {
    text: `${sign}${hours}:${minutes}`,
    minutes: sign === '-' ? -distanceMinutes : distanceMinutes,
  };
}

function parseDateTime(value) {
  const match = DATE_TIME_PATTERN.exec(value);
  if (!match) {
    return null;
  }
  const [, year, month, day, hour = '00', minute = '00', second = '00', zone] =
    match;
  // Some Android cameras number the hours 1 to 24, so 24:04 is that day's 00:04.
  const clockHour = hour === '24' ? '00' : hour;
  const clockTime = `${year}-${month}-${day}T${clockHour}:${minute}:${second}`;
  const timeMs = Date.parse(`${clockTime}Z`);
  const isValid =
    Number(year) >= MIN_YEAR &&
    Number(year) <= MAX_YEAR &&
    !Number.isNaN(timeMs) &&
    formatClockTime(timeMs) === clockTime &&
    !UNSET_CLOCK_TIMES.includes(clockTime);
  return isValid ? { clockTime, timeMs, zone } : null;
}

function getZoneOffset(timeZone, timeMs) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  // A zero offset is formatted as a bare "GMT".
  return parseOffset(formatter.format(timeMs)) ?? parseOffset('+00:00');
}

function resolveTime({ value, offsetValue, fraction, isUtc }, timeZone) {
  const dateTime = parseDateTime(value);
  if (!dateTime) {
    return null;
  }
  const { clockTime, timeMs, zone } = dateTime;
  const statedOffset = parseOffset(offsetValue ?? zone);
  if (!isUtc && zone !== 'Z') {
    return clockTime + formatFraction(fraction) + (statedOffset?.text ?? '');
  }
  const offset = statedOffset ?? (timeZone && getZoneOffset(timeZone, timeMs));
  return offset
    ? formatClockTime(timeMs + offset.minutes * MINUTE_MS) + offset.text
    : clockTime;
}

/**
 * Returns the wall-clock time at the place of capture in ISO 8601, with the UTC
 * offset when known, or null. `coordinates` (or null), else
 * `fallback.timeZone`, selects the zone of a time that is recorded only in UTC.
 */
export function getCaptureTime(tags, coordinates, fallback) {
  const timeZone = coordinates
    ? lookUpTimeZone(coordinates.lat, coordinates.lon)
    : fallback.timeZone;
  const candidates = [
    ...TIME_SOURCES.map(({ timeTag, offsetTag, fractionTag, isUtc }) => ({
      value: tags[timeTag],
      offsetValue: tags[offsetTag],
      fraction: tags[fractionTag],
      isUtc,
    })),
    { value: fallback.takenAt },
    { value: fallback.takenAtUtc?.toJSON() },
  ];
  return (
    candidates
      .map(candidate => resolveTime(candidate, timeZone))
      .find(Boolean) ?? null
  );
}
