import { deleteCloudData, restartCloudSync, setCloudSync } from './cloudSync';
import {
  getStatus,
  inviteMember,
  patchReminder,
  saveRecord,
  SHARED_LIST_ID,
  shareNewList,
  startDevice,
  syncDevices,
} from '../../test/syncHelpers';
import { completeReminder } from '../commands/reminders/completeReminder';
import { runTransaction } from '../commands/transaction';
import { CLOUD_CHANNEL_ID } from '../domain/sharing/channel';

const CLOUD_OPTIONS = { hasPlus: true, settings: { cloudSync: true } };

async function startPhoneAndTablet() {
  const phone = await startDevice({}, CLOUD_OPTIONS);
  const { cloudStore } = phone.services;
  const tablet = await startDevice({ cloudStore }, CLOUD_OPTIONS);
  const reminderId = await phone.addReminder({ title: 'Water filter', urgent: true });
  await syncDevices(phone, tablet);
  return { phone, tablet, cloudStore, reminderId };
}

test('iCloud sync needs Plus', async () => {
  const { context } = await startDevice();

  await expect(setCloudSync(context, true)).rejects.toMatchObject({ code: 'plusRequired' });
});

test('a reminder reaches the other device whole', async () => {
  const { phone, tablet, reminderId } = await startPhoneAndTablet();

  expect(tablet.getReminder(reminderId)).toEqual(phone.getReminder(reminderId));
  expect(getStatus(tablet, CLOUD_CHANNEL_ID)).toBe('synced');
});

test('the zone holds no title, record identifier or key', async () => {
  const { cloudStore, reminderId } = await startPhoneAndTablet();
  const { zone, keychain } = cloudStore.state.getState();

  const payloads = Object.values(zone.records).map(({ payload }) => Buffer.from(payload, 'base64url').toString());

  for (const secret of ['Water filter', reminderId, keychain[zone.keyId]]) {
    expect(JSON.stringify([zone, payloads])).not.toContain(secret);
  }
});

test('an attachment syncs its name but not its file', async () => {
  const { phone, tablet, reminderId } = await startPhoneAndTablet();
  const attachment = { id: 'manual', reminderId, kind: 'pdf', fileName: 'Manual.pdf', sizeBytes: 9, createdAt: 1 };

  await saveRecord(phone, 'attachments', attachment);
  await syncDevices(phone, tablet);

  expect(tablet.context.store.getState().attachments.get('manual')).toMatchObject(attachment);
});

test('a deleted built-in category is deleted on the other device', async () => {
  const { phone, tablet } = await startPhoneAndTablet();

  await runTransaction(phone.context, ({ deleteRecord }) => deleteRecord('categories', 'category-pets'));
  await syncDevices(phone, tablet);

  expect(tablet.context.store.getState().categories.has('category-pets')).toBe(false);
});

test.each([
  ['unreachable', 'waiting'],
  ['signedOut', 'signedOut'],
  ['storageFull', 'storageFull'],
  ['keychainPending', 'keyMissing'],
])('the condition %s shows the status %s and loses nothing', async (condition, expectedStatus) => {
  const { phone, tablet, cloudStore, reminderId } = await startPhoneAndTablet();
  cloudStore.state.setState({ condition });
  await completeReminder(phone.context, reminderId);
  await phone.refresh();
  expect(getStatus(phone, CLOUD_CHANNEL_ID)).toBe(expectedStatus);

  cloudStore.state.setState({ condition: 'normal' });
  await syncDevices(phone, tablet);

  expect(tablet.getReminder(reminderId).nextDue).toBe('2027-02-11');
});

test('a new device that lacks the key does not replace it', async () => {
  const { cloudStore } = await startPhoneAndTablet();
  cloudStore.state.setState({ condition: 'keychainPending' });
  const expectedAccount = cloudStore.state.getState();

  await startDevice({ cloudStore }, CLOUD_OPTIONS);

  expect(cloudStore.state.getState()).toEqual(expectedAccount);
});

test('an older upload that overwrites a newer one is repaired', async () => {
  const { phone, cloudStore, reminderId } = await startPhoneAndTablet();
  const staleEnvelopes = (await cloudStore.fetchChanges(null)).changes;
  await patchReminder(phone, reminderId, { title: 'Renamed' });
  await phone.refresh();

  await cloudStore.saveChanges(staleEnvelopes);
  await phone.refresh();

  expect((await startDevice({ cloudStore }, CLOUD_OPTIONS)).getReminder(reminderId).title).toBe('Renamed');
});

test('changes made while sync is off travel when it is turned on again', async () => {
  const { phone, tablet, reminderId } = await startPhoneAndTablet();
  await setCloudSync(phone.context, false);
  await patchReminder(phone, reminderId, { title: 'Renamed' });
  await syncDevices(phone, tablet);
  expect(tablet.getReminder(reminderId).title).toBe('Water filter');

  await setCloudSync(phone.context, true);
  await syncDevices(phone, tablet);

  expect(tablet.getReminder(reminderId).title).toBe('Renamed');
});

test('after the iCloud data is deleted, another device uploads again only when asked', async () => {
  const { phone, tablet, cloudStore } = await startPhoneAndTablet();
  await deleteCloudData(phone.context);
  await syncDevices(phone, tablet);
  expect([getStatus(tablet, CLOUD_CHANNEL_ID), cloudStore.state.getState().zone]).toEqual(['zoneChanged', null]);

  await restartCloudSync(tablet.context);

  expect(Object.keys(cloudStore.state.getState().zone.records)).toHaveLength(1);
});

test('a Done on the tablet reaches a partner through the phone that shares the list', async () => {
  const { phone, tablet, reminderId } = await startPhoneAndTablet();
  const partner = await startDevice({ shareApi: phone.services.shareApi });
  await inviteMember(phone, await shareNewList(phone), partner);
  await patchReminder(phone, reminderId, { listId: SHARED_LIST_ID });
  await syncDevices(phone, tablet);

  await completeReminder(tablet.context, reminderId);
  await syncDevices(tablet, phone, partner);

  expect(partner.getReminder(reminderId).nextDue).toBe('2027-02-11');
});
