import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocalizer } from '../hooks/useLocalizer';
import { spacing, useTheme } from '../theme';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.ring} aria-label={message ?? t('common.loading')} />
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxxl },
});
