import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeBackupTime } from './describeBackup';
import { CardRow } from '../../components/CardRow';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { Backup, BackupReason } from '../../domain/backup';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { createStyles, useTheme } from '../../theme';

const REASON_ICONS: Record<BackupReason, IconName> = {
  daily: 'time-outline',
  manual: 'person-outline',
  beforeRestore: 'arrow-undo-outline',
  beforeImport: 'download-outline',
};

interface BackupRowProps {
  backup: Backup;
  isRestoring: boolean;
  disabled: boolean;
  onRestore: () => void;
}

export function BackupRow({ backup, isRestoring, disabled, onRestore }: BackupRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { t } = localizer;
  const time = describeBackupTime(localizer, useServices().clock, backup);
  const details = `${t('backups.itemCount', { count: backup.itemCount })} · ${t(`backups.reasons.${backup.reason}`)}`;
  return (
    <CardRow
      title={time}
      subtitle={details}
      aria-label={t('backups.restoreLabel', { time, details })}
      aria-busy={isRestoring}
      disabled={disabled}
      onPress={onRestore}
      leading={<IconTile icon={REASON_ICONS[backup.reason]} tone={backup.reason === 'daily' ? 'later' : 'brand'} />}
      trailing={
        isRestoring ? (
          <ActivityIndicator color={colors.ring} />
        ) : (
          <Icon name="chevron-forward" size={18} color={colors.outline} />
        )
      }
      style={styles.row}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: 0, borderBottomWidth: 1, borderBottomColor: colors.separator },
}));
