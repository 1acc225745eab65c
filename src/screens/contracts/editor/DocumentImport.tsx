import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ReviewSheet, type ReviewSheetProps } from './ReviewSheet';
import {
  readContractDocument,
  type DocumentResult,
  type DocumentSource,
} from '../../../commands/contracts/readContractDocument';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { IconTile } from '../../../components/IconTile';
import { Pressable } from '../../../components/Pressable';
import { Text } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useServices } from '../../../hooks/useServices';
import { createStyles, radius, spacing, useTheme } from '../../../theme';

type ImportState = DocumentResult | { status: 'idle' | 'choosing' | 'reading' };

const IDLE: ImportState = { status: 'idle' };

const SOURCES = [
  { source: 'file', icon: 'document-outline' },
  { source: 'library', icon: 'image-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;

/** The "Read from document" button with its source menu, progress, failures and review. */
export function DocumentImport({ onApply }: Pick<ReviewSheetProps, 'onApply'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const { links } = useServices();
  const { runCommand } = useCommand();
  const [state, setState] = useState(IDLE);
  const isReading = state.status === 'reading';
  const label = t(isReading ? 'contracts.document.reading' : 'contracts.document.read');

  async function readDocument(source: DocumentSource): Promise<void> {
    setState({ status: 'reading' });
    const outcome = await runCommand((context) => readContractDocument(context, source));
    setState(outcome.isSuccess ? outcome.value : IDLE);
  }

  return (
    <View style={styles.container}>
      <Pressable
        aria-label={label}
        aria-busy={isReading}
        onPress={isReading ? undefined : () => setState({ status: 'choosing' })}
        pressedScale={0.98}
        style={styles.card}
      >
        <IconTile icon="scan-outline" size={42} />
        <View style={styles.texts}>
          <Text variant="button">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {t('contracts.document.readHint')}
          </Text>
        </View>
        {isReading && <ActivityIndicator color={colors.ring} />}
      </Pressable>
      {state.status === 'failed' && <FieldError message={t(`contracts.document.failures.${state.failure}`)} />}
      {state.status === 'failed' && state.failure === 'cameraDenied' && (
        <Button
          variant="secondary"
          isCompact
          label={t('common.openSettings')}
          onPress={() => void runCommand(links.openSystemSettings)}
        />
      )}
      {state.status === 'choosing' && (
        <ActionSheet
          title={label}
          actions={SOURCES.map(({ source, icon }) => ({
            icon,
            label: t(`contracts.document.sources.${source}`),
            onPress: () => void readDocument(source),
          }))}
          onClose={() => setState(IDLE)}
        />
      )}
      {state.status === 'extracted' && (
        <ReviewSheet fields={state.fields} onApply={onApply} onClose={() => setState(IDLE)} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.md, marginTop: spacing.lg, marginBottom: spacing.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1 },
}));
