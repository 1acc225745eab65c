import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme } from '../theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the theme's colours. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.brand}
      cursorColor={colors.ring}
      keyboardAppearance={colorScheme}
      style={[{ padding: 0, fontSize: typography.body.fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}
