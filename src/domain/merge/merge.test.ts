import fc from 'fast-check';

import { compareVersions, encodeVersion, parseChange, type Change } from './change';
import { mergeChanges } from './mergeChanges';
import { mergeHistory } from './mergeHistory';
import { buildReminder } from '../../../test/builders';
import { applyCompletion, type Completion, type Reminder } from '../reminder';

const MONTHLY = buildReminder({ schedule: { anchorMode: 'fixed', anchorDate: '2027-03-01' } });

function buildCompletion(dueOn: string, recordedAt: number, fields: Partial<Completion> = {}): Completion {
  const version = { id: `entry-${recordedAt}`, updatedAt: recordedAt, deviceId: 'a' };
  return {
    ...version,
    reminderId: MONTHLY.id,
    kind: 'done',
    doneOn: dueOn,
    dueOn,
    recordedAt,
    actorName: null,
    ...fields,
  };
}

function buildChange(tableName: string, record: Reminder | Completion): Change {
  return { tableName, id: record.id, generation: 1, updatedAt: record.updatedAt, deviceId: record.deviceId, record };
}

/** Merges `incoming` into a device that holds `reminder` after the completions in `storedHistory`. */
function mergeIntoStored(reminder: Reminder, storedHistory: Completion[], incoming: Completion[]): Reminder {
  const stored = storedHistory.reduce((result, entry) => applyCompletion(result, entry, entry.doneOn), reminder);
  const incomingEntries = new Map(incoming.map((entry) => [entry.id, entry]));
  return mergeHistory({ reminder: stored, isStoredWinner: true, storedHistory, incomingEntries });
}

describe('versions', () => {
  const version = { generation: 1, updatedAt: 5, deviceId: 'b' };

  test.each([
    ['the later updatedAt', { updatedAt: 6, deviceId: 'a' }],
    ['the greater deviceId in a tie', { deviceId: 'c' }],
    ['a deletion over a later edit', { generation: 2, updatedAt: 1 }],
  ])('the winner is %s', (_description, fields) => {
    expect(compareVersions({ ...version, ...fields }, version)).toBeGreaterThan(0);
  });

  test('the encoded form sorts in the same order', () => {
    const versionArbitrary = fc.record({
      generation: fc.integer({ min: 1, max: 11 }),
      updatedAt: fc.constantFrom(0, 9, 10, 1_799_650_800_000),
      deviceId: fc.stringMatching(/^[\w-]{0,3}$/),
    });
    const property = fc.property(versionArbitrary, versionArbitrary, (first, second) => {
      expect(encodeVersion(first) > encodeVersion(second)).toBe(compareVersions(first, second) > 0);
    });

    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['an unknown table', { tableName: 'syncChannels' }],
  ['the record of another identifier', { id: 'other' }],
  ['a birthday without a person', { record: { ...MONTHLY, kind: 'birthday' } }],
  ['a version that cannot be incremented', { updatedAt: Number.MAX_SAFE_INTEGER }],
])('a change with %s is invalid', (_description, fields) => {
  expect(() => parseChange({ ...buildChange('reminders', MONTHLY), ...fields })).toThrow();
});

describe('an unseen completion', () => {
  test('advances the winner', () => {
    expect(mergeIntoStored(MONTHLY, [], [buildCompletion('2027-03-01', 10)]).nextDue).toBe('2027-04-01');
  });

  test('of a settled occurrence advances nothing', () => {
    const fromCompletion = { ...MONTHLY, schedule: { ...MONTHLY.schedule, anchorMode: 'completion' } };
    const later = buildCompletion('2027-03-01', 20, { doneOn: '2027-03-05' });

    const merged = mergeIntoStored(fromCompletion, [buildCompletion('2027-03-01', 10)], [later]);

    expect(merged).toMatchObject({ nextDue: '2027-04-01', lastDoneOn: '2027-03-05' });
  });

  test('counts although its clock was behind', () => {
    const incoming = [buildCompletion('2027-03-01', 10), buildCompletion('2027-04-01', 20)];

    expect(mergeIntoStored(MONTHLY, [buildCompletion('2027-03-01', 30)], incoming).nextDue).toBe('2027-05-01');
  });

  test('does not pull back a reminder that was moved beyond the next occurrence', () => {
    const merged = mergeIntoStored({ ...MONTHLY, nextDue: '2027-06-01' }, [], [buildCompletion('2027-03-01', 10)]);

    expect(merged.nextDue).toBe('2027-06-01');
  });

  test('leaves a trashed one-off in the Trash', () => {
    const trashed = buildReminder({ state: 'trashed', schedule: { scheduleType: 'once', anchorDate: '2027-03-01' } });

    expect(mergeIntoStored(trashed, [], [buildCompletion('2027-03-01', 10)]).state).toBe('trashed');
  });

  test('gives a version that beats only its base', () => {
    const { derivedChanges } = mergeChanges({
      winners: [buildChange('reminders', MONTHLY)],
      storedReminders: new Map(),
      storedHistory: [buildCompletion('2027-03-01', 10)],
      deviceId: 'merger',
    });

    expect(derivedChanges).toMatchObject([{ updatedAt: MONTHLY.updatedAt + 1, deviceId: 'merger' }]);
  });
});

test('a winner that includes the completion needs no derived change', () => {
  const entry = buildCompletion('2027-03-01', 10);
  const winners = [
    buildChange('completions', entry),
    buildChange('reminders', applyCompletion(MONTHLY, entry, entry.doneOn)),
  ];

  const { derivedChanges } = mergeChanges({ winners, storedReminders: new Map(), storedHistory: [], deviceId: 'b' });

  expect(derivedChanges).toEqual([]);
});
