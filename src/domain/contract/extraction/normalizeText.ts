/** The word stems that the rules depend on, without diacritics. */
const KEYWORD_STEMS =
  `kundig laufzeit mindest monat woche jahr jahrlich monatlich verlanger frist beginn beitrag preis gebuhr
  abschlag nummer mitglied vertrag widerruf einmalig anschluss funf zwolf marz april juni juli betragt fruhestens spatestens
  month monthly minimum notice cancel renew initial customer number policy annual`.split(/\s+/);

/** Transliterations and the characters that text recognition returns in place of a letter. */
const LETTER_VARIANTS: Record<string, string> = {
  a: '(?:ae|[aä])',
  i: '[il1]',
  l: '[lI1]',
  m: '(?:m|rn)',
  o: '(?:oe|[oö0])',
  s: '[s5]',
  u: '(?:ue|ii|[uü])',
};

const KEYWORD_PATTERNS = KEYWORD_STEMS.map((stem) => ({
  stem,
  pattern: new RegExp([...stem].map((letter) => LETTER_VARIANTS[letter] ?? letter).join(''), 'gi'),
}));

/** Rewrites phrases into the form that the rules know. */
const PHRASE_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/ \(?(?:in )?(monate|months|wochen|weeks|tage|days)n?\)?: (\d+)$/, ': $2 $1'],
  [/ \(?in (€|euro?|chf|gbp|usd)\)?:? (?=\d)/, ': $1 '],
  [/\b(?:ein\w* )?halbe[sn] jahr(?:es)?\b|\bhalf a year\b/, '6 monate'],
  [/kundigungs ?f ?r ?i ?s ?t/, 'kundigungsfrist'],
  [/\bmonatsfrist\b/, 'frist 1 monat'],
];

/** Restores the spelling of keywords, such as `Kuendigung` and `M0nate`. */
export function repairKeywords(text: string): string {
  return KEYWORD_PATTERNS.reduce((repaired, { stem, pattern }) => repaired.replace(pattern, stem), text);
}

/** Restores digits that were recognised as letters, such as `2O24` and `l2`. */
function repairNumbers(text: string): string {
  return text.replace(/\b[\dOolI][\dOolI.,/]*\b/g, (token) =>
    /\d/.test(token) ? token.replace(/o/gi, '0').replace(/[lI]/g, '1') : token,
  );
}

/** Returns `text` in lower case, without diacritics and with recognition noise repaired. */
export function normalizeText(text: string): string {
  const plainText = repairKeywords(repairNumbers(text))
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[’‘`]/g, "'")
    .replace(/[‐–—]/g, '-');
  return PHRASE_REWRITES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), plainText);
}
