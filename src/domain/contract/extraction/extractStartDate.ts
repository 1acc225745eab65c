import { listMatches, matchAny, selectValue, type Candidate, type ExtractedValue } from './candidates';
import type { Statement } from './statements';
import { createDate, isLocalDate, type LocalDate } from '../../localDate';

type SlashOrder = 'dayFirst' | 'monthFirst' | 'unknown';

const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'ma[iy]', 'jun', 'jul', 'aug', 'sep', 'o[ck]t', 'nov', 'de[cz]'];
const MONTH_NAME = `(?:${MONTH_PREFIXES.join('|')})[a-z]{0,6}`;
const SLASH_DATE = /\b(\d{1,2})\/(\d{1,2})\/(\d{4})\b/g;

const DATE = new RegExp(
  [
    String.raw`\b\d{4}-\d\d-\d\d\b`,
    String.raw`\b\d{1,2}\. ?\d{1,2}\. ?(?:\d{4}|\d\d)\b`,
    String.raw`\b\d{1,2}/\d{1,2}/\d{4}\b`,
    String.raw`\b\d{1,2}(?:\.|st|nd|rd|th)? ?(?:of )?${MONTH_NAME}\.?,? \d{4}\b`,
    String.raw`\b${MONTH_NAME}\.? \d{1,2}(?:st|nd|rd|th)?,? \d{4}\b`,
  ].join('|'),
  'g',
);

const CONNECTORS = String.raw`(?:[ :-]|\b(?:ist|der|am|ab|zum|dem|mit|wirkung|des|ihres|vertrage?s|mitgliedschaft|versicherung|belieferung|lieferung|is|on|the|from|of|will|be)\b|\b\w+(?:day|tag),?)*$`;

const START_LABEL = matchAny(
  /(?:\b|vertrags|versicherungs|liefer|belieferungs|laufzeit|mitglieds(?:chafts)?|abo-?|miet|leistungs|bezugs)(?:beginn|start)(?:datum|termin)?/,
  /\b(?:beginnt|startet)(?: (?:ihre?|deine?|die|der) \w+)?|beliefern (?:sie|dich)|mitglied (?:ab|seit)|eintritt(?:sdatum)?|laufzeit(?: vom)?|(?:versicherungs|vertrags)dauer(?: vom)?|(?:aktivierung|schaltung)(?:sdatum|stermin)?/,
  /\b(?:start(?:s|ed|ing)?|begins?|began|commenc(?:es?|ing|ement)|effective|inception|activation)(?: date)?|member since|period of (?:insurance|cover)|policy period/,
);
const START_BEFORE_DATE = new RegExp(`(?:${START_LABEL.source})${CONNECTORS}`);

/** Other things that start on a date. */
const OTHER_START =
  /widerruf|abbuchung|lastschrift|abschlag|zahlung|abrechnung|preis|rabatt|cooling|withdraw|payment|billing|debit|price|discount|terms (?:and|&)|nachste|verlanger|next|renew|(?:ende|ablauf) der/;

/** `03/04/2027` is read only when another date or a pound sign settles the order. */
function detectSlashOrder(statements: readonly Statement[]): SlashOrder {
  const dates = statements.flatMap(({ text }) => [...text.matchAll(SLASH_DATE)]);
  const isDayFirst = dates.some(([, first]) => Number(first) > 12) || statements.some(({ text }) => text.includes('£'));
  const isMonthFirst = dates.some(([, , second]) => Number(second) > 12);
  if (isDayFirst === isMonthFirst) return 'unknown';
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

function parseDate(text: string, slashOrder: SlashOrder): LocalDate | null {
  const [first = 0, second = 0, third = 0] = (text.match(/\d+/g) ?? []).map(Number);
  const namedMonth = MONTH_PREFIXES.findIndex((prefix) => new RegExp(prefix).test(text)) + 1;
  if (namedMonth > 0) return createDate(second, namedMonth, first);
  if (text.includes('-')) return createDate(first, second, third);
  if (text.includes('.')) return createDate(third < 100 ? 2000 + third : third, second, first);
  if (slashOrder === 'monthFirst') return createDate(third, first, second);
  return slashOrder === 'dayFirst' || first === second ? createDate(third, second, first) : null;
}

export function extractStartDate(statements: readonly Statement[]): ExtractedValue<LocalDate> | undefined {
  const slashOrder = detectSlashOrder(statements);
  const candidates = statements.flatMap(({ text, source }) =>
    listMatches(text, DATE).flatMap(({ match, before }): Candidate<LocalDate>[] => {
      if (!START_BEFORE_DATE.test(before) || OTHER_START.test(before)) return [];
      const date = parseDate(match[0], slashOrder);
      return date && isLocalDate(date) && /^(19[5-9]|20)/.test(date) ? [{ value: date, source, rank: 0 }] : [];
    }),
  );
  return selectValue(candidates);
}
