import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { CurrencyTotal } from '../../../domain/contract/contractOverview';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatMoney } from '../../../i18n/describeContract';
import { createStyles, layout, radius, spacing, useTheme } from '../../../theme';
import { useContractStyle } from '../useContractStyle';

/** Cheaper contracts share one further segment. */
const MAX_SEGMENT_COUNT = 9;

function ShareBar({ total }: { total: CurrencyTotal }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const getStyle = useContractStyle();
  const segments = total.entries.slice(0, MAX_SEGMENT_COUNT).map(({ reminder, annualCost }) => ({
    name: reminder.title,
    color: getStyle(reminder).color,
    percent: annualCost.dividedBy(total.annualCost).times(100).toNumber(),
  }));
  if (total.entries.length > MAX_SEGMENT_COUNT) {
    const percent = segments.reduce((remainder, segment) => remainder - segment.percent, 100);
    segments.push({ name: t('contracts.totals.others'), color: 'gray', percent });
  }
  const shares = segments.map(({ name, percent }) => `${name} ${Math.round(percent)}%`).join(', ');

  return (
    <View accessible role="img" aria-label={t('contracts.totals.shares', { shares })} style={styles.bar}>
      {segments.map(({ color, percent }, index) => (
        <View key={index} style={[styles.segment, { flexGrow: percent, backgroundColor: colors.labels[color] }]} />
      ))}
    </View>
  );
}

export function TotalsCard({ totals }: { totals: readonly CurrencyTotal[] }): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <View style={styles.card}>
      {totals.map((total, index) => {
        const { currency, annualCost } = total;
        return (
          <View key={currency} style={index > 0 && styles.furtherTotal}>
            <Text variant="caption" color="textSecondary">
              {totals.length > 1 ? t('contracts.totals.perYearIn', { currency }) : t('contracts.totals.perYear')}
            </Text>
            <Text variant={index === 0 ? 'largeTitle' : 'heading'} maxFontSizeMultiplier={1.2}>
              {formatMoney(localizer, annualCost, currency)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('contracts.costPer.month', { amount: formatMoney(localizer, annualCost.dividedBy(12), currency) })}
            </Text>
            <ShareBar total={total} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: layout.cardGap, padding: spacing.xl, borderRadius: radius.card, backgroundColor: colors.card },
  furtherTotal: { marginTop: spacing.xl, paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.separator },
  bar: { flexDirection: 'row', gap: 3, height: 12, marginTop: spacing.lg },
  segment: { flexBasis: 0, minWidth: 4, borderRadius: 4 },
}));
