import { computeTotals, listContractEntries } from './contractOverview';
import { buildTimeline, getContractStatus, listEndDateOptions } from './contractStatus';
import { buildReminder, TODAY } from '../../../test/builders';
import { buildContract, buildContractReminder } from '../../../test/contractBuilders';
import type { Reminder } from '../reminder';

function listTotals(reminders: Reminder[], today = TODAY) {
  return computeTotals(listContractEntries(reminders, today)).map(
    ({ currency, annualCost }) => `${annualCost} ${currency}`,
  );
}

describe('totals', () => {
  test('each currency has its own total', () => {
    const reminders = [
      buildContractReminder({ cost: '10', costPeriod: 'year', currency: 'CHF' }),
      buildContractReminder({ cost: '39.99' }),
      buildContractReminder({ cost: '0.10', costPeriod: 'quarter' }),
    ];

    expect(listTotals(reminders)).toEqual(['480.28 EUR', '10 CHF']);
  });

  test('a cancelled contract counts on its last day', () => {
    expect(listTotals([buildContractReminder({ cancelledEndDate: TODAY })])).toEqual(['479.88 EUR']);
  });

  test('a cancelled contract leaves the totals after its end', () => {
    expect(listTotals([buildContractReminder({ cancelledEndDate: '2027-01-10' })])).toEqual([]);
  });

  test('a contract without renewal leaves the totals after its term', () => {
    expect(listTotals([buildContractReminder({ renewalMonths: 0 })], '2028-01-01')).toEqual([]);
  });

  test.each([
    ['paused', 1],
    ['archived', 0],
    ['trashed', 0],
  ] as const)('a %s contract gives %i totals', (state, totalCount) => {
    expect(listTotals([buildContractReminder({}, { state })])).toHaveLength(totalCount);
  });
});

describe('list', () => {
  test('contracts are ordered by deadline and tasks are left out', () => {
    const later = buildContractReminder({ noticeMonths: 1 });
    const earlier = buildContractReminder({ noticeMonths: 6 });

    const entries = listContractEntries([later, buildReminder(), earlier], TODAY);

    expect(entries.map(({ reminder }) => reminder)).toEqual([earlier, later]);
  });

  test.each([
    ['2027-08-30', 'running'],
    ['2027-08-31', 'soon'],
    ['2027-09-30', 'soon'],
    ['2027-10-01', 'running'],
  ])('on %s a deadline of 30 September is listed as %s', (today, group) => {
    expect(listContractEntries([buildContractReminder()], today)).toMatchObject([{ group }]);
  });
});

describe('status', () => {
  test('a passed deadline is reported beside the next one', () => {
    expect(getContractStatus(buildContractReminder(), '2027-10-01')).toEqual({
      phase: 'running',
      deadline: { cancellationDay: '2028-09-30', termEnd: '2028-12-31' },
      closedDeadline: { cancellationDay: '2027-09-30', termEnd: '2027-12-31', reason: 'passed' },
    });
  });

  test('an acknowledged deadline is reported as kept', () => {
    const reminder = buildContractReminder({}, { nextDue: '2027-10-01' });

    expect(getContractStatus(reminder, TODAY)).toMatchObject({
      closedDeadline: { cancellationDay: '2027-09-30', reason: 'kept' },
    });
  });

  test('a contract without renewal expires after its deadline', () => {
    const reminder = buildContractReminder({ renewalMonths: 0 });

    expect(getContractStatus(reminder, '2027-10-01')).toEqual({ phase: 'expiring', endDate: '2027-12-31' });
  });

  test('after the deadline, a cancellation can end the current term or the next', () => {
    expect(listEndDateOptions(buildContract(), '2027-10-01')).toEqual(['2027-12-31', '2028-12-31']);
  });

  test.each([
    ['2025-06-01', ['today', 'start', 'deadline', 'termEnd']],
    ['2027-09-30', ['start', 'today', 'deadline', 'termEnd']],
    ['2027-10-01', ['start', 'passed', 'today', 'renewal', 'deadline', 'termEnd']],
  ])('the timeline on %s is chronological', (today, kinds) => {
    const reminder = buildContractReminder({}, { nextDue: '2025-01-01' });

    expect(buildTimeline(reminder, today).map(({ kind }) => kind)).toEqual(kinds);
  });
});
