import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme';

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  /** Defaults to the ring colour. */
  color?: string;
  children?: ReactNode;
}

export function ProgressRing({ progress, size, strokeWidth, color, children }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, fill: 'none', strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.separator} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={color ?? colors.ring}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
