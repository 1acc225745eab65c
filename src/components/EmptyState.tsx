import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIMITED_FONT_SCALE, spacing, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

/** In a lower window the ring shrinks, so that the action stays in view. */
const MIN_FULL_RING_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Shown under the action. */
  children?: ReactNode;
}

/** Fills a screen that has no content, and says what to do next. Also used for error and locked states. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const ringSize = useWindowDimensions().height < MIN_FULL_RING_WINDOW_HEIGHT ? 80 : 128;
  return (
    <View style={styles.container}>
      <View style={styles.art}>
        <ProgressRing progress={0.72} size={ringSize} strokeWidth={ringSize / 12} color={colors.brand}>
          <Icon name={icon} size={ringSize * 0.4} />
        </ProgressRing>
      </View>
      <Text variant="heading" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: spacing.md,
    padding: spacing.xl,
  },
  art: { alignItems: 'center', marginBottom: spacing.lg },
  title: { fontSize: 26, lineHeight: 32, textAlign: 'center' },
  message: { marginBottom: spacing.xl, fontSize: 16, textAlign: 'center' },
});
