import { usePreventRemove } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { ReportRow } from './ReportRow';
import { ReportSummary } from './ReportSummary';
import type { CsvImport, ImportReport } from './useCsvImport';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SectionCardList, type CardSection } from '../../components/SectionCardList';
import { StackScreen } from '../../components/StackScreen';
import type { ParsedRow, SkippedRow } from '../../domain/csv';
import { useLocalizer } from '../../hooks/useLocalizer';

type CsvReportProps = CsvImport & { report: ImportReport; onDone: () => void };

function ReportFooter({ report, isBusy, pickFile, importFile, undoImport, onDone }: CsvReportProps): ReactElement {
  const { t } = useLocalizer();
  const { changes, plan } = report;
  const count = plan.newRows.length;
  if (changes) {
    return (
      <>
        <Button label={t('csv.result.done')} onPress={onDone} />
        <Button variant="plain" label={t('csv.result.undo')} isBusy={isBusy} onPress={() => undoImport(changes)} />
      </>
    );
  }
  if (count === 0) return <Button label={t('csv.preview.chooseAnother')} isBusy={isBusy} onPress={pickFile} />;
  return <Button label={t('csv.preview.action', { count })} isBusy={isBusy} onPress={() => importFile(report)} />;
}

/** Shows the rows of a file by outcome: as a preview before the import, and as its result afterwards. */
export function CsvReport(props: CsvReportProps): ReactElement {
  const { report, isBusy, closeReport } = props;
  const { csv, plan } = report;
  const { t } = useLocalizer();
  const isImported = report.changes !== undefined;

  // Leaving the preview returns to the CSV page, which shares this route.
  usePreventRemove(!isImported, () => {
    if (!isBusy) closeReport();
  });

  const sections = useMemo<CardSection<ParsedRow | SkippedRow>[]>(
    () => [
      { key: 'skipped', title: t('csv.sections.skipped'), tone: 'overdue', items: plan.skippedRows },
      { key: 'new', title: t(`csv.sections.${isImported ? 'imported' : 'new'}`), tone: 'today', items: plan.newRows },
      { key: 'duplicates', title: t('csv.sections.duplicates'), tone: 'later', items: plan.duplicateRows },
    ],
    [t, plan, isImported],
  );
  const hasRows = sections.some(({ items }) => items.length > 0);

  return (
    <StackScreen
      variant="cards"
      dismissal={isImported ? 'back' : 'cancel'}
      title={t(isImported ? 'csv.result.title' : 'csv.preview.title')}
      subtitle={csv.format === 'rondo' ? csv.fileName : `${csv.fileName} · ${t(`csv.preview.${csv.format}`)}`}
      footer={<ReportFooter {...props} />}
    >
      <SectionCardList
        sections={sections}
        getKey={({ rowNumber }) => String(rowNumber)}
        renderItem={(row) => <ReportRow row={row} />}
        header={hasRows ? <ReportSummary report={report} /> : undefined}
        emptyState={
          <EmptyState
            icon="document-outline"
            title={t('csv.preview.emptyTitle')}
            message={t('csv.preview.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
