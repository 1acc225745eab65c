import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { inspectExport, unlockExport, type LockedExport, type UnlockedExport } from '../../commands/backups/openExport';
import type { ProgressListener, TransferProgress } from '../../commands/backups/shareExport';
import { FileFormatError, normalizePassphrase } from '../../domain/backup';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../i18n/describeError';
import type { PickedFile } from '../../services/filePicker/filePicker';

export type ApplyExport = (unlockedExport: UnlockedExport, onProgress: ProgressListener) => Promise<void>;

export interface ExportImport {
  /** Set once a picked file has passed the checks that need no passphrase. */
  file: PickedFile | null;
  progress: TransferProgress | null;
  error: { field: 'file' | 'passphrase'; message: string } | null;
  chooseFile: () => Promise<void>;
  submitPassphrase: (passphrase: string) => Promise<void>;
}

/** Picks and unlocks an export file and passes it to `applyExport`. Needs no database, so recovery uses it too. */
export function useExportImport(applyExport: ApplyExport, onBusyChange: (isBusy: boolean) => void): ExportImport {
  const { filePicker, cipher, logger } = useServices();
  const localizer = useLocalizer();
  const [selection, setSelection] = useState<{ file: PickedFile; lockedExport: LockedExport } | null>(null);
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const [error, setError] = useState<ExportImport['error']>(null);
  const runningImportRef = useRef(Promise.resolve());

  // An import goes on reading the file after the screen is left.
  useEffect(() => {
    if (!selection) return undefined;
    return () => {
      runningImportRef.current
        .then(selection.file.discardFile)
        .catch((cause: unknown) => logger.logError('discardFile', cause));
    };
  }, [selection, logger]);

  function showError(cause: unknown): void {
    if (!(cause instanceof FileFormatError)) {
      logger.logError('importData', cause);
      return setError({ field: 'file', message: describeError(localizer, cause) });
    }
    const message = localizer.t(`backups.transfer.errors.${cause.problem}`);
    setError({ field: cause.problem === 'wrongPassphrase' ? 'passphrase' : 'file', message });
  }

  async function selectFile(): Promise<void> {
    // Neither platform knows a MIME type for the `.rondo` extension.
    const pick = await filePicker.pickDocument(['*/*']);
    if (pick.status !== 'picked') return;
    setError(null);
    setSelection(null);
    try {
      setSelection({ file: pick.file, lockedExport: await inspectExport(pick.file) });
    } catch (cause) {
      await pick.file.discardFile();
      throw cause;
    }
  }

  async function importSelection(lockedExport: LockedExport, passphrase: string): Promise<void> {
    await applyExport(await unlockExport(cipher, lockedExport, passphrase, setProgress), setProgress);
    setSelection(null);
  }

  async function submitPassphrase(passphrase: string): Promise<void> {
    if (!selection) return;
    if (normalizePassphrase(passphrase) === '') {
      return setError({ field: 'passphrase', message: localizer.t('backups.transfer.passphraseMissing') });
    }
    Keyboard.dismiss();
    setError(null);
    onBusyChange(true);
    runningImportRef.current = importSelection(selection.lockedExport, passphrase).catch(showError);
    await runningImportRef.current;
    onBusyChange(false);
    setProgress(null);
  }

  return {
    file: selection?.file ?? null,
    progress,
    error,
    submitPassphrase,
    chooseFile: () => selectFile().catch(showError),
  };
}
