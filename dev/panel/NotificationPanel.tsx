import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, type PanelProps } from './controls';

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
  const { permission, promptAnswer, pending } = useStore(notifier.state);

  function changePermission(value: (typeof PERMISSIONS)[number]): void {
    notifier.state.setState({ permission: value });
    void environment.refreshApp();
  }

  return (
    <PanelSection title={`Notifications: ${pending.length} pending`} isOpen>
      <Select label="Permission" options={PERMISSIONS} value={permission} onChange={changePermission} />
      <Select
        label="Answer to the prompt"
        options={['granted', 'denied']}
        value={promptAnswer}
        onChange={(value) => notifier.state.setState({ promptAnswer: value })}
      />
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
