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

/** Sets a leading clause off from the title, as in "Friday: bins" and "Remind me Friday to call". */
const LEADING_CLAUSE_END = /^([,:]| to | daran| an )/;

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

function isFollowedBy(left: Clause, right: Clause, text: string): boolean {
  return left.endIndex <= right.startIndex && isSeparator(text.slice(left.endIndex, right.startIndex));
}

/** Returns the candidates that only other candidates follow, as both words do in "Call Bob Friday morning". */
function listTrailingCandidates(candidates: Clause[], text: string): Clause[] {
  const trailingCandidates: Clause[] = [];
  for (const candidate of [...candidates].sort((first, second) => second.startIndex - first.startIndex)) {
    const isTrailing =
      isSeparator(text.slice(candidate.endIndex)) ||
      trailingCandidates.some((next) => isFollowedBy(candidate, next, text) && !hasConflict(candidate, next));
    if (isTrailing) trailingCandidates.push(candidate);
  }
  return trailingCandidates;
}

/** Returns the candidates whose position is valid whichever other clauses are accepted. */
function listPositionedCandidates(candidates: Clause[], text: string): Clause[] {
  const trailingCandidates = listTrailingCandidates(candidates, text);
  return candidates.filter((candidate) => {
    const { position, startIndex, endIndex } = candidate;
    if (!position) return true;
    if (position === 'afterClause') return false;
    if (trailingCandidates.includes(candidate)) return true;
    if (!isSeparator(text.slice(0, startIndex))) return false;
    const isSetOff = LEADING_CLAUSE_END.test(text.slice(endIndex));
    return position === 'edge' || isSetOff || candidates.some((next) => isFollowedBy(candidate, next, text));
  });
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
  const positionedCandidates = listPositionedCandidates(candidates, text);
  const clauses: Clause[] = [];
  const adjoinsClause = (candidate: Clause): boolean =>
    clauses.some(
      (clause) =>
        isFollowedBy(clause, candidate, text) ||
        (candidate.position !== 'afterClause' && isFollowedBy(candidate, clause, text)),
    );
  const isAcceptable = (candidate: Clause): boolean =>
    !clauses.some((clause) => hasConflict(candidate, clause)) &&
    (positionedCandidates.includes(candidate) || adjoinsClause(candidate));
  // Each accepted clause can validate the position of a neighbour, so the search restarts.
  for (let clause = candidates.find(isAcceptable); clause; clause = candidates.find(isAcceptable)) clauses.push(clause);
  return clauses.sort((first, second) => first.startIndex - second.startIndex);
}
