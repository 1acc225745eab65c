import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupRow } from './BackupRow';
import { describeBackupTime, describeRestoreError } from './describeBackup';
import { useBackupListing } from './useBackupListing';
import { recoverDatabase } from '../../commands/backups/recoverDatabase';
import { recoverBackup } from '../../commands/backups/restoreBackup';
import { FieldError } from '../../components/FieldError';
import { FieldRow } from '../../components/FieldRow';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Backup } from '../../domain/backup';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

type RecoverySource = Backup | 'empty';

interface RecoveryOptionsProps {
  onChooseImport: () => void;
  onRecovered: () => void;
}

export function RecoveryOptions({ onChooseImport, onRecovered }: RecoveryOptionsProps): ReactElement {
  const services = useServices();
  const localizer = useLocalizer();
  const { t } = localizer;
  const [listing] = useBackupListing();
  const [runningSource, setRunningSource] = useState<RecoverySource | null>(null);
  const [failure, setFailure] = useState<{ source: RecoverySource; message: string } | null>(null);

  function confirmRecovery(source: RecoverySource): Promise<boolean> {
    const texts =
      source === 'empty'
        ? {
            title: t('backups.recovery.confirmFreshTitle'),
            message: t('backups.recovery.confirmFreshMessage'),
            confirmLabel: t('backups.recovery.confirmFresh'),
          }
        : {
            title: t('backups.confirmTitle'),
            message: t('backups.recovery.confirmRestoreMessage', {
              time: describeBackupTime(localizer, services.clock, source),
            }),
            confirmLabel: t('common.restore'),
          };
    return services.dialogs.requestConfirmation({ ...texts, cancelLabel: t('common.cancel'), isDestructive: true });
  }

  async function recoverFrom(source: RecoverySource): Promise<void> {
    if (runningSource || !(await confirmRecovery(source))) return;
    setRunningSource(source);
    setFailure(null);
    try {
      await recoverDatabase(services, source === 'empty' ? undefined : (context) => recoverBackup(context, source));
      onRecovered();
    } catch (error) {
      services.logger.logError('recoverDatabase', error);
      setFailure({ source, message: describeRestoreError(localizer, error) });
    }
    setRunningSource(null);
  }

  const backups = listing.status === 'loaded' ? listing.value.backups : [];
  return (
    <>
      <Section title={t('backups.listTitle')}>
        {listing.status === 'loading' && <LoadingState />}
        {listing.status !== 'loading' && backups.length === 0 && (
          <Text color="textSecondary">
            {t(listing.status === 'failed' ? 'backups.loadErrorTitle' : 'backups.recovery.noBackups')}
          </Text>
        )}
        {backups.map((backup) => (
          <View key={backup.fileName}>
            <BackupRow
              backup={backup}
              isRestoring={backup === runningSource}
              disabled={runningSource !== null}
              onRestore={() => void recoverFrom(backup)}
            />
            {failure?.source === backup && (
              <View style={styles.error}>
                <FieldError message={failure.message} />
              </View>
            )}
          </View>
        ))}
      </Section>
      <Section title={t('backups.recovery.otherOptions')}>
        <FieldRow
          hasChevron
          icon="download-outline"
          label={t('backups.recovery.importFile')}
          hint={t('backups.recovery.importFileHint')}
          onPress={() => !runningSource && onChooseImport()}
        />
        <FieldRow
          isDestructive
          icon="refresh-outline"
          label={t('backups.recovery.startFresh')}
          error={failure?.source === 'empty' ? failure.message : undefined}
          onPress={() => void recoverFrom('empty')}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingVertical: spacing.md },
});
