import { AppError } from '../../domain/appError';
import { getNextSortOrder, moveLabel } from '../../domain/label';
import { DEFAULT_LIST, DEFAULT_LIST_ID, type LabelColor } from '../../domain/list';
import { applyTrash } from '../../domain/reminder';
import { getLocalizer } from '../../i18n/localizer';
import { getListName } from '../../i18n/recordNames';
import type { AppContext } from '../appContext';
import { requireWritableList } from '../sharing/listAccess';
import { runTransaction, type Commit } from '../transaction';
import { resolveLabelName } from './labelName';

export interface ListDraft {
  name: string;
  color: LabelColor;
}

/** Edits `listId`, or appends a new list when it does not exist. The commit's result is the list's identifier. */
export function saveList(context: AppContext, draft: ListDraft, listId?: string): Promise<Commit<string>> {
  return runTransaction(context, ({ state, createId, saveRecord }) => {
    const lists = [...state.lists.values()];
    const current = lists.find(({ id }) => id === listId);
    const name = resolveLabelName({
      name: draft.name,
      current,
      labels: lists,
      getName: (list) => getListName(getLocalizer(state), list),
    });
    const list = current ?? { ...DEFAULT_LIST, id: createId(), sortOrder: getNextSortOrder(lists) };
    saveRecord('lists', { ...list, name, color: draft.color });
    return list.id;
  });
}

export function moveList(context: AppContext, listId: string, offset: number): Promise<Commit<void>> {
  return runTransaction(context, ({ state, saveRecord }) => {
    for (const list of moveLabel(state.lists.values(), listId, offset)) saveRecord('lists', list);
  });
}

/** Moves the list's reminders to `targetListId`, or to the trash when that is `null`. */
export function deleteList(context: AppContext, listId: string, targetListId: string | null): Promise<Commit<void>> {
  return runTransaction(context, ({ state, now, saveRecord, deleteRecord }) => {
    if (listId === DEFAULT_LIST_ID || state.lists.get(listId)?.shareId) {
      throw new AppError('invalidInput', `List ${listId} is the default list or is shared`);
    }
    if (targetListId !== null) {
      if (targetListId === listId || !state.lists.has(targetListId)) {
        throw new AppError('invalidInput', `targetListId ${targetListId} is not another existing list`);
      }
      requireWritableList(state, targetListId);
    }

    for (const reminder of state.reminders.values()) {
      if (reminder.listId !== listId || reminder.state === 'trashed') continue;
      saveRecord('reminders', targetListId ? { ...reminder, listId: targetListId } : applyTrash(reminder, now));
    }
    deleteRecord('lists', listId);
  });
}
