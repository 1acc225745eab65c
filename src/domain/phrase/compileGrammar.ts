import type { Facts } from './facts';
import type { Grammar, Position, Rule, Slot } from './grammar';

export interface Matcher {
  expression: RegExp;
  position?: Position;
  /** True for a date without a start or end marker, which `Grammar.titleContext` can claim for the title. */
  isPlainDate: boolean;
  readFacts: (match: RegExpMatchArray) => Facts;
}

export interface CompiledGrammar {
  matchers: Matcher[];
  unsupportedExpressions: RegExp[];
}

// `\b` treats umlauts as boundaries. These also keep "Monday's", "Montag-Termin" and "1.5" in one piece.
const WORD_START = '(?<![\\wÀ-ÿ#/-]|\\d[.,:])';
const WORD_END = "(?![\\wÀ-ÿ%€]|['’/-][\\wÀ-ÿ]|[.,:]\\d)";

function disableCaptures(pattern: string): string {
  return pattern.replace(/\((?!\?)/g, '(?:');
}

/** Returns the expression, and the slot of each of its capture groups in order. */
function compilePattern(pattern: string, grammar: Grammar): { expression: RegExp; slots: Slot[] } {
  const slots: Slot[] = [];
  const source = disableCaptures(pattern).replace(/\{([a-z]+)\}/gi, (_placeholder, name: string) => {
    const slot = grammar.slots[name];
    if (!slot) throw new Error(`Pattern "${pattern}" uses the unknown slot "${name}".`);
    slots.push(slot);
    return `(${disableCaptures(slot.pattern)})`;
  });
  return { expression: new RegExp(`${WORD_START}(?:${source})${WORD_END}`, 'gi'), slots };
}

function compileRule(rule: Rule, grammar: Grammar): Matcher {
  const { expression, slots } = compilePattern(rule.pattern, grammar);
  const readFacts = (match: RegExpMatchArray): Facts =>
    slots.reduce<Facts>((facts, slot, index) => {
      const text = match[index + 1];
      return text ? { ...facts, ...slot.readFacts(text.toLowerCase()) } : facts;
    }, rule.facts ?? {});
  return { expression, position: rule.position, isPlainDate: false, readFacts };
}

function compileMarkedRule({ pattern, facts }: Rule, key: 'start' | 'end', grammar: Grammar): Matcher {
  const marker = key === 'start' ? grammar.startMarker : grammar.endMarker;
  const matcher = compileRule({ pattern: `${marker} (${pattern})`, facts }, grammar);
  const readFacts = (match: RegExpMatchArray): Facts => {
    const { dayPeriod, ...dateFacts } = matcher.readFacts(match);
    return dayPeriod ? { [key]: dateFacts, dayPeriod } : { [key]: dateFacts };
  };
  return { ...matcher, readFacts };
}

export function compileGrammar(grammar: Grammar): CompiledGrammar {
  const markedRules = [
    ...grammar.dateRules.filter(({ position }) => position !== 'afterClause'),
    ...grammar.markedDatePatterns.map((pattern) => ({ pattern })),
  ];
  return {
    matchers: [
      ...grammar.rules.map((rule) => compileRule(rule, grammar)),
      ...grammar.dateRules.map((rule) => ({ ...compileRule(rule, grammar), isPlainDate: true })),
      ...markedRules.map((rule) => compileMarkedRule(rule, 'start', grammar)),
      ...markedRules.map((rule) => compileMarkedRule(rule, 'end', grammar)),
    ],
    unsupportedExpressions: grammar.unsupportedPatterns.map((pattern) => compilePattern(pattern, grammar).expression),
  };
}
