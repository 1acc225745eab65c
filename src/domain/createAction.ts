import * as z from 'zod/mini';

import { actionFields } from './actionFields';
import type { LocalDate } from './localDate';
import { getPhraseFields, parsePhraseInAnyLanguage } from './phrase';
import {
  countCharacters,
  createEmptyDraft,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  validateDraft,
  type ReminderDraft,
} from './reminder';
import { LANGUAGES, type Language } from './settings';

/** A reminder that was spoken to the system's voice assistant. */
export const createActionSchema = z.object({
  ...actionFields,
  type: z.literal('create'),
  /** `WidgetHost.decryptSpokenText` reads it. */
  encryptedText: z.string(),
  language: z.enum(LANGUAGES),
});

export type CreateAction = z.infer<typeof createActionSchema>;

/** Shortens a title that is too long and keeps `spokenText` in the notes. */
function fitTitle(draft: ReminderDraft, spokenText: string): ReminderDraft {
  if (countCharacters(draft.title) <= MAX_TITLE_LENGTH) return draft;
  const title = `${[...draft.title].slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
  return { ...draft, title, notes: spokenText.slice(0, MAX_NOTES_LENGTH) };
}

/** Returns a valid draft for any `text` that is not blank. Without a usable schedule it is a one-off due `today`. */
export function buildSpokenDraft(text: string, language: Language, today: LocalDate): ReminderDraft {
  const spokenText = text.trim();
  const emptyDraft = createEmptyDraft(today);
  const oneOff: ReminderDraft = {
    ...emptyDraft,
    title: spokenText,
    schedule: { ...emptyDraft.schedule, scheduleType: 'once' },
  };
  const phrase = parsePhraseInAnyLanguage({ text: spokenText, language, today });
  const draft = fitTitle({ ...oneOff, ...getPhraseFields(phrase) }, spokenText);
  return Object.keys(validateDraft(draft)).length === 0 ? draft : fitTitle(oneOff, spokenText);
}
