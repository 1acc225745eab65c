import { deleteEventLink, listEventLinks, saveEventLink } from '../../db/calendarEvents';
import { hasSameContent, listSearchYears, matchEvents, type EventContent, type EventLink } from '../../domain/calendar';
import { isDeepEqual } from '../../domain/difference';
import { createDate } from '../../domain/localDate';
import type { StoredEvent } from '../../services/calendar/calendar';
import type { AppContext } from '../appContext';
import { refreshCalendarAccess, updateCalendarState } from './calendarAccess';
import { computePlannedEvents } from './plannedEvents';

async function loadEvents(
  { services }: AppContext,
  calendarId: string,
  contents: readonly EventContent[],
): Promise<StoredEvent[]> {
  const eventsPerYear = await Promise.all(
    listSearchYears(contents).map((year) =>
      services.calendar.listEvents([calendarId], createDate(year, 1, 1), createDate(year, 12, 31)),
    ),
  );
  return eventsPerYear.flat();
}

/** Makes the app's events in `calendarId` equal to `plannedEvents`, writing only the differences. */
async function reconcileEvents(
  context: AppContext,
  calendarId: string,
  links: readonly EventLink[],
  plannedEvents: ReadonlyMap<string, EventContent>,
): Promise<void> {
  const { services, database } = context;
  const events = await loadEvents(context, calendarId, [...links, ...plannedEvents.values()]);
  const matches = matchEvents(events, links, plannedEvents);
  const linksByReminder = new Map(links.map((link) => [link.reminderId, link]));

  for (const { reminderId } of links) {
    if (plannedEvents.has(reminderId)) continue;
    await matches.get(reminderId)?.deleteEvent();
    await database.runExclusive((session) => deleteEventLink(session, reminderId));
  }

  for (const [reminderId, content] of plannedEvents) {
    const event = matches.get(reminderId);
    if (event && !hasSameContent(event, content)) await event.updateEvent(content);
    const eventId = event?.id ?? (await services.calendar.createEvent(calendarId, content));
    const link = { ...content, reminderId, calendarId, eventId };
    if (!isDeepEqual(link, linksByReminder.get(reminderId))) {
      await database.runExclusive((session) => saveEventLink(session, link));
    }
  }
}

/** Removes the events of earlier targets. Those in a calendar that is gone or read-only are only forgotten. */
async function removeEvents(context: AppContext, links: readonly EventLink[], writableIds: Set<string>): Promise<void> {
  for (const calendarId of new Set(links.map((link) => link.calendarId))) {
    const calendarLinks = links.filter((link) => link.calendarId === calendarId);
    if (writableIds.has(calendarId)) {
      await reconcileEvents(context, calendarId, calendarLinks, new Map());
      continue;
    }
    await context.database.runExclusive(async (session) => {
      for (const { reminderId } of calendarLinks) await deleteEventLink(session, reminderId);
    });
  }
}

async function writeCalendar(context: AppContext): Promise<void> {
  const { permission, calendars } = await refreshCalendarAccess(context);
  const state = context.store.getState();
  const targetId = state.settings.calendarId;
  const writableIds = new Set(calendars.filter(({ isWritable }) => isWritable).map(({ id }) => id));
  // The links are kept, so that sync continues without duplicates when the permission or the calendar returns.
  if (permission !== 'granted' || (targetId !== null && !writableIds.has(targetId))) {
    return updateCalendarState(context, { syncStatus: targetId === null ? 'off' : 'unavailable' });
  }

  const links = await context.database.runExclusive(listEventLinks);
  const targetLinks = links.filter(({ calendarId }) => calendarId === targetId);
  const obsoleteLinks = links.filter(({ calendarId }) => calendarId !== targetId);
  if (targetId !== null && targetLinks.length === 0) updateCalendarState(context, { syncStatus: 'syncing' });
  await removeEvents(context, obsoleteLinks, writableIds);
  if (targetId === null) return updateCalendarState(context, { syncStatus: 'off', eventCount: 0 });

  const plannedEvents = computePlannedEvents(state);
  await reconcileEvents(context, targetId, targetLinks, plannedEvents);
  updateCalendarState(context, { syncStatus: 'synced', eventCount: plannedEvents.size });
}

/** Writes the reminders to the calendar in `settings.calendarId`, one way. Runs must not overlap. */
export async function syncCalendar(context: AppContext): Promise<void> {
  try {
    await writeCalendar(context);
  } catch (error) {
    updateCalendarState(context, { syncStatus: 'failed' });
    throw error;
  }
}
