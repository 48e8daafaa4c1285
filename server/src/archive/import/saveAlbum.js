import { MAX_COVER_PHOTOS } from '@homeroll/common/limits';
import { addPhotosToAlbum } from '../../albums/albumPhotos.js';
import { createAlbum, updateAlbum } from '../../albums/mutations.js';
import { getVisibleAlbum } from '../../albums/queries.js';
import { withLibraryLock } from '../../database/transaction.js';
import { suggestJourney } from '../../geo/suggestion/suggestJourney.js';
import { findPhotoFile } from '../../media/queries.js';
import { foldName } from '../fileNames.js';
import {
  findDirectoryAlbumId,
  findExportedAlbumId,
  findExportedUserIds,
  findMainCountry,
  recordAlbumSource,
  setAlbumCreationTime,
} from './queries.js';

/** An exported audience never grows: `run.audience` can only make it private. */
async function restoreAudience(run, client, exported) {
  if (run.audience === 'private') {
    return { audience: 'private' };
  }
  if (exported.audience !== 'members') {
    return { audience: exported.audience };
  }
  // The importing user becomes the owner, so the former owner becomes a member.
  const viewerIds = await findExportedUserIds(client, exported.libraryId, [
    exported.owner,
    ...exported.members,
  ]);
  const memberIds = viewerIds.filter(id => id !== run.user.id);
  return { audience: memberIds.length > 0 ? 'members' : 'private', memberIds };
}

async function getAlbumFields(run, client, { title, exported }) {
  return exported
    ? {
        ...exported.details,
        coverPhotoIds: [],
        ...(await restoreAudience(run, client, exported)),
      }
    : { title, audience: run.audience, memberIds: run.memberIds };
}

async function restoreCovers(client, { coverFiles }, photos) {
  const coverPhotoIds = [];
  for (const file of coverFiles.slice(0, MAX_COVER_PHOTOS)) {
    const cover = photos.find(({ name }) => foldName(name) === foldName(file));
    if (cover && (await findPhotoFile(client, cover.photoId))) {
      coverPhotoIds.push(cover.photoId);
    }
  }
  return { coverPhotoIds };
}

async function suggestJourneyAndPlace(client, albumId) {
  const journey = await suggestJourney(client, albumId, { concurrency: 1 });
  if (journey.stops.length === 1) {
    const [{ name, lat, lon }] = journey.stops;
    return { journey, placeName: name, placeLat: lat, placeLon: lon };
  }
  return { journey, placeName: await findMainCountry(client, albumId) };
}

async function completeNewAlbum(run, client, albumId, { exported }, photos) {
  if (exported) {
    await setAlbumCreationTime(client, albumId, exported.createdAt);
  }
  await updateAlbum(
    client,
    await getVisibleAlbum(client, run.user.id, albumId),
    exported
      ? await restoreCovers(client, exported, photos)
      : await suggestJourneyAndPlace(client, albumId),
  );
}

/** Returns the id of the album that an earlier import made from `album`, or null. */
export function findExistingAlbumId(run, db, album, photoIds) {
  const { user, savedAlbums } = run;
  return album.exported
    ? findExportedAlbumId(db, user.id, album.exported.id)
    : findDirectoryAlbumId(db, {
        userId: user.id,
        title: album.title,
        photoIds,
        // Two directories of one name stay two albums.
        excludedIds: savedAlbums
          .filter(({ title }) => title === album.title)
          .map(({ id }) => id),
      });
}

/**
 * Adds `photos` (`{ name, photoId }`) to `album` in one transaction, and returns
 * true if that created it. An existing album keeps its details and audience.
 */
export function saveAlbum(run, album, photos) {
  const actorId = run.user.id;
  const photoIds = photos.map(photo => photo.photoId);
  return withLibraryLock(run.db, async client => {
    const existingId = await findExistingAlbumId(run, client, album, photoIds);
    const albumId =
      existingId ??
      (await createAlbum(
        client,
        actorId,
        await getAlbumFields(run, client, album),
      ));
    await addPhotosToAlbum(client, {
      albumId,
      photoIds,
      actorId,
      shouldWriteEvent: false,
    });
    if (!existingId) {
      await recordAlbumSource(client, albumId, album);
      await completeNewAlbum(run, client, albumId, album, photos);
    }
    run.savedAlbums.push({ id: albumId, title: album.title });
    return !existingId;
  });
}
