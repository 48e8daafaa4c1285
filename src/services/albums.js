import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  invalidateAlbumSummaries,
  removeAlbumFromList,
  saveAlbumToCache,
} from './albumCache';
import { queryKeys } from './queryKeys';
import { useApi } from './useApi';

export function useAlbumsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.albums,
    queryFn: async () => (await api.request('GET', '/albums')).albums,
  });
}

/** The placeholder is the album's list entry, which has no stops or legs. */
export function useAlbumQuery(albumId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.album(albumId),
    queryFn: async () => {
      try {
        return await api.request('GET', `/albums/${albumId}`);
      } catch (error) {
        if (error.status === 404) {
          removeAlbumFromList(queryClient, albumId);
        }
        throw error;
      }
    },
    placeholderData: () =>
      queryClient
        .getQueryData(queryKeys.albums)
        ?.find(album => album.id === albumId),
    enabled: albumId !== undefined,
  });
}

export function useJourneySuggestionQuery(albumId, { enabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.journeySuggestion(albumId),
    queryFn: ({ signal }) =>
      api.request('GET', `/albums/${albumId}/journey-suggestion`, { signal }),
    staleTime: 0,
    enabled: enabled && albumId !== undefined,
  });
}

export function useCreateAlbumMutation() {
  return useSaveAlbumMutation('POST', '/albums');
}

export function useUpdateAlbumMutation(albumId) {
  return useSaveAlbumMutation('PATCH', `/albums/${albumId}`);
}

export function useDeleteAlbumMutation(albumId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.deleteResource(`/albums/${albumId}`),
    onSuccess: () => {
      removeAlbumFromList(queryClient, albumId);
      queryClient.removeQueries({ queryKey: queryKeys.album(albumId) });
      queryClient.removeQueries({ queryKey: queryKeys.albumPhotos(albumId) });
      invalidateAlbumSummaries(queryClient);
      // The albumIds of photos that other albums share have changed.
      queryClient.invalidateQueries({ queryKey: queryKeys.allAlbumPhotos });
    },
  });
}

function useSaveAlbumMutation(method, path) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: fields => api.request(method, path, { json: fields }),
    onSuccess: album => {
      // A new start date can change the number of every other album.
      queryClient.invalidateQueries({
        queryKey: queryKeys.allAlbumDetails,
        refetchType: 'none',
      });
      saveAlbumToCache(queryClient, album);
    },
  });
}
