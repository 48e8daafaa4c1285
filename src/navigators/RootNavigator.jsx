import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useStores } from '@/store';
import { useNavigationTheme } from '@/theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useNotificationNavigation } from './useNotificationNavigation';

// Connect stays below Sign In, so going back changes the server.
const SIGN_IN_STATE = {
  index: 1,
  routes: [{ name: 'Connect' }, { name: 'SignIn' }],
};

export const RootNavigator = observer(function RootNavigator() {
  const { isSignedIn, server } = useStores().session;
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();

  useNotificationNavigation(navigationRef);

  return (
    <NavigationContainer
      // `initialState` applies on mount only.
      key={isSignedIn ? 'signedIn' : 'signedOut'}
      ref={navigationRef}
      theme={theme}
      initialState={!isSignedIn && server ? SIGN_IN_STATE : undefined}
    >
      {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
});
