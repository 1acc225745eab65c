import * as z from 'zod/mini';

import { actionFields } from './actionFields';
import { LANGUAGES } from './settings';

export const createActionSchema = z.object({
  ...actionFields,
  type: z.literal('create'),
  text: z.string(),
  language: z.enum(LANGUAGES),
});

export type CreateAction = z.infer<typeof createActionSchema>;
