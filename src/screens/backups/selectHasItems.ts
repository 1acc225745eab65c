import type { AppState } from '../../store/appStore';

/** Whether a backup or an export would hold anything. */
export function selectHasItems({ reminders, templates }: AppState): boolean {
  return reminders.size + templates.size > 0;
}
