import { DEMO_BIRTHDAYS, DEMO_CONTRACTS, DEMO_LISTS, DEMO_TASKS, type DemoTask } from './demoRecords';
import type { AppContext } from '../src/commands/appContext';
import { runTransaction, type Transaction } from '../src/commands/transaction';
import { recordRepositories } from '../src/db/repositories';
import { computeNextBirthday } from '../src/domain/birthday';
import { BUILT_IN_CATEGORIES, isBuiltInCategoryId } from '../src/domain/category';
import { computeContractDates } from '../src/domain/contract';
import { DEFAULT_LIST, DEFAULT_LIST_ID } from '../src/domain/list';
import { addDays, addMonths, getDateParts, getMonthStart } from '../src/domain/localDate';
import { TABLE_NAMES } from '../src/domain/records';
import { buildReminder, createEmptyDraft, type ReminderDraft } from '../src/domain/reminder';
import { addIntervals } from '../src/domain/schedule';

function saveTask({ today, now, saveRecord }: Transaction, id: string, task: DemoTask): void {
  const { dueInDays, pattern, historyLateness = [], state = 'active', ...fields } = task;
  const emptyDraft = createEmptyDraft(addDays(today, dueInDays));
  const reminder = buildReminder(
    { ...emptyDraft, ...fields, schedule: { ...emptyDraft.schedule, ...pattern } },
    id,
    now,
  );

  let laterDue = reminder.nextDue;
  historyLateness.forEach((daysLate, index) => {
    const doneOn = addIntervals(reminder.schedule, laterDue, -1);
    laterDue = addDays(doneOn, -daysLate);
    reminder.lastDoneOn ??= doneOn;
    saveRecord('completions', {
      id: `${id}-${index}`,
      reminderId: id,
      kind: 'done',
      doneOn,
      dueOn: laterDue,
      recordedAt: 0,
      actorName: null,
    });
  });
  saveRecord('reminders', { ...reminder, state, trashedAt: state === 'trashed' ? now : null });
}

function buildYearlyDraft(firstDue: string, fields: Partial<ReminderDraft>): ReminderDraft {
  return {
    ...createEmptyDraft(firstDue),
    ...fields,
    schedule: { scheduleType: 'yearly', interval: 1, anchorMode: 'fixed', anchorDate: firstDue },
  };
}

function saveBirthdays({ today, now, saveRecord }: Transaction): void {
  DEMO_BIRTHDAYS.forEach(({ name, inDays, age, giftLeadDays = 0 }, index) => {
    const nextDate = addDays(today, inDays);
    const birthDate = addMonths(nextDate, -12 * (age ?? getDateParts(nextDate).year - 2000));
    const person = { birthDate, yearKnown: age !== null, giftLeadDays, giftDoneFor: null, calendarEventId: null };
    const draft = buildYearlyDraft(computeNextBirthday({ ...person, today }).date, { title: name });
    saveRecord('reminders', { ...buildReminder(draft, `demo-birthday-${index}`, now), kind: 'birthday', person });
  });
}

function saveContracts({ today, now, saveRecord }: Transaction): void {
  DEMO_CONTRACTS.forEach(({ title, categoryId, monthsRunning, ...fields }, index) => {
    const startDate = addMonths(getMonthStart(today), -monthsRunning);
    const contract = {
      ...fields,
      startDate,
      providerEmail: 'service@example.com',
      holderName: 'Lena Beispiel',
      noticeDays: 0,
      currency: 'EUR',
      cancelledEndDate: null,
    };
    const deadline = computeContractDates({ terms: contract, today }).nextCancellationDay ?? today;
    const draft = buildYearlyDraft(deadline, { title, categoryId, leadDays: 14 });
    saveRecord('reminders', { ...buildReminder(draft, `demo-contract-${index}`, now), kind: 'contract', contract });
  });
}

/** Saves a sample household whose dates are relative to today. Loading it again replaces it. */
export async function loadDemoData(context: AppContext, extraReminderCount = 0): Promise<void> {
  await runTransaction(context, (transaction) => {
    DEMO_LISTS.forEach((list, index) =>
      transaction.saveRecord('lists', { ...DEFAULT_LIST, ...list, sortOrder: index + 1 }),
    );
    DEMO_TASKS.forEach((task, index) => saveTask(transaction, `demo-task-${index}`, task));
    saveBirthdays(transaction);
    saveContracts(transaction);
    for (let index = 0; index < extraReminderCount; index += 1) {
      const categoryId = BUILT_IN_CATEGORIES[index % BUILT_IN_CATEGORIES.length]?.id;
      const task = {
        title: `Chore number ${index + 1}`,
        categoryId,
        dueInDays: (index % 360) + 1,
        pattern: { interval: 12 },
      };
      saveTask(transaction, `demo-extra-${index}`, task);
    }
  });
}

export async function clearData(context: AppContext): Promise<void> {
  await runTransaction(context, async ({ session, deleteRecord }) => {
    for (const tableName of TABLE_NAMES) {
      for (const { id } of await recordRepositories[tableName].listAll(session)) {
        if (id !== DEFAULT_LIST_ID && !isBuiltInCategoryId(id)) deleteRecord(tableName, id);
      }
    }
  });
}
