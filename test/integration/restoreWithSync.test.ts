import { createBackup } from '../../src/commands/backups/createBackup';
import { restoreBackup } from '../../src/commands/backups/restoreBackup';
import { completeReminder } from '../../src/commands/reminders/completeReminder';
import { createInvitation, leaveList } from '../../src/sync/shareList';
import { listTitles } from '../storageTools';
import {
  acceptInvitation,
  patchReminder,
  SHARED_LIST_ID,
  startDevice,
  startSharedList,
  syncDevices,
  unwrapResult,
} from '../syncHelpers';

test('a restore does not roll back what another member did', async () => {
  const { owner, member, reminderId } = await startSharedList();
  const backup = await createBackup(owner.context, 'manual');
  await completeReminder(member.context, reminderId);
  await member.addReminder({ title: 'Bins', listId: SHARED_LIST_ID });
  await syncDevices(member, owner);

  await restoreBackup(owner.context, backup);
  await syncDevices(owner, member);

  for (const app of [owner, member]) {
    expect(listTitles(app.context)).toEqual(['Bins', 'Water filter']);
    expect(app.getReminder(reminderId).nextDue).toBe('2027-02-11');
  }
});

test('the restored copy of a list that was left stays separate after joining again', async () => {
  const { owner, member, shareId, reminderId } = await startSharedList();
  const backup = await createBackup(member.context, 'manual');
  unwrapResult(await leaveList(member.context, shareId));
  await restoreBackup(member.context, backup);
  await patchReminder(owner, reminderId, { title: 'Renamed' });

  await acceptInvitation(member, unwrapResult(await createInvitation(owner.context, shareId)));
  await syncDevices(owner, member);

  expect(listTitles(member.context)).toEqual(['Renamed', 'Water filter']);
  expect(listTitles(owner.context)).toEqual(['Renamed']);
});

test('a restore reaches the other device of the same user', async () => {
  const options = { hasPlus: true, settings: { cloudSync: true } };
  const phone = await startDevice({}, options);
  const tablet = await startDevice({ cloudStore: phone.services.cloudStore }, options);
  const reminderId = await phone.addReminder({ title: 'Filter' });
  const backup = await createBackup(phone.context, 'manual');
  await patchReminder(phone, reminderId, { title: 'Renamed' });
  await completeReminder(phone.context, reminderId);
  await syncDevices(phone, tablet);

  await restoreBackup(phone.context, backup);
  await syncDevices(phone, tablet);

  expect(tablet.getReminder(reminderId)).toMatchObject({ title: 'Filter', nextDue: '2027-01-11' });
});
