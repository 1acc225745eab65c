import { openDatabaseAsync } from 'expo-sqlite';

import type { DevEnvironment } from './devEnvironment';
import type { AppContext } from '../src/commands/appContext';
import { changeReminder } from '../src/commands/reminders/changeReminder';
import { completeReminder } from '../src/commands/reminders/completeReminder';
import { createReminder } from '../src/commands/reminders/saveReminder';
import { runTransaction } from '../src/commands/transaction';
import { DEFAULT_LIST } from '../src/domain/list';
import { createEmptyDraft, type Reminder } from '../src/domain/reminder';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { openContext } from '../src/runtime/openContext';
import { wrapExpoDatabase } from '../src/services/databaseStorage/expoConnection';
import { syncChannel } from '../src/sync/engine';
import { joinList, openInvitation } from '../src/sync/joinList';
import type { RequestResult } from '../src/sync/requestResult';
import { createInvitation, startSharing, stopSharing } from '../src/sync/shareList';
import { createFakeServices } from '../test/fakes/fakeServices';

const PARTNER_NAME = 'Jonas';
const PARTNER_LIST_ID = 'partner-list';
const PARTNER_TITLES = [
  'Mow the lawn',
  'Turn the compost',
  'Empty the water butt',
  'Oil the shears',
  'Prune the roses',
];

type PartnerAction = (partner: AppContext, environment: DevEnvironment) => Promise<unknown>;

/** A second member: the real commands and sync engine on a database in memory, which a reload discards. */
export function openPartnerDevice({ fakes, services }: DevEnvironment): Promise<AppContext> {
  const partnerServices = createFakeServices(fakes.clock, {
    hasDatabase: async () => false,
    openDatabase: async () => wrapExpoDatabase(await openDatabaseAsync(':memory:')),
  });
  return openContext(
    { ...partnerServices, shareApi: services.shareApi, logger: services.logger },
    { ...DEFAULT_SETTINGS, deviceId: 'partner', plusEntitlement: 'lifetime' },
  );
}

function unwrapResult<T>(result: RequestResult<T>): T {
  if (result.status === 'failed') throw new Error(`The request failed with ${result.failure}`);
  return result.value;
}

function getNextReminder({ store }: AppContext): Reminder {
  const activeReminders = [...store.getState().reminders.values()].filter(({ state }) => state === 'active');
  const [reminder] = activeReminders.sort((first, second) => first.nextDue.localeCompare(second.nextDue));
  if (!reminder) throw new Error('The partner has no active reminder; share a list first');
  return reminder;
}

function addReminder(partner: AppContext, listId: string, title: string): Promise<unknown> {
  const draft = createEmptyDraft(partner.store.getState().today);
  return createReminder(partner, { ...draft, title, listId, categoryId: 'category-garden' });
}

async function getOrCreateShare(partner: AppContext): Promise<string> {
  const list = partner.store.getState().lists.get(PARTNER_LIST_ID);
  if (list?.shareId) return list.shareId;
  if (!list) {
    const newList = { ...DEFAULT_LIST, id: PARTNER_LIST_ID, name: 'Allotment' };
    await runTransaction(partner, ({ saveRecord }) => saveRecord('lists', newList));
    for (const title of PARTNER_TITLES) await addReminder(partner, PARTNER_LIST_ID, title);
  }
  return unwrapResult(await startSharing(partner, PARTNER_LIST_ID, PARTNER_NAME));
}

export const PARTNER_ACTIONS: Record<string, PartnerAction> = {
  async 'Partner accepts my last invitation'(partner, { fakes }) {
    const result = await openInvitation(partner, fakes.shareSheet.sharedTexts.at(-1) ?? '');
    if (result.status !== 'ready') throw new Error(`The last shared text has the invitation status ${result.status}`);
    unwrapResult(await joinList(partner, result.preview, PARTNER_NAME));
  },
  'Partner completes the next reminder': (partner) => completeReminder(partner, getNextReminder(partner).id),
  'Partner renames the next reminder': (partner) =>
    changeReminder(partner, getNextReminder(partner).id, (reminder) => ({ ...reminder, title: 'Renamed by Jonas' })),
  'Partner adds a reminder': (partner) => addReminder(partner, getNextReminder(partner).listId, 'Water the tomatoes'),
  async 'Partner invites me'(partner, { fakes }) {
    const url = unwrapResult(await createInvitation(partner, await getOrCreateShare(partner)));
    fakes.links.emitUrl(`rondo://join${new URL(url).hash}`);
  },
  'Partner stops sharing': async (partner) => unwrapResult(await stopSharing(partner, await getOrCreateShare(partner))),
};

/** Syncs the partner before and after `action`, then lets the previewed app fetch the result. */
export async function runPartnerAction(
  partner: AppContext,
  environment: DevEnvironment,
  action: PartnerAction,
): Promise<void> {
  async function syncPartner(): Promise<void> {
    for (const channelId of partner.store.getState().sync.channels.keys()) await syncChannel(partner, channelId);
  }

  await syncPartner();
  await action(partner, environment);
  await syncPartner();
  await environment.refreshApp();
}
