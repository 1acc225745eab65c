import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_PENDING_NOTIFICATIONS } from '../../src/domain/notifications';
import type { ReminderAction } from '../../src/domain/queuedAction';
import { getToday, type Clock } from '../../src/services/clock/clock';
import { createEmitter } from '../../src/services/emitter';
import type {
  FireTime,
  NotificationPayload,
  NotificationPermission,
  Notifier,
} from '../../src/services/notifier/notifier';

export interface FakeNotification {
  id: string;
  fireAt: FireTime;
  payload: NotificationPayload;
}

interface FakeNotifierState {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission;
  /** Ordered by `fireAt`. */
  pending: FakeNotification[];
  delivered: FakeNotification[];
  scheduleCallCount: number;
  cancelCallCount: number;
}

export interface FakeNotifier extends Notifier {
  state: StoreApi<FakeNotifierState>;
  pressAction: (notification: FakeNotification, button: 'done' | 'snooze') => void;
  tapNotification: (notification: FakeNotification) => void;
}

/** Enforces the system's limits, and delivers a notification when `clock` reaches it. */
export function createFakeNotifier(clock: Clock, _actionQueue?: unknown): FakeNotifier {
  const state = createStore<FakeNotifierState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    pending: [],
    delivered: [],
    scheduleCallCount: 0,
    cancelCallCount: 0,
  }));
  const actions = createEmitter<ReminderAction>();
  const taps = createEmitter<string>();

  function deliverDueNotifications(): void {
    const { pending, delivered } = state.getState();
    const due = pending.filter(({ fireAt }) => fireAt.instant <= clock.getNow());
    if (due.length > 0) state.setState({ pending: pending.slice(due.length), delivered: [...delivered, ...due] });
  }

  function dismissNotifications(isDismissed: (notification: FakeNotification) => boolean): void {
    state.setState(({ delivered }) => ({ delivered: delivered.filter((notification) => !isDismissed(notification)) }));
  }

  clock.subscribe(deliverDueNotifications);

  return {
    state,
    getStatus: async () => ({ permission: state.getState().permission }),
    async requestPermission() {
      if (state.getState().permission === 'undetermined')
        state.setState(({ promptAnswer }) => ({ permission: promptAnswer }));
    },
    async scheduleNotification(id, fireAt, payload) {
      const { permission, pending, scheduleCallCount } = state.getState();
      if (permission !== 'granted') throw new Error(`Cannot schedule ${id}: permission is ${permission}`);
      if (pending.length >= MAX_PENDING_NOTIFICATIONS)
        throw new Error(`Cannot schedule ${id}: ${pending.length} are pending`);
      const sorted = [...pending, { id, fireAt, payload }].sort(
        (first, second) => first.fireAt.instant - second.fireAt.instant,
      );
      state.setState({ pending: sorted, scheduleCallCount: scheduleCallCount + 1 });
    },
    async cancelNotification(id) {
      const { pending, cancelCallCount } = state.getState();
      state.setState({
        pending: pending.filter((notification) => notification.id !== id),
        cancelCallCount: cancelCallCount + 1,
      });
    },
    async listPendingNotifications() {
      deliverDueNotifications();
      return state.getState().pending;
    },
    dismissDeliveredNotifications: async (reminderId) =>
      dismissNotifications(({ payload }) => payload.target?.reminderId === reminderId),
    subscribeToActions: actions.subscribe,
    subscribeToTaps: taps.subscribe,
    pressAction({ id, fireAt, payload: { target } }, button) {
      if (!target) throw new Error(`Notification ${id} has no buttons`);
      dismissNotifications((notification) => notification.id === id);
      const { reminderId, occurrenceDate, doneAction } = target;
      const type = button === 'done' ? doneAction : 'snooze';
      actions.emit({
        id: `${id}_${type}`,
        type,
        reminderId,
        occurrenceDate,
        shownAt: fireAt.instant,
        tappedAt: clock.getNow(),
        tappedOn: getToday(clock),
      });
    },
    tapNotification({ id, payload: { target } }) {
      dismissNotifications((notification) => notification.id === id);
      if (target) taps.emit(target.reminderId);
    },
  };
}
