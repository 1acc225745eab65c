import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, Toggle, type PanelProps } from './controls';
import { URGENT_MODES } from '../../src/services/notifier/notifier';
import type { FakeNotifierState } from '../../test/fakes/fakeNotifier';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

/** Stands in for the system banner of the newest delivered notification. */
export function NotificationBanner({ environment }: PanelProps): ReactElement | null {
  const { notifier } = environment.fakes;
  const notification = useStore(notifier.state).delivered.at(-1);
  if (!notification) return null;
  const { title, body, target } = notification.payload;
  return (
    <section aria-label="Notification" className="system-card system-banner">
      <button onClick={() => notifier.tapNotification(notification)}>
        <strong>{title}</strong>
        {body && `\n${body}`}
      </button>
      <footer>
        {target && <button onClick={() => notifier.pressAction(notification, 'done')}>Done</button>}
        {target && <button onClick={() => notifier.pressAction(notification, 'snooze')}>Remind tomorrow</button>}
        <button onClick={() => notifier.state.setState({ delivered: [] })}>Clear all</button>
      </footer>
    </section>
  );
}

export function NotificationPanel({ environment }: PanelProps): ReactElement {
  const { notifier, clock } = environment.fakes;
  const state = useStore(notifier.state);
  const { permission, promptAnswer, pending } = state;

  function changeSystem(patch: Partial<FakeNotifierState>): void {
    notifier.state.setState(patch);
    void environment.refreshApp();
  }

  return (
    <PanelSection title={`Notifications: ${pending.length} pending`} isOpen>
      <Select
        label="Permission"
        options={PERMISSIONS}
        value={permission}
        onChange={(value) => changeSystem({ permission: value })}
      />
      <Select
        label="Answer to the prompt"
        options={['granted', 'denied']}
        value={promptAnswer}
        onChange={(value) => notifier.state.setState({ promptAnswer: value })}
      />
      <Select
        label="Urgent reminders"
        options={URGENT_MODES}
        value={state.supportedUrgentMode}
        onChange={(supportedUrgentMode) => changeSystem({ supportedUrgentMode })}
      />
      <Select
        label="Ringing when silent"
        options={PERMISSIONS}
        value={state.urgentPermission}
        onChange={(urgentPermission) => changeSystem({ urgentPermission })}
      />
      <Toggle
        label="Exact alarms refused"
        isOn={state.hasExactAlarmPermission === false}
        onChange={(isRefused) => changeSystem({ hasExactAlarmPermission: !isRefused })}
      />
      <Toggle
        label="Scheduling fails"
        isOn={state.isSchedulingRefused}
        onChange={(isSchedulingRefused) => changeSystem({ isSchedulingRefused })}
      />
      <p>{`App icon badge: ${state.badgeCount}`}</p>
      <ul aria-label="Pending notifications">
        {pending.map(({ id, fireAt, payload }) => (
          <li key={id}>
            {`${fireAt.date} ${fireAt.time} ${payload.title}`}
            <button onClick={() => clock.setNow(fireAt.instant)}>Deliver</button>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
