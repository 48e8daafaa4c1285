/**
 * Returns `{ key, title, albums }` groups in the order of their first album.
 * Titles that differ only in case share a group; a missing title is null.
 */
function groupAlbums(albums, getTitle) {
  const groupsByKey = new Map();

  for (const album of albums) {
    const title = getTitle(album) || null;
    const key = title?.toLowerCase() ?? '';
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { key, title, albums: [] });
    }
    groupsByKey.get(key).albums.push(album);
  }
  return [...groupsByKey.values()];
}

function moveUntitledGroupToEnd(groups) {
  return [
    ...groups.filter(group => group.title !== null),
    ...groups.filter(group => group.title === null),
  ];
}

/**
 * Groups `albums`, which are in number order, by the year of startDate. The
 * undated group is last, unless it holds album #1: a new, empty album is on top.
 */
export function groupAlbumsByYear(albums) {
  const groups = groupAlbums(albums, album => album.startDate?.slice(0, 4));
  return groups[0]?.title === null ? groups : moveUntitledGroupToEnd(groups);
}

/** Groups by placeName in the alphabetical order of `locale`, unknown last. */
export function groupAlbumsByPlace(albums, locale) {
  const collator = new Intl.Collator(locale);
  const groups = groupAlbums(albums, album => album.placeName);
  groups.sort((first, second) => collator.compare(first.key, second.key));
  return moveUntitledGroupToEnd(groups);
}

function createGroupRows({ key, title, albums }, columnCount) {
  const header = { title, albumCount: albums.length, columnIndex: 0 };
  const rows = [{ type: 'headers', key: `headers:${key}`, headers: [header] }];

  for (let index = 0; index < albums.length; index += columnCount) {
    rows.push({
      type: 'cards',
      key: albums[index].id,
      albums: albums.slice(index, index + columnCount),
      hasDivider: index > 0,
    });
  }
  return rows;
}

/**
 * Flattens groups into list rows: a header, then rows of `columnCount` cards.
 * Groups that fit in one row together share it, and share the header row.
 */
export function buildListRows(groups, columnCount) {
  const rows = [];

  for (const group of groups) {
    const { title, albums } = group;
    const [headerRow, cardRow] = rows.slice(-2);
    const canShareRow =
      headerRow?.type === 'headers' &&
      cardRow.albums.length + albums.length <= columnCount;

    if (canShareRow) {
      headerRow.headers.push({
        title,
        albumCount: albums.length,
        columnIndex: cardRow.albums.length,
      });
      cardRow.albums.push(...albums);
    } else {
      rows.push(...createGroupRows(group, columnCount));
    }
  }
  return rows;
}
