import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStyles, layout, radius, useTheme } from '../theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

const BOX_SIZE = 26;
const FILL_SPRING = { damping: 12, stiffness: 320, mass: 0.7 };

interface CheckMarkProps {
  isChecked: boolean;
  /** Round marks belong to a single choice. */
  isRound?: boolean;
}

/** The mark alone, for a row that is itself the control. */
export function CheckMark({ isChecked, isRound }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: isChecked ? 1 : 0,
    transform: [{ scale: withSpring(isChecked ? 1 : 0.4, FILL_SPRING) }],
  }));
  return (
    <View style={styles.mark}>
      <View style={[styles.outline, isRound && styles.round]} />
      <Animated.View style={[styles.fill, isRound && styles.round, fillStyle]}>
        <Icon name="checkmark-sharp" size={18} color={colors.onBrand} />
      </Animated.View>
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function Checkbox({ label, isChecked, onPress }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={onPress}
      pressedScale={0.85}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: layout.touchTarget, height: layout.touchTarget, alignItems: 'center', justifyContent: 'center' },
  mark: { width: BOX_SIZE, height: BOX_SIZE },
  outline: { flex: 1, borderWidth: 2, borderRadius: radius.checkbox, borderColor: colors.outline },
  fill: {
    position: 'absolute',
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.checkbox,
    borderColor: colors.ring,
    backgroundColor: colors.brand,
  },
  round: { borderRadius: radius.pill },
}));
