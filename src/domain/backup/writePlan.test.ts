import type { RecordSet, Snapshot } from './snapshot';
import { planImport, planRestore, type TableRecord } from './writePlan';
import { buildReminder, TODAY } from '../../../test/builders';
import { BUILT_IN_CATEGORIES } from '../category';
import { DEFAULT_LIST, type List } from '../list';
import type { Completion } from '../reminder';

const SHARED_LIST: List = { ...DEFAULT_LIST, id: 'flat', name: 'Flat', shareId: 'share', ownerIsMe: false };
const BINS = buildReminder({ id: 'bins', title: 'Bins', listId: 'flat' });
const FILTER = buildReminder({ id: 'filter' });
const BINS_DONE: Completion = {
  id: 'bins-done',
  updatedAt: 1,
  deviceId: 'partner',
  reminderId: 'bins',
  kind: 'done',
  doneOn: TODAY,
  dueOn: TODAY,
  recordedAt: 1,
  actorName: 'Mara',
};

function buildRecords(tables: Partial<RecordSet> = {}): RecordSet {
  return { lists: [], categories: [], reminders: [], completions: [], attachments: [], templates: [], ...tables };
}

function buildSnapshot(tables: Partial<RecordSet> = {}): Snapshot {
  return { version: 1, deviceId: 'phone', records: buildRecords(tables) };
}

const listIds = (tableRecords: TableRecord[]) => tableRecords.map(({ record }) => record.id);

describe('planRestore', () => {
  test('does not write a record that differs only in its version', () => {
    const current = buildRecords({ reminders: [{ ...FILTER, updatedAt: 9, deviceId: 'tablet' }] });

    expect(planRestore(current, buildSnapshot({ reminders: [FILTER] })).writes).toEqual([]);
  });

  test('leaves a shared list, its reminders and their history as they are', () => {
    const current = buildRecords({
      lists: [{ ...SHARED_LIST, name: 'Renamed' }],
      reminders: [{ ...BINS, title: 'Paper bin' }, buildReminder({ listId: 'flat' })],
      completions: [BINS_DONE],
    });
    const snapshot = buildSnapshot({ lists: [SHARED_LIST], reminders: [BINS, buildReminder({ listId: 'flat' })] });

    expect(planRestore(current, snapshot)).toMatchObject({ writes: [], deletions: [] });
  });

  test('does not take a reminder out of the shared list that it has since moved to', () => {
    const current = buildRecords({ lists: [SHARED_LIST], reminders: [{ ...FILTER, listId: 'flat' }] });

    expect(planRestore(current, buildSnapshot({ reminders: [FILTER] }))).toMatchObject({ writes: [], deletions: [] });
  });

  test('keeps a reminder that has since left a shared list, with the list that it is in', () => {
    const newList = { ...DEFAULT_LIST, id: 'work' };
    const current = buildRecords({ lists: [SHARED_LIST, newList], reminders: [{ ...BINS, listId: 'work' }] });

    expect(planRestore(current, buildSnapshot({ lists: [SHARED_LIST], reminders: [BINS] })).deletions).toEqual([]);
  });

  test('keeps a newer category that a shared reminder uses', () => {
    const current = buildRecords({
      lists: [SHARED_LIST],
      categories: [{ ...BUILT_IN_CATEGORIES[0], id: 'waste' }],
      reminders: [{ ...BINS, categoryId: 'waste' }],
    });

    expect(planRestore(current, buildSnapshot()).deletions).toEqual([]);
  });

  test('brings a shared list that is gone back as a private copy with new identifiers', () => {
    const snapshot = buildSnapshot({ lists: [SHARED_LIST], reminders: [BINS], completions: [BINS_DONE] });

    const [list, reminder, completion] = planRestore(buildRecords(), snapshot).writes.map(({ record }) => record);

    expect(list).toMatchObject({ name: 'Flat', shareId: null, ownerIsMe: true });
    expect(reminder).toMatchObject({ title: 'Bins', listId: list.id });
    expect(completion).toMatchObject({ actorName: 'Mara', reminderId: reminder.id });
    expect([list.id, reminder.id, completion.id].filter((id) => ['flat', 'bins', 'bins-done'].includes(id))).toEqual(
      [],
    );
  });

  test('does not share a list again that has become private', () => {
    const current = buildRecords({ lists: [{ ...SHARED_LIST, name: 'Mine', shareId: null, ownerIsMe: true }] });

    const { writes } = planRestore(current, buildSnapshot({ lists: [SHARED_LIST] }));

    expect(writes).toMatchObject([{ record: { id: 'flat', name: 'Flat', shareId: null } }]);
  });
});

describe('planImport', () => {
  test.each([
    ['older', 4, []],
    ['equal', 5, []],
    ['newer', 6, ['filter']],
  ])('for a record whose imported version is %s', (_relation, updatedAt, expectedIds) => {
    const current = buildRecords({ reminders: [{ ...FILTER, updatedAt: 5 }] });

    const { writes } = planImport(current, buildSnapshot({ reminders: [{ ...FILTER, updatedAt }] }));

    expect(listIds(writes)).toEqual(expectedIds);
  });

  test('gives a shared list the same private copy each time', () => {
    const snapshot = buildSnapshot({ lists: [SHARED_LIST], reminders: [BINS] });

    expect(planImport(buildRecords(), snapshot).writes).toEqual(planImport(buildRecords(), snapshot).writes);
  });

  test('gives two members different copies, so that one can share theirs with the other', () => {
    const snapshot = buildSnapshot({ lists: [SHARED_LIST] });

    const partnerPlan = planImport(buildRecords(), { ...snapshot, deviceId: 'partner' });

    expect(listIds(partnerPlan.writes)).not.toEqual(listIds(planImport(buildRecords(), snapshot).writes));
  });

  test('deletes a built-in category that the snapshot lacks, unless it is edited or in use', () => {
    const [unused, used, edited] = BUILT_IN_CATEGORIES;
    const current = buildRecords({
      categories: [unused, used, { ...edited, updatedAt: 1 }],
      reminders: [{ ...FILTER, categoryId: used.id }],
    });

    expect(listIds(planImport(current, buildSnapshot()).deletions)).toEqual([unused.id]);
  });
});
