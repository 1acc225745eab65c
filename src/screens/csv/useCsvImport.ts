import { useState } from 'react';

import type { AppContext } from '../../commands/appContext';
import { importCsv } from '../../commands/csv/importCsv';
import { pickCsv, type PickedCsv } from '../../commands/csv/pickCsv';
import { planCsvImport, type CsvImportPlan } from '../../commands/csv/planCsvImport';
import { undoChanges } from '../../commands/undoChanges';
import type { RecordChange } from '../../domain/records';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useShowToast } from '../../hooks/useToast';

export interface ImportReport {
  csv: PickedCsv;
  plan: CsvImportPlan;
  /** Set once the import is committed. */
  changes?: RecordChange[];
}

export interface CsvImport {
  /** The file that the user picked last, until they close its report. */
  report: ImportReport | null;
  isBusy: boolean;
  pickFile: () => void;
  importFile: (report: ImportReport) => void;
  undoImport: (changes: RecordChange[]) => void;
  closeReport: () => void;
}

export function useCsvImport(): CsvImport {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const showToast = useShowToast();
  const [report, setReport] = useState<ImportReport | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  function runStep(step: (context: AppContext) => Promise<void>): void {
    if (isBusy) return;
    setIsBusy(true);
    void runCommand(step).then(() => setIsBusy(false));
  }

  return {
    report,
    isBusy,
    pickFile: () =>
      runStep(async (context) => {
        const csv = await pickCsv(context);
        if (csv) setReport({ csv, plan: planCsvImport(context.store.getState(), csv) });
      }),
    importFile: ({ csv }) =>
      runStep(async (context) => {
        const { result, changes } = await importCsv(context, csv);
        context.services.haptics.playSuccess();
        setReport({ csv, plan: result, changes });
      }),
    undoImport: (changes) =>
      runStep(async (context) => {
        await undoChanges(context, changes);
        setReport(null);
        showToast({ message: t('csv.result.undone') });
      }),
    closeReport: () => setReport(null),
  };
}
