import type { AppContext } from '../../commands/appContext';
import { syncCalendar } from '../../commands/calendar/syncCalendar';
import type { AppState } from '../../store/appStore';
import { createSubscriber, type Subscriber } from '../subscriber';

function isAffected({ settings, reminders, calendar }: AppState, previous: AppState): boolean {
  if (settings.calendarId !== previous.settings.calendarId) return true;
  if (calendar.retryCount !== previous.calendar.retryCount) return true;
  if (settings.calendarId === null) return false;
  return (
    reminders !== previous.reminders ||
    settings.language !== previous.settings.language ||
    calendar.permission !== previous.calendar.permission
  );
}

export function createCalendarSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'syncCalendar', run: () => syncCalendar(context), isAffected });
}
