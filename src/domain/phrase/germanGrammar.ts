import { LAST_DAY } from './facts';
import { GERMAN_SLOTS } from './germanWords';
import { ISO_DATE_PATTERN, type Grammar, type Rule } from './grammar';

const ALWAYS = '(immer |jeweils )?';
const EVERY = `${ALWAYS}(an )?(jede[mnrs]?|alle)!?`;
const ON = `${ALWAYS}((am|zum|den|dem) )?`;
const AT = `${ALWAYS}(um|gegen|ab) `;
const NEXT = '(nächste|naechste|kommende)[mnrs]?';
/** Includes compounds such as "Montagabend". */
const WEEKDAY = '{weekday}( ?{dayPeriod})?';
const ANY_WEEKDAY = `(${WEEKDAY}|{shortWeekday}\\.?)`;
const YEAR = '( {year})?';
const OF_THE_MONTH = '(im monat|(des|eines) monats)';
const OF_EVERY = '(eines |in )?jede[mns]';
const DAY_AND_MONTH = '(({day} ?|{dayNumber} ){month}|{dayNumber}\\. ?{monthNumber}\\.)';
const CLOCK_TIME = '({hour}([:.]{minute})?|(?!eine){spokenHour}) ?uhr';

const DATE_RULES: Rule[] = [
  { pattern: '(noch )?heute( {dayPeriod})?', facts: { offset: 0, offsetUnit: 'day' } },
  { pattern: 'morgen( {dayPeriod})?', facts: { offset: 1, offsetUnit: 'day' } },
  { pattern: '(ü|ue)bermorgen( {dayPeriod})?', facts: { offset: 2, offsetUnit: 'day' } },
  { pattern: '(heute )?in {offset} {offsetUnit}' },
  { pattern: `((im|in der|des) )?${NEXT} {offsetUnit}` },
  { pattern: '((im|in der) )?übernächste[nrs]? {offsetUnit}', facts: { offset: 2 } },
  { pattern: 'diese[nrs]? {offsetUnit}', facts: { offset: 0 }, position: 'afterClause' },
  { pattern: `((am|dem) )?(${NEXT} )?${WEEKDAY}|am {shortWeekday}\\.?` },
  { pattern: '(?!so um){shortWeekday}\\.?(?=,? (um )?\\d+(:| uhr))' },
  { pattern: `diese[mn] ${WEEKDAY}`, facts: { offset: 0, offsetUnit: 'day' } },
  { pattern: `(am )?übernächsten ${WEEKDAY}`, facts: { offset: 2, offsetUnit: 'week' } },
  { pattern: `(am|dieses|(am )?${NEXT}) wochenende`, facts: { weekday: 6 } },
  { pattern: `${ON}(${ANY_WEEKDAY},? (de[mnr] )?)?${DAY_AND_MONTH}( ?{year})?` },
  { pattern: `${ON}({dayNumber}\\.{monthNumber}\\.{shortYear}|${ISO_DATE_PATTERN})` },
  { pattern: '(am|zum) {dayNumber}\\.{monthNumber}' },
  { pattern: `${ALWAYS}(am|zum) (?=\\d){day}(?! (advent|stock|platz|tag|geburtstag|mal))` },
  { pattern: `${ALWAYS}(am|zum) {day}( tag)?`, position: 'edge' },
  { pattern: `${ON}{nth} ${WEEKDAY} im {month}${YEAR}` },
  { pattern: `am {nth} ${WEEKDAY}` },
  { pattern: `${ON}ende {month}${YEAR}`, facts: { day: LAST_DAY } },
  { pattern: `anfang {month}${YEAR}`, facts: { day: 1 } },
  { pattern: `mitte {month}${YEAR}`, facts: { day: 15 } },
  { pattern: `${ON}(monatsende|ende (des|dieses) monats)`, facts: { day: LAST_DAY } },
  { pattern: `${ON}(monatsanfang|monatsbeginn)`, facts: { day: 1 } },
  { pattern: `${ON}(jahresende|ende (des|dieses) jahres)`, facts: { day: LAST_DAY, month: 12 } },
  { pattern: `${ON}ende (des )?${NEXT} monats`, facts: { day: LAST_DAY, offsetUnit: 'month' } },
  { pattern: 'am letzten( tag)?', facts: { day: LAST_DAY }, position: 'end' },
  { pattern: `im {month}${YEAR}` },
];

const REPEAT_RULES: Rule[] = [
  { pattern: `(und )?(dann |danach )?(einmal )?${EVERY} ({interval} |{ordinalInterval} )?{unit}` },
  { pattern: 'alle (anderthalb|eineinhalb|1,5) jahre', facts: { interval: 18, unit: 'month' } },
  { pattern: '(ein ?mal|1 ?x|1[- ]?mal) ((pro|im|am|die|in der) {unit}|{frequency})' },
  { pattern: '(zwei ?mal|2 ?x|2[- ]?mal) ((pro|im) jahr|jährlich)', facts: { unit: 'halfYear' } },
  { pattern: '({interval}-?)?{frequency}' },
  { pattern: `${EVERY} {dayPeriod}`, facts: { unit: 'day' } },
  { pattern: `${EVERY} ${ANY_WEEKDAY}`, facts: { impliedUnit: 'week' } },
  { pattern: `${ALWAYS}{weekday}({dayPeriod})?s|(immer|jeweils) (am )?${WEEKDAY}`, facts: { impliedUnit: 'week' } },
  { pattern: `${EVERY} wochenende|immer am wochenende`, facts: { impliedUnit: 'week', weekday: 6 } },
  {
    pattern: `${EVERY} (zweiten|2\\.|anderen) ${ANY_WEEKDAY}`,
    facts: { impliedUnit: 'week', isEveryOtherWeekday: true },
  },
  { pattern: `(${EVERY} |${ON}){nth} ${ANY_WEEKDAY} ${OF_THE_MONTH}`, facts: { impliedUnit: 'month' } },
  { pattern: `(${EVERY}|immer am) (?!zweite|2){nth} ${ANY_WEEKDAY}`, facts: { impliedUnit: 'month' } },
  { pattern: `${ON}{nth} ${ANY_WEEKDAY} ${OF_EVERY} {unit}` },
  { pattern: `${EVERY} {nth} ${ANY_WEEKDAY} im {month}`, facts: { impliedUnit: 'year' } },
  { pattern: `(${EVERY} |${ON}){day}( tag)? ${OF_THE_MONTH}`, facts: { impliedUnit: 'month' } },
  { pattern: `${ON}{day}( tag)? ${OF_EVERY} {unit}` },
  { pattern: `(${EVERY}|(immer|jeweils) (am|zum)) {day}`, facts: { impliedUnit: 'month' } },
  { pattern: `(${EVERY} |${ON})monatserste[nr]|${EVERY} monatsanfang`, facts: { impliedUnit: 'month', day: 1 } },
  {
    pattern: `(${EVERY} |${ON})(letzte[nr]( tag)? ${OF_THE_MONTH}|monatsletzte[nr])`,
    facts: { impliedUnit: 'month', day: LAST_DAY },
  },
  {
    pattern: `(${EVERY}|(immer|jeweils) (am|zum)) (monatsende|letzten tag)`,
    facts: { impliedUnit: 'month', day: LAST_DAY },
  },
  { pattern: `${ON}(letzten( tag)?|ende) ${OF_EVERY} monats?`, facts: { unit: 'month', day: LAST_DAY } },
  { pattern: `${ON}anfang ${OF_EVERY} monats`, facts: { unit: 'month', day: 1 } },
  {
    pattern: `(${EVERY}|(immer|jeweils) (am|im)) (${DAY_AND_MONTH}|{month})`,
    facts: { impliedUnit: 'year' },
  },
  { pattern: '(von )?{seasonStart}( bis | ?[-–] ?){seasonEnd}|zwischen {seasonStart} und {seasonEnd}' },
  { pattern: 'für {duration} {durationUnit}|{duration} {durationUnit} lang', position: 'afterClause' },
  {
    pattern: '(nach|ab) (der )?erledigung|nach dem letzten mal',
    facts: { anchorMode: 'completion' },
    position: 'afterClause',
  },
];

const TIME_RULES: Rule[] = [
  { pattern: `(${AT}|bis )?${CLOCK_TIME}( {minute}(?= |$))?` },
  { pattern: `${AT}({spokenHour} uhr {spokenMinute}|{hour}(:{minute}| ?h))` },
  { pattern: `${AT}{hourFraction} {spokenHour}( uhr)?` },
  { pattern: '{hourFraction} {spokenHour}( uhr)?', position: 'end' },
  { pattern: `${AT}({spokenMinute} nach|{minutesBefore} vor) {spokenHour}( uhr)?` },
  { pattern: `${AT}({hour}\\.{minute}|{spokenHour})`, position: 'end' },
  { pattern: '{hour}:{minute}', position: 'afterClause' },
  { pattern: `${AT}mitternacht`, facts: { hour: 0 } },
  { pattern: `${ALWAYS}({dayPeriod}s|(am|gegen|in der) {dayPeriod})` },
  { pattern: '(?!morgen){dayPeriod}', position: 'afterClause' },
];

const SEPARABLE_PREFIXES =
  'ab|an|auf|aus|bei|durch|ein|fest|frei|her|heraus|hin|hinaus|hoch|los|mit|nach|raus|rein|runter|sauber|um|vor|weg|zu|zurück|zusammen';
const INFIXED_INFINITIVE = new RegExp(`(^| )(${SEPARABLE_PREFIXES})zu([a-zäöüß]{3,}n)$`);

/** Turns "daran, den Müll rauszubringen" into "den Müll rausbringen", and "an den Termin" into "Termin". */
function removeRequestWords(title: string): string {
  return title
    .replace(/^(bitte )?(daran|dran)?[,:]? ?(dass ich |dass |ans |an (den |die |das )?)?/, '')
    .replace(/(^| )zu ([a-zäöüß]+n)$/, '$1$2')
    .replace(INFIXED_INFINITIVE, '$1$2$3');
}

export const GERMAN_GRAMMAR: Grammar = {
  slots: GERMAN_SLOTS,
  dateRules: DATE_RULES,
  markedDatePatterns: [`{month}${YEAR}`, '(dem |zum )?(?=\\d){day}', '(dem )?{dayNumber}\\.{monthNumber}'],
  startMarker: '(ab|beginnend( ab| mit)?|erstmals|erstmalig|zum ersten mal|start(end)?|vom(?=.* bis ))',
  endMarker: '(bis( einschließlich| spätestens)?|spätestens|endet)',
  rules: [...REPEAT_RULES, ...TIME_RULES],
  unsupportedPatterns: [
    `${ANY_WEEKDAY}s?( (und|oder|&|bis) (am |jeden )?|, ?| ?[-–/] ?)${ANY_WEEKDAY}s?`,
    `(${EVERY}|am) {day}(,| und| &) (am )?({day}|letzten)`,
    `(${EVERY}|im) {month}(,| und| &) (im )?{month}`,
    `(${CLOCK_TIME}|{hour}:{minute}|um {hour}|{dayPeriod}s) und (um )?(${CLOCK_TIME}|{hour}:{minute}|{dayPeriod}s)`,
    `${EVERY} ({interval} )?(stunden?|minuten?)`,
    `(${EVERY}|an|ersten|letzten) (werk|wochen|arbeits)tag(en)?|(werk|wochen)tags`,
    '(fünften|5\\.) {weekday}',
    '(?!ein|1\\D){interval}[- ]?(mal|x) ((pro|im|am|die|in der) (tag|woche|monat)|täglich|wöchentlich|monatlich)',
    '(ende|anfang|letzten tag) (eines )?jede[ns] (quartals|jahres)',
    'außer (am |im )?({weekday}s?|wochenende|{month})',
  ],
  titleContext: /(^| )(für|von|vom|seit|vor|nach|guten|letzten|vergangenen) $/i,
  request:
    /^(bitte )?(erinnere? mich( bitte)?|erinnerung:|denke?(?= (daran|dran|an) )|nicht vergessen|vergiss nicht)(?![a-z])/i,
  removeRequestWords,
};
