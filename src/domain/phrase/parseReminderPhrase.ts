import type { LocalDate, LocalTime } from '../localDate';
import type { ReminderDraft } from '../reminder';
import { computeFirstDue, type Schedule } from '../schedule';
import { LANGUAGES, type Language } from '../settings';
import { ENGLISH_GRAMMAR } from './englishGrammar';
import type { Facts } from './facts';
import { findClauses, type Clause } from './findClauses';
import { GERMAN_GRAMMAR } from './germanGrammar';
import type { Grammar } from './grammar';
import { resolveSchedule } from './resolveSchedule';
import { resolveTime } from './resolveTime';

export interface PhraseInput {
  text: string;
  language: Language;
  today: LocalDate;
}

export interface ReminderPhrase {
  /** `text` without its schedule words; empty when it has no others. */
  title: string;
  schedule: Schedule | null;
  firstDue: LocalDate | null;
  notifyTime: LocalTime | null;
}

export type PhraseFields = Partial<Pick<ReminderDraft, 'title' | 'schedule' | 'notifyTime'>>;

const GRAMMARS: Record<Language, Grammar> = { en: ENGLISH_GRAMMAR, de: GERMAN_GRAMMAR };

function trimPunctuation(text: string): string {
  return text.replace(/^[\s,;:.!–-]+|[\s,;:.–-]+$/g, '');
}

function removeClauses(text: string, clauses: Clause[]): string {
  const startIndices = [0, ...clauses.map(({ endIndex }) => endIndex)];
  const parts = startIndices.map((startIndex, index) => text.slice(startIndex, clauses[index]?.startIndex));
  const remainder = parts.map(trimPunctuation).filter(Boolean).join(' ');
  return remainder.replace(/ ?\( ?\)| (?=[)?])/g, '');
}

/** Leaves a word with inner capitals, such as "iPhone", unchanged. */
function capitalizeTitle(title: string): string {
  return /^\S+[A-Z]/.test(title) ? title : title.charAt(0).toUpperCase() + title.slice(1);
}

/** Splits a typed or spoken sentence into a title and a schedule. Text that it does not understand stays the title. */
export function parseReminderPhrase({ text, language, today }: PhraseInput): ReminderPhrase {
  const grammar = GRAMMARS[language];
  const sentence = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  const body = sentence.replace(grammar.request, '').trim();
  const hasRequest = body !== sentence;

  const clauses = findClauses(body, grammar);
  const facts = clauses.reduce<Facts>((mergedFacts, clause) => ({ ...mergedFacts, ...clause.facts }), {});
  const schedule = resolveSchedule(facts, today);
  const isUnderstood = schedule !== null || (clauses.length === 1 && Object.keys(facts).join() === 'dayPeriod');
  if (!isUnderstood && !hasRequest) return { title: text.trim(), schedule: null, firstDue: null, notifyTime: null };

  const remainder = removeClauses(body, isUnderstood ? clauses : []);
  // "Tomorrow remind me to call" has its request after a clause.
  const subject = trimPunctuation(remainder.replace(grammar.request, ''));
  const title = hasRequest || subject !== remainder ? grammar.removeRequestWords(subject) : subject;
  return {
    title: capitalizeTitle(title),
    schedule,
    firstDue: schedule && computeFirstDue(schedule),
    notifyTime: isUnderstood ? resolveTime(facts) : null,
  };
}

export function hasTiming({ schedule, notifyTime }: ReminderPhrase): boolean {
  return schedule !== null || notifyTime !== null;
}

/** Tries `input.language` first. Another language wins only when it understands more of the text. */
export function parsePhraseInAnyLanguage(input: PhraseInput): ReminderPhrase {
  return LANGUAGES.filter((language) => language !== input.language)
    .map((language) => parseReminderPhrase({ ...input, language }))
    .reduce(
      (best, phrase) => (hasTiming(phrase) && phrase.title.length < best.title.length ? phrase : best),
      parseReminderPhrase(input),
    );
}

/** Returns the draft fields that `phrase` states. Spread the result over a draft: other fields are absent. */
export function getPhraseFields({ title, schedule, notifyTime }: ReminderPhrase): PhraseFields {
  return { ...(title ? { title } : {}), ...(schedule ? { schedule } : {}), ...(notifyTime ? { notifyTime } : {}) };
}
