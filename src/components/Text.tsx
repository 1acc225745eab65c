import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme, type Colors, type TextVariant } from '../theme';

export type ColorRole = { [Role in keyof Colors]: Colors[Role] extends string ? Role : never }[keyof Colors];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
