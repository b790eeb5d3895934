import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../src/platform/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('disables the reachability request', () => {
  createNetworkMonitor();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createNetworkMonitor().isConnected()).toBe(expected);
});

test('passes a change of connection to the listener', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  expect(listener.mock.calls).toEqual([[false]]);
});
