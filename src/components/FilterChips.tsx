import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { layout, spacing } from '../theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChipGroup';

/** Leaves part of the next chip visible beside a long name. */
const MAX_CHIP_WIDTH_RATIO = 0.65;

/** A single choice as one scrolling line of chips above a `SectionCardList`. It keeps the chosen chip in view. */
export function FilterChips<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const visibleWidth = Math.min(useWindowDimensions().width, layout.maxContentWidth);
  const [chipCenters, setChipCenters] = useState<ReadonlyMap<T, number>>(new Map());
  const selectedCenter = chipCenters.get(value) ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - visibleWidth / 2) });
  }, [selectedCenter, visibleWidth]);

  function recordChipCenter(optionValue: T, { nativeEvent }: LayoutChangeEvent): void {
    const { x, width } = nativeEvent.layout;
    setChipCenters((centers) => new Map(centers).set(optionValue, x + width / 2));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <View
          key={String(optionValue)}
          onLayout={(event) => recordChipCenter(optionValue, event)}
          style={{ maxWidth: visibleWidth * MAX_CHIP_WIDTH_RATIO }}
        >
          <Chip
            role="radio"
            surface="page"
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...chipProps}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.md, paddingHorizontal: layout.cardInset, paddingBottom: spacing.sm },
});
