import type { AppContext } from '../appContext';
import { getReminder } from '../reminders/getReminder';
import { runTransaction, type Commit } from '../transaction';

export function saveAsTemplate(context: AppContext, reminderId: string): Promise<Commit<void>> {
  return runTransaction(context, ({ state, createId, saveRecord }) => {
    const { title, notes, categoryId, notifyTime, leadDays, schedule } = getReminder(state, reminderId);
    const { anchorDate: _anchorDate, endDate: _endDate, ...pattern } = schedule;
    saveRecord('templates', { id: createId(), title, notes, categoryId, notifyTime, leadDays, pattern });
  });
}
