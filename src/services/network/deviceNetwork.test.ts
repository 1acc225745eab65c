import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from './deviceNetwork';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the reachability request to a third party', () => {
  createDeviceNetwork();

  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s counts as online: %s', async (isConnected, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected });

  expect(await createDeviceNetwork().isOnline()).toBe(expected);
});
