import type { ReactElement } from 'react';
import { View } from 'react-native';

import { requestCalendarPermission } from '../../commands/calendar/calendarAccess';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStyles, radius, spacing, useTheme, type ToneName } from '../../theme';
import { OnboardingStep, type StepProps } from '../onboarding/OnboardingStep';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 3;

/** The marked days of the illustration, by day of the month. */
const MARKED_DAYS: Record<number, { icon: IconName; tone: ToneName }> = {
  4: { icon: 'gift', tone: 'pink' },
  9: { icon: 'water', tone: 'blue' },
  13: { icon: 'leaf', tone: 'green' },
  19: { icon: 'gift', tone: 'pink' },
};

function CalendarArt(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate } = useLocalizer();
  const today = useToday();

  function renderDay(day: number): ReactElement {
    const mark = MARKED_DAYS[day];
    return (
      <View key={day} style={[styles.day, mark && { backgroundColor: colors.tones[mark.tone].background }]}>
        {mark ? (
          <Icon name={mark.icon} size={17} color={colors.tones[mark.tone].text} />
        ) : (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
            {day}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={styles.card}>
        <Text variant="subheading" maxFontSizeMultiplier={1} style={styles.month}>
          {formatDate(today, 'month')}
        </Text>
        {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
              renderDay(weekIndex * DAYS_PER_WEEK + dayIndex + 1),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Asks for the permission only; sync stays off until the user chooses a calendar. */
export function CalendarStep({ onContinue }: StepProps): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  return (
    <OnboardingStep
      art={<CalendarArt />}
      title={t('calendar.onboarding.title')}
      message={t('calendar.onboarding.message')}
      action={{
        label: t('calendar.onboarding.action'),
        onPress: () => void runCommand(requestCalendarPermission).then(onContinue),
      }}
      onSkip={onContinue}
    />
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.tones.brand.background,
  },
  card: {
    width: '100%',
    maxWidth: 300,
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  month: { margin: spacing.xs },
  week: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.checkbox },
}));
