import { ENGLISH_SLOTS } from './englishWords';
import { LAST_DAY } from './facts';
import { ISO_DATE_PATTERN, type Grammar, type Rule } from './grammar';

const EVERY = '(every!?|each)';
const ON = '((due )?on |due )?';
const AT = '((at|by)( about| around)? |around |@ ?)';
const WEEKDAY = '({weekday}|{shortWeekday})';
const YEAR = '(,? {year})?';
const OF_THE_MONTH = '(of|in) (the|a) month';
const DAY_AND_MONTH = '({day}( of)?|{dayNumber}) {month}';
const MONTH_AND_DAY = '{month}\\.? (the )?{day}';
const SLASH_DATE = '({highDay}/{monthNumber}|{monthNumber}/{highDay})';
const MERIDIEM_TIME = '({hour}([:.]{minute})?|{spokenHour}( {spokenMinute})?) ?{meridiem}';

const DATE_RULES: Rule[] = [
  { pattern: '(due |later )?today', facts: { offset: 0, offsetUnit: 'day' } },
  { pattern: 'this {dayPeriod}', facts: { offset: 0, offsetUnit: 'day' } },
  { pattern: 'tonight', facts: { offset: 0, offsetUnit: 'day', dayPeriod: 'evening' } },
  { pattern: '(due )?(tomorrow|tmrw?)', facts: { offset: 1, offsetUnit: 'day' } },
  { pattern: `${ON}(the )?day after tomorrow`, facts: { offset: 2, offsetUnit: 'day' } },
  { pattern: "(due )?(in|within) ({offset} |an? )?{offsetUnit}('?s?'? time)?" },
  { pattern: 'in a couple of {offsetUnit}', facts: { offset: 2 } },
  { pattern: '(?<!every )(in )?({offset}|an?) {offsetUnit} from (now|today)' },
  { pattern: '(in )?a week (from )?tomorrow', facts: { offset: 8, offsetUnit: 'day' } },
  { pattern: 'a week (on|from) {weekday}', facts: { offset: 1, offsetUnit: 'week' } },
  { pattern: '(of )?next {offsetUnit}' },
  { pattern: '(of )?this {offsetUnit}', facts: { offset: 0 }, position: 'afterClause' },
  { pattern: '(the )?{offsetUnit} after next', facts: { offset: 2 } },
  { pattern: `(on |due (on )?){weekday}|${ON}(next|this coming) ${WEEKDAY}` },
  { pattern: `${ON}this ${WEEKDAY}`, facts: { offset: 0, offsetUnit: 'day' } },
  { pattern: `${ON}${WEEKDAY}`, position: 'end' },
  { pattern: '(this|next|(at|on|over) the) weekend', facts: { weekday: 6 } },
  { pattern: `${ON}(${WEEKDAY},? )?(the )?(${DAY_AND_MONTH}|${MONTH_AND_DAY})${YEAR}` },
  { pattern: `on (${WEEKDAY},? )?{month}\\.? {dayNumber}${YEAR}` },
  { pattern: `${ON}{month}\\.? {dayNumber}${YEAR}`, position: 'edge' },
  { pattern: `${ON}(${ISO_DATE_PATTERN}|{dayNumber}\\.{monthNumber}\\.{year})` },
  { pattern: `${ON}${SLASH_DATE}/({year}|{shortYear})|on ${SLASH_DATE}` },
  { pattern: '(due )?on (the {day}( day)?|day {dayNumber})', position: 'edge' },
  { pattern: '(the )?{day}', position: 'afterClause' },
  { pattern: `${ON}(the )?{nth} ${WEEKDAY} (of|in) {month}${YEAR}` },
  { pattern: `on the {nth} ${WEEKDAY}`, position: 'edge' },
  { pattern: `((at|on|by) )?(the )?(end|last day) of {month}${YEAR}`, facts: { day: LAST_DAY } },
  { pattern: `((at|on) )?(the )?(start|beginning) of {month}${YEAR}`, facts: { day: 1 } },
  { pattern: '((at|by) )?((the )?end of (the |this )?month|month[- ]end)', facts: { day: LAST_DAY } },
  { pattern: '((at|by) )?(the )?end of (the |this )?year', facts: { day: LAST_DAY, month: 12 } },
  { pattern: '((at|on) )?(the )?(end|last day) of next month', facts: { day: LAST_DAY, offsetUnit: 'month' } },
  { pattern: 'on the last day', facts: { day: LAST_DAY }, position: 'end' },
  { pattern: `(in|next) {month}${YEAR}`, position: 'edge' },
];

const REPEAT_RULES: Rule[] = [
  { pattern: `(and )?(then )?(repeat(s|ing)? )?(once )?${EVERY} (single |{interval} ?|{ordinalInterval} )?{unit}` },
  { pattern: `${EVERY} (other|couple of) {unit}|on alternate {unit}`, facts: { interval: 2 } },
  { pattern: `${EVERY} (year and a half|one and a half years|1\\.5 years)`, facts: { interval: 18, unit: 'month' } },
  { pattern: '(once|one time) (a|per) {unit}|(once|repeat(s|ing)?) {frequency}|on an? {frequency} basis' },
  { pattern: '({interval}[- ](?=weekly|monthly|yearly))?{frequency}', position: 'edge' },
  { pattern: `${EVERY} {dayPeriod}`, facts: { unit: 'day' } },
  { pattern: `(on )?${EVERY} ${WEEKDAY}s?|on {weekday}s`, facts: { impliedUnit: 'week' } },
  { pattern: '{weekday}s|(on )?{weekday} {dayPeriod}s', facts: { impliedUnit: 'week' }, position: 'edge' },
  { pattern: `${EVERY} weekend|(at|on) weekends`, facts: { impliedUnit: 'week', weekday: 6 } },
  {
    pattern: `(on )?(${EVERY} (other|second|2nd|two|2)|(every )?alternat(e|ing)) ${WEEKDAY}s?`,
    facts: { impliedUnit: 'week', isEveryOtherWeekday: true },
  },
  { pattern: `(on )?(the |${EVERY} )?{nth} ${WEEKDAY} ${OF_THE_MONTH}`, facts: { impliedUnit: 'month' } },
  { pattern: `(on )?${EVERY} (?!second|2nd){nth} ${WEEKDAY}`, facts: { impliedUnit: 'month' } },
  { pattern: `(on )?(the |${EVERY} )?{nth} ${WEEKDAY} ((of|in) )?${EVERY} ({interval} )?{unit}` },
  { pattern: `(on )?(the )?{nth} ${WEEKDAY} (of|in) every other {unit}`, facts: { interval: 2 } },
  { pattern: `${EVERY} {nth} ${WEEKDAY} (of|in) {month}`, facts: { impliedUnit: 'year' } },
  { pattern: `(on )?(the |${EVERY} )?{day}( day)? ${OF_THE_MONTH}`, facts: { impliedUnit: 'month' } },
  { pattern: `(on )?(the )?{day}( day)? of ${EVERY} ({interval} )?{unit}` },
  { pattern: `(on )?${EVERY} {day}`, facts: { impliedUnit: 'month' }, position: 'edge' },
  {
    pattern: `(on )?((the )?last( day)? of (the )?month|${EVERY} (last day( of the month)?|month[- ]end))`,
    facts: { impliedUnit: 'month', day: LAST_DAY },
  },
  {
    pattern: `((on|at) )?(the )?(last( day)?|end) of ${EVERY} month`,
    facts: { unit: 'month', day: LAST_DAY },
  },
  { pattern: `(at )?(the )?(start|beginning) of ${EVERY} month`, facts: { unit: 'month', day: 1 } },
  {
    pattern: `${EVERY} (${DAY_AND_MONTH}|${MONTH_AND_DAY}|{month}( {dayNumber})?)`,
    facts: { impliedUnit: 'year' },
  },
  { pattern: '(from |between )?{seasonStart}( (to|through|until|till) | ?[-–] ?){seasonEnd}' },
  { pattern: 'between {seasonStart} and {seasonEnd}' },
  { pattern: 'for (the next )?({duration}|an?) {durationUnit}', position: 'afterClause' },
  {
    pattern: "(after|from) (completion|(it's |it is |last )?done|the last time)",
    facts: { anchorMode: 'completion' },
    position: 'afterClause',
  },
];

const TIME_RULES: Rule[] = [
  { pattern: `${AT}?${MERIDIEM_TIME}` },
  { pattern: `${AT}{hour}:{minute}|${AT}?{spokenHour} o['’]?clock|${AT}{hourFraction} {spokenHour}( ?{meridiem})?` },
  { pattern: `${AT}({spokenMinute} past|{minutesBefore} to) {spokenHour}( ?{meridiem})?`, position: 'edge' },
  { pattern: `${AT}({hour}\\.{minute}|{spokenHour}( {spokenMinute})?)`, position: 'end' },
  { pattern: '{hour}:{minute}|{hourFraction} {spokenHour}', position: 'afterClause' },
  { pattern: `${AT}(12 )?(noon|midday)`, facts: { hour: 12 } },
  { pattern: `${AT}midnight`, facts: { hour: 0 } },
  { pattern: '(in the|at) {dayPeriod}s?', position: 'edge' },
  { pattern: '{dayPeriod}s?', position: 'afterClause' },
];

export const ENGLISH_GRAMMAR: Grammar = {
  slots: ENGLISH_SLOTS,
  dateRules: DATE_RULES,
  markedDatePatterns: ['{weekday}', `{month}( {dayNumber})?${YEAR}`, 'the {day}'],
  startMarker: '(start(s|ing)?( from)?|beginning|from|as of|first due)',
  endMarker: '(until|till?|through|ending|ends|by)',
  rules: [...REPEAT_RULES, ...TIME_RULES],
  unsupportedPatterns: [
    `${WEEKDAY}s?(,? (and|or|&|to|through) (on |every )?|, ?| ?[-–/] ?)${WEEKDAY}s?`,
    `(${EVERY}|on the) ({day}|{dayNumber})(,| and| &) (the )?({day}|last)`,
    `${EVERY} {month}(,| and| &) {month}`,
    `(${MERIDIEM_TIME}|{hour}:{minute}|at {hour}|{dayPeriod}) and (at )?(${MERIDIEM_TIME}|{hour}:{minute}|{dayPeriod})`,
    `${EVERY} (other |{interval} )?(hours?|minutes?|mins?)`,
    `(${EVERY}|on|first|last) (week|work|working |business )days?`,
    `(${EVERY}|the) (fifth|5th) {weekday}`,
    '(twice|{interval} times) ((a|per|every) (day|week|month)|daily|weekly|monthly)',
    `(last day|end|start|beginning) of ${EVERY} (?!month)\\w+`,
    `except (on |in )?({weekday}s?|weekends?|{month})`,
  ],
  titleContext: /\b(for|of|about|last|since|before|after|black|good|easter|cyber) $/i,
  request:
    /^(please,? |(can|could) you (please )?)?(remind me|(set|add|create) (a |an? new )?reminder( for)?|reminder:|remember(?= to )|(don['’]t|do not) (let me )?forget)(?![a-z])/i,
  removeRequestWords: (title) => title.replace(/^(to|that|about|of) (I (need|have) to )?|(,? please\??|\?)$/gi, ''),
};
