import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CalendarAccessPrompt, useHasCalendarAccess } from './CalendarAccessPrompt';
import { retryCalendarSync } from '../../commands/calendar/calendarAccess';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { CheckMark } from '../../components/Checkbox';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useAppContext, useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useSettings } from '../../hooks/useSettings';
import { createStyles, spacing } from '../../theme';

function SyncWarning(): ReactElement | null {
  const { t } = useLocalizer();
  const context = useAppContext();
  const { syncStatus, calendars } = useAppState((state) => state.calendar);
  if (syncStatus === 'failed') {
    const action = { label: t('common.tryAgain'), onPress: () => retryCalendarSync(context) };
    return (
      <Banner
        icon="alert-circle-outline"
        title={t('calendar.sync.failedTitle')}
        message={t('calendar.sync.failed')}
        action={action}
      />
    );
  }
  if (!calendars.some(({ isWritable }) => isWritable)) {
    return (
      <Banner
        icon="calendar-outline"
        title={t('calendar.sync.noCalendarsTitle')}
        message={t('calendar.sync.noCalendars')}
      />
    );
  }
  if (syncStatus !== 'unavailable') return null;
  return (
    <Banner
      icon="alert-circle-outline"
      title={t('calendar.sync.unavailableTitle')}
      message={t('calendar.sync.unavailable')}
    />
  );
}

function SyncProgress(): ReactElement | null {
  const { t } = useLocalizer();
  const { syncStatus, eventCount, calendars } = useAppState((state) => state.calendar);
  const calendarId = useAppState(({ settings }) => settings.calendarId);
  const calendar = calendars.find(({ id }) => id === calendarId)?.title;
  if (syncStatus === 'syncing') return <Banner tone="gray" icon="sync-outline" title={t('calendar.sync.syncing')} />;
  if (syncStatus !== 'synced' || calendar === undefined) return null;
  return (
    <Banner
      tone="brand"
      icon="checkmark-circle-outline"
      title={t('calendar.sync.synced')}
      message={t('calendar.sync.eventCount', { count: eventCount, calendar })}
    />
  );
}

function TargetChoice(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const [{ calendarId }, changeSettings] = useSettings();
  const calendars = useAppState(({ calendar }) => calendar.calendars);
  const options = [
    { id: null, title: t('common.off'), subtitle: calendarId === null ? undefined : t('calendar.sync.offHint') },
    ...calendars
      .filter(({ isWritable }) => isWritable)
      .map(({ id, title, isLocal, accountName }) => ({
        id,
        title,
        subtitle: isLocal ? t('calendar.sync.local') : accountName,
      })),
  ];
  return (
    <View role="radiogroup" aria-label={t('calendar.sync.target')}>
      {options.map(({ id, title, subtitle }) => (
        <CardRow
          key={id}
          role="radio"
          aria-checked={id === calendarId}
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          title={title}
          subtitle={subtitle}
          leading={<CheckMark isRound isChecked={id === calendarId} />}
          onPress={() => changeSettings({ calendarId: id })}
          style={styles.option}
        />
      ))}
    </View>
  );
}

export function CalendarSyncScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const hasAccess = useHasCalendarAccess();
  const [{ calendarId }, changeSettings] = useSettings();

  if (!hasAccess) {
    return (
      <StackScreen title={t('settings.calendarSync')}>
        <CalendarAccessPrompt purpose="sync">
          {calendarId !== null && (
            <Button
              variant="plain"
              label={t('calendar.sync.turnOff')}
              onPress={() => changeSettings({ calendarId: null })}
            />
          )}
        </CalendarAccessPrompt>
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('settings.calendarSync')} subtitle={t('calendar.sync.subtitle')}>
      <SyncWarning />
      <Banner
        tone="blue"
        icon="eye-outline"
        title={t('calendar.sync.visibilityTitle')}
        message={t('calendar.sync.visibility')}
      />
      <Section title={t('calendar.sync.target')}>
        <TargetChoice />
      </Section>
      <View style={styles.status}>
        <SyncProgress />
        <Text variant="caption" color="textSecondary">
          {t('calendar.sync.oneWay')}
        </Text>
      </View>
    </StackScreen>
  );
}

const useStyles = createStyles((colors) => ({
  option: { paddingHorizontal: 0, borderBottomWidth: 1, borderBottomColor: colors.separator },
  status: { marginTop: spacing.xl },
}));
