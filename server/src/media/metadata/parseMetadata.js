import { getCameraName } from './cameraName.js';
import { getCaptureTime } from './captureTime.js';
import { getPeople } from './people.js';

// A phone without a GPS fix writes empty tags or 0, 0.
function isValidPosition({ lat, lon }) {
  return (
    Number.isFinite(lat) &&
    Number.isFinite(lon) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0)
  );
}

function getCoordinates(tags, fallback) {
  // The EXIF group holds unsigned values; Composite applies the hemisphere.
  const candidates = ['Composite', 'XMP', 'QuickTime'].map(group => ({
    lat: tags[`${group}:GPSLatitude`],
    lon: tags[`${group}:GPSLongitude`],
  }));
  return [...candidates, fallback].find(isValidPosition) ?? null;
}

/**
 * Converts the result of readTags to photo fields. `fallback` supplies
 * `takenAt` or `takenAtUtc`, `timeZone`, and `lat` and `lon`, where the file has
 * none; its `people` are added.
 */
export function parseMetadata(tags, fallback = {}) {
  const coordinates = getCoordinates(tags, fallback);
  return {
    takenAt: getCaptureTime(tags, coordinates, fallback),
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
    camera: getCameraName(tags),
    people: [...getPeople(tags), ...(fallback.people ?? [])],
  };
}
