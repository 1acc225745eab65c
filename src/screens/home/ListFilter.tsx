import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { useListOptions } from '../../hooks/useListOptions';
import { useLocalizer } from '../../hooks/useLocalizer';
import { layout, spacing } from '../../theme';

interface ListFilterProps {
  /** `null` selects all lists. */
  listId: string | null;
  onChange: (listId: string | null) => void;
}

/** Hidden while there is only one list. */
export function ListFilter({ listId, onChange }: ListFilterProps): ReactElement | null {
  const { t } = useLocalizer();
  const listOptions = useListOptions();
  if (listOptions.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('editor.list')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {[{ value: null, label: t('home.allLists') }, ...listOptions].map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="radio"
          surface="page"
          isSelected={value === listId}
          onPress={() => onChange(value)}
          {...chipProps}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.md, paddingHorizontal: layout.cardInset, paddingBottom: spacing.sm },
});
