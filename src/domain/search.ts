import type { Reminder } from './reminder';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const NON_ASCII = /[\u0080-\uffff]/;

/** Removes case and accents. `ß` becomes `ss`, so the result can be longer than `text`. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}

export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Reminders are immutable, so the object identity is a valid cache key. */
const foldedTextCache = new WeakMap<Reminder, string>();

function getFoldedText(reminder: Reminder): string {
  let text = foldedTextCache.get(reminder);
  if (text === undefined) {
    text = foldText(`${reminder.title}\n${reminder.notes}`);
    foldedTextCache.set(reminder, text);
  }
  return text;
}

/** Returns the reminders outside the trash whose title, notes or category name contain every term. */
export function searchReminders(
  reminders: Iterable<Reminder>,
  terms: readonly string[],
  categoryNames: ReadonlyMap<string, string>,
): Reminder[] {
  const categories = [...categoryNames].map(([id, name]) => ({ id, foldedName: foldText(name) }));
  let matches = [...reminders].filter(({ state }) => state !== 'trashed');
  for (const term of terms) {
    const categoryIds = new Set<string | null>(
      categories.filter(({ foldedName }) => foldedName.includes(term)).map(({ id }) => id),
    );
    matches = matches.filter(
      (reminder) => getFoldedText(reminder).includes(term) || categoryIds.has(reminder.categoryId),
    );
  }
  return matches;
}

/** Splits `text` into consecutive segments that do or do not match one of the folded `terms`. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const characters = [...text];
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const isMatchAtOffset = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (let offset = foldedText.indexOf(term); offset >= 0; offset = foldedText.indexOf(term, offset + 1)) {
      isMatchAtOffset.fill(true, offset, offset + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let endOffset = 0;
  characters.forEach((character, index) => {
    endOffset += foldedCharacters[index]?.length ?? 0;
    const isMatch = isMatchAtOffset[endOffset - 1] ?? false;
    const last = segments.at(-1);
    if (last?.isMatch === isMatch) last.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
