const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/**
 * The server's album order: by wall-clock capture time, ignoring the UTC
 * offset, with undated photos last. Ids are UUIDv7, so ties keep upload order.
 */
export function comparePhotos(first, second) {
  return (
    Number(!first.takenAt) - Number(!second.takenAt) ||
    compareStrings(getWallClockTime(first), getWallClockTime(second)) ||
    compareStrings(first.id, second.id)
  );
}

function getWallClockTime({ takenAt }) {
  return takenAt?.slice(0, WALL_CLOCK_LENGTH) ?? '';
}

function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}
