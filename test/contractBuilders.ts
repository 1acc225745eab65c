import { buildReminder, TODAY } from './builders';
import type { TestApp } from './testApp';
import { createContract } from '../src/commands/contracts/saveContract';
import type { Contract } from '../src/domain/contract';
import { createEmptyContractDraft, type ContractDraft } from '../src/domain/contract/contractDraft';
import type { ContractReminder } from '../src/domain/contract/contractStatus';
import type { Reminder } from '../src/domain/reminder';

/** Seen from `TODAY`, the last cancellation day is 30 September 2027 and the term ends on 31 December 2027. */
export function buildContract(fields: Partial<Contract> = {}): Contract {
  return {
    startDate: '2026-01-01',
    minTermMonths: 24,
    renewalMonths: 12,
    noticeDays: 0,
    noticeMonths: 3,
    provider: 'Example Telecom',
    providerEmail: 'service@example.com',
    customerNumber: 'K-883120',
    cost: '39.99',
    costPeriod: 'month',
    currency: 'EUR',
    cancelledEndDate: null,
    ...fields,
  };
}

export function buildContractReminder(contract?: Partial<Contract>, fields?: Partial<Reminder>): ContractReminder {
  return { ...buildReminder({ kind: 'contract', leadDays: 14, ...fields }), contract: buildContract(contract) };
}

/** Has the terms of `buildContract`. */
export function buildContractDraft(fields: Partial<ContractDraft> = {}): ContractDraft {
  const { noticeDays, noticeMonths, cancelledEndDate, ...contract } = buildContract();
  const notice = { noticeDays, noticeMonths };
  return { ...createEmptyContractDraft(TODAY, 'EUR'), ...contract, title: 'Internet', notice, ...fields };
}

/** Creates a contract through the real command and returns its identifier. */
export async function addContract(app: TestApp, fields?: Partial<ContractDraft>): Promise<string> {
  return (await createContract(app.context, buildContractDraft(fields))).result;
}
