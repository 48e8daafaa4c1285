const MAX_PLACES_PER_DAY = 2;

/** Returns `[{ type: 'photos', key, photos }]`, `columnCount` photos each. */
export function buildPhotoRows(photos, columnCount) {
  const rows = [];
  for (let index = 0; index < photos.length; index += columnCount) {
    rows.push({
      type: 'photos',
      key: photos[index].id,
      photos: photos.slice(index, index + columnCount),
    });
  }
  return rows;
}

/**
 * Returns photo rows with a `{ type: 'day', key, day, placeNames }` row before
 * each day. `day` is a calendar date, or null for undated photos.
 */
export function buildDayRows(photos, columnCount) {
  return groupPhotosByDay(photos).flatMap(group => [
    {
      type: 'day',
      key: `day-${group.photos[0].id}`,
      day: group.day,
      placeNames: listMainPlaces(group.photos),
    },
    ...buildPhotoRows(group.photos, columnCount),
  ]);
}

// takenAt is wall-clock time, so its date part is the day where it was taken.
function groupPhotosByDay(photos) {
  const groups = [];
  for (const photo of photos) {
    const day = photo.takenAt?.slice(0, 10) ?? null;
    if (groups.at(-1)?.day !== day) {
      groups.push({ day, photos: [] });
    }
    groups.at(-1).photos.push(photo);
  }
  return groups;
}

// The places with the most photos, in the order of their first photo.
function listMainPlaces(photos) {
  const photoCounts = new Map();
  for (const { placeName } of photos.filter(photo => photo.placeName)) {
    photoCounts.set(placeName, (photoCounts.get(placeName) ?? 0) + 1);
  }
  const placeNames = Array.from(photoCounts.keys());
  const mainPlaceNames = [...placeNames]
    .sort((first, second) => photoCounts.get(second) - photoCounts.get(first))
    .slice(0, MAX_PLACES_PER_DAY);
  return placeNames.filter(placeName => mainPlaceNames.includes(placeName));
}
