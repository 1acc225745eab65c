import { BigNumber } from 'bignumber.js';

import type { LocalDate } from '../localDate';
import type { Reminder } from '../reminder';
import {
  getContractStatus,
  isContractReminder,
  isDeadlineSoon,
  type ContractReminder,
  type ContractStatus,
} from './contractStatus';
import { computeAnnualCost } from './money';

export const CONTRACT_GROUPS = ['soon', 'running', 'ending', 'ended'] as const;
export type ContractGroup = (typeof CONTRACT_GROUPS)[number];

export interface ContractEntry {
  reminder: ContractReminder;
  status: ContractStatus;
  group: ContractGroup;
  annualCost: BigNumber;
}

export interface CurrencyTotal {
  currency: string;
  annualCost: BigNumber;
  /** The contracts in the total, most expensive first. */
  entries: ContractEntry[];
}

function getGroup(reminder: Reminder, status: ContractStatus, today: LocalDate): ContractGroup {
  if (status.phase === 'running') return isDeadlineSoon(reminder, status, today) ? 'soon' : 'running';
  return status.phase === 'ended' ? 'ended' : 'ending';
}

function getSortDate({ status }: ContractEntry): LocalDate {
  return status.phase === 'running' ? status.deadline.cancellationDay : status.endDate;
}

function compareEntries(first: ContractEntry, second: ContractEntry): number {
  if (getSortDate(first) === getSortDate(second)) return first.reminder.createdAt - second.reminder.createdAt;
  return getSortDate(first) < getSortDate(second) ? -1 : 1;
}

/** Lists the contracts by deadline. A paused contract is included, because it still costs money. */
export function listContractEntries(reminders: Iterable<Reminder>, today: LocalDate): ContractEntry[] {
  return [...reminders]
    .filter(isContractReminder)
    .filter(({ state }) => state === 'active' || state === 'paused')
    .map((reminder) => {
      const status = getContractStatus(reminder, today);
      const annualCost = computeAnnualCost(reminder.contract);
      return { reminder, status, group: getGroup(reminder, status, today), annualCost };
    })
    .sort(compareEntries);
}

/** Sums the contracts that have not ended, per currency. The currency with the most contracts comes first. */
export function computeTotals(entries: readonly ContractEntry[]): CurrencyTotal[] {
  const billedEntries = entries
    .filter(({ group, annualCost }) => group !== 'ended' && !annualCost.isZero())
    .sort((first, second) => second.annualCost.comparedTo(first.annualCost) ?? 0);
  const totals = new Map<string, CurrencyTotal>();
  for (const entry of billedEntries) {
    const { currency } = entry.reminder.contract;
    const total = totals.get(currency) ?? { currency, annualCost: new BigNumber(0), entries: [] };
    total.annualCost = total.annualCost.plus(entry.annualCost);
    total.entries.push(entry);
    totals.set(currency, total);
  }
  return [...totals.values()].sort((first, second) => second.entries.length - first.entries.length);
}
