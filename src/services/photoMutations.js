import { MAX_PHOTO_IDS_PER_REQUEST } from '@homeroll/common/limits';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  invalidateAlbumContents,
  invalidateAlbumSummaries,
  invalidateSearches,
} from './albumCache';
import { runBatch, summarizeOutcomes } from './batch';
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

/** `getChanges(photo)` returns `{ addPeople, removePeople }`. */
export function useUpdatePeopleMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ photos, getChanges }) =>
      runForEachPhoto(photos, photo =>
        updatePhoto(api, photo.id, getChanges(photo)),
      ),
    onSuccess: ({ succeeded }) => {
      replacePhotosInCache(queryClient, succeeded);
      invalidateSearches(queryClient);
    },
  });
}

export function useUpdateTakenAtMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ photoId, takenAt }) =>
      updatePhoto(api, photoId, { takenAt }),
    onSuccess: photo => {
      replacePhotosInCache(queryClient, [photo]);
      // A new takenAt moves the photo within each album that holds it.
      invalidateAlbumContents(queryClient, photo.albumIds);
    },
  });
}

function updatePhoto(api, photoId, changes) {
  return api.request('PATCH', `/photos/${photoId}`, { json: changes });
}

async function runForEachPhoto(photos, task) {
  return summarizeOutcomes(await runBatch(photos, task));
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
