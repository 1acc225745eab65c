import * as z from 'zod/mini';

import type { LocalDate } from '../localDate';
import { createEmptyDraft, validateDraft, type ReminderDraft } from '../reminder';
import {
  contractSchema,
  contractTermsSchema,
  isCurrencyCode,
  type ContractTerms,
  type ContractType,
  type CostPeriod,
} from './contract';
import { findNextDeadline } from './contractDates';
import type { ContractReminder } from './contractStatus';
import { parseAmount } from './money';
import type { NoticePeriod } from './noticePeriod';

export const DEFAULT_CONTRACT_LEAD_DAYS = 14;
export const MAX_CONTRACT_TEXT_LENGTH = 120;

/** The editor's fields. The terms start as `null`, because a default would produce a plausible but wrong deadline. */
export interface ContractDraft extends Omit<ReminderDraft, 'schedule'> {
  contractType: ContractType | null;
  provider: string;
  providerEmail: string;
  customerNumber: string;
  holderName: string;
  startDate: LocalDate | null;
  minTermMonths: number | null;
  renewalMonths: number | null;
  notice: NoticePeriod | null;
  /** As typed; empty when the cost is unknown. */
  cost: string;
  costPeriod: CostPeriod | null;
  currency: string;
}

const NAMED_ERRORS = [
  'titleMissing',
  'titleTooLong',
  'notesTooLong',
  'startDateMissing',
  'minTermMissing',
  'renewalMissing',
  'noticeMissing',
  'costAmbiguous',
  'costInvalid',
  'costPeriodMissing',
  'currencyInvalid',
  'emailInvalid',
  'textTooLong',
] as const;

export type ContractDraftError = (typeof NAMED_ERRORS)[number] | 'invalidValue';
export type ContractDraftErrors = Partial<Record<keyof ContractDraft, ContractDraftError>>;
export type ContractFields = Omit<ContractReminder['contract'], 'cancelledEndDate'>;

function createRequiredSchema<T>(schema: z.ZodMiniType<T>, missingError: ContractDraftError): z.ZodMiniType<T | null> {
  return z.nullable(schema).check(z.refine((value) => value !== null, missingError));
}

const { startDate, minTermMonths, renewalMonths, noticeDays, noticeMonths } = contractTermsSchema.shape;
const textSchema = z.string().check(z.trim(), z.maxLength(MAX_CONTRACT_TEXT_LENGTH, 'textTooLong'));

const contractDraftSchema = z.object({
  provider: textSchema,
  providerEmail: textSchema.check(z.regex(/^$|^[^\s@,;<>]+@[^\s@,;<>]+\.[^\s@,;<>.]{2,}$/, 'emailInvalid')),
  customerNumber: textSchema,
  holderName: textSchema,
  startDate: createRequiredSchema(startDate, 'startDateMissing'),
  minTermMonths: createRequiredSchema(minTermMonths, 'minTermMissing'),
  renewalMonths: createRequiredSchema(renewalMonths, 'renewalMissing'),
  notice: createRequiredSchema(z.object({ noticeDays, noticeMonths }), 'noticeMissing'),
  cost: z.string().check(
    z.trim(),
    z.refine((cost) => parseAmount(cost).status !== 'ambiguous', 'costAmbiguous'),
    z.refine((cost) => cost === '' || parseAmount(cost).status !== 'invalid', 'costInvalid'),
  ),
  currency: z.string().check(z.refine(isCurrencyCode, 'currencyInvalid')),
});

export function createEmptyContractDraft(today: LocalDate, currency: string): ContractDraft {
  const { schedule, ...reminderFields } = createEmptyDraft(today);
  return {
    ...reminderFields,
    leadDays: DEFAULT_CONTRACT_LEAD_DAYS,
    contractType: null,
    provider: '',
    providerEmail: '',
    customerNumber: '',
    holderName: '',
    startDate: null,
    minTermMonths: null,
    renewalMonths: null,
    notice: null,
    cost: '',
    costPeriod: 'month',
    currency,
  };
}

export function getContractDraft(reminder: ContractReminder): ContractDraft {
  const { title, notes, listId, categoryId, notifyTime, leadDays, urgent, nagMinutes } = reminder;
  const { cancelledEndDate, noticeDays, noticeMonths, contractType, holderName, cost, ...fields } = reminder.contract;
  return {
    title,
    notes,
    listId,
    categoryId,
    notifyTime,
    leadDays,
    urgent,
    nagMinutes,
    ...fields,
    contractType: contractType ?? null,
    holderName: holderName ?? '',
    notice: { noticeDays, noticeMonths },
    cost: Number(cost) === 0 ? '' : cost,
  };
}

/** Returns `null` until all terms are entered and valid. */
export function getDraftTerms(draft: ContractDraft): ContractTerms | null {
  return contractTermsSchema.safeParse({ ...draft, ...draft.notice }).data ?? null;
}

/** Returns the reminder fields of `draft`. The schedule only sets `nextDue` and the scale of the progress ring. */
export function getReminderDraft(draft: ContractDraft, today: LocalDate): ReminderDraft {
  const terms = getDraftTerms(draft);
  const anchorDate = (terms && findNextDeadline(terms, today)?.cancellationDay) ?? today;
  return { ...draft, schedule: { scheduleType: 'yearly', interval: 1, anchorMode: 'fixed', anchorDate } };
}

/** Returns at most one error per field; an empty object means that `draft` is valid. */
export function validateContractDraft(draft: ContractDraft, today: LocalDate): ContractDraftErrors {
  const reminderIssues = Object.entries(validateDraft(getReminderDraft(draft, today)));
  const contractIssues = contractDraftSchema.safeParse(draft).error?.issues ?? [];
  const issues = [...reminderIssues, ...contractIssues.map(({ path, message }) => [path[0], message])];
  const errors: ContractDraftErrors = {};
  for (const [field, message] of issues) {
    errors[field as keyof ContractDraft] ??= NAMED_ERRORS.find((name) => name === message) ?? 'invalidValue';
  }
  if (draft.cost.trim() !== '' && !draft.costPeriod) errors.costPeriod = 'costPeriodMissing';
  return errors;
}

/** Converts a valid `draft`. */
export function buildContractFields(draft: ContractDraft): ContractFields {
  const cost = parseAmount(draft.cost);
  return z.omit(contractSchema, { cancelledEndDate: true }).parse({
    ...contractDraftSchema.parse(draft),
    ...draft.notice,
    ...(draft.contractType && { contractType: draft.contractType }),
    cost: cost.status === 'valid' ? cost.amount : '0',
    costPeriod: draft.costPeriod ?? 'month',
  });
}
