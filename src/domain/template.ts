import * as z from 'zod/mini';

import { addMonths, type LocalDate } from './localDate';
import { recordVersionSchema } from './recordVersion';
import { reminderDraftSchema, type ReminderDraft } from './reminder';
import { alignAnchorDate, normalizeSchedule, scheduleSchema } from './schedule';

/** A template that the user saved. Built-in templates are constants and are not stored. */
export const templateSchema = z.extend(recordVersionSchema, {
  ...z.pick(reminderDraftSchema, { title: true, notes: true, categoryId: true, notifyTime: true, leadDays: true })
    .shape,
  pattern: z.omit(scheduleSchema, { anchorDate: true }),
});

export type Template = z.infer<typeof templateSchema>;

/** What a saved or built-in template puts into the editor. */
export type TemplateContent = Omit<Template, 'id' | 'updatedAt' | 'deviceId'> & {
  /** The `MM-DD` of the first due date, for a job that belongs to a time of year. The default is today. */
  firstMonthDay?: string;
};

function getFirstDate({ firstMonthDay }: TemplateContent, today: LocalDate): LocalDate {
  if (!firstMonthDay) return today;
  const dateThisYear = `${today.slice(0, 4)}-${firstMonthDay}`;
  return dateThisYear >= today ? dateThisYear : addMonths(dateThisYear, 12);
}

/** Returns the editor fields for a reminder that is created from `template` on `today`. */
export function getTemplateFields(
  template: TemplateContent,
  today: LocalDate,
): Omit<ReminderDraft, 'listId' | 'urgent' | 'nagMinutes'> {
  const { title, notes, categoryId, notifyTime, leadDays, pattern } = template;
  const schedule = alignAnchorDate(normalizeSchedule({ ...pattern, anchorDate: getFirstDate(template, today) }));
  return { title, notes, categoryId, notifyTime, leadDays, schedule };
}
