import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldRow } from '../../components/FieldRow';
import type { IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { PlannedNotification } from '../../domain/notifications';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenReminder } from '../../hooks/useOpenReminder';
import { describeDay } from '../../i18n/describeDate';
import { spacing } from '../../theme';

const ROW_COUNT = 5;

const KIND_ICONS = {
  task: 'checkbox-outline',
  birthday: 'balloon-outline',
  contract: 'document-text-outline',
  early: 'hourglass-outline',
  gift: 'gift-outline',
  snooze: 'moon-outline',
  nag: 'sync-outline',
  summary: 'list-outline',
} satisfies Record<string, IconName>;

function UpcomingRow({ notification }: { notification: PlannedNotification }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const today = useToday();
  const openReminder = useOpenReminder();
  const { reminder, date, time } = notification;
  const kind = notification.kind === 'due' ? notification.reminder.kind : notification.kind;
  const timeText = t('notifications.upcoming.time', {
    day: describeDay(localizer, date, today),
    time: formatTime(time),
  });
  return (
    <FieldRow
      icon={KIND_ICONS[kind]}
      label={reminder?.title ?? t('notifications.summary.label')}
      hint={`${timeText} · ${t(`notifications.upcoming.kinds.${kind}`)}`}
      hasChevron={reminder !== undefined}
      onPress={reminder && (() => openReminder(reminder))}
    />
  );
}

export function UpcomingSection(): ReactElement {
  const { t } = useLocalizer();
  const notifications = useAppState((state) => state.notifications.plan.notifications);
  return (
    <Section title={t('notifications.upcoming.title')}>
      {notifications.length === 0 && (
        <Text variant="caption" color="textSecondary" style={styles.empty}>
          {t('notifications.upcoming.empty')}
        </Text>
      )}
      {notifications.slice(0, ROW_COUNT).map((notification) => (
        <UpcomingRow key={`${notification.reminder?.id} ${notification.fireAt}`} notification={notification} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.md },
});
