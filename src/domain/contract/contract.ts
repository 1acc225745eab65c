import * as z from 'zod/mini';

import { createRangeSchema, localDateSchema } from '../valueSchemas';

export const COST_PERIODS = ['month', 'quarter', 'year'] as const;

const contractTermsSchema = z.object({
  startDate: localDateSchema,
  minTermMonths: createRangeSchema(1, 600),
  /** 0 means that the contract ends after `minTermMonths`. */
  renewalMonths: createRangeSchema(0, 120),
  noticeDays: createRangeSchema(0, 730),
  noticeMonths: createRangeSchema(0, 24),
});

/** The contract fields of a reminder. */
export const contractSchema = z.extend(contractTermsSchema, {
  provider: z.string(),
  providerEmail: z.string(),
  customerNumber: z.string(),
  /** A decimal string such as `39.99`. */
  cost: z.string().check(z.regex(/^\d+(\.\d+)?$/)),
  costPeriod: z.enum(COST_PERIODS),
  /** An ISO 4217 code. */
  currency: z.string().check(z.regex(/^[A-Z]{3}$/)),
  /** The last day of a cancelled contract; `null` until it is marked as cancelled. */
  cancelledEndDate: z.nullable(localDateSchema),
});

export type ContractTerms = z.infer<typeof contractTermsSchema>;
export type Contract = z.infer<typeof contractSchema>;
