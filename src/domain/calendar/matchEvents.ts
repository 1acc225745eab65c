import { addDays, getDateParts } from '../localDate';
import type { CalendarEvent, EventContent, EventLink } from './calendar';

/** An event that the user moved by up to this many days is still found. */
const SEARCH_MARGIN_DAYS = 90;

function getContentKey({ title, date }: EventContent): string {
  return `${date} ${title}`;
}

export function hasSameContent(first: EventContent, second: EventContent): boolean {
  return first.title === second.title && first.date === second.date;
}

/** Lists the calendar years to read in order to find the events with `contents`. */
export function listSearchYears(contents: readonly EventContent[]): number[] {
  const dates = [...new Set(contents.map(({ date }) => date))];
  const bounds = dates.flatMap((date) => [addDays(date, -SEARCH_MARGIN_DAYS), addDays(date, SEARCH_MARGIN_DAYS)]);
  return [...new Set(bounds.map((date) => getDateParts(date).year))];
}

/**
 * Maps reminder identifiers to their existing `events` in one calendar; no event is assigned twice.
 * Matching by content finds an event whose identifier the system changed, and one that was written without a link:
 * before a crash, before a reinstall or by another device.
 */
export function matchEvents<T extends CalendarEvent>(
  events: readonly T[],
  links: readonly EventLink[],
  plannedEvents: ReadonlyMap<string, EventContent>,
): Map<string, T> {
  const matches = new Map<string, T>();
  const unmatchedEvents = new Map(events.map((event) => [event.id, event]));
  for (const { reminderId, eventId } of links) {
    const event = unmatchedEvents.get(eventId);
    if (event) matches.set(reminderId, event);
    unmatchedEvents.delete(eventId);
  }

  const eventsByContent = new Map<string, T[]>();
  for (const event of unmatchedEvents.values()) {
    const key = getContentKey(event);
    eventsByContent.set(key, [...(eventsByContent.get(key) ?? []), event]);
  }
  for (const [reminderId, content] of [...links.map((link) => [link.reminderId, link] as const), ...plannedEvents]) {
    const event = matches.get(reminderId) ?? eventsByContent.get(getContentKey(content))?.pop();
    if (event) matches.set(reminderId, event);
  }
  return matches;
}
