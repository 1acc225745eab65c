import { createTestServices, launchTestApp, type TestApp, type TestOptions } from './testApp';
import { runTransaction } from '../src/commands/transaction';
import { DEFAULT_LIST } from '../src/domain/list';
import type { RecordTypes, TableName } from '../src/domain/records';
import type { Reminder } from '../src/domain/reminder';
import type { Services } from '../src/services/services';
import { getSyncStatus } from '../src/store/syncState';
import { getChannelState } from '../src/sync/channels';
import { joinList, openInvitation } from '../src/sync/joinList';
import type { RequestResult } from '../src/sync/requestResult';
import { createInvitation, startSharing } from '../src/sync/shareList';

export const SHARED_LIST_ID = 'list-flat';

export function unwrapResult<T>(result: RequestResult<T>): T {
  if (result.status === 'failed') throw new Error(`Request failed with ${result.failure}`);
  return result.value;
}

/** Starts a device that reaches the given server or iCloud account. */
export async function startDevice(remotes: Partial<Services> = {}, options?: TestOptions): Promise<TestApp> {
  return launchTestApp(Object.assign(await createTestServices(options), remotes));
}

export function saveRecord<T extends TableName>(app: TestApp, tableName: T, record: RecordTypes[T]) {
  return runTransaction(app.context, (transaction) => transaction.saveRecord(tableName, record));
}

export function addList(app: TestApp, id = SHARED_LIST_ID) {
  return saveRecord(app, 'lists', { ...DEFAULT_LIST, id, name: 'Our flat', sortOrder: 1 });
}

export function patchReminder(app: TestApp, reminderId: string, patch: Partial<Reminder>) {
  return saveRecord(app, 'reminders', { ...app.getReminder(reminderId), ...patch });
}

export function setOnline(app: TestApp, isOnline: boolean) {
  app.services.network.state.setState({ isOnline });
}

export function advanceClock({ services }: TestApp, durationMs: number) {
  services.clock.setNow(services.clock.getNow() + durationMs);
}

/** Two rounds deliver the changes of each device and the changes that merging derives from them. */
export async function syncDevices(...apps: TestApp[]) {
  for (const app of [...apps, ...apps]) await app.refresh();
}

export function getStatus(app: TestApp, channelId: string) {
  return getSyncStatus(getChannelState(app.context, channelId));
}

export async function shareNewList(owner: TestApp, listId = SHARED_LIST_ID): Promise<string> {
  await addList(owner, listId);
  return unwrapResult(await startSharing(owner.context, listId, 'Anna'));
}

export async function acceptInvitation(member: TestApp, invitationUrl: string, name = 'Ben') {
  const result = await openInvitation(member.context, invitationUrl);
  if (result.status !== 'ready') throw new Error(`Invitation has status ${result.status}`);
  unwrapResult(await joinList(member.context, result.preview, name));
}

export async function inviteMember(owner: TestApp, shareId: string, member: TestApp, name?: string): Promise<string> {
  const invitationUrl = unwrapResult(await createInvitation(owner.context, shareId));
  await acceptInvitation(member, invitationUrl, name);
  return invitationUrl;
}

/** Anna, who has Plus, shares a list with Ben, who does not. It holds one monthly reminder that is due today. */
export async function startSharedList(remotes?: Partial<Services>, options?: TestOptions) {
  const owner = await startDevice(remotes, { ...options, hasPlus: true });
  const { shareApi } = owner.services;
  const member = await startDevice({ shareApi }, options);
  const shareId = await shareNewList(owner);
  const schedule = options?.date ? { anchorDate: options.date } : {};
  const reminderId = await owner.addReminder({ title: 'Water filter', listId: SHARED_LIST_ID, schedule });
  const invitationUrl = await inviteMember(owner, shareId, member);
  await syncDevices(owner, member);
  return { owner, member, shareApi, shareId, reminderId, invitationUrl };
}
