import { formatPhoto } from '../photos/photoFormat.js';
import { resolveSearch } from './conditions.js';
import { countMatches } from './counts.js';
import { queryMatchPage } from './pages.js';

// Counting a word reads every match, so a cursor carries the first page's count
// before the position: `<totalCount>.<pageCursor>`.
function splitCursor(cursor) {
  const match = /^(\d{1,10})\.(.+)$/.exec(cursor ?? '');
  return match
    ? { knownCount: Number(match[1]), pageCursor: match[2] }
    : { knownCount: null, pageCursor: cursor };
}

/** Returns `{ photos, totalCount?, nextCursor }`, newest first. */
export async function searchPhotos(db, userId, query) {
  const { cursor, limit, includeTotalCount, ...filters } = query;
  const { knownCount, pageCursor } = splitCursor(cursor);
  const search = await resolveSearch(db, userId, filters);
  const [{ rows, nextCursor }, totalCount] = await Promise.all([
    queryMatchPage(db, search, { cursor: pageCursor, limit }),
    includeTotalCount && (knownCount ?? countMatches(db, search)),
  ]);
  const photos = rows.map(formatPhoto);
  return includeTotalCount
    ? {
        photos,
        totalCount,
        nextCursor: nextCursor && `${totalCount}.${nextCursor}`,
      }
    : { photos, nextCursor };
}
