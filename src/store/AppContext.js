import { reaction } from 'mobx';
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';

/** Holds `{ api, i18n, platform, queryClient, stores, ... }`. */
export const AppContext = createContext(null);

export function useAppContext() {
  return useContext(AppContext);
}

export function usePlatform() {
  return useAppContext().platform;
}

export function useStores() {
  return useAppContext().stores;
}

/** Unlike reading the store, this also works in hooks outside `observer`. */
export function useIsOffline() {
  const { connectivity } = useStores();
  const subscribe = useCallback(
    listener => reaction(() => connectivity.isOffline, listener),
    [connectivity],
  );
  return useSyncExternalStore(subscribe, () => connectivity.isOffline);
}
