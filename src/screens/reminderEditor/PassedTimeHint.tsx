import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EditorPartProps } from './editorFields';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

/** Says so when a new reminder is due today at a time that has passed, because no notification will fire. */
export function PassedTimeHint({ draft, preview, isNew }: EditorPartProps): ReactElement | null {
  const { clock } = useServices();
  const { t, formatTime } = useLocalizer();
  const now = clock.getLocalDateTime(clock.getNow());
  if (!isNew || preview.nextDue !== now.date || draft.notifyTime > now.time) return null;
  return (
    <Text variant="caption" color="textSecondary" style={styles.hint}>
      {t('editor.timePassed', { time: formatTime(draft.notifyTime) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.md },
});
