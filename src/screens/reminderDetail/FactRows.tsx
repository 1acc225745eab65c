import type { ReactElement } from 'react';

import { FieldRow } from '../../components/FieldRow';
import { NotifyTimeRow } from '../../components/reminder/DetailParts';
import { getFeatureAccess } from '../../domain/plus';
import { computeUsualIntervalDays, getActiveSnooze, type Completion, type Reminder } from '../../domain/reminder';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { approximateDuration, describeDay, describeTimeSince } from '../../i18n/describeDate';
import { capitalizeText, describeNagInterval } from '../../i18n/describeSchedule';

export function FactRows({ reminder, history }: { reminder: Reminder; history: readonly Completion[] }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime, formatDate } = localizer;
  const today = useToday();
  const isNaggingEnabled = useAppState(({ settings }) => getFeatureAccess('nagging', settings) === 'available');
  const { urgent, nagMinutes, movedFrom, lastDoneOn } = reminder;
  const time = formatTime(reminder.notifyTime);
  const snoozeDate = getActiveSnooze(reminder, today);
  const usualIntervalDays = computeUsualIntervalDays(history);
  const usualInterval = usualIntervalDays === null ? null : approximateDuration(usualIntervalDays);

  return (
    <>
      <NotifyTimeRow reminder={reminder} />
      {urgent && <FieldRow icon="alarm-outline" label={t('reminder.urgent')} value={t('detail.ringsAsAlarm')} />}
      {isNaggingEnabled && nagMinutes !== null && (
        <FieldRow icon="sync-outline" label={t('editor.nag')} value={describeNagInterval(localizer, nagMinutes)} />
      )}
      {snoozeDate && (
        <FieldRow
          icon="moon-outline"
          label={t('detail.snoozedUntil')}
          value={`${describeDay(localizer, snoozeDate, today)}, ${time}`}
        />
      )}
      {movedFrom && (
        <FieldRow
          icon="swap-horizontal-outline"
          label={t('detail.movedFrom')}
          value={formatDate(movedFrom, 'dayMonth', today)}
        />
      )}
      <FieldRow
        icon="time-outline"
        label={t('detail.lastDone')}
        value={lastDoneOn ? describeTimeSince(localizer, lastDoneOn, today) : t('detail.notYet')}
        isValueMuted={!lastDoneOn}
      />
      {usualInterval && (
        <FieldRow
          icon="pulse-outline"
          label={t('detail.usually')}
          value={capitalizeText(t(`schedule.every.${usualInterval.unit}`, { count: usualInterval.count }))}
        />
      )}
    </>
  );
}
