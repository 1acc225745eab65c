import { MAX_NOTICE_DAYS, MAX_NOTICE_MONTHS, type ContractTerms } from './contract';

export const NOTICE_UNITS = ['days', 'weeks', 'months'] as const;

export type NoticeUnit = (typeof NOTICE_UNITS)[number];
export type NoticePeriod = Pick<ContractTerms, 'noticeDays' | 'noticeMonths'>;

export const MAX_NOTICE_COUNTS: Record<NoticeUnit, number> = {
  days: MAX_NOTICE_DAYS,
  weeks: Math.floor(MAX_NOTICE_DAYS / 7),
  months: MAX_NOTICE_MONTHS,
};

/** Months are never converted to days: 90 days before 31 December is two days later than 3 months. */
export function createNoticePeriod(count: number, unit: NoticeUnit): NoticePeriod {
  if (unit === 'months') return { noticeDays: 0, noticeMonths: count };
  return { noticeDays: unit === 'weeks' ? count * 7 : count, noticeMonths: 0 };
}

/** Returns the largest unit that expresses `notice` as a whole number. */
export function getNoticeUnit({ noticeDays, noticeMonths }: NoticePeriod): NoticeUnit {
  if (noticeMonths > 0 || noticeDays === 0) return 'months';
  return noticeDays % 7 === 0 ? 'weeks' : 'days';
}

export function getNoticeCount({ noticeDays, noticeMonths }: NoticePeriod, unit: NoticeUnit): number {
  if (unit === 'months') return noticeMonths;
  return unit === 'weeks' ? Math.ceil(noticeDays / 7) : noticeDays;
}
