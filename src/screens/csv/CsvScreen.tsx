import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CsvReport } from './CsvReport';
import { useCsvImport, type CsvImport } from './useCsvImport';
import { exportCsv } from '../../commands/csv/exportCsv';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { countByState } from '../../domain/reminder';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const SOURCES = [
  { format: 'rondo', icon: 'grid-outline' },
  { format: 'todoist', icon: 'layers-outline' },
  { format: 'tickTick', icon: 'checkmark-circle-outline' },
] as const;

function ImportSection({ report, isBusy, pickFile }: CsvImport): ReactElement {
  const { t } = useLocalizer();
  return (
    <Section title={t('csv.import.title')}>
      <Text color="textSecondary" style={styles.introduction}>
        {t('csv.import.message')}
      </Text>
      {SOURCES.map(({ format, icon }, index) => (
        <FieldRow
          key={format}
          icon={icon}
          label={t(`csv.import.${format}`)}
          hint={t(`csv.import.${format}Hint`)}
          hasSeparator={index < SOURCES.length - 1}
        />
      ))}
      <View style={styles.action}>
        {report?.csv.refusal && (
          <View role="alert">
            <Banner
              icon="alert-circle"
              tone="overdue"
              title={t('csv.refused', { fileName: report.csv.fileName })}
              message={t(`csv.refusals.${report.csv.refusal}`)}
            />
          </View>
        )}
        <Button icon="document-outline" label={t('csv.import.action')} isBusy={isBusy} onPress={pickFile} />
      </View>
    </Section>
  );
}

function ExportSection({ onOpenTransfer }: { onOpenTransfer: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const isEmpty = useAppState(({ reminders }) => countByState(reminders.values()).trashed === reminders.size);
  const [isBusy, setIsBusy] = useState(false);

  function shareExport(): void {
    setIsBusy(true);
    void runCommand(exportCsv).then(() => setIsBusy(false));
  }

  return (
    <Section title={t('csv.export.title')}>
      <Text color="textSecondary">{t(isEmpty ? 'csv.export.empty' : 'csv.export.message')}</Text>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('csv.export.action')}
        disabled={isEmpty}
        isBusy={isBusy}
        onPress={shareExport}
        style={styles.exportButton}
      />
      <FieldRow icon="information-circle-outline" label={t('csv.export.limitsTitle')} hint={t('csv.export.limits')} />
      <FieldRow
        hasChevron
        hasSeparator={false}
        icon="lock-closed-outline"
        label={t('csv.export.transfer')}
        onPress={onOpenTransfer}
      />
    </Section>
  );
}

export function CsvScreen({ navigation }: ScreenProps<'Csv'>): ReactElement {
  const { t } = useLocalizer();
  const csvImport = useCsvImport();
  const { report } = csvImport;

  if (report && !report.csv.refusal) {
    return <CsvReport {...csvImport} report={report} onDone={() => navigation.popTo('Tabs', { screen: 'Home' })} />;
  }
  return (
    <StackScreen title={t('csv.title')} subtitle={t('csv.subtitle')}>
      <ImportSection {...csvImport} />
      <ExportSection onOpenTransfer={() => navigation.navigate('Transfer')} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.md },
  action: { marginTop: spacing.md },
  exportButton: { marginTop: spacing.lg, marginBottom: spacing.md },
});
