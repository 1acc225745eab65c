import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radius, spacing, useTheme, type Colors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** For a bar or a row; the default size is for a screen's main action. */
  isCompact?: boolean;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(
  colors: Colors,
  variant: ButtonVariant,
): { background?: string; label: string; icon: string } {
  switch (variant) {
    case 'primary':
      return { background: colors.button, label: colors.onButton, icon: colors.buttonIcon };
    case 'secondary':
      return { background: colors.inset, label: colors.text, icon: colors.text };
    case 'destructive':
      return { background: colors.inset, label: colors.danger, icon: colors.danger };
    case 'plain':
      return { label: colors.text, icon: colors.text };
  }
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', isCompact, icon, isBusy, disabled, accessibilityLabel, style } = props;
  const variantColors = getVariantColors(useTheme().colors, variant);
  return (
    <Pressable
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'plain' && styles.plain,
        { backgroundColor: variantColors.background },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={variantColors.label} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={variantColors.icon} />}
      <Text
        variant="button"
        style={[styles.label, variant === 'plain' && styles.plainLabel, { color: variantColors.label }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  compact: { minHeight: layout.touchTarget, borderRadius: radius.control },
  plain: { minHeight: layout.touchTarget, minWidth: layout.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
  plainLabel: { fontWeight: '600' },
});
