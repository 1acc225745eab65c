import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from './Avatar';
import { describeCountdown } from './describeBirthday';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import type { UpcomingBirthday } from '../../domain/birthday/upcomingBirthdays';
import { computeProgress } from '../../domain/reminder';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { capitalizeText } from '../../i18n/describeSchedule';
import { radius, spacing, useTheme } from '../../theme';

/** The countdown at the top of the detail screen. It is tinted on the birthday itself. */
export function BirthdayCard({ birthday }: { birthday: UpcomingBirthday }): ReactElement {
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const today = useToday();
  const { reminder, date, age, daysLeft } = birthday;
  const { state } = reminder;
  const occasion = age === null ? t('reminder.birthday') : t('reminder.turns', { age });
  const content =
    state === 'active'
      ? {
          progress: computeProgress(reminder, date, today),
          label: capitalizeText(describeCountdown(localizer, daysLeft)),
          title: occasion,
          caption: formatDate(date, 'weekdayDayMonth', today),
        }
      : { progress: 0, label: occasion, title: t(`reminder.states.${state}`), caption: t(`detail.inactive.${state}`) };
  const isCelebrating = state === 'active' && daysLeft === 0;
  const textStyle = isCelebrating && { color: colors.tones.pink.text };

  return (
    <View
      accessible
      style={[styles.card, { backgroundColor: isCelebrating ? colors.tones.pink.background : colors.inset }]}
    >
      <ProgressRing progress={content.progress} size={104} strokeWidth={9} color={colors.labels.pink}>
        <Avatar name={reminder.title} size={74} />
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary" style={textStyle}>
          {content.label}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.2} style={textStyle}>
          {content.title}
        </Text>
        <Text variant="caption" color="textSecondary" style={textStyle}>
          {content.caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.card,
  },
  texts: { flex: 1, minWidth: 130, gap: spacing.xxs },
});
