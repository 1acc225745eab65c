import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../hooks/useLocalizer';
import { layout, radius, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  /** The surface that the field lies on. */
  surface?: 'page' | 'canvas';
}

export function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
  surface = 'page',
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  return (
    <View style={[styles.field, { backgroundColor: surface === 'page' ? colors.card : colors.inset }]}>
      <Icon name="search" size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color={colors.textSecondary}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.button,
  },
  input: { flex: 1, minWidth: 0, minHeight: layout.touchTarget },
});
