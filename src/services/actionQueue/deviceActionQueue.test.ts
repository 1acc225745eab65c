import { createDeviceActionQueue } from './deviceActionQueue';

const mockEntries = new Map<string, string>();

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    readQueueEntries: async () => Object.fromEntries(mockEntries),
    writeQueueEntry: async (id: string, json: string) => mockEntries.set(id, json),
    removeQueueEntry: async (id: string) => mockEntries.delete(id),
  }),
}));

const ACTION = {
  id: 'n1_1799654400000_done',
  type: 'done',
  reminderId: 'r1',
  occurrenceDate: '2027-01-11',
  shownAt: 1_799_654_400_000,
  tappedAt: 1_799_654_700_000,
  tappedOn: '2027-01-11',
} as const;

beforeEach(() => mockEntries.clear());

test('an appended action is listed until it is removed', async () => {
  const queue = createDeviceActionQueue();
  await queue.appendAction(ACTION);
  expect(await queue.listActions()).toEqual([ACTION]);

  await queue.removeAction(ACTION.id);

  expect(await queue.listActions()).toEqual([]);
});

test.each([
  ['is not JSON', '{"id":'],
  ['has an impossible date', JSON.stringify({ ...ACTION, id: 'bad', tappedOn: '2027-02-30' })],
  ['names another file', JSON.stringify({ ...ACTION, id: 'other' })],
])('an entry that %s is deleted and does not hide the others', async (_description, json) => {
  mockEntries.set('bad', json).set(ACTION.id, JSON.stringify(ACTION));

  expect(await createDeviceActionQueue().listActions()).toEqual([ACTION]);
  expect(mockEntries.has('bad')).toBe(false);
});
