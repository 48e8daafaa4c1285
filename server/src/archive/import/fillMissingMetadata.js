import { withLibraryLock } from '../../database/transaction.js';
import { findPlaceAt } from '../../geo/placeQueries.js';
import { parseMetadata } from '../../media/metadata/parseMetadata.js';
import { getVisiblePhoto, updatePhoto } from '../../photos/queries.js';
import { sanitizeMetadata } from '../../photos/sanitizeMetadata.js';

async function setPosition(client, photoId, { lat, lon }) {
  const place = await findPlaceAt(client, { lat, lon });
  const { rows } = await client.query(
    `UPDATE photos SET (lat, lon, place_name, country) = ($2, $3, $4, $5)
     WHERE id = $1 RETURNING place_name AS "placeName", country`,
    [photoId, lat, lon, place?.name, place?.country],
  );
  return rows[0];
}

/**
 * Gives a photo that the library already has the date, position and people of
 * `fallback`, each only if it has none. Takeout stores a photo in several
 * directories, and often its sidecar in only one.
 */
export function fillMissingMetadata(db, userId, photoId, fallback) {
  return withLibraryLock(db, async client => {
    const photo = await getVisiblePhoto(client, userId, photoId);
    const position =
      photo.lat === null ? {} : { lat: photo.lat, lon: photo.lon };
    const metadata = parseMetadata({}, { ...fallback, ...position });
    const { takenAt, people } = sanitizeMetadata(metadata);
    const changes = {
      ...(photo.takenAt === null && takenAt && { takenAt }),
      ...(photo.people.length === 0 && people.length > 0 && { people }),
    };
    const place =
      photo.lat === null &&
      metadata.lat !== null &&
      (await setPosition(client, photoId, metadata));
    if (place || Object.keys(changes).length > 0) {
      await updatePhoto(client, { ...photo, ...place }, changes);
    }
  });
}
