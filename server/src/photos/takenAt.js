const OFFSET_PATTERN = /(?:Z|([+-])(\d\d):(\d\d))$/;

/** Splits an ISO 8601 `takenAt`, or null, into the two columns that store it. */
export function splitTakenAt(takenAt) {
  const match = OFFSET_PATTERN.exec(takenAt ?? '');
  if (!match) {
    return { wallClockTime: takenAt ?? null, utcOffsetMinutes: null };
  }
  const [, sign, hours = 0, minutes = 0] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return {
    wallClockTime: takenAt.slice(0, match.index),
    utcOffsetMinutes: sign === '-' ? -magnitude : magnitude,
  };
}

/** The inverse of splitTakenAt. */
export function formatPreciseTakenAt(wallClockTime, utcOffsetMinutes) {
  if (wallClockTime === null || utcOffsetMinutes === null) {
    return wallClockTime;
  }
  const magnitude = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(magnitude / 60)).padStart(2, '0');
  const minutes = String(magnitude % 60).padStart(2, '0');
  return `${wallClockTime}${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Fractions of a second order a burst of photos, but are not returned. */
export function formatTakenAt(wallClockTime, utcOffsetMinutes) {
  const wholeSeconds = wallClockTime?.slice(0, 'YYYY-MM-DDTHH:MM:SS'.length);
  return formatPreciseTakenAt(wholeSeconds ?? null, utcOffsetMinutes);
}
