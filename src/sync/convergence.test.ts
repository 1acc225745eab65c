import fc from 'fast-check';

import { loadChannels } from './channels';
import { stageChannel, syncChannel } from './engine';
import { createFakeShareApi } from '../../dev/fakes/fakeShareApi';
import { buildDraft } from '../../test/builders';
import { createFakeCloudStore } from '../../test/fakes/fakeCloudStore';
import { inviteMember, SHARED_LIST_ID, shareNewList, startDevice, syncDevices } from '../../test/syncHelpers';
import type { TestApp, TestServices } from '../../test/testApp';
import type { AppContext } from '../commands/appContext';
import { changeReminder, snoozeReminder } from '../commands/reminders/changeReminder';
import { completeReminder, skipReminder } from '../commands/reminders/completeReminder';
import { createReminder } from '../commands/reminders/saveReminder';
import { runTransaction, type Commit } from '../commands/transaction';
import { deleteReminderRecords } from '../commands/trash/deleteReminders';
import { undoChanges } from '../commands/undoChanges';
import { recordRepositories } from '../db/repositories';
import { TransportError } from '../domain/sharing/transportError';
import { openContext } from '../runtime/openContext';

/** An app without subscribers, so that the seed alone decides when it syncs. */
type Device = AppContext & { services: TestServices };

const SEEDS = Array.from({ length: Number(process.env.CONVERGENCE_SEEDS ?? 2) }, (_, index) => index + 1);
const STEP_COUNT = 120;
const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 30 * HOUR_MS, -5 * HOUR_MS];
const ACTION_WEIGHTS = {
  add: 2,
  rename: 4,
  complete: 6,
  skip: 1,
  undo: 2,
  snooze: 2,
  delete: 1,
  toggleNetwork: 2,
  sync: 10,
};
const ACTIONS = Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action));

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  deviceIndex: fc.nat(2),
  choice: fc.nat(1000),
  losesResponses: fc.boolean(),
});

interface Simulation {
  devices: Device[];
  /** Uploads reach the remote copy, but their responses do not come back. */
  losesResponses: boolean;
  /** The reminder of each completion that nobody undid. */
  expectedCompletions: Map<string, string>;
  createdReminderIds: Set<string>;
  deletedReminderIds: Set<string>;
  lastCompletions: Map<Device, Commit<unknown>>;
}

async function reopenWithoutSubscribers(app: TestApp): Promise<Device> {
  await app.stop();
  const device = (await openContext(app.services, app.context.store.getState().settings)) as Device;
  await loadChannels(device);
  return device;
}

async function runOnChannels(device: Device, operation: typeof syncChannel) {
  for (const channelId of device.store.getState().sync.channels.keys()) await operation(device, channelId);
}

function advanceClock({ services }: Device, durationMs: number) {
  services.clock.setNow(services.clock.getNow() + durationMs);
}

async function startSimulation(topology: string): Promise<Simulation> {
  const simulation: Simulation = {
    devices: [],
    losesResponses: false,
    expectedCompletions: new Map(),
    createdReminderIds: new Set(),
    deletedReminderIds: new Set(),
    lastCompletions: new Map(),
  };
  const withLostResponses =
    (upload) =>
    async (...parameters) => {
      await upload(...parameters);
      if (simulation.losesResponses) throw new TransportError('unreachable');
    };
  const [shareApi, cloudStore] = [createFakeShareApi(), createFakeCloudStore()];
  shareApi.postChanges = withLostResponses(shareApi.postChanges);
  cloudStore.saveChanges = withLostResponses(cloudStore.saveChanges);

  // The first device owns the list. Each other one follows it through iCloud or through an invitation.
  const usesCloud = { iCloud: [true, true, true], sharing: [false, false, false], both: [true, true, false] }[topology];
  const apps: TestApp[] = [];
  for (const [index, cloudSync] of usesCloud.entries()) {
    const settings = { cloudSync, deviceId: `device-${index}` };
    apps.push(await startDevice({ shareApi, cloudStore }, { hasPlus: true, settings }));
  }
  const [owner, ...others] = apps;
  const shareId = await shareNewList(owner);
  for (const [index, device] of others.entries()) if (!usesCloud[index + 1]) await inviteMember(owner, shareId, device);
  await syncDevices(...apps);
  simulation.devices = await Promise.all(apps.map(reopenWithoutSubscribers));
  simulation.devices.forEach((device, index) => advanceClock(device, CLOCK_SKEWS_MS[index]));
  return simulation;
}

function findCompletionId({ changes }: Commit<unknown>): string {
  return changes.find(({ tableName }) => tableName === 'completions').id;
}

async function performAction(simulation: Simulation, device: Device, action: string, choice: number) {
  const { reminders } = device.store.getState();
  const networkState = device.services.network.state;
  const reminderIds = [...simulation.createdReminderIds].filter((id) => reminders.get(id)?.state === 'active');
  const reminderId = reminderIds[choice % reminderIds.length];

  if (action === 'toggleNetwork') return networkState.setState({ isOnline: !networkState.getState().isOnline });
  if (action === 'sync') return runOnChannels(device, syncChannel);
  if (action === 'add' || !reminderId) {
    const schedule = { scheduleType: 'everyNDays', interval: 3, anchorMode: choice % 2 ? 'fixed' : 'completion' };
    const { result } = await createReminder(device, buildDraft({ listId: SHARED_LIST_ID, schedule }));
    return simulation.createdReminderIds.add(result);
  }
  if (action === 'rename')
    return changeReminder(device, reminderId, (reminder) => ({ ...reminder, title: `#${choice}` }));
  if (action === 'snooze') return snoozeReminder(device, reminderId);
  if (action === 'delete') {
    simulation.deletedReminderIds.add(reminderId);
    return runTransaction(device, (transaction) => deleteReminderRecords(transaction, [reminderId]));
  }
  if (action === 'undo') {
    const commit = simulation.lastCompletions.get(device);
    simulation.lastCompletions.delete(device);
    if (commit) simulation.expectedCompletions.delete(findCompletionId(commit));
    return commit && undoChanges(device, commit.changes);
  }
  const commit = await (action === 'skip' ? skipReminder : completeReminder)(device, reminderId);
  simulation.lastCompletions.set(device, commit);
  simulation.expectedCompletions.set(findCompletionId(commit), reminderId);
}

/** Reads the database itself. Versions are local, and the snooze is personal in a shared list. */
function readRecords({ database }: Device, topology: string) {
  const normalizeRecords = (records) =>
    records
      .map(({ updatedAt, deviceId, ...fields }) => (topology === 'iCloud' ? fields : { ...fields, snoozedUntil: null }))
      .sort((first, second) => first.id.localeCompare(second.id));
  return database.runExclusive(async (session) => ({
    reminders: normalizeRecords(await recordRepositories.reminders.listAll(session)),
    completions: normalizeRecords(await recordRepositories.completions.listAll(session)),
  }));
}

/** A completion counts as lost when its reminder has not taken it into account. */
function isApplied({ reminderId, dueOn, recordedAt }, reminders): boolean {
  return dueOn === null || reminders.find(({ id }) => id === reminderId).lastRecordedAt >= recordedAt;
}

describe.each(['iCloud', 'sharing', 'both'])('three devices connected by %s', (topology) => {
  test.each(SEEDS)('end identical, with no completion lost and nothing resurrected (seed %i)', async (seed) => {
    const simulation = await startSimulation(topology);
    const { devices, createdReminderIds, deletedReminderIds, expectedCompletions } = simulation;

    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
      const device = devices[step.deviceIndex];
      simulation.losesResponses = step.losesResponses;
      devices.forEach((anyDevice) => advanceClock(anyDevice, HOUR_MS));
      await performAction(simulation, device, step.action, step.choice);
      await runOnChannels(device, stageChannel);
    }
    simulation.losesResponses = false;
    devices.forEach(({ services }) => services.network.state.setState({ isOnline: true }));
    for (let round = 0; round < 5; round += 1) for (const device of devices) await runOnChannels(device, syncChannel);

    const [first, ...others] = await Promise.all(devices.map((device) => readRecords(device, topology)));
    const expectedReminderIds = [...createdReminderIds].filter((id) => !deletedReminderIds.has(id));
    const expectedCompletionIds = [...expectedCompletions.keys()].filter(
      (id) => !deletedReminderIds.has(expectedCompletions.get(id)),
    );
    await Promise.all(devices.map(({ database }) => database.close()));
    expect(others).toEqual([first, first]);
    expect(new Set(first.reminders.map(({ id }) => id))).toEqual(new Set(expectedReminderIds));
    expect(new Set(first.completions.map(({ id }) => id))).toEqual(new Set(expectedCompletionIds));
    expect(first.completions.filter((entry) => !isApplied(entry, first.reminders))).toEqual([]);
    expect(devices.flatMap(({ services }) => services.logger.entries)).toEqual([]);
  });
});
