import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from './emitter';
import { MAX_PENDING_NOTIFICATIONS } from '../../src/domain/notifications';
import type { ActionQueue } from '../../src/services/actionQueue/actionQueue';
import { getToday, type Clock } from '../../src/services/clock/clock';
import type {
  FireTime,
  NotificationPayload,
  NotificationPermission,
  Notifier,
  NotifierLabels,
  UrgentMode,
} from '../../src/services/notifier/notifier';

export interface FakeNotification {
  id: string;
  fireAt: FireTime;
  payload: NotificationPayload;
}

export interface FakeNotifierState {
  permission: NotificationPermission;
  /** What the user answers to a system prompt. */
  promptAnswer: NotificationPermission;
  /** The mode that the device offers once `urgentPermission` is granted. */
  supportedUrgentMode: UrgentMode;
  urgentPermission: NotificationPermission;
  hasExactAlarmPermission: boolean | null;
  isExemptFromHibernation: boolean | null;
  /** Holds due notifications back, as Android does with inexact alarms. */
  isDeliveryDelayed: boolean;
  isSchedulingRefused: boolean;
  labels: NotifierLabels | null;
  /** Ordered by `fireAt`. */
  pending: FakeNotification[];
  delivered: FakeNotification[];
  badgeCount: number;
  /** Holds a tap until the app is running to receive it. */
  tappedReminderId: string | null;
  scheduleCallCount: number;
  cancelCallCount: number;
}

export interface FakeNotifier extends Notifier {
  state: StoreApi<FakeNotifierState>;
  /** Writes to the action queue, as native code does whether or not the app is running. */
  pressAction: (notification: FakeNotification, button: 'done' | 'snooze') => void;
  tapNotification: (notification: FakeNotification) => void;
}

const INITIAL_STATE: FakeNotifierState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  supportedUrgentMode: 'alarm',
  urgentPermission: 'granted',
  hasExactAlarmPermission: null,
  isExemptFromHibernation: null,
  isDeliveryDelayed: false,
  isSchedulingRefused: false,
  labels: null,
  pending: [],
  delivered: [],
  badgeCount: 0,
  tappedReminderId: null,
  scheduleCallCount: 0,
  cancelCallCount: 0,
};

function omitNotification(notifications: FakeNotification[], id: string): FakeNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

/** Enforces the system's limits, and delivers a notification when `clock` reaches its instant. */
export function createFakeNotifier(clock: Clock, actionQueue: ActionQueue): FakeNotifier {
  const state = createStore(() => INITIAL_STATE);
  const actions = createEmitter();

  function deliverNotification(notification: FakeNotification): void {
    state.setState(({ pending, delivered, badgeCount }) => ({
      pending: omitNotification(pending, notification.id),
      delivered: [...delivered, notification],
      badgeCount: notification.payload.badgeCount ?? badgeCount,
    }));
  }

  function deliverDueNotifications(): void {
    const { pending, isDeliveryDelayed } = state.getState();
    if (!isDeliveryDelayed)
      pending.filter(({ fireAt }) => fireAt.instant <= clock.getNow()).forEach(deliverNotification);
  }

  function dismissNotification(id: string): void {
    state.setState(({ delivered }) => ({ delivered: omitNotification(delivered, id) }));
  }

  function answerPrompt(name: 'permission' | 'urgentPermission'): void {
    if (state.getState()[name] === 'undetermined') state.setState(({ promptAnswer }) => ({ [name]: promptAnswer }));
  }

  function checkAcceptance(id: string): void {
    const { permission, isSchedulingRefused } = state.getState();
    if (permission !== 'granted') throw new Error(`Cannot schedule ${id}: permission is ${permission}`);
    if (isSchedulingRefused) throw new Error(`Cannot schedule ${id}: isSchedulingRefused is set`);
  }

  clock.subscribe(deliverDueNotifications);

  return {
    state,
    setLabels: async (labels) => state.setState({ labels }),
    async getStatus() {
      const { permission, supportedUrgentMode, urgentPermission, hasExactAlarmPermission, isExemptFromHibernation } =
        state.getState();
      return {
        permission,
        urgentMode: urgentPermission === 'granted' ? supportedUrgentMode : 'timeSensitive',
        urgentPermission: supportedUrgentMode === 'timeSensitive' ? null : urgentPermission,
        hasExactAlarmPermission,
        isExemptFromHibernation,
      };
    },
    requestPermission: async () => answerPrompt('permission'),
    requestUrgentPermission: async () => answerPrompt('urgentPermission'),
    openExactAlarmSettings: async () =>
      state.setState(({ promptAnswer }) => ({ hasExactAlarmPermission: promptAnswer === 'granted' })),
    async scheduleNotification(id, fireAt, payload) {
      checkAcceptance(id);
      const { pending, scheduleCallCount } = state.getState();
      if (pending.length >= MAX_PENDING_NOTIFICATIONS) {
        throw new Error(`Cannot schedule ${id}: ${pending.length} are pending`);
      }
      const sorted = [...pending, { id, fireAt, payload }].sort(
        (first, second) => first.fireAt.instant - second.fireAt.instant,
      );
      state.setState({ pending: sorted, scheduleCallCount: scheduleCallCount + 1 });
    },
    async cancelNotification(id) {
      const { pending, cancelCallCount } = state.getState();
      state.setState({ pending: omitNotification(pending, id), cancelCallCount: cancelCallCount + 1 });
    },
    async listPendingNotifications() {
      deliverDueNotifications();
      return state.getState().pending;
    },
    async presentNotification(id, payload) {
      checkAcceptance(id);
      const instant = clock.getNow();
      deliverNotification({ id, fireAt: { ...clock.getLocalDateTime(instant), instant }, payload });
    },
    dismissNotification: async (id) => dismissNotification(id),
    listDeliveredNotifications: async () =>
      state.getState().delivered.map(({ id, fireAt, payload }) => ({ id, shownAt: fireAt.instant, payload })),
    setBadgeCount: async (badgeCount) => state.setState({ badgeCount }),
    subscribeToActions: actions.subscribe,
    subscribeToTaps(listener) {
      function consumeTap({ tappedReminderId }: FakeNotifierState): void {
        if (!tappedReminderId) return;
        state.setState({ tappedReminderId: null });
        listener(tappedReminderId);
      }
      consumeTap(state.getState());
      return state.subscribe(consumeTap);
    },
    pressAction({ id, fireAt, payload: { target } }, button) {
      if (!target) throw new Error(`Notification ${id} has no buttons`);
      dismissNotification(id);
      const { reminderId, occurrenceDate, doneAction } = target;
      const type = button === 'done' ? doneAction : 'snooze';
      const tap = { shownAt: fireAt.instant, tappedAt: clock.getNow(), tappedOn: getToday(clock) };
      void actionQueue.appendAction({ id: `${id}_${type}`, type, reminderId, occurrenceDate, ...tap });
      actions.emit();
    },
    tapNotification({ id, payload: { target } }) {
      dismissNotification(id);
      state.setState({ tappedReminderId: target?.reminderId ?? null });
    },
  };
}
