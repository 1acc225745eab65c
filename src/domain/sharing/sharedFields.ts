import { DEFAULT_LIST, type List } from '../list';
import { DEFAULT_NOTIFY_TIME, type Reminder } from '../reminder';

/** Removes the personal fields. `notifyTime` stays as the initial value for members who lack the reminder. */
export function toSharedReminder(reminder: Reminder): Reminder {
  const person = reminder.person && { ...reminder.person, calendarEventId: null };
  return { ...reminder, person, snoozedUntil: null, urgent: false, nagMinutes: null };
}

/** Returns the fields whose change counts as an edit for the other members. */
export function toComparableReminder(shared: Reminder): Reminder {
  return { ...shared, notifyTime: DEFAULT_NOTIFY_TIME };
}

/** Combines a member's version with this device's personal fields. A partner's Done or date edit ends the snooze. */
export function toLocalReminder(incoming: Reminder, stored: Reminder | undefined): Reminder {
  const shared = toSharedReminder(incoming);
  if (!stored) return shared;
  const isSameOccurrence =
    shared.nextDue === stored.nextDue &&
    shared.lastRecordedAt === stored.lastRecordedAt &&
    shared.state === stored.state;
  return {
    ...shared,
    person: shared.person && { ...shared.person, calendarEventId: stored.person?.calendarEventId ?? null },
    snoozedUntil: isSameOccurrence ? stored.snoozedUntil : null,
    notifyTime: stored.notifyTime,
    urgent: stored.urgent,
    nagMinutes: stored.nagMinutes,
  };
}

/** Members share the name and the colour of a list and nothing else. */
export function toSharedList({ id, name, color, updatedAt, deviceId }: List): List {
  return { ...DEFAULT_LIST, id, name, color, updatedAt, deviceId };
}

export function toLocalList({ name, color }: List, stored: List): List {
  return { ...stored, name, color };
}
