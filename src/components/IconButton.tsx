import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, size = 24, color, disabled }: IconButtonProps): ReactElement {
  return (
    <Pressable aria-label={label} onPress={onPress} disabled={disabled} pressedScale={0.88} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: layout.touchTarget, height: layout.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
