import type { ReminderDraft } from '../../domain/reminder';

export function TemplateSuggestions(_props: { onApply: (fields: Partial<ReminderDraft>) => void }): null {
  return null;
}
