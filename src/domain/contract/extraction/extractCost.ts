import {
  listMatches,
  matchAny,
  selectValue,
  type Candidate,
  type ExtractedValue,
  type MatchContext,
} from './candidates';
import type { Statement } from './statements';
import type { CostPeriod } from '../contract';
import { computeAnnualCost, parseAmount } from '../money';

interface Price {
  cost: string;
  costPeriod: CostPeriod | undefined;
  currency: string | undefined;
}

export interface ExtractedCost {
  cost?: ExtractedValue<string>;
  costPeriod?: ExtractedValue<CostPeriod>;
  currency?: ExtractedValue<string>;
}

const CURRENCIES: Record<string, string> = { '€': 'EUR', euro: 'EUR', '£': 'GBP', 'fr.': 'CHF', us$: 'USD' };
const CURRENCY = String.raw`€|£|(?:\bus)?\$|\b(?:euro?|chf|gbp|usd|cad|aud)(?![a-z])|\bfr\.`;
const NUMBER = String.raw`\d(?:[\d.,']*\d)?(?:[.,]-{1,2})?`;
const AMOUNT = new RegExp(`(${NUMBER}) ?(€|(?:euro?|chf|gbp|usd)\\b)(?! ?\\d)|(${CURRENCY}) ?(${NUMBER})`, 'g');
const CLAUSE_BOUNDARY = /[,;] | (?:und|and|plus|sowie|zzgl\.|zuzuglich|\+) /;

/** Only text that follows an amount starts with a space or a slash, and a rate there belongs to that amount. */
const PREVIOUS_PERIOD = /^(?: (?:pro|je|im|per|an?) | ?\/ ?)\w+/;

const UNSUPPORTED_PERIOD =
  /halbjahr|wochentlich|(?:pro|je) woche|14-tag|weekly|fortnight|(?:per|a|\/) ?(?:week|day)|half-year|semi-annual|every \w+ (?:weeks|months)|alle \w+ (?:wochen|monate)/;

/** Quarters come first, because `vierteljährlich` contains the word for yearly. */
const PERIOD_PATTERNS: [CostPeriod, RegExp][] = [
  ['quarter', /vierteljahr|quartal|quarter/],
  [
    'month',
    /monatlich|\bmtl\b|(?:\b(?:pro|je|im|per|a|each|every) |\/ ?)(?:calendar )?(?:monat|month|mo)\b|monats(?!ende|ersten)|monthly|\bpcm\b/,
  ],
  [
    'year',
    /jahrlich|(?:\b(?:pro|je|im|per|a|each|every) |\/ ?)(?:jahr|year|annum|yr)\b|jahres(?!ende|verbrauch)|annual|yearly|\bp\. ?a\./,
  ],
];

const COST_WORD =
  /preis|beitrag|gebuhr|entgelt|pramie|kosten|kostet|betrag\b|abschlag|miete|zahl(?:en|st)\b|price|\bfees?\b|charge|premium|cost|\bpay|dues|\brent/;
const TOTAL_WORD = /gesamt|summe|abschlag|zahlbeitrag|zu zahlen|\btotal|direct debit|instalment/;

/** One-off fees, promotions, insured sums, taxes, extras and unit prices. */
const OTHER_AMOUNT = matchAny(
  /einmal|anschluss(?:preis|gebuhr|kosten)|aufnahme|bereitstellung|aktivierung|einrichtung|startpaket|versand|kaution|mahn|rucklast|pauschale|geratepreis|kaufpreis/,
  /one[ -](?:off|time)|set-?up|joining|activation|upfront|enrol|initiation|installation|deposit|\blate\b|exit fee|(?:cancellation|termination|admin\w*|maintenance) (?:fee|charge)/,
  /rabatt|bonus|gutschrift|nachlass|sparen|ersparnis|\bstatt\b|ersten? (?:\S+ )?(?:monat|jahr)|bis (?:zum )?\d+\. monat|monate? 1 ?(?:-|bis)|discount|credit\b(?! card)|\bsav(?:e|ing)|first (?:\S+ )?(?:month|year)|introductory|months 1 ?-/,
  /(?:versicherungs|deckungs)summe|selbstbe|\bbis zu\b|hochst|rente|erstattung|excess|deductible|limit\b|\bup to\b|sum insured|benefit|\bcap\b/,
  /netto|\bnet\b|davon|darin|of which|^(?:\S+ )?(?:versicherungs+teuer|mwst|umsatzsteuer|vat|insurance premium tax)|option|zusatz|add-on|\bextra\b/,
  /kwh|pro (?:minute|sms|gb)|per (?:minute|text|gb|visit)|standing charge|voraussichtlich|estimated/,
);

const PAYMENT_PERIOD_LABEL =
  /^(?:zahl(?:ungs)?weise|zahlungs(?:intervall|rhythmus)|abrechnung|(?:payment|billing) (?:frequency|period|cycle)|billed|payable)/;

function findPeriod(text: string): CostPeriod | undefined {
  return PERIOD_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** A bare `$` is used by several currencies, so it yields none. */
function parseCurrency(symbol: string): string | undefined {
  return symbol === '$' ? undefined : (CURRENCIES[symbol] ?? symbol.toUpperCase());
}

/** A period directly after the amount takes precedence: in "Jahresbeitrag 96 €, zahlbar monatlich" none follows it. */
function findAmountPeriod(before: string, after: string): CostPeriod | undefined {
  const adjacentText = after.trim().split(' ').slice(0, 2).join(' ');
  const isPaymentMode = /^(?:zahlbar|payable|paid|billed|\()/.test(adjacentText);
  return (isPaymentMode ? undefined : findPeriod(adjacentText)) ?? findPeriod(before) ?? findPeriod(after);
}

function readPrice(context: MatchContext, { text, source }: Statement, isEnergy: boolean): Candidate<Price>[] {
  const [, leadingNumber, trailingSymbol, leadingSymbol, trailingNumber] = context.match;
  const before = context.before.replace(PREVIOUS_PERIOD, '').split(CLAUSE_BOUNDARY).at(-1) ?? '';
  // A trailing label belongs to the next amount.
  const after = context.after.split(CLAUSE_BOUNDARY)[0]?.replace(/\S+: $/, '') ?? '';
  const clause = `${before} ${after}`;
  // A printed price has at most two decimals, so a separator before three digits groups thousands.
  const amount = parseAmount((leadingNumber ?? trailingNumber ?? '').replace(/^([1-9]\d{0,2})[.,](\d{3})$/, '$1$2'));
  const isSplitNumber = leadingNumber !== undefined && /(?:^| )\d{1,2},? $/.test(context.before);
  if (amount.status !== 'valid' || Number(amount.amount) === 0 || isSplitNumber) return [];
  if (OTHER_AMOUNT.test(clause) || UNSUPPORTED_PERIOD.test(clause)) return [];
  // The base price of an energy tariff is a small part of its cost.
  if (isEnergy && /grund(?:preis|gebuhr)|base (?:charge|fee)/.test(clause)) return [];

  const followsPromotion = /\b(?:danach|anschliessend|ab dem|then|thereafter)\b/.test(before);
  const costPeriod = findAmountPeriod(before, after) ?? (followsPromotion ? findPeriod(text) : undefined);
  if (!costPeriod && !COST_WORD.test(clause)) return [];
  const value = { cost: amount.amount, costPeriod, currency: parseCurrency(trailingSymbol ?? leadingSymbol ?? '') };
  return [{ value, source, rank: costPeriod && TOTAL_WORD.test(clause) ? 0 : 1 }];
}

/** 20 a month and 240 a year are the same price. */
function isSamePrice(first: Price, second: Price): boolean {
  if (first.currency !== second.currency) return false;
  if (!first.costPeriod || !second.costPeriod) return first.cost === second.cost;
  const annualCost = computeAnnualCost({ cost: first.cost, costPeriod: first.costPeriod });
  return annualCost.isEqualTo(computeAnnualCost({ cost: second.cost, costPeriod: second.costPeriod }));
}

function extractPaymentPeriod(paymentStatements: readonly Statement[]): ExtractedValue<CostPeriod> | undefined {
  const candidates = paymentStatements.flatMap(({ text, source }) => {
    const value = findPeriod(text);
    return value ? [{ value, source, rank: 0 }] : [];
  });
  return selectValue(candidates);
}

export function extractCost(statements: readonly Statement[]): ExtractedCost {
  const isEnergy = statements.some(({ text }) => text.includes('kwh'));
  const candidates = statements.flatMap((statement) =>
    listMatches(statement.text, AMOUNT).flatMap((context) => readPrice(context, statement, isEnergy)),
  );
  const price = selectValue(candidates, isSamePrice);
  if (!price) return {};
  const { value, source } = price;
  const paymentStatements = statements.filter(({ text }) => PAYMENT_PERIOD_LABEL.test(text));
  if (!value.costPeriod && paymentStatements.some(({ text }) => UNSUPPORTED_PERIOD.test(text))) return {};
  return {
    cost: { value: value.cost, source },
    costPeriod: value.costPeriod ? { value: value.costPeriod, source } : extractPaymentPeriod(paymentStatements),
    currency: value.currency === undefined ? undefined : { value: value.currency, source },
  };
}
