const LOCALE = 'en-GB';
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB', 'PB'];

/** Returns '1,200', or '1,200 photos' with the singular `noun`. */
export function formatCount(count, noun) {
  const number = count.toLocaleString(LOCALE);
  return noun ? `${number} ${noun}${count === 1 ? '' : 's'}` : number;
}

export function formatBytes(sizeBytes) {
  // Rounding first makes 999,999 bytes '1 MB', not '1,000 kB'.
  const roundedBytes = Number(sizeBytes.toPrecision(3));
  const exponent = Math.floor(Math.log10(roundedBytes || 1) / 3);
  const value = roundedBytes / 1000 ** exponent;
  return `${value.toLocaleString(LOCALE, { maximumFractionDigits: 1 })} ${BYTE_UNITS[exponent]}`;
}

export function formatDate(date) {
  return date.toLocaleDateString(LOCALE, { dateStyle: 'medium' });
}
