import {
  createTestAlbum,
  insertTestPhoto,
} from '../../server/test/support/fixtures.js';
import {
  createJpeg,
  createVideo,
} from '../../server/test/support/mediaFixtures.js';
import { uploadPhoto } from '../../server/test/support/uploadClient.js';

/** Creates an album of a photo, a portrait video and a photo, in that order. */
export async function createMediaAlbum(server) {
  const { owner } = server;
  const album = await createTestAlbum(owner);
  const [firstPhoto, video, lastPhoto] = await Promise.all(
    [
      createJpeg({ takenAt: '2023:08:08 10:00:00' }),
      createVideo({ creationTime: '2023-08-09T10:00:00Z', isRotated: true }),
      createJpeg({ takenAt: '2023:08:10 10:00:00' }),
    ].map(async content =>
      uploadPhoto(server, owner, { albumId: album.id, content: await content }),
    ),
  );
  return { album, firstPhoto, video, lastPhoto };
}

/** Creates an album of `photo` with a journey from Lisbon to Porto. */
export async function createJourneyAlbum({ owner }, photo) {
  const album = await createTestAlbum(owner, {
    journey: {
      stops: [
        { name: 'Lisbon', lat: 38.72, lon: -9.14 },
        { name: 'Porto', lat: 41.15, lon: -8.61 },
      ],
      legModes: ['car'],
    },
  });
  await owner.post(`/albums/${album.id}/photos`, { photoIds: [photo.id] });
  return album;
}

/** Creates an album of undated rows; a page that shows it needs blockPhotos. */
export async function createAlbumWithoutFiles({ db, owner }, photoCount) {
  const album = await createTestAlbum(owner);
  for (let index = 0; index < photoCount; index += 1) {
    await insertTestPhoto(db, owner, { albumId: album.id });
  }
  return album;
}
