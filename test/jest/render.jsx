import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { notifyManager } from '@tanstack/react-query';
import {
  act,
  configure,
  render,
  renderHook,
} from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { AppProviders } from '@/AppProviders';
import { startConnectivityMonitor } from '@/services/connectivity';
import { addCleanup } from './cleanup';
import { createTestContext } from './context';
import { wrapSchedulerInAct } from './timers';

const ROUTE_NAMES = [
  'Tabs',
  'AddPhotos',
  'Album',
  'AlbumForm',
  'ChangePassword',
  'Connect',
  'DevicePhotos',
  'Journey',
  'PhotosInNoAlbum',
  'ServerInfo',
  'ShareAlbum',
  'SignIn',
  'Slideshow',
  'Viewer',
];

const Stack = createStackNavigator();

setUpTests();
// With an empty cache, modules may be transformed while a findBy query waits.
configure({ asyncUtilTimeout: 30_000 });
// React Query notifies components from a timer, outside any act() of the test.
notifyManager.setNotifyFunction(notify => {
  act(notify);
});
wrapSchedulerInAct('requestAnimationFrame');
wrapSchedulerInAct('setTimeout');

export function renderWithProviders(element, options) {
  return mountInProviders(wrapper => render(element, { wrapper }), options);
}

export function renderHookWithProviders(hook, options) {
  return mountInProviders(wrapper => renderHook(hook, { wrapper }), options);
}

/**
 * Renders `component` as the route 'ScreenUnderTest', above 'Tabs'. The app's
 * other routes are blank.
 */
export async function renderScreen(component, { params, ...options } = {}) {
  const navigationRef = createNavigationContainerRef();
  const routes = [{ name: 'Tabs' }, { name: 'ScreenUnderTest', params }];
  const result = await renderWithProviders(
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'none' }}
      >
        {ROUTE_NAMES.map(name => (
          <Stack.Screen key={name} name={name} component={BlankScreen} />
        ))}
        <Stack.Screen name="ScreenUnderTest" component={component} />
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...result, navigationRef };
}

export async function renderApp(options) {
  // Loaded on demand: App imports every screen, which most tests do not need.
  const { App } = require('@/App');
  const context = await createTestContext(options);
  const result = render(<App platform={context.platform} />);
  return finishMount(result, context);
}

/** Runs `mutation` to completion; resolves with its data or with its error. */
export async function runMutation(mutation, variables) {
  let outcome;
  await act(async () => {
    outcome = await mutation.mutateAsync(variables).catch(error => error);
  });
  return outcome;
}

async function mountInProviders(renderInWrapper, options) {
  const context = await createTestContext(options);
  addCleanup(startConnectivityMonitor(context));
  const result = renderInWrapper(({ children }) => (
    <AppProviders context={context}>{children}</AppProviders>
  ));
  return finishMount(result, context);
}

async function finishMount(result, context) {
  addCleanup(() => result.unmount());
  await act(async () => {});
  return { ...result, context, platform: context.platform };
}

function BlankScreen() {
  return null;
}
