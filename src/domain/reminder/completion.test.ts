import { computeUsualIntervalDays } from './completion';

function buildHistory(dates: string[], kind = 'done') {
  return dates.map((doneOn) => ({ kind, doneOn, recordedAt: 0 }));
}

test('the usual interval is the median gap, so one long break does not distort it', () => {
  expect(computeUsualIntervalDays(buildHistory(['2026-01-01', '2026-06-01', '2026-06-11', '2026-06-21']))).toBe(10);
});

test('skips do not count towards the usual interval', () => {
  const history = [...buildHistory(['2026-06-01', '2026-06-21']), ...buildHistory(['2026-06-11'], 'skipped')];

  expect(computeUsualIntervalDays(history)).toBeNull();
});
