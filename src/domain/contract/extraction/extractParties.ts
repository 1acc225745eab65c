import { selectValue, type Candidate, type ExtractedValue } from './candidates';
import { repairKeywords } from './normalizeText';
import type { Statement } from './statements';

const MAX_NAME_LENGTH = 80;
const MAX_LINE_LENGTH = 300;
const LETTERHEAD_LINE_COUNT = 3;

const LEGAL_FORM = String.raw`(?:GmbH & Co\.? (?:KGaA|KG|OHG)|g?GmbH|GMBH|AG|SE|KG|OHG|UG|GbR|eG|e\. ?V\.|VVaG|a\. ?G\.|Ltd|LTD|Limited|LIMITED|plc|PLC|LLC|LLP|Inc\b\.?|Corp\b\.?)`;
const NAME_WORD = String.raw`(?:[A-ZÄÖÜ\d][\wÄÖÜäöüßé&'’.+-]*|&)`;
const COMPANY = new RegExp(String.raw`((?:${NAME_WORD},? ){1,6}?)${LEGAL_FORM}(?![\wäöü-])`);
/** Names that the start of a line delimits: a lower-case brand, or a municipal utility without a legal form. */
const LINE_START_COMPANY = new RegExp(
  String.raw`^[a-zäöü][\wäöüß.-]+ ${LEGAL_FORM}(?![\wäöü-])|^Stadtwerke [A-ZÄÖÜ][\wäöüß-]+(?=$|,| [·|•])`,
);
const PROVIDER_LABEL =
  /^(?:(?:ihr|dein|your) )?(?:anbieter|versicherer|lieferant|vertragspartner|provider|supplier|insurer) ?: ?([^,;|·•]+)/i;

/** Companies that a contract names besides its provider. */
const THIRD_PARTY =
  /bank\b|iban|sparkasse|netzbetreiber|messstellen|vermittl|makler|bisherig|vorversorger|vorversicher|arbeitgeber|inkasso|schufa|\bkunde:|firma:|broker|previous|network operator|distribut|employer|arranged by|customer:/i;

/** Capitalised words that precede a company name without being part of it. */
const NON_NAME_WORD =
  /^(?:die|der|ihre?|deine?|the|your|from|with|between|\S*(?:vertrag|bestätigung|zusammenfassung|schein)|agreement|contract|summary|\d{4,}|.*,)$/i;

/** A name after these words may be the tail of a longer one, as in "Gesellschaft für Sport und Freizeit GmbH". */
const NAME_CONNECTOR = /\b(?:für|und|am|of|and) $/;
const NAME_INTRODUCTION = /zwischen|between|behalf/i;

const NUMBER_SUFFIX = String.raw`[ -]?(?:nummer|nr\b\.?|number|no\b\.?|id\b|ref(?:erence)?\b\.?|#)`;
const IDENTIFIER =
  /^[ :#.]*(?:(?:lautet|ist|is)[ :]+)?((?:[A-Z]{1,4} )?[A-Z\d][A-Z\d./-]*(?: \d[\d./-]*(?= |$|[,;)]))*)(\S?)/;
const TRAILING_DATE = / \d{1,2}(?:\.\d\d?\.\d{2,4}\b(?!\.\d)|\.? [A-Z][a-zä]{2,8} \d{4}).*/;

/** Another label directly before this one makes both the header of a table. */
const PRECEDING_HEADER = /(?:nummer|nr\.?|datum|number|no\.|date) $/i;

/** In order of preference. A policy or contract number identifies the contract when no customer number is given. */
const NUMBER_LABELS = [
  new RegExp(
    `\\b(?:kunden|kd\\.?|mitglieds?|customer(?: account)?|member(?:ship)?|subscriber|abo)${NUMBER_SUFFIX}`,
    'i',
  ),
  new RegExp(
    `\\b(?:(?:versicherungs(?:schein)?|policen?|policy|account|vertragskonto)${NUMBER_SUFFIX}|vertragskonto)`,
    'i',
  ),
  new RegExp(`\\b(?:vertrags|contract|agreement)${NUMBER_SUFFIX}`, 'i'),
];

function findCompanyName(line: string): string | undefined {
  const match = COMPANY.exec(line);
  if (!match) return LINE_START_COMPANY.exec(line)?.[0];
  const words = (match[1] ?? '').trim().split(' ');
  // The last word may end in a comma, as in "Example, Inc.".
  const nameIndex = words.slice(0, -1).findLastIndex((word) => NON_NAME_WORD.test(word)) + 1;
  const precedingText = line.slice(0, match.index);
  const isCutOff = nameIndex === 0 && NAME_CONNECTOR.test(precedingText) && !NAME_INTRODUCTION.test(precedingText);
  return isCutOff ? undefined : match[0].split(' ').slice(nameIndex).join(' ');
}

function readProvider(line: string, lineIndex: number): Candidate<string>[] {
  if (line.length > MAX_LINE_LENGTH || THIRD_PARTY.test(line)) return [];
  const labelledName = PROVIDER_LABEL.exec(line)?.[1]?.trim();
  const name = labelledName ? (findCompanyName(labelledName) ?? labelledName) : findCompanyName(line);
  // A digit inside a word is recognition noise.
  if (!name || name.length > MAX_NAME_LENGTH || /[a-z]\d[a-z]/i.test(name)) return [];
  if (labelledName) return [{ value: name, source: line, rank: 0 }];
  return [{ value: name, source: line, rank: lineIndex < LETTERHEAD_LINE_COUNT ? 1 : 2 }];
}

/** Finds a labelled provider, else the company in the letterhead, else the only company that the text names. */
export function extractProvider(lines: readonly string[]): ExtractedValue<string> | undefined {
  const candidates = lines.filter(Boolean).flatMap(readProvider);
  return selectValue(candidates, (first, second) => first.toLowerCase() === second.toLowerCase());
}

function readIdentifier(text: string): string | undefined {
  const [, identifier = '', nextCharacter = ''] = IDENTIFIER.exec(text.replace(TRAILING_DATE, '')) ?? [];
  const value = identifier.replace(/[./-]+$/, '');
  // Unlike a date or an amount, an identifier may contain letters, so a doubtful character cannot be repaired.
  const hasNoise = /\w/.test(nextCharacter) || /\d[OI]|[OI]\d/.test(value);
  return /\d.*\d.*\d/.test(value) && !hasNoise ? value : undefined;
}

function readCustomerNumber({ source }: Statement, previous: Statement | undefined): Candidate<string>[] {
  if (/sort code|bank|iban|routing/i.test(source) || /sort code|routing/.test(previous?.text ?? '')) return [];
  const text = repairKeywords(source);
  return NUMBER_LABELS.flatMap((label, rank) => {
    const match = label.exec(text);
    if (!match || PRECEDING_HEADER.test(text.slice(0, match.index))) return [];
    const value = readIdentifier(text.slice(match.index + match[0].length));
    return value === undefined ? [] : [{ value, source, rank }];
  });
}

export function extractCustomerNumber(statements: readonly Statement[]): ExtractedValue<string> | undefined {
  return selectValue(statements.flatMap((statement, index) => readCustomerNumber(statement, statements[index - 1])));
}
