import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { computeContractDates, findNextDeadline, type ContractTerms } from '../../../domain/contract';
import type { LocalDate } from '../../../domain/localDate';
import { useToday } from '../../../hooks/useAppState';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeDeadlineEffect } from '../../../i18n/describeContract';
import type { Localizer } from '../../../i18n/localizer';
import { radius, spacing, useTheme } from '../../../theme';

function describeDeadline(
  localizer: Localizer,
  terms: ContractTerms,
  today: LocalDate,
): { title: string; caption: string } {
  const { t, formatDate } = localizer;
  const { termEnd, lastCancellationDay } = computeContractDates({ terms, today });
  const deadline = findNextDeadline(terms, today);
  if (!deadline) {
    const date = formatDate(termEnd, 'dayMonthYear');
    return {
      title: t('contracts.editor.noDeadline'),
      caption: t(termEnd < today ? 'contracts.row.ended' : 'contracts.row.expiring', { date }),
    };
  }
  const sentences = [describeDeadlineEffect(localizer, terms, deadline)];
  if (lastCancellationDay < today)
    sentences.push(t('contracts.passedDeadline', { date: formatDate(lastCancellationDay, 'dayMonthYear') }));
  return { title: formatDate(deadline.cancellationDay, 'dayMonthYear'), caption: sentences.join(' ') };
}

/** `terms` is `null` while a field is missing. */
export function DeadlinePreview({ terms }: { terms: ContractTerms | null }): ReactElement {
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const today = useToday();
  const content = terms && describeDeadline(localizer, terms, today);
  const { background, text: color } = content
    ? colors.tones.brand
    : { background: colors.inset, text: colors.textSecondary };
  return (
    <View accessible aria-live="polite" style={[styles.card, { backgroundColor: background }]}>
      <Text variant="label" style={{ color }}>
        {localizer.t('contracts.lastCancellationDay')}
      </Text>
      {content && (
        <Text variant="heading" style={{ color }}>
          {content.title}
        </Text>
      )}
      <Text variant="caption" style={{ color }}>
        {content?.caption ?? localizer.t('contracts.editor.deadlinePending')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, marginTop: spacing.xs, padding: spacing.xl, borderRadius: radius.card },
});
