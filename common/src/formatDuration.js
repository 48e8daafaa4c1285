function padToTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationSec) {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);

  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
