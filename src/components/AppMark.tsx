import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { AppIconName } from '../domain/appearance';
import { useTheme } from '../theme';
import { APP_ICONS } from '../theme/appIcons';
import { MARK } from '../theme/mark';

interface AppMarkProps {
  size: number;
  /** Defaults to the icon that matches the theme. */
  name?: AppIconName;
}

/** The app icon. */
export function AppMark({ size, name }: AppMarkProps): ReactElement {
  const { colorTheme } = useTheme();
  const { background, ring, check, dot } = APP_ICONS[name ?? colorTheme];
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background[0]} />
            <Stop offset="1" stopColor={background[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={MARK.size} height={MARK.size} rx={MARK.cornerRadius} fill={`url(#${gradientId})`} />
        <G fill="none" strokeWidth={MARK.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={MARK.ringPath} stroke={ring} />
          <Path d={MARK.checkPath} stroke={check} />
        </G>
        <Circle {...MARK.dot} fill={dot} />
      </Svg>
    </View>
  );
}
