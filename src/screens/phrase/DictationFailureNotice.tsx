import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DictationFailure } from '../../commands/dictation/startDictation';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';

const ICONS: Record<DictationFailure, IconName> = {
  silence: 'volume-mute',
  denied: 'mic-off',
  unavailable: 'cloud-offline',
  failed: 'alert-circle',
};

interface DictationFailureNoticeProps {
  failure: DictationFailure;
  onRetry: () => void;
  onClose: () => void;
}

export function DictationFailureNotice({ failure, onRetry, onClose }: DictationFailureNoticeProps): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const canRetry = failure === 'silence' || failure === 'failed';

  function openSettings(): void {
    onClose();
    void runCommand(({ services }) => services.links.openSystemSettings());
  }

  return (
    <View style={styles.content}>
      <View role="alert" style={styles.notice}>
        <IconTile icon={ICONS[failure]} tone="warning" size={64} />
        <Text variant="subheading" style={styles.title}>
          {t(`phrase.dictation.failures.${failure}.title`)}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {t(`phrase.dictation.failures.${failure}.message`)}
        </Text>
      </View>
      {canRetry && <Button icon="mic" label={t('common.tryAgain')} onPress={onRetry} />}
      {failure === 'denied' && <Button label={t('common.openSettings')} onPress={openSettings} />}
      <Button
        variant={failure === 'unavailable' ? 'primary' : 'plain'}
        label={t('phrase.dictation.typeInstead')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  notice: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { textAlign: 'center' },
});
