import type { TestApp } from './testApp';
import { BASE_COLUMNS } from '../src/domain/csv';
import { getDueDate } from '../src/domain/reminder';
import { getLocalizer } from '../src/i18n/localizer';
import { getCategoryName, getListName } from '../src/i18n/recordNames';

/** Makes the next file picker return `rows` under the nine-column header. */
export function offerCsvRows({ services }: TestApp, ...rows: string[]) {
  const bytes = new TextEncoder().encode([BASE_COLUMNS.join(','), ...rows].join('\n'));
  services.filePicker.nextPick = { name: 'chores.csv', mimeType: 'text/csv', bytes };
}

/** Lists the reminders without the fields that identify a record on one device. */
export function listPortableReminders({ context }: TestApp) {
  const state = context.store.getState();
  const localizer = getLocalizer(state);
  return [...state.reminders.values()].map((reminder) => {
    const { id, listId, categoryId, createdAt, updatedAt, deviceId, ...fields } = reminder;
    return {
      ...fields,
      nextDue: getDueDate(reminder, state.today),
      list: getListName(localizer, state.lists.get(listId)),
      category: categoryId && getCategoryName(localizer, state.categories.get(categoryId)),
    };
  });
}
