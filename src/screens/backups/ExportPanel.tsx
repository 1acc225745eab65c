import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PASSPHRASE_INPUT_PROPS } from './passphraseInput';
import { selectHasItems } from './selectHasItems';
import { TransferProgressView } from './TransferProgressView';
import { shareExport, type ExportResult, type TransferProgress } from '../../commands/backups/shareExport';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SwitchRow } from '../../components/FieldRow';
import { TextField } from '../../components/TextField';
import { MIN_PASSPHRASE_LENGTH, validateNewPassphrase } from '../../domain/backup';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';

function ExportSummary({ result, onRepeat }: { result: ExportResult; onRepeat: () => void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon="checkmark"
      title={t('backups.transfer.exportedTitle')}
      message={t('backups.transfer.exportedMessage')}
    >
      {result.omittedFileCount > 0 && (
        <Banner
          icon="attach"
          title={t('backups.transfer.omittedFiles', { count: result.omittedFileCount })}
          message={t('backups.transfer.omittedFilesMessage')}
        />
      )}
      <Button variant="secondary" label={t('backups.transfer.exportAgain')} onPress={onRepeat} />
    </EmptyState>
  );
}

export function ExportPanel({ onBusyChange }: { onBusyChange: (isBusy: boolean) => void }): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const hasItems = useAppState(selectHasItems);
  const [passphrase, setPassphrase] = useState('');
  const [repetition, setRepetition] = useState('');
  const [isShown, setIsShown] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const [result, setResult] = useState<ExportResult | null>(null);
  const problem = validateNewPassphrase(passphrase, repetition);
  const shownProblem = hasSubmitted ? problem : null;

  async function submitExport(): Promise<void> {
    setHasSubmitted(true);
    if (problem) return;
    Keyboard.dismiss();
    onBusyChange(true);
    const outcome = await runCommand((context) => shareExport(context, passphrase, setProgress));
    onBusyChange(false);
    setProgress(null);
    if (outcome.isSuccess) setResult(outcome.value);
  }

  if (progress) return <TransferProgressView progress={progress} />;
  if (result) return <ExportSummary result={result} onRepeat={() => setResult(null)} />;
  if (!hasItems) {
    return (
      <EmptyState
        icon="share-outline"
        title={t('backups.transfer.exportEmptyTitle')}
        message={t('backups.transfer.exportEmptyMessage')}
      />
    );
  }

  const inputProps = { ...PASSPHRASE_INPUT_PROPS, secureTextEntry: !isShown, autoComplete: 'new-password' } as const;
  const limits = { minimum: MIN_PASSPHRASE_LENGTH };
  return (
    <>
      <TextField
        {...inputProps}
        label={t('backups.transfer.passphrase')}
        hint={t('backups.transfer.newPassphraseHint', limits)}
        error={shownProblem === 'tooShort' ? t('backups.transfer.tooShort', limits) : undefined}
        value={passphrase}
        onChangeText={setPassphrase}
      />
      <TextField
        {...inputProps}
        label={t('backups.transfer.repeatPassphrase')}
        error={shownProblem === 'mismatch' ? t('backups.transfer.mismatch') : undefined}
        value={repetition}
        onChangeText={setRepetition}
        returnKeyType="go"
        onSubmitEditing={() => void submitExport()}
      />
      <SwitchRow
        label={t('backups.transfer.showPassphrase')}
        hasSeparator={false}
        isOn={isShown}
        onChange={setIsShown}
      />
      <View style={styles.actions}>
        <Banner
          icon="key-outline"
          title={t('backups.transfer.warningTitle')}
          message={t('backups.transfer.warningMessage')}
        />
        <Button icon="share-outline" label={t('backups.transfer.exportAction')} onPress={() => void submitExport()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'space-between', marginTop: spacing.md },
});
