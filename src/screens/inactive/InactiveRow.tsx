import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '../../components/CardRow';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { countDaysBetween } from '../../domain/localDate';
import { getDueDate, type Reminder } from '../../domain/reminder';
import { getPurgeTime } from '../../domain/trash';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenReminder } from '../../hooks/useOpenReminder';
import { useServices } from '../../hooks/useServices';
import { describeOccasion } from '../../i18n/describeReminder';
import { createStyles, layout, radius, spacing, useTheme } from '../../theme';

const PURGE_WARNING_DAYS = 3;

interface InactiveRowProps {
  reminder: Reminder;
  onActivate: () => void;
  onOpenMenu: () => void;
}

/** Returns the days left in the trash, or the last completion of a paused or archived reminder. */
function useStatus(reminder: Reminder): { text: string; isWarning: boolean } | null {
  const { t, formatDate } = useLocalizer();
  const { clock } = useServices();
  const today = useToday();
  const { state, lastDoneOn } = reminder;
  if (state === 'trashed') {
    const count = Math.max(0, countDaysBetween(today, clock.getLocalDateTime(getPurgeTime(reminder)).date));
    return { text: t('trash.daysLeft', { count }), isWarning: count <= PURGE_WARNING_DAYS };
  }
  if (!lastDoneOn) return null;
  return { text: t('trash.lastDone', { date: formatDate(lastDoneOn, 'dayShortMonth', today) }), isWarning: false };
}

export function InactiveRow({ reminder, onActivate, onOpenMenu }: InactiveRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const openReminder = useOpenReminder();
  const status = useStatus(reminder);
  const { title } = reminder;
  const isPaused = reminder.state === 'paused';
  const occasion = reminder.contract
    ? t('reminder.contract')
    : describeOccasion(localizer, reminder, getDueDate(reminder, today) ?? today);

  return (
    <View style={styles.row}>
      <CardRow
        title={title}
        aria-label={[title, status?.text, occasion].filter(Boolean).join(', ')}
        onPress={() => openReminder(reminder)}
        style={styles.content}
        subtitle={
          <>
            {status && (
              <Text
                variant="caption"
                color={status.isWarning ? 'danger' : 'textSecondary'}
                style={status.isWarning && styles.warning}
              >
                {status.text}
              </Text>
            )}
            {status ? ` · ${occasion}` : occasion}
          </>
        }
      />
      <Pressable
        aria-label={t(isPaused ? 'trash.resumeLabel' : 'trash.restoreLabel', { title })}
        onPress={onActivate}
        pressedScale={0.88}
        style={styles.target}
      >
        <View style={styles.button}>
          <Icon name={isPaused ? 'play' : 'arrow-undo'} size={18} color={colors.tones.brand.text} />
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        color={colors.textSecondary}
        label={t('trash.menuLabel', { title })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1, paddingRight: spacing.md },
  warning: { fontWeight: '600' },
  target: { width: layout.touchTarget, height: layout.touchTarget, padding: 3 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tones.brand.background,
  },
}));
