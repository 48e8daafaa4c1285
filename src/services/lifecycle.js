import { focusManager } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { AppState } from 'react-native';
import { getMeQueryOptions } from './account';
import { startQueryPersistence } from './queryPersistence';
import { startUploadRunner } from './uploads/uploadRunner';

/**
 * Tells React Query when the app is in the foreground, also while signed out: a
 * session can end in the background. Returns the function that stops it.
 */
export function startFocusTracking() {
  const subscription = AppState.addEventListener('change', appState =>
    focusManager.setFocused(appState === 'active'),
  );
  return () => subscription.remove();
}

/**
 * Starts the work that runs while a user is signed in and the interface is
 * mounted. Returns the function that stops it.
 */
export function startSignedInTasks(context) {
  const { api, platform, queryClient, stores } = context;
  const stopFunctions = [
    startQueryPersistence(context),
    startForegroundPolling(context),
    startUploadRunner(context),
  ];

  // Loaded ahead so that opening an album needs no request for tile settings.
  queryClient.prefetchQuery(getMeQueryOptions(api));
  // The app works without either, so a refusal by the system is not an error.
  Promise.allSettled([
    stores.notificationSettings.initializePermission(),
    platform.backgroundFetch.start(context.pollEvents),
  ]);

  return () => stopFunctions.forEach(stop => stop());
}

function startForegroundPolling({ pollEvents, stores }) {
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      pollEvents();
    }
  });
  const disposeReconnectPoll = reaction(
    () => stores.connectivity.isOffline,
    isOffline => isOffline || pollEvents(),
  );
  pollEvents();

  return () => {
    subscription.remove();
    disposeReconnectPoll();
  };
}
