import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImportForm } from './ImportForm';
import { RecoveryOptions } from './RecoveryOptions';
import type { ApplyExport } from './useExportImport';
import { importData } from '../../commands/backups/importData';
import { getStartProblem, recoverDatabase, type StartProblem } from '../../commands/backups/recoverDatabase';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ScrollBody } from '../../components/ScreenParts';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { CONTENT_COLUMN, createStyles, LIMITED_FONT_SCALE, spacing } from '../../theme';

const PROBLEM_ICONS: Record<StartProblem, IconName> = {
  keyStoreUnavailable: 'lock-closed-outline',
  keyMissing: 'key-outline',
  newerVersion: 'arrow-up-circle-outline',
  unreadable: 'bandage-outline',
};

interface RecoveryScreenProps {
  /** Why the start failed. Each failed attempt gives a new object. */
  error: unknown;
  onRetry: () => void;
}

function ProblemSummary({ error, onRetry }: RecoveryScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const [retry, setRetry] = useState<{ error: unknown } | null>(null);
  const problem = getStartProblem(error);

  function retryStart(): void {
    setRetry({ error });
    onRetry();
  }

  return (
    <View style={styles.summary}>
      <IconTile icon={PROBLEM_ICONS[problem]} tone="warning" size={64} />
      <Text variant="title" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {t(`backups.recovery.problems.${problem}.title`)}
      </Text>
      <Text color="textSecondary">{t(`backups.recovery.problems.${problem}.message`)}</Text>
      <Button label={t('common.tryAgain')} onPress={retryStart} style={styles.retry} />
      {retry && retry.error !== error && <FieldError message={t('backups.recovery.retryFailed')} />}
    </View>
  );
}

function RecoveryImport({ onBack, onRecovered }: { onBack: () => void; onRecovered: () => void }): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const { t } = useLocalizer();
  // Leaving during an import would allow a second recovery to run beside it.
  const [isBusy, setIsBusy] = useState(false);
  useEffect(() => services.lifecycle.subscribeToBackPress(() => !isBusy && onBack()), [services, isBusy, onBack]);

  const applyExport: ApplyExport = async (unlockedExport, onProgress) => {
    await recoverDatabase(services, (context) => importData(context, unlockedExport, onProgress));
    onRecovered();
  };

  return (
    <>
      <View style={styles.bar}>
        <IconButton icon="chevron-back" size={26} label={t('common.back')} disabled={isBusy} onPress={onBack} />
      </View>
      <ScrollBody>
        <ImportForm message={t('backups.recovery.importMessage')} applyExport={applyExport} onBusyChange={setIsBusy} />
      </ScrollBody>
    </>
  );
}

/** Replaces the app when the database does not open. It has no `AppContext` and no navigation, and shows no user text. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { lifecycle } = useServices();
  const [isImporting, setIsImporting] = useState(false);
  const problem = getStartProblem(error);

  // The key store becomes readable when the device is unlocked, which needs no action here.
  useEffect(() => {
    if (problem !== 'keyStoreUnavailable' || isImporting) return undefined;
    return lifecycle.subscribe((state) => state === 'active' && onRetry());
  }, [problem, isImporting, lifecycle, onRetry]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isImporting ? (
        <RecoveryImport onBack={() => setIsImporting(false)} onRecovered={onRetry} />
      ) : (
        <ScrollBody>
          <ProblemSummary error={error} onRetry={onRetry} />
          <RecoveryOptions key={problem} onChooseImport={() => setIsImporting(true)} onRecovered={onRetry} />
        </ScrollBody>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  bar: { ...CONTENT_COLUMN, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  summary: { gap: spacing.lg, paddingTop: spacing.xxl },
  retry: { marginTop: spacing.md },
}));
