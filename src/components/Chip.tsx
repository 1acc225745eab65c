import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radius, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  dotColor?: string;
  /** The surface that the chip lies on. */
  surface?: 'page' | 'canvas';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, role = 'button', isSelected = false, icon, dotColor, surface = 'canvas' } = props;
  const { colors } = useTheme();
  const idleColor = surface === 'page' ? colors.card : colors.inset;
  const labelColor = isSelected ? colors.onButton : colors.text;
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={props.accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.target, props.style]}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.button : idleColor }]}>
        {icon && <Icon name={icon} size={17} color={labelColor} />}
        {dotColor && !icon && <View style={[styles.dot, { backgroundColor: isSelected ? labelColor : dotColor }]} />}
        <Text variant="label" numberOfLines={1} style={[styles.label, { color: labelColor }]}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, maxWidth: '100%', justifyContent: 'center', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 38,
    minWidth: layout.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
