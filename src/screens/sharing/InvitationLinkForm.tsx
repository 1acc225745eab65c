import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { parseInvitation } from '../../domain/sharing/invitation';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';

export function InvitationLinkForm({ onSubmit }: { onSubmit: (text: string) => void }): ReactElement {
  const { t } = useLocalizer();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = parseInvitation(text) !== null;

  function submitText(): void {
    setWasSubmitted(true);
    if (isValid) onSubmit(text);
  }

  return (
    <StackScreen title={t('sharing.join.title')}>
      <Text color="textSecondary">{t('sharing.join.message')}</Text>
      <TextField
        multiline
        label={t('sharing.join.link')}
        placeholder={t('sharing.join.linkPlaceholder')}
        error={wasSubmitted && !isValid ? t('sharing.join.linkInvalid') : undefined}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
      />
      <Button label={t('common.continue')} onPress={submitText} style={styles.action} />
      <FeatureRow
        icon="checkmark-done-outline"
        tone="green"
        title={t('sharing.start.together')}
        hint={t('sharing.start.togetherHint')}
      />
      <FeatureRow
        icon="lock-closed-outline"
        tone="blue"
        title={t('sharing.start.encrypted')}
        hint={t('sharing.start.encryptedHint')}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: spacing.xl, marginBottom: spacing.xxl },
});
