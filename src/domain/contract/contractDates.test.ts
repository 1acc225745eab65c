import fc from 'fast-check';

import type { ContractTerms } from './contract';
import { computeContractDates, findNextDeadline } from './contractDates';
import { TODAY } from '../../../test/builders';
import { buildContract } from '../../../test/contractBuilders';
import { addDays, addMonths } from '../localDate';

function computeDates(fields: Partial<ContractTerms>, today = TODAY) {
  return computeContractDates({ terms: buildContract(fields), today });
}

test('the term ends on the day before its anniversary', () => {
  expect(computeDates({ startDate: '2026-03-15', minTermMonths: 12 }).termEnd).toBe('2027-03-14');
});

test('the term is current through its last day', () => {
  expect(computeDates({}, '2027-12-31').termEnd).toBe('2027-12-31');
});

test('the renewed term is current from its first day', () => {
  expect(computeDates({}, '2028-01-01').termEnd).toBe('2028-12-31');
});

test('renewals count from the start date, so a short month does not shift later terms', () => {
  const terms = { startDate: '2026-12-31', minTermMonths: 1, renewalMonths: 1 };

  expect(computeDates(terms, '2027-03-05').termEnd).toBe('2027-03-30');
});

test.each([
  { noticeMonths: 3, noticeDays: 0, expected: '2027-09-30' },
  { noticeMonths: 0, noticeDays: 90, expected: '2027-10-02' },
  { noticeMonths: 1, noticeDays: 14, expected: '2027-11-16' },
  { noticeMonths: 0, noticeDays: 0, expected: '2027-12-31' },
])('$noticeMonths months and $noticeDays days before 31 December is $expected', ({ expected, ...notice }) => {
  expect(computeDates(notice).lastCancellationDay).toBe(expected);
});

test('a passed deadline is followed by the deadline of the next term', () => {
  expect(computeDates({}, '2027-10-01')).toEqual({
    termEnd: '2027-12-31',
    lastCancellationDay: '2027-09-30',
    nextCancellationDay: '2028-09-30',
  });
});

test('a notice period longer than the renewal skips several terms', () => {
  const terms = buildContract({ minTermMonths: 1, renewalMonths: 1 });

  expect(findNextDeadline(terms, TODAY)).toEqual({ cancellationDay: '2027-01-31', termEnd: '2027-04-30' });
});

test('a contract without renewal keeps its end and has no further deadline', () => {
  expect(computeDates({ renewalMonths: 0 }, '2030-01-01')).toMatchObject({
    termEnd: '2027-12-31',
    nextCancellationDay: null,
  });
});

describe('for any renewing contract', () => {
  const date = fc.integer({ min: 0, max: 9000 }).map((dayCount) => addDays('2010-01-01', dayCount));
  const renewingTerms = fc.record({
    startDate: date,
    minTermMonths: fc.integer({ min: 1, max: 60 }),
    renewalMonths: fc.integer({ min: 1, max: 24 }),
    noticeDays: fc.integer({ min: 0, max: 200 }),
    noticeMonths: fc.integer({ min: 0, max: 12 }),
  });
  const options = { seed: 20270111, numRuns: 500 };

  /** Applies the rule to each term in turn. */
  function searchDeadline(terms: ContractTerms, today: string): string {
    for (let monthCount = terms.minTermMonths; ; monthCount += terms.renewalMonths) {
      const deadline = addDays(
        addMonths(addMonths(terms.startDate, monthCount), -terms.noticeMonths),
        -terms.noticeDays - 1,
      );
      if (deadline >= today) return deadline;
    }
  }

  test('the next deadline is never in the past', () => {
    fc.assert(
      fc.property(
        renewingTerms,
        date,
        (terms, today) => computeContractDates({ terms, today }).nextCancellationDay >= today,
      ),
      options,
    );
  });

  test('no earlier deadline is skipped', () => {
    fc.assert(
      fc.property(renewingTerms, date, (terms, today) => {
        expect(computeContractDates({ terms, today }).nextCancellationDay).toBe(searchDeadline(terms, today));
      }),
      options,
    );
  });
});
