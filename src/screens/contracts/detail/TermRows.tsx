import type { ReactElement } from 'react';

import type { DetailPartProps } from './detailProps';
import { FieldRow } from '../../../components/FieldRow';
import { NotifyTimeRow } from '../../../components/reminder/DetailParts';
import { Section } from '../../../components/Section';
import { computeAnnualCost } from '../../../domain/contract';
import { getActiveSnooze } from '../../../domain/reminder';
import { useToday } from '../../../hooks/useAppState';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeMonths, describeNotice, formatMoney } from '../../../i18n/describeContract';
import { describeDay } from '../../../i18n/describeDate';

const TEXT_ROWS = [
  { field: 'provider', icon: 'business-outline' },
  { field: 'customerNumber', icon: 'id-card-outline' },
  { field: 'providerEmail', icon: 'mail-outline' },
] as const;

export function TermRows({ reminder, status }: DetailPartProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const today = useToday();
  const { contract } = reminder;
  const { cost, costPeriod, currency } = contract;
  const annualCost = computeAnnualCost(contract);
  const time = formatTime(reminder.notifyTime);
  const snoozeDate = getActiveSnooze(reminder, today);

  return (
    <Section title={t('contracts.detail.terms')}>
      {!annualCost.isZero() && (
        <FieldRow
          icon="cash-outline"
          label={t('contracts.fields.cost')}
          value={t(`contracts.costPer.${costPeriod}`, { amount: formatMoney(localizer, cost, currency) })}
        />
      )}
      {!annualCost.isZero() && costPeriod !== 'year' && (
        <FieldRow
          icon="pie-chart-outline"
          label={t('contracts.totals.perYear')}
          value={formatMoney(localizer, annualCost, currency)}
        />
      )}
      <FieldRow
        icon="lock-closed-outline"
        label={t('contracts.fields.minTermMonths')}
        value={describeMonths(localizer, contract.minTermMonths)}
      />
      <FieldRow
        icon="repeat-outline"
        label={t('contracts.fields.renewalMonths')}
        value={describeMonths(localizer, contract.renewalMonths)}
      />
      <FieldRow
        icon="hourglass-outline"
        label={t('contracts.fields.notice')}
        value={describeNotice(localizer, contract)}
      />
      {TEXT_ROWS.filter(({ field }) => contract[field] !== '').map(({ field, icon }) => (
        <FieldRow key={field} icon={icon} label={t(`contracts.fields.${field}`)} value={contract[field]} />
      ))}
      {status.phase === 'running' && reminder.state === 'active' && <NotifyTimeRow reminder={reminder} />}
      {snoozeDate && (
        <FieldRow
          icon="moon-outline"
          label={t('detail.snoozedUntil')}
          value={`${describeDay(localizer, snoozeDate, today)}, ${time}`}
        />
      )}
    </Section>
  );
}
