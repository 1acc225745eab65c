import { isDeepEqual } from '../../difference';

export interface ExtractedValue<T> {
  value: T;
  /** The line or sentence that `value` came from. */
  source: string;
}

export interface Candidate<T> extends ExtractedValue<T> {
  /** A lower rank is stronger evidence. */
  rank: number;
}

/** Returns the value on which all candidates of the best rank agree. A contradiction gives no value. */
export function selectValue<T>(
  candidates: readonly Candidate<T>[],
  isSameValue: (first: T, second: T) => boolean = isDeepEqual,
): ExtractedValue<T> | undefined {
  const bestRank = candidates.reduce((minimum, { rank }) => Math.min(minimum, rank), Infinity);
  const [first, ...others] = candidates.filter(({ rank }) => rank === bestRank);
  if (!first || others.some(({ value }) => !isSameValue(first.value, value))) return undefined;
  return { value: first.value, source: first.source };
}

export interface MatchContext {
  match: RegExpExecArray;
  /** The text from the previous match, or the start, to this one. */
  before: string;
  /** The text from this match to the next one, or the end. */
  after: string;
}

/** `pattern` must have the `g` flag. */
export function listMatches(text: string, pattern: RegExp): MatchContext[] {
  const matches = [...text.matchAll(pattern)];
  return matches.map((match, index) => {
    const previous = matches[index - 1];
    return {
      match,
      before: text.slice(previous ? previous.index + previous[0].length : 0, match.index),
      after: text.slice(match.index + match[0].length, matches[index + 1]?.index),
    };
  });
}

/** Builds a pattern that matches any of `alternatives`, which keeps long keyword lists readable. */
export function matchAny(...alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join('|'));
}
