import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { MAX_MEMBER_NAME_LENGTH, memberNameSchema } from '../../domain/sharing/member';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';

interface MemberNameFormProps {
  actionLabel: string;
  actionIcon: IconName;
  isBusy: boolean;
  onSubmit: (name: string) => void;
}

/** Asks for the display name, starting from the one that the user gave in another shared list. */
export function MemberNameForm({ actionLabel, actionIcon, isBusy, onSubmit }: MemberNameFormProps): ReactElement {
  const { t } = useLocalizer();
  const knownName = useAppState(({ lists }) => [...lists.values()].find((list) => list.memberName)?.memberName);
  const [name, setName] = useState(knownName ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = memberNameSchema.safeParse(name).success;

  function submitName(): void {
    setWasSubmitted(true);
    if (isValid) onSubmit(name);
  }

  return (
    <>
      <TextField
        label={t('sharing.yourName')}
        hint={t('sharing.nameHint')}
        error={wasSubmitted && !isValid ? t('sharing.nameMissing') : undefined}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        maxLength={MAX_MEMBER_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="go"
      />
      <Button label={actionLabel} icon={actionIcon} isBusy={isBusy} onPress={submitName} style={styles.action} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: spacing.xxl },
});
