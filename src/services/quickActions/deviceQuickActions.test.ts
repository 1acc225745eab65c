import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createDeviceQuickActions } from './deviceQuickActions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'addReminder' },
  setItems: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test('the action that launched the app is delivered once', () => {
  const quickActions = createDeviceQuickActions();
  const listener = jest.fn();

  quickActions.subscribeToAddAction(listener)();
  quickActions.subscribeToAddAction(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a later selection is delivered', () => {
  const listener = jest.fn();
  createDeviceQuickActions().subscribeToAddAction(listener);
  listener.mockClear();

  jest.mocked(addListener).mock.lastCall[0]({ id: 'addReminder', title: 'Add reminder' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('only iOS gets a dynamic item', async () => {
  await createDeviceQuickActions().setAddActionTitle('Add reminder');

  const iosCall = [[{ id: 'addReminder', title: 'Add reminder', icon: 'add' }]];
  expect(jest.mocked(setItems).mock.calls).toEqual(Platform.OS === 'ios' ? [iosCall] : []);
});
