import { splitSearchWords } from '@homeroll/common/searchText';
import {
  buildAlbumVisibilitySql,
  buildNoVisibleAlbumSql,
  buildPhotoVisibilitySql,
} from '../albums/visibility.js';

const MAX_ALBUMS_FOR_INDEX_MATCH = 50;

/**
 * Returns `[{ prefixQuery, albumIds }]`, one for each word of `text`, where
 * `albumIds` are the visible albums whose title matches that word.
 */
export async function resolveSearchTerms(db, userId, text = '') {
  // The words hold only letters and digits, so none ends its tsquery quotes.
  const prefixQueries = splitSearchWords(text).map(word => `'${word}':*`);
  if (prefixQueries.length === 0) {
    return [];
  }
  const { rows } = await db.query({
    name: 'resolveSearchTerms',
    text: `SELECT prefix_query AS "prefixQuery", ARRAY(
             SELECT id FROM albums
             WHERE search_words @@ prefix_query
               AND ${buildAlbumVisibilitySql('$1')}
           ) AS "albumIds"
           FROM unnest($2::tsquery[]) AS prefix_query`,
    values: [userId, prefixQueries],
  });
  return rows;
}

// `&&` can use an index, but compares a scanned photo with every album in turn.
// `= ANY` uses no index here, but looks the album up in a hash table.
// Most photos are in one album, which needs no subquery.
function buildAlbumMatchSql(albumIdsSql, albumCount) {
  return albumCount <= MAX_ALBUMS_FOR_INDEX_MATCH
    ? `album_ids && ${albumIdsSql}`
    : `album_ids[1] = ANY (${albumIdsSql})
       OR (cardinality(album_ids) > 1 AND EXISTS (
         SELECT FROM unnest(album_ids) AS album_id
         WHERE album_id = ANY (${albumIdsSql})
       ))`;
}

/**
 * Returns `{ whereSql, values }`: the condition for photos that `userId` (which
 * is $1) can see and that match `filters` and all `terms`.
 */
export function buildSearchCondition({ userId, filters, terms }) {
  const { q, place, year, camera, person, hasAlbum } = filters;
  const values = [userId];
  const conditions = [buildPhotoVisibilitySql('$1')];

  function addValue(value) {
    return `$${values.push(value)}`;
  }

  for (const { prefixQuery, albumIds } of terms) {
    const wordMatch = `search_words @@ ${addValue(prefixQuery)}::tsquery`;
    if (albumIds.length === 0) {
      conditions.push(wordMatch);
    } else {
      const titleMatch = buildAlbumMatchSql(
        addValue(albumIds),
        albumIds.length,
      );
      conditions.push(`(${wordMatch} OR ${titleMatch})`);
    }
  }
  if (q && terms.length === 0) {
    conditions.push('false');
  }
  if (place) {
    conditions.push(`place_name = ${addValue(place)}`);
  }
  if (camera) {
    conditions.push(`camera = ${addValue(camera)}`);
  }
  if (person) {
    conditions.push(`people @> ${addValue([person])}`);
  }
  if (year) {
    conditions.push(
      `taken_at >= make_date(${addValue(year)}, 1, 1)`,
      `taken_at < make_date(${addValue(year + 1)}, 1, 1)`,
    );
  }
  if (hasAlbum !== undefined) {
    conditions.push(`${hasAlbum ? 'NOT' : ''} ${buildNoVisibleAlbumSql('$1')}`);
  }
  return { whereSql: conditions.join(' AND '), values };
}
