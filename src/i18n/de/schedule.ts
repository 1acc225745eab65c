import type { schedule as english } from '../en/schedule';

export const schedule: typeof english = {
  once: 'einmalig',
  every: {
    days_one: 'jeden Tag',
    days_other: 'alle {{count}} Tage',
    weeks_one: 'jede Woche',
    weeks_other: 'alle {{count}} Wochen',
    months_one: 'jeden Monat',
    months_other: 'alle {{count}} Monate',
    years_one: 'jedes Jahr',
    years_other: 'alle {{count}} Jahre',
  },
  everyOtherWeekday: 'jeden zweiten {{weekday}}',
  nthWeekday_one: 'jeden {{nth}} {{weekday}} im Monat',
  nthWeekday_other: 'alle {{count}} Monate am {{nth}} {{weekday}}',
  lastDay_one: 'jeden Monat am letzten Tag',
  lastDay_other: 'alle {{count}} Monate am letzten Tag',
  nth: {
    first: 'ersten',
    second: 'zweiten',
    third: 'dritten',
    fourth: 'vierten',
    last: 'letzten',
  },
  fromCompletion: 'gezählt ab dem Erledigen',
  fixed: 'zu festen Terminen',
  monthRange: '{{first}} bis {{last}}',
  until: 'bis {{date}}',
  nag: {
    minutes: 'Alle {{count}} Min.',
    hours_one: 'Jede Stunde',
    hours_other: 'Alle {{count}} Stunden',
  },
};
