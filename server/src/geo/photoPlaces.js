import { NIL as NIL_UUID } from 'uuid';
import { getPhotoSearchWords } from '../search/searchWords.js';
import { findPlaceAt } from './placeQueries.js';

const PAGE_SIZE = 200;

async function listPhotosWithoutPlace(db, afterId) {
  const { rows } = await db.query(
    `SELECT id, lat, lon FROM photos
     WHERE lat IS NOT NULL AND place_name IS NULL AND id > $1
     ORDER BY id LIMIT ${PAGE_SIZE}`,
    [afterId],
  );
  return rows;
}

async function fillPlaces(db, photos) {
  const updates = [];
  for (const photo of photos) {
    const place = await findPlaceAt(db, photo);
    if (place) {
      const { name, country } = place;
      const words = getPhotoSearchWords({
        placeName: name,
        country,
        people: [],
      });
      updates.push({ id: photo.id, name, country, words });
    }
  }
  await db.query(
    `UPDATE photos
     SET place_name = place.name, country = place.country,
       search_words = search_words || array_to_tsvector(place.words)
     FROM json_to_recordset($1)
       AS place (id uuid, name text, country text, words text[])
     WHERE photos.id = place.id`,
    [JSON.stringify(updates)],
  );
}

/** Gives a place to each geotagged photo that has none and is near a town. */
export async function fillMissingPhotoPlaces(db, signal) {
  let photos = await listPhotosWithoutPlace(db, NIL_UUID);
  while (photos.length > 0) {
    signal?.throwIfAborted();
    await fillPlaces(db, photos);
    photos = await listPhotosWithoutPlace(db, photos.at(-1).id);
  }
}
