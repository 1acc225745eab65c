import type { ReminderDraft } from '../../domain/reminder';

export function DictationButton(_props: {
  draft: ReminderDraft;
  onApply: (fields: Partial<ReminderDraft>) => void;
}): null {
  return null;
}
