import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('disables the reachability probe', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('maps %j to %s', (state, expectedIsConnected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});
