import * as z from 'zod/mini';

import { createRangeSchema, localDateSchema } from '../valueSchemas';

export const MAX_GIFT_LEAD_DAYS = 60;

/** The birthday fields of a reminder. The person's name is the reminder's title. */
export const personSchema = z.object({
  /** Has a leap year as its year when `yearKnown` is false, so that 29 February is valid. */
  birthDate: localDateSchema,
  yearKnown: z.boolean(),
  /** 0 disables the gift reminder. */
  giftLeadDays: createRangeSchema(0, MAX_GIFT_LEAD_DAYS),
  /** The birthday occurrence for which a gift is recorded. */
  giftDoneFor: z.nullable(localDateSchema),
  calendarEventId: z.nullable(z.string()),
});

export type Person = z.infer<typeof personSchema>;
