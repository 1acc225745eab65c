import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { TransferProgress } from '../../commands/backups/shareExport';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing, useTheme } from '../../theme';

/** The fraction of the ring at which each step starts. */
const STEP_STARTS = { key: 0.1, records: 0.4, attachments: 0.5 };

function getFraction(progress: TransferProgress): number {
  const start = STEP_STARTS[progress.step];
  return progress.step === 'attachments'
    ? start + ((1 - start) * progress.completedCount) / progress.totalCount
    : start;
}

export function TransferProgressView({ progress }: { progress: TransferProgress }): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const fraction = getFraction(progress);
  const label =
    progress.step === 'attachments'
      ? t('backups.transfer.progress.attachments', {
          position: progress.completedCount + 1,
          total: progress.totalCount,
        })
      : t(`backups.transfer.progress.${progress.step}`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.container}
    >
      <ProgressRing progress={fraction} size={128} strokeWidth={11} color={colors.brand}>
        <ActivityIndicator size="large" color={colors.text} aria-hidden />
      </ProgressRing>
      <Text variant="heading" style={[styles.text, styles.label]}>
        {label}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {t('backups.transfer.progress.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  text: { textAlign: 'center' },
  label: { marginTop: spacing.lg },
});
