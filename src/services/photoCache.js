import { comparePhotos } from '@/utils/photoOrder';
import {
  addPhotoToAlbumSummary,
  removePhotosFromAlbumSummary,
} from './albumCache';
import { patchQueries } from './queryClient';
import { queryKeys } from './queryKeys';

/**
 * Shows `photo` in its album's grid, count and covers without a request. Call
 * `invalidateAlbumSummaries` once after the last photo of a batch.
 */
export function addUploadedPhotoToCache(queryClient, { albumId, photo }) {
  // The album was deleted or hidden during the upload.
  if (!photo.albumIds.includes(albumId)) {
    return;
  }
  const queryKey = queryKeys.albumPhotos(albumId);
  if (!containsPhoto(queryClient.getQueryData(queryKey), photo.id)) {
    addPhotoToAlbumSummary(queryClient, albumId, photo);
  }
  patchQueries(queryClient, queryKey, list => insertPhoto(list, photo));
}

/** Replaces each cached copy of `photos` without changing its position. */
export function replacePhotosInCache(queryClient, photos) {
  const photosById = new Map(photos.map(photo => [photo.id, photo]));
  patchQueries(queryClient, queryKeys.allPhotoLists, list => ({
    ...list,
    pages: list.pages.map(page => ({
      ...page,
      photos: page.photos.map(photo => photosById.get(photo.id) ?? photo),
    })),
  }));
}

export function removePhotosFromAlbumCache(queryClient, albumId, photos) {
  const photoIds = photos.map(photo => photo.id);
  removePhotosFromLists(queryClient, queryKeys.albumPhotos(albumId), photoIds);
  removePhotosFromAlbumSummary(queryClient, albumId, photoIds);
}

export function removePhotosFromCache(queryClient, photos) {
  const photoIds = photos.map(photo => photo.id);
  removePhotosFromLists(queryClient, queryKeys.allPhotoLists, photoIds);
  for (const albumId of new Set(photos.flatMap(photo => photo.albumIds))) {
    const albumPhotoIds = photos
      .filter(photo => photo.albumIds.includes(albumId))
      .map(photo => photo.id);
    removePhotosFromAlbumSummary(queryClient, albumId, albumPhotoIds);
  }
}

function removePhotosFromLists(queryClient, queryKey, photoIds) {
  const removedIds = new Set(photoIds);
  patchQueries(queryClient, queryKey, list => ({
    ...list,
    pages: list.pages.map(page => ({
      ...page,
      photos: page.photos.filter(photo => !removedIds.has(photo.id)),
    })),
  }));
}

function containsPhoto(list, photoId) {
  return list?.pages.some(page => page.photos.some(({ id }) => id === photoId));
}

// A photo that sorts after the loaded pages arrives with a later page.
function insertPhoto(list, photo) {
  if (containsPhoto(list, photo.id)) {
    return list;
  }
  const sortsAfterPhoto = other => comparePhotos(other, photo) > 0;
  const targetPage = list.pages.find(
    page => page.nextCursor === null || page.photos.some(sortsAfterPhoto),
  );
  if (!targetPage) {
    return list;
  }
  // Not a sort: the server orders a burst by milliseconds that it does not send.
  const photos = [...targetPage.photos];
  const index = photos.findIndex(sortsAfterPhoto);
  photos.splice(index === -1 ? photos.length : index, 0, photo);
  return {
    ...list,
    pages: list.pages.map(page =>
      page === targetPage ? { ...page, photos } : page,
    ),
  };
}
