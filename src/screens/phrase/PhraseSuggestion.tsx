import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { LocalDate } from '../../domain/localDate';
import { getPhraseFields, hasTiming, parsePhraseInAnyLanguage, type ReminderPhrase } from '../../domain/phrase';
import type { ReminderDraft } from '../../domain/reminder';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { describeDay } from '../../i18n/describeDate';
import { describeLimits, describeRepeat } from '../../i18n/describeSchedule';
import type { Localizer } from '../../i18n/localizer';
import { duration, layout, radius, spacing, useTheme } from '../../theme';

interface PhraseSuggestionProps {
  draft: ReminderDraft;
  onApply: (fields: Partial<ReminderDraft>) => void;
}

/** Returns facts such as "Every other Tuesday", "Tomorrow" and "19:00", the most important first. */
function listTimingFacts(localizer: Localizer, phrase: ReminderPhrase, today: LocalDate): string[] {
  const { schedule, firstDue, notifyTime } = phrase;
  const isOneOff = schedule?.scheduleType === 'once';
  const facts = [
    schedule && !isOneOff && describeRepeat(localizer, schedule),
    firstDue && (isOneOff || firstDue !== today) && describeDay(localizer, firstDue, today),
    notifyTime && localizer.formatTime(notifyTime),
    schedule && describeLimits(localizer, schedule, today),
  ];
  return facts.filter((fact): fact is string => Boolean(fact));
}

/** Offers the schedule that the title describes. The draft changes only when the user taps it. */
export function PhraseSuggestion({ draft: { title }, onApply }: PhraseSuggestionProps): ReactElement | null {
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const { haptics } = useServices();
  const today = useToday();
  const { background, text: color } = useTheme().colors.tones.brand;
  // A title and a timing need at least two words.
  const phrase = useMemo(
    () => (title.includes(' ') ? parsePhraseInAnyLanguage({ text: title, language, today }) : null),
    [title, language, today],
  );
  if (!phrase || !hasTiming(phrase) || phrase.title === '') return null;

  const facts = listTimingFacts(localizer, phrase, today);
  const newTitle = t('phrase.suggestion.newTitle', { title: phrase.title });
  const applyPhrase = (): void => {
    haptics.playSelection();
    onApply(getPhraseFields(phrase));
  };

  return (
    <Animated.View entering={FadeIn.duration(duration.fast)} aria-live="polite">
      <Pressable
        aria-label={t('phrase.suggestion.label', { schedule: facts.join(', ') })}
        accessibilityHint={newTitle}
        onPress={applyPhrase}
        pressedScale={0.98}
        style={[styles.suggestion, { backgroundColor: background }]}
      >
        <Icon name="sparkles" size={20} color={color} />
        <View style={styles.content}>
          <View style={styles.texts}>
            <Text variant="label" style={{ color }}>
              {facts[0]}
            </Text>
            {facts.length > 1 && (
              <Text variant="caption" style={{ color }}>
                {facts.slice(1).join(' · ')}
              </Text>
            )}
            <Text variant="caption" numberOfLines={1} style={{ color }}>
              {newTitle}
            </Text>
          </View>
          <View style={[styles.action, { backgroundColor: color }]}>
            <Text variant="label" style={{ color: background }}>
              {t('phrase.suggestion.apply')}
            </Text>
          </View>
        </View>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: layout.touchTarget,
    marginVertical: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  action: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.pill },
});
