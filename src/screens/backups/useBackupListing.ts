import { useCallback } from 'react';

import { listBackups, type BackupListing } from '../../commands/backups/backupFiles';
import { useAsyncValue, type AsyncState } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';

export function useBackupListing(): [listing: AsyncState<BackupListing>, reload: () => void] {
  const services = useServices();
  const loadListing = useCallback(() => listBackups(services), [services]);
  return useAsyncValue('listBackups', loadListing);
}
