import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PASSPHRASE_INPUT_PROPS } from './passphraseInput';
import { TransferProgressView } from './TransferProgressView';
import { useExportImport, type ApplyExport } from './useExportImport';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { SwitchRow } from '../../components/FieldRow';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeFileSize } from '../../i18n/describeFileSize';
import { createStyles, radius, spacing } from '../../theme';

interface ImportFormProps {
  /** Shown until a file is chosen. */
  message: string;
  applyExport: ApplyExport;
  onBusyChange: (isBusy: boolean) => void;
}

export function ImportForm({ message, applyExport, onBusyChange }: ImportFormProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t } = localizer;
  const { file, progress, error, chooseFile, submitPassphrase } = useExportImport(applyExport, onBusyChange);
  const [passphrase, setPassphrase] = useState('');
  const [isShown, setIsShown] = useState(false);
  const fileError = error?.field === 'file' && <FieldError message={error.message} />;

  if (progress) return <TransferProgressView progress={progress} />;
  if (!file) {
    return (
      <EmptyState icon="download-outline" title={t('backups.transfer.importTitle')} message={message}>
        {fileError}
        <Button label={t('backups.transfer.chooseFile')} onPress={() => void chooseFile()} />
      </EmptyState>
    );
  }

  return (
    <>
      <View style={styles.file}>
        <IconTile icon="lock-closed-outline" size={46} />
        <View style={styles.fileTexts}>
          <Text variant="row" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeFileSize(localizer, file.sizeBytes)}
          </Text>
        </View>
      </View>
      {fileError && <View style={styles.fileError}>{fileError}</View>}
      <TextField
        {...PASSPHRASE_INPUT_PROPS}
        secureTextEntry={!isShown}
        autoComplete="current-password"
        label={t('backups.transfer.passphrase')}
        hint={t('backups.transfer.importPassphraseHint')}
        error={error?.field === 'passphrase' ? error.message : undefined}
        value={passphrase}
        onChangeText={setPassphrase}
        returnKeyType="go"
        onSubmitEditing={() => void submitPassphrase(passphrase)}
      />
      <SwitchRow
        label={t('backups.transfer.showPassphrase')}
        hasSeparator={false}
        isOn={isShown}
        onChange={setIsShown}
      />
      <View style={styles.actions}>
        <Button label={t('backups.transfer.importAction')} onPress={() => void submitPassphrase(passphrase)} />
        <Button variant="plain" label={t('backups.transfer.chooseOtherFile')} onPress={() => void chooseFile()} />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.xl,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  fileTexts: { flex: 1 },
  fileError: { marginTop: spacing.md },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md, marginTop: spacing.md },
}));
