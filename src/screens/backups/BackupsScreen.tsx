import { useState, type ReactElement } from 'react';

import { BackupRow } from './BackupRow';
import { describeBackupTime, describeRestoreError } from './describeBackup';
import { LatestBackupCard } from './LatestBackupCard';
import { selectHasItems } from './selectHasItems';
import { useBackupListing } from './useBackupListing';
import { createBackup } from '../../commands/backups/createBackup';
import { restoreBackup } from '../../commands/backups/restoreBackup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldRow } from '../../components/FieldRow';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import type { Backup } from '../../domain/backup';
import { useAppContext, useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useShowToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';

export function BackupsScreen({ navigation }: ScreenProps<'Backups'>): ReactElement {
  const context = useAppContext();
  const { clock, dialogs, logger } = context.services;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { runCommand } = useCommand();
  const showToast = useShowToast();
  const hasItems = useAppState(selectHasItems);
  const [listing, reloadListing] = useBackupListing();
  const [isBackingUp, setIsBackingUp] = useState(false);
  const [restoringBackup, setRestoringBackup] = useState<Backup | null>(null);

  async function backUpNow(): Promise<void> {
    setIsBackingUp(true);
    const outcome = await runCommand(() => createBackup(context, 'manual'));
    setIsBackingUp(false);
    reloadListing();
    if (outcome.isSuccess && outcome.value) showToast({ message: t('backups.backedUp') });
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('backups.confirmTitle'),
      message: t('backups.confirmMessage', { time: describeBackupTime(localizer, clock, backup) }),
      confirmLabel: t('common.restore'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setRestoringBackup(backup);
    try {
      await restoreBackup(context, backup);
      showToast({ message: t('backups.restored') });
    } catch (error) {
      logger.logError('restoreBackup', error);
      showToast({ message: describeRestoreError(localizer, error), isError: true });
    }
    setRestoringBackup(null);
    reloadListing();
  }

  if (listing.status !== 'loaded') {
    return (
      <StackScreen title={t('backups.title')}>
        {listing.status === 'loading' ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            title={t('backups.loadErrorTitle')}
            message={t('backups.loadErrorMessage')}
            action={{ label: t('common.tryAgain'), onPress: reloadListing }}
          />
        )}
      </StackScreen>
    );
  }

  const { backups, unreadableFiles } = listing.value;
  const [latestBackup] = backups;
  const footer = hasItems && (
    <Button
      label={t('backups.backUpNow')}
      isBusy={isBackingUp}
      disabled={restoringBackup !== null}
      onPress={() => void backUpNow()}
    />
  );

  return (
    <StackScreen title={t('backups.title')} footer={footer}>
      {unreadableFiles.length > 0 && (
        <Banner icon="warning-outline" title={t('backups.unreadable', { count: unreadableFiles.length })} />
      )}
      {latestBackup ? (
        <>
          <LatestBackupCard backup={latestBackup} backupCount={backups.length} />
          <FieldRow
            hasChevron
            icon="phone-portrait-outline"
            label={t('backups.transfer.title')}
            hint={t('backups.transferHint')}
            onPress={() => navigation.navigate('Transfer')}
          />
          <Section title={t('backups.listTitle')}>
            {backups.map((backup) => (
              <BackupRow
                key={backup.fileName}
                backup={backup}
                isRestoring={backup === restoringBackup}
                disabled={isBackingUp || restoringBackup !== null}
                onRestore={() => void confirmRestore(backup)}
              />
            ))}
          </Section>
        </>
      ) : (
        <EmptyState icon="file-tray-full-outline" title={t('backups.emptyTitle')} message={t('backups.emptyMessage')} />
      )}
    </StackScreen>
  );
}
