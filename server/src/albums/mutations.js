import { albumSchema } from '@homeroll/common/schemas/album';
import { v7 as createUuid } from 'uuid';
import { buildJourneyRows, replaceJourney } from '../geo/journeys.js';
import { ApiError, parseInput } from '../http/ApiError.js';
import { splitLexemes } from '../search/searchWords.js';

const EDITABLE_COLUMNS = `title, search_words, audience, member_ids, place_name,
  place_lat, place_lon, custom_start_date, custom_end_date`;

const EDITABLE_VALUES =
  '$2, array_to_tsvector($3), $4, $5, $6, $7, $8, $9, $10';

function getEditableValues(fields) {
  const { title, audience = 'private', memberIds = [] } = fields;
  return [
    title,
    splitLexemes(title),
    audience,
    audience === 'members' ? memberIds : [],
    fields.placeName ?? '',
    fields.placeLat,
    fields.placeLon,
    fields.startDate,
    fields.endDate,
  ];
}

/** Returns `album`'s editable fields with `changes` applied. */
function mergeChanges(album, changes) {
  const { title, audience, memberIds, placeName, hasCustomDates } = album;
  // Stored coordinates describe the stored place name, not a new one.
  const isSamePlace = [undefined, placeName].includes(changes.placeName);
  const keepsEndDate = hasCustomDates && changes.startDate !== null;
  return {
    title,
    audience,
    memberIds,
    placeName,
    placeLat: isSamePlace ? album.placeLat : null,
    placeLon: isSamePlace ? album.placeLon : null,
    startDate: hasCustomDates ? album.startDate : null,
    endDate: keepsEndDate ? album.endDate : null,
    ...changes,
  };
}

async function assertUsersExist(client, memberIds = []) {
  const { rows } = await client.query(
    'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM users',
    [memberIds],
  );
  if (rows.length > 0) {
    throw new ApiError('INVALID_INPUT', `memberIds: no user ${rows[0].id}`);
  }
}

async function setCovers(client, albumId, coverPhotoIds) {
  const { rows } = await client.query(
    `SELECT unnest($2::uuid[]) AS id
     EXCEPT SELECT photo_id FROM album_photos
       WHERE album_id = $1 AND photo_id = ANY ($2)`,
    [albumId, coverPhotoIds],
  );
  if (rows.length > 0) {
    throw new ApiError(
      'INVALID_INPUT',
      `coverPhotoIds: photo ${rows[0].id} is not in the album`,
    );
  }
  await client.query('UPDATE albums SET chosen_cover_ids = $2 WHERE id = $1', [
    albumId,
    coverPhotoIds,
  ]);
}

async function saveJourneyAndCovers(client, albumId, fields) {
  if (fields.journey) {
    await replaceJourney(
      client,
      albumId,
      await buildJourneyRows(fields.journey),
    );
  }
  if (fields.coverPhotoIds) {
    await setCovers(client, albumId, fields.coverPhotoIds);
  }
}

/** Returns the new album's id. `input` is validated with albumSchema. */
export async function createAlbum(client, ownerId, input) {
  const fields = parseInput(albumSchema, input);
  const albumId = createUuid();
  await assertUsersExist(client, fields.memberIds);
  await client.query(
    `INSERT INTO albums (id, ${EDITABLE_COLUMNS}, owner_id)
     VALUES ($1, ${EDITABLE_VALUES}, $11)`,
    [albumId, ...getEditableValues(fields), ownerId],
  );
  await saveJourneyAndCovers(client, albumId, fields);
  return albumId;
}

/** Applies `changes` to `album`, which was read under the library lock. */
export async function updateAlbum(client, album, changes) {
  const fields = parseInput(albumSchema, mergeChanges(album, changes));
  await assertUsersExist(client, fields.memberIds);
  await client.query(
    `UPDATE albums
     SET (${EDITABLE_COLUMNS}) = (${EDITABLE_VALUES}),
       updated_at = clock_timestamp()
     WHERE id = $1`,
    [album.id, ...getEditableValues(fields)],
  );
  await saveJourneyAndCovers(client, album.id, fields);
}

/** Deletes the album, and none of its photos. */
export async function deleteAlbum(client, albumId) {
  await client.query('DELETE FROM albums WHERE id = $1', [albumId]);
}
