import { useEffect, useState } from 'react';
import { ErrorBoundary } from '@/components/template';
import { RootNavigator } from '@/navigators/RootNavigator';
import { loadAppContext } from '@/services';
import { AppProviders } from './AppProviders';
import { AppTasks } from './AppTasks';

export function App({ platform }) {
  const [context, setContext] = useState(null);

  useEffect(() => {
    loadAppContext(platform).then(setContext);
  }, [platform]);

  useEffect(() => {
    if (context) {
      platform.splashScreen.hide();
    }
  }, [context, platform]);

  // The splash screen covers the time that the session and cache take to load.
  if (!context) {
    return null;
  }
  return (
    <>
      <AppProviders context={context}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </AppProviders>
      <AppTasks context={context} />
    </>
  );
}
