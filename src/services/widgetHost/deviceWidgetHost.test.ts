import { Platform } from 'react-native';

import { createDeviceWidgetHost } from './deviceWidgetHost';

const mockModule = { readSnapshot: jest.fn(), writeSnapshot: jest.fn(), canPinWidget: () => true };

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

test('a missing snapshot reads as null', async () => {
  expect(await createDeviceWidgetHost().readSnapshot()).toBeNull();
});

test('the snapshot reaches the native module unchanged', async () => {
  await createDeviceWidgetHost().writeSnapshot('{"version":1}');

  expect(mockModule.writeSnapshot).toHaveBeenCalledWith('{"version":1}');
});

test('only Android can pin a widget', () => {
  expect(createDeviceWidgetHost().canPinWidget()).toBe(Platform.OS === 'android');
});
