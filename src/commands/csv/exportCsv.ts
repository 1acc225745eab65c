import { convertToCsvReminder, formatReminderCsv, type CsvReminder } from '../../domain/csv';
import { getLocalizer } from '../../i18n/localizer';
import { getCategoryName, getListName } from '../../i18n/recordNames';
import type { AppState } from '../../store/appStore';
import type { AppContext } from '../appContext';

/** Returns the rows of an export in the order of creation. */
function listExportRows(state: AppState): CsvReminder[] {
  const localizer = getLocalizer(state);
  const listNames = new Map([...state.lists.values()].map((list) => [list.id, getListName(localizer, list)]));
  const categoryNames = new Map<string | null, string>(
    [...state.categories.values()].map((category) => [category.id, getCategoryName(localizer, category)]),
  );
  return [...state.reminders.values()]
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((reminder) => {
      const names = {
        list: listNames.get(reminder.listId) ?? '',
        category: categoryNames.get(reminder.categoryId) ?? '',
      };
      return convertToCsvReminder(reminder, names, state.today);
    })
    .filter((row) => row !== null);
}

export async function exportCsv({ store, services }: AppContext): Promise<void> {
  const state = store.getState();
  const bytes = new TextEncoder().encode(formatReminderCsv(listExportRows(state)));
  await services.shareSheet.shareFile({ name: `rondo-${state.today}.csv`, mimeType: 'text/csv', bytes });
}
