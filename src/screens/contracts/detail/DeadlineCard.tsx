import type { ReactElement } from 'react';

import type { DetailPartProps } from './detailProps';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { STATE_ICONS } from '../../../components/reminder/ReminderRing';
import { Countdown, RingCard } from '../../../components/reminder/RingCard';
import { isDeadlineSoon } from '../../../domain/contract/contractStatus';
import { countDaysBetween } from '../../../domain/localDate';
import { computeProgress } from '../../../domain/reminder';
import { useToday } from '../../../hooks/useAppState';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeDeadlineEffect } from '../../../i18n/describeContract';

export function DeadlineCard({ reminder, status }: DetailPartProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const today = useToday();
  const { state, contract } = reminder;

  if (state !== 'active') {
    return (
      <RingCard
        progress={0}
        center={<Icon name={STATE_ICONS[state]} size={36} />}
        label={t('reminder.contract')}
        title={t(`reminder.states.${state}`)}
        caption={t(`detail.inactive.${state}`)}
      />
    );
  }

  if (status.phase !== 'running') {
    return (
      <RingCard
        progress={status.phase === 'ended' ? 0 : 1}
        center={<Icon name={status.phase === 'cancelled' ? 'checkmark' : 'flag-outline'} size={38} />}
        label={t(`contracts.detail.phases.${status.phase}`)}
        title={formatDate(status.endDate, 'dayMonthYear')}
        caption={t(status.phase === 'ended' ? 'contracts.detail.notCounted' : 'contracts.detail.countsUntilEnd')}
      />
    );
  }

  const { deadline, closedDeadline } = status;
  return (
    <>
      {closedDeadline?.reason === 'passed' && (
        <Banner
          icon="time-outline"
          title={t('contracts.detail.passedTitle')}
          message={t('contracts.detail.passedMessage', {
            deadline: formatDate(closedDeadline.cancellationDay, 'dayMonthYear'),
            termEnd: formatDate(closedDeadline.termEnd, 'dayMonthYear'),
          })}
        />
      )}
      <RingCard
        progress={computeProgress(reminder, deadline.cancellationDay, today)}
        isAlert={isDeadlineSoon(reminder, status, today)}
        center={<Countdown daysLeft={countDaysBetween(today, deadline.cancellationDay)} />}
        label={t(closedDeadline ? 'contracts.detail.nextDeadline' : 'contracts.lastCancellationDay')}
        title={formatDate(deadline.cancellationDay, 'dayMonthYear')}
        caption={describeDeadlineEffect(localizer, contract, deadline)}
      />
    </>
  );
}
