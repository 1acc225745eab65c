import { normalizeText } from './normalizeText';

/** One sentence or one labelled line. */
export interface Statement {
  /** As the document has it, for display. */
  source: string;
  /** The result of `normalizeText`, for matching. */
  text: string;
}

/** These limits bound the matching time for any input. */
const MAX_DOCUMENT_LENGTH = 200_000;
const MAX_STATEMENT_LENGTH = 600;

const WRAPPED_LINE_LENGTH = 50;
const LABELLED_LINE = /^[^:.,]{2,40}:/;
const LIST_ITEM = /^([-–•*§]|\(?\d{1,2}[.)] [A-ZÄÖÜ])/;
const SENTENCE_START = /^(?:Der|Die|Das|Dein|Deine|Ihr|Wir|The|This|You|Your|We) /;
const CONTINUATION_WORD =
  /(?:\b(?:von|vom|mit|am|zum|um|der|die|das|den|eine[mnrs]?|und|beträgt|of|the|an?|on|for|by|is|and)|[,:])$/;
const VALUE_START = /^(?:[€£$] ?|(?:EUR|CHF|GBP|USD) ?|[A-Z]{1,4}[- ]?)?\d/;
const ABBREVIATION =
  /(?:\b(?:nr|no|inkl|incl|zzgl|mtl|ca|bzw|ggf|co|str|mwst|ust|abs|mind|min|ref|[a-z])|(?:^|\s)\d{1,2})\.$/i;

/** A row or a column of several values belongs to several labels, and which to which is unknown. */
function isTableValue(line: string, nextLine: string): boolean {
  const hasSeveralValues = /\d ?\D{3,12} [€£$]?\d{1,3}\b/.test(line) && line.length < WRAPPED_LINE_LENGTH;
  return VALUE_START.test(line) && (hasSeveralValues || (VALUE_START.test(nextLine) && !LIST_ITEM.test(nextLine)));
}

function isContinuation(previousLine: string, line: string, nextLine: string): boolean {
  if (previousLine === '' || line === '' || LABELLED_LINE.test(line)) return false;
  if (previousLine.length < WRAPPED_LINE_LENGTH && isTableValue(line, nextLine)) return false;
  if (CONTINUATION_WORD.test(previousLine) || /[a-zäöü]-$/.test(previousLine)) return true;
  if (/[.!?]$/.test(previousLine)) return ABBREVIATION.test(previousLine) && !/^[A-ZÄÖÜ][a-z]+ .*\d/.test(line);
  if (LIST_ITEM.test(line) || SENTENCE_START.test(line)) return false;
  const isLabelAboveValue = !/\d/.test(previousLine) && VALUE_START.test(line);
  const isWrappedProse = previousLine.length >= WRAPPED_LINE_LENGTH && !/\d[.,]\d\d/.test(previousLine.slice(-14));
  return isLabelAboveValue || isWrappedProse || (previousLine.split(' ').length > 4 && /^[a-zäöü]/.test(line));
}

function joinLines(paragraph: string, line: string): string {
  const isHyphenated = /[a-zäöü]-$/.test(paragraph.slice(-2)) && /^[a-zäöü]/.test(line);
  return isHyphenated ? paragraph.slice(0, -1) + line : `${paragraph} ${line}`;
}

function listParagraphs(lines: readonly string[]): string[] {
  const paragraphs: string[] = [];
  lines.forEach((line, index) => {
    const paragraph = isContinuation(lines[index - 1] ?? '', line, lines[index + 1] ?? '')
      ? paragraphs.pop()
      : undefined;
    paragraphs.push(paragraph === undefined ? line : joinLines(paragraph, line));
  });
  return paragraphs;
}

function splitSentences(paragraph: string): string[] {
  const sentences: string[] = [];
  let words: string[] = [];
  for (const word of paragraph.split(' ')) {
    const previousWord = words.at(-1) ?? '';
    const endsSentence = /[.!?]$/.test(previousWord) && /^[A-ZÄÖÜ]/.test(word) && !ABBREVIATION.test(previousWord);
    if (endsSentence || word === '|' || word === '·' || word === '•') {
      sentences.push(words.join(' '));
      words = [];
    }
    if (!/^[|·•]$/.test(word)) words.push(word);
  }
  return [...sentences, words.join(' ')];
}

/** Returns the trimmed lines of `documentText`, with dot leaders and runs of white space collapsed. */
export function splitLines(documentText: string): string[] {
  return documentText
    .slice(0, MAX_DOCUMENT_LENGTH)
    .normalize('NFKC')
    .replace(/\u00AD/g, '')
    .split(/\r\n|[\n\r\f]/)
    .map((line) =>
      line
        .replace(/[._]{3,}/g, ' ')
        .replace(/\s+/g, ' ')
        .trim(),
    );
}

/** Joins wrapped lines, and labels with the value under them, then splits the result into sentences. */
export function splitStatements(lines: readonly string[]): Statement[] {
  return listParagraphs(lines)
    .flatMap(splitSentences)
    .filter((source) => source !== '' && source.length <= MAX_STATEMENT_LENGTH)
    .map((source) => ({ source, text: normalizeText(source) }));
}
