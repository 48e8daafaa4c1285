import { useMutation, useQuery } from '@tanstack/react-query';
import { useAppContext, useStores } from '@/store';
import { parseServerAddress } from '@/utils/serverAddress';
import { queryKeys } from './queryKeys';
import { probeServer } from './serverProbe';

export function useConnectMutation() {
  const { connectivity, session } = useStores();
  return useMutation({
    mutationFn: async addressText => {
      const baseUrl = parseServerAddress(addressText);
      const info = await probeServer(baseUrl);
      connectivity.setServerReachable(true);
      return saveServer(session, baseUrl, info);
    },
  });
}

export function useServerInfoQuery() {
  const { api, stores } = useAppContext();
  const { session } = stores;
  const { baseUrl } = session.server;
  return useQuery({
    queryKey: queryKeys.serverInfo(baseUrl),
    queryFn: async ({ signal }) => {
      const info = await api.requestPublic('GET', '/info', { signal });
      return saveServer(session, baseUrl, info);
    },
    staleTime: 0,
  });
}

function saveServer(session, baseUrl, { siteName, ssoEnabled, version }) {
  const server = { baseUrl, siteName, ssoEnabled, version };
  session.setServer(server);
  return server;
}
