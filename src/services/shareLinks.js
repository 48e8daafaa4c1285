import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { patchQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useApi } from './useApi';

/** The data is `{ baseUrl, shareLinks }`, without revoked or expired links. */
export function useShareLinksQuery(albumId) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.shareLinks(albumId),
    queryFn: ({ signal }) =>
      api.request('GET', `/albums/${albumId}/share-links`, { signal }),
    select: ({ baseUrl, shareLinks }) => ({
      baseUrl,
      shareLinks: shareLinks.filter(isShareLinkActive),
    }),
  });
}

export function useCreateShareLinkMutation(albumId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: fields =>
      api.request('POST', `/albums/${albumId}/share-links`, { json: fields }),
    onSuccess: shareLink =>
      patchShareLinks(queryClient, albumId, shareLinks => [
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
      patchShareLinks(queryClient, albumId, shareLinks =>
        excludeShareLink(shareLinks, shareLinkId),
      ),
  });
}

function patchShareLinks(queryClient, albumId, update) {
  patchQueries(queryClient, queryKeys.shareLinks(albumId), data => ({
    ...data,
    shareLinks: update(data.shareLinks),
  }));
}

function isShareLinkActive({ revoked, expiresAt }) {
  return !revoked && Date.parse(expiresAt) > Date.now();
}

function excludeShareLink(shareLinks, shareLinkId) {
  return shareLinks.filter(({ id }) => id !== shareLinkId);
}
