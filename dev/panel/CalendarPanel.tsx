import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, Toggle, type PanelProps } from './controls';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export function CalendarPanel({ environment }: PanelProps): ReactElement {
  const { calendar } = environment.fakes;
  const { permission, promptAnswer, isFailing, calendars, events } = useStore(calendar.state);

  /** On a phone these changes happen in another app, and Rondo sees them on returning to the foreground. */
  function applyAndRefresh(change: () => void): void {
    change();
    void environment.refreshApp();
  }

  return (
    <PanelSection title={`Calendar: ${events.length} events`}>
      <Select
        label="Calendar permission"
        options={PERMISSIONS}
        value={permission}
        onChange={(value) => applyAndRefresh(() => calendar.state.setState({ permission: value }))}
      />
      <Select
        label="Answer to the calendar prompt"
        options={['granted', 'denied']}
        value={promptAnswer}
        onChange={(value) => calendar.state.setState({ promptAnswer: value })}
      />
      <Toggle
        label="Calendar calls fail"
        isOn={isFailing}
        onChange={(isOn) => applyAndRefresh(() => calendar.state.setState({ isFailing: isOn }))}
      />
      <button onClick={() => applyAndRefresh(calendar.loadSampleEvents)}>Load sample birthdays</button>
      <ul aria-label="Calendars">
        {calendars.map(({ id, title }) => (
          <li key={id}>
            {title}
            <button onClick={() => applyAndRefresh(() => calendar.removeCalendar(id))}>Delete calendar</button>
          </li>
        ))}
      </ul>
      <ul aria-label="Calendar events">
        {events.map((event) => (
          <li key={event.id}>
            {`${event.date} ${event.title} (${event.calendarId})`}
            <button onClick={() => calendar.state.setState({ events: events.filter((other) => other !== event) })}>
              Delete event
            </button>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
