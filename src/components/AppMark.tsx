import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';
import { MARK } from '../theme/mark';

interface AppMarkProps {
  size: number;
  /** Both default to the theme's brand colours. */
  background?: string;
  foreground?: string;
}

/** The app icon. */
export function AppMark({ size, background, foreground }: AppMarkProps): ReactElement {
  const { colors } = useTheme();
  const color = foreground ?? colors.onBrand;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
        <Rect width={MARK.size} height={MARK.size} rx={23} fill={background ?? colors.brand} />
        <Path
          d={`${MARK.ringPath} ${MARK.checkPath}`}
          fill="none"
          stroke={color}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...MARK.dot} fill={color} />
      </Svg>
    </View>
  );
}
