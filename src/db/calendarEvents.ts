import { eq } from 'drizzle-orm';

import type { EventLink } from '../domain/calendar';
import { calendarEvents } from './schema/calendarEvents';
import type { SqlSession } from './session';

export async function listEventLinks({ orm }: SqlSession): Promise<EventLink[]> {
  return orm.select().from(calendarEvents);
}

export async function saveEventLink({ orm }: SqlSession, link: EventLink): Promise<void> {
  await orm.insert(calendarEvents).values(link).onConflictDoUpdate({ target: calendarEvents.reminderId, set: link });
}

export async function deleteEventLink({ orm }: SqlSession, reminderId: string): Promise<void> {
  await orm.delete(calendarEvents).where(eq(calendarEvents.reminderId, reminderId));
}
