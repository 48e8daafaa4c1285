/** Returns "Tue 8 Aug 2023 · Lisbon", without the parts that `photo` lacks. */
export function formatPhotoCaption({ takenAt, placeName }, formatters) {
  return [takenAt && formatters.formatDayWithYear(takenAt), placeName]
    .filter(Boolean)
    .join(' · ');
}
