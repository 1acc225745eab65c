import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '../hooks/useLocalizer';
import { spacing } from '../theme';
import { Button } from './Button';
import { StackScreen } from './StackScreen';

interface EditorScreenProps {
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** Cancel and Save stay in the top bar, where the keyboard cannot cover them. Pair it with `useEditorSave`. */
export function EditorScreen({ isSaving, onSave, children }: EditorScreenProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <StackScreen
      dismissal="cancel"
      actions={<Button isCompact label={t('common.save')} isBusy={isSaving} onPress={onSave} style={styles.save} />}
    >
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: spacing.md },
});
