import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './deviceNotifier';
import type { NotificationPayload } from './notifier';

const mockNativeModule = {
  addListener: jest.fn(),
  setLabels: jest.fn(),
  getAlarmPermission: jest.fn(),
  scheduleAlarm: jest.fn(),
  cancelAlarm: jest.fn(),
  createChannels: jest.fn(),
  isChannelEnabled: jest.fn(),
  restoreAlarms: jest.fn(),
  canScheduleExactAlarms: jest.fn(),
  isExemptFromHibernation: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  PermissionStatus: jest.requireActual('expo-modules-core').PermissionStatus,
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

const LABELS = {
  done: 'Done',
  snooze: 'Remind tomorrow',
  stop: 'Stop',
  openAppNotice: 'Open Rondo',
  reminderChannel: 'Reminders',
  urgentChannel: 'Urgent reminders',
};
const FIRE_AT = { date: '2099-01-20', time: '09:30', instant: Date.UTC(2099, 0, 20, 8, 30) };
const DATA = {
  target: { reminderId: 'r1', occurrenceDate: '2099-01-20', doneAction: 'done', notifyTime: '09:30' },
  showsTitle: true,
  requiresUnlock: false,
  urgentMode: null,
} as const;
const PAYLOAD: NotificationPayload = { ...DATA, title: 'Filter', body: 'Due today', badgeCount: 2 };

/** Returns the request that the library receives. */
async function scheduleRequest(fields: Partial<NotificationPayload> = {}, fireAt = FIRE_AT) {
  await createDeviceNotifier().scheduleNotification('n1', fireAt, { ...PAYLOAD, ...fields });
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

async function getLockedDoneOptions() {
  await createDeviceNotifier().setLabels(LABELS);
  const { content } = await scheduleRequest({ requiresUnlock: true });
  const [, [done]] = library.setNotificationCategoryAsync.mock.calls.find(([id]) => id === content.categoryIdentifier);
  return done.options;
}

beforeEach(() => {
  for (const mock of [...Object.values(library), ...Object.values(mockNativeModule)]) {
    if (jest.isMockFunction(mock)) mock.mockReset();
  }
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
});

test('a scheduled notification reads back with its time and data', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleRequest()]);

  expect(await createDeviceNotifier().listPendingNotifications()).toEqual([
    { id: 'n1', fireAt: FIRE_AT, payload: DATA },
  ]);
});

test('a notification with unknown data is listed, so that it can be cancelled', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'old', content: { data: null } }]);

  expect(await createDeviceNotifier().listPendingNotifications()).toMatchObject([
    { id: 'old', payload: { target: null } },
  ]);
});

test('the stored data holds no text and no null', async () => {
  const { content } = await scheduleRequest();

  expect(JSON.stringify(content.data)).not.toMatch(/Filter|Due today|null/);
});

test('neither button opens the app', async () => {
  await createDeviceNotifier().setLabels(LABELS);

  const { content } = await scheduleRequest();

  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(content.categoryIdentifier, [
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: false } },
    { identifier: 'snooze', buttonTitle: 'Remind tomorrow', options: { opensAppToForeground: false } },
  ]);
});

test('a notification without a target has no buttons', async () => {
  expect((await scheduleRequest({ target: null })).content.categoryIdentifier).toBeUndefined();
});

test('equal labels are registered once', async () => {
  const notifier = createDeviceNotifier();
  await notifier.setLabels(LABELS);
  library.setNotificationCategoryAsync.mockClear();

  await notifier.setLabels({ ...LABELS });

  expect(library.setNotificationCategoryAsync).not.toHaveBeenCalled();
});

test('a notification is shown while the app is in front', async () => {
  createDeviceNotifier();

  const [handler] = library.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test.each([
  { canAskAgain: true, permission: 'undetermined' },
  { canAskAgain: false, permission: 'denied' },
])('a missing permission is $permission when canAskAgain is $canAskAgain', async ({ canAskAgain, permission }) => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  expect(await createDeviceNotifier().getStatus()).toMatchObject({ permission });
});

test('the delivery time is in milliseconds', async () => {
  const date = Platform.OS === 'ios' ? FIRE_AT.instant / 1000 : FIRE_AT.instant;
  library.getPresentedNotificationsAsync.mockResolvedValue([{ date, request: await scheduleRequest() }]);

  expect(await createDeviceNotifier().listDeliveredNotifications()).toMatchObject([{ shownAt: FIRE_AT.instant }]);
});

test.each([
  { actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER, expectedCalls: [['r1']] },
  { actionIdentifier: 'done', expectedCalls: [] },
])('a launch by $actionIdentifier reports the taps $expectedCalls', async ({ actionIdentifier, expectedCalls }) => {
  const notification = { request: await scheduleRequest() };
  library.getLastNotificationResponse.mockReturnValue({ actionIdentifier, notification });
  const listener = jest.fn();

  createDeviceNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

if (Platform.OS === 'ios') {
  test('the trigger is a wall-clock time without a zone', async () => {
    const { trigger } = await scheduleRequest();

    expect(trigger).toEqual({ type: 'calendar', year: 2099, month: 1, day: 20, hour: 9, minute: 30, second: 0 });
  });

  test.each([
    ['granted', null, 'alarm', 'granted'],
    ['denied', true, 'critical', 'granted'],
    ['undetermined', null, 'timeSensitive', 'undetermined'],
    [null, false, 'timeSensitive', 'denied'],
    [null, null, 'timeSensitive', null],
  ])(
    'alarms %s and critical alerts %s give %s',
    async (alarmPermission, allowsCriticalAlerts, urgentMode, urgentPermission) => {
      mockNativeModule.getAlarmPermission.mockResolvedValue(alarmPermission);
      library.getPermissionsAsync.mockResolvedValue({ status: 'granted', ios: { allowsCriticalAlerts } });

      expect(await createDeviceNotifier().getStatus()).toMatchObject({ urgentMode, urgentPermission });
    },
  );

  test.each([
    ['alarm', { interruptionLevel: 'timeSensitive', sound: true }, 1],
    ['critical', { interruptionLevel: 'critical', sound: 'defaultCritical' }, 0],
    ['timeSensitive', { interruptionLevel: 'timeSensitive', sound: true }, 0],
  ] as const)('the urgent mode %s schedules %j and %i alarms', async (urgentMode, content, alarmCount) => {
    expect(await scheduleRequest({ urgentMode })).toMatchObject({ content });
    expect(mockNativeModule.scheduleAlarm).toHaveBeenCalledTimes(alarmCount);
  });

  test('cancelling a notification cancels its alarm', async () => {
    await createDeviceNotifier().cancelNotification('n1');

    expect(mockNativeModule.cancelAlarm).toHaveBeenCalledWith('n1');
  });

  test('a locked Done requires authentication', async () => {
    expect(await getLockedDoneOptions()).toEqual({ opensAppToForeground: false, isAuthenticationRequired: true });
  });
} else {
  test('the trigger is an instant on the reminder channel', async () => {
    expect((await scheduleRequest()).trigger).toEqual({
      type: 'date',
      date: FIRE_AT.instant,
      channelId: 'reminders-v1',
    });
  });

  test('an instant that has just passed is moved into the future', async () => {
    const now = Date.now();

    expect((await scheduleRequest({}, { ...FIRE_AT, instant: now - 1 })).trigger.date).toBeGreaterThan(now);
  });

  test('an urgent notification uses the alarm channel', async () => {
    expect((await scheduleRequest({ urgentMode: 'alarmChannel' })).trigger.channelId).toBe('urgent-v1');
  });

  test.each([
    ['reminders-v1', { permission: 'denied' }],
    ['urgent-v1', { permission: 'granted', urgentMode: 'timeSensitive', urgentPermission: 'denied' }],
  ])('turning off the channel %s gives %j', async (blockedId, status) => {
    mockNativeModule.isChannelEnabled.mockImplementation(async (channelId) => channelId !== blockedId);

    expect(await createDeviceNotifier().getStatus()).toMatchObject(status);
  });

  test('a launch restores the alarms that a force stop removed', async () => {
    await createDeviceNotifier().setLabels(LABELS);

    expect(mockNativeModule.restoreAlarms).toHaveBeenCalledTimes(1);
  });

  test('a badge count of 0 does not clear the delivered notifications', async () => {
    await createDeviceNotifier().setBadgeCount(0);

    expect(library.setBadgeCountAsync).not.toHaveBeenCalled();
  });

  test('a locked Done opens the app, which requires unlocking', async () => {
    expect(await getLockedDoneOptions()).toEqual({ opensAppToForeground: true });
  });
}
