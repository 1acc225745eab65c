import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';

import '../../index';

// The local modules have no functions here, so a native call while the bundle loads fails the test.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name: string) => (name.startsWith('Rondo') ? {} : expo.requireNativeModule(name)),
  };
});
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => undefined }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the phone entry builds every device service and registers the app and its background task', () => {
  expect(registerRootComponent).toHaveBeenCalledTimes(1);
  expect(defineTask).toHaveBeenCalledTimes(1);
});
