import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '../../../components/CardRow';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { ContractEntry } from '../../../domain/contract/contractOverview';
import { countDaysBetween } from '../../../domain/localDate';
import { useToday } from '../../../hooks/useAppState';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useOpenReminder } from '../../../hooks/useOpenReminder';
import { formatMoney } from '../../../i18n/describeContract';
import { joinNumberAndWord } from '../../../i18n/joinNumberAndWord';
import { useContractStyle } from '../useContractStyle';

function StatusLine({ entry: { reminder, status, group } }: { entry: ContractEntry }): ReactElement | string {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  if (status.phase !== 'running')
    return t(`contracts.row.${status.phase}`, { date: formatDate(status.endDate, 'dayShortMonth', today) });
  if (reminder.state === 'paused') return t('contracts.row.paused');

  const { cancellationDay } = status.deadline;
  if (group !== 'soon')
    return t('contracts.row.cancelBy', {
      date: joinNumberAndWord(formatDate(cancellationDay, 'dayShortMonth', today)),
    });
  const count = countDaysBetween(today, cancellationDay);
  return (
    <>
      <Text variant="caption" color="danger" style={styles.daysLeft}>
        {count === 0 ? t('contracts.row.lastDay') : t('contracts.row.daysLeft', { count })}
      </Text>
      {` ${t('contracts.row.toCancel')}`}
    </>
  );
}

export function ContractRow({ entry }: { entry: ContractEntry }): ReactElement {
  const localizer = useLocalizer();
  const openReminder = useOpenReminder();
  const { reminder, group, annualCost } = entry;
  const { icon, color } = useContractStyle()(reminder);
  const amount = formatMoney(localizer, annualCost, reminder.contract.currency);
  const isBilled = group !== 'ended' && !annualCost.isZero();
  return (
    <CardRow
      title={reminder.title}
      subtitle={<StatusLine entry={entry} />}
      leading={<IconTile icon={icon} tone={group === 'ended' ? 'gray' : color} />}
      trailing={
        isBilled && (
          <Text
            variant="label"
            aria-label={localizer.t('contracts.costPer.year', { amount })}
            maxFontSizeMultiplier={1.15}
          >
            {amount}
          </Text>
        )
      }
      onPress={() => openReminder(reminder)}
    />
  );
}

const styles = StyleSheet.create({
  daysLeft: { fontWeight: '700' },
});
