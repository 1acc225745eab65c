import { getNameKey, indexCategories, indexLists, planCsvImport, type CsvImportPlan } from './planCsvImport';
import { convertToReminder, type ParsedCsv } from '../../domain/csv';
import { getNextSortOrder, type Label } from '../../domain/label';
import { DEFAULT_LIST, DEFAULT_LIST_ID, LABEL_COLORS } from '../../domain/list';
import type { AppContext } from '../appContext';
import { runTransaction, type Commit, type Transaction } from '../transaction';

/** Appends one label per name after `existingLabels`, with the colours in rotation. */
function buildLabels(
  { createId }: Transaction,
  names: string[],
  existingLabels: ReadonlyMap<string, Label>,
): (Label & { name: string })[] {
  const firstSortOrder = getNextSortOrder(existingLabels.values());
  return names.map((name, index) => ({
    id: createId(),
    name,
    color: LABEL_COLORS[(existingLabels.size + index) % LABEL_COLORS.length] ?? 'gray',
    sortOrder: firstSortOrder + index,
  }));
}

/** Stores the new rows of `csv`, with the lists and categories that they name, in one transaction. */
export function importCsv(context: AppContext, csv: ParsedCsv): Promise<Commit<CsvImportPlan>> {
  return runTransaction(context, (transaction) => {
    const { state, now, createId, saveRecord } = transaction;
    const plan = planCsvImport(state, csv);

    const listIds = indexLists(state);
    for (const label of buildLabels(transaction, plan.newListNames, state.lists)) {
      saveRecord('lists', { ...DEFAULT_LIST, ...label });
      listIds.set(getNameKey(label.name), label.id);
    }
    const categoryIds = indexCategories(state);
    for (const label of buildLabels(transaction, plan.newCategoryNames, state.categories)) {
      saveRecord('categories', { ...label, icon: 'pricetag' });
      categoryIds.set(getNameKey(label.name), label.id);
    }

    for (const row of plan.newRows) {
      const listId = listIds.get(getNameKey(row.list)) ?? DEFAULT_LIST_ID;
      const categoryId = categoryIds.get(getNameKey(row.category)) ?? null;
      saveRecord('reminders', convertToReminder(row, { id: createId(), listId, categoryId }, now));
    }
    return plan;
  });
}
