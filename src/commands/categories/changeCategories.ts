import { AppError } from '../../domain/appError';
import type { CategoryIcon } from '../../domain/category';
import { getNextSortOrder, moveLabel } from '../../domain/label';
import type { LabelColor } from '../../domain/list';
import { getLocalizer } from '../../i18n/localizer';
import { getCategoryName } from '../../i18n/recordNames';
import type { AppContext } from '../appContext';
import { resolveLabelName } from '../lists/labelName';
import { runTransaction, type Commit } from '../transaction';

export interface CategoryDraft {
  name: string;
  color: LabelColor;
  icon: CategoryIcon;
}

/** Edits `categoryId`, or appends a new category when it does not exist. The commit's result is its identifier. */
export function saveCategory(context: AppContext, draft: CategoryDraft, categoryId?: string): Promise<Commit<string>> {
  return runTransaction(context, ({ state, createId, saveRecord }) => {
    const categories = [...state.categories.values()];
    const current = categories.find(({ id }) => id === categoryId);
    const name = resolveLabelName({
      name: draft.name,
      current,
      labels: categories,
      getName: (category) => getCategoryName(getLocalizer(state), category),
    });
    const { id, sortOrder } = current ?? { id: createId(), sortOrder: getNextSortOrder(categories) };
    saveRecord('categories', { id, sortOrder, name, color: draft.color, icon: draft.icon });
    return id;
  });
}

export function moveCategory(context: AppContext, categoryId: string, offset: number): Promise<Commit<void>> {
  return runTransaction(context, ({ state, saveRecord }) => {
    for (const category of moveLabel(state.categories.values(), categoryId, offset)) saveRecord('categories', category);
  });
}

/** Moves the category's reminders and templates to `targetId`; `null` leaves them without a category. */
export function deleteCategory(
  context: AppContext,
  categoryId: string,
  targetId: string | null,
): Promise<Commit<void>> {
  return runTransaction(context, ({ state, saveRecord, deleteRecord }) => {
    if (targetId !== null && (targetId === categoryId || !state.categories.has(targetId))) {
      throw new AppError('invalidInput', `targetId ${targetId} is not another existing category`);
    }
    for (const reminder of state.reminders.values()) {
      if (reminder.categoryId === categoryId) saveRecord('reminders', { ...reminder, categoryId: targetId });
    }
    for (const template of state.templates.values()) {
      if (template.categoryId === categoryId) saveRecord('templates', { ...template, categoryId: targetId });
    }
    deleteRecord('categories', categoryId);
  });
}
