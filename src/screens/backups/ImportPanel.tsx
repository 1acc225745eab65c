import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportForm } from './ImportForm';
import type { ApplyExport } from './useExportImport';
import { importData, type ImportResult } from '../../commands/backups/importData';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldRow } from '../../components/FieldRow';
import { useAppContext } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';

interface ImportPanelProps {
  onBusyChange: (isBusy: boolean) => void;
  onFinish: () => void;
}

export function ImportPanel({ onBusyChange, onFinish }: ImportPanelProps): ReactElement {
  const context = useAppContext();
  const { t, languageTag } = useLocalizer();
  const [result, setResult] = useState<ImportResult | null>(null);

  const applyExport: ApplyExport = async (unlockedExport, onProgress) => {
    setResult(await importData(context, unlockedExport, onProgress));
  };

  if (!result)
    return (
      <ImportForm message={t('backups.transfer.importMessage')} applyExport={applyExport} onBusyChange={onBusyChange} />
    );

  const counts = [
    { icon: 'checkbox-outline', label: t('backups.transfer.reminders'), count: result.reminderCount },
    { icon: 'time-outline', label: t('backups.transfer.history'), count: result.historyCount },
    { icon: 'attach', label: t('backups.transfer.attachments'), count: result.attachmentFileCount },
  ] as const;
  const addedCounts = counts.filter(({ count }) => count > 0);
  const outcome = addedCounts.length > 0 ? 'imported' : 'upToDate';
  return (
    <EmptyState
      icon="checkmark"
      title={t(`backups.transfer.${outcome}Title`)}
      message={t(`backups.transfer.${outcome}Message`)}
    >
      <View style={styles.counts}>
        {addedCounts.map(({ icon, label, count }) => (
          <FieldRow key={icon} icon={icon} label={label} value={count.toLocaleString(languageTag)} />
        ))}
      </View>
      <Button label={t('backups.transfer.goHome')} onPress={onFinish} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  counts: { marginTop: -spacing.xl, marginBottom: spacing.lg },
});
