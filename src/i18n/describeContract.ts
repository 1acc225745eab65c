import type { BigNumber } from 'bignumber.js';

import type { Localizer } from './localizer';
import {
  getNoticeCount,
  getNoticeUnit,
  type Contract,
  type ContractTerms,
  type Deadline,
  type NoticePeriod,
  type NoticeUnit,
} from '../domain/contract';
import { getEarliestEndDate } from '../domain/contract/contractStatus';
import type { LocalDate } from '../domain/localDate';
import type { MailDraft } from '../services/mailComposer/mailComposer';

const moneyFormatters = new Map<string, Intl.NumberFormat>();

/** Without `currency`, the result is a number with two decimals. */
export function formatMoney({ languageTag }: Localizer, amount: BigNumber | string, currency?: string): string {
  const key = `${languageTag} ${currency}`;
  const options: Intl.NumberFormatOptions = currency ? { style: 'currency', currency } : { minimumFractionDigits: 2 };
  const formatter = moneyFormatters.get(key) ?? new Intl.NumberFormat(languageTag, options);
  moneyFormatters.set(key, formatter);
  return formatter.format(Number(amount.toString()));
}

/** Writes the decimal string `amount` as the user would type it. */
export function formatAmountInput(localizer: Localizer, amount: string): string {
  return formatMoney(localizer, '0').includes(',') ? amount.replace('.', ',') : amount;
}

function describeDuration({ t }: Localizer, count: number, unit: NoticeUnit): string {
  return t(`contracts.durations.${unit}`, { count });
}

/** Describes a term or a renewal; 0 is possible only for a renewal. */
export function describeMonths(localizer: Localizer, monthCount: number): string {
  return monthCount === 0 ? localizer.t('contracts.noRenewal') : describeDuration(localizer, monthCount, 'months');
}

export function describeNotice(localizer: Localizer, notice: NoticePeriod, unit = getNoticeUnit(notice)): string {
  const { noticeDays, noticeMonths } = notice;
  if (noticeDays === 0 && noticeMonths === 0) return localizer.t('contracts.noNotice');
  const text = describeDuration(localizer, getNoticeCount(notice, unit), unit);
  return noticeDays > 0 && noticeMonths > 0 ? `${text} + ${describeDuration(localizer, noticeDays, 'days')}` : text;
}

/** Says when the contract ends if `deadline` is met. */
export function describeDeadlineEffect({ t, formatDate }: Localizer, terms: ContractTerms, deadline: Deadline): string {
  const date = formatDate(deadline.termEnd, 'dayMonthYear');
  return t(terms.renewalMonths === 0 ? 'contracts.detail.endsAnyway' : 'contracts.detail.endsIfCancelled', { date });
}

/** Writes a formal notice in the language of `localizer`, to the earliest end date that is possible on `today`. */
export function buildCancellationMail({ t, formatDate }: Localizer, contract: Contract, today: LocalDate): MailDraft {
  const { provider, providerEmail, customerNumber, holderName } = contract;
  const date = formatDate(contract.cancelledEndDate ?? getEarliestEndDate(contract, today), 'dayMonthYear');
  const paragraphs = [
    [
      provider && t('contracts.letter.provider', { provider }),
      customerNumber && t('contracts.letter.customerNumber', { customerNumber }),
    ],
    [t('contracts.letter.salutation')],
    [t('contracts.letter.notice', { date })],
    [t('contracts.letter.confirmation')],
    [t('contracts.letter.closing'), holderName],
  ];
  const subject = customerNumber
    ? t('contracts.letter.subjectWithNumber', { customerNumber })
    : t('contracts.letter.subject');
  return {
    recipient: providerEmail,
    subject: subject.replace(/\s+/g, ' '),
    body: paragraphs
      .map((lines) => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n'),
  };
}
