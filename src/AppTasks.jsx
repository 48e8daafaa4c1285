import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import {
  startConnectivityMonitor,
  startFocusTracking,
  startSignedInTasks,
} from '@/services';

/**
 * Runs the work that needs no screen. It must stay outside SafeAreaProvider,
 * which renders nothing without a window on screen, as when iOS launches the
 * app for a background fetch.
 */
export const AppTasks = observer(function AppTasks({ context }) {
  const { isSignedIn } = context.stores.session;

  useEffect(() => startFocusTracking(), []);
  useEffect(() => startConnectivityMonitor(context), [context]);
  useEffect(() => {
    if (isSignedIn) {
      return startSignedInTasks(context);
    }
  }, [context, isSignedIn]);

  return null;
});
