import { onlineManager } from '@tanstack/react-query';
import { autorun } from 'mobx';
import { shareInFlight } from '@/utils/shareInFlight';

const PROBE_INTERVAL_MS = 5000;

/**
 * Follows the network state, and probes an unreachable server until it
 * answers. Returns the function that stops both.
 */
export function startConnectivityMonitor({ api, platform, stores }) {
  const { connectivity } = stores;
  // The API client records the outcome in the connectivity store.
  const probeServer = shareInFlight(() =>
    Promise.allSettled([api.requestPublic('GET', '/info')]),
  );

  const unsubscribeFromNetwork = platform.network.subscribe(isConnected => {
    connectivity.setNetworkConnected(isConnected);
    if (isConnected && !connectivity.isServerReachable) {
      probeServer();
    }
  });

  let probeTimer;
  const disposeProbeSchedule = autorun(() => {
    clearInterval(probeTimer);
    if (connectivity.isNetworkConnected && !connectivity.isServerReachable) {
      probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
    }
  });

  const disposeOnlineSync = autorun(() =>
    onlineManager.setOnline(!connectivity.isOffline),
  );

  return () => {
    unsubscribeFromNetwork();
    disposeProbeSchedule();
    disposeOnlineSync();
    clearInterval(probeTimer);
  };
}
