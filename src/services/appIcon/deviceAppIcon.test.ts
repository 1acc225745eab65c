import { Platform } from 'react-native';

import { createDeviceAppIcon } from './deviceAppIcon';

const mockNative = { getIconName: jest.fn(), setIconName: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNative }));

it.each([
  ['night', 'night'],
  [null, 'mint'],
  ['retired', 'mint'],
])('reads the reported icon %s as %s', async (reportedName, expected) => {
  mockNative.getIconName.mockResolvedValue(reportedName);

  expect(await createDeviceAppIcon().getIconName()).toBe(expected);
});

it('sets an alternate icon by name', async () => {
  await createDeviceAppIcon().setIconName('sky');

  expect(mockNative.setIconName).toHaveBeenLastCalledWith('sky');
});

it('sets Mint as the primary icon on iOS and as an alias on Android', async () => {
  await createDeviceAppIcon().setIconName('mint');

  expect(mockNative.setIconName).toHaveBeenLastCalledWith(Platform.OS === 'ios' ? null : 'mint');
});
