import { countDaysBetween, getLaterDate, type LocalDate } from '../localDate';
import type { Reminder } from '../reminder';
import type { Contract } from './contract';
import { computeContractDates, findNextDeadline, type Deadline } from './contractDates';

export type ContractReminder = Reminder & { contract: Contract };

export interface RunningStatus {
  phase: 'running';
  /** The deadline that reminders use. */
  deadline: Deadline;
  /** The current term's deadline, when it has passed or the user chose to keep the contract. */
  closedDeadline: (Deadline & { reason: 'passed' | 'kept' }) | null;
}

export interface FinalStatus {
  /** `expiring` is a contract without renewal that has no deadline left. */
  phase: 'cancelled' | 'expiring' | 'ended';
  endDate: LocalDate;
}

export type ContractStatus = RunningStatus | FinalStatus;

export interface Milestone {
  kind: 'start' | 'today' | 'passed' | 'kept' | 'deadline' | 'renewal' | 'termEnd' | 'end';
  date: LocalDate;
}

const SOON_DAYS = 30;

export function isContractReminder(reminder: Reminder): reminder is ContractReminder {
  return reminder.contract !== null;
}

export function getContractStatus({ contract, nextDue }: ContractReminder, today: LocalDate): ContractStatus {
  const { termEnd, lastCancellationDay } = computeContractDates({ terms: contract, today });
  const deadline = contract.cancelledEndDate ? null : findNextDeadline(contract, getLaterDate(nextDue, today));
  if (!deadline) {
    const endDate = contract.cancelledEndDate ?? termEnd;
    if (endDate < today) return { phase: 'ended', endDate };
    return { phase: contract.cancelledEndDate ? 'cancelled' : 'expiring', endDate };
  }
  if (deadline.termEnd === termEnd) return { phase: 'running', deadline, closedDeadline: null };

  const earliestDeadline = findNextDeadline(contract, today);
  const closedDeadline =
    earliestDeadline && earliestDeadline.termEnd < deadline.termEnd
      ? { ...earliestDeadline, reason: 'kept' as const }
      : { cancellationDay: lastCancellationDay, termEnd, reason: 'passed' as const };
  return { phase: 'running', deadline, closedDeadline };
}

export function isDeadlineSoon({ leadDays }: Reminder, { deadline }: RunningStatus, today: LocalDate): boolean {
  return countDaysBetween(today, deadline.cancellationDay) <= Math.max(SOON_DAYS, leadDays);
}

/** Returns the day on which the contract ends if it is cancelled today, even after the user chose to keep it. */
export function getEarliestEndDate(contract: Contract, today: LocalDate): LocalDate {
  return (findNextDeadline(contract, today) ?? computeContractDates({ terms: contract, today })).termEnd;
}

/** Lists the likely end dates of a cancellation. It may have been sent before a deadline that has passed since. */
export function listEndDateOptions(contract: Contract, today: LocalDate): LocalDate[] {
  const { termEnd } = computeContractDates({ terms: contract, today });
  return [...new Set([termEnd, getEarliestEndDate(contract, today)])];
}

function listStatusMilestones(contract: Contract, status: ContractStatus): Milestone[] {
  if (status.phase !== 'running') return [{ kind: 'end', date: status.endDate }];
  const { deadline, closedDeadline } = status;
  const milestones: Milestone[] = [
    { kind: 'deadline', date: deadline.cancellationDay },
    { kind: contract.renewalMonths === 0 ? 'end' : 'termEnd', date: deadline.termEnd },
  ];
  if (!closedDeadline) return milestones;
  return [
    { kind: closedDeadline.reason, date: closedDeadline.cancellationDay },
    { kind: 'renewal', date: closedDeadline.termEnd },
    ...milestones,
  ];
}

/** Lists the start, today, the deadlines and the term ends in chronological order. */
export function buildTimeline(reminder: ContractReminder, today: LocalDate): Milestone[] {
  const { contract } = reminder;
  const milestones: Milestone[] = [
    { kind: 'start', date: contract.startDate },
    { kind: 'today', date: today },
    ...listStatusMilestones(contract, getContractStatus(reminder, today)),
  ];
  return milestones.sort((first, second) => countDaysBetween(second.date, first.date));
}
