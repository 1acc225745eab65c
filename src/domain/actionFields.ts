import * as z from 'zod/mini';

import { localDateSchema } from './valueSchemas';

/** The fields of every action queue entry. */
export const actionFields = {
  /** Equal for two deliveries of one tap. It is also the entry's file name. */
  id: z.string().check(z.regex(/^[A-Za-z0-9._-]+$/)),
  /** Epoch milliseconds. */
  tappedAt: z.number(),
  /** The local date of the tap, in the time zone of the tap. */
  tappedOn: localDateSchema,
};
