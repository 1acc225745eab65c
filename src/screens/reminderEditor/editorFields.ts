import type { DraftErrors, ReminderDraft, ScheduleFields } from '../../domain/reminder';
import type { Expansion } from '../../hooks/useExpandedField';

export type EditorField = 'repeat' | 'anchor' | 'date' | 'limits' | 'time' | 'lead' | 'nag' | 'list' | 'category';

/** The props that every part of the editor receives. */
export interface EditorPartProps {
  draft: ReminderDraft;
  /** What saving `draft` would store. */
  preview: ScheduleFields;
  errors: DraftErrors;
  isNew: boolean;
  onChange: (fields: Partial<ReminderDraft>) => void;
  getExpansion: (field: EditorField) => Expansion;
}
