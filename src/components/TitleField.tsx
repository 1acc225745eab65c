import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTitleVariant, layout, LIMITED_FONT_SCALE, spacing, typography, useTheme } from '../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput } from './TextInput';

interface TitleFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  autoFocus?: boolean;
  /** A button at the end of the first line. */
  trailing?: ReactNode;
}

/** The heading of an editor, which is also its first field. It wraps but holds no line break. */
export function TitleField({
  label,
  placeholder,
  value,
  onChange,
  error,
  autoFocus,
  trailing,
}: TitleFieldProps): ReactElement {
  const { colors } = useTheme();
  const variant = getTitleVariant(value);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.inputFrame}>
          {/* The invisible copy gives the input its height, so that it grows with the text. */}
          <Text variant={variant} maxFontSizeMultiplier={LIMITED_FONT_SCALE} aria-hidden style={styles.sizer}>
            {`${value || placeholder}\u200B`}
          </Text>
          <TextInput
            aria-label={label}
            placeholder={placeholder}
            placeholderTextColor={colors.outline}
            value={value}
            onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
            autoFocus={autoFocus}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            style={[StyleSheet.absoluteFill, typography[variant], styles.input]}
          />
        </View>
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  inputFrame: { flex: 1, minHeight: layout.touchTarget },
  sizer: { opacity: 0, paddingVertical: spacing.xs },
  input: { paddingVertical: spacing.xs, textAlignVertical: 'top' },
});
