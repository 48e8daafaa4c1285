import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTheme } from '@/theme';
import { queryKeys } from './queryKeys';
import { useApi } from './useApi';

export function getMeQueryOptions(api) {
  return {
    queryKey: queryKeys.me,
    queryFn: () => api.request('GET', '/me'),
  };
}

export function useMeQuery() {
  const api = useApi();
  return useQuery({ ...getMeQueryOptions(api), refetchOnMount: false });
}

/** Returns undefined until the signed-in user has loaded. */
export function useTileSettings() {
  const api = useApi();
  const { isDark } = useTheme();
  const { data: me } = useMeQuery();
  return useMemo(
    () =>
      me && {
        urlTemplate: api.getUrl(
          isDark ? me.darkTileUrlTemplate : me.tileUrlTemplate,
        ),
        maxZoom: me.tileMaxZoom,
        attribution: me.tileAttribution,
      },
    [api, isDark, me],
  );
}

export function useUsersQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.users,
    queryFn: async () => (await api.request('GET', '/users')).users,
  });
}

export function useChangePasswordMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: passwords =>
      api.request('POST', '/me/password', { json: passwords }),
  });
}
