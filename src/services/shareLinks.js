import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { patchQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useApi } from './useApi';

/** Lists the links that are neither revoked nor expired. */
export function useShareLinksQuery(albumId) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.shareLinks(albumId),
    queryFn: async ({ signal }) => {
      const path = `/albums/${albumId}/share-links`;
      return (await api.request('GET', path, { signal })).shareLinks;
    },
    select: shareLinks => shareLinks.filter(isShareLinkActive),
  });
}

export function useCreateShareLinkMutation(albumId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: fields =>
      api.request('POST', `/albums/${albumId}/share-links`, { json: fields }),
    onSuccess: shareLink =>
      patchQueries(queryClient, queryKeys.shareLinks(albumId), shareLinks => [
        shareLink,
        ...excludeShareLink(shareLinks, shareLink.id),
      ]),
  });
}

export function useRevokeShareLinkMutation(albumId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: shareLinkId =>
      api.request('DELETE', `/share-links/${shareLinkId}`),
    onSuccess: (_, shareLinkId) =>
      patchQueries(queryClient, queryKeys.shareLinks(albumId), shareLinks =>
        excludeShareLink(shareLinks, shareLinkId),
      ),
  });
}

function isShareLinkActive({ revoked, expiresAt }) {
  return !revoked && Date.parse(expiresAt) > Date.now();
}

function excludeShareLink(shareLinks, shareLinkId) {
  return shareLinks.filter(({ id }) => id !== shareLinkId);
}
