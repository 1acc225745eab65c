import { compileGrammar, type CompiledGrammar } from './compileGrammar';
import type { Facts } from './facts';
import type { Grammar, Position } from './grammar';

/** A part of the text, from `startIndex` up to but excluding `endIndex`, that describes the schedule. */
export interface Clause {
  startIndex: number;
  endIndex: number;
  position?: Position;
  facts: Facts;
}

const compiledGrammars = new Map<Grammar, CompiledGrammar>();

/** Compiles on first use, which keeps the expressions out of app start-up. */
function getCompiledGrammar(grammar: Grammar): CompiledGrammar {
  const compiledGrammar = compiledGrammars.get(grammar) ?? compileGrammar(grammar);
  compiledGrammars.set(grammar, compiledGrammar);
  return compiledGrammar;
}

function listCandidates(text: string, grammar: Grammar): Clause[] {
  return getCompiledGrammar(grammar).matchers.flatMap(({ expression, position, isPlainDate, readFacts }) =>
    [...text.matchAll(expression)]
      .map((match) => ({
        startIndex: match.index,
        endIndex: match.index + match[0].length,
        position,
        facts: readFacts(match),
      }))
      .filter(({ startIndex }) => !isPlainDate || !grammar.titleContext.test(text.slice(0, startIndex))),
  );
}

function isSeparator(text: string): boolean {
  return /^[\s,;:.!?()–-]*$/.test(text);
}

function hasValidPosition(clause: Clause, acceptedClauses: Clause[], text: string): boolean {
  const isAdjacent = (left: Clause, right: Clause): boolean =>
    left.endIndex <= right.startIndex && isSeparator(text.slice(left.endIndex, right.startIndex));
  if (!clause.position || acceptedClauses.some((other) => isAdjacent(other, clause))) return true;
  if (clause.position === 'afterClause') return false;

  const textAfter = text.slice(clause.endIndex);
  if (isSeparator(textAfter) || acceptedClauses.some((other) => isAdjacent(clause, other))) return true;
  const beginsText = isSeparator(text.slice(0, clause.startIndex));
  return beginsText && (clause.position === 'edge' || /^([,:]| to | daran| an )/.test(textAfter));
}

/** Lists the facts that no second clause may state. "Tomorrow" fixes the day and month too. */
function listClaimedKeys({ facts }: Clause): string[] {
  const keys = Object.keys(facts);
  return facts.offsetUnit === 'day' ? [...keys, 'day', 'month'] : keys;
}

function hasConflict(first: Clause, second: Clause): boolean {
  if (first.startIndex < second.endIndex && second.startIndex < first.endIndex) return true;
  // In "Weekly review every Friday", the leading word is part of the title.
  if (first.position && first.startIndex === 0 && first.facts.unit && second.facts.impliedUnit) {
    return second.startIndex > first.endIndex + 2;
  }
  const claimedKeys = listClaimedKeys(second);
  return listClaimedKeys(first).some((key) => claimedKeys.includes(key));
}

/** Prefers the longer clause, then the one without a position restriction, then the later one. */
function compareCandidates(first: Clause, second: Clause): number {
  const getLength = ({ startIndex, endIndex }: Clause): number => endIndex - startIndex;
  return (
    getLength(second) - getLength(first) ||
    Number(Boolean(first.position)) - Number(Boolean(second.position)) ||
    second.startIndex - first.startIndex
  );
}

/** Returns the schedule clauses of `text` in text order; none when it states a recurrence that has no schedule. */
export function findClauses(text: string, grammar: Grammar): Clause[] {
  if (getCompiledGrammar(grammar).unsupportedExpressions.some((expression) => text.search(expression) >= 0)) return [];

  const candidates = listCandidates(text, grammar).sort(compareCandidates);
  const clauses: Clause[] = [];
  const isAcceptable = (candidate: Clause): boolean =>
    !clauses.some((clause) => hasConflict(candidate, clause)) && hasValidPosition(candidate, clauses, text);
  // Each accepted clause can validate the position of a neighbour, so the search restarts.
  for (let clause = candidates.find(isAcceptable); clause; clause = candidates.find(isAcceptable)) clauses.push(clause);
  return clauses.sort((first, second) => first.startIndex - second.startIndex);
}
