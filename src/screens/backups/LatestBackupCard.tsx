import type { ReactElement } from 'react';

import { describeBackupTime } from './describeBackup';
import { Icon } from '../../components/Icon';
import { RingCard } from '../../components/reminder/RingCard';
import { KEPT_BACKUP_COUNT, type Backup } from '../../domain/backup';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';

/** The ring fills as the kept backups accumulate. */
export function LatestBackupCard({ backup, backupCount }: { backup: Backup; backupCount: number }): ReactElement {
  const localizer = useLocalizer();
  const { clock } = useServices();
  return (
    <RingCard
      progress={Math.min(1, backupCount / KEPT_BACKUP_COUNT)}
      center={<Icon name="shield-checkmark-outline" size={36} />}
      label={localizer.t('backups.latest')}
      title={describeBackupTime(localizer, clock, backup)}
      caption={localizer.t('backups.schedule')}
    />
  );
}
