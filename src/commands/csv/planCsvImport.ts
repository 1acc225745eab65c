import {
  convertToCsvReminder,
  sortByRowNumber,
  type CsvReminder,
  type ParsedCsv,
  type ParsedRow,
  type SkippedRow,
} from '../../domain/csv';
import type { Label } from '../../domain/label';
import { DEFAULT_LIST_ID, sortByOrder } from '../../domain/list';
import { LANGUAGES } from '../../domain/settings';
import { getLocalizer, type Localizer } from '../../i18n/localizer';
import { getCategoryName, getListName } from '../../i18n/recordNames';
import type { AppState } from '../../store/appStore';
import { acceptsNewReminders } from '../sharing/listAccess';

export interface CsvImportPlan {
  newRows: ParsedRow[];
  duplicateRows: ParsedRow[];
  skippedRows: SkippedRow[];
  newListNames: string[];
  newCategoryNames: string[];
}

export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

/** A built-in record answers to its name in every language; the app's language takes precedence. */
function indexByName<T extends Label>(
  state: AppState,
  records: Iterable<T>,
  getName: (localizer: Localizer, record: T) => string,
): Map<string, string> {
  const otherLocalizers = LANGUAGES.map((language) =>
    getLocalizer({ ...state, settings: { ...state.settings, language } }),
  );
  const lastToFirst = sortByOrder(records).reverse();
  return new Map(
    [...otherLocalizers, getLocalizer(state)].flatMap((localizer) =>
      lastToFirst.map((record) => [getNameKey(getName(localizer, record)), record.id] as const),
    ),
  );
}

/** Maps name keys to identifiers. The empty name is the default list. */
export function indexLists(state: AppState): Map<string, string> {
  return indexByName(state, state.lists.values(), getListName).set('', DEFAULT_LIST_ID);
}

export function indexCategories(state: AppState): Map<string, string> {
  return indexByName(state, state.categories.values(), getCategoryName);
}

function getDuplicateKey(row: CsvReminder, listId: string, date: string): string {
  const timing = row.kind === 'birthday' ? [row.birthDate] : [row.scheduleType, row.interval, date, row.notifyTime];
  return JSON.stringify([getNameKey(row.title), listId, ...timing]);
}

/** A series matches on its first date as well as its next one, so an older export adds nothing twice. */
function collectDuplicateKeys(state: AppState): Set<string> {
  const keys = new Set<string>();
  for (const reminder of state.reminders.values()) {
    const row = convertToCsvReminder(reminder, { list: '', category: '' }, state.today);
    if (!row) continue;
    keys.add(getDuplicateKey(row, reminder.listId, row.anchorDate));
    keys.add(getDuplicateKey(row, reminder.listId, row.nextDue));
  }
  return keys;
}

function listUnknownNames(names: string[], idsByKey: Map<string, string>): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = getNameKey(name);
    if (name !== '' && !idsByKey.has(key) && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

/** Decides what an import would do. The preview shows this plan, and the import computes it again. */
export function planCsvImport(state: AppState, { reminders, skippedRows }: ParsedCsv): CsvImportPlan {
  const listIds = indexLists(state);
  const duplicateKeys = collectDuplicateKeys(state);
  const newRows: ParsedRow[] = [];
  const duplicateRows: ParsedRow[] = [];
  const refusedRows: SkippedRow[] = [];

  for (const row of reminders) {
    const listId = listIds.get(getNameKey(row.list));
    if (!listId) newRows.push(row);
    else if (duplicateKeys.has(getDuplicateKey(row, listId, row.anchorDate))) duplicateRows.push(row);
    else if (acceptsNewReminders(state, listId)) newRows.push(row);
    else refusedRows.push({ rowNumber: row.rowNumber, title: row.title, cause: 'listReadOnly', value: row.list });
  }

  const listNames = newRows.map(({ list }) => list);
  const categoryNames = newRows.map(({ category }) => category);
  return {
    newRows,
    duplicateRows,
    skippedRows: sortByRowNumber([...skippedRows, ...refusedRows]),
    newListNames: listUnknownNames(listNames, listIds),
    newCategoryNames: listUnknownNames(categoryNames, indexCategories(state)),
  };
}
