import { addDays, addMonths, countMonthsBetween, type LocalDate } from '../localDate';
import type { ContractTerms } from './contract';

export interface ContractDates {
  /** The last day of the current term, inclusive. */
  termEnd: LocalDate;
  lastCancellationDay: LocalDate;
  /** The first deadline on or after `today`, or `null` when the contract has no further one. */
  nextCancellationDay: LocalDate | null;
}

/** A cancellation that arrives by `cancellationDay` ends the contract on `termEnd`. */
export interface Deadline {
  cancellationDay: LocalDate;
  termEnd: LocalDate;
}

function getTermEnd(terms: ContractTerms, renewalCount: number): LocalDate {
  return addDays(addMonths(terms.startDate, terms.minTermMonths + renewalCount * terms.renewalMonths), -1);
}

function getCancellationDay(terms: ContractTerms, renewalCount: number): LocalDate {
  const renewalDate = addDays(getTermEnd(terms, renewalCount), 1);
  return addDays(addMonths(renewalDate, -terms.noticeMonths), -terms.noticeDays - 1);
}

function countRenewals(terms: ContractTerms, today: LocalDate): number {
  if (terms.renewalMonths === 0) return 0;
  const monthsAfterMinimumTerm = countMonthsBetween(terms.startDate, today) - terms.minTermMonths;
  const renewalCount = Math.max(0, Math.floor(monthsAfterMinimumTerm / terms.renewalMonths));
  return getTermEnd(terms, renewalCount) < today ? renewalCount + 1 : renewalCount;
}

/** Returns the first deadline on or after `date`, or `null` when the contract has no further one. */
export function findNextDeadline(terms: ContractTerms, date: LocalDate): Deadline | null {
  let renewalCount = countRenewals(terms, date);
  while (getCancellationDay(terms, renewalCount) < date) {
    if (terms.renewalMonths === 0) return null;
    renewalCount += 1;
  }
  return { cancellationDay: getCancellationDay(terms, renewalCount), termEnd: getTermEnd(terms, renewalCount) };
}

export function computeContractDates({ terms, today }: { terms: ContractTerms; today: LocalDate }): ContractDates {
  const renewalCount = countRenewals(terms, today);
  return {
    termEnd: getTermEnd(terms, renewalCount),
    lastCancellationDay: getCancellationDay(terms, renewalCount),
    nextCancellationDay: findNextDeadline(terms, today)?.cancellationDay ?? null,
  };
}
