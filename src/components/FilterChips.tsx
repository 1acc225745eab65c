import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, spacing } from '../theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChipGroup';

/** A single choice as one scrolling line of chips above a `SectionCardList`. */
export function FilterChips<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          surface="page"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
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
