import { AppError } from '../../domain/appError';
import { getFeatureAccess } from '../../domain/plus';
import { isOwnerLapsed } from '../../domain/sharing/channel';
import type { AppState } from '../../store/appStore';

/** A shared list takes no new reminders from any member after its owner's Plus has lapsed. */
export function acceptsNewReminders({ lists, settings, sync }: AppState, listId: string): boolean {
  const list = lists.get(listId);
  if (!list?.shareId) return true;
  if (list.ownerIsMe) return getFeatureAccess('sharing', settings) === 'available';
  const share = sync.channels.get(list.shareId)?.share;
  return !share || !isOwnerLapsed(share);
}

export function requireWritableList(state: AppState, listId: string): void {
  if (!acceptsNewReminders(state, listId)) {
    throw new AppError('sharedListReadOnly', `List ${listId} accepts no new reminders`);
  }
}
