import { MAX_PHOTO_IDS_PER_REQUEST } from '@homeroll/common/limits';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  invalidateAlbumContents,
  invalidateAlbumSummaries,
} from './albumCache';
import { runBatch } from './batch';
import {
  removePhotosFromAlbumCache,
  removePhotosFromCache,
  replacePhotosInCache,
} from './photoCache';
import { useApi } from './useApi';

// A mutation that takes `photos` does not reject. It resolves with
// `{ succeeded: [photo], failed: [{ photo, error }] }`.

export function useDeletePhotosMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ photos }) =>
      runForEachPhoto(photos, ({ id }) => api.deleteResource(`/photos/${id}`)),
    onSuccess: ({ succeeded }) => {
      removePhotosFromCache(queryClient, succeeded);
      invalidateAlbumSummaries(queryClient);
    },
  });
}

export function useRemovePhotosFromAlbumMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ albumId, photos }) =>
      runForEachPhoto(photos, async photo => {
        await api.deleteResource(`/albums/${albumId}/photos/${photo.id}`);
        return { ...photo, albumIds: excludeId(photo.albumIds, albumId) };
      }),
    onSuccess: ({ succeeded }, { albumId }) => {
      removePhotosFromAlbumCache(queryClient, albumId, succeeded);
      replacePhotosInCache(queryClient, succeeded);
      invalidateAlbumSummaries(queryClient);
    },
  });
}

export function useAddPhotosToAlbumMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ albumId, photos }) => {
      const outcomes = await runBatch(splitIntoChunks(photos), chunk =>
        api.request('POST', `/albums/${albumId}/photos`, {
          json: { photoIds: chunk.map(photo => photo.id) },
        }),
      );
      return summarizeOutcomes(
        outcomes.flatMap(({ item: chunk, error }) =>
          chunk.map(photo => {
            const albumIds = [...excludeId(photo.albumIds, albumId), albumId];
            return { item: photo, value: { ...photo, albumIds }, error };
          }),
        ),
      );
    },
    onSuccess: ({ succeeded }, { albumId }) => {
      replacePhotosInCache(queryClient, succeeded);
      invalidateAlbumContents(queryClient, [albumId]);
    },
  });
}

/** `getChanges(photo)` returns `{ people }` or `{ takenAt }`. */
export function useUpdatePhotosMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ photos, getChanges }) =>
      runForEachPhoto(photos, photo =>
        updatePhoto(api, photo.id, getChanges(photo)),
      ),
    onSuccess: ({ succeeded }, { getChanges }) => {
      const hasNewDates = succeeded.some(
        photo => 'takenAt' in getChanges(photo),
      );
      saveUpdatedPhotos(queryClient, succeeded, hasNewDates);
    },
  });
}

export function useUpdatePhotoMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ photoId, ...changes }) => updatePhoto(api, photoId, changes),
    onSuccess: (photo, changes) =>
      saveUpdatedPhotos(queryClient, [photo], 'takenAt' in changes),
  });
}

function updatePhoto(api, photoId, changes) {
  return api.request('PATCH', `/photos/${photoId}`, { json: changes });
}

// A new capture time moves a photo within each album that holds it.
function saveUpdatedPhotos(queryClient, photos, hasNewDates) {
  replacePhotosInCache(queryClient, photos);
  const reorderedAlbumIds = hasNewDates
    ? new Set(photos.flatMap(photo => photo.albumIds))
    : [];
  invalidateAlbumContents(queryClient, reorderedAlbumIds);
}

async function runForEachPhoto(photos, task) {
  return summarizeOutcomes(await runBatch(photos, task));
}

function summarizeOutcomes(outcomes) {
  return {
    succeeded: outcomes
      .filter(({ error }) => !error)
      .map(({ item, value }) => value ?? item),
    failed: outcomes
      .filter(({ error }) => error)
      .map(({ item, error }) => ({ photo: item, error })),
  };
}

function splitIntoChunks(photos) {
  const chunks = [];
  for (
    let index = 0;
    index < photos.length;
    index += MAX_PHOTO_IDS_PER_REQUEST
  ) {
    chunks.push(photos.slice(index, index + MAX_PHOTO_IDS_PER_REQUEST));
  }
  return chunks;
}

function excludeId(ids, excludedId) {
  return ids.filter(id => id !== excludedId);
}
