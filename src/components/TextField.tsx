import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        style={[styles.input, inputProps.multiline && styles.multiline, error !== undefined && styles.invalid, style]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.sm, marginTop: spacing.xl },
  input: {
    minHeight: 48,
    padding: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
