import { Eta } from 'eta';
import { fileURLToPath } from 'node:url';

const eta = new Eta({
  views: fileURLToPath(new URL('.', import.meta.url)),
  cache: true,
});

// XMP writes a coordinate as "degrees,minutes" and a hemisphere letter.
function formatCoordinate(value, positiveLetter, negativeLetter) {
  const degrees = Math.trunc(Math.abs(value));
  const minutes = ((Math.abs(value) - degrees) * 60).toFixed(8);
  return `${degrees},${minutes}${value < 0 ? negativeLetter : positiveLetter}`;
}

/** Returns an XMP document of the photo's people, date and position, or null. */
export function formatXmpSidecar({ takenAt, lat, lon, people }) {
  const position = lat !== null && {
    latitude: formatCoordinate(lat, 'N', 'S'),
    longitude: formatCoordinate(lon, 'E', 'W'),
  };
  return takenAt || position || people.length > 0
    ? eta.render('sidecar.xmp.eta', { takenAt, position, people })
    : null;
}
