import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('createNetwork turns the reachability probe off', () => {
  createNetwork();
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  ['airplane mode', true, {type: 'none', isConnected: false}],
  ['cellular on Android', false, {type: 'cellular', isInternetReachable: true}],
  ['unprobed Wi-Fi on iOS', false, {type: 'wifi', isInternetReachable: false}],
  ['an unknown type on iOS', false, {type: 'unknown', isConnected: false}],
])('isOffline for %s is %s', async (_, expected, state) => {
  NetInfo.refresh.mockResolvedValue(state);
  expect(await createNetwork().isOffline()).toBe(expected);
});
