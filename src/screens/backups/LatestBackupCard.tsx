import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeBackupTime } from './describeBackup';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { KEPT_BACKUP_COUNT, type Backup } from '../../domain/backup';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { createStyles, layout, radius, spacing } from '../../theme';

/** The ring fills as the kept backups accumulate. */
export function LatestBackupCard({ backup, backupCount }: { backup: Backup; backupCount: number }): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { clock } = useServices();
  return (
    <View style={styles.card}>
      <ProgressRing progress={Math.min(1, backupCount / KEPT_BACKUP_COUNT)} size={84} strokeWidth={8}>
        <Icon name="shield-checkmark-outline" size={32} />
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {localizer.t('backups.latest')}
        </Text>
        <Text variant="heading">{describeBackupTime(localizer, clock, backup)}</Text>
        <Text variant="caption" color="textSecondary">
          {localizer.t('backups.schedule')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    marginBottom: layout.cardGap,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
