import {
  buildAlbumVisibilitySql,
  buildNoVisibleAlbumSql,
  buildPhotoVisibilitySql,
} from '../albums/visibility.js';
import { splitLexemes } from './searchWords.js';

const MAX_ALBUMS_FOR_INDEX_MATCH = 50;

/**
 * Returns `[{ prefixQuery, albumIds }]`, one for each word of `text`, where
 * `albumIds` are the visible albums whose title matches that word.
 */
async function resolveSearchTerms(db, userId, text = '') {
  // The words hold only letters and digits, so none ends its tsquery quotes.
  const prefixQueries = splitLexemes(text).map(word => `'${word}':*`);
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

/** Returns `{ userId, filters, terms }`, which other modules name `search`. */
export async function resolveSearch(db, userId, filters) {
  const terms = await resolveSearchTerms(db, userId, filters.q);
  return { userId, filters, terms };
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

function buildTermSql({ prefixQuery, albumIds }, addValue) {
  const wordMatchSql = `search_words @@ ${addValue(prefixQuery)}::tsquery`;
  return albumIds.length === 0
    ? wordMatchSql
    : `(${wordMatchSql}
        OR ${buildAlbumMatchSql(addValue(albumIds), albumIds.length)})`;
}

/**
 * Returns `{ photoSql, daySql, values }`. `photoSql` is the condition for the
 * photos that `userId` (which is $1) can see and that match `filters` and all
 * `terms`. `daySql` holds for the row of photo_days of every such photo.
 */
export function buildSearchCondition({ userId, filters, terms }) {
  const { q, place, year, camera, person, hasAlbum } = filters;
  const values = [userId];
  const photoConditions = [];
  const dayConditions = [];

  function addValue(value) {
    return `$${values.push(value)}`;
  }

  function addCondition(photoSql, daySql = photoSql) {
    photoConditions.push(photoSql);
    dayConditions.push(daySql);
  }

  addCondition(buildPhotoVisibilitySql('$1'), 'true');
  for (const term of terms) {
    const termSql = buildTermSql(term, addValue);
    addCondition(termSql, `(${termSql} OR search_words IS NULL)`);
  }
  if (q && terms.length === 0) {
    addCondition('false');
  }
  if (place) {
    const placeSql = addValue(place);
    addCondition(`place_name = ${placeSql}`, `${placeSql} = ANY (place_names)`);
  }
  if (camera) {
    const cameraSql = addValue(camera);
    addCondition(`camera = ${cameraSql}`, `${cameraSql} = ANY (cameras)`);
  }
  if (person) {
    addCondition(`people @> ${addValue([person])}`);
  }
  if (year) {
    const startSql = `make_date(${addValue(year)}, 1, 1)`;
    const endSql = `make_date(${addValue(year + 1)}, 1, 1)`;
    addCondition(`taken_at >= ${startSql}`, `day >= ${startSql}`);
    addCondition(`taken_at < ${endSql}`, `day < ${endSql}`);
  }
  if (hasAlbum !== undefined) {
    const noAlbumSql = buildNoVisibleAlbumSql('$1');
    addCondition(hasAlbum ? `NOT ${noAlbumSql}` : noAlbumSql, 'true');
  }
  return {
    photoSql: photoConditions.join(' AND '),
    daySql: dayConditions.join(' AND '),
    values,
  };
}
