import { AppError } from '../../domain/appError';
import { getFeatureAccess } from '../../domain/plus';
import type { AppState } from '../../store/appStore';

/** A shared list takes no new reminders after its owner's Plus has lapsed. */
export function acceptsNewReminders({ lists, settings }: AppState, listId: string): boolean {
  const list = lists.get(listId);
  return !list?.shareId || !list.ownerIsMe || getFeatureAccess('sharing', settings) === 'available';
}

export function requireWritableList(state: AppState, listId: string): void {
  if (!acceptsNewReminders(state, listId)) {
    throw new AppError('sharedListReadOnly', `List ${listId} accepts no new reminders`);
  }
}
