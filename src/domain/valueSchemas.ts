import * as z from 'zod/mini';

import { isLocalDate, isLocalTime } from './localDate';

export const localDateSchema = z.string().check(z.refine(isLocalDate));
export const localTimeSchema = z.string().check(z.refine(isLocalTime));

export function createRangeSchema(minimum: number, maximum: number): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(minimum), z.lte(maximum));
}
