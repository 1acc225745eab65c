import { completeReminder } from './completeReminder';
import { editReminder } from './saveReminder';
import { launchTestApp, startTestApp } from '../../../test/testApp';
import { getEditDraft } from '../../domain/reminder';

test('a reminder is identical after a relaunch, whatever characters it holds', async () => {
  const app = await startTestApp();
  const id = await app.addReminder({
    title: `'); DROP TABLE reminders; -- "Öl" 🌱`,
    notes: '{"a": 1}\n\\n',
    urgent: true,
    schedule: { activeMonths: [1, 7] },
  });
  await app.stop();

  const relaunched = await launchTestApp(app.services);

  expect(relaunched.getReminder(id)).toEqual(app.getReminder(id));
});

test.each(['007', 'true', 'null', '[1]'])('the title %s stays text after a relaunch', async (title) => {
  const app = await startTestApp();
  const id = await app.addReminder({ title });
  await app.stop();

  expect((await launchTestApp(app.services)).getReminder(id).title).toBe(title);
});

test('an invalid draft is refused', async () => {
  const app = await startTestApp();

  await expect(app.addReminder({ title: '' })).rejects.toMatchObject({ code: 'invalidInput' });
});

test('an edit keeps a Done that was made while the editor was open', async () => {
  const app = await startTestApp();
  const reminderId = await app.addReminder();
  const initialDraft = getEditDraft(app.getReminder(reminderId));
  await completeReminder(app.context, reminderId);

  await editReminder(app.context, { reminderId, initialDraft, draft: { ...initialDraft, title: 'Water filter' } });

  expect(app.getReminder(reminderId)).toMatchObject({ title: 'Water filter', nextDue: '2027-02-11' });
});
