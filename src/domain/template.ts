import * as z from 'zod/mini';

import { recordVersionSchema } from './recordVersion';
import { reminderDraftSchema } from './reminder';
import { scheduleSchema } from './schedule';

/** A template that the user saved. Built-in templates are constants and are not stored. */
export const templateSchema = z.extend(recordVersionSchema, {
  ...z.pick(reminderDraftSchema, { title: true, notes: true, categoryId: true, notifyTime: true, leadDays: true })
    .shape,
  pattern: z.omit(scheduleSchema, { anchorDate: true }),
});

export type Template = z.infer<typeof templateSchema>;
