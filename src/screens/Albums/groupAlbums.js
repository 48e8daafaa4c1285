/**
 * Returns `{ key, title, albums }` groups in the order of `compareTitles`. Titles
 * that differ only in case share a group, and the group with a null title is
 * last. Albums keep their order and their numbers.
 */
function groupAlbums(albums, getTitle, compareTitles) {
  const groupsByKey = new Map();

  for (const album of albums) {
    const title = getTitle(album) || null;
    const key = title?.toLowerCase() ?? '';
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { key, title, albums: [] });
    }
    groupsByKey.get(key).albums.push(album);
  }

  const groups = [...groupsByKey.values()];
  return [
    ...groups
      .filter(group => group.title !== null)
      .sort((first, second) => compareTitles(first.title, second.title)),
    ...groups.filter(group => group.title === null),
  ];
}

/** Groups by the year of startDate, newest first. */
export function groupAlbumsByYear(albums) {
  return groupAlbums(
    albums,
    album => album.startDate?.slice(0, 4),
    (firstYear, secondYear) => secondYear - firstYear,
  );
}

/** Groups by placeName, in the alphabetical order of `locale`. */
export function groupAlbumsByPlace(albums, locale) {
  const collator = new Intl.Collator(locale);
  return groupAlbums(
    albums,
    album => album.placeName,
    (firstName, secondName) => collator.compare(firstName, secondName),
  );
}

/** Flattens groups into list rows: a header, then rows of `columnCount` cards. */
export function buildListRows(groups, columnCount) {
  const rows = [];

  for (const { key, title, albums } of groups) {
    rows.push({
      type: 'header',
      key: `header:${key}`,
      title,
      albumCount: albums.length,
    });
    for (let index = 0; index < albums.length; index += columnCount) {
      rows.push({
        type: 'cards',
        key: albums[index].id,
        albums: albums.slice(index, index + columnCount),
        hasDivider: index > 0,
      });
    }
  }
  return rows;
}
