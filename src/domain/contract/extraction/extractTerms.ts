import { matchAny, selectValue, type Candidate, type ExtractedValue } from './candidates';
import { listDurations, type Duration } from './durations';
import type { Statement } from './statements';
import { MAX_RENEWAL_MONTHS, MAX_TERM_MONTHS } from '../contract';
import { createNoticePeriod, MAX_NOTICE_COUNTS, type NoticePeriod } from '../noticePeriod';

type DurationRole = 'term' | 'renewal' | 'notice' | 'unrelated';

/** A rule applies when all of its patterns match. */
interface DurationRule {
  role: DurationRole;
  before?: RegExp;
  after?: RegExp;
  statement?: RegExp;
  /** The rule does not apply when this matches the text before the duration. */
  unlessBefore?: RegExp;
}

export interface ExtractedTerms {
  minTermMonths?: ExtractedValue<number>;
  renewalMonths?: ExtractedValue<number>;
  notice?: ExtractedValue<NoticePeriod>;
}

const CONNECTORS = String.raw`(?:[ :=-]|\b(?:betragt|von|ist|gilt|eine|zunachst|jeweils|mindestens|dabei|dann|hier|sich|auf|belauft|des|ihres|deines|dieses|vertrage?s|fur|beide|seiten|parteien|this|your|agreement|contract|membership|of|is|be|will|shall|at|least|an?|lasts?|runs|for|initially|required)\b|\([^)]*\))*$`;

/** Matches `label` when only connecting words lie between it and the duration. */
function matchLabel(label: RegExp): RegExp {
  return new RegExp(`(?:${label.source})${CONNECTORS}`);
}

const RENEWAL_WORD = /verlanger|\brenew|\bextend|\bcontinues?\b|\brolls?\b/;
const CANCELLATION_WORD = /kundig|kundbar|cancel|terminat|notice|\bend (?:your|the|this|it)\b/;
const CONTRACT_WORD =
  /vertrag|mitgliedschaft|abo|versicherung|agreement|contract|membership|policy|plan\b|subscription|tariff/;

/** Periods in these statements do not belong to the ordinary term or its cancellation. */
const SPECIAL_CASE = matchAny(
  /sonderkundig|ausserordentlich|umzug|umzieh|wegzug|preis(?:ander|erhoh|anpass)|beitrags(?:erhoh|anpass)|schadenfall|versicherungsfall/,
  /probe|testphase|ruhe|pausier|stillleg|verzug|\bwir (?:konnen|durfen)|(?:konnen|durfen) wir|durch (?:uns|den (?:anbieter|versicherer|vermieter))/,
  /\bmov(?:e|ing)\b|relocat|(?:price|fee|rate)s? (?:change|increase|rise)|(?:change|increase|raise)s? (?:to |in )?(?:the|our|your) (?:price|fee|rate|terms)/,
  /\btrial\b|freez|suspen|\bwe (?:may|can|will) (?:\w+ )?(?:give|end|cancel|terminate|notify|write|send|remind|change|vary|amend)|\bwe'll (?:give|write|send|remind)/,
);

const TERM_LABEL = matchAny(
  /laufzeit|(?:vertrags|versicherungs|mindest\w*)dauer|(?:vertrags|mindest)bindung|bindungsfrist/,
  /(?:minimum|initial|fixed|contract|commitment|policy|membership)(?: \w+)? (?:term|period|length|duration)/,
  /^(?:the )?(?:term|duration)|commitment|period of (?:insurance|cover)/,
);

/** Names the term as a point in time, as in "nach Ablauf der Mindestlaufzeit". */
const TERM_REFERENCE =
  /\b(?:nach|ablauf|ende|wahrend|after|during|end of) (?:der|the|your) (?:\S+ )?\S*(?:laufzeit|term|period)\W*$/;

/** The first rule that applies decides what a duration means. */
const DURATION_RULES: DurationRule[] = [
  { role: 'unrelated', statement: SPECIAL_CASE },
  { role: 'renewal', before: /\brenews? (?:\w+ )?every $|verlangert sich (?:\w+ )?alle $/ },
  {
    role: 'unrelated',
    before:
      /\b(?:binnen|innerhalb(?: von| der)?|within|ersten?|first|nach|after|alle|every|bis zu|up to|hochstens|maximal) $/,
  },
  {
    role: 'unrelated',
    before:
      /(?:widerruf|withdraw|cooling|garantie|guarantee|zahlungs|liefer(?:zeit|frist)|restlaufzeit|remaining)[^,;]*$/,
  },
  {
    role: 'notice',
    before: matchLabel(
      /kundigungsfrist|notice period|period of notice|cancellation notice|^notice(?: to cancel)?|^kundigung:|frist fur die kundigung/,
    ),
  },
  {
    role: 'renewal',
    before: matchLabel(/verlangerung(?:szeitraum|sdauer|slaufzeit)?|folgelaufzeit|renewal(?: term| period)?s?/),
  },
  { role: 'term', before: matchLabel(TERM_LABEL), unlessBefore: TERM_REFERENCE },
  {
    role: 'notice',
    after: /^(?:'s|s'|')? ?(?:(?:prior|advance|written|of) )*(?:notice|kundigungsfrist)\b(?!:| period:)/,
  },
  {
    role: 'renewal',
    statement: RENEWAL_WORD,
    before: /\b(?:um|by)(?: jeweils| je| weitere| automatisch| an?| further| another)* $/,
  },
  {
    role: 'renewal',
    before:
      /(?:\brenew|\bextend|\brolls? over|\bcontinues?\b)[^,;]*\bfor(?: an?| further| successive| consecutive| another| additional| new| (?:period|term)s? of)* $/,
  },
  {
    role: 'unrelated',
    after:
      /^\S* ?(?:\w+ )?(?:widerruf|cooling|withdraw|money-back|right to|preisgarantie|price guarantee|gratis|kostenlos|free)/,
  },
  { role: 'notice', statement: /kundig|kundbar/, before: matchLabel(/\bfrist/) },
  { role: 'notice', statement: /kundig|kundbar/, after: /^ frist\b/ },
  { role: 'notice', statement: CANCELLATION_WORD, before: matchLabel(/\bnotice/) },
  {
    role: 'notice',
    statement: CANCELLATION_WORD,
    after:
      /^ (?:vorher|zuvor|im voraus|vor (?:\w+ ){0,2}\w*(?:ablauf|ende)|in advance|beforehand|(?:before|prior to) (?:\S+ ){0,3}(?:end|expir|renew))/,
  },
  {
    role: 'term',
    after:
      /^ (?:(?:mindest|vertrags|erst)*laufzeit|minimum (?:term|period)|initial term|fixed[ -]term|commitment)\b(?!:)/,
  },
  {
    role: 'term',
    statement: CONTRACT_WORD,
    before: /\b(?:lauft|runs|lasts)(?: zunachst| mindestens| uber| fur| for| initially)* $/,
  },
  { role: 'term', before: /\b(?:an?|your|this) $/, after: /^ (?:contract|agreement|membership|plan|policy)\b/ },
  { role: 'term', before: /(?:signed up|commit\w*) (?:for|to) (?:a minimum of |at least )?$/ },
  { role: 'term', statement: /geschlossen/, before: /\b(?:fur|auf)(?: die dauer von| zunachst)* $/ },
];

const NO_RENEWAL = matchAny(
  /endet (?:(?!nicht)\S+ ){0,6}automatisch|verlangert sich nicht|keine (?:automatische )?verlangerung|verlangerung:? (?:keine|nein|entfallt)|ohne dass es einer kundigung bedarf/,
  /(?:ends|expires) automatically|(?:does not|will not|doesn't|won't) (?:automatically |auto-)?renew\b|no automatic renewal|renewal:? (?:none|no\b)/,
);
/** A contract that continues indefinitely is stored as renewing monthly. */
const MONTHLY_RENEWAL = matchAny(
  /(?:verlanger|danach|anschliessend|nach (?:\w+ )?ablauf).*(?:unbestimmte (?:zeit|dauer)|unbefristet|monatlich kundbar)|verlanger\w+:? (?:sich )?(?:\w+ ){0,2}monatlich|von monat zu monat/,
  /month[ -]to[ -]month|rolling monthly|monthly rolling|(?:renew\w*:?|continues?|rolls on) (?:\w+ ){0,2}(?:monthly|each month|every month|indefinitely)/,
);
const YEARLY_RENEWAL =
  /von jahr zu jahr|verlanger\w+:? (?:sich )?(?:\w+ ){0,2}jahrlich|year to year|renew\w*:? (?:\w+ ){0,2}(?:annual|yearly|each year|every year)/;

const RENEWAL_PHRASES = [
  { pattern: NO_RENEWAL, months: 0 },
  { pattern: MONTHLY_RENEWAL, months: 1 },
  { pattern: YEARLY_RENEWAL, months: 12 },
];

/** Marks a notice period that applies only after the minimum term. */
const AFTER_MINIMUM_TERM = /danach|anschliessend|nach (?:ablauf|ende|der)|thereafter|after (?:that|the|this|your)/;

/** A period that counts back from a quarter's or year's end cannot be expressed by the contract's terms. */
const CALENDAR_END =
  /^[^,;]*\b(?:zum (?:ende (?:des|eines) )?(?:kalender|quartal)|end of (?:a|the) (?:calendar )?quarter)/;

function classifyDuration({ before, after }: Duration, text: string): DurationRole {
  const rule = DURATION_RULES.find(
    (patterns) =>
      (patterns.before?.test(before) ?? true) &&
      (patterns.after?.test(after) ?? true) &&
      (patterns.statement?.test(text) ?? true) &&
      !patterns.unlessBefore?.test(before),
  );
  return rule?.role ?? 'unrelated';
}

function listRenewalPhrases({ text, source }: Statement): Candidate<number>[] {
  if (SPECIAL_CASE.test(text) || /rabatt|option|bonus|garantie|discount|add-on|guarantee/.test(text)) return [];
  return RENEWAL_PHRASES.filter(({ pattern }) => pattern.test(text)).map(({ months }) => ({
    value: months,
    source,
    rank: 1,
  }));
}

export function extractTerms(statements: readonly Statement[]): ExtractedTerms {
  const terms: Candidate<number>[] = [];
  const renewals = statements.flatMap(listRenewalPhrases);
  const notices: Candidate<NoticePeriod>[] = [];

  for (const { text, source } of statements) {
    for (const duration of listDurations(text)) {
      const { count, unit, before, after } = duration;
      const role = classifyDuration(duration, text);
      const months = unit === 'months' && count > 0 ? count : Infinity;
      if (role === 'term' && months <= MAX_TERM_MONTHS) terms.push({ value: months, source, rank: 0 });
      if (role === 'renewal' && months <= MAX_RENEWAL_MONTHS) renewals.push({ value: months, source, rank: 0 });
      if (role === 'notice' && count <= MAX_NOTICE_COUNTS[unit] && !CALENDAR_END.test(after)) {
        notices.push({ value: createNoticePeriod(count, unit), source, rank: AFTER_MINIMUM_TERM.test(before) ? 1 : 0 });
      }
    }
  }
  return { minTermMonths: selectValue(terms), renewalMonths: selectValue(renewals), notice: selectValue(notices) };
}
