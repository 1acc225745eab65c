import * as z from 'zod/mini';

import { createRangeSchema, localDateSchema } from '../valueSchemas';

export const COST_PERIODS = ['month', 'quarter', 'year'] as const;
export const CONTRACT_TYPES = [
  'mobile',
  'internet',
  'energy',
  'insurance',
  'gym',
  'media',
  'housing',
  'travel',
] as const;
export const MAX_TERM_MONTHS = 600;
export const MAX_RENEWAL_MONTHS = 120;
export const MAX_NOTICE_DAYS = 730;
export const MAX_NOTICE_MONTHS = 24;

/** Accepts any code with the form of ISO 4217. */
export function isCurrencyCode(code: string): boolean {
  return /^[A-Z]{3}$/.test(code);
}

export const contractTermsSchema = z.object({
  startDate: localDateSchema,
  minTermMonths: createRangeSchema(1, MAX_TERM_MONTHS),
  /** 0 means that the contract ends after `minTermMonths`. */
  renewalMonths: createRangeSchema(0, MAX_RENEWAL_MONTHS),
  noticeDays: createRangeSchema(0, MAX_NOTICE_DAYS),
  noticeMonths: createRangeSchema(0, MAX_NOTICE_MONTHS),
});

/** The contract fields of a reminder. */
export const contractSchema = z.extend(contractTermsSchema, {
  /** Selects the icon and the colour. */
  contractType: z.optional(z.enum(CONTRACT_TYPES)),
  provider: z.string(),
  providerEmail: z.string(),
  customerNumber: z.string(),
  /** Signs the cancellation e-mail. */
  holderName: z.optional(z.string()),
  /** A decimal string such as `39.99`. */
  cost: z.string().check(z.regex(/^\d+(\.\d+)?$/)),
  costPeriod: z.enum(COST_PERIODS),
  currency: z.string().check(z.refine(isCurrencyCode)),
  /** The last day of a cancelled contract; `null` until it is marked as cancelled. */
  cancelledEndDate: z.nullable(localDateSchema),
});

export type ContractTerms = z.infer<typeof contractTermsSchema>;
export type Contract = z.infer<typeof contractSchema>;
export type ContractType = (typeof CONTRACT_TYPES)[number];
export type CostPeriod = Contract['costPeriod'];
