import { EVENT_TITLE_PREFIX, type EventContent } from '../../domain/calendar';
import { getDueDate } from '../../domain/reminder';
import { getLocalizer } from '../../i18n/localizer';
import type { AppState } from '../../store/appStore';

/** Maps each active reminder to the event for its next date. An imported birthday is in the calendar already. */
export function computePlannedEvents(state: AppState): Map<string, EventContent> {
  const { t } = getLocalizer(state);
  const plannedEvents = new Map<string, EventContent>();
  for (const reminder of state.reminders.values()) {
    const { id, kind, title, person } = reminder;
    const date = reminder.state === 'active' && !person?.calendarEventId && getDueDate(reminder, state.today);
    if (!date) continue;
    const text = kind === 'task' ? title : `${t(`calendar.eventLabels.${kind}`)}: ${title}`;
    plannedEvents.set(id, { title: EVENT_TITLE_PREFIX + text, date });
  }
  return plannedEvents;
}
